import path from "node:path";

import { describe, expect, test, vi } from "vitest";

import { installFakeClock } from "../../test/support/fakeClock";
import {
  connectDevices,
  createConnectedDevices,
  createTestDevice,
  disconnectDevices,
  requestConnection,
} from "../../test/support/testDevice";
import {
  CHUNK,
  completeTransfer,
  createSource,
  createSourceDirectory,
  createTransferPair,
  getBatch,
  hashFile,
  hashOutputFiles,
  hashSources,
  listPartialFiles,
  listTemporarySources,
  listTransfers,
  waitForBoth,
  waitForOffer,
  waitForState,
} from "../../test/support/transferHelpers";
import { waitUntil } from "../../test/support/waitUntil";

describe("content and names", () => {
  test("verifies sizes 0, 1, 262,143, 262,144 and 262,145 in one batch", async () => {
    const [sender, receiver] = await createConnectedDevices();
    const sources = [0, 1, 262_143, 262_144, 262_145].map((size) => createSource(`${size}.bin`, size));

    await completeTransfer(sender, receiver, sources);

    expect(hashOutputFiles(receiver)).toEqual(hashSources(sources));
    expect(listPartialFiles(receiver)).toEqual([]);
  });

  test("saves awkward names under legal, recognisable NFC names", async () => {
    const { sender, receiver } = await createTransferPair();
    const names = ["Part1:a?.txt", "<x>*.txt", "ñ🙂.png", "한글.txt".normalize("NFD"), "100% a#b.txt"];

    await completeTransfer(
      sender,
      receiver,
      names.map((name) => createSource(name, 10)),
    );

    expect(Object.keys(hashOutputFiles(receiver)).sort()).toEqual(
      ["Part1_a_.txt", "_x__.txt", "ñ🙂.png", "한글.txt", "100% a#b.txt"].sort(),
    );
  });

  test("shortens 100 CJK characters to 255 bytes and keeps the extension", async () => {
    const { sender, receiver } = await createTransferPair();

    await completeTransfer(sender, receiver, [createSource(`${"漢".repeat(100)}.txt`, 10)]);

    expect(Object.keys(hashOutputFiles(receiver))).toEqual([`${"漢".repeat(83)}.txt`]);
  });

  test("keeps three different files with one name that arrive at once from three devices", async () => {
    const receiver = await createTestDevice();
    const senders = await Promise.all([createTestDevice(), createTestDevice(), createTestDevice()]);
    const sources = senders.map(() => createSource("ECO-606.pdf", CHUNK));
    for (const [index, sender] of senders.entries()) {
      await connectDevices(sender, receiver);
      sender.transfers.send([receiver.id], sources.slice(index, index + 1));
    }
    await waitUntil(() => receiver.transfers.offers.get().length === 3);

    for (const offer of receiver.transfers.offers.get()) receiver.transfers.acceptOffer(offer.id);
    await Promise.all(senders.map((sender) => waitForState(sender, receiver, "done")));

    const outputFiles = hashOutputFiles(receiver);
    expect(Object.keys(outputFiles).sort()).toEqual(["ECO-606 (2).pdf", "ECO-606 (3).pdf", "ECO-606.pdf"]);
    expect(Object.values(outputFiles).sort()).toEqual(sources.map(({ uri }) => hashFile(uri)).sort());
  });

  test("numbers names in one batch that differ only in case", async () => {
    const { sender, receiver } = await createTransferPair();

    await completeTransfer(
      sender,
      receiver,
      ["a.txt", "A.txt", "a.txt"].map((name) => createSource(name, 5)),
    );

    expect(Object.keys(hashOutputFiles(receiver)).sort()).toEqual(["A (2).txt", "a (3).txt", "a.txt"]);
  });

  test("numbers a directory whose name belongs to a file", async () => {
    const { sender, receiver } = await createTransferPair();
    const sources = [createSource("notes", 5), createSource("a.txt", 5, { directoryPath: ["notes"] })];

    await completeTransfer(sender, receiver, sources);

    expect(Object.keys(hashOutputFiles(receiver)).sort()).toEqual(["notes", "notes (2)/a.txt"]);
  });

  test("sends a directory with its structure", async () => {
    const { sender, receiver } = await createTransferPair();
    const uri = createSourceDirectory({ "a.txt": "a", "2026/May/b.txt": "b" });

    const sources = await sender.transfers.listDirectory({ uri, name: "Trip" });
    const { received } = await completeTransfer(sender, receiver, sources);

    expect(received.directoryName).toBe("Trip");
    expect(hashOutputFiles(receiver)).toEqual({
      "Trip/a.txt": hashFile(path.join(uri, "a.txt")),
      "Trip/2026/May/b.txt": hashFile(path.join(uri, "2026/May/b.txt")),
    });
  });

  test("sends more files than may be outstanding after one prompt", async () => {
    const [sender, receiver] = await createConnectedDevices();
    const contents = Object.fromEntries(
      Array.from({ length: 700 }, (_, index) => [`${index}.txt`, `${index}`]),
    );
    const sources = await sender.transfers.listDirectory({
      uri: createSourceDirectory(contents),
      name: "Many",
    });

    const { sent, received } = await completeTransfer(sender, receiver, sources);

    expect([sent.doneCount, received.doneCount]).toEqual([700, 700]);
    expect(Object.keys(hashOutputFiles(receiver))).toHaveLength(700);
  });

  test("copies a source that cannot seek, and deletes the copy afterwards", async () => {
    const source = createSource("cloud.pdf", 2 * CHUNK);
    const { sender, receiver } = await createTransferPair({
      sender: (fileSystem) => ({
        openFile(uri, mode) {
          if (uri === source.uri) throw new Error("Illegal seek");
          return fileSystem.openFile(uri, mode);
        },
      }),
    });

    await completeTransfer(sender, receiver, [source]);

    expect(hashOutputFiles(receiver)).toEqual(hashSources([source]));
    expect(listTemporarySources(sender)).toEqual([]);
  });
});

describe("selections", () => {
  test.each([
    ["empty", () => []],
    ["tooManyFiles", () => Array(100_001).fill({ uri: "/a", name: "a", sizeBytes: 1 })],
    ["pathTooDeep", () => [createSource("a", 1, { directoryPath: Array(33).fill("d") })]],
    ["unreadable", () => [{ uri: "/missing/file", name: "a" }]],
  ])("refuses a selection as %s", async (failure, createSelection) => {
    const device = await createTestDevice();

    expect(() => device.transfers.send(["peer"], createSelection())).toThrow(
      expect.objectContaining({ failure }),
    );
  });

  test("sends a selection that was picked while the connection awaited approval", async () => {
    const [sender, receiver] = await Promise.all([createTestDevice(), createTestDevice()]);
    const { result, request } = await requestConnection(sender, receiver);
    sender.transfers.sendWhenConnected({ connection: result }, [createSource("a.txt", 5)]);

    receiver.sessions.answerRequest(request.id, "accept");

    expect(await waitForOffer(receiver)).toMatchObject({ firstNames: ["a.txt"] });
    expect(sender.transfers.waitingSelections.get()).toEqual([]);
  });

  test("sends a waiting selection when the device connects back after the request timed out", async () => {
    const [sender, receiver] = await Promise.all([createTestDevice(), createTestDevice()]);
    installFakeClock();
    const { result } = await requestConnection(sender, receiver);
    sender.transfers.sendWhenConnected({ connection: result }, [createSource("a.txt", 5)]);
    await vi.advanceTimersByTimeAsync(30_000);
    await result;

    await connectDevices(receiver, sender);

    expect(await waitForOffer(receiver)).toMatchObject({ firstNames: ["a.txt"] });
  });

  test("discards a waiting selection whose connection is declined", async () => {
    const [sender, receiver] = await Promise.all([createTestDevice(), createTestDevice()]);
    const source = createSource("a.txt", 5, { isTemporary: true });
    const { result, request } = await requestConnection(sender, receiver);
    sender.transfers.sendWhenConnected({ connection: result }, [source]);

    receiver.sessions.answerRequest(request.id, "decline");
    await result;

    expect(sender.transfers.waitingSelections.get()).toEqual([]);
    expect(listTemporarySources(sender)).toEqual([]);
  });

  test("keeps a selection for one fingerprint from another device", async () => {
    const [sender, otherDevice] = await Promise.all([createTestDevice(), createTestDevice()]);
    sender.transfers.sendWhenConnected({ fingerprint: "0".repeat(64) }, [createSource("a.txt", 5)]);

    await connectDevices(otherDevice, sender);

    expect(sender.transfers.waitingSelections.get()).toHaveLength(1);
    expect(getBatch(sender, otherDevice)).toBeUndefined();
  });
});

describe("offers", () => {
  test("shows the count, total size and first names, and sends no chunk before the answer", async () => {
    const { sender, receiver, countSentChunks } = await createTransferPair();
    const sources = ["a.jpg", "b.mov", "c.png", "d.heic"].map((name) => createSource(name, 100));

    sender.transfers.send([receiver.id], sources);

    expect(await waitForOffer(receiver)).toMatchObject({
      peerId: sender.id,
      fileCount: 4,
      totalBytes: 400,
      firstNames: ["a.jpg", "b.mov", "c.png"],
      isAllMedia: true,
    });
    expect(getBatch(sender, receiver)?.state).toBe("waiting");
    expect(countSentChunks()).toBe(0);
  });

  test("is preparing while the source is hashed", async () => {
    const { sender, receiver } = await createTransferPair({
      sender: () => ({ hashFile: () => new Promise(() => {}) }),
    });

    const [batchId = ""] = sender.transfers.send([receiver.id], [createSource("a.mov", 10)]);

    expect(getBatch(sender, receiver)?.state).toBe("preparing");
    expect(listTransfers(sender, batchId)).toMatchObject([{ state: "preparing", sha256: null }]);
  });

  test("tells the sender of a declined offer, and leaves nothing on the receiver", async () => {
    const { sender, receiver } = await createTransferPair();
    sender.transfers.send(
      [receiver.id],
      Array.from({ length: 100 }, () => createSource("a.txt", 1)),
    );

    receiver.transfers.declineOffer((await waitForOffer(receiver)).id);

    expect(await waitForState(sender, receiver, "cancelled")).toMatchObject({ stopReason: "declined" });
    expect(receiver.transfers.offers.get()).toEqual([]);
    expect(getBatch(receiver, sender)).toBeUndefined();
  });

  test("withdraws the offer when the sender cancels", async () => {
    const { sender, receiver } = await createTransferPair();
    const [batchId = ""] = sender.transfers.send([receiver.id], [createSource("a.txt", 1)]);
    await waitForOffer(receiver);

    sender.transfers.cancelBatch(batchId);

    await expect(waitUntil(() => receiver.transfers.offers.get().length === 0)).resolves.toBe(true);
  });

  async function acceptAllFromSender({ isSaved }: { isSaved: boolean }) {
    const { sender, receiver } = await createTransferPair();
    if (isSaved) receiver.peers.saveDevice(sender.id);
    sender.transfers.send([receiver.id], [createSource("first.txt", 1)]);
    receiver.transfers.acceptOffer((await waitForOffer(receiver)).id, { shouldAcceptAll: true });
    await waitForBoth(sender, receiver, "done");
    return { sender, receiver };
  }

  test("accepts later offers of a saved device without a prompt", async () => {
    const { sender, receiver } = await acceptAllFromSender({ isSaved: true });

    sender.transfers.send([receiver.id], [createSource("second.txt", 1)]);
    await waitForState(sender, receiver, "done");

    expect(Object.keys(hashOutputFiles(receiver))).toEqual(["first.txt", "second.txt"]);
  });

  test("prompts again for a device that is not saved", async () => {
    const { sender, receiver } = await acceptAllFromSender({ isSaved: false });

    sender.transfers.send([receiver.id], [createSource("second.txt", 1)]);

    expect(await waitForOffer(receiver)).toMatchObject({ firstNames: ["second.txt"] });
  });

  test("prompts again in the next session", async () => {
    const { sender, receiver } = await acceptAllFromSender({ isSaved: true });
    await disconnectDevices(sender, receiver);
    await connectDevices(sender, receiver);

    sender.transfers.send([receiver.id], [createSource("second.txt", 1)]);

    expect(await waitForOffer(receiver)).toMatchObject({ firstNames: ["second.txt"] });
  });
});

test("logs no file name when a source fails", async () => {
  const { sender, receiver } = await createTransferPair({
    sender: () => ({ hashFile: () => Promise.reject(new Error("Cannot read secret.txt")) }),
  });

  sender.transfers.send([receiver.id], [createSource("secret.txt", 1)]);
  await waitForState(sender, receiver, "failed");

  expect(sender.logLines).toEqual(["Hashing the source of file 0 failed: Error"]);
});
