import { expect, test } from "vitest";

import type { Sockets } from "../../src/platform/sockets";
import { createConnectedDevices } from "../support/testDevice";
import {
  CHUNK,
  completeTransfer,
  createSource,
  hashFile,
  hashOutputFiles,
  listPartialFiles,
  listTransfers,
  startTransfer,
  waitForBoth,
} from "../support/transferHelpers";

/** Inverts one byte of the first full chunk that a dialled connection writes. */
function flipFirstChunkByte(sockets: Sockets): Sockets {
  let isFlipped = false;
  function corruptPart(part: Uint8Array) {
    if (isFlipped || part.length !== CHUNK) return part;
    isFlipped = true;
    return Uint8Array.from(part, (byte, index) => (index === 1000 ? ~byte : byte));
  }
  return {
    ...sockets,
    async connect(options) {
      const outcome = await sockets.connect(options);
      if ("failure" in outcome) return outcome;
      const { socket } = outcome;
      return { socket: { ...socket, write: (parts) => socket.write(parts.map(corruptPart)) } };
    },
  };
}

test("acceptance check 6: a 50 MB video is done on the receiver, and its SHA-256 matches the sender's", async () => {
  const [sender, receiver] = await createConnectedDevices();
  const video = createSource("holiday.mp4", 50_000_000);

  const { sent, received } = await completeTransfer(sender, receiver, [video]);

  const expected = { state: "done", name: "holiday.mp4", mimeType: "video/mp4", sha256: hashFile(video.uri) };
  const [receivedVideo] = listTransfers(receiver, received.id);
  expect(listTransfers(sender, sent.id)).toMatchObject([expected]);
  expect(receivedVideo).toMatchObject(expected);
  expect(hashFile(receivedVideo?.uri ?? "")).toBe(expected.sha256);
});

test("acceptance check 7: a flipped chunk byte fails the integrity check, and no file remains", async () => {
  const [sender, receiver] = await createConnectedDevices({
    override: ({ sockets }) => ({ sockets: flipFirstChunkByte(sockets) }),
  });

  await startTransfer(sender, receiver, [createSource("holiday.mp4", 4 * CHUNK)]);
  const { sent, received } = await waitForBoth(sender, receiver, "failed");

  expect([sent.stopReason, received.stopReason]).toEqual(["integrityFailed", "integrityFailed"]);
  expect(hashOutputFiles(receiver)).toEqual({});
  expect(listPartialFiles(receiver)).toEqual([]);
});
