import { randomBytes } from "node:crypto";
import { writeFileSync } from "node:fs";
import path from "node:path";

import { CHUNK_SIZE_BYTES } from "../../src/common/limits";
import type { createFakeNetwork } from "./fakeNetwork";
import { createTemporaryDirectory } from "./temporaryDirectory";
import type { TestDevice } from "./testDevice";
import { acceptNextOffer } from "./transferHelpers";
import { waitUntil } from "./waitUntil";

export const VIDEO_CHUNK_COUNT = 10;
export const DELIVERED_CHUNK_COUNT = 4;

export function createVideoFile() {
  const filePath = path.join(createTemporaryDirectory(), "Holiday.mp4");
  writeFileSync(filePath, randomBytes(VIDEO_CHUNK_COUNT * CHUNK_SIZE_BYTES));
  return { uri: filePath, name: "Holiday.mp4" };
}

/** Sends a file of which only the first DELIVERED_CHUNK_COUNT chunks arrive, and returns the sender's batch. */
export async function startStalledTransfer(
  network: ReturnType<typeof createFakeNetwork>,
  sender: TestDevice,
  receiver: TestDevice,
) {
  let chunkCount = 0;
  network
    .getSocket(sender, receiver)
    .interceptFrames((frame) =>
      frame.type === "chunk" && ++chunkCount > DELIVERED_CHUNK_COUNT ? null : frame,
    );
  const [batchId = ""] = sender.transfers.send([receiver.id], [createVideoFile()]);
  await acceptNextOffer(receiver);
  await waitUntil(
    () => receiver.transfers.activity.get().transferredBytes === DELIVERED_CHUNK_COUNT * CHUNK_SIZE_BYTES,
  );
  return sender.transfers.getBatch(batchId);
}
