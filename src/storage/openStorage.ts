import * as z from "zod";

import type { Database } from "../platform/database";
import type { ServicePlatform } from "../platform/platform";
import {
  createDeviceSecrets,
  DEVICE_SECRETS_KEY,
  readDeviceSecrets,
  type DeviceSecrets,
} from "./deviceSecrets";
import { MIGRATIONS } from "./migrations";
import { createRecordCipher, type RecordCipher } from "./recordCipher";
import { createRecordTable } from "./recordTable";
import { StartupError } from "./startupError";

type StoragePlatform = Pick<ServicePlatform, "databaseFile" | "secureStore" | "logger">;

export interface Storage {
  database: Database;
  cipher: RecordCipher;
  /** Commits if `action` returns and rolls back if it throws. Calls may nest. */
  runInTransaction<Result>(action: () => Result): Result;
}

export interface OpenedStorage {
  storage: Storage;
  secrets: DeviceSecrets;
}

const KEY_CHECK_ID = "recordKey";

function runInTransaction<Result>(database: Database, action: () => Result): Result {
  database.run("SAVEPOINT action");
  try {
    const result = action();
    database.run("RELEASE action");
    return result;
  } catch (error) {
    try {
      database.execute("ROLLBACK TO action; RELEASE action");
    } catch {
      // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled the transaction back.
    }
    throw error;
  }
}

async function prepareStorage(database: Database, platform: StoragePlatform): Promise<OpenedStorage> {
  const version = database.query<{ user_version: number }>("PRAGMA user_version")[0]?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new StartupError("databaseTooNew");
  const isNewDatabase = version === 0;

  const storedSecrets = await readDeviceSecrets(platform.secureStore);
  if (!storedSecrets && !isNewDatabase) throw new StartupError("keysMissing");
  const secrets = storedSecrets ?? (await createDeviceSecrets(platform.secureStore));

  const storage: Storage = {
    database,
    cipher: createRecordCipher(secrets.recordKey, platform.logger),
    runInTransaction: (action) => runInTransaction(database, action),
  };
  const keyCheckTable = createRecordTable(storage, "key_check", z.literal(true));
  if (!isNewDatabase && !keyCheckTable.get(KEY_CHECK_ID)) throw new StartupError("keysMissing");

  database.execute("PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; PRAGMA secure_delete = ON");
  if (version < MIGRATIONS.length) {
    storage.runInTransaction(() => {
      for (const migration of MIGRATIONS.slice(version)) database.execute(migration);
      keyCheckTable.put(KEY_CHECK_ID, true);
      database.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
  return { storage, secrets };
}

/** Rejects with a `StartupError`, leaving existing keys and data as they were. */
export async function openStorage(platform: StoragePlatform): Promise<OpenedStorage> {
  let database: Database | undefined;
  try {
    database = await platform.databaseFile.open();
    return await prepareStorage(database, platform);
  } catch (error) {
    database?.close();
    throw error instanceof StartupError ? error : new StartupError("databaseUnreadable", error);
  }
}

/** Deletes the database, the files and the keys. Call it only after the user has confirmed. */
export async function eraseStorage({
  databaseFile,
  fileSystem,
  secureStore,
}: ServicePlatform): Promise<void> {
  await databaseFile.delete();
  for (const directory of [fileSystem.outputDirectory, fileSystem.dataDirectory]) {
    for (const { uri } of fileSystem.listDirectory(directory)) fileSystem.delete(uri);
  }
  await secureStore.delete(DEVICE_SECRETS_KEY);
}
