import { createStore } from "../common/store";
import { ConnectionAttempt, type AttemptContext } from "./connectionAttempt";
import type { FrameConnection } from "./frameConnection";
import type { ConnectResult, ConnectTarget, OutgoingAttempt, Session } from "./sessionTypes";

function getTargetKey(target: ConnectTarget): string {
  if (target.kind === "peer") return target.peerId;
  const address = `${target.endpoint.host}:${target.endpoint.port}`;
  return target.kind === "fingerprint" ? `${address}/${target.fingerprint}` : address;
}

/** The outgoing attempts that are running, and the failed ones that the user has not dismissed. */
export class AttemptList {
  readonly snapshots = createStore<readonly OutgoingAttempt[]>([]);

  private readonly context: AttemptContext;
  private attempts: ConnectionAttempt[] = [];

  constructor(context: AttemptContext) {
    this.context = context;
    context.registry.openEvents.subscribe((session) => this.completeAttemptsTo(session));
    context.peers.blockedDevices.subscribe((blockedDevices) => {
      for (const { fingerprint } of blockedDevices) this.cancelAttemptsTo(fingerprint);
    });
  }

  connect(target: ConnectTarget): Promise<ConnectResult> {
    const session = this.findSession(target);
    if (session) return Promise.resolve({ status: "connected", session });

    this.attempts = this.attempts.filter((attempt) => !attempt.result);
    const runningAttempt = this.attempts.find(
      ({ snapshot }) => getTargetKey(snapshot.target) === getTargetKey(target),
    );
    const attempt =
      runningAttempt ?? new ConnectionAttempt(this.context, target, () => this.publishSnapshots());
    if (!runningAttempt) {
      this.attempts.push(attempt);
      void attempt.dial();
    }
    this.publishSnapshots();
    return attempt.completion;
  }

  getAttempt(attemptId: string): ConnectionAttempt | undefined {
    return this.attempts.find((attempt) => attempt.snapshot.id === attemptId);
  }

  dismiss(attemptId: string): void {
    this.getAttempt(attemptId)?.finish({ status: "cancelled" });
    this.attempts = this.attempts.filter((attempt) => attempt.snapshot.id !== attemptId);
    this.publishSnapshots();
  }

  finishAll(result: ConnectResult): void {
    for (const attempt of this.attempts) attempt.finish(result);
  }

  /** Cancels the running attempts that the holder of `fingerprint` has answered. */
  cancelAttemptsTo(fingerprint: string): void {
    for (const attempt of this.attempts) {
      if (attempt.snapshot.device?.fingerprint === fingerprint) attempt.finish({ status: "cancelled" });
    }
  }

  listConnections(): FrameConnection[] {
    return this.attempts.flatMap(({ connection }) => connection ?? []);
  }

  isAwaitingApprovalFrom(fingerprint: string): boolean {
    return this.attempts.some(
      ({ snapshot }) =>
        snapshot.state.status === "awaitingApproval" && snapshot.device?.fingerprint === fingerprint,
    );
  }

  private findSession(target: ConnectTarget): Session | undefined {
    const { registry } = this.context;
    if (target.kind === "peer") return registry.getSession(target.peerId);
    return target.kind === "fingerprint" ? registry.findSession(target.fingerprint) : undefined;
  }

  /** Whichever side opened `session`, it answers every attempt to reach that peer. */
  private completeAttemptsTo(session: Session): void {
    for (const attempt of this.attempts) {
      const { target, device } = attempt.snapshot;
      const attemptSession = device
        ? this.context.registry.findSession(device.fingerprint)
        : this.findSession(target);
      if (attemptSession !== session) continue;
      attempt.finish({ status: "connected", session });
      this.dismiss(attempt.snapshot.id);
    }
  }

  private publishSnapshots(): void {
    this.attempts = this.attempts.filter(({ result }) => !result || result.status === "failed");
    this.snapshots.set(this.attempts.map((attempt) => attempt.snapshot));
  }
}
