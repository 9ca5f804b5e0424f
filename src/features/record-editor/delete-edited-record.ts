import type { Result } from 'neverthrow';

import { deleteDraft } from '@/database/drafts';
import { deleteRecords } from '@/database/records';
import type { DatabaseError } from '@/database/transaction';
import { getRecordDraftKey } from '@/domain/draft-key';
import { commitPhotoRemoval } from '@/photos/file-cleanup';
import type { PhotoServices } from '@/photos/photo-services';

/** Deletes the record together with its draft. A deletion from any other screen keeps the draft. */
export function deleteEditedRecord(services: PhotoServices, recordId: string): Result<void, DatabaseError> {
  return commitPhotoRemoval(services, (transaction) => {
    deleteRecords(transaction, [recordId]);
    deleteDraft(transaction, getRecordDraftKey({ type: 'edit', recordId }));
  });
}
