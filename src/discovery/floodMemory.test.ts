import { randomBytes, randomUUID } from "node:crypto";
import { once } from "node:events";
import { setImmediate as waitForNextTask } from "node:timers/promises";
import tls from "node:tls";
import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";

import { expect, onTestFinished, test } from "vitest";

import { createTestDevice } from "../../test/support/testDevice";
import { waitUntil } from "../../test/support/waitUntil";
import type { BrowseHandlers } from "../platform/serviceDiscovery";

setFlagsFromString("--expose-gc");
const collectGarbage = runInNewContext("gc");

async function measureMemoryBytes() {
  // The first collection frees the wrappers, and the second one the buffers that they held.
  for (let index = 0; index < 2; index++) {
    await waitForNextTask();
    collectGarbage();
  }
  const { heapUsed, arrayBuffers } = process.memoryUsage();
  return heapUsed + arrayBuffers;
}

/** Keeps no record and no closed socket, so that any growth in memory is the device's. */
async function createFloodedDevice() {
  let browseHandlers: BrowseHandlers;
  const browse = (handlers: BrowseHandlers) => {
    browseHandlers = handlers;
    return () => {};
  };
  const device = await createTestDevice({
    override: () => ({ serviceDiscovery: { browse, publish: () => () => {} }, logger: { warn() {} } }),
  });
  const openSockets = new Set<tls.TLSSocket>();
  onTestFinished(() => openSockets.forEach((socket) => socket.destroy()));

  async function sendFlood() {
    for (let index = 0; index < 200; index++) {
      const options = { ...device.endpoint, localAddress: `127.0.0.${2 + index}`, rejectUnauthorized: false };
      const socket = tls.connect(options).on("error", () => {});
      openSockets.add(socket.resume().on("close", () => openSockets.delete(socket)));
      await once(socket, "secureConnect");
      socket.write(index % 2 === 0 ? "garbage" : '{"v":1,"type":"hello","id":"a","len":4096}\n');
    }
    for (let index = 0; index < 1000; index++) {
      const name = randomBytes(5000).toString("hex");
      const txt = { v: "1", id: randomUUID(), fp: randomBytes(32).toString("hex"), name };
      browseHandlers.onResolved({ ...device.endpoint, instanceName: randomUUID(), txt });
    }
    await waitUntil(() => openSockets.size <= 16 && device.discovery.devices.get().length === 256);
  }
  await sendFlood();
  return { sendFlood };
}

test("a further 400 idle or garbage connections and 2,000 announcements add less than 1 MB", async () => {
  const { sendFlood } = await createFloodedDevice();
  const initialBytes = await measureMemoryBytes();

  await sendFlood();
  await sendFlood();

  expect((await measureMemoryBytes()) - initialBytes).toBeLessThan(1_000_000);
});
