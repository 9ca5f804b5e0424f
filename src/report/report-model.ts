import { sumClaimAmounts } from '@/domain/claim-amount';
import { isBillDocument, type RecordWithPhotos } from '@/domain/condition-record';
import { indexById } from '@/domain/data-set';
import type { LocalDate } from '@/domain/date-time';
import { groupBy } from '@/domain/group-by';
import type { Photo } from '@/domain/photo';
import { collectEarlierRecordIds, type RecordLink } from '@/domain/record-link';
import type { Residence } from '@/domain/residence';
import type { Room } from '@/domain/room';
import { TIME_POINTS, type TimePoint } from '@/domain/time-point';

import type { ReportSelection } from './report-selection';

export type ReportSource = {
  residence: Residence;
  /** All rooms of the residence, in display order. */
  rooms: Room[];
  hasWholeHomeRecords: boolean;
  /** Oldest first. Records outside the selection are ignored. */
  records: RecordWithPhotos[];
  /** All links of the residence: a charge can reach a move-in record through an unselected record. */
  links: RecordLink[];
  exportedOn: LocalDate;
};

export type ReportPhoto = Photo & {
  /** `3-2` is the second photo of record 3. */
  label: string;
};

export type ReportRecord = Omit<RecordWithPhotos, 'photos'> & {
  /** Counts from 1 in the order of the sections. */
  number: number;
  /** Null is Whole home. */
  room: Room | null;
  photos: ReportPhoto[];
  /** The selected records that this one covers, and those that cover it, in the order of their numbers. */
  earlierRecords: ReportRecord[];
  laterRecords: ReportRecord[];
};

export type ReportSection = { timePoint: TimePoint; records: ReportRecord[]; claimTotalYen: number | null };

export type ReportModel = {
  residence: Residence;
  exportedOn: LocalDate;
  /** Null is Whole home, which comes last. */
  rooms: (Room | null)[];
  omittedRooms: (Room | null)[];
  /** One per selected time point, with or without records. */
  sections: ReportSection[];
  records: ReportRecord[];
  /** In the order of entry, which is the order of the printed bill. */
  billLines: ReportRecord[];
  hasComparison: boolean;
};

export function buildReportModel(source: ReportSource, selection: ReportSelection): ReportModel {
  const allRooms = source.hasWholeHomeRecords ? [...source.rooms, null] : source.rooms;
  const isRoomSelected = (room: Room | null): boolean => selection.roomIds.includes(room?.id ?? null);
  const rooms = allRooms.filter(isRoomSelected);
  const timePoints = TIME_POINTS.filter((timePoint) => selection.timePoints.includes(timePoint));

  const records = numberRecords(source.records, timePoints, rooms);
  const recordsById = indexById(records);
  connectRecords(recordsById, source.links);

  return {
    residence: source.residence,
    exportedOn: source.exportedOn,
    rooms,
    omittedRooms: allRooms.filter((room) => !isRoomSelected(room)),
    sections: timePoints.map((timePoint) => createSection(timePoint, records)),
    records,
    billLines: source.records.flatMap(({ id }) => recordsById.get(id) ?? []).filter(isBillLine),
    hasComparison: selection.hasComparison,
  };
}

export function countPhotos(records: readonly ReportRecord[]): number {
  return records.reduce((photoCount, record) => photoCount + record.photos.length, 0);
}

export function filterByTimePoint(records: readonly ReportRecord[], timePoint: TimePoint): ReportRecord[] {
  return records.filter((record) => record.timePoint === timePoint);
}

function numberRecords(
  records: readonly RecordWithPhotos[],
  timePoints: readonly TimePoint[],
  rooms: readonly (Room | null)[],
): ReportRecord[] {
  // The bill's pages come last, so that they do not separate its lines.
  const orderedRecords = [
    ...records.filter((record) => !isBillDocument(record)),
    ...records.filter(isBillDocument),
  ];
  const recordsByRoomId = groupBy(orderedRecords, (record) => record.roomId);
  return timePoints
    .flatMap((timePoint) =>
      rooms.flatMap((room) =>
        (recordsByRoomId.get(room?.id ?? null) ?? [])
          .filter((record) => record.timePoint === timePoint)
          .map((record) => ({ record, room })),
      ),
    )
    .map(({ record, room }, recordIndex) => ({
      ...record,
      number: recordIndex + 1,
      room,
      photos: record.photos.map((photo, photoIndex) => ({
        ...photo,
        label: `${recordIndex + 1}-${photoIndex + 1}`,
      })),
      earlierRecords: [],
      laterRecords: [],
    }));
}

/** Fills `earlierRecords` and `laterRecords`. A link to a record that is not in `recordsById` is dropped. */
function connectRecords(recordsById: ReadonlyMap<string, ReportRecord>, links: readonly RecordLink[]): void {
  const linksByRecordId = groupBy(links, (link) => link.recordId);
  for (const record of recordsById.values()) {
    record.earlierRecords = collectEarlierRecordIds(record.id, linksByRecordId)
      .flatMap((recordId) => recordsById.get(recordId) ?? [])
      .sort((first, second) => first.number - second.number);
    for (const earlierRecord of record.earlierRecords) earlierRecord.laterRecords.push(record);
  }
}

function createSection(timePoint: TimePoint, allRecords: readonly ReportRecord[]): ReportSection {
  const records = filterByTimePoint(allRecords, timePoint);
  return {
    timePoint,
    records,
    claimTotalYen: sumClaimAmounts(records.map((record) => record.claimAmountYen)),
  };
}

function isBillLine(record: ReportRecord): boolean {
  return (
    record.timePoint === 'postBilling' && (record.claimItemName !== null || record.claimAmountYen !== null)
  );
}
