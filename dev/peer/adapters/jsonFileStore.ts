import { existsSync, readFileSync, renameSync, writeFileSync } from "node:fs";

import * as z from "zod";

import type { PreferenceStore, SecureStore } from "../../../src/platform/keyValueStores";

const entriesSchema = z.record(z.string(), z.string());

/** A JSON file that only its owner can read. Each write replaces it atomically. */
export function createJsonFileStore(filePath: string): SecureStore & PreferenceStore {
  function readEntries(): Record<string, string> {
    return existsSync(filePath) ? entriesSchema.parse(JSON.parse(readFileSync(filePath, "utf8"))) : {};
  }

  function writeEntries(entries: Record<string, string | undefined>): void {
    writeFileSync(`${filePath}.tmp`, JSON.stringify(entries), { mode: 0o600 });
    renameSync(`${filePath}.tmp`, filePath);
  }

  return {
    readAll: async () => readEntries(),
    read: async (key) => readEntries()[key] ?? null,
    write: async (key, value) => writeEntries({ ...readEntries(), [key]: value }),
    delete: async (key) => writeEntries({ ...readEntries(), [key]: undefined }),
  };
}
