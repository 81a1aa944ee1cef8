import { readdirSync, readFileSync } from "node:fs";

import { expect, test } from "vitest";

import type { FakeGallery } from "../../../dev/fakeGallery";
import {
  completeTransfer,
  createSource,
  createTransferPair,
  hashFile,
  hashOutputFiles,
  hashSources,
  listTransfers,
} from "../../../test/support/transferHelpers";
import { waitUntil } from "../../../test/support/waitUntil";

async function receiveSampleFiles() {
  const { sender, receiver } = await createTransferPair();
  const sources = [
    createSource("page 10.txt", 20),
    createSource("Page 9.txt", 10),
    createSource("ＭＡＰ.png", 30, { directoryPath: ["Trip", "May"] }),
  ];
  const { received } = await completeTransfer(sender, receiver, sources);
  return { sender, receiver, sources, received };
}

test.each([
  [{ sort: "name" }, ["ＭＡＰ.png", "Page 9.txt", "page 10.txt"]],
  [{ sort: "largest" }, ["ＭＡＰ.png", "page 10.txt", "Page 9.txt"]],
  [{ sort: "name", search: " PAGE " }, ["Page 9.txt", "page 10.txt"]],
  [{ search: "map" }, ["ＭＡＰ.png"]],
  [{ search: "trip" }, ["ＭＡＰ.png"]],
] as const)("the query %j finds %j after a restart", async (query, expectedNames) => {
  const receiver = await (await receiveSampleFiles()).receiver.restart();

  const files = await receiver.transfers.findReceivedFiles(query);

  expect(files.map(({ name }) => name)).toEqual(expectedNames);
});

test("the storage used survives a restart", async () => {
  const receiver = await (await receiveSampleFiles()).receiver.restart();

  expect(receiver.transfers.storageUsage.get()).toEqual({ fileCount: 3, totalBytes: 60 });
});

test("deleting removes the files, their empty directories and their storage", async () => {
  const { receiver } = await receiveSampleFiles();
  const files = await receiver.transfers.findReceivedFiles();

  await receiver.transfers.deleteReceivedFiles(files.map(({ id }) => id));

  expect(readdirSync(receiver.platform.fileSystem.outputDirectory)).toEqual([]);
  expect(receiver.transfers.storageUsage.get()).toEqual({ fileCount: 0, totalBytes: 0 });
});

test("a deleted file is received again", async () => {
  const { sender, receiver } = await createTransferPair();
  const source = createSource("a.txt", 10);
  const { received } = await completeTransfer(sender, receiver, [source]);
  await receiver.transfers.deleteReceivedFiles(listTransfers(receiver, received.id).map(({ id }) => id));

  await completeTransfer(sender, receiver, [source]);

  expect(hashOutputFiles(receiver)).toEqual(hashSources([source]));
});

test("removing a batch keeps its files", async () => {
  const { sender, receiver, received } = await receiveSampleFiles();

  receiver.transfers.removeBatch(received.id);

  expect(receiver.transfers.getBatchIds(sender.id).get()).toEqual([]);
  expect(await receiver.transfers.findReceivedFiles()).toHaveLength(3);
});

async function receivePhotoForGallery({ isFailing }: { isFailing: boolean }) {
  const { sender, receiver } = await createTransferPair();
  const gallery = Object.assign(receiver.platform.gallery as FakeGallery, { isFailing });
  const photo = createSource("photo.jpg", 10);
  await receiver.transfers.shouldSaveToGallery.set(true);
  const { received } = await completeTransfer(sender, receiver, [photo]);
  return { receiver, gallery, photo, getTransfer: () => listTransfers(receiver, received.id)[0] };
}

test("Save to Photos moves a verified photo to the gallery", async () => {
  const { receiver, gallery, photo, getTransfer } = await receivePhotoForGallery({ isFailing: false });

  await waitUntil(() => getTransfer()?.location === "gallery");

  expect(gallery.addedFiles).toMatchObject([{ sha256: hashFile(photo.uri) }]);
  expect(hashOutputFiles(receiver)).toEqual({});
});

test("a photo that the gallery refuses stays in the app", async () => {
  const { receiver, photo, getTransfer } = await receivePhotoForGallery({ isFailing: true });

  await waitUntil(() => receiver.logLines.length > 0);

  expect(getTransfer()?.location).toBe("app");
  expect(hashOutputFiles(receiver)).toEqual(hashSources([photo]));
});

test("the database holds no file name in plaintext", async () => {
  const { sender, receiver } = await receiveSampleFiles();
  await Promise.all([sender.dispose(), receiver.dispose()]);

  for (const { platform } of [sender, receiver]) {
    expect(readFileSync(`${platform.fileSystem.dataDirectory}/lanyard.db`).includes("page 10")).toBe(false);
  }
});
