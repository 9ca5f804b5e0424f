import { drizzle } from 'drizzle-orm/expo-sqlite';
import {
  defaultDatabaseDirectory,
  openDatabaseSync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { DatabaseDriver } from '../database-driver';

const DATABASE_FILE_NAME = 'rental-photo-log.db';

export const expoDatabaseDriver: DatabaseDriver = {
  open() {
    // A cached connection would keep a replaced file open and carry over its PRAGMA settings.
    const client = openDatabaseSync(DATABASE_FILE_NAME, { useNewConnection: true });
    return { database: drizzle(createFinalizingClient(client)), close: () => client.closeSync() };
  },
  // `defaultDatabaseDirectory` is a plain path on both systems.
  getFileUri: () => encodeURI(`file://${defaultDatabaseDirectory}/${DATABASE_FILE_NAME}`),
};

/**
 * Drizzle prepares a statement for each query and never finalizes it, and garbage collection does not free its
 * native memory. Queries run synchronously, so a statement is finished when the next one is prepared.
 * This rules out Drizzle's reusable `.prepare()`.
 */
function createFinalizingClient(client: SQLiteDatabase): SQLiteDatabase {
  let lastStatement: SQLiteStatement | null = null;

  function prepareSync(source: string): SQLiteStatement {
    const finishedStatement = lastStatement;
    lastStatement = null;
    try {
      finishedStatement?.finalizeSync();
    } catch {
      // sqlite3_finalize frees a statement that failed, and reports the error that its query already threw.
    }
    lastStatement = client.prepareSync(source);
    return lastStatement;
  }

  // Drizzle calls no other method of its client.
  return { prepareSync } as SQLiteDatabase;
}
