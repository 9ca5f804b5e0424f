import { Result } from 'neverthrow';

import type { FileStorage } from '@/services/file-storage';

/** Deletes a file in the cache directory. A failure is ignored, because the operating system empties the cache. */
export function deleteTemporaryFile(fileStorage: FileStorage, uri: string): void {
  Result.fromThrowable(() => fileStorage.deleteFile(uri))();
}
