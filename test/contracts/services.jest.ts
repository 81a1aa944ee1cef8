import { createTestDirectory, PHONE_SYSTEMS, simulatePhone } from "./doubles/nativeModules";

import { randomBytes } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import { describe, expect, it } from "@jest/globals";

import { createNodePlatform } from "../../dev/peer/createNodePlatform";
import { createNativeDatabaseFile } from "../../src/native/nativeDatabase";
import { createNativeFileSystem } from "../../src/native/nativeFileSystem";
import { nativeSockets } from "../../src/native/sockets/nativeSockets";
import type { ServicePlatform } from "../../src/platform/platform";
import { createServices } from "../../src/shell/createServices";
import { createLoopbackAddress } from "../support/loopbackAddress";
import { waitUntil } from "../support/waitUntil";
import { tcpSocketModule } from "./doubles/tcpSocketModule";
import { closeAfterTest } from "./socketHarness";

const FILE_NAME = "100% [ñ🙂] #1.bin";

async function startDevice(address: string, adapters: Partial<ServicePlatform> = {}) {
  const directories = { dataDirectory: createTestDirectory(), outputDirectory: createTestDirectory() };
  const services = await createServices({ ...createNodePlatform({ ...directories, address }), ...adapters });
  closeAfterTest({ close: services.dispose });
  await services.identity.setDisplayName("Test device");
  await services.start();
  return { ...services, endpoint: { host: address, port: services.sessions.listeningPort.get() } };
}

async function startPhone(system) {
  simulatePhone(system);
  tcpSocketModule.listenAddress = createLoopbackAddress();
  const fileSystem = createNativeFileSystem();
  const databaseFile = createNativeDatabaseFile(fileSystem);
  return startDevice(tcpSocketModule.listenAddress, { sockets: nativeSockets, fileSystem, databaseFile });
}

/** Connects the two devices, and resolves to the URI of the verified file. */
async function transferFile(sender, receiver, uri: string): Promise<string> {
  const connection = sender.sessions.connect({ kind: "address", endpoint: receiver.endpoint });
  const request = await waitUntil(() => receiver.sessions.requests.get()[0]);
  receiver.sessions.answerRequest(request.id, "accept");
  await connection;

  const [batchId] = sender.transfers.send([receiver.identity.deviceId], [{ uri, name: FILE_NAME }]);
  const offer = await waitUntil(() => receiver.transfers.offers.get()[0]);
  receiver.transfers.acceptOffer(offer.id);
  await waitUntil(() => sender.transfers.getBatch(batchId).get().state === "done");

  const { fileSystem } = receiver.platform;
  return fileSystem.joinPath(fileSystem.outputDirectory, FILE_NAME);
}

describe.each(PHONE_SYSTEMS)("the services on the socket, file and database adapters of %s", (system) => {
  const bytes = randomBytes(1_000_003);

  function createSourceFile() {
    const sourcePath = path.join(createTestDirectory(), "source");
    writeFileSync(sourcePath, bytes);
    return sourcePath;
  }

  it("send a verified file to the laptop peer", async () => {
    const [phone, laptop] = [await startPhone(system), await startDevice(createLoopbackAddress())];

    const receivedPath = await transferFile(phone, laptop, pathToFileURL(createSourceFile()).href);

    expect(readFileSync(receivedPath).equals(bytes)).toBe(true);
  });

  it("receive a verified file from the laptop peer", async () => {
    const [phone, laptop] = [await startPhone(system), await startDevice(createLoopbackAddress())];

    const receivedUri = await transferFile(laptop, phone, createSourceFile());

    expect(readFileSync(fileURLToPath(receivedUri)).equals(bytes)).toBe(true);
  });
});
