import { useEffect, useState } from "react";

import { getErrorCode } from "../../common/logger";
import type { FileUri } from "../../platform/fileSystem";
import type { AttachmentContent } from "../../protocol/chatFrames";
import { useServices } from "../../ui/useServices";
import { useChatContext } from "./useChatContext";

/** A larger video is decrypted only when the user plays it. */
const MAX_PREVIEWED_VIDEO_BYTES = 30_000_000;

export interface DecryptedAttachment {
  uri: FileUri | null;
  hasFailed: boolean;
}

export function isPreviewable({ kind, sizeBytes }: AttachmentContent): boolean {
  return kind !== "video" || sizeBytes <= MAX_PREVIEWED_VIDEO_BYTES;
}

/** Decrypts the attachment once `isEnabled` is true. The calling component must be keyed by `messageKey`. */
export function useAttachment(
  messageKey: string,
  content: AttachmentContent,
  isEnabled: boolean,
): DecryptedAttachment {
  const { conversation } = useChatContext();
  const { logger } = useServices().platform;
  const [attachment, setAttachment] = useState<DecryptedAttachment>({ uri: null, hasFailed: false });

  useEffect(() => {
    if (!isEnabled) return;
    let isCurrent = true;
    conversation.decryptAttachment(messageKey, content).then(
      (uri) => isCurrent && setAttachment({ uri, hasFailed: false }),
      (error: unknown) => {
        if (!isCurrent) return;
        logger.warn(`Decrypting attachment ${messageKey} failed: ${getErrorCode(error)}`);
        setAttachment({ uri: null, hasFailed: true });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [conversation, messageKey, content, isEnabled, logger]);

  return attachment;
}
