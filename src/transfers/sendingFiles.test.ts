import path from "node:path";

import { describe, expect, test } from "vitest";

import { connectDevices, createConnectedDevices, createTestDevice } from "../../test/support/testDevice";
import {
  CHUNK,
  completeTransfer,
  createSource,
  createSourceDirectory,
  createTransferPair,
  hashFile,
  hashOutputFiles,
  hashSources,
  listPartialFiles,
  listTemporarySources,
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

test("logs no file name when a source fails", async () => {
  const { sender, receiver } = await createTransferPair({
    sender: () => ({ hashFile: () => Promise.reject(new Error("Cannot read secret.txt")) }),
  });

  sender.transfers.send([receiver.id], [createSource("secret.txt", 1)]);
  await waitForState(sender, receiver, "failed");

  expect(sender.logLines).toEqual(["Hashing the source of file 0 failed: Error"]);
});
