import type { AttachmentContent } from "../protocol/chatFrames";
import type { AttachmentKey, Direction, StopReason } from "../transfers/transferTypes";
import type { Message, MessageFailure } from "./chatTypes";

type MessageAddress = Pick<Message, "peerId" | "direction" | "id">;

/** Both ids are UUIDs, so the key is also a safe file name. */
export function buildMessageKey(peerId: string, direction: Direction, id: string): string {
  return `${peerId}_${direction}_${id}`;
}

export function parseMessageKey(key: string): MessageAddress {
  const [peerId = "", direction, id = ""] = key.split("_");
  return { peerId, direction: direction === "out" ? "out" : "in", id };
}

export function hasAttachment(content: Message["content"]): content is AttachmentContent {
  return content.kind !== "text" && content.kind !== "unreadable";
}

/** An attachment travels under the id of its message. */
export function getAttachmentKey({
  peerId,
  direction,
  id,
}: MessageAddress): AttachmentKey & { direction: Direction } {
  return { peerId, direction, attachmentId: id };
}

export const FAILURE_BY_STOP_REASON: Record<StopReason, MessageFailure> = {
  connectionLost: "connectionLost",
  notEnoughStorage: "storageFull",
  integrityFailed: "transferFailed",
  writeFailed: "transferFailed",
  sourceMissing: "transferFailed",
  sourceChanged: "transferFailed",
  refused: "refused",
  declined: "refused",
  cancelledLocally: "refused",
  cancelledByPeer: "refused",
};

/** The sender has the ciphertext from the start, and the receiver once it is delivered. */
export function isAttachmentStored({ direction, status }: Message): boolean {
  return direction === "out" || status === "delivered";
}
