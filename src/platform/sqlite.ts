/** Booleans are bound as 0 and 1, because SQLite drivers differ on them. */
export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows. The caller never runs two statements at once. */
  execute<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface SqliteAdapter {
  openDatabase(fileName: string): Promise<SqliteConnection>;
  /** Removes a closed database with its write-ahead log. A missing file is not an error. */
  deleteDatabase(fileName: string): Promise<void>;
}
