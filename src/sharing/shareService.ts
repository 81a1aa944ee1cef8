import { utf8ToBytes } from "@noble/hashes/utils.js";

import { createId } from "../common/createId";
import { createEmitter, type Subscribe, type Unsubscribe } from "../common/emitter";
import { getErrorCode } from "../common/logger";
import { createStore, type ReadableStore } from "../common/store";
import { i18n } from "../i18n/i18n";
import type { PickedFile } from "../platform/pickers";
import type { ServiceContext } from "../sessions/serviceContext";
import type { ConnectTarget } from "../sessions/sessionTypes";
import { tryDelete } from "../transfers/fileErrors";
import type { TransferService } from "../transfers/transferTypes";

export interface ReadyShare {
  status: "ready";
  files: readonly PickedFile[];
  totalBytes: number;
  unreadableCount: number;
}

export type Share = { status: "loading" } | { status: "failed" } | ReadyShare;

export interface ShareRecipient {
  fingerprint: string;
  target: ConnectTarget;
}

export interface ShareService {
  /** What another app shared, until it is sent or discarded. A newer share replaces it. */
  readonly current: ReadableStore<Share | null>;
  /** The chosen device. After a failed attempt it still gets the share if a session with it opens. */
  readonly recipientFingerprint: ReadableStore<string | null>;
  /** Emitted with the peer id once the share has become a batch. */
  onSent: Subscribe<string>;
  /** Connects if needed, and sends the share once the session is open. Never rejects. */
  sendTo(recipient: ShareRecipient): Promise<void>;
  /** Deletes the copies of the shared files. */
  discard(): void;
  /** Takes the share that launched the app, if any, and each later one. */
  start(): void;
  dispose(): void;
}

export function createShareService(
  { platform, peers, sessions }: ServiceContext,
  transfers: TransferService,
): ShareService {
  const { incomingShares, fileSystem, logger } = platform;
  const current = createStore<Share | null>(null);
  const recipientFingerprint = createStore<string | null>(null);
  const sentEvents = createEmitter<string>();
  let subscriptions: Unsubscribe[] = [];
  let takeQueue = Promise.resolve();

  async function writeTextFile(text: string): Promise<PickedFile> {
    const uri = fileSystem.joinPath(fileSystem.cacheDirectory, `${createId()}.txt`);
    fileSystem.createFile(uri);
    const handle = fileSystem.openFile(uri, "write");
    await handle.write(0, utf8ToBytes(text)).finally(() => handle.close());
    return { uri, name: `${i18n.t("sharing.textFileName")}.txt`, mimeType: "text/plain", isTemporary: true };
  }

  async function readShare(): Promise<Share> {
    try {
      const { files: sharedFiles, texts, unreadableCount } = await incomingShares.takeShare();
      const files = texts.length > 0 ? [...sharedFiles, await writeTextFile(texts.join("\n"))] : sharedFiles;
      const totalBytes = files.reduce(
        (total, { uri }) => total + (fileSystem.getFileInfo(uri)?.sizeBytes ?? 0),
        0,
      );
      return files.length > 0
        ? { status: "ready", files, totalBytes, unreadableCount }
        : { status: "failed" };
    } catch (error) {
      logger.warn(`Reading an incoming share failed: ${getErrorCode(error)}`);
      return { status: "failed" };
    }
  }

  function deleteCopies(share: Share | null): void {
    if (share?.status !== "ready") return;
    for (const { uri } of share.files) tryDelete(platform, uri);
  }

  function replaceShare(share: Share | null): void {
    deleteCopies(current.get());
    recipientFingerprint.set(null);
    current.set(share);
  }

  async function takeShare(isAnnounced: boolean): Promise<void> {
    if (subscriptions.length === 0) return;
    if (!incomingShares.hasShare()) {
      // The system announced a share, but the library found nothing that it can read in it.
      if (isAnnounced && current.get() === null) current.set({ status: "failed" });
      return;
    }
    const placeholder: Share = { status: "loading" };
    replaceShare(placeholder);
    const share = await readShare();
    if (current.get() === placeholder) current.set(share);
    else deleteCopies(share);
  }

  function enqueueTake(isAnnounced: boolean): void {
    takeQueue = takeQueue
      .then(() => takeShare(isAnnounced))
      .catch((error: unknown) => logger.warn(`Checking for a share failed: ${getErrorCode(error)}`));
  }

  function sendShare(peerId: string): void {
    const share = current.get();
    if (share?.status !== "ready") return;
    try {
      transfers.send([peerId], share.files);
    } catch (error) {
      logger.warn(`Sending a share failed: ${getErrorCode(error)}`);
      return replaceShare({ status: "failed" });
    }
    // The transfer service owns the copies from here on.
    recipientFingerprint.set(null);
    current.set(null);
    sentEvents.emit(peerId);
  }

  return {
    current,
    recipientFingerprint,
    onSent: sentEvents.subscribe,
    async sendTo({ fingerprint, target }) {
      recipientFingerprint.set(fingerprint);
      const result = await sessions.connect(target);
      if (recipientFingerprint.get() !== fingerprint) return;
      if (result.status === "connected") sendShare(result.session.peerId);
      if (result.status === "cancelled") recipientFingerprint.set(null);
    },
    discard: () => replaceShare(null),
    start() {
      if (subscriptions.length > 0) return;
      subscriptions = [
        incomingShares.onShare(() => enqueueTake(true)),
        // Android announces nothing when a share starts a new activity in a process that is still running.
        platform.appState.subscribe((state) => state === "foreground" && enqueueTake(false)),
        sessions.onSessionOpened(({ peerId }) => {
          if (peers.getPeer(peerId)?.fingerprint === recipientFingerprint.get()) sendShare(peerId);
        }),
      ];
      enqueueTake(false);
    },
    dispose() {
      for (const unsubscribe of subscriptions) unsubscribe();
      subscriptions = [];
      replaceShare(null);
    },
  };
}
