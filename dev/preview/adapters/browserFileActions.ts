import type { FileActions } from "../../../src/platform/fileActions";
import type { FileUri } from "../../../src/platform/fileSystem";
import { getBlob } from "./memoryFileSystem";

async function downloadFile(uri: FileUri): Promise<void> {
  const href = URL.createObjectURL(getBlob(uri));
  const download = decodeURIComponent(uri.slice(uri.lastIndexOf("/") + 1));
  Object.assign(document.createElement("a"), { href, download }).click();
  URL.revokeObjectURL(href);
}

/** A browser has neither a viewer nor a share sheet for every file, so each action is a download. */
export const browserFileActions: FileActions = {
  open: downloadFile,
  share: downloadFile,
  async saveToDirectory(files, { signal, onProgress }) {
    let savedBytes = 0;
    for (const [savedCount, { uri }] of files.entries()) {
      onProgress({ savedCount, savedBytes });
      signal.throwIfAborted();
      await downloadFile(uri);
      savedBytes += getBlob(uri).size;
    }
    return true;
  },
};
