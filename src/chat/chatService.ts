import { createId } from "../common/createId";
import { createEmitter } from "../common/emitter";
import { MAX_MESSAGE_LENGTH } from "../common/limits";
import { isMessageTooLong, messageContentSchema, type MessageContent } from "../protocol/chatFrames";
import type { ServiceContext } from "../sessions/serviceContext";
import type { AttachmentTransfers } from "../transfers/transferTypes";
import { AttachmentFiles, createAttachmentKey } from "./attachmentFiles";
import type { ChatService, Conversation, Message, VoiceNote } from "./chatTypes";
import { createConversation } from "./conversation";
import { DraftStore } from "./draftStore";
import { startIncomingDelivery } from "./incomingDelivery";
import { buildMessageKey, getAttachmentKey, parseMessageKey } from "./message";
import { MessageHistory } from "./messageHistory";
import { MessageRepository } from "./messageRepository";
import { startOutgoingDelivery } from "./outgoingDelivery";

function createTextContent(untrimmedText: string): MessageContent {
  const text = untrimmedText.trim();
  if (text === "" || isMessageTooLong(text)) {
    throw new RangeError(`text must have 1 to ${MAX_MESSAGE_LENGTH} characters`);
  }
  return { kind: "text", text };
}

export function createChatService(context: ServiceContext, attachments: AttachmentTransfers): ChatService {
  const { platform, storage, sessions, peers } = context;
  const repository = new MessageRepository(storage);
  const history = new MessageHistory(repository, platform.logger);
  const files = new AttachmentFiles(platform);
  const draftStore = new DraftStore(storage, platform.fileSystem, files);
  const receivedMessages = createEmitter<Message>();
  const peerIdsByConversation = new Map<Conversation, string>();

  files.deleteUnreferencedCiphertext((key) => repository.hasMessage(key) || draftStore.isStaged(key));
  for (const peerId of peers.all.get().keys()) {
    history.failInFlightMessages(peerId);
    history.loadSummary(peerId);
  }

  const outgoingDelivery = startOutgoingDelivery(sessions, { history, files, attachments });
  const subscriptions = [
    sessions.onSessionClosed(({ session }) => history.failInFlightMessages(session.peerId)),
    startIncomingDelivery(context, {
      history,
      files,
      attachments,
      isConversationVisible: (peerId) =>
        platform.appState.get() === "foreground" && [...peerIdsByConversation.values()].includes(peerId),
      onNewMessage: receivedMessages.emit,
    }),
  ];

  function storeOutgoingMessage(peerId: string, content: MessageContent, id = createId()): Message {
    if (!peers.getPeer(peerId)) throw new RangeError(`peerId ${peerId} is not a known peer`);
    const key = buildMessageKey(peerId, "out", id);
    return repository.insertMessage({ key, status: "sending", content, isRead: true });
  }

  function dispatchMessage(message: Message): Message {
    history.publishNewMessage(message, true);
    outgoingDelivery.enqueue(message);
    return message;
  }

  async function sendVoiceNote(peerId: string, { uri, ...metadata }: VoiceNote): Promise<Message> {
    try {
      const id = createId();
      const key = createAttachmentKey();
      const sizeBytes = platform.fileSystem.getFileInfo(uri)?.sizeBytes;
      const fields = { kind: "voice", mimeType: "audio/mp4", key, sizeBytes };
      const content = messageContentSchema.parse({ ...fields, ...metadata });
      const job = { messageKey: buildMessageKey(peerId, "out", id), key, source: uri };
      return dispatchMessage(
        await files.storeAttachment(job, () => storeOutgoingMessage(peerId, content, id)),
      );
    } finally {
      platform.fileSystem.delete(uri);
    }
  }

  function sendDraft(peerId: string): Message[] {
    const messages = draftStore.consumeDraft(peerId, ({ text, attachments: stagedAttachments }) => [
      ...stagedAttachments.map(({ id, content }) => storeOutgoingMessage(peerId, content, id)),
      ...(text.trim() === "" ? [] : [storeOutgoingMessage(peerId, createTextContent(text))]),
    ]);
    return messages.map(dispatchMessage);
  }

  function retryMessage(messageKey: string): void {
    const message = repository.getMessage(messageKey);
    if (message?.direction !== "out" || message.status !== "failed") return;
    history.setStatus(message, "sending");
    outgoingDelivery.enqueue(message);
  }

  function deleteMessage(messageKey: string): void {
    const message = repository.getMessage(messageKey);
    if (!message) return;
    history.deleteMessage(message);
    attachments.cancel(getAttachmentKey(message));
    files.deleteCiphertext(messageKey);
  }

  function clearAllHistory(): void {
    const undeliveredKeys = [...peers.all.get().keys()].flatMap((peerId) =>
      repository.listUndeliveredKeys(peerId),
    );
    history.deleteAll();
    draftStore.deleteAll();
    for (const key of undeliveredKeys) attachments.cancel(getAttachmentKey(parseMessageKey(key)));
    files.deleteAll();
    // Old copies of the rows stay in the WAL until it is truncated.
    storage.database.execute("VACUUM; PRAGMA wal_checkpoint(TRUNCATE)");
  }

  return {
    unreadCounts: history.unreadCounts,
    lastMessages: history.lastMessages,
    drafts: draftStore.drafts,
    onMessageReceived: receivedMessages.subscribe,
    openConversation(peerId) {
      const onClose = (): void => void peerIdsByConversation.delete(conversation);
      const conversation = createConversation(peerId, { platform, history, files, onClose });
      peerIdsByConversation.set(conversation, peerId);
      return conversation;
    },
    getAttachmentProgress: (message) => attachments.getProgress(getAttachmentKey(message)),
    sendText: (peerId, text) => dispatchMessage(storeOutgoingMessage(peerId, createTextContent(text))),
    sendVoiceNote,
    saveDraftText: (peerId, text) => draftStore.saveText(peerId, text),
    stageMedia: (peerId, media) => draftStore.stageMedia(peerId, media),
    unstageAttachment: (peerId, attachmentId) => draftStore.unstageAttachment(peerId, attachmentId),
    sendDraft,
    retryMessage,
    deleteMessage,
    clearAllHistory,
    dispose() {
      for (const unsubscribe of subscriptions) unsubscribe();
      for (const conversation of peerIdsByConversation.keys()) conversation.close();
      outgoingDelivery.dispose();
      files.dispose();
    },
  };
}
