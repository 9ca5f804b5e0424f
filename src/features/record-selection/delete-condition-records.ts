import type { Result } from 'neverthrow';

import { deleteDraft } from '@/database/drafts';
import { deleteRecords } from '@/database/records';
import type { DatabaseError } from '@/database/transaction';
import { commitPhotoRemoval } from '@/photos/file-cleanup';
import type { PhotoServices } from '@/photos/photo-services';

/** Deletes the records with their photos, links and unsaved edits, then the files that nothing else references. */
export function deleteConditionRecords(
  services: PhotoServices,
  recordIds: readonly string[],
): Result<void, DatabaseError> {
  return commitPhotoRemoval(services, (transaction) => {
    deleteRecords(transaction, recordIds);
    for (const recordId of recordIds) deleteDraft(transaction, `record:${recordId}`);
  });
}
