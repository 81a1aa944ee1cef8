import type { FileUri } from "../../platform/fileSystem";
import type { Direction, ReceivedFile, Transfer } from "../transferTypes";

/** What the details sheet shows, of a transfer or of a received file. */
export interface FileDetails extends Pick<
  ReceivedFile,
  "id" | "peerId" | "name" | "directoryPath" | "mimeType" | "sizeBytes"
> {
  direction: Direction;
  sha256: string | null;
  uri: FileUri | null;
  /** Null unless the receiver has verified the file. */
  verifiedAt: number | null;
  /** True if `uri` is a received file that the app holds. */
  isStored: boolean;
}

export function getTransferDetails(transfer: Transfer): FileDetails {
  const { totalBytes, state, completedAt, location } = transfer;
  return {
    ...transfer,
    sizeBytes: totalBytes,
    verifiedAt: state === "done" ? completedAt : null,
    isStored: location === "app",
  };
}

export function getReceivedFileDetails(file: ReceivedFile): FileDetails {
  return { ...file, direction: "in", verifiedAt: file.receivedAt, isStored: true };
}
