import * as z from "zod";

import { createId } from "../common/createId";
import { MAX_ATTACHMENT_BYTES } from "../common/limits";
import { createStore, setMapEntry } from "../common/store";
import type { PickedMedia } from "../platform/chatMedia";
import type { FileSystem } from "../platform/fileSystem";
import { visualContentSchema } from "../protocol/chatFrames";
import type { Storage } from "../storage/openStorage";
import { createRecordTable, type RecordTable } from "../storage/recordTable";
import { createAttachmentKey, type AttachmentFiles } from "./attachmentFiles";
import type { Draft, RefusedMedia } from "./chatTypes";
import { buildMessageKey, parseMessageKey } from "./message";
import { eraseMetadata } from "./metadata/eraseMetadata";

export const EMPTY_DRAFT: Draft = { text: "", attachments: [] };

const draftSchema = z.object({
  text: z.string(),
  attachments: z.array(z.object({ id: z.uuid(), content: visualContentSchema })),
});

/** One encrypted draft for each peer. A staged photo or video is already the ciphertext that is sent. */
export class DraftStore {
  readonly drafts = createStore<ReadonlyMap<string, Draft>>(new Map());
  private readonly storage: Storage;
  private readonly table: RecordTable<Draft>;
  private readonly fileSystem: FileSystem;
  private readonly files: AttachmentFiles;

  constructor(storage: Storage, fileSystem: FileSystem, files: AttachmentFiles) {
    this.storage = storage;
    this.table = createRecordTable<Draft>(storage, "drafts", draftSchema);
    this.fileSystem = fileSystem;
    this.files = files;
    this.drafts.set(this.table.getAll());
  }

  getDraft(peerId: string): Draft {
    return this.drafts.get().get(peerId) ?? EMPTY_DRAFT;
  }

  isStaged(messageKey: string): boolean {
    const { peerId, id } = parseMessageKey(messageKey);
    return this.getDraft(peerId).attachments.some((attachment) => attachment.id === id);
  }

  saveText(peerId: string, text: string): void {
    const draft = this.getDraft(peerId);
    if (text !== draft.text) this.saveDraft(peerId, { ...draft, text });
  }

  async stageMedia(peerId: string, pickedMedia: readonly PickedMedia[]): Promise<RefusedMedia[]> {
    const plaintextUris = new Set(pickedMedia.map(({ uri }) => uri));
    try {
      const adoptedMedia = pickedMedia.map((media) => {
        const uri = this.files.adoptPlaintext(media.uri);
        plaintextUris.add(uri);
        return { ...media, uri };
      });
      const refusals: RefusedMedia[] = [];
      for (const media of adoptedMedia) {
        const refusal = await this.stageFile(peerId, media);
        if (refusal) refusals.push(refusal);
      }
      for (const { media } of refusals) plaintextUris.delete(media.uri);
      return refusals;
    } finally {
      for (const uri of plaintextUris) this.fileSystem.delete(uri);
    }
  }

  unstageAttachment(peerId: string, attachmentId: string): void {
    const draft = this.getDraft(peerId);
    const attachments = draft.attachments.filter(({ id }) => id !== attachmentId);
    if (attachments.length === draft.attachments.length) return;
    this.saveDraft(peerId, { ...draft, attachments });
    this.files.deleteCiphertext(buildMessageKey(peerId, "out", attachmentId));
  }

  /** Deletes the draft in the same transaction in which `storeMessages` stores its contents. */
  consumeDraft<Result>(peerId: string, storeMessages: (draft: Draft) => Result): Result {
    const result = this.storage.runInTransaction(() => {
      this.table.delete(peerId);
      return storeMessages(this.getDraft(peerId));
    });
    setMapEntry(this.drafts, peerId, undefined);
    return result;
  }

  deleteAll(): void {
    this.storage.database.run("DELETE FROM drafts");
    this.drafts.set(new Map());
  }

  private async stageFile(peerId: string, media: PickedMedia): Promise<RefusedMedia | null> {
    const sizeBytes = this.fileSystem.getFileInfo(media.uri)?.sizeBytes ?? 0;
    if (sizeBytes > MAX_ATTACHMENT_BYTES) return { reason: "tooLarge", media, sizeBytes };
    const content = visualContentSchema.safeParse({ ...media, sizeBytes, key: createAttachmentKey() }).data;
    if (!content) return { reason: "unsupportedFormat", media, sizeBytes };

    await eraseMetadata(this.fileSystem, media.uri);
    const id = createId();
    const messageKey = buildMessageKey(peerId, "out", id);
    await this.files.storeAttachment({ messageKey, key: content.key, source: media.uri }, () => {
      const draft = this.getDraft(peerId);
      this.saveDraft(peerId, { ...draft, attachments: [...draft.attachments, { id, content }] });
    });
    return null;
  }

  private saveDraft(peerId: string, draft: Draft): void {
    const isEmpty = draft.text === "" && draft.attachments.length === 0;
    if (isEmpty) this.table.delete(peerId);
    else this.table.put(peerId, draft);
    setMapEntry(this.drafts, peerId, isEmpty ? undefined : draft);
  }
}
