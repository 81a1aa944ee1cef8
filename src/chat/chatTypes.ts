import type { Subscribe } from "../common/emitter";
import type { ReadableStore } from "../common/store";
import type { PickedMedia } from "../platform/chatMedia";
import type { FileUri } from "../platform/fileSystem";
import type { AttachmentContent, MessageContent, VisualContent } from "../protocol/chatFrames";
import type { Direction, Progress } from "../transfers/transferTypes";

export type MessageStatus =
  /** Outgoing: waits for a session, or its attachment is in transit. */
  | "sending"
  /** Outgoing: written to the connection and not yet acknowledged. */
  | "sent"
  /** Incoming: its attachment is in transit. */
  | "receiving"
  /** The receiver has stored all of it. */
  | "delivered"
  | "failed";

export type MessageFailure =
  /** Resent on the next session. */
  | "connectionLost"
  /** Resent on the next session. */
  | "timeout"
  /** The receiver has too little free space. */
  | "storageFull"
  | "refused"
  | "transferFailed"
  /** The record or the attachment cannot be read on this device. */
  | "unreadable";

export interface Message {
  /** Unique on this device: the peer id, the direction and `id`. */
  key: string;
  /** Chosen by the sender. */
  id: string;
  peerId: string;
  direction: Direction;
  /** Increases in the order in which this device stored its messages. */
  sortOrder: number;
  status: MessageStatus;
  failure: MessageFailure | null;
  /** When this device stored it, by its own clock. Null if the record is unreadable. */
  createdAt: number | null;
  content: MessageContent | { kind: "unreadable" };
}

/** An encrypted photo or video that has not been sent yet. */
export interface StagedAttachment {
  /** The id of the message that it becomes. */
  id: string;
  content: VisualContent;
}

export interface Draft {
  text: string;
  attachments: readonly StagedAttachment[];
}

/** A picked file that cannot be an attachment. The caller sends it as a file or deletes it. */
export interface RefusedMedia {
  reason: "tooLarge" | "unsupportedFormat";
  media: PickedMedia;
  sizeBytes: number;
}

export interface VoiceNote {
  uri: FileUri;
  durationMs: number;
  waveform: number[];
}

/** While it is open and the app is in the foreground, incoming messages count as read. */
export interface Conversation {
  /** The newest messages, oldest first. */
  readonly messages: ReadableStore<readonly Message[]>;
  /** Prepends the previous page, if there is one. */
  loadOlderMessages(): void;
  /** Resolves to a plaintext copy that lasts until `close`. Rejects if the ciphertext is damaged. */
  decryptAttachment(messageKey: string, content: AttachmentContent): Promise<FileUri>;
  close(): void;
}

/** A method that changes something stores it first, and throws or rejects if it cannot. */
export interface ChatService {
  /** By peer id. A peer with no unread message is absent. */
  readonly unreadCounts: ReadableStore<ReadonlyMap<string, number>>;
  /** By peer id. A peer with no message is absent. */
  readonly lastMessages: ReadableStore<ReadonlyMap<string, Message>>;
  /** By peer id. An empty draft is absent. */
  readonly drafts: ReadableStore<ReadonlyMap<string, Draft>>;
  /** Emitted once for each new incoming message, before its attachment has arrived. */
  onMessageReceived: Subscribe<Message>;

  openConversation(peerId: string): Conversation;
  /** Null unless the message's attachment is in transit. */
  getAttachmentProgress(message: Message): ReadableStore<Progress | null>;
  /** Trims `text`. Throws a RangeError if it is blank or longer than MAX_MESSAGE_LENGTH. */
  sendText(peerId: string, text: string): Message;
  /** Deletes the plaintext recording. */
  sendVoiceNote(peerId: string, voiceNote: VoiceNote): Promise<Message>;
  saveDraftText(peerId: string, text: string): void;
  /** Erases each file's metadata, encrypts it into the draft, and deletes its plaintext. */
  stageMedia(peerId: string, media: readonly PickedMedia[]): Promise<RefusedMedia[]>;
  unstageAttachment(peerId: string, attachmentId: string): void;
  /** Sends the staged attachments and then the text, and empties the draft. */
  sendDraft(peerId: string): Message[];
  retryMessage(messageKey: string): void;
  /** Deletes it on this device only. */
  deleteMessage(messageKey: string): void;
  /** Deletes every message, draft, attachment and cached copy. */
  clearAllHistory(): void;
  dispose(): void;
}
