import { createECDH } from "node:crypto";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { onTestFinished, vi } from "vitest";

import { createJsonFileStore } from "../../dev/peer/adapters/jsonFileStore";
import { DEVICE_SECRETS_KEY } from "../../src/storage/deviceSecrets";
import type { createFakeNetwork } from "../support/fakeNetwork";
import { createTemporaryDirectory } from "../support/temporaryDirectory";
import { createTestDevice, type TestDevice } from "../support/testDevice";

/** Stops `Date` at the time of the fixtures. Timers keep running. */
export function setFixtureTime() {
  vi.useFakeTimers({ toFake: ["Date"], now: new Date("2027-01-01T12:00:00Z") });
  onTestFinished(() => void vi.useRealTimers());
}

/** The id, address, throwaway keys and token all derive from `digit`, so that tests can state them. */
export async function createFixtureDevice(
  network: ReturnType<typeof createFakeNetwork>,
  name: string,
  digit: number,
) {
  const identityKey = createECDH("prime256v1");
  identityKey.setPrivateKey(`0${digit}`.repeat(32), "hex");
  const secrets = {
    deviceId: `00000000-0000-4000-8000-00000000000${digit}`,
    identityPrivateKey: identityKey.getPrivateKey("hex"),
    identityPublicKey: identityKey.getPublicKey("hex"),
    recordKey: `a${digit}`.repeat(32),
  };
  const directory = createTemporaryDirectory();
  mkdirSync(path.join(directory, "data"));
  const secureStore = createJsonFileStore(path.join(directory, "data/secrets.json"));
  await secureStore.write(DEVICE_SECRETS_KEY, JSON.stringify(secrets));

  const invitationChannel = {
    register: async () => `b${digit}`.repeat(32),
    send: async () => false,
    onInvitation: () => () => {},
  };
  const address = `192.168.1.${digit}`;
  return createTestDevice({ ...network.deviceOptions, name, directory, address, invitationChannel });
}

/** Inside the app's directories, because the record of any other source holds its absolute path. */
export function createFixtureSource(device: TestDevice, name: string, content: string) {
  const uri = path.join(device.platform.fileSystem.cacheDirectory, name);
  writeFileSync(uri, content);
  return { uri, name, isTemporary: true };
}
