import type { FileSystem, FileUri } from "../src/platform/fileSystem";
import type { Gallery } from "../src/platform/gallery";

export interface FakeGallery extends Gallery {
  isPermitted: boolean;
  /** Makes `addFile` reject, as it does for an unsupported format. */
  isFailing: boolean;
  addedFiles: { uri: FileUri; sha256: string }[];
}

export function createFakeGallery(fileSystem: FileSystem): FakeGallery {
  const gallery: FakeGallery = {
    isPermitted: true,
    isFailing: false,
    addedFiles: [],
    requestPermission: async () => gallery.isPermitted,
    async addFile(uri) {
      if (!gallery.isPermitted) throw new Error("The add-only photo library permission is denied");
      if (gallery.isFailing) throw new Error("The photo library rejected the file");
      gallery.addedFiles.push({ uri, sha256: await fileSystem.hashFile(uri) });
    },
  };
  return gallery;
}
