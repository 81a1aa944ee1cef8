import * as z from "zod";

import { CHUNK_SIZE_BYTES, MAX_BATCH_FILE_COUNT, MAX_PATH_DEPTH } from "../common/limits";
import { defineFrame } from "./frameTypes";

/** The most files that a sender may have announced and not finished in one batch. */
export const MAX_OUTSTANDING_FILES = 256;
export const MAX_FIRST_NAMES = 3;

const MAX_NAME_LENGTH = 1024;
/** A chunkIndex is an unsigned 32-bit integer. */
const MAX_CHUNK_COUNT = 2 ** 32;

/** Leaves room for the file index in the id of a chunk frame. */
export const BATCH_ID_PATTERN = /^[0-9A-Za-z-]{1,48}$/;

/** The reasons that read the same on both sides. */
export const SHARED_STOP_REASONS = [
  "connectionLost",
  "integrityFailed",
  "notEnoughStorage",
  "writeFailed",
  "sourceMissing",
  "sourceChanged",
  "refused",
  "declined",
] as const;

const nameSchema = z.string().max(MAX_NAME_LENGTH);
const attemptSchema = z.int().nonnegative();
const byteCountSchema = z
  .int()
  .min(0)
  .max(MAX_CHUNK_COUNT * CHUNK_SIZE_BYTES);
const fileIndexSchema = z.int().min(0).lt(MAX_BATCH_FILE_COUNT);
const fileIndexesSchema = z.array(fileIndexSchema).max(MAX_OUTSTANDING_FILES);
/** Pairs of a file index and its `chunksDone`. */
const positionsSchema = z
  .array(z.tuple([fileIndexSchema, z.int().min(0).max(MAX_CHUNK_COUNT)]))
  .max(MAX_OUTSTANDING_FILES);

const announcedFileSchema = z.object({
  index: fileIndexSchema,
  name: nameSchema,
  directoryPath: z.array(nameSchema).max(MAX_PATH_DEPTH).readonly(),
  mimeType: nameSchema,
  sizeBytes: byteCountSchema,
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

const fileMetaSchema = z.object({
  attempt: attemptSchema,
  isAttachment: z.boolean(),
  summary: z.object({
    fileCount: z.int().min(1).max(MAX_BATCH_FILE_COUNT),
    totalBytes: byteCountSchema,
    firstNames: z.array(nameSchema).max(MAX_FIRST_NAMES).readonly(),
    directoryName: nameSchema.nullable(),
    isAllMedia: z.boolean(),
  }),
  files: z.array(announcedFileSchema).max(MAX_OUTSTANDING_FILES),
});

const acceptSchema = z.object({
  positions: positionsSchema,
  /** Asks the sender to offer stopped files again: one file, or all in one state. */
  retry: z.union([fileIndexSchema, z.enum(["failed", "cancelled"])]).optional(),
});

const ackSchema = z.object({ positions: positionsSchema, verified: fileIndexesSchema });

const rejectSchema = z.object({
  from: z.enum(["sender", "receiver"]),
  attempt: attemptSchema,
  reason: z.enum([...SHARED_STOP_REASONS, "cancelled"]).catch("refused"),
  /** Absent if the whole batch stops. */
  indexes: fileIndexesSchema.optional(),
});

export type AnnouncedFile = z.infer<typeof announcedFileSchema>;
export type FileMeta = z.infer<typeof fileMetaSchema>;
export type FilePosition = z.infer<typeof positionsSchema>[number];
export type TransferAccept = z.infer<typeof acceptSchema>;
export type RetryScope = NonNullable<TransferAccept["retry"]>;
export type TransferAck = z.infer<typeof ackSchema>;
export type TransferReject = z.infer<typeof rejectSchema>;

// The id of each of these frames is the sender's batch id.
export const fileMetaFrame = defineFrame({ type: "fileMeta", schema: fileMetaSchema });
export const fileDoneFrame = defineFrame({
  type: "fileDone",
  schema: z.object({ indexes: fileIndexesSchema }),
});
export const transferAcceptFrame = defineFrame({ type: "accept", scope: "transfer", schema: acceptSchema });
export const transferAckFrame = defineFrame({ type: "ack", scope: "transfer", schema: ackSchema });
export const transferRejectFrame = defineFrame({ type: "reject", scope: "transfer", schema: rejectSchema });

export function formatTransferId(batchId: string, fileIndex: number): string {
  return `${batchId}_${fileIndex}`;
}

export function parseTransferId(transferId: string): { batchId: string; fileIndex: number } | null {
  const [, batchId, fileIndex] = /^([^_]+)_(\d{1,6})$/.exec(transferId) ?? [];
  return batchId ? { batchId, fileIndex: Number(fileIndex) } : null;
}

export function getChunkCount(sizeBytes: number): number {
  return Math.ceil(sizeBytes / CHUNK_SIZE_BYTES);
}

/** Returns the number of bytes in the first `chunkCount` chunks of a file. */
export function getChunkOffset(sizeBytes: number, chunkCount: number): number {
  return Math.min(sizeBytes, chunkCount * CHUNK_SIZE_BYTES);
}

export function getChunkLength(sizeBytes: number, chunkIndex: number): number {
  return getChunkOffset(sizeBytes, chunkIndex + 1) - getChunkOffset(sizeBytes, chunkIndex);
}
