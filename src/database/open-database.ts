import { sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { err, ok, Result } from 'neverthrow';

import { PHOTO_DIRECTORY } from '@/domain/photo-file';
import type { Database, DatabaseConnection } from '@/services/database-driver';

import { getPreMigrationCopyUri, hasSetAsideDatabase, type DatabaseFileServices } from './database-files';
import appMigrations from './migrations/migrations';

export type Migrations = Parameters<typeof migrate>[1];

/** `databaseNewer`: a later version of the app has migrated the database. */
export type OpenDatabaseError = {
  type: 'databaseDamaged' | 'databaseNewer' | 'migrationFailed';
  cause: unknown;
};

/** Opens, checks and migrates the database. On failure the connection is closed and nothing is deleted. */
export async function openDatabase(
  services: DatabaseFileServices,
  migrations: Migrations = appMigrations,
): Promise<Result<DatabaseConnection, OpenDatabaseError>> {
  let connection: DatabaseConnection | undefined;
  let errorType: OpenDatabaseError['type'] = 'databaseDamaged';
  try {
    connection = services.databaseDriver.open();
    assertIntegrity(connection.database);
    const appliedCount = countAppliedMigrations(connection.database);
    if (appliedCount === 0) assertNoEarlierData(services);
    const knownCount = migrations.journal.entries.length;

    errorType = 'databaseNewer';
    if (appliedCount > knownCount)
      throw new Error(`${appliedCount} migrations are applied; the app has ${knownCount}`);

    errorType = 'migrationFailed';
    if (appliedCount > 0 && appliedCount < knownCount) await copyDatabaseFile(services);
    await migrateDatabase(services, connection.database, migrations);
    return ok(connection);
  } catch (cause) {
    // A failure to close must not hide `cause`.
    Result.fromThrowable(() => connection?.close())();
    return err({ type: errorType, cause });
  }
}

function assertIntegrity(database: Database): void {
  const message = database.values<[string]>(sql`PRAGMA quick_check(1)`)[0]?.[0];
  if (message !== 'ok') throw new Error(`PRAGMA quick_check returned: ${message}`);
}

/** SQLite opens a missing or zero-length file as a new database, which would look like a first launch. */
function assertNoEarlierData({ fileStorage }: DatabaseFileServices): void {
  const photoFileCount = fileStorage.listDirectory(fileStorage.getDocumentUri(PHOTO_DIRECTORY)).length;
  if (photoFileCount > 0 && !hasSetAsideDatabase(fileStorage))
    throw new Error(`The database is empty, but ${PHOTO_DIRECTORY} has ${photoFileCount} files`);
}

function countAppliedMigrations(database: Database): number {
  const tables = database.values(sql`SELECT 1 FROM sqlite_master WHERE name = '__drizzle_migrations'`);
  return tables.length === 0 ? 0 : database.values(sql`SELECT 1 FROM __drizzle_migrations`).length;
}

/** Keeps the copy of an earlier, failed attempt. The final rename keeps a partial copy from appearing complete. */
async function copyDatabaseFile({ databaseDriver, fileStorage }: DatabaseFileServices): Promise<void> {
  const copyUri = getPreMigrationCopyUri(fileStorage);
  if (fileStorage.exists(copyUri)) return;
  const partialUri = `${copyUri}.partial`;
  fileStorage.deleteFile(partialUri);
  await fileStorage.copyFile(databaseDriver.getFileUri(), partialUri);
  await fileStorage.moveFile(partialUri, copyUri);
}

async function migrateDatabase(
  { fileStorage }: DatabaseFileServices,
  database: Database,
  migrations: Migrations,
): Promise<void> {
  // With foreign keys on, a migration that rebuilds a table would cascade to its child rows.
  database.run(sql`PRAGMA foreign_keys = OFF`);
  // The migrator uses only the dialect and the session, which every synchronous driver has.
  await migrate(database as ExpoSQLiteDatabase, migrations);

  // The copy also marks a migration whose process ended before this check.
  const copyUri = getPreMigrationCopyUri(fileStorage);
  if (fileStorage.exists(copyUri)) {
    const violationCount = database.values(sql`PRAGMA foreign_key_check`).length;
    if (violationCount > 0) throw new Error(`PRAGMA foreign_key_check found ${violationCount} violations`);
    // A failed deletion is repeated at the next launch.
    Result.fromThrowable(() => fileStorage.deleteFile(copyUri))();
  }
  database.run(sql`PRAGMA foreign_keys = ON`);
}
