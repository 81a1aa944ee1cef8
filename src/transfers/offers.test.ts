import { describe, expect, test } from "vitest";

import { connectDevices, disconnectDevices } from "../../test/support/testDevice";
import {
  createSource,
  createTransferPair,
  getBatch,
  hashOutputFiles,
  listTransfers,
  waitForBoth,
  waitForOffer,
  waitForState,
} from "../../test/support/transferHelpers";
import { waitUntil } from "../../test/support/waitUntil";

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
