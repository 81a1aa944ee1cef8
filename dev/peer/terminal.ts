import { createInterface } from "node:readline";

import type { DeviceClaim } from "../../src/peers/peer";
import { splitFingerprint } from "../../src/protocol/fingerprint";
import type { SelectionSummary } from "../../src/transfers/transferTypes";

let inputLines: AsyncIterator<string> | undefined;
let lastAnswer = Promise.resolve(false);

/** Asks one question at a time. The end of standard input answers no. */
export function askConfirmation(question: string): Promise<boolean> {
  lastAnswer = lastAnswer.then(async () => {
    inputLines ??= createInterface({ input: process.stdin })[Symbol.asyncIterator]();
    process.stdout.write(`${question} [y/N] `);
    const line = await inputLines.next();
    // Only a terminal echoes the newline of an answer.
    if (line.done || !process.stdin.isTTY) process.stdout.write("\n");
    return !line.done && /^y(es)?$/i.test(line.value.trim());
  });
  return lastAnswer;
}

export function formatDevice({ name, fingerprint }: Pick<DeviceClaim, "name" | "fingerprint">): string {
  return `${name} (${splitFingerprint(fingerprint).join(" ")})`;
}

export function formatSelection({ fileCount, totalBytes }: SelectionSummary): string {
  const size = totalBytes < 1e5 ? `${totalBytes} B` : `${(totalBytes / 1e6).toFixed(1)} MB`;
  return `${fileCount} ${fileCount === 1 ? "file" : "files"}, ${size}`;
}
