import { getDatePart, toLocalDate, type LocalDate, type Timestamp } from './date-time';
import type { Photo } from './photo';
import type { RoomPart } from './room-part';
import type { TimePoint } from './time-point';

export const MAX_MEMO_LENGTH = 2000;
export const MAX_CLAIM_ITEM_NAME_LENGTH = 60;
export const MAX_PHOTOS_PER_RECORD = 20;

export const SYMPTOMS = ['scratch', 'dirt', 'waterArea', 'fixture', 'other'] as const;
export type Symptom = (typeof SYMPTOMS)[number];

export const SEVERITIES = ['low', 'medium', 'high'] as const;
export type Severity = (typeof SEVERITIES)[number];

export type ConditionRecord = {
  id: string;
  residenceId: string;
  /** Null means Whole home. */
  roomId: string | null;
  timePoint: TimePoint;
  roomPart: RoomPart | null;
  /** Null means Photo only. */
  symptom: Symptom | null;
  severity: Severity | null;
  memo: string;
  claimAmountYen: number | null;
  claimItemName: string | null;
  billedOn: LocalDate | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
};

/** `photos` is ordered by `sortOrder`. */
export type RecordWithPhotos = ConditionRecord & { photos: Photo[] };

export type RecordLocation = Pick<ConditionRecord, 'residenceId' | 'roomId' | 'timePoint'>;

export type RecordDate = { date: LocalDate; source: 'takenAt' | 'billedOn' | 'createdAt' };

type DatedRecord = Pick<ConditionRecord, 'timePoint' | 'billedOn' | 'createdAt'> & {
  photos: readonly Pick<Photo, 'takenAt'>[];
};

/** After billing uses `billedOn`, other time points the earliest capture time; both fall back to `createdAt`. */
export function getRecordDate(record: DatedRecord): RecordDate {
  if (record.timePoint === 'postBilling') {
    if (record.billedOn !== null) return { date: record.billedOn, source: 'billedOn' };
  } else {
    const [earliestTakenAt] = record.photos.flatMap((photo) => photo.takenAt ?? []).sort();
    if (earliestTakenAt !== undefined) return { date: getDatePart(earliestTakenAt), source: 'takenAt' };
  }
  return { date: toLocalDate(new Date(record.createdAt)), source: 'createdAt' };
}

/** The pages of a bill are the photos of a Whole-home, After-billing record with no item name and no symptom. */
export function isBillDocument(
  record: Pick<ConditionRecord, 'timePoint' | 'roomId' | 'claimItemName' | 'symptom'> & {
    photos: readonly unknown[];
  },
): boolean {
  return (
    record.timePoint === 'postBilling' &&
    record.roomId === null &&
    record.claimItemName === null &&
    record.symptom === null &&
    record.photos.length > 0
  );
}

/** True when the user has typed something into the record. */
export function hasUserNotes(record: ConditionRecord): boolean {
  return record.memo !== '' || record.claimAmountYen !== null || record.claimItemName !== null;
}

/** Returns a Photo-only record, the default that asserts neither damage nor its absence. */
export function createBlankRecord(
  id: string,
  location: RecordLocation,
  createdAt: Timestamp,
): ConditionRecord {
  return {
    id,
    residenceId: location.residenceId,
    roomId: location.roomId,
    timePoint: location.timePoint,
    roomPart: null,
    symptom: null,
    severity: null,
    memo: '',
    claimAmountYen: null,
    claimItemName: null,
    billedOn: null,
    createdAt,
    updatedAt: createdAt,
  };
}
