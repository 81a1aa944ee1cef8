import { rm } from "node:fs/promises";
import { DatabaseSync, type StatementSync } from "node:sqlite";

import type { Database, DatabaseFile, SqlValue } from "../../../src/platform/database";

function openDatabase(databasePath: string): Database {
  const database = new DatabaseSync(databasePath);
  const statements = new Map<string, StatementSync>();

  function prepareStatement(sql: string): StatementSync {
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.set(sql, statement);
    return statement;
  }

  return {
    execute: (sql) => database.exec(sql),
    run: (sql, parameters = []) => void prepareStatement(sql).run(...parameters),
    query: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      prepareStatement(sql).all(...parameters) as Row[],
    close: () => database.close(),
  };
}

export function createNodeDatabaseFile(databasePath: string): DatabaseFile {
  return {
    open: async () => openDatabase(databasePath),
    async delete() {
      await Promise.all(["", "-wal", "-shm"].map((suffix) => rm(databasePath + suffix, { force: true })));
    },
  };
}
