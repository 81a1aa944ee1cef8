import { statSync } from "node:fs";
import path from "node:path";

import { formatEndpoint } from "../../src/sessions/formatEndpoint";
import type { Session, SessionService } from "../../src/sessions/sessionTypes";
import {
  SelectionError,
  type Batch,
  type SourceFile,
  type TransferService,
} from "../../src/transfers/transferTypes";
import type { SendOptions } from "./commandLine";
import { createPeerServices } from "./createPeerServices";
import { ATTEMPT_FAILURE_MESSAGES, formatStoppedBatch, SELECTION_FAILURE_MESSAGES } from "./failureMessages";
import { askConfirmation, formatDevice, formatSelection } from "./terminal";

async function listSourceFiles(transfers: TransferService, sourcePath: string): Promise<SourceFile[]> {
  const stats = statSync(sourcePath, { throwIfNoEntry: false });
  const source = { uri: sourcePath, name: path.basename(sourcePath) };
  if (stats?.isFile()) return [source];
  if (!stats?.isDirectory()) throw new Error(`PATH ${sourcePath} is not a file or a directory`);
  return transfers.listDirectory(source).catch((error: unknown) => {
    if (!(error instanceof SelectionError)) throw error;
    throw new Error(`PATH ${sourcePath} ${SELECTION_FAILURE_MESSAGES[error.failure]}`);
  });
}

async function connectToHost(
  sessions: SessionService,
  { host, port, isLanEnabled }: SendOptions,
): Promise<Session> {
  const endpoint = { host, port };
  if (!isLanEnabled && !host.startsWith("127."))
    throw new Error(`--host ${host} is not on loopback; add --lan`);
  sessions.attempts.subscribe(([attempt]) => {
    if (!attempt?.device) return;
    const device = formatDevice(attempt.device);
    if (attempt.state.status === "awaitingApproval") console.log(`Waiting for approval from ${device}`);
    if (attempt.state.status !== "fingerprintChanged") return;
    void askConfirmation(`The fingerprint of ${device} has changed. Connect anyway?`).then((isConfirmed) => {
      if (isConfirmed) sessions.answerFingerprintChange(attempt.id, "connectAnyway");
      else sessions.dismissAttempt(attempt.id);
    });
  });
  const result = await sessions.connect({ kind: "address", endpoint });
  if (result.status === "connected") return result.session;
  const reason =
    result.status === "failed"
      ? ATTEMPT_FAILURE_MESSAGES[result.failure]
      : "the changed fingerprint was not accepted";
  throw new Error(`Could not connect to ${formatEndpoint(endpoint)}: ${reason}`);
}

function printProgress({
  state,
  doneCount,
  fileCount,
  transferredBytes,
  totalBytes,
  bytesPerSecond,
}: Batch): void {
  const percentage = totalBytes === 0 ? 0 : Math.floor((transferredBytes / totalBytes) * 100);
  const speed = bytesPerSecond === null ? "" : `, ${(bytesPerSecond / 1e6).toFixed(1)} MB/s`;
  const line = `${state}: ${percentage}%, ${doneCount} of ${fileCount} files${speed}`;
  // A terminal erases the line when the next one overwrites it.
  process.stdout.write(process.stdout.isTTY ? `\u001b[K${line}\r` : `${line}\n`);
}

/** Rejects unless the receiver has verified every file. */
export async function runSendCommand(options: SendOptions): Promise<void> {
  const { dataDirectory, isLanEnabled, sourcePaths } = options;
  const services = await createPeerServices({
    dataDirectory,
    outputDirectory: path.join(dataDirectory, "received"),
    isLanEnabled,
  });
  const { sessions, transfers } = services;
  const files = (
    await Promise.all(sourcePaths.map((sourcePath) => listSourceFiles(transfers, sourcePath)))
  ).flat();
  const session = await connectToHost(sessions, options);

  const [batchId = ""] = transfers.send([session.peerId], files);
  const stopPrinting = transfers.getBatch(batchId).subscribe((batch) => batch && printProgress(batch));
  const batch = await new Promise<Batch>((resolve) =>
    transfers.onBatchSettled((settled) => settled.id === batchId && resolve(settled)),
  );
  stopPrinting();
  await services.dispose();

  if (process.stdout.isTTY) process.stdout.write("\u001b[K");
  if (batch.state !== "done") throw new Error(formatStoppedBatch(batch));
  console.log(`Sent and verified ${formatSelection(batch)}`);
  // An answered question would otherwise keep the process waiting on standard input.
  process.stdin.destroy();
}
