import { createContext, useContext } from "react";

import type { Peer } from "../../peers/peer";
import type { FileUri } from "../../platform/fileSystem";
import type { Conversation, Message } from "../chatTypes";
import type { PlaybackController } from "../playbackController";

export interface LightboxItem {
  message: Message;
  /** Null if the attachment cannot be decrypted. */
  uri: FileUri | null;
}

/** What the bubbles and the composer of one open conversation share. */
export interface ChatContextValue {
  peer: Peer;
  conversation: Conversation;
  playback: PlaybackController;
  isCallActive: boolean;
  openMessageMenu(message: Message): void;
  openLightbox(item: LightboxItem): void;
}

export const ChatContext = createContext<ChatContextValue | null>(null);

export function useChatContext(): ChatContextValue {
  const context = useContext(ChatContext);
  if (!context) throw new Error("useChatContext was called outside ChatContext");
  return context;
}
