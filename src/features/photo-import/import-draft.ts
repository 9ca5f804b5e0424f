import { err, type Result } from 'neverthrow';

import { deleteDraft, listDraftPhotos, moveDraftPhotosToRecord, upsertDraft } from '@/database/drafts';
import { listDuplicateDraftPhotoIds } from '@/database/duplicate-photos';
import { insertRecord } from '@/database/records';
import { listRooms } from '@/database/rooms';
import { runInTransaction, type DatabaseError } from '@/database/transaction';
import { createBlankRecord, type RecordLocation } from '@/domain/condition-record';
import { getImportDraftKey } from '@/domain/draft-key';
import type { DraftPhoto } from '@/domain/photo';
import { MAX_IMPORT_PHOTO_COUNT, sortByCaptureTime, splitIntoRecords } from '@/domain/photo-import';
import type { Room } from '@/domain/room';
import { pickPhotosIntoDraft, type PickOptions } from '@/photos/pick-photos';
import type { Database } from '@/services/database-driver';
import type { Services } from '@/services/services';

/** The photos that are imported but not yet assigned to a room. */
export type ImportDraft = { photos: DraftPhoto[]; duplicatePhotoIds: string[]; rooms: Room[] };

export function loadImportDraft({ database }: Services, residenceId: string): ImportDraft {
  const draftKey = getImportDraftKey(residenceId);
  return {
    photos: sortByCaptureTime(listDraftPhotos(database, draftKey)),
    duplicatePhotoIds: listDuplicateDraftPhotoIds(database, draftKey, residenceId),
    rooms: listRooms(database, residenceId),
  };
}

export async function pickImportPhotos(
  services: Services,
  residenceId: string,
  options: Pick<PickOptions, 'onProgress' | 'signal'>,
): ReturnType<typeof pickPhotosIntoDraft> {
  const draftKey = getImportDraftKey(residenceId);
  const updatedAt = services.system.getCurrentTime().toISOString();
  const storedCount = runInTransaction(services, (transaction) => {
    upsertDraft(transaction, { key: draftKey, residenceId, content: {}, updatedAt });
    return listDraftPhotos(transaction, draftKey).length;
  });
  if (storedCount.isErr()) return err(storedCount.error);

  const selectionLimit = MAX_IMPORT_PHOTO_COUNT - storedCount.value;
  const picked = await pickPhotosIntoDraft(services, { ...options, draftKey, selectionLimit });
  // A failure is ignored, because an empty draft is never shown.
  runInTransaction(services, (transaction) => deleteDraftIfEmpty(transaction, draftKey));
  return picked;
}

/**
 * Creates Photo-only records at `location` from `photoIds` and returns the number of assigned photos.
 * An emptied draft is kept, because the picker can still be delivering photos to it.
 */
export function assignImportPhotos(
  services: Services,
  location: RecordLocation,
  photoIds: ReadonlySet<string>,
): Result<number, DatabaseError> {
  const draftKey = getImportDraftKey(location.residenceId);
  const nowMs = services.system.getCurrentTime().getTime();
  return runInTransaction(services, (transaction) => {
    const photos = listDraftPhotos(transaction, draftKey).filter(({ id }) => photoIds.has(id));
    for (const [index, recordPhotos] of splitIntoRecords(photos).entries()) {
      // Records are listed by createdAt, so distinct values keep them in capture order.
      const record = createBlankRecord(
        services.system.createId(),
        location,
        new Date(nowMs + index).toISOString(),
      );
      insertRecord(transaction, record);
      moveDraftPhotosToRecord(transaction, recordPhotos, record.id);
    }
    return photos.length;
  });
}

function deleteDraftIfEmpty(transaction: Database, draftKey: string): void {
  if (listDraftPhotos(transaction, draftKey).length === 0) deleteDraft(transaction, draftKey);
}
