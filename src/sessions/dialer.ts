import { CONNECT_TIMEOUT_MS } from "../common/limits";
import type { Peer } from "../peers/peer";
import type { ServicePlatform } from "../platform/platform";
import type { Endpoint, TlsClientSocket } from "../platform/sockets";
import type { Hello } from "../protocol/sessionFrames";
import {
  authenticateResponder,
  type AuthenticatedResponder,
  type AuthenticationContext,
} from "./authentication";
import { FrameConnection } from "./frameConnection";
import { findLanInterface } from "./lanAddresses";
import type { AttemptFailure } from "./sessionTypes";

export interface DialFailure {
  failure: AttemptFailure;
}

/** Opens outgoing connections, on LAN interfaces and to local addresses only. */
export class Dialer {
  getDiscoveredEndpoints: (peer: Peer) => Endpoint[] = () => [];

  private readonly platform: ServicePlatform;
  private readonly context: AuthenticationContext;

  constructor(platform: ServicePlatform, context: AuthenticationContext) {
    this.platform = platform;
    this.context = context;
  }

  /** Returns the discovered endpoints and then the stored one, without repeats. */
  listEndpoints(peer: Peer): Endpoint[] {
    const endpoints = [...this.getDiscoveredEndpoints(peer), { host: peer.lastHost, port: peer.lastPort }];
    return [
      ...new Map(endpoints.map((endpoint) => [`${endpoint.host}:${endpoint.port}`, endpoint])).values(),
    ];
  }

  /** `onConnection` runs before `hello` is sent, so that the caller can close the connection to cancel. */
  async dial(
    endpoint: Endpoint,
    purpose: Hello["purpose"],
    onConnection?: (connection: FrameConnection) => void,
  ): Promise<AuthenticatedResponder | DialFailure> {
    const outcome = await this.openSocket(endpoint);
    if ("failure" in outcome) return outcome;
    const connection = new FrameConnection(outcome.socket, this.platform.logger);
    onConnection?.(connection);
    return authenticateResponder(this.context, connection, outcome.socket.serverPublicKey, purpose);
  }

  async probeEndpoint(endpoint: Endpoint): Promise<boolean> {
    const outcome = await this.openSocket(endpoint);
    if ("failure" in outcome) return false;
    outcome.socket.close();
    return true;
  }

  async sendInvitation(peer: Peer, token: string): Promise<boolean> {
    for (const endpoint of this.listEndpoints(peer)) {
      const responder = await this.dial(endpoint, "invitation");
      if ("failure" in responder) continue;
      const isExpectedPeer = responder.channel.device.fingerprint === peer.fingerprint;
      if (isExpectedPeer) await responder.sendProof(token);
      responder.channel.connection.close();
      if (isExpectedPeer) return true;
    }
    return false;
  }

  private async openSocket({ host, port }: Endpoint): Promise<{ socket: TlsClientSocket } | DialFailure> {
    const lanInterfaces = this.platform.lanMonitor.get();
    if (lanInterfaces.length === 0) return { failure: "noNetwork" };
    const lanInterface = findLanInterface(lanInterfaces, host);
    if (!lanInterface) return { failure: "nonLocalAddress" };
    if (port === this.context.listeningPort.get() && lanInterfaces.some((lan) => lan.address === host)) {
      return { failure: "ownAddress" };
    }
    const outcome = await this.platform.sockets.connect({
      host,
      port,
      lanInterface,
      timeoutMs: CONNECT_TIMEOUT_MS,
    });
    if ("socket" in outcome) return outcome;
    return { failure: outcome.failure === "tlsFailed" ? "handshakeFailed" : outcome.failure };
  }
}
