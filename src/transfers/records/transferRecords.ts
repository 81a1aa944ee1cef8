import * as z from "zod";

import { getChunkOffset, SHARED_STOP_REASONS } from "../../protocol/transferFrames";

/** Files are stored in pages, because each encrypted record has a fixed cost in JavaScript. */
export const FILES_PER_PAGE = 16;

const stopReasonSchema = z.enum([...SHARED_STOP_REASONS, "cancelledLocally", "cancelledByPeer"]);

const fileRecordSchema = z.object({
  index: z.number(),
  name: z.string(),
  directoryPath: z.array(z.string()).readonly(),
  mimeType: z.string(),
  sizeBytes: z.number(),
  chunksDone: z.number(),
  state: z.enum([
    "preparing",
    "waiting",
    "queued",
    "transferring",
    "verifying",
    "done",
    "failed",
    "cancelled",
  ]),
  sha256: z.string().optional(),
  stopReason: stopReasonSchema.optional(),
  completedAt: z.number().optional(),
  /** Outgoing only. A temporary source is unset when this file no longer needs it. */
  source: z.object({ path: z.string(), isTemporary: z.boolean() }).optional(),
  /** The modification time of the source when `sha256` was computed. */
  modifiedAt: z.number().optional(),
  /** Incoming and done only. */
  location: z.enum(["app", "gallery", "deleted"]).optional(),
});

export const pageSchema = z.array(fileRecordSchema);

const totalsSchema = z.object({
  /** Files that have a record. A receiver has one only for the files announced so far. */
  listedCount: z.number(),
  listedBytes: z.number(),
  doneCount: z.number(),
  cancelledCount: z.number(),
  cancelledBytes: z.number(),
  transferredBytes: z.number(),
  /** Received files that the app still holds. */
  storedCount: z.number(),
  storedBytes: z.number(),
});

export const batchRecordSchema = z.object({
  peerId: z.string(),
  direction: z.enum(["out", "in"]),
  /** The id in frames, chosen by the sender and unique only for this peer and direction. */
  wireId: z.string(),
  isAttachment: z.boolean(),
  summary: z.object({
    fileCount: z.number(),
    totalBytes: z.number(),
    firstNames: z.array(z.string()).readonly(),
    directoryName: z.string().nullable(),
    isAllMedia: z.boolean(),
  }),
  /** Increases with each batch, whatever the clock does. */
  sortOrder: z.number(),
  createdAt: z.number(),
  updatedAt: z.number(),
  isAccepted: z.boolean(),
  /** Removed from the list, and kept for its received files. */
  isHidden: z.boolean(),
  shouldSaveToGallery: z.boolean(),
  hasTemporarySources: z.boolean(),
  /** The highest index with a record, plus one. */
  indexCount: z.number(),
  /** While the batch runs this is `connectionLost`, which is right if the app is killed. */
  stopReason: stopReasonSchema.nullable(),
  /** Applies to the files that have no record. */
  unlistedStopReason: stopReasonSchema,
  /** The sum over the pages as they are stored, so that start-up decrypts no page. */
  storedTotals: totalsSchema,
});

export type FileRecord = z.infer<typeof fileRecordSchema>;
export type Totals = z.infer<typeof totalsSchema>;
export type BatchRecord = z.infer<typeof batchRecordSchema>;

export function createTotals(): Totals {
  return {
    listedCount: 0,
    listedBytes: 0,
    doneCount: 0,
    cancelledCount: 0,
    cancelledBytes: 0,
    transferredBytes: 0,
    storedCount: 0,
    storedBytes: 0,
  };
}

const TOTAL_NAMES = totalsSchema.keyof().options;

export function replaceTotals(sum: Totals, oldPart: Totals, newPart: Totals): void {
  for (const name of TOTAL_NAMES) sum[name] += newPart[name] - oldPart[name];
}

export function getTransferredBytes(file: FileRecord): number {
  return getChunkOffset(file.sizeBytes, file.chunksDone);
}

export function addToTotals(totals: Totals, file: FileRecord, sign: 1 | -1): void {
  const signedBytes = sign * file.sizeBytes;
  totals.listedCount += sign;
  totals.listedBytes += signedBytes;
  totals.transferredBytes += sign * getTransferredBytes(file);
  if (file.state === "done") totals.doneCount += sign;
  if (file.state === "cancelled") {
    totals.cancelledCount += sign;
    totals.cancelledBytes += signedBytes;
  }
  if (file.location === "app") {
    totals.storedCount += sign;
    totals.storedBytes += signedBytes;
  }
}

export function sumFiles(files: Iterable<FileRecord>): Totals {
  const totals = createTotals();
  for (const file of files) addToTotals(totals, file, 1);
  return totals;
}
