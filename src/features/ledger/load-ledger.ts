import type { TFunction } from 'i18next';

import { listLedgerCounts, listLedgerRecordIds } from '@/database/ledger';
import { listLinksFromRecords } from '@/database/record-links';
import { listRecordsById } from '@/database/records';
import { listRooms } from '@/database/rooms';
import type { RecordWithPhotos } from '@/domain/condition-record';
import { indexById } from '@/domain/data-set';
import { groupBy } from '@/domain/group-by';
import type { Photo } from '@/domain/photo';
import { collectEarlierRecordIds } from '@/domain/record-link';
import { parseSearchTerms } from '@/domain/record-search';
import { sumRecordCounts, type RecordTotals } from '@/domain/record-totals';
import type { Room } from '@/domain/room';
import { mapTimePoints, type TimePoint } from '@/domain/time-point';
import { getRoomName, getSymptomName } from '@/i18n/labels';
import type { Database } from '@/services/database-driver';
import type { Services } from '@/services/services';

export const LEDGER_PAGE_SIZE = 30;

export type LedgerQuery = {
  residenceId: string;
  /** Null means every time point. */
  timePoint: TimePoint | null;
  searchText: string;
  /** The number of records to load, from the top of the list. */
  limit: number;
};

export type LedgerEntry = {
  record: RecordWithPhotos;
  /** Null is Whole home. */
  room: Room | null;
  /** The earlier records that this one covers, directly or through a link of theirs. */
  linkedCount: number;
  /** For a record with no photo of its own: a photo of a linked record. */
  linkedPhoto: Photo | null;
};

export type Ledger = {
  /** By time point, then room, then age. */
  entries: LedgerEntry[];
  /** Of every matching record, also those past `limit`. */
  totals: Record<TimePoint, RecordTotals>;
  hasMore: boolean;
  isSearching: boolean;
};

/** `t` gives the room, part and symptom names that the search matches. */
export function loadLedger(
  { database }: Pick<Services, 'database'>,
  { residenceId, timePoint, searchText, limit }: LedgerQuery,
  t: TFunction,
): Ledger {
  const rooms = listRooms(database, residenceId);
  const searchTerms = parseSearchTerms(searchText, rooms, {
    getRoomName: (room) => getRoomName(t, room),
    getPartName: (roomPart) => t(`terms.roomPart.${roomPart}`),
    getSymptomName: (symptom) => getSymptomName(t, symptom),
  });
  const filter = { residenceId, timePoint: timePoint ?? undefined, searchTerms };
  const recordCounts = listLedgerCounts(database, filter);
  const recordIds = listLedgerRecordIds(database, filter, limit);

  return {
    entries: loadEntries(database, recordIds, rooms),
    totals: mapTimePoints((candidate) =>
      sumRecordCounts(recordCounts.filter((group) => group.timePoint === candidate)),
    ),
    hasMore: sumRecordCounts(recordCounts).recordCount > limit,
    isSearching: searchTerms.length > 0,
  };
}

function loadEntries(
  database: Database,
  recordIds: readonly string[],
  rooms: readonly Room[],
): LedgerEntry[] {
  const roomsById = indexById(rooms);
  const recordsById = indexById(listRecordsById(database, recordIds));
  const records = recordIds.flatMap((id) => recordsById.get(id) ?? []);
  const linkedIdsByRecordId = loadLinkedIds(database, recordIds);
  const photoSourceIds = records.flatMap(({ id, photos }) =>
    photos.length > 0 ? [] : (linkedIdsByRecordId.get(id) ?? []),
  );
  const photoSourcesById = indexById(listRecordsById(database, photoSourceIds));

  return records.map((record) => {
    const linkedIds = linkedIdsByRecordId.get(record.id) ?? [];
    const [linkedPhoto = null] = linkedIds.flatMap((id) => photoSourcesById.get(id)?.photos ?? []);
    return {
      record,
      room: record.roomId === null ? null : (roomsById.get(record.roomId) ?? null),
      linkedCount: linkedIds.length,
      linkedPhoto: record.photos.length > 0 ? null : linkedPhoto,
    };
  });
}

function loadLinkedIds(database: Database, recordIds: readonly string[]): Map<string, string[]> {
  const directLinks = listLinksFromRecords(database, recordIds);
  const furtherLinks = listLinksFromRecords(
    database,
    directLinks.map((link) => link.earlierRecordId),
  );
  const linksByRecordId = groupBy([...directLinks, ...furtherLinks], (link) => link.recordId);
  return new Map(recordIds.map((id) => [id, collectEarlierRecordIds(id, linksByRecordId)]));
}
