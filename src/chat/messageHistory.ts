import { createEmitter } from "../common/emitter";
import { getErrorCode, type Logger } from "../common/logger";
import { createStore, setMapEntry } from "../common/store";
import type { Message, MessageFailure, MessageStatus } from "./chatTypes";
import type { MessageRepository } from "./messageRepository";

export type HistoryChange = { type: "added" | "updated" | "deleted"; message: Message } | { type: "cleared" };

/** Publishes each change of the stored messages, and keeps the summaries of every conversation current. */
export class MessageHistory {
  readonly repository: MessageRepository;
  readonly changes = createEmitter<HistoryChange>();
  readonly unreadCounts = createStore<ReadonlyMap<string, number>>(new Map());
  readonly lastMessages = createStore<ReadonlyMap<string, Message>>(new Map());
  private readonly logger: Logger;

  constructor(repository: MessageRepository, logger: Logger) {
    this.repository = repository;
    this.logger = logger;
  }

  loadSummary(peerId: string): void {
    setMapEntry(this.unreadCounts, peerId, this.repository.countUnread(peerId) || undefined);
    setMapEntry(this.lastMessages, peerId, this.repository.listMessages(peerId, 1)[0]);
  }

  /** Call it once the row is committed. */
  publishNewMessage(message: Message, isRead: boolean): void {
    const { peerId } = message;
    if (!isRead) setMapEntry(this.unreadCounts, peerId, (this.unreadCounts.get().get(peerId) ?? 0) + 1);
    setMapEntry(this.lastMessages, peerId, message);
    this.changes.emit({ type: "added", message });
  }

  /**
   * Publishes the status even if the disk is too full to store it. After a restart the row then has an earlier
   * status, so the message is at worst sent again, which the receiver detects.
   */
  setStatus(message: Message, status: MessageStatus, failure: MessageFailure | null = null): void {
    const updatedMessage = { ...message, status, failure };
    try {
      this.repository.updateStatus(updatedMessage);
    } catch (error) {
      this.logger.warn(`Storing status ${status} of message ${message.id} failed: ${getErrorCode(error)}`);
    }
    if (this.lastMessages.get().get(message.peerId)?.key === message.key) {
      setMapEntry(this.lastMessages, message.peerId, updatedMessage);
    }
    this.changes.emit({ type: "updated", message: updatedMessage });
  }

  failInFlightMessages(peerId: string): void {
    for (const message of this.repository.listInFlightMessages(peerId)) {
      this.setStatus(message, "failed", "connectionLost");
    }
  }

  markRead(peerId: string): void {
    if (!this.unreadCounts.get().has(peerId)) return;
    try {
      this.repository.markRead(peerId);
      setMapEntry(this.unreadCounts, peerId, undefined);
    } catch (error) {
      this.logger.warn(`Marking messages of peer ${peerId} as read failed: ${getErrorCode(error)}`);
    }
  }

  deleteMessage(message: Message): void {
    this.repository.deleteMessage(message);
    this.loadSummary(message.peerId);
    this.changes.emit({ type: "deleted", message });
  }

  deleteAll(): void {
    this.repository.deleteAll();
    this.unreadCounts.set(new Map());
    this.lastMessages.set(new Map());
    this.changes.emit({ type: "cleared" });
  }
}
