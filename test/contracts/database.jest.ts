import { createTestDirectory, simulatePhone } from "./doubles/nativeModules";

import path from "node:path";

import { afterEach, beforeEach, describe, expect, it, jest } from "@jest/globals";

import { createNodeDatabaseFile } from "../../dev/peer/adapters/nodeDatabase";
import { createSqlJsDatabaseFile } from "../../dev/preview/adapters/sqlJsDatabase";
import { createNativeDatabaseFile } from "../../src/native/nativeDatabase";
import { createNativeFileSystem } from "../../src/native/nativeFileSystem";
import type { Database } from "../../src/platform/database";

// Metro serves the WebAssembly file as an asset; here sql.js reads it from disk.
jest.mock("sql.js/dist/sql-wasm-browser.wasm", () => require.resolve("sql.js/dist/sql-wasm.wasm"));
jest.mock("expo-asset", () => ({ Asset: { fromModule: (uri: string) => ({ uri }) } }));

const PERSISTENT_ADAPTERS = {
  Node: () => createNodeDatabaseFile(path.join(createTestDirectory(), "test.db")),
  phone() {
    simulatePhone("ios");
    return createNativeDatabaseFile(createNativeFileSystem());
  },
};

const ADAPTERS = { ...PERSISTENT_ADAPTERS, preview: createSqlJsDatabaseFile };

describe.each(Object.entries(ADAPTERS))("Database contract: %s", (_name, createDatabaseFile) => {
  let database: Database;

  beforeEach(async () => {
    database = await createDatabaseFile().open();
    database.execute(
      "CREATE TABLE items (id TEXT PRIMARY KEY, value); CREATE INDEX by_value ON items (value)",
    );
  });

  afterEach(() => database.close());

  it.each([["it's; 🙂 --"], [2 ** 32 + 1], [1.5], [null]])(
    "returns the bound value %p unchanged",
    (value) => {
      database.run("INSERT INTO items VALUES (?, ?)", ["a", value]);

      expect(database.query("SELECT * FROM items")).toEqual([{ id: "a", value }]);
    },
  );

  it("stores only the viewed range of a byte array", () => {
    database.run("INSERT INTO items VALUES (?, ?)", ["a", Uint8Array.of(1, 0, 255, 4).subarray(1, 3)]);

    const [{ value }] = database.query<{ value: Uint8Array }>("SELECT value FROM items");

    expect([...value]).toEqual([0, 255]);
  });

  it("returns every matching row in order", () => {
    database.execute("INSERT INTO items VALUES ('a', 3), ('b', 2), ('c', 1)");

    const rows = database.query("SELECT id FROM items WHERE value >= ? ORDER BY value LIMIT ?", [2, 10]);

    expect(rows).toEqual([{ id: "b" }, { id: "a" }]);
  });

  it("throws on a constraint violation and stays usable", () => {
    const insertItem = (id: string) => database.run("INSERT INTO items VALUES (?, 1)", [id]);
    insertItem("a");

    expect(() => insertItem("a")).toThrow(/UNIQUE/);
    expect(() => insertItem("b")).not.toThrow();
  });

  it("rolls back to a savepoint", () => {
    database.run("SAVEPOINT action");
    database.run("INSERT INTO items VALUES ('a', 1)");

    database.execute("ROLLBACK TO action; RELEASE action");

    expect(database.query("SELECT * FROM items")).toEqual([]);
  });
});

describe.each(Object.entries(PERSISTENT_ADAPTERS))(
  "DatabaseFile contract: %s",
  (_name, createDatabaseFile) => {
    async function createVersionedFile() {
      const databaseFile = createDatabaseFile();
      const database = await databaseFile.open();
      database.execute("PRAGMA journal_mode = WAL; PRAGMA user_version = 7");
      database.close();
      return databaseFile;
    }

    async function readVersion(databaseFile) {
      const database = await databaseFile.open();
      const [{ user_version: version }] = database.query("PRAGMA user_version");
      database.close();
      return version;
    }

    it("keeps its data after close", async () => {
      expect(await readVersion(await createVersionedFile())).toBe(7);
    });

    it("is empty after delete", async () => {
      const databaseFile = await createVersionedFile();

      await databaseFile.delete();

      expect(await readVersion(databaseFile)).toBe(0);
    });

    it("succeeds in deleting a database that was never created", async () => {
      await expect(createDatabaseFile().delete()).resolves.toBeUndefined();
    });
  },
);
