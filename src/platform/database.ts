export type SqlValue = string | number | Uint8Array | null;

/** One synchronous SQLite connection, so transactions cannot interleave. */
export interface Database {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): void;
  run(sql: string, parameters?: readonly SqlValue[]): void;
  query<Row>(sql: string, parameters?: readonly SqlValue[]): Row[];
  close(): void;
}

export interface DatabaseFile {
  /** Creates the file if it does not exist. */
  open(): Promise<Database>;
  /** Deletes the closed database with its WAL. */
  delete(): Promise<void>;
}
