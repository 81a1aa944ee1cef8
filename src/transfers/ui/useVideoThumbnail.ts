import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from "expo-video";
import { useEffect, useState } from "react";
import { Platform } from "react-native";

import type { FileUri } from "../../platform/fileSystem";

const THUMBNAIL_OPTIONS = { maxWidth: 384, maxHeight: 384 };
const LOAD_TIMEOUT_MS = 5000;

/** iOS resolves `replaceAsync` before it sets the player's item, and generates nothing without one. */
function loadOnIos(player: VideoPlayer, uri: FileUri): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`uri did not load in ${LOAD_TIMEOUT_MS} ms`)), LOAD_TIMEOUT_MS);
    player.addListener("sourceChange", ({ source }) => source && resolve());
    player.replaceAsync(uri).catch(reject);
  }).finally(() => {
    clearTimeout(timer);
    player.removeAllListeners("sourceChange");
  });
}

/** Android's frame retriever uses a file URI as a path, without decoding it. */
function loadOnAndroid(player: VideoPlayer, uri: FileUri): Promise<void> {
  return player.replaceAsync(uri.startsWith("file://") ? decodeURIComponent(uri) : uri);
}

/** Resolves to the first frame, or to null if the video cannot be decoded. */
export async function generateVideoThumbnail(uri: FileUri): Promise<VideoThumbnail | null> {
  let player: VideoPlayer | undefined;
  try {
    player = createVideoPlayer(null);
    await (Platform.OS === "ios" ? loadOnIos : loadOnAndroid)(player, uri);
    const [thumbnail = null] = await player.generateThumbnailsAsync([0], THUMBNAIL_OPTIONS);
    return thumbnail;
  } catch {
    return null;
  } finally {
    player?.release();
  }
}

/** A phone has few video decoders, so thumbnails are generated one at a time. */
let generationQueue: Promise<unknown> = Promise.resolve();

/** Returns the first frame of the video. Null while it loads, and for a format that cannot be decoded. */
export function useVideoThumbnail(uri: FileUri | null): VideoThumbnail | null {
  const [result, setResult] = useState<{ uri: FileUri; thumbnail: VideoThumbnail | null } | null>(null);
  useEffect(() => {
    if (uri === null) return;
    let isCurrent = true;
    generationQueue = generationQueue.then(async () => {
      if (!isCurrent) return;
      const thumbnail = await generateVideoThumbnail(uri);
      if (isCurrent) setResult({ uri, thumbnail });
    });
    return () => {
      isCurrent = false;
    };
  }, [uri]);
  return result?.uri === uri ? result.thumbnail : null;
}
