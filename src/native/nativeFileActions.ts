import { File, FileMode, type Directory } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { ExportedFile, FileActions } from "../platform/fileActions";
import { numberFileName } from "../transfers/fileNames";
import { pickSystemDirectory } from "./pickSystemDirectory";

const COPY_BUFFER_BYTES = 1024 * 1024;
const UNKNOWN_MIME_TYPE = "application/octet-stream";

/** Throws to stop the copy. */
type WriteListener = (byteCount: number) => void;

interface TargetDirectory {
  directory: Directory;
  /** In lowercase, because shared storage ignores case. */
  usedNames: Set<string>;
  createdChildren: Map<string, TargetDirectory>;
}

function openTargetDirectory(directory: Directory): TargetDirectory {
  const usedNames = new Set(directory.list().map(({ name }) => name.toLowerCase()));
  return { directory, usedNames, createdChildren: new Map() };
}

function reserveName({ usedNames }: TargetDirectory, name: string): string {
  let candidate = name;
  for (let number = 2; usedNames.has(candidate.toLowerCase()); number += 1) {
    candidate = numberFileName(name, number);
  }
  usedNames.add(candidate.toLowerCase());
  return candidate;
}

function getChildDirectory(parent: TargetDirectory, name: string): TargetDirectory {
  const child =
    parent.createdChildren.get(name) ??
    openTargetDirectory(parent.directory.createDirectory(reserveName(parent, name)));
  parent.createdChildren.set(name, child);
  return child;
}

/** File.copy cannot choose the name of an Android document, and lists the directory again for each file. */
async function copyContent(source: File, destination: File, onWrite: WriteListener): Promise<void> {
  const reader = source.open(FileMode.ReadOnly);
  try {
    const writer = destination.open(FileMode.WriteOnly);
    try {
      let bytes = await reader.readBytes(COPY_BUFFER_BYTES);
      while (bytes.length > 0) {
        await writer.writeBytes(bytes);
        onWrite(bytes.length);
        bytes = await reader.readBytes(COPY_BUFFER_BYTES);
      }
    } finally {
      writer.close();
    }
  } finally {
    reader.close();
  }
}

async function saveFile(
  root: TargetDirectory,
  { uri, directoryNames, name }: ExportedFile,
  onWrite: WriteListener,
): Promise<void> {
  const source = new File(uri);
  const target = directoryNames.reduce(getChildDirectory, root);
  // Android appends ".txt" to the name if the type is null. Neither system's createFile replaces a file.
  const destination = target.directory.createFile(
    reserveName(target, name),
    source.type || UNKNOWN_MIME_TYPE,
  );
  try {
    await copyContent(source, destination, onWrite);
  } catch (error) {
    destination.delete();
    throw error;
  }
}

export const nativeFileActions: FileActions = {
  async open(uri) {
    try {
      await new File(uri).preview();
    } catch {
      await shareAsync(uri);
    }
  },

  // No mimeType: iOS would append that type's preferred extension to the name.
  share: (uri) => shareAsync(uri),

  async saveToDirectory(files, { signal, onProgress }) {
    const directory = await pickSystemDirectory();
    if (!directory) return false;
    const root = openTargetDirectory(directory);
    let savedCount = 0;
    let savedBytes = 0;
    const reportProgress: WriteListener = (byteCount) => {
      savedBytes += byteCount;
      onProgress({ savedCount, savedBytes });
      if (signal.aborted) throw new Error("signal aborted saveToDirectory");
    };
    for (const file of files) {
      reportProgress(0);
      await saveFile(root, file, reportProgress);
      savedCount += 1;
    }
    return true;
  },
};
