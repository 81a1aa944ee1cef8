import { Asset, requestPermissionsAsync } from "expo-media-library";

import type { Gallery } from "../platform/gallery";

const WRITE_ONLY = true;

export const nativeGallery: Gallery = {
  requestPermission: async () => (await requestPermissionsAsync(WRITE_ONLY, [])).granted,
  async addFile(uri) {
    // The legacy saveToLibraryAsync re-encodes images on iOS; Asset.create keeps their bytes and metadata.
    await Asset.create(uri);
  },
};
