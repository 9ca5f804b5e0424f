import type { Result } from 'neverthrow';

import { setDraftPhotoMarkers } from '@/database/drafts';
import { getPhoto, updatePhoto } from '@/database/photos';
import { setRecordUpdatedAt } from '@/database/records';
import { runInTransaction, type DatabaseError } from '@/database/transaction';
import type { PhotoMarker } from '@/domain/photo';
import type { Services } from '@/services/services';

/** Replaces the markers of a saved photo or of a draft's photo. The file is never altered. */
export function savePhotoMarkers(
  services: Pick<Services, 'database' | 'notifyCommit' | 'system'>,
  photoId: string,
  markers: PhotoMarker[],
): Result<void, DatabaseError> {
  return runInTransaction(services, (transaction) => {
    const savedPhoto = getPhoto(transaction, photoId);
    if (savedPhoto === null) {
      setDraftPhotoMarkers(transaction, photoId, markers);
    } else {
      updatePhoto(transaction, photoId, { markers });
      setRecordUpdatedAt(transaction, savedPhoto.recordId, services.system.getCurrentTime().toISOString());
    }
  });
}
