import { createBlankRecord, type RecordWithPhotos } from '@/domain/condition-record';
import type { Photo } from '@/domain/photo';
import type { RecordLink } from '@/domain/record-link';
import type { TimePoint } from '@/domain/time-point';

const CREATED_AT = '2023-03-28T01:42:00.000Z';

/** Returns an unstored record whose photos have the IDs `<id>-1`, `<id>-2` and so on. */
export function createRecord(
  id: string,
  timePoint: TimePoint,
  photoFields: Partial<Photo>[] = [{}],
): RecordWithPhotos {
  const photos = photoFields.map((fields, index): Photo => ({
    id: `${id}-${index + 1}`,
    recordId: id,
    fileUri: 'photos/unused.jpg',
    width: 160,
    height: 120,
    takenAt: null,
    utcOffsetMinutes: null,
    captureSource: 'camera',
    importedAt: CREATED_AT,
    markers: [],
    sortOrder: index,
    referencePhotoId: null,
    isRetakeSkipped: false,
    ...fields,
  }));
  return {
    ...createBlankRecord(id, { residenceId: 'flat', roomId: 'kitchen', timePoint }, CREATED_AT),
    photos,
  };
}

export function createLink(record: { id: string }, earlierRecord: { id: string }): RecordLink {
  return { recordId: record.id, earlierRecordId: earlierRecord.id };
}
