import { MAX_UNACKNOWLEDGED_MESSAGES, MESSAGE_ACK_TIMEOUT_MS } from "../common/limits";
import { messageFrame, type MessageContent } from "../protocol/chatFrames";
import type { Session } from "../sessions/sessionTypes";
import type { AttachmentTransfers, StopReason } from "../transfers/transferTypes";
import type { AttachmentFiles } from "./attachmentFiles";
import type { Message, MessageFailure } from "./chatTypes";
import { FAILURE_BY_STOP_REASON, getAttachmentKey, hasAttachment } from "./message";
import type { MessageHistory } from "./messageHistory";

/** The `msg` is written this often within one timeout, so that a dropped frame needs no Retry. */
const MAX_WRITE_COUNT = 3;

export interface OutboxDependencies {
  history: MessageHistory;
  files: AttachmentFiles;
  attachments: AttachmentTransfers;
}

/** Delivers the outgoing messages of one session, in order. Its methods take message keys. */
export class Outbox {
  private readonly session: Session;
  private readonly history: MessageHistory;
  private readonly files: AttachmentFiles;
  private readonly attachments: AttachmentTransfers;
  // A message is in at most one of these three collections.
  private readonly queuedKeys = new Set<string>();
  private readonly replyTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly transferringKeys = new Set<string>();

  constructor(session: Session, { history, files, attachments }: OutboxDependencies) {
    this.session = session;
    this.history = history;
    this.files = files;
    this.attachments = attachments;
  }

  enqueue(key: string): void {
    this.queuedKeys.add(key);
    this.sendQueuedMessages();
  }

  handleAttachmentRequest(key: string): void {
    const message = this.replyTimers.has(key) && this.history.repository.getMessage(key);
    if (!message || !hasAttachment(message.content)) return;
    this.stopTracking(key);
    this.transferringKeys.add(key);
    this.attachments.send({ ...getAttachmentKey(message), uri: this.files.getCiphertextUri(key) });
  }

  handleTransferResult(key: string, stopReason: StopReason | null): void {
    if (!this.transferringKeys.has(key)) return;
    if (stopReason) return this.failMessage(key, FAILURE_BY_STOP_REASON[stopReason]);
    this.transferringKeys.delete(key);
    const message = this.history.repository.getMessage(key);
    if (!message || message.content.kind === "unreadable") return;
    this.history.setStatus(message, "sent");
    this.waitForReply(message, message.content, 1);
  }

  /** An `ack` counts even after the timeout. */
  handleAck(key: string): void {
    const message = this.history.repository.getMessage(key);
    if (message && message.status !== "delivered") this.history.setStatus(message, "delivered");
    this.stopTracking(key);
  }

  failMessage(key: string, failure: MessageFailure): void {
    const message = this.history.repository.getMessage(key);
    if (message && message.status !== "delivered") this.history.setStatus(message, "failed", failure);
    this.stopTracking(key);
  }

  stopTracking(key: string): void {
    clearTimeout(this.replyTimers.get(key));
    this.replyTimers.delete(key);
    this.transferringKeys.delete(key);
    this.queuedKeys.delete(key);
    this.sendQueuedMessages();
  }

  /** Removes every message, and returns the keys of those that were in flight. */
  clear(): string[] {
    const inFlightKeys = [...this.replyTimers.keys(), ...this.transferringKeys];
    for (const timer of this.replyTimers.values()) clearTimeout(timer);
    this.replyTimers.clear();
    this.transferringKeys.clear();
    this.queuedKeys.clear();
    return inFlightKeys;
  }

  private sendQueuedMessages(): void {
    for (const key of this.queuedKeys) {
      if (this.replyTimers.size >= MAX_UNACKNOWLEDGED_MESSAGES) return;
      this.queuedKeys.delete(key);
      const message = this.history.repository.getMessage(key);
      if (message) this.sendMessage(message);
    }
  }

  private sendMessage(message: Message): void {
    const { content } = message;
    if (content.kind === "unreadable" || (hasAttachment(content) && !this.files.hasCiphertext(message.key))) {
      return this.history.setStatus(message, "failed", "unreadable");
    }
    this.session.send(messageFrame, message.id, content);
    this.waitForReply(message, content, 1);
    this.history.setStatus(message, hasAttachment(content) ? "sending" : "sent");
  }

  private waitForReply(message: Message, content: MessageContent, writeCount: number): void {
    const timer = setTimeout(() => {
      if (writeCount === MAX_WRITE_COUNT) return this.failMessage(message.key, "timeout");
      this.session.send(messageFrame, message.id, content);
      this.waitForReply(message, content, writeCount + 1);
    }, MESSAGE_ACK_TIMEOUT_MS / MAX_WRITE_COUNT);
    this.replyTimers.set(message.key, timer);
  }
}
