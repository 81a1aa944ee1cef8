import { expect, test, vi } from "vitest";

import { installFakeClock } from "../../../test/support/fakeClock";
import { createTestDevice } from "../../../test/support/testDevice";
import { CHUNK, createSource, createTransferPair, getBatch } from "../../../test/support/transferHelpers";
import { DerivedStores } from "./derivedStores";
import { SpeedMeter } from "./speedMeter";

test("a store that changes every millisecond publishes four times a second", async () => {
  installFakeClock();
  const stores = new DerivedStores(() => false);
  let count = 0;
  const listener = vi.fn();
  stores.createStore(() => ({ count })).subscribe(listener);

  for (count = 1; count < 1000; count++) {
    stores.markChanged();
    await vi.advanceTimersByTimeAsync(1);
  }

  expect(listener).toHaveBeenCalledTimes(4);
});

test("only the row that changed is published", async () => {
  installFakeClock();
  const { sender, pauseAfterChunks } = await createTransferPair();
  const batchId = await pauseAfterChunks(
    [createSource("a", 20 * CHUNK), createSource("b", 1), createSource("c", 1)],
    1,
  );
  const transferIds = sender.transfers.getTransferIds(batchId).get();
  const publishedNames: unknown[] = [];
  for (const id of transferIds.slice(1))
    sender.transfers.getTransfer(id).subscribe((row) => publishedNames.push(row?.name));

  sender.transfers.cancelTransfer(transferIds[2] ?? "");
  await vi.advanceTimersByTimeAsync(250);

  expect(publishedNames).toEqual(["c"]);
});

test("a batch shows its speed and time left, and neither once the bytes have stopped", async () => {
  installFakeClock();
  const { sender, receiver, pauseAfterChunks } = await createTransferPair();
  await pauseAfterChunks([createSource("a", 20 * CHUNK)], 4);

  await vi.advanceTimersByTimeAsync(1000);
  expect(getBatch(receiver, sender)).toMatchObject({ bytesPerSecond: 4 * CHUNK, remainingMs: 4000 });

  await vi.advanceTimersByTimeAsync(4000);
  expect(getBatch(receiver, sender)).toMatchObject({ bytesPerSecond: null, remainingMs: null });
});

test("a wait before the first byte does not lower the speed", () => {
  const meter = new SpeedMeter();
  for (const time of [0, 1000, 2000]) meter.addSample(time, 0);

  meter.addSample(2500, 500);

  expect(meter.bytesPerSecond).toBe(1000);
});

test("a batch of 100,000 files lists its last row after a restart", async () => {
  const firstDevice = await createTestDevice();
  const files = Array.from({ length: 100_000 }, (_, index) => ({
    uri: "/a",
    name: `${index}.txt`,
    sizeBytes: 1,
  }));
  const [batchId = ""] = firstDevice.transfers.send(["peer"], files);

  const { transfers } = await firstDevice.restart();

  const lastId = transfers.getTransferIds(batchId).get().at(-1) ?? "";
  expect(transfers.getTransfer(lastId).get()).toMatchObject({ name: "99999.txt", state: "failed" });
  expect(transfers.getBatch(batchId).get()).toMatchObject({ failedCount: 100_000 });
});
