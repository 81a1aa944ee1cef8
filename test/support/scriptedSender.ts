import { createHash } from "node:crypto";

import {
  fileDoneFrame,
  fileMetaFrame,
  transferAcceptFrame,
  transferAckFrame,
  transferRejectFrame,
  type AnnouncedFile,
  type FileMeta,
  type TransferAccept,
  type TransferReject,
} from "../../src/protocol/transferFrames";
import { createTransferPair } from "./transferHelpers";
import { waitUntil } from "./waitUntil";

export function describeContent(
  index: number,
  content: Uint8Array,
  extra?: Partial<AnnouncedFile>,
): AnnouncedFile {
  return {
    index,
    name: `${index}.bin`,
    directoryPath: [],
    mimeType: "application/octet-stream",
    sizeBytes: content.length,
    sha256: createHash("sha256").update(content).digest("hex"),
    ...extra,
  };
}

/** A receiver, and a peer whose transfer frames the test writes itself. */
export async function createScriptedSender(batchId = "batch") {
  const pair = await createTransferPair();
  const { sender, receiver } = pair;
  sender.transfers.dispose();
  const session = await waitUntil(() => sender.sessions.getSession(receiver.id));
  const accepts: TransferAccept[] = [];
  const rejects: TransferReject[] = [];
  const verifiedIndexes: number[] = [];
  sender.sessions.subscribeToFrames(transferAcceptFrame, (_session, _id, accept) => accepts.push(accept));
  sender.sessions.subscribeToFrames(transferRejectFrame, (_session, _id, reject) => rejects.push(reject));
  sender.sessions.subscribeToFrames(transferAckFrame, (_session, _id, ack) =>
    verifiedIndexes.push(...ack.verified),
  );

  return {
    ...pair,
    session,
    accepts,
    rejects,
    verifiedIndexes,
    sendFileMeta(files: AnnouncedFile[], summary?: Partial<FileMeta["summary"]>, id = batchId) {
      const totalBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
      const defaults = {
        fileCount: files.length,
        totalBytes,
        firstNames: [],
        directoryName: null,
        isAllMedia: false,
      };
      session.send(fileMetaFrame, id, {
        attempt: 1,
        isAttachment: false,
        summary: { ...defaults, ...summary },
        files,
      });
    },
    sendChunk: (index: number, chunkIndex: number, bytes: Uint8Array) =>
      session.sendChunk(`${batchId}_${index}`, chunkIndex, bytes),
    sendFileDone: (...indexes: number[]) => session.send(fileDoneFrame, batchId, { indexes }),
  };
}
