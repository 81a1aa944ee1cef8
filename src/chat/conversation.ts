import { createStore } from "../common/store";
import type { FileUri } from "../platform/fileSystem";
import type { ServicePlatform } from "../platform/platform";
import type { AttachmentFiles } from "./attachmentFiles";
import type { Conversation, Message } from "./chatTypes";
import type { HistoryChange, MessageHistory } from "./messageHistory";

const MESSAGE_PAGE_SIZE = 50;

interface ConversationDependencies {
  platform: ServicePlatform;
  history: MessageHistory;
  files: AttachmentFiles;
  onClose(): void;
}

export function createConversation(
  peerId: string,
  { platform: { fileSystem, appState }, history, files, onClose }: ConversationDependencies,
): Conversation {
  const messages = createStore<readonly Message[]>([]);
  const plaintextDirectory = files.createCacheUri();
  const plaintextUris = new Map<string, Promise<FileUri>>();
  let hasOlderMessages = true;
  let isClosed = false;

  function loadOlderMessages(): void {
    if (!hasOlderMessages || isClosed) return;
    const page = history.repository.listMessages(peerId, MESSAGE_PAGE_SIZE, messages.get()[0]?.sortOrder);
    hasOlderMessages = page.length === MESSAGE_PAGE_SIZE;
    if (page.length > 0) messages.set([...page, ...messages.get()]);
  }

  function applyChange(change: HistoryChange): void {
    if (change.type === "cleared") {
      plaintextUris.clear();
      return messages.set([]);
    }
    const { type, message } = change;
    if (message.peerId !== peerId) return;
    if (type === "added") return messages.set([...messages.get(), message]);
    if (type === "updated") {
      return messages.set(messages.get().map((other) => (other.key === message.key ? message : other)));
    }
    plaintextUris.delete(message.key);
    fileSystem.delete(fileSystem.joinPath(plaintextDirectory, message.key));
    messages.set(messages.get().filter((other) => other.key !== message.key));
    if (messages.get().length < MESSAGE_PAGE_SIZE) loadOlderMessages();
  }

  function markReadIfVisible(): void {
    if (appState.get() === "foreground") history.markRead(peerId);
  }

  loadOlderMessages();
  markReadIfVisible();
  const subscriptions = [history.changes.subscribe(applyChange), appState.subscribe(markReadIfVisible)];

  return {
    messages,
    loadOlderMessages,
    async decryptAttachment(messageKey, content) {
      if (isClosed) throw new Error("decryptAttachment was called on a closed conversation");
      const directory = fileSystem.joinPath(plaintextDirectory, messageKey);
      const plaintextUri =
        plaintextUris.get(messageKey) ??
        files
          .decryptAttachment(messageKey, content, directory, () => isClosed)
          .catch((error: unknown) => {
            plaintextUris.delete(messageKey);
            throw error;
          });
      plaintextUris.set(messageKey, plaintextUri);
      return plaintextUri;
    },
    close() {
      if (isClosed) return;
      isClosed = true;
      for (const unsubscribe of subscriptions) unsubscribe();
      onClose();
      fileSystem.delete(plaintextDirectory);
    },
  };
}
