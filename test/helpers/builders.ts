import { insertRecord } from '@/database/records';
import { photos, recordLinks } from '@/database/schema';
import { createBlankRecord, type ConditionRecord, type RecordWithPhotos } from '@/domain/condition-record';
import type { Timestamp } from '@/domain/date-time';
import type { Photo } from '@/domain/photo';
import { getPhotoFileUri } from '@/domain/photo-file';
import type { Residence } from '@/domain/residence';
import { DEFAULT_ROOM_KINDS, type Room } from '@/domain/room';
import type { Services } from '@/services/services';

import { seedPhotoFiles, seedResidence } from '../fakes/seed-data';
import { calculateSha256 } from './fake-device';
import { createJpeg } from './jpeg';

type BuilderServices = Pick<Services, 'database' | 'fileStorage' | 'system'>;

type DefaultRooms = Record<(typeof DEFAULT_ROOM_KINDS)[number], Room>;

/** Photos with equal `seed` and size share one file. `bytes` replaces the generated JPEG. */
export type PhotoFields = Partial<Photo> & { seed?: number; bytes?: Uint8Array };

export type RecordFields = Partial<ConditionRecord> & { photos?: PhotoFields[] };

const lastTimestampMsBySystem = new WeakMap<object, number>();

/** Strictly increasing, so that rows sort in the order in which a test added them. */
function createTimestamp({ system }: BuilderServices): Timestamp {
  const timestampMs = Math.max(
    system.getCurrentTime().getTime(),
    (lastTimestampMsBySystem.get(system) ?? 0) + 1,
  );
  lastTimestampMsBySystem.set(system, timestampMs);
  return new Date(timestampMs).toISOString();
}

/** Adds "Test Flat" with the eight default rooms, and makes it the active residence. */
export function addResidence(
  services: BuilderServices,
  fields: Partial<Residence> = {},
): { residence: Residence; rooms: DefaultRooms } {
  const residence: Residence = {
    id: services.system.createId(),
    name: 'Test Flat',
    moveInDate: null,
    moveOutDate: null,
    selectedTimePoint: 'moveIn',
    createdAt: createTimestamp(services),
    ...fields,
  };
  const rooms = DEFAULT_ROOM_KINDS.map((kind, sortOrder): Room => ({
    id: services.system.createId(),
    residenceId: residence.id,
    name: null,
    kind,
    sortOrder,
  }));
  seedResidence(services.database, residence, rooms);
  return { residence, rooms: Object.fromEntries(rooms.map((room) => [room.kind, room])) as DefaultRooms };
}

/** Adds a Photo-only move-in record with one photo to a room, or to Whole home when `parent` is a residence. */
export function addRecord(
  services: BuilderServices,
  parent: Room | Residence,
  { photos: photoFields = [{}], ...fields }: RecordFields = {},
): RecordWithPhotos {
  const location =
    'residenceId' in parent
      ? { residenceId: parent.residenceId, roomId: parent.id }
      : { residenceId: parent.id, roomId: null };
  const record = {
    ...createBlankRecord(
      services.system.createId(),
      { ...location, timePoint: 'moveIn' },
      createTimestamp(services),
    ),
    ...fields,
  };
  insertRecord(services.database, record);
  return {
    ...record,
    photos: photoFields.map((photo, sortOrder) => addPhoto(services, record, { sortOrder, ...photo })),
  };
}

/** Links two records and nothing else. A retake also needs `referencePhotoId` on its photo. */
export function addLink(
  services: BuilderServices,
  record: ConditionRecord,
  earlierRecord: ConditionRecord,
): void {
  services.database
    .insert(recordLinks)
    .values({ recordId: record.id, earlierRecordId: earlierRecord.id })
    .run();
}

function addPhoto(services: BuilderServices, record: ConditionRecord, photoFields: PhotoFields): Photo {
  const {
    width = 160,
    height = 120,
    seed,
    bytes = createJpeg({ width, height, seed }),
    ...fields
  } = photoFields;
  const photo: Photo = {
    id: services.system.createId(),
    recordId: record.id,
    fileUri: getPhotoFileUri(calculateSha256(bytes)),
    width,
    height,
    takenAt: '2023-03-28T10:42:00',
    utcOffsetMinutes: 540,
    captureSource: 'camera',
    importedAt: record.createdAt,
    markers: [],
    sortOrder: 0,
    referencePhotoId: null,
    isRetakeSkipped: false,
    ...fields,
  };
  seedPhotoFiles(services.fileStorage, photo.fileUri, { full: bytes, preview: bytes });
  services.database.insert(photos).values(photo).run();
  return photo;
}
