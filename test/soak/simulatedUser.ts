import { randomUUID } from "node:crypto";
import { linkSync } from "node:fs";
import path from "node:path";

import type { Endpoint } from "../../src/platform/sockets";
import type { Services } from "../../src/shell/createServices";
import type { SourceFile } from "../../src/transfers/transferTypes";
import { listBatches, listMessages } from "./deviceSnapshot";
import { DiskFullError } from "./faultyDisk";

export interface Contact {
  peerId: string;
  fingerprint: string;
  endpoint: Endpoint;
}

/** A command may refuse while the disk is full, which a screen shows as an error. Any other error is a fault. */
async function allowDiskFull<Result>(command: () => Result) {
  try {
    return await command();
  } catch (error) {
    if (error instanceof DiskFullError) return null;
    throw error;
  }
}

/** Calls the services as the screens do. Every request and offer is accepted. */
export function createSimulatedUser(services: Services, pickerDirectory: string) {
  const { sessions, transfers, chat } = services;

  function acceptPrompts() {
    for (const { id } of sessions.requests.get()) sessions.answerRequest(id, "accept");
    for (const { id } of transfers.offers.get()) void allowDiskFull(() => transfers.acceptOffer(id));
  }
  sessions.requests.subscribe(() => setImmediate(acceptPrompts));
  transfers.offers.subscribe(() => setImmediate(acceptPrompts));

  /** A picker hands the app a copy, which the app must delete. */
  function createPickedCopy(uri: string) {
    const copyUri = path.join(pickerDirectory, randomUUID());
    linkSync(uri, copyUri);
    return copyUri;
  }

  async function stageAndSendPhoto(peerId: string, uri: string) {
    const details = { name: "photo.jpg", mimeType: "image/jpeg", width: 4, height: 3, durationMs: 0 };
    await chat.stageMedia(peerId, [{ kind: "photo", uri: createPickedCopy(uri), ...details }]);
    chat.sendDraft(peerId);
  }

  return {
    /** Dials each contact that has no session, and returns how many those are. */
    connect(contacts: Contact[]) {
      const missingContacts = contacts.filter(({ peerId }) => !sessions.getSession(peerId));
      for (const { endpoint, fingerprint } of missingContacts) {
        void sessions.connect({ kind: "fingerprint", endpoint, fingerprint, name: null });
      }
      return missingContacts.length;
    },
    disconnect() {
      for (const { id } of sessions.attempts.get()) sessions.dismissAttempt(id);
      for (const peerId of sessions.active.get().keys()) sessions.disconnect(peerId);
    },
    sendText: (peerId: string, text: string) => allowDiskFull(() => chat.sendText(peerId, text).id),
    sendPhoto: (peerId: string, uri: string) => void allowDiskFull(() => stageAndSendPhoto(peerId, uri)),
    sendFiles(peerId: string, files: SourceFile[]) {
      const pickedFiles = files.map((file) =>
        file.isTemporary ? { ...file, uri: createPickedCopy(file.uri) } : file,
      );
      return allowDiskFull(() => transfers.send([peerId], pickedFiles)[0]);
    },
    cancelNewestBatch(peerId: string) {
      const [batchId] = transfers.getBatchIds(peerId).get();
      if (batchId) void allowDiskFull(() => transfers.cancelBatch(batchId));
    },
    retryFailures(peerId: string) {
      if (!sessions.getSession(peerId)) return;
      for (const { id, state, canRetry, stopReason } of listBatches(services, peerId)) {
        if (state === "failed" && canRetry && stopReason !== "refused") void transfers.retryBatch(id);
      }
      void allowDiskFull(() => {
        chat.sendDraft(peerId);
        for (const { key, status } of listMessages(services, peerId)) {
          if (status === "failed") chat.retryMessage(key);
        }
      });
    },
    removeUnfinishedBatches(peerId: string) {
      for (const { id, state } of listBatches(services, peerId)) {
        if (state !== "done") transfers.removeBatch(id);
      }
    },
  };
}
