import type { AttemptFailure } from "../../src/sessions/sessionTypes";
import type { Batch, SelectionFailure, StopReason } from "../../src/transfers/transferTypes";

export const ATTEMPT_FAILURE_MESSAGES: Record<AttemptFailure, string> = {
  declined: "the request was declined, and so is any other from this address for 30 s",
  approvalTimeout: "nobody answered the request in 30 s",
  busy: "the other device already has 5 connections",
  connectionLimit: "this peer already has 5 connections",
  localUpdateRequired: "the other device has a newer protocol version; update this peer",
  remoteUpdateRequired: "the other device has an older protocol version; update it",
  noNetwork: "this computer has no LAN interface",
  nonLocalAddress: "the address is not on a local network",
  ownAddress: "the address is this peer's own",
  refused: "nothing is listening on that port",
  timeout: "the address did not answer",
  wrongDevice: "another device answered",
  blocked: "this peer has blocked the device",
  handshakeFailed:
    "the handshake failed; the other end is not Lanyard, has blocked this peer, or uses the same --data-directory",
  connectionLost: "the connection closed before the request was answered",
  storageFailed: "the device could not be stored in --data-directory",
};

export const SELECTION_FAILURE_MESSAGES: Record<SelectionFailure, string> = {
  empty: "holds no files",
  tooManyFiles: "holds too many files",
  pathTooDeep: "is nested too deeply",
  unreadable: "cannot be read",
};

const STOP_REASON_MESSAGES: Record<StopReason, string> = {
  connectionLost: "the connection was lost",
  integrityFailed: "the integrity check failed",
  notEnoughStorage: "the receiver has not enough storage",
  writeFailed: "the receiver could not write a file",
  sourceMissing: "a source file is missing or unreadable",
  sourceChanged: "a source file changed during the transfer",
  refused: "the other device refused a file",
  declined: "the offer was declined",
  cancelledLocally: "this peer cancelled",
  cancelledByPeer: "the other device cancelled",
};

export function formatStoppedBatch({ doneCount, fileCount, stopReason }: Batch): string {
  const summary = `Verified ${doneCount} of ${fileCount} files`;
  return stopReason ? `${summary}: ${STOP_REASON_MESSAGES[stopReason]}` : summary;
}
