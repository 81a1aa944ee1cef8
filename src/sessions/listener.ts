import { DEFAULT_PORT, REDIAL_INTERVAL_MS } from "../common/limits";
import { getErrorCode } from "../common/logger";
import { createStore } from "../common/store";
import type { ServicePlatform } from "../platform/platform";
import type { TlsServer, TlsSocket } from "../platform/sockets";
import { createTlsCredentials } from "../protocol/tlsCredentials";
import { findLanInterface } from "./lanAddresses";

type SocketHandler = (socket: TlsSocket, tlsPublicKey: Uint8Array) => void;

const ANY_FREE_PORT = 0;

/** Keeps one TLS server open while it is enabled and a LAN interface exists. */
export class Listener {
  readonly port = createStore<number | null>(null);

  private readonly platform: ServicePlatform;
  private readonly onSocket: SocketHandler;
  private readonly preferredPort: number;
  private isEnabled = false;
  private server: TlsServer | null = null;
  private lastRestart = Promise.resolve();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(platform: ServicePlatform, onSocket: SocketHandler, preferredPort = DEFAULT_PORT) {
    this.platform = platform;
    this.onSocket = onSocket;
    this.preferredPort = preferredPort;
  }

  setEnabled(isEnabled: boolean): Promise<void> {
    if (isEnabled === this.isEnabled) return this.lastRestart;
    this.isEnabled = isEnabled;
    return this.restart();
  }

  /** Restarts run one after another, so the preferred port is released before it is bound again. */
  restart(): Promise<void> {
    this.lastRestart = this.lastRestart
      .then(async () => {
        clearTimeout(this.retryTimer);
        await this.closeServer();
        if (this.isEnabled && this.platform.lanMonitor.get().length > 0) await this.openServer();
      })
      .catch((error: unknown) => this.scheduleRestart(error));
    return this.lastRestart;
  }

  private async closeServer(): Promise<void> {
    const { server } = this;
    this.server = null;
    this.port.set(null);
    await server?.close();
  }

  private async openServer(): Promise<void> {
    const credentials = createTlsCredentials();
    const listen = (port: number): Promise<TlsServer> =>
      this.platform.sockets.listen({
        port,
        credentials,
        onSocket: (socket) =>
          this.isAllowed(socket) ? this.onSocket(socket, credentials.publicKey) : socket.close(),
        onError: (error) => this.scheduleRestart(error),
      });
    this.server = await listen(this.preferredPort).catch(() => listen(ANY_FREE_PORT));
    this.port.set(this.server.port);
  }

  private scheduleRestart(error: unknown): void {
    this.platform.logger.warn(`Listener failed: ${getErrorCode(error)}`);
    clearTimeout(this.retryTimer);
    if (this.isEnabled) this.retryTimer = setTimeout(() => void this.restart(), REDIAL_INTERVAL_MS);
  }

  /** The server binds every interface, so connections over cellular or a VPN are refused here. */
  private isAllowed({ localAddress, remoteAddress }: TlsSocket): boolean {
    const receivingInterfaces = this.platform.lanMonitor.get().filter((lan) => lan.address === localAddress);
    return this.isEnabled && findLanInterface(receivingInterfaces, remoteAddress) !== undefined;
  }
}
