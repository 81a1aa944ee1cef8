import fs from "node:fs";
import path from "node:path";
import { DatabaseSync, type StatementSync } from "node:sqlite";

const openPaths = new Set<string>();

class NativeStatement {
  statement: StatementSync;
  private remainingRows: unknown[] = [];

  runSync(_database: unknown, primitiveParameters: object, blobParameters: object) {
    const parameters = Object.values({ ...primitiveParameters, ...blobParameters });
    const [firstRowValues = [], ...remainingRows] = this.statement.all(...parameters);
    this.remainingRows = remainingRows;
    return { lastInsertRowId: 0, changes: 0, firstRowValues };
  }

  getAllSync() {
    return this.remainingRows;
  }

  getColumnNamesSync() {
    return this.statement.columns().map((column) => column.name);
  }

  finalizeSync() {}
}

class NativeDatabase {
  private readonly databasePath: string;
  private readonly database: DatabaseSync;

  constructor(databasePath: string) {
    this.databasePath = databasePath;
    this.database = new DatabaseSync(databasePath, { returnArrays: true });
    openPaths.add(databasePath);
  }

  async initAsync() {}

  execSync(sql: string) {
    this.database.exec(sql);
  }

  prepareSync(nativeStatement: NativeStatement, sql: string) {
    nativeStatement.statement = this.database.prepare(sql);
  }

  closeSync() {
    this.database.close();
    openPaths.delete(this.databasePath);
  }
}

/** The native module of expo-sqlite on node:sqlite. */
export const sqliteModule = {
  NativeDatabase,
  NativeStatement,
  async ensureDatabasePathExistsAsync(databasePath: string) {
    fs.mkdirSync(path.dirname(databasePath), { recursive: true });
  },
  async deleteDatabaseAsync(databasePath: string) {
    if (openPaths.has(databasePath)) throw new Error(`Database ${databasePath} is currently open`);
    fs.rmSync(databasePath);
    for (const suffix of ["-wal", "-shm"]) fs.rmSync(databasePath + suffix, { force: true });
  },
};
