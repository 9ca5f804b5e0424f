import { getPhoto } from '@/database/photos';
import { listLinksOfRecords } from '@/database/record-links';
import { getRecord, listRecords } from '@/database/records';
import { getRoom } from '@/database/rooms';
import type { RecordWithPhotos } from '@/domain/condition-record';
import {
  findDefaultPair,
  listRecordPhotos,
  type PhotoPair,
  type RecordPhoto,
} from '@/domain/photo-comparison';
import type { Room } from '@/domain/room';
import { groupRecordsIntoSpots, type Spot } from '@/domain/spot';
import type { Services } from '@/services/services';

export type Comparison = {
  /** Null is Whole home. */
  room: Room | null;
  roomPhotos: RecordPhoto[];
  spots: Spot<RecordWithPhotos>[];
  /** Null when the room has a single photo. */
  pair: PhotoPair | null;
};

export type ComparedPhotoIds = { firstPhotoId: string; secondPhotoId?: string };

/** Returns null when `firstPhotoId` does not exist. A `secondPhotoId` that is not another photo of its room is replaced. */
export function loadComparison(
  { database }: Pick<Services, 'database'>,
  { firstPhotoId, secondPhotoId }: ComparedPhotoIds,
): Comparison | null {
  const photo = getPhoto(database, firstPhotoId);
  const record = photo && getRecord(database, photo.recordId);
  if (photo === null || record === null) return null;

  const { residenceId, roomId } = record;
  const records = listRecords(database, { residenceId, roomId });
  const spots = groupRecordsIntoSpots(
    records,
    listLinksOfRecords(
      database,
      records.map(({ id }) => id),
    ),
  );
  const roomPhotos = listRecordPhotos(records);
  const first = { record, photo };
  const second = roomPhotos.find(
    (other) => other.photo.id === secondPhotoId && other.photo.id !== firstPhotoId,
  );
  return {
    room: roomId === null ? null : getRoom(database, roomId),
    roomPhotos,
    spots,
    pair: second ? { first, second } : findDefaultPair(first, spots),
  };
}
