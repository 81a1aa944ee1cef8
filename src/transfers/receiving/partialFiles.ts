import { CHUNK_SIZE_BYTES } from "../../common/limits";
import type { DirectoryEntry, FileUri } from "../../platform/fileSystem";
import { formatTransferId, getChunkCount } from "../../protocol/transferFrames";
import { tryDelete, type FilePlatform } from "../fileErrors";
import type { BatchModel } from "../records/batchModel";
import type { FileRecord } from "../records/transferRecords";
import type { StopReason } from "../transferTypes";

/** Unverified incoming data. Each file is named by its local transfer id, never by anything a peer chose. */
export class PartialFiles {
  private readonly platform: FilePlatform;
  private readonly directory: FileUri;

  constructor(platform: FilePlatform) {
    const { fileSystem } = platform;
    this.platform = platform;
    this.directory = fileSystem.joinPath(fileSystem.dataDirectory, "partial");
  }

  createDirectory(): void {
    this.platform.fileSystem.createDirectory(this.directory);
  }

  getUri(batch: BatchModel, file: FileRecord): FileUri {
    return this.platform.fileSystem.joinPath(this.directory, formatTransferId(batch.id, file.index));
  }

  listEntries(): DirectoryEntry[] {
    const { fileSystem } = this.platform;
    return fileSystem.exists(this.directory) ? fileSystem.listDirectory(this.directory) : [];
  }

  /** Chunks are written in order, so the size on disk is the position. Null if there is no usable file. */
  readChunksDone(batch: BatchModel, file: FileRecord): number | null {
    const sizeBytes = this.platform.fileSystem.getFileInfo(this.getUri(batch, file))?.sizeBytes;
    if (sizeBytes === undefined) return null;
    if (sizeBytes === file.sizeBytes) return getChunkCount(sizeBytes);
    if (sizeBytes < file.sizeBytes) return Math.floor(sizeBytes / CHUNK_SIZE_BYTES);
    this.deleteFile(batch, file);
    return null;
  }

  deleteFile(batch: BatchModel, file: FileRecord): void {
    tryDelete(this.platform, this.getUri(batch, file));
  }

  /** Stops `file`, and deletes its data unless a retry can resume from it. */
  stopFile(batch: BatchModel, file: FileRecord, reason: StopReason): void {
    batch.stopFile(file, reason);
    if (file.chunksDone === 0) this.deleteFile(batch, file);
  }
}
