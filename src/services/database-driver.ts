import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** The synchronous Drizzle database of expo-sqlite, better-sqlite3 and sql.js alike. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

export type DatabaseConnection = {
  database: Database;
  close(): void;
};

/** Access to the one SQLite database of the app. Every method throws on failure. */
export type DatabaseDriver = {
  /** Creates the file when it is missing. SQLite reports a damaged file on the first statement, not here. */
  open(): DatabaseConnection;
  /** The `file://` URI of the database file. SQLite's journal is this URI followed by `-journal`. */
  getFileUri(): string;
};
