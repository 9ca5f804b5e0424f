import { listLinksOfRecords } from '@/database/record-links';
import { listRecords } from '@/database/records';
import { getActiveResidence } from '@/database/residences';
import { getRoom } from '@/database/rooms';
import type { RecordWithPhotos } from '@/domain/condition-record';
import { listRecordPhotos } from '@/domain/photo-comparison';
import type { Residence } from '@/domain/residence';
import type { Room } from '@/domain/room';
import { buildRoomRows, type RoomRow } from '@/domain/room-rows';
import { mapTimePoints, type TimePoint } from '@/domain/time-point';
import type { Services } from '@/services/services';

export type RoomDetail = {
  residence: Residence;
  /** Null is Whole home. */
  room: Room | null;
  rows: RoomRow<RecordWithPhotos>[];
  recordCounts: Record<TimePoint, number>;
  /** The photo at which Compare opens from the menu. Null when the room has fewer than two photos. */
  comparablePhotoId: string | null;
};

/** A null `roomId` is Whole home. Returns null when the active residence has no such room. */
export function loadRoomDetail(
  { database }: Pick<Services, 'database'>,
  roomId: string | null,
): RoomDetail | null {
  const residence = getActiveResidence(database);
  if (residence === null) return null;
  const room = roomId === null ? null : getRoom(database, roomId);
  if (roomId !== null && room?.residenceId !== residence.id) return null;

  const records = listRecords(database, { residenceId: residence.id, roomId });
  const links = listLinksOfRecords(
    database,
    records.map(({ id }) => id),
  );
  const [firstPhoto, secondPhoto] = listRecordPhotos(records);
  return {
    residence,
    room,
    rows: buildRoomRows(records, links),
    recordCounts: mapTimePoints(
      (timePoint) => records.filter((record) => record.timePoint === timePoint).length,
    ),
    comparablePhotoId: firstPhoto && secondPhoto ? firstPhoto.photo.id : null,
  };
}
