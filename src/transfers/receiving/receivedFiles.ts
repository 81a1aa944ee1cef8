import * as z from "zod";

import { getErrorCode } from "../../common/logger";
import { formatTransferId } from "../../protocol/transferFrames";
import type { ServiceContext } from "../../sessions/serviceContext";
import type { Preference } from "../../storage/preferences";
import { createYielder } from "../createYielder";
import { tryDelete } from "../fileErrors";
import { isMediaType } from "../mimeTypes";
import type { BatchModel } from "../records/batchModel";
import type { FileRecord } from "../records/transferRecords";
import type { ReceivedFile, ReceivedFileQuery, ReceivedFileSort, StopReason } from "../transferTypes";
import { getOutputUri } from "./outputDirectory";
import type { ReceiverParts } from "./receiverParts";

type CompareFiles = (first: ReceivedFile, second: ReceivedFile) => number;

function createComparator(sort: ReceivedFileSort): CompareFiles {
  if (sort === "newest") return (first, second) => second.receivedAt - first.receivedAt;
  if (sort === "largest") return (first, second) => second.sizeBytes - first.sizeBytes;
  const collator = new Intl.Collator(undefined, { numeric: true });
  return (first, second) => collator.compare(first.name, second.name);
}

function getSearchKey(text: string): string {
  return text.normalize("NFKC").toLowerCase();
}

/** The verified files in the output directory. */
export class ReceivedFiles {
  readonly shouldSaveToGallery: Preference<boolean>;

  private readonly context: ServiceContext;
  private readonly parts: ReceiverParts;
  private lastGalleryMove: Promise<void> = Promise.resolve();
  private isDisposed = false;

  constructor(context: ServiceContext, parts: ReceiverParts) {
    this.context = context;
    this.parts = parts;
    this.shouldSaveToGallery = context.preferences.define("shouldSaveToGallery", z.boolean(), false);
  }

  saveFiles(batch: BatchModel, files: readonly FileRecord[]): ReadonlyMap<FileRecord, StopReason> {
    const failures = this.parts.outputDirectory.saveFiles(batch, files);
    if (batch.record.shouldSaveToGallery) {
      for (const file of files.filter(({ mimeType }) => isMediaType(mimeType))) {
        this.lastGalleryMove = this.lastGalleryMove.then(() => this.moveToGallery(batch, file));
      }
    }
    return failures;
  }

  async findFiles({ search = "", sort = "newest", batchId }: ReceivedFileQuery): Promise<ReceivedFile[]> {
    const searchKey = getSearchKey(search.trim());
    const yieldIfDue = createYielder();
    const results: ReceivedFile[] = [];
    const { registry } = this.parts;
    for (const id of batchId === undefined ? registry.getUsage().keys() : [batchId]) {
      const batch = registry.getBatch(id);
      if (!batch) continue;
      await batch.loadFiles();
      for (const file of batch.listFiles()) {
        const isMatch =
          !searchKey || getSearchKey([...file.directoryPath, file.name].join("/")).includes(searchKey);
        if (file.location === "app" && isMatch) results.push(this.describeFile(batch, file));
        await yieldIfDue();
      }
    }
    return results.sort(createComparator(sort));
  }

  async deleteFiles(transferIds: readonly string[]): Promise<void> {
    const yieldIfDue = createYielder();
    const deletedFiles = new Map<BatchModel, FileRecord[]>();
    let failureCount = 0;
    for (const transferId of transferIds) {
      const transfer = this.parts.registry.findTransfer(transferId);
      if (transfer?.file.location !== "app") continue;
      const { batch, file } = transfer;
      if (this.removeFile(batch, file, "deleted")) {
        const files = deletedFiles.get(batch) ?? [];
        deletedFiles.set(batch, files);
        files.push(file);
      } else {
        failureCount += 1;
      }
      await yieldIfDue();
    }
    this.deleteEmptyDirectories([...deletedFiles.values()].flat());
    for (const batch of deletedFiles.keys()) this.deleteBatchIfUnused(batch);
    if (failureCount > 0)
      throw new Error(`${failureCount} of ${transferIds.length} files could not be deleted`);
  }

  /** A removed batch is kept while it describes received files. */
  deleteBatchIfUnused(batch: BatchModel): void {
    if (batch.record.isHidden && batch.totals.storedCount === 0) this.parts.registry.deleteBatch(batch);
  }

  dispose(): void {
    this.isDisposed = true;
  }

  private describeFile(batch: BatchModel, file: FileRecord): ReceivedFile {
    const { name, directoryPath, mimeType, sizeBytes, sha256 = "", completedAt = 0 } = file;
    return {
      id: formatTransferId(batch.id, file.index),
      batchId: batch.id,
      peerId: batch.record.peerId,
      name,
      directoryPath,
      mimeType,
      sizeBytes,
      sha256,
      uri: getOutputUri(this.context.platform.fileSystem, file),
      receivedAt: completedAt,
    };
  }

  private removeFile(batch: BatchModel, file: FileRecord, location: "gallery" | "deleted"): boolean {
    const { platform } = this.context;
    const uri = getOutputUri(platform.fileSystem, file);
    // If the file was deleted outside the app, a later one may have taken its name.
    const isSameFile = platform.fileSystem.getFileInfo(uri)?.sizeBytes === file.sizeBytes;
    if (isSameFile && !tryDelete(platform, uri)) return false;
    batch.updateFile(file, { location });
    return true;
  }

  /** A file that the gallery refuses stays in the app. */
  private async moveToGallery(batch: BatchModel, file: FileRecord): Promise<void> {
    const { fileSystem, gallery, logger } = this.context.platform;
    if (this.isDisposed || file.location !== "app") return;
    try {
      await gallery.addFile(getOutputUri(fileSystem, file));
      if (this.isDisposed || file.location !== "app") return;
      this.removeFile(batch, file, "gallery");
      this.deleteBatchIfUnused(batch);
    } catch (error) {
      logger.warn(
        `Adding file ${file.index} of batch ${batch.id} to the gallery failed: ${getErrorCode(error)}`,
      );
    }
  }

  private deleteEmptyDirectories(files: readonly FileRecord[]): void {
    const { platform } = this.context;
    const { fileSystem } = platform;
    const paths = new Map<string, readonly string[]>();
    for (const { directoryPath } of files) {
      for (let depth = 1; depth <= directoryPath.length; depth++) {
        const path = directoryPath.slice(0, depth);
        paths.set(path.join("/"), path);
      }
    }
    for (const path of [...paths.values()].sort((first, second) => second.length - first.length)) {
      const uri = fileSystem.joinPath(fileSystem.outputDirectory, ...path);
      if (fileSystem.exists(uri) && fileSystem.listDirectory(uri).length === 0) tryDelete(platform, uri);
    }
  }
}
