import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import type { DatabaseFile, SqlValue } from "../platform/database";
import type { FileSystem } from "../platform/fileSystem";

const DATABASE_NAME = "lanyard.db";

export function createNativeDatabaseFile(fileSystem: FileSystem): DatabaseFile {
  // expo-sqlite takes a path, not a URI.
  const directory = decodeURIComponent(new URL(fileSystem.dataDirectory).pathname);
  return {
    async open() {
      // A shared connection could still be inside a transaction, and registers itself with the developer tools.
      const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }, directory);
      return {
        execute: (sql) => database.execSync(sql),
        run: (sql, parameters = []) => void database.runSync(sql, [...parameters]),
        query: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
          database.getAllSync<Row>(sql, [...parameters]),
        close: () => database.closeSync(),
      };
    },
    async delete() {
      // expo-sqlite rejects if the file is absent.
      if (fileSystem.exists(fileSystem.joinPath(fileSystem.dataDirectory, DATABASE_NAME))) {
        await deleteDatabaseAsync(DATABASE_NAME, directory);
      }
    },
  };
}
