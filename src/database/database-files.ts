import type { DeviceServices } from '@/services/device-services';
import type { FileStorage } from '@/services/file-storage';

export type DatabaseFileServices = Pick<DeviceServices, 'databaseDriver' | 'fileStorage'>;

/** Relative to the document directory. The app never deletes anything in it. */
export const SET_ASIDE_DIRECTORY = 'set-aside';

const SIDECAR_SUFFIXES = ['-journal', '-wal', '-shm'];

/** The copy exists from just before a migration until its result has been checked. */
export function getPreMigrationCopyUri(fileStorage: FileStorage): string {
  return fileStorage.getDocumentUri('before-migration.db');
}

/** True once a recovery has replaced the database. */
export function hasSetAsideDatabase(fileStorage: FileStorage): boolean {
  return fileStorage.listDirectory(fileStorage.getDocumentUri(SET_ASIDE_DIRECTORY)).length > 0;
}

/** Returns the existing files of the database, the main file last. */
export function listDatabaseFileUris({ databaseDriver, fileStorage }: DatabaseFileServices): string[] {
  const databaseUri = databaseDriver.getFileUri();
  const sidecarUris = SIDECAR_SUFFIXES.map((suffix) => `${databaseUri}${suffix}`);
  return [getPreMigrationCopyUri(fileStorage), ...sidecarUris, databaseUri].filter((uri) =>
    fileStorage.exists(uri),
  );
}

/**
 * Moves the closed database to `SET_ASIDE_DIRECTORY`, with `namePrefix` before each file name. Throws on failure.
 * The main file moves last, so that an interruption never leaves a new database beside an old journal.
 */
export async function setDatabaseAside(services: DatabaseFileServices, namePrefix: string): Promise<void> {
  const { fileStorage } = services;
  const directoryUri = fileStorage.getDocumentUri(SET_ASIDE_DIRECTORY);
  fileStorage.createDirectory(directoryUri);
  for (const uri of listDatabaseFileUris(services)) {
    await fileStorage.moveFile(uri, `${directoryUri}/${namePrefix}-${uri.slice(uri.lastIndexOf('/') + 1)}`);
  }
}
