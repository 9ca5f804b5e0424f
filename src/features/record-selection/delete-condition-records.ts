import type { Result } from 'neverthrow';

import { deleteRecords } from '@/database/records';
import type { DatabaseError } from '@/database/transaction';
import { commitPhotoRemoval } from '@/photos/file-cleanup';
import type { PhotoServices } from '@/photos/photo-services';

/**
 * Deletes the records with their photos and links, then the files that nothing else references.
 * A draft of one of the records is kept, because it may hold camera photos that the confirmation did not show.
 */
export function deleteConditionRecords(
  services: PhotoServices,
  recordIds: readonly string[],
): Result<void, DatabaseError> {
  return commitPhotoRemoval(services, (transaction) => deleteRecords(transaction, recordIds));
}
