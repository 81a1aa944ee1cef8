import type { Unsubscribe } from "../common/emitter";
import { INVITATION_RETRY_DELAY_MS } from "../common/limits";
import type { Peer } from "../peers/peer";
import type { ServiceContext } from "../sessions/serviceContext";
import type { OutgoingAttempt } from "../sessions/sessionTypes";
import type { InvitationChannel } from "./invitationChannel";
import type { InvitationTokens } from "./invitationTokens";

interface Delivery {
  retryTimer: ReturnType<typeof setTimeout>;
  /** True once the attempt has found the device unreachable. */
  hasRedialed: boolean;
}

/** Sends an invitation with each attempt to connect to a saved device, until the returned function is called. */
export function sendInvitations(
  { identity, peers, sessions }: ServiceContext,
  channel: InvitationChannel,
  tokens: InvitationTokens,
): Unsubscribe {
  const deliveriesByAttemptId = new Map<string, Delivery>();

  function findRecipient({ target, device }: OutgoingAttempt): Peer | undefined {
    if (target.kind === "peer") return peers.getPeer(target.peerId);
    const fingerprint = target.kind === "fingerprint" ? target.fingerprint : device?.fingerprint;
    return [...peers.all.get().values()].find((peer) => peer.fingerprint === fingerprint);
  }

  function startDelivery(attempt: OutgoingAttempt): void {
    const recipient = findRecipient(attempt);
    const token = recipient && tokens.getReceivedToken(recipient);
    if (!token) return;
    const send = (): Promise<boolean> =>
      channel.send(token, { fingerprint: identity.fingerprint, name: identity.displayName.get() });
    const retryTimer = setTimeout(() => void send(), INVITATION_RETRY_DELAY_MS);
    deliveriesByAttemptId.set(attempt.id, { retryTimer, hasRedialed: false });
    void send().then((isDelivered) => isDelivered && clearTimeout(retryTimer));
  }

  function endDelivery(attemptId: string): void {
    clearTimeout(deliveriesByAttemptId.get(attemptId)?.retryTimer);
    deliveriesByAttemptId.delete(attemptId);
  }

  function updateDeliveries(attempts: readonly OutgoingAttempt[]): void {
    const runningAttempts = attempts.filter(({ state }) => state.status !== "failed");
    for (const attemptId of deliveriesByAttemptId.keys()) {
      if (!runningAttempts.some(({ id }) => id === attemptId)) endDelivery(attemptId);
    }
    for (const attempt of runningAttempts) {
      const delivery = deliveriesByAttemptId.get(attempt.id);
      if (delivery && attempt.state.status === "redialing") delivery.hasRedialed = true;
      // A device that answers only after redialling has missed the first invitation.
      if (delivery?.hasRedialed && attempt.state.status === "awaitingApproval") endDelivery(attempt.id);
      if (!deliveriesByAttemptId.has(attempt.id)) startDelivery(attempt);
    }
  }

  const unsubscribe = sessions.attempts.subscribe(updateDeliveries);
  return () => {
    unsubscribe();
    updateDeliveries([]);
  };
}
