import type { Logger } from 'drizzle-orm';

import type { Database, DatabaseConnection, DatabaseDriver } from '@/services/database-driver';

import type { FakeFileStorage } from './fake-file-storage';
import { readContent, type MemoryFile } from './memory-file-system';

/** An in-memory SQLite connection. Foreign keys start off, as on the phone. */
export type SqliteConnection = {
  database: Database;
  /** Returns the content of the database file. */
  serialize(): Uint8Array;
  /** Rolls back an open transaction and returns the final content of the database file. */
  close(): Uint8Array;
};

export type OpenSqlite = (content: Uint8Array, logger: Logger) => SqliteConnection;

export type FakeDatabaseDriver = DatabaseDriver & {
  /** Makes every INSERT, UPDATE and DELETE fail, as on a full disk. */
  shouldFailWrites: boolean;
  /** Called before each statement. An error that it throws fails the statement. */
  onStatement: ((sql: string) => void) | null;
  /** Closes the connections and overwrites the file with bytes that are not a database. */
  damageFile(): void;
  closeConnections(): void;
};

const WRITE_STATEMENT = /^\s*(insert|update|delete)\b/i;

/** Real SQLite, whose file is in `fileStorage`, where it can be copied, moved and replaced. */
export function createFakeDatabaseDriver(
  fileStorage: FakeFileStorage,
  openSqlite: OpenSqlite,
): FakeDatabaseDriver {
  const openConnections = new Set<DatabaseConnection>();
  // Like expo-sqlite, opening a file that is already open shares its connection.
  const sqliteByFile = new Map<MemoryFile, { sqlite: SqliteConnection; openCount: number }>();

  const logger: Logger = {
    logQuery(sql) {
      driver.onStatement?.(sql);
      if (driver.shouldFailWrites && WRITE_STATEMENT.test(sql)) {
        throw new Error('SQLITE_FULL: database or disk is full');
      }
    },
  };

  const driver: FakeDatabaseDriver = {
    shouldFailWrites: false,
    onStatement: null,
    getFileUri: () => fileStorage.getDocumentUri('SQLite/rental-photo-log.db'),
    open() {
      const file = fileStorage.openFile(driver.getFileUri());
      const shared = sqliteByFile.get(file) ?? {
        sqlite: openSqlite(readContent(file), logger),
        openCount: 0,
      };
      shared.openCount += 1;
      sqliteByFile.set(file, shared);
      file.readOpenContent = shared.sqlite.serialize;

      const connection: DatabaseConnection = {
        database: shared.sqlite.database,
        close() {
          if (!openConnections.delete(connection)) return;
          shared.openCount -= 1;
          if (shared.openCount > 0) return;
          sqliteByFile.delete(file);
          file.chunks = [shared.sqlite.close()];
          file.readOpenContent = undefined;
        },
      };
      openConnections.add(connection);
      return connection;
    },
    damageFile() {
      driver.closeConnections();
      fileStorage.writeFile(driver.getFileUri(), new Uint8Array(8192).fill(0xab));
    },
    closeConnections: () => openConnections.forEach((connection) => connection.close()),
  };
  return driver;
}
