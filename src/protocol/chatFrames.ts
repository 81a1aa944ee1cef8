import * as z from "zod";

import { MAX_ATTACHMENT_BYTES, MAX_MESSAGE_LENGTH, MAX_VOICE_NOTE_MS } from "../common/limits";
import { countCharacters } from "../common/names";
import { defineFrame } from "./frameTypes";

/** Bounds a text made of few but very long grapheme clusters. */
const MAX_MESSAGE_CODE_UNITS = 16 * MAX_MESSAGE_LENGTH;

export const WAVEFORM_BAR_COUNT = 40;
export const MAX_WAVEFORM_LEVEL = 100;

export function isMessageTooLong(text: string): boolean {
  if (text.length <= MAX_MESSAGE_LENGTH) return false;
  return text.length > MAX_MESSAGE_CODE_UNITS || countCharacters(text) > MAX_MESSAGE_LENGTH;
}

const attachmentFields = {
  key: z.string().regex(/^[0-9a-f]{64}$/),
  /** Of the plaintext. */
  sizeBytes: z.int().min(1).max(MAX_ATTACHMENT_BYTES),
};
const dimensionFields = { width: z.int().min(0), height: z.int().min(0) };

export const visualContentSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("photo"),
    mimeType: z.enum(["image/jpeg", "image/png", "image/gif", "image/webp"]),
    ...attachmentFields,
    ...dimensionFields,
  }),
  z.object({
    kind: z.literal("video"),
    mimeType: z.enum(["video/mp4", "video/quicktime"]),
    durationMs: z.int().min(0),
    ...attachmentFields,
    ...dimensionFields,
  }),
]);

const voiceContentSchema = z.object({
  kind: z.literal("voice"),
  mimeType: z.literal("audio/mp4"),
  durationMs: z.int().min(1).max(MAX_VOICE_NOTE_MS),
  waveform: z.array(z.int().min(0).max(MAX_WAVEFORM_LEVEL)).length(WAVEFORM_BAR_COUNT),
  ...attachmentFields,
});

export const messageContentSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("text"),
    text: z.string().refine((text) => text.trim() !== "" && !isMessageTooLong(text)),
  }),
  visualContentSchema,
  voiceContentSchema,
]);

export type MessageContent = z.infer<typeof messageContentSchema>;
export type VisualContent = z.infer<typeof visualContentSchema>;
export type VoiceContent = z.infer<typeof voiceContentSchema>;
export type AttachmentContent = VisualContent | VoiceContent;

export const messageFrame = defineFrame({ type: "msg", schema: messageContentSchema });

/** The receiver has stored the message and waits for its attachment. */
export const attachmentRequestFrame = defineFrame({ type: "accept", scope: "message", schema: z.object({}) });

/** The receiver has stored the message and its attachment. */
export const messageAckFrame = defineFrame({ type: "ack", scope: "message", schema: z.object({}) });

export const messageRejectFrame = defineFrame({
  type: "reject",
  scope: "message",
  schema: z.object({ reason: z.enum(["storageFull", "refused"]).catch("refused") }),
});
