import type { PickedFile, Pickers } from "../../../src/platform/pickers";
import type { MemoryFileSystem } from "./memoryFileSystem";

/** Opens the browser's file chooser, and resolves to an empty array if it is cancelled. */
export function chooseBrowserFiles(
  properties: Partial<Pick<HTMLInputElement, "accept" | "multiple" | "webkitdirectory">>,
): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", hidden: true }, properties);
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}

export function importBrowserFile(fileSystem: MemoryFileSystem, file: File): PickedFile {
  const uri = fileSystem.importBlob(file.name, file);
  return { uri, name: file.name, mimeType: file.type || null, isTemporary: true };
}

export function createBrowserPickers(fileSystem: MemoryFileSystem): Pickers {
  async function pickFiles(accept: string): Promise<PickedFile[]> {
    const files = await chooseBrowserFiles({ accept, multiple: true });
    return files.map((file) => importBrowserFile(fileSystem, file));
  }

  return {
    pickDocuments: () => pickFiles(""),
    pickOriginalMedia: () => pickFiles("image/*,video/*"),
    async pickDirectory() {
      const files = await chooseBrowserFiles({ webkitdirectory: true });
      const name = files[0]?.webkitRelativePath.split("/")[0];
      if (name === undefined) return null;

      const parentDirectory = fileSystem.joinPath(fileSystem.cacheDirectory, crypto.randomUUID());
      for (const file of files) {
        const segments = file.webkitRelativePath.split("/");
        fileSystem.createDirectory(fileSystem.joinPath(parentDirectory, ...segments.slice(0, -1)));
        const destination = fileSystem.joinPath(parentDirectory, ...segments);
        fileSystem.moveFile(fileSystem.importBlob(file.name, file), destination);
      }
      return { uri: fileSystem.joinPath(parentDirectory, name), name };
    },
  };
}
