import { err, type Result } from 'neverthrow';

import { deleteDraft, moveDraftPhotosToRecord } from '@/database/drafts';
import { transferPhotoPosition } from '@/database/photo-replacement';
import { deletePhotos } from '@/database/photos';
import { setRecordLinks } from '@/database/record-links';
import { getRecord, insertRecord, updateRecord } from '@/database/records';
import { runInTransaction, type DatabaseError } from '@/database/transaction';
import type { Timestamp } from '@/domain/date-time';
import { getRecordDraftKey } from '@/domain/draft-key';
import type { RecordDraft } from '@/domain/record-draft';
import { parseRecordForm, type RecordFormError } from '@/domain/record-form';
import { loadDraftPhotos } from '@/features/drafts/draft-storage';
import { processPendingFileDeletions } from '@/photos/file-cleanup';
import type { PhotoServices } from '@/photos/photo-services';
import type { Database } from '@/services/database-driver';

import { refreshRecordDraft } from './open-record-draft';

type RejectionError = RecordFormError | { type: 'photosInProgress' };

export type SaveRecordError = RejectionError | DatabaseError;

/**
 * Creates or updates the record, with its photos and links, and deletes the stored draft, in one transaction.
 * A record that was deleted meanwhile is created again from the draft.
 */
export function saveRecordDraft(services: PhotoServices, draft: RecordDraft): Result<void, SaveRecordError> {
  const savedAt = services.system.getCurrentTime().toISOString();
  return runInTransaction(services, (transaction) => applyRecordDraft(transaction, draft, savedAt))
    .andThen((applied) => applied)
    .andTee(() => void processPendingFileDeletions(services));
}

/** Writes nothing when it returns an error. */
function applyRecordDraft(
  transaction: Database,
  draft: RecordDraft,
  savedAt: Timestamp,
): Result<void, RejectionError> {
  const draftKey = getRecordDraftKey(draft.target);
  const { photos: addedPhotos, pendingCaptureCount } = loadDraftPhotos(transaction, draftKey);
  if (pendingCaptureCount > 0) return err({ type: 'photosInProgress' });

  const { recordId, residenceId, form } = refreshRecordDraft(transaction, draft);
  const savedRecord = getRecord(transaction, recordId);
  const savedPhotoIds = savedRecord?.photos.map((photo) => photo.id) ?? [];
  const removedPhotoIds = savedPhotoIds.filter((photoId) => form.removedPhotoIds.includes(photoId));
  const photoCount = savedPhotoIds.length - removedPhotoIds.length + addedPhotos.length;

  return parseRecordForm(form, photoCount).map((fields) => {
    const createdAt = savedRecord?.createdAt ?? savedAt;
    const record = { ...fields, id: recordId, residenceId, createdAt, updatedAt: savedAt };
    if (savedRecord === null) insertRecord(transaction, record);
    else updateRecord(transaction, record);
    moveDraftPhotosToRecord(transaction, addedPhotos, recordId);
    for (const { photoId, replacementId } of form.photoReplacements)
      transferPhotoPosition(transaction, photoId, replacementId);
    deletePhotos(transaction, removedPhotoIds);
    setRecordLinks(transaction, recordId, form.earlierRecordIds);
    deleteDraft(transaction, draftKey);
  });
}
