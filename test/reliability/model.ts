import { sql } from 'drizzle-orm';

import { MAX_PHOTOS_PER_RECORD } from '@/domain/condition-record';
import type { LocalDateTime, Timestamp } from '@/domain/date-time';
import type { RoomKind } from '@/domain/room';
import { TIME_POINTS, type TimePoint } from '@/domain/time-point';
import type { Database } from '@/services/database-driver';

// The app generates the IDs, so the model identifies a residence and a record by its creation time, and a photo by
// its capture time. Every operation runs at a time of its own.

export type ModelLocation = { residenceKey: Timestamp; roomKind: RoomKind | null; timePoint: TimePoint };
export type ModelPhoto = { takenAt: LocalDateTime; fileUri: string };
export type ModelRecord = ModelLocation & {
  key: Timestamp;
  memo: string;
  photos: ModelPhoto[];
  earlierRecordKey: Timestamp | null;
};

/** What the user has saved. Both arrays are sorted by key. */
export type Model = { residenceKeys: Timestamp[]; records: ModelRecord[] };

export const EMPTY_MODEL: Model = { residenceKeys: [], records: [] };

/** Reads the database with SQL of its own, so that a fault in the app's queries cannot hide a fault in its writes. */
export function readModel(database: Database): Model {
  const residenceKeys = database.values<[string]>(sql`SELECT created_at FROM residences ORDER BY 1`).flat();
  const records = database.all<Omit<ModelRecord, 'photos'> & { photos: string }>(sql`
    SELECT record.created_at AS key, residence.created_at AS residenceKey, room.kind AS roomKind,
      record.time_point AS timePoint, record.memo, earlier_record.created_at AS earlierRecordKey,
      (SELECT json_group_array(json_object('takenAt', taken_at, 'fileUri', file_uri) ORDER BY sort_order)
        FROM photos WHERE record_id = record.id) AS photos
    FROM records record
    LEFT JOIN residences residence ON residence.id = record.residence_id
    LEFT JOIN rooms room ON room.id = record.room_id AND room.residence_id = record.residence_id
    LEFT JOIN record_links link ON link.record_id = record.id
    LEFT JOIN records earlier_record ON earlier_record.id = link.earlier_record_id
    ORDER BY 1`);
  return {
    residenceKeys: [...residenceKeys],
    records: Array.from(records, (row) => ({ ...row, photos: JSON.parse(row.photos) as ModelPhoto[] })),
  };
}

export function canLink(record: ModelLocation, earlierRecord: ModelLocation): boolean {
  return (
    record.residenceKey === earlierRecord.residenceKey &&
    record.roomKind === earlierRecord.roomKind &&
    TIME_POINTS.indexOf(earlierRecord.timePoint) < TIME_POINTS.indexOf(record.timePoint)
  );
}

/** Sorts the rows and removes the links that no longer hold. */
export function createModel(residenceKeys: Timestamp[], records: ModelRecord[]): Model {
  const isLinked = (record: ModelRecord): boolean =>
    records.some((other) => other.key === record.earlierRecordKey && canLink(record, other));
  return {
    residenceKeys: [...new Set(residenceKeys)].sort(),
    records: records
      .map((record) => (isLinked(record) ? record : { ...record, earlierRecordKey: null }))
      .sort((first, second) => (first.key < second.key ? -1 : 1)),
  };
}

/** Adds `record`, or replaces the record with its key. */
export function putRecord({ residenceKeys, records }: Model, record: ModelRecord): Model {
  return createModel(residenceKeys, [...records.filter(({ key }) => key !== record.key), record]);
}

/** A restore adds the missing residences, records, photos and links, and changes nothing else. */
export function mergeModels(stored: Model, backup: Model): Model {
  const mergedRecords = stored.records.map((record) => {
    const backupRecord = backup.records.find(({ key }) => key === record.key) ?? record;
    const missingPhotos = backupRecord.photos.filter(
      (photo) => !record.photos.some(({ takenAt }) => takenAt === photo.takenAt),
    );
    return {
      ...record,
      photos: [...record.photos, ...missingPhotos].slice(0, MAX_PHOTOS_PER_RECORD),
      earlierRecordKey: record.earlierRecordKey ?? backupRecord.earlierRecordKey,
    };
  });
  const missingRecords = backup.records.filter(
    (record) => !stored.records.some(({ key }) => key === record.key),
  );
  return createModel(
    [...stored.residenceKeys, ...backup.residenceKeys],
    [...mergedRecords, ...missingRecords],
  );
}
