import { createBlankRecord, type RecordWithPhotos } from '@/domain/condition-record';
import type { Photo } from '@/domain/photo';
import type { RecordLink } from '@/domain/record-link';

const TIMESTAMP = '2023-03-28T01:42:00.000Z';

type UnstoredRecordFields = Partial<Omit<RecordWithPhotos, 'photos'>> & { photos?: Partial<Photo>[] };

/** Returns a move-in record of the living room, with no database row. Its photos' IDs are `<id>-1`, `<id>-2`. */
export function createUnstoredRecord(
  id: string,
  { photos = [{}], ...fields }: UnstoredRecordFields = {},
): RecordWithPhotos {
  return {
    ...createBlankRecord(id, { residenceId: 'residence', roomId: 'living', timePoint: 'moveIn' }, TIMESTAMP),
    ...fields,
    photos: photos.map((photo, sortOrder) => ({
      id: `${id}-${sortOrder + 1}`,
      recordId: id,
      fileUri: `photos/${id}-${sortOrder + 1}.jpg`,
      width: 400,
      height: 300,
      takenAt: null,
      utcOffsetMinutes: null,
      captureSource: 'library',
      importedAt: TIMESTAMP,
      markers: [],
      sortOrder,
      referencePhotoId: null,
      isRetakeSkipped: false,
      ...photo,
    })),
  };
}

export function createLink(record: { id: string }, earlierRecord: { id: string }): RecordLink {
  return { recordId: record.id, earlierRecordId: earlierRecord.id };
}
