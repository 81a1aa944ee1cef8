import { createVideoPlayer, type VideoThumbnail } from "expo-video";
import { useEffect, useState } from "react";

import type { FileUri } from "../../platform/fileSystem";

const THUMBNAIL_MAX_PIXELS = 256;

/** A phone has few video decoders, so thumbnails are generated one at a time. */
let generationQueue: Promise<unknown> = Promise.resolve();

async function generateThumbnail(uri: FileUri): Promise<VideoThumbnail | undefined> {
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(uri);
    const [thumbnail] = await player.generateThumbnailsAsync([0], { maxWidth: THUMBNAIL_MAX_PIXELS });
    return thumbnail;
  } finally {
    player.release();
  }
}

/** Returns the first frame of the video. Null while it loads, and for a format that cannot be decoded. */
export function useVideoThumbnail(uri: FileUri | null): VideoThumbnail | null {
  const [result, setResult] = useState<{ uri: FileUri; thumbnail?: VideoThumbnail } | null>(null);
  useEffect(() => {
    if (uri === null) return;
    let isCurrent = true;
    generationQueue = generationQueue.then(async () => {
      if (!isCurrent) return;
      const thumbnail = await generateThumbnail(uri).catch(() => undefined);
      if (isCurrent) setResult({ uri, thumbnail });
    });
    return () => {
      isCurrent = false;
    };
  }, [uri]);
  return (result?.uri === uri && result.thumbnail) || null;
}
