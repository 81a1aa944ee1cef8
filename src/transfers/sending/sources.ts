import { createId } from "../../common/createId";
import { getErrorCode } from "../../common/logger";
import type { FileInfo, FileUri } from "../../platform/fileSystem";
import { tryDelete, type FilePlatform } from "../fileErrors";
import type { BatchModel } from "../records/batchModel";
import type { FileRecord } from "../records/transferRecords";
import type { SelectedFile } from "../selection";
import { isActiveState } from "../stopReasons";

const APP_DIRECTORIES = ["cacheDirectory", "outputDirectory", "dataDirectory"] as const;

type Source = NonNullable<FileRecord["source"]>;
export type SourceFailure = "sourceMissing" | "sourceChanged";
type SourceDigest = { sha256: string; modifiedAt: number | undefined };

/** Locates and hashes the sources of outgoing files, and deletes a temporary one after its last use. */
export class Sources {
  private readonly platform: FilePlatform;
  /** Holds every temporary source, so that start-up can find those that a kill left behind. */
  private readonly temporaryDirectory: FileUri;
  private readonly referenceCounts = new Map<string, number>();
  /** Shared by the batches that send one selection to several peers. */
  private readonly runningHashes = new Map<string, Promise<string>>();

  constructor(platform: FilePlatform) {
    this.platform = platform;
    this.temporaryDirectory = platform.fileSystem.joinPath(platform.fileSystem.dataDirectory, "outgoing");
  }

  /** Moves each temporary source into the app's own directory. One that cannot be moved is used where it is. */
  adoptFiles(files: readonly SelectedFile[]): SelectedFile[] {
    const adoptedUris = new Map<FileUri, FileUri>();
    for (const { uri, name, isTemporary } of files) {
      if (!isTemporary || adoptedUris.has(uri)) continue;
      try {
        const adoptedUri = this.createTemporaryUri(name);
        if (adoptedUris.size === 0) this.platform.fileSystem.createDirectory(this.temporaryDirectory);
        this.platform.fileSystem.moveFile(uri, adoptedUri);
        adoptedUris.set(uri, adoptedUri);
      } catch (error) {
        this.platform.logger.warn(`Moving a temporary source failed: ${getErrorCode(error)}`);
      }
    }
    return files.map((file) => {
      const uri = adoptedUris.get(file.uri);
      return uri ? { ...file, uri } : file;
    });
  }

  /** Call it once every stored batch has retained its sources. */
  deleteUnreferencedFiles(): void {
    const { fileSystem } = this.platform;
    // Created at start-up, because a disk that fills later allows a move but no new directory.
    fileSystem.createDirectory(this.temporaryDirectory);
    for (const { name } of fileSystem.listDirectory(this.temporaryDirectory)) {
      const uri = fileSystem.joinPath(this.temporaryDirectory, name);
      if (!this.referenceCounts.has(this.createSource({ uri, isTemporary: true }).path))
        tryDelete(this.platform, uri);
    }
  }

  /** Stores a file inside the app relative to its directory, which iOS moves when the app is updated. */
  createSource({ uri, isTemporary }: Pick<SelectedFile, "uri" | "isTemporary">): Source {
    const { fileSystem } = this.platform;
    const directory = APP_DIRECTORIES.find((name) => uri.startsWith(fileSystem[name]));
    return { path: directory ? `${directory}:${uri.slice(fileSystem[directory].length)}` : uri, isTemporary };
  }

  getUri({ path }: Source): FileUri {
    const directory = APP_DIRECTORIES.find((name) => path.startsWith(`${name}:`));
    return directory ? this.platform.fileSystem[directory] + path.slice(directory.length + 1) : path;
  }

  retain(source: Source | undefined): void {
    if (source?.isTemporary) {
      this.referenceCounts.set(source.path, (this.referenceCounts.get(source.path) ?? 0) + 1);
    }
  }

  release(source: Source): void {
    if (!source.isTemporary) return;
    const referenceCount = (this.referenceCounts.get(source.path) ?? 1) - 1;
    if (referenceCount > 0) return void this.referenceCounts.set(source.path, referenceCount);
    this.referenceCounts.delete(source.path);
    tryDelete(this.platform, this.getUri(source));
  }

  releaseFile(batch: BatchModel, file: FileRecord): void {
    if (!file.source?.isTemporary) return;
    this.release(file.source);
    batch.updateFile(file, { source: undefined });
  }

  /** Returns why the source no longer is the file that was hashed, or null if it still is. */
  detectChange(file: FileRecord): SourceFailure | null {
    const info = file.source && this.getInfo(this.getUri(file.source));
    if (!info) return "sourceMissing";
    const isSame = info.sizeBytes === file.sizeBytes && (info.modifiedAt ?? undefined) === file.modifiedAt;
    return isSame ? null : "sourceChanged";
  }

  /** Reuses the stored digest while the size and the modification time are unchanged. */
  async hashSource(file: FileRecord): Promise<SourceDigest | SourceFailure> {
    const uri = file.source && this.getUri(file.source);
    const info = uri && this.getInfo(uri);
    if (!uri || !info) return "sourceMissing";
    if (info.sizeBytes !== file.sizeBytes) return "sourceChanged";
    const modifiedAt = info.modifiedAt ?? undefined;
    if (file.sha256 && info.modifiedAt === file.modifiedAt) return { sha256: file.sha256, modifiedAt };

    const key = `${modifiedAt}:${uri}`;
    try {
      const hash = this.runningHashes.get(key) ?? this.platform.fileSystem.hashFile(uri);
      this.runningHashes.set(key, hash);
      return { sha256: await hash, modifiedAt };
    } catch (error) {
      this.platform.logger.warn(`Hashing the source of file ${file.index} failed: ${getErrorCode(error)}`);
      return "sourceMissing";
    } finally {
      this.runningHashes.delete(key);
    }
  }

  /** Some document providers serve a stream that cannot seek. Resolves to false if no copy was made. */
  async replaceWithCopy(batch: BatchModel, file: FileRecord): Promise<boolean> {
    const { source } = file;
    if (!source || source.isTemporary || this.detectChange(file)) return false;
    const { fileSystem, logger } = this.platform;
    const uri = this.createTemporaryUri(file.name);
    try {
      fileSystem.createDirectory(this.temporaryDirectory);
      await fileSystem.copyFile(this.getUri(source), uri);
    } catch (error) {
      logger.warn(`Copying the source of file ${file.index} failed: ${getErrorCode(error)}`);
      tryDelete(this.platform, uri);
      return false;
    }
    if (file.source !== source || !isActiveState(file.state)) {
      tryDelete(this.platform, uri);
      return false;
    }
    const copy = this.createSource({ uri, isTemporary: true });
    this.retain(copy);
    batch.updateRecord({ hasTemporarySources: true });
    batch.updateFile(file, { source: copy, modifiedAt: this.getInfo(uri)?.modifiedAt ?? undefined });
    return true;
  }

  /** Keeps the extension, by which image and video views choose a decoder for the thumbnail. */
  private createTemporaryUri(name: string): FileUri {
    const extension = /\.\w{1,16}$/.exec(name)?.[0] ?? "";
    return this.platform.fileSystem.joinPath(this.temporaryDirectory, createId() + extension);
  }

  private getInfo(uri: FileUri): FileInfo | null {
    try {
      return this.platform.fileSystem.getFileInfo(uri);
    } catch {
      // An expired grant throws instead of reporting a missing file.
      return null;
    }
  }
}
