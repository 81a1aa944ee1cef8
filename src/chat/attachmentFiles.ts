import { bytesToHex, randomBytes } from "@noble/hashes/utils.js";

import { createId } from "../common/createId";
import type { FileUri } from "../platform/fileSystem";
import type { ServicePlatform } from "../platform/platform";
import type { AttachmentContent } from "../protocol/chatFrames";
import { decryptFile, encryptFile } from "./attachmentCipher";

const KEY_BYTES = 32;

/** Players, the share sheet and the photo library take a file's type from its extension. */
const EXTENSIONS: Record<AttachmentContent["mimeType"], string> = {
  "image/jpeg": "jpg",
  "image/png": "png",
  "image/gif": "gif",
  "image/webp": "webp",
  "video/mp4": "mp4",
  "video/quicktime": "mov",
  "audio/mp4": "m4a",
};

export function createAttachmentKey(): string {
  return bytesToHex(randomBytes(KEY_BYTES));
}

/** Ciphertext lives in the data directory. Plaintext exists only below one cache directory. */
export class AttachmentFiles {
  private readonly platform: ServicePlatform;
  private readonly ciphertextDirectory: FileUri;
  private readonly cacheDirectory: FileUri;
  private isDisposed = false;

  constructor(platform: ServicePlatform) {
    const { fileSystem } = platform;
    this.platform = platform;
    this.ciphertextDirectory = fileSystem.joinPath(fileSystem.dataDirectory, "attachments");
    this.cacheDirectory = fileSystem.joinPath(fileSystem.cacheDirectory, "chat");
    fileSystem.delete(this.cacheDirectory);
    fileSystem.createDirectory(this.ciphertextDirectory);
  }

  getCiphertextUri(messageKey: string): FileUri {
    return this.platform.fileSystem.joinPath(this.ciphertextDirectory, messageKey);
  }

  hasCiphertext(messageKey: string): boolean {
    return this.platform.fileSystem.exists(this.getCiphertextUri(messageKey));
  }

  deleteCiphertext(messageKey: string): void {
    this.platform.fileSystem.delete(this.getCiphertextUri(messageKey));
  }

  /** A kill between storing or deleting a ciphertext and its record leaves the file behind. */
  deleteUnreferencedCiphertext(isReferenced: (messageKey: string) => boolean): void {
    const { fileSystem } = this.platform;
    for (const { name, uri } of fileSystem.listDirectory(this.ciphertextDirectory)) {
      if (!isReferenced(name)) fileSystem.delete(uri);
    }
  }

  /** Returns an unused path in the cache directory. */
  createCacheUri(): FileUri {
    const { fileSystem } = this.platform;
    fileSystem.createDirectory(this.cacheDirectory);
    return fileSystem.joinPath(this.cacheDirectory, createId());
  }

  /** Moves a picker's or recorder's file to where the next start deletes it, should the app be killed. */
  adoptPlaintext(uri: FileUri): FileUri {
    const adoptedUri = this.createCacheUri();
    this.platform.fileSystem.moveFile(uri, adoptedUri);
    return adoptedUri;
  }

  /** Encrypts `source`, then calls `storeRecord`. No ciphertext stays if either fails. */
  async storeAttachment<Result>(
    { messageKey, key, source }: { messageKey: string; key: string; source: FileUri },
    storeRecord: () => Result,
  ): Promise<Result> {
    const destination = this.createCacheUri();
    await encryptFile(this.platform, { key, source, destination, isCancelled: () => this.isDisposed });
    try {
      if (this.isDisposed) throw new Error("The chat service was disposed of during encryption");
      this.platform.fileSystem.moveFile(destination, this.getCiphertextUri(messageKey));
      return storeRecord();
    } catch (error) {
      this.platform.fileSystem.delete(destination);
      this.deleteCiphertext(messageKey);
      throw error;
    }
  }

  /** Decrypts into a new file inside `directory`. */
  async decryptAttachment(
    messageKey: string,
    { kind, key, mimeType }: AttachmentContent,
    directory: FileUri,
    isCancelled: () => boolean,
  ): Promise<FileUri> {
    const { fileSystem } = this.platform;
    fileSystem.createDirectory(directory);
    const destination = fileSystem.joinPath(directory, `${kind}.${EXTENSIONS[mimeType]}`);
    const source = this.getCiphertextUri(messageKey);
    await decryptFile(this.platform, { key, source, destination, isCancelled });
    return destination;
  }

  deleteAll(): void {
    const { fileSystem } = this.platform;
    fileSystem.delete(this.cacheDirectory);
    fileSystem.delete(this.ciphertextDirectory);
    fileSystem.createDirectory(this.ciphertextDirectory);
  }

  dispose(): void {
    this.isDisposed = true;
  }
}
