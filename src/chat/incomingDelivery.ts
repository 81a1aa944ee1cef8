import * as z from "zod";

import type { Unsubscribe } from "../common/emitter";
import { MESSAGE_ACK_TIMEOUT_MS } from "../common/limits";
import { getErrorCode } from "../common/logger";
import {
  attachmentRequestFrame,
  messageAckFrame,
  messageFrame,
  messageRejectFrame,
  type MessageContent,
} from "../protocol/chatFrames";
import type { ServiceContext } from "../sessions/serviceContext";
import type { Session } from "../sessions/sessionTypes";
import type { AttachmentResult } from "../transfers/transferTypes";
import { getCiphertextSize } from "./attachmentCipher";
import type { Message } from "./chatTypes";
import { buildMessageKey, FAILURE_BY_STOP_REASON, getAttachmentKey, hasAttachment } from "./message";
import type { OutboxDependencies } from "./outbox";

/** The sender hashes its queued attachments before it offers them. */
const TRANSFER_START_TIMEOUT_MS = 4 * MESSAGE_ACK_TIMEOUT_MS;

const messageIdSchema = z.uuid().lowercase();

interface IncomingDependencies extends OutboxDependencies {
  isConversationVisible(peerId: string): boolean;
  onNewMessage(message: Message): void;
}

/** Stores each incoming message once, and acknowledges it only when all of it is stored. */
export function startIncomingDelivery(
  { sessions, platform: { logger } }: ServiceContext,
  { history, files, attachments, isConversationVisible, onNewMessage }: IncomingDependencies,
): Unsubscribe {
  const { repository } = history;
  const startTimers = new Map<string, ReturnType<typeof setTimeout>>();

  function clearStartTimer(key: string): void {
    clearTimeout(startTimers.get(key));
    startTimers.delete(key);
  }

  /** The sender may have deleted the message, or given up, before its transfer started. */
  function failUnlessStarted(key: string): void {
    clearStartTimer(key);
    const message = repository.getMessage(key);
    if (message?.status === "receiving" && !attachments.getProgress(getAttachmentKey(message)).get()) {
      history.setStatus(message, "failed", "timeout");
    }
  }

  function storeMessage(session: Session, id: string, content: MessageContent): Message | null {
    const key = buildMessageKey(session.peerId, "in", id);
    const isRead = isConversationVisible(session.peerId);
    const status = hasAttachment(content) ? "receiving" : "delivered";
    let message: Message;
    try {
      message = repository.insertMessage({ key, status, content, isRead });
    } catch (error) {
      logger.warn(`Storing message ${id} failed: ${getErrorCode(error)}`);
      session.send(messageRejectFrame, id, { reason: "storageFull" });
      return null;
    }
    history.publishNewMessage(message, isRead);
    onNewMessage(message);
    return message;
  }

  function completeMessage(message: Message): void {
    if (message.status !== "delivered") history.setStatus(message, "delivered");
    sessions.getSession(message.peerId)?.send(messageAckFrame, message.id, {});
  }

  function answerMessage(session: Session, message: Message): void {
    const { id, key, content, status } = message;
    if (status === "delivered" || files.hasCiphertext(key)) return completeMessage(message);
    if (!hasAttachment(content)) return session.send(messageRejectFrame, id, { reason: "refused" });
    if (status !== "receiving") history.setStatus(message, "receiving");
    attachments.expect({
      ...getAttachmentKey(message),
      sizeBytes: getCiphertextSize(content.sizeBytes),
      destination: files.getCiphertextUri(key),
    });
    session.send(attachmentRequestFrame, id, {});
    clearStartTimer(key);
    startTimers.set(
      key,
      setTimeout(() => failUnlessStarted(key), TRANSFER_START_TIMEOUT_MS),
    );
  }

  function receiveMessage(session: Session, id: string, content: MessageContent): void {
    if (!messageIdSchema.safeParse(id).success) {
      return logger.warn(`Dropped msg frame ${id}: id is not a lowercase UUID`);
    }
    const key = buildMessageKey(session.peerId, "in", id);
    if (repository.wasDeleted(key)) return session.send(messageAckFrame, id, {});
    const message = repository.getMessage(key) ?? storeMessage(session, id, content);
    if (message) answerMessage(session, message);
  }

  function handleTransferResult({ peerId, direction, attachmentId, stopReason }: AttachmentResult): void {
    const message = direction === "in" && repository.getMessage(buildMessageKey(peerId, "in", attachmentId));
    if (!message) return;
    clearStartTimer(message.key);
    if (stopReason === null) {
      completeMessage(message);
      // Ends the registration, so that the peer cannot write this file again after the history is cleared.
      attachments.cancel(getAttachmentKey(message));
    } else if (message.status === "receiving") {
      history.setStatus(message, "failed", FAILURE_BY_STOP_REASON[stopReason]);
    }
  }

  const subscriptions = [
    sessions.subscribeToFrames(messageFrame, receiveMessage),
    attachments.onSettled(handleTransferResult),
  ];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    for (const timer of startTimers.values()) clearTimeout(timer);
  };
}
