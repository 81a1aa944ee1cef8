import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";

import { expect, onTestFinished, test, vi } from "vitest";
import * as z from "zod";

import { createNodePlatform } from "../../dev/peer/createNodePlatform";
import { createTemporaryDirectory } from "../../test/support/temporaryDirectory";
import { createDeviceSecrets } from "./deviceSecrets";
import { eraseStorage, openStorage } from "./openStorage";
import { createRecordTable } from "./recordTable";

/** Returns a platform whose storage has been created and closed. */
async function createUsedPlatform() {
  const dataDirectory = createTemporaryDirectory();
  const nodePlatform = createNodePlatform({
    dataDirectory,
    outputDirectory: path.join(dataDirectory, "output"),
    address: "127.0.0.1",
  });
  const platform = { ...nodePlatform, logger: { warn() {} } };
  const { storage, secrets } = await openStorage(platform);
  storage.database.close();
  return {
    platform,
    secrets,
    databasePath: path.join(dataDirectory, "lanyard.db"),
    secretsPath: path.join(dataDirectory, "secrets.json"),
  };
}

async function reopenStorage(platform: Parameters<typeof openStorage>[0]) {
  const opened = await openStorage(platform);
  onTestFinished(opened.storage.database.close);
  return { ...opened, table: createRecordTable(opened.storage, "peers", z.string()) };
}

test("an unreadable key store fails without creating new keys", async () => {
  const { platform, secrets } = await createUsedPlatform();
  vi.spyOn(platform.secureStore, "read").mockRejectedValueOnce(new Error("locked"));

  await expect(openStorage(platform)).rejects.toMatchObject({ failure: "keyStoreUnreadable" });

  expect((await reopenStorage(platform)).secrets).toEqual(secrets);
});

test("keys without a database keep the identity", async () => {
  const { platform, secrets } = await createUsedPlatform();
  await platform.databaseFile.delete();

  expect((await reopenStorage(platform)).secrets).toEqual(secrets);
});

test("a database without keys is refused, untouched", async () => {
  const { platform, databasePath, secretsPath } = await createUsedPlatform();
  const databaseBytes = readFileSync(databasePath);
  rmSync(secretsPath);

  await expect(openStorage(platform)).rejects.toMatchObject({ failure: "keysMissing" });

  expect(readFileSync(databasePath).equals(databaseBytes)).toBe(true);
});

test("a database under other keys is refused", async () => {
  const { platform } = await createUsedPlatform();
  await createDeviceSecrets(platform.secureStore);

  await expect(openStorage(platform)).rejects.toMatchObject({ failure: "keysMissing" });
});

test("a corrupt database is refused, untouched", async () => {
  const { platform, databasePath } = await createUsedPlatform();
  writeFileSync(databasePath, "not a database".repeat(100));

  await expect(openStorage(platform)).rejects.toMatchObject({ failure: "databaseUnreadable" });

  expect(readFileSync(databasePath, "utf8")).toBe("not a database".repeat(100));
});

test("a database from a newer version is refused, untouched", async () => {
  const { platform, databasePath } = await createUsedPlatform();
  const database = await platform.databaseFile.open();
  database.execute("PRAGMA user_version = 999");
  database.close();
  const databaseBytes = readFileSync(databasePath);

  await expect(openStorage(platform)).rejects.toMatchObject({ failure: "databaseTooNew" });

  expect(readFileSync(databasePath).equals(databaseBytes)).toBe(true);
});

test("erasing storage gives the next start a new identity", async () => {
  const { platform, secrets } = await createUsedPlatform();

  await eraseStorage(platform);

  expect((await reopenStorage(platform)).secrets.deviceId).not.toBe(secrets.deviceId);
});

test.each(["outputDirectory", "dataDirectory"] as const)("erasing storage empties %s", async (name) => {
  const { platform } = await createUsedPlatform();
  const nestedDirectory = path.join(platform.fileSystem[name], "album");
  mkdirSync(nestedDirectory);
  writeFileSync(path.join(nestedDirectory, "photo.jpg"), "photo");

  await eraseStorage(platform);

  expect(existsSync(nestedDirectory)).toBe(false);
});

test("a transaction that throws is rolled back", async () => {
  const { storage, table } = await reopenStorage((await createUsedPlatform()).platform);

  expect(() =>
    storage.runInTransaction(() => {
      table.put("a", "value");
      throw new Error("failure");
    }),
  ).toThrow("failure");

  expect(table.get("a")).toBeNull();
});

test("a record moved to another row is unreadable, and the rest open", async () => {
  const { storage, table } = await reopenStorage((await createUsedPlatform()).platform);
  table.put("a", "first");
  table.put("b", "second");

  storage.database.run("UPDATE peers SET id = 'c' WHERE id = 'a'");

  expect([...table.getAll()]).toEqual([["b", "second"]]);
});
