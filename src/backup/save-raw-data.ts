import { err, ok, type Result } from 'neverthrow';

import {
  listDatabaseFileUris,
  SET_ASIDE_DIRECTORY,
  type DatabaseFileServices,
} from '@/database/database-files';
import { PHOTO_DIRECTORY } from '@/domain/photo-file';
import { RAW_FILE_DIRECTORY } from '@/photos/take-shot';
import type { DeviceServices } from '@/services/device-services';

import { catchTaskErrors, type ArchiveServices, type TaskError, type TaskOptions } from './backup-task';
import { archiveFiles, createArchiveFileName } from './create-archive';
import { pickDestination, saveToDestination, type DestinationError } from './export-backup';
import { checkFreeSpace, sumSizeBytes, type FreeSpaceError } from './limits';
import { runInWorkDirectory } from './work-directory';

/** Raw data has no size limit, so it is split into parts. One part at a time needs free space. */
export const MAX_PART_BYTES = 1_000_000_000;

const RAW_DATA_DIRECTORIES = [SET_ASIDE_DIRECTORY, RAW_FILE_DIRECTORY, PHOTO_DIRECTORY];

export type RawDataServices = ArchiveServices & DatabaseFileServices & Pick<DeviceServices, 'documentPicker'>;

type RawFile = { uri: string; sizeBytes: number };

export type RawDataError = DestinationError | FreeSpaceError | TaskError;

/** Saves the database files and every photo, as they are, without opening the database. Returns the file names. */
export async function saveRawData(
  services: RawDataServices,
  options: TaskOptions,
): Promise<Result<string[], RawDataError>> {
  const directory = await pickDestination(services);
  if (directory.isErr()) return err(directory.error);

  return catchTaskErrors<string[], RawDataError>(options.signal, async () => {
    const fileNames: string[] = [];
    for (const [index, files] of splitIntoParts(listRawFiles(services)).entries()) {
      const freeSpace = checkFreeSpace(services.fileStorage, sumSizeBytes(files));
      if (freeSpace.isErr()) return err(freeSpace.error);

      const fileName = createArchiveFileName(`raw-data-${index + 1}`, services.system.getCurrentTime());
      const saved = await runInWorkDirectory(services, async (directoryUri) => {
        const archiveUri = `${directoryUri}/${fileName}`;
        await archiveFiles(
          services.archiver,
          files.map(({ uri }) => uri),
          archiveUri,
          options,
        );
        return saveToDestination(directory.value, archiveUri, options);
      });
      if (saved.isErr()) return err(saved.error);
      fileNames.push(fileName);
    }
    return ok(fileNames);
  });
}

function listRawFiles(services: RawDataServices): RawFile[] {
  const { fileStorage } = services;
  const directoryEntries = RAW_DATA_DIRECTORIES.flatMap((path) =>
    fileStorage.listDirectory(fileStorage.getDocumentUri(path)),
  );
  const uris = [...listDatabaseFileUris(services), ...directoryEntries.map(({ uri }) => uri)];
  return uris.map((uri) => ({ uri, sizeBytes: fileStorage.getSizeBytes(uri) ?? 0 }));
}

function splitIntoParts(files: RawFile[]): RawFile[][] {
  let currentPart: RawFile[] = [];
  let currentPartBytes = 0;
  const parts = [currentPart];
  for (const file of files) {
    if (currentPart.length > 0 && currentPartBytes + file.sizeBytes > MAX_PART_BYTES) {
      currentPart = [];
      currentPartBytes = 0;
      parts.push(currentPart);
    }
    currentPart.push(file);
    currentPartBytes += file.sizeBytes;
  }
  return parts;
}
