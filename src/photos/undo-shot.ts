import type { Result } from 'neverthrow';

import { deleteDraftPhotos } from '@/database/drafts';
import { deletePendingCaptures } from '@/database/pending-captures';
import { deletePhotos, getPhoto } from '@/database/photos';
import { deleteRecords, getRecord, setRecordUpdatedAt } from '@/database/records';
import type { DatabaseError } from '@/database/transaction';
import { hasUserNotes } from '@/domain/condition-record';

import { commitPhotoRemoval } from './file-cleanup';
import type { PhotoServices } from './photo-services';

/** Removes a shot, pending or imported. A record that is left with no photo and no notes is removed too. */
export function undoShot(services: PhotoServices, photoId: string): Result<void, DatabaseError> {
  return commitPhotoRemoval(services, (transaction) => {
    deletePendingCaptures(transaction, [{ id: photoId }]);
    deleteDraftPhotos(transaction, [photoId]);

    const photo = getPhoto(transaction, photoId);
    const record = photo && getRecord(transaction, photo.recordId);
    if (record === null) return;
    if (record.photos.length === 1 && !hasUserNotes(record)) {
      deleteRecords(transaction, [record.id]);
    } else {
      deletePhotos(transaction, [photoId]);
      setRecordUpdatedAt(transaction, record.id, services.system.getCurrentTime().toISOString());
    }
  });
}
