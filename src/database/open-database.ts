import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { err, ok, type Result } from 'neverthrow';

import type { Database, DatabaseConnection } from '@/services/database-driver';
import type { DeviceServices } from '@/services/device-services';

import appMigrations from './migrations/migrations';

export type Migrations = Parameters<typeof migrate>[1];

export type OpenDatabaseError = { type: 'databaseDamaged' | 'migrationFailed'; cause: unknown };

type StorageServices = Pick<DeviceServices, 'databaseDriver' | 'fileStorage'>;

/** Exists from just before a migration until its result has been checked. Relative to the document directory. */
export const PRE_MIGRATION_COPY_PATH = 'before-migration.db';

/** Opens, checks and migrates the database. On failure the connection is closed and nothing is deleted. */
export async function openDatabase(
  services: StorageServices,
  migrations: Migrations = appMigrations,
): Promise<Result<DatabaseConnection, OpenDatabaseError>> {
  let connection: DatabaseConnection | undefined;
  let errorType: OpenDatabaseError['type'] = 'databaseDamaged';
  try {
    connection = services.databaseDriver.open();
    assertIntegrity(connection.database);
    errorType = 'migrationFailed';
    await migrateDatabase(services, connection.database, migrations);
    return ok(connection);
  } catch (cause) {
    connection?.close();
    return err({ type: errorType, cause });
  }
}

function assertIntegrity(database: Database): void {
  const message = database.values<[string]>(sql`PRAGMA quick_check(1)`)[0]?.[0];
  if (message !== 'ok') throw new Error(`PRAGMA quick_check returned: ${message}`);
}

async function migrateDatabase(
  services: StorageServices,
  database: Database,
  migrations: Migrations,
): Promise<void> {
  const { fileStorage } = services;
  const copyUri = fileStorage.getDocumentUri(PRE_MIGRATION_COPY_PATH);
  const appliedCount = countAppliedMigrations(database);
  if (appliedCount > 0 && appliedCount < migrations.journal.entries.length) {
    await copyDatabaseFile(services, copyUri);
  }

  // With foreign keys on, a migration that rebuilds a table would cascade to its child rows.
  database.run(sql`PRAGMA foreign_keys = OFF`);
  // The migrator uses only the dialect and the session, which every synchronous driver has.
  await migrate(database as ExpoSQLiteDatabase, migrations);
  if (fileStorage.exists(copyUri)) {
    const violationCount = database.values(sql`PRAGMA foreign_key_check`).length;
    if (violationCount > 0) throw new Error(`PRAGMA foreign_key_check found ${violationCount} violations`);
    fileStorage.deleteFile(copyUri);
  }
  database.run(sql`PRAGMA foreign_keys = ON`);
}

function countAppliedMigrations(database: Database): number {
  const tables = database.values(sql`SELECT 1 FROM sqlite_master WHERE name = '__drizzle_migrations'`);
  return tables.length === 0 ? 0 : database.values(sql`SELECT 1 FROM __drizzle_migrations`).length;
}

/** Keeps the copy of an earlier, failed attempt. The final rename keeps a partial copy from appearing complete. */
async function copyDatabaseFile(
  { databaseDriver, fileStorage }: StorageServices,
  copyUri: string,
): Promise<void> {
  if (fileStorage.exists(copyUri)) return;
  const partialUri = `${copyUri}.partial`;
  fileStorage.deleteFile(partialUri);
  await fileStorage.copyFile(databaseDriver.getFileUri(), partialUri);
  await fileStorage.moveFile(partialUri, copyUri);
}
