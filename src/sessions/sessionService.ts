import { createEmitter, type Unsubscribe } from "../common/emitter";
import { sanitizePeerName } from "../common/names";
import type { LanInterface } from "../platform/lanMonitor";
import type { TlsSocket } from "../platform/sockets";
import { profileFrame } from "../protocol/sessionFrames";
import { ApprovalQueue } from "./approvalQueue";
import { AttemptList } from "./attemptList";
import { authenticateInitiator, type AuthenticationContext } from "./authentication";
import { ConnectionLimiter } from "./connectionLimiter";
import { Dialer } from "./dialer";
import { FrameConnection } from "./frameConnection";
import { FrameRouter } from "./frameRouter";
import { isolateListeners, isolateStoreListeners } from "./isolateListeners";
import { Listener } from "./listener";
import type { ServiceContext } from "./serviceContext";
import { SessionRegistry } from "./sessionRegistry";
import type { ReceivedInvitation, Session, SessionService, VersionMismatch } from "./sessionTypes";

const VERSION_MISMATCH_INTERVAL_MS = 60_000;

export function createSessionService(
  { platform, identity, peers }: Pick<ServiceContext, "platform" | "identity" | "peers">,
  preferredPort?: number,
): SessionService {
  const { lanMonitor, logger } = platform;
  const invitationEvents = createEmitter<ReceivedInvitation>();
  const versionMismatchEvents = createEmitter<VersionMismatch>();
  const router = new FrameRouter(logger);
  const limiter = new ConnectionLimiter();
  const listener = new Listener(platform, (socket, key) => void acceptSocket(socket, key), preferredPort);
  const authenticationContext: AuthenticationContext = {
    identity,
    peers,
    listeningPort: listener.port,
    logger,
  };
  const dialer = new Dialer(platform, authenticationContext);
  const registry = new SessionRegistry(peers, router, logger);
  const approvalQueue = new ApprovalQueue(peers, registry);
  const attempts = new AttemptList({ identity, peers, dialer, registry, approvalQueue });
  let stopWatchingNetwork: Unsubscribe | null = null;
  let lastVersionMismatchAt = -Infinity;

  async function acceptSocket(socket: TlsSocket, tlsPublicKey: Uint8Array): Promise<void> {
    const connection = new FrameConnection(socket, logger);
    if (!limiter.admit(connection)) return connection.close();
    const initiator = await authenticateInitiator(authenticationContext, connection, tlsPublicKey, () =>
      limiter.waitForTurn(connection),
    );
    if ("failure" in initiator) {
      const { failure } = initiator;
      if (failure !== "handshakeFailed")
        reportVersionMismatch({ remoteAddress: socket.remoteAddress, failure });
      return;
    }

    const { channel, purpose, invitationToken } = initiator;
    const { device } = channel;
    if (purpose === "invitation") {
      connection.close();
      if (invitationToken) invitationEvents.emit({ device, token: invitationToken });
    } else if (
      identity.fingerprint < device.fingerprint &&
      attempts.isAwaitingApprovalFrom(device.fingerprint)
    ) {
      // Both devices dialled at once. The one with the lower fingerprint keeps its own connection.
      channel.reject("duplicate");
    } else {
      limiter.markAuthenticated(connection);
      approvalQueue.add(channel, () => limiter.release(connection));
    }
  }

  function reportVersionMismatch(mismatch: VersionMismatch): void {
    if (Math.abs(Date.now() - lastVersionMismatchAt) < VERSION_MISMATCH_INTERVAL_MS) return;
    lastVersionMismatchAt = Date.now();
    versionMismatchEvents.emit(mismatch);
  }

  function handleNetworkChange(lanInterfaces: readonly LanInterface[]): void {
    const isLost = (localAddress: string): boolean =>
      !lanInterfaces.some((lan) => lan.address === localAddress);
    for (const session of registry.listSessions()) {
      if (isLost(session.localAddress)) session.close("networkLost");
    }
    if (lanInterfaces.length === 0) attempts.finishAll({ status: "failed", failure: "noNetwork" });
    for (const connection of [...limiter.listConnections(), ...attempts.listConnections()]) {
      if (isLost(connection.socket.localAddress)) connection.close();
    }
    void listener.restart();
  }

  identity.displayName.subscribe((name) => {
    for (const session of registry.listSessions()) session.send(profileFrame, session.id, { name });
  });
  router.subscribeToFrames(profileFrame, (session, _id, { name }) => {
    if (name !== undefined) peers.updatePeer(session.peerId, { name: sanitizePeerName(name) });
  });
  peers.blockedDevices.subscribe((blockedDevices) => {
    for (const { fingerprint } of blockedDevices) registry.findSession(fingerprint)?.close("disconnected");
  });

  return {
    active: isolateStoreListeners(registry.sessions, logger),
    requests: isolateStoreListeners(approvalQueue.requests, logger),
    attempts: isolateStoreListeners(attempts.snapshots, logger),
    listeningPort: isolateStoreListeners(listener.port, logger),

    start() {
      stopWatchingNetwork ??= lanMonitor.subscribe(handleNetworkChange);
      return listener.setEnabled(true);
    },
    stop(reason = "disconnected") {
      stopWatchingNetwork?.();
      stopWatchingNetwork = null;
      attempts.finishAll({ status: "cancelled" });
      limiter.closeAll();
      for (const session of registry.listSessions()) session.close(reason);
      return listener.setEnabled(false);
    },

    connect: (target) => attempts.connect(target),
    dismissAttempt: (attemptId) => attempts.dismiss(attemptId),
    answerFingerprintChange: (attemptId, answer) =>
      attempts.getAttempt(attemptId)?.answerFingerprintChange(answer),
    answerRequest(requestId, answer) {
      const request = approvalQueue.requests.get().find(({ id }) => id === requestId);
      if (request && answer === "decline") attempts.cancelAttemptsTo(request.device.fingerprint);
      return approvalQueue.answer(requestId, answer);
    },
    disconnect: (peerId) => registry.getSession(peerId)?.close("disconnected"),
    getSession: (peerId) => registry.getSession(peerId),

    onSessionOpened: isolateListeners<Session>(
      (onOpened) => registry.subscribeToOpenedSessions(onOpened),
      logger,
    ),
    onSessionClosed: isolateListeners(registry.closeEvents.subscribe, logger),
    onVersionMismatch: isolateListeners(versionMismatchEvents.subscribe, logger),
    subscribeToFrames: (definition, handler) => router.subscribeToFrames(definition, handler),
    subscribeToChunks: (handler) => router.subscribeToChunks(handler),

    setEndpointSource(getEndpoints) {
      dialer.getDiscoveredEndpoints = getEndpoints;
    },
    probeEndpoint: (endpoint) => dialer.probeEndpoint(endpoint),
    async sendInvitation(peerId, token) {
      const peer = peers.getPeer(peerId);
      return peer !== undefined && dialer.sendInvitation(peer, token);
    },
    onInvitation: isolateListeners(invitationEvents.subscribe, logger),
  };
}
