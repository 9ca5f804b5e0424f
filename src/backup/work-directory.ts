import { Result } from 'neverthrow';

import type { FileStorage } from '@/services/file-storage';

import type { ArchiveServices } from './backup-task';

/** Relative to the cache directory. */
const WORK_ROOT_PATH = 'backup-work';

/** The path is unique, because an aborted native task can keep writing to the directory of an earlier attempt. */
export function createWorkDirectory({ fileStorage, system }: ArchiveServices): string {
  const directoryUri = fileStorage.getCacheUri(`${WORK_ROOT_PATH}/${system.createId()}`);
  fileStorage.createDirectory(directoryUri);
  return directoryUri;
}

/** A failure is ignored, because `deleteStaleWorkDirectories` runs at the next launch. */
export function deleteWorkDirectory(fileStorage: FileStorage, directoryUri: string): void {
  Result.fromThrowable(() => fileStorage.deleteDirectory(directoryUri))();
}

export async function runInWorkDirectory<Value>(
  services: ArchiveServices,
  task: (directoryUri: string) => Promise<Value>,
): Promise<Value> {
  const directoryUri = createWorkDirectory(services);
  try {
    return await task(directoryUri);
  } finally {
    deleteWorkDirectory(services.fileStorage, directoryUri);
  }
}

/** Deletes what an interrupted backup or restore left. For launch, when neither is running. */
export function deleteStaleWorkDirectories(fileStorage: FileStorage): void {
  deleteWorkDirectory(fileStorage, fileStorage.getCacheUri(WORK_ROOT_PATH));
}
