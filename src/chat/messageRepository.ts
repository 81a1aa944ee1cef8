import * as z from "zod";

import { messageContentSchema, type MessageContent } from "../protocol/chatFrames";
import type { Storage } from "../storage/openStorage";
import type { EncryptedRow } from "../storage/recordCipher";
import type { Message, MessageStatus } from "./chatTypes";
import { parseMessageKey } from "./message";

const TABLE_NAME = "messages";
const COLUMNS = "sort_order, id, status, failure, nonce, body";

const messageRecordSchema = z.object({ createdAt: z.number(), content: messageContentSchema });

type DeliveryState = Pick<Message, "status" | "failure">;

interface MessageRow extends EncryptedRow, DeliveryState {
  sort_order: number;
}

interface NewMessage {
  key: string;
  status: MessageStatus;
  content: MessageContent;
  isRead: boolean;
}

/** The SQL of the chat history. No query scans the delivered messages of a conversation. */
export class MessageRepository {
  private readonly storage: Storage;
  /** By message key: the statuses that a full disk has refused. They override their rows. */
  private readonly unsavedStatuses = new Map<string, DeliveryState>();

  constructor(storage: Storage) {
    this.storage = storage;
  }

  insertMessage({ key, status, content, isRead }: NewMessage): Message {
    const address = parseMessageKey(key);
    const record = { createdAt: Date.now(), content };
    const { nonce, body } = this.storage.cipher.encrypt(TABLE_NAME, key, record);
    this.storage.database.run(
      "INSERT INTO messages (id, peer_id, status, is_read, nonce, body) VALUES (?, ?, ?, ?, ?, ?)",
      [key, address.peerId, status, Number(isRead), nonce, body],
    );
    const sortOrder = this.queryNumber("SELECT last_insert_rowid() AS value", []);
    return { ...address, ...record, key, sortOrder, status, failure: null };
  }

  getMessage(key: string): Message | undefined {
    return this.queryMessages("id = ?", [key])[0];
  }

  /** Returns the newest `count` messages below `endSortOrder`, oldest first. */
  listMessages(peerId: string, count: number, endSortOrder = Number.MAX_SAFE_INTEGER): Message[] {
    const condition = "peer_id = ? AND sort_order < ? ORDER BY sort_order DESC LIMIT ?";
    return this.queryMessages(condition, [peerId, endSortOrder, count]).reverse();
  }

  /** Returns the keys of the outgoing messages that a new session sends, oldest first. */
  listResendableKeys(peerId: string): string[] {
    return this.listUndeliveredKeys(
      peerId,
      ({ status, failure }) =>
        status === "sending" || status === "sent" || failure === "connectionLost" || failure === "timeout",
    ).filter((key) => parseMessageKey(key).direction === "out");
  }

  /** Returns the messages that cannot stay as they are without a session. */
  listInFlightMessages(peerId: string): Message[] {
    return this.listUndeliveredKeys(
      peerId,
      ({ status }) => status === "sent" || status === "receiving",
    ).flatMap((key) => this.getMessage(key) ?? []);
  }

  /** Oldest first. Decrypts nothing. */
  listUndeliveredKeys(peerId: string, isIncluded: (state: DeliveryState) => boolean = () => true): string[] {
    return this.storage.database
      .query<DeliveryState & { id: string }>(
        `SELECT id, status, failure FROM messages INDEXED BY messages_undelivered
         WHERE peer_id = ? AND status != 'delivered' ORDER BY sort_order`,
        [peerId],
      )
      .filter((row) => isIncluded(this.unsavedStatuses.get(row.id) ?? row))
      .map((row) => row.id);
  }

  /** If it throws, reads still return the new status, and the next call stores it. */
  updateStatus(message: Message): void {
    this.unsavedStatuses.set(message.key, { status: message.status, failure: message.failure });
    for (const [key, { status, failure }] of this.unsavedStatuses) {
      this.storage.database.run("UPDATE messages SET status = ?, failure = ? WHERE id = ?", [
        status,
        failure,
        key,
      ]);
      this.unsavedStatuses.delete(key);
    }
  }

  countUnread(peerId: string): number {
    return this.queryNumber("SELECT COUNT(*) AS value FROM messages WHERE peer_id = ? AND is_read = 0", [
      peerId,
    ]);
  }

  markRead(peerId: string): void {
    this.storage.database.run("UPDATE messages SET is_read = 1 WHERE peer_id = ? AND is_read = 0", [peerId]);
  }

  /** Keeps the key of a delivered incoming message, so that a resend does not bring it back. */
  deleteMessage({ key, direction, status }: Message): void {
    const { database, runInTransaction } = this.storage;
    runInTransaction(() => {
      database.run("DELETE FROM messages WHERE id = ?", [key]);
      if (direction === "in" && status === "delivered") {
        database.run("INSERT OR IGNORE INTO deleted_messages (id) VALUES (?)", [key]);
      }
    });
    this.unsavedStatuses.delete(key);
  }

  hasMessage(key: string): boolean {
    return this.queryNumber("SELECT COUNT(*) AS value FROM messages WHERE id = ?", [key]) > 0;
  }

  wasDeleted(key: string): boolean {
    return this.queryNumber("SELECT COUNT(*) AS value FROM deleted_messages WHERE id = ?", [key]) > 0;
  }

  deleteAll(): void {
    const { database, runInTransaction } = this.storage;
    runInTransaction(() => database.execute("DELETE FROM messages; DELETE FROM deleted_messages"));
    this.unsavedStatuses.clear();
  }

  private queryNumber(sql: string, parameters: string[]): number {
    return this.storage.database.query<{ value: number }>(sql, parameters)[0]?.value ?? 0;
  }

  private queryMessages(condition: string, parameters: (string | number)[]): Message[] {
    return this.storage.database
      .query<MessageRow>(`SELECT ${COLUMNS} FROM messages WHERE ${condition}`, parameters)
      .map((row) => {
        const record = this.storage.cipher.decrypt(TABLE_NAME, row, messageRecordSchema);
        return {
          ...parseMessageKey(row.id),
          key: row.id,
          sortOrder: row.sort_order,
          status: row.status,
          failure: row.failure,
          ...this.unsavedStatuses.get(row.id),
          createdAt: record?.createdAt ?? null,
          content: record?.content ?? { kind: "unreadable" },
        };
      });
  }
}
