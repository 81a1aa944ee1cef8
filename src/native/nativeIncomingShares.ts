import { Directory, File, Paths } from "expo-file-system";
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type SharePayload,
} from "expo-sharing";
import { Linking, Platform } from "react-native";

import { createId } from "../common/createId";
import type { IncomingShares, SharedContent } from "../platform/incomingShares";
import type { PickedFile } from "../platform/pickers";
import { isShareLink } from "../sharing/shareLink";

/** Android also gives a text file the share type "text", with its URI as the value. */
function isText({ shareType, value }: SharePayload): boolean {
  return shareType === "url" || (shareType === "text" && !value.startsWith("content://"));
}

/** Returns the library's copy of each shared file, or null where it has none. */
async function getCopyUris(filePayloads: SharePayload[]): Promise<(string | null)[]> {
  // Resolving downloads any shared link. iOS, where links and files can be mixed, has made its copies already.
  if (Platform.OS === "ios" || filePayloads.length === 0) return filePayloads.map(({ value }) => value);
  const resolvedPayloads = await getResolvedSharedPayloadsAsync();
  // With a file:// URI, another app could name one of this app's private files.
  return resolvedPayloads.map(({ value, contentUri }) =>
    value.startsWith("content://") ? contentUri : null,
  );
}

/** Moves a copy out of the library's directory, which clearSharedPayloads empties. */
async function takeFile(file: File): Promise<PickedFile> {
  const directory = new Directory(Paths.cache, "shares", createId());
  directory.create({ intermediates: true });
  await file.move(directory);
  return { uri: file.uri, name: file.name, mimeType: file.type || null, isTemporary: true };
}

async function readContent(payloads: SharePayload[]): Promise<SharedContent> {
  const copyUris = await getCopyUris(payloads.filter((payload) => !isText(payload)));
  const files: PickedFile[] = [];
  for (const uri of copyUris) {
    const file = uri === null ? null : new File(uri);
    if (file?.exists) files.push(await takeFile(file));
  }
  const texts = payloads.filter(isText).map(({ value }) => value);
  return { files, texts, unreadableCount: copyUris.length - files.length };
}

export const nativeIncomingShares: IncomingShares = {
  onShare(listener) {
    const subscription = Linking.addEventListener("url", ({ url }) => {
      if (isShareLink(url)) listener();
    });
    return () => subscription.remove();
  },

  hasShare: () => getSharedPayloads().length > 0,

  async takeShare() {
    const payloads = getSharedPayloads();
    try {
      return await readContent(payloads);
    } finally {
      // A share that arrived during the copy has replaced this one, and must stay for the next call.
      const isReplaced = getSharedPayloads().some(({ value }, index) => value !== payloads[index]?.value);
      if (!isReplaced) clearSharedPayloads();
    }
  },
};
