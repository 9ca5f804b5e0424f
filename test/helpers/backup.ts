import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import { err, type Result } from 'neverthrow';

import type { TaskOptions } from '@/backup/backup-task';
import type { BackupOptions } from '@/backup/create-archive';
import { saveBackup } from '@/backup/export-backup';
import { MANIFEST_FILE_NAME, type Manifest } from '@/backup/manifest';
import { closeBackup, openBackup, type OpenBackupError } from '@/backup/open-backup';
import { restoreBackup, type RestoreError, type RestoreSummary } from '@/backup/restore-backup';
import { readDataSet } from '@/database/data-set';
import type { DataSet } from '@/domain/data-set';
import { PHOTO_DIRECTORY } from '@/domain/photo-file';
import { createI18n } from '@/i18n/create-i18n';

import type { FakeDevice } from '../fakes/fake-device';
import { calculateSha256 } from './fake-device';
import type { TestServices } from './test-services';

const englishI18n = createI18n('en');

export function createTaskOptions(overrides: Partial<TaskOptions> = {}): TaskOptions {
  return { signal: new AbortController().signal, onProgress: () => {}, ...overrides };
}

export function createBackupOptions(overrides: Partial<BackupOptions> = {}): BackupOptions {
  return { ...createTaskOptions(), residenceId: null, t: englishI18n.t, ...overrides };
}

/** Returns options that cancel the task when `phase` has made some progress. */
export function createCancellingOptions(phase: string): TaskOptions {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress(progress) {
      if (progress.phase === phase && progress.fraction !== 0) controller.abort();
    },
  };
}

/** Saves a backup as the backup screen does and returns the ZIP file. */
export async function createBackupFile(
  { device, services }: TestServices,
  overrides: Partial<BackupOptions> = {},
): Promise<Uint8Array> {
  const result = await saveBackup(services, createBackupOptions(overrides));
  const savedFile = device.documentPicker.savedFiles.pop();
  if (savedFile === undefined) throw new Error(`saveBackup saved no file: ${JSON.stringify(result)}`);
  return savedFile.bytes;
}

/** Picks, validates and restores the ZIP file as the restore screen does. */
export async function restoreBackupFile(
  { device, services }: TestServices,
  bytes: Uint8Array,
  options: TaskOptions = createTaskOptions(),
): Promise<Result<RestoreSummary, OpenBackupError | RestoreError>> {
  device.documentPicker.queueFile({ bytes });
  const backup = await openBackup(services, options);
  if (backup.isErr()) return err(backup.error);
  const summary = await restoreBackup(services, backup.value, options);
  closeBackup(services.fileStorage, backup.value);
  return summary;
}

/** Returns a copy of the ZIP file whose entries `edit` has changed. */
export function editEntries(bytes: Uint8Array, edit: (entries: Unzipped) => void): Uint8Array {
  const entries = unzipSync(bytes);
  edit(entries);
  return zipSync(entries);
}

export function readEntryText(bytes: Uint8Array, entryPath: string): string {
  return new TextDecoder('utf-8', { ignoreBOM: true }).decode(unzipSync(bytes)[entryPath]);
}

/** Returns a copy of the ZIP file whose manifest has the fields that `edit` returns. */
export function editManifest(bytes: Uint8Array, edit: (manifest: Manifest) => object): Uint8Array {
  return editEntries(bytes, (entries) => {
    const manifest = JSON.parse(strFromU8(entries[MANIFEST_FILE_NAME] ?? new Uint8Array())) as Manifest;
    entries[MANIFEST_FILE_NAME] = strToU8(JSON.stringify({ ...manifest, ...edit(manifest) }));
  });
}

/** Returns the SHA-256 of each file in the photo directory, keyed by its `fileUri`. */
export function readPhotoHashes({ fileStorage }: FakeDevice): Record<string, string> {
  const fileUris = fileStorage
    .listFilePaths(fileStorage.getDocumentUri(PHOTO_DIRECTORY))
    .map((path) => `${PHOTO_DIRECTORY}/${path}`);
  return Object.fromEntries(
    fileUris.map((fileUri) => [
      fileUri,
      calculateSha256(fileStorage.readFile(fileStorage.getDocumentUri(fileUri))),
    ]),
  );
}

/** Every saved row and the content of every photo file. */
export function readStoredState({ device, services }: TestServices): DataSet & { photoHashes: object } {
  return { ...readDataSet(services.database), photoHashes: readPhotoHashes(device) };
}
