import type { VideoThumbnail } from "expo-video";
import { useEffect, useState } from "react";

import type { FileUri } from "../../platform/fileSystem";
import { generateVideoThumbnail } from "./generateVideoThumbnail";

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
