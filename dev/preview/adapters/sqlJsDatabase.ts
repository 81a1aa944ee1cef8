import { Asset } from "expo-asset";
import initSqlJs from "sql.js";
import sqlWasmAsset from "sql.js/dist/sql-wasm-browser.wasm";

import type { DatabaseFile, SqlValue } from "../../../src/platform/database";

/** SQLite in memory: the data lasts as long as the tab. */
export function createSqlJsDatabaseFile(): DatabaseFile {
  return {
    async open() {
      const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(sqlWasmAsset).uri });
      const database = new sqlJs.Database();
      return {
        execute: (sql) => void database.exec(sql),
        run: (sql, parameters = []) => void database.run(sql, [...parameters]),
        query<Row>(sql: string, parameters: readonly SqlValue[] = []) {
          const statement = database.prepare(sql, [...parameters]);
          const rows: Row[] = [];
          while (statement.step()) rows.push(statement.getAsObject() as Row);
          statement.free();
          return rows;
        },
        close: () => database.close(),
      };
    },
    // Closing the database has already discarded it.
    delete: async () => {},
  };
}
