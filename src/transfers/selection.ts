import { MAX_BATCH_FILE_COUNT, MAX_PATH_DEPTH } from "../common/limits";
import type { FileSystem, FileUri } from "../platform/fileSystem";
import { MAX_FIRST_NAMES } from "../protocol/transferFrames";
import { createYielder } from "./createYielder";
import { sanitizeFileName } from "./fileNames";
import { isMediaType, resolveMimeType } from "./mimeTypes";
import { SelectionError, type SelectionSummary, type SourceFile } from "./transferTypes";

interface FileDescription {
  name: string;
  directoryPath: readonly string[];
  mimeType: string;
  sizeBytes: number;
}

export interface SelectedFile extends FileDescription {
  uri: FileUri;
  isTemporary: boolean;
}

export function describeSource(fileSystem: FileSystem, file: SourceFile): SelectedFile {
  const { uri, name, directoryPath = [], isTemporary = false } = file;
  if (directoryPath.length > MAX_PATH_DEPTH) throw new SelectionError("pathTooDeep");
  const sizeBytes = file.sizeBytes ?? fileSystem.getFileInfo(uri)?.sizeBytes;
  if (sizeBytes === undefined) throw new SelectionError("unreadable");
  return { uri, name, directoryPath, isTemporary, sizeBytes, mimeType: resolveMimeType(name, file.mimeType) };
}

export function describeSelection(fileSystem: FileSystem, files: readonly SourceFile[]): SelectedFile[] {
  if (files.length === 0) throw new SelectionError("empty");
  if (files.length > MAX_BATCH_FILE_COUNT) throw new SelectionError("tooManyFiles");
  return files.map((file) => describeSource(fileSystem, file));
}

export function sanitizeSummary(summary: SelectionSummary): SelectionSummary {
  return {
    ...summary,
    firstNames: summary.firstNames.map(sanitizeFileName),
    directoryName: summary.directoryName === null ? null : sanitizeFileName(summary.directoryName),
  };
}

export function summarizeFiles(files: readonly FileDescription[]): SelectionSummary {
  const directoryName = files[0]?.directoryPath[0] ?? null;
  return sanitizeSummary({
    fileCount: files.length,
    totalBytes: files.reduce((sum, file) => sum + file.sizeBytes, 0),
    firstNames: files.slice(0, MAX_FIRST_NAMES).map((file) => file.name),
    directoryName: files.every((file) => file.directoryPath[0] === directoryName) ? directoryName : null,
    isAllMedia: files.every((file) => isMediaType(file.mimeType)),
  });
}

export async function listDirectoryFiles(
  fileSystem: FileSystem,
  directory: { uri: FileUri; name: string },
): Promise<SourceFile[]> {
  const files: SourceFile[] = [];
  const yieldIfDue = createYielder();

  async function addFiles(directoryUri: FileUri, directoryPath: readonly string[]): Promise<void> {
    if (directoryPath.length > MAX_PATH_DEPTH) throw new SelectionError("pathTooDeep");
    const entries = fileSystem.listDirectory(directoryUri).sort((a, b) => (a.name < b.name ? -1 : 1));
    for (const { uri, name, isDirectory } of entries) {
      if (isDirectory) {
        await addFiles(uri, [...directoryPath, name]);
        continue;
      }
      // An unreadable entry stays in the batch, where it fails by name instead of being left out silently.
      const sizeBytes = fileSystem.getFileInfo(uri)?.sizeBytes ?? 0;
      if (files.push({ uri, name, directoryPath, sizeBytes }) > MAX_BATCH_FILE_COUNT) {
        throw new SelectionError("tooManyFiles");
      }
      await yieldIfDue();
    }
  }

  try {
    await addFiles(directory.uri, [directory.name]);
  } catch (error) {
    throw error instanceof SelectionError ? error : new SelectionError("unreadable", error);
  }
  if (files.length === 0) throw new SelectionError("empty");
  return files;
}
