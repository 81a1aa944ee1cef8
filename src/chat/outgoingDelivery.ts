import { attachmentRequestFrame, messageAckFrame, messageRejectFrame } from "../protocol/chatFrames";
import type { Session, SessionService } from "../sessions/sessionTypes";
import type { Message } from "./chatTypes";
import { buildMessageKey } from "./message";
import { Outbox, type OutboxDependencies } from "./outbox";

export interface OutgoingDelivery {
  /** Without a session, the stored message waits for the next one. */
  enqueue(message: Message): void;
  dispose(): void;
}

/** Gives each session an outbox, and routes the replies to it. */
export function startOutgoingDelivery(
  sessions: SessionService,
  dependencies: OutboxDependencies,
): OutgoingDelivery {
  const { history, attachments } = dependencies;
  const outboxes = new Map<string, Outbox>();

  function openOutbox(session: Session): void {
    const outbox = new Outbox(session, dependencies);
    outboxes.set(session.peerId, outbox);
    for (const key of history.repository.listResendableKeys(session.peerId)) outbox.enqueue(key);
  }

  function closeOutbox(peerId: string): void {
    const outbox = outboxes.get(peerId);
    outboxes.delete(peerId);
    for (const key of outbox?.clear() ?? []) outbox?.failMessage(key, "connectionLost");
  }

  function clearOutboxes(): void {
    for (const outbox of outboxes.values()) outbox.clear();
  }

  const subscriptions = [
    sessions.onSessionOpened(openOutbox),
    sessions.onSessionClosed(({ session }) => closeOutbox(session.peerId)),
    sessions.subscribeToFrames(attachmentRequestFrame, ({ peerId }, id) =>
      outboxes.get(peerId)?.handleAttachmentRequest(buildMessageKey(peerId, "out", id)),
    ),
    sessions.subscribeToFrames(messageAckFrame, ({ peerId }, id) =>
      outboxes.get(peerId)?.handleAck(buildMessageKey(peerId, "out", id)),
    ),
    sessions.subscribeToFrames(messageRejectFrame, ({ peerId }, id, { reason }) =>
      outboxes.get(peerId)?.failMessage(buildMessageKey(peerId, "out", id), reason),
    ),
    attachments.onSettled(({ peerId, direction, attachmentId, stopReason }) =>
      outboxes
        .get(peerId)
        ?.handleTransferResult(buildMessageKey(peerId, direction, attachmentId), stopReason),
    ),
    history.changes.subscribe((change) => {
      if (change.type === "cleared") clearOutboxes();
      if (change.type === "deleted") outboxes.get(change.message.peerId)?.stopTracking(change.message.key);
    }),
  ];

  return {
    enqueue: ({ peerId, key }) => outboxes.get(peerId)?.enqueue(key),
    dispose() {
      for (const unsubscribe of subscriptions) unsubscribe();
      clearOutboxes();
    },
  };
}
