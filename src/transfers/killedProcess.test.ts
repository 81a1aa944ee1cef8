import { beforeAll, expect, onTestFinished, test } from "vitest";

import { bundleForNode } from "../../dev/bundleForNode.mts";
import { startChildProcess } from "../../test/bench/childProcess";
import type { DeviceCommands } from "../../test/bench/deviceCommands";
import type { KilledReceiverOptions, KillStep } from "../../test/support/killedReceiverProcess";
import { createLoopbackAddress } from "../../test/support/loopbackAddress";
import { createTemporaryDirectory } from "../../test/support/temporaryDirectory";
import { connectDevices, createTestDevice } from "../../test/support/testDevice";
import {
  createSource,
  getBatch,
  hashOutputFiles,
  hashSources,
  listPartialFiles,
  waitForBoth,
  waitForState,
} from "../../test/support/transferHelpers";

let bundlePath: string;

beforeAll(async () => {
  bundlePath = await bundleForNode("test/support/killedReceiverProcess.ts");
});

/** Sends three files, which are saved as one group, to a process that gets SIGKILL at `killStep` of the first. */
async function killReceiverAt(killStep: KillStep) {
  const [directory, address] = [createTemporaryDirectory(), createLoopbackAddress()];
  const options: KilledReceiverOptions = { directory, address, killStep };
  const child = startChildProcess<DeviceCommands>(bundlePath, options);
  onTestFinished(() => child.stop());
  const sender = await createTestDevice();
  await sender.sessions.connect({ kind: "address", endpoint: await child.call("listen") });
  const sources = ["a.bin", "b.bin", "c.bin"].map((name) => createSource(name, 1000));

  const [batchId] = sender.transfers.send([...sender.sessions.active.get().keys()], sources);
  await expect(child.call("receiveBatch")).rejects.toThrow("exited with code null");

  const receiver = await createTestDevice({ directory, address });
  await waitForState(sender, receiver, "failed");
  return { sender, receiver, sources, batchId };
}

test.each(["written", "verifying", "verified"] as const)(
  "SIGKILL at step %s restarts with no file shown as done or in the output directory",
  async (step) => {
    const { sender, receiver } = await killReceiverAt(step);

    expect([getBatch(receiver, sender)?.doneCount ?? 0, hashOutputFiles(receiver)]).toEqual([0, {}]);
  },
);

test.each(["recorded", "renamed"] as const)(
  "SIGKILL at step %s restarts with every file saved and nothing interrupted",
  async (step) => {
    const { sender, receiver, sources } = await killReceiverAt(step);

    expect(getBatch(receiver, sender)?.state).toBe("done");
    expect(hashOutputFiles(receiver)).toEqual(hashSources(sources));
    expect(receiver.transfers.activity.get().interruptedCount).toBe(0);
  },
);

test.each(["written", "verifying", "verified", "recorded", "renamed"] as const)(
  "Retry after SIGKILL at step %s leaves one copy of each file",
  async (step) => {
    const { sender, receiver, sources, batchId } = await killReceiverAt(step);
    receiver.transfers.offers.subscribe(([offer]) => offer && receiver.transfers.acceptOffer(offer.id));
    await connectDevices(sender, receiver);

    await sender.transfers.retryBatch(batchId);
    await waitForBoth(sender, receiver, "done");

    expect([listPartialFiles(receiver), hashOutputFiles(receiver)]).toEqual([[], hashSources(sources)]);
  },
);
