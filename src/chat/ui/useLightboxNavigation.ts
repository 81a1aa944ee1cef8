import { useState } from "react";

import { useStore } from "../../ui/useStore";
import type { Message } from "../chatTypes";
import { isAttachmentStored } from "../message";
import { useChatContext, type LightboxItem } from "./useChatContext";

interface LightboxNavigation {
  item: LightboxItem;
  /** Undefined at the first photo, and for a video. */
  showPrevious?(): void;
  /** Undefined at the last photo, and for a video. */
  showNext?(): void;
}

/** Moves between the photos among the conversation's loaded messages. */
export function useLightboxNavigation(initialItem: LightboxItem): LightboxNavigation {
  const { conversation } = useChatContext();
  const [item, setItem] = useState(initialItem);
  const photos = useStore(conversation.messages).filter(
    (message) => message.content.kind === "photo" && isAttachmentStored(message),
  );
  const index = photos.findIndex(({ key }) => key === item.message.key);
  if (index === -1) return { item };

  async function showPhoto(message: Message): Promise<void> {
    if (message.content.kind !== "photo") return;
    const uri = await conversation.decryptAttachment(message.key, message.content).catch(() => null);
    setItem({ message, uri });
  }

  const previousPhoto = photos[index - 1];
  const nextPhoto = photos[index + 1];
  return {
    item,
    showPrevious: previousPhoto && (() => void showPhoto(previousPhoto)),
    showNext: nextPhoto && (() => void showPhoto(nextPhoto)),
  };
}
