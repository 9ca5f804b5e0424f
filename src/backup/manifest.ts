import { err, ok, Result } from 'neverthrow';
import { z } from 'zod/v3';

import { MAX_CLAIM_AMOUNT_YEN } from '@/domain/claim-amount';
import { SEVERITIES, SYMPTOMS } from '@/domain/condition-record';
import { getLinkKey, indexById, type DataSet } from '@/domain/data-set';
import type { Timestamp } from '@/domain/date-time';
import { CAPTURE_SOURCES } from '@/domain/photo';
import { PHOTO_FILE_URI_PATTERN } from '@/domain/photo-file';
import { ROOM_KINDS } from '@/domain/room';
import { ROOM_PARTS } from '@/domain/room-part';
import { TIME_POINTS } from '@/domain/time-point';

export const MANIFEST_FILE_NAME = 'backup.json';
export const FORMAT_NAME = 'rental-photo-log';
export const FORMAT_VERSION = 1;

/** The content of `backup.json`. */
export type Manifest = DataSet & {
  format: typeof FORMAT_NAME;
  formatVersion: typeof FORMAT_VERSION;
  appVersion: string;
  createdAt: Timestamp;
  activeResidenceId: string | null;
};

export type ManifestError =
  | { type: 'notBackup' | 'newerFormat' | 'unsafePath' }
  /** `path` locates the first invalid value, for example `records[3].timePoint`. */
  | { type: 'invalidManifest'; path: string };

const idSchema = z.string().regex(/^[\w.:-]{1,100}$/);
const integerSchema = z.number().int().safe();
const fractionSchema = z.number().finite();
const timestampSchema = z.string().datetime();
const localDateSchema = z.string().date();
// The length excludes the `Z` suffix, which `local` still accepts.
const localDateTimeSchema = z.string().datetime({ local: true, precision: 0 }).length(19);

// Text lengths and the photo count of a record are editor rules. The database has no such limits, nor has a backup.
const residenceSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  moveInDate: localDateSchema.nullable(),
  moveOutDate: localDateSchema.nullable(),
  selectedTimePoint: z.enum(TIME_POINTS),
  createdAt: timestampSchema,
});

const roomSchema = z.object({
  id: idSchema,
  residenceId: idSchema,
  name: z.string().min(1).nullable(),
  kind: z.enum(ROOM_KINDS),
  sortOrder: integerSchema,
});

const recordSchema = z.object({
  id: idSchema,
  residenceId: idSchema,
  roomId: idSchema.nullable(),
  timePoint: z.enum(TIME_POINTS),
  roomPart: z.enum(ROOM_PARTS).nullable(),
  symptom: z.enum(SYMPTOMS).nullable(),
  severity: z.enum(SEVERITIES).nullable(),
  memo: z.string(),
  claimAmountYen: integerSchema.min(0).max(MAX_CLAIM_AMOUNT_YEN).nullable(),
  claimItemName: z.string().nullable(),
  billedOn: localDateSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const photoSchema = z.object({
  id: idSchema,
  recordId: idSchema,
  fileUri: z.string().regex(PHOTO_FILE_URI_PATTERN),
  width: integerSchema.positive(),
  height: integerSchema.positive(),
  takenAt: localDateTimeSchema.nullable(),
  utcOffsetMinutes: integerSchema.nullable(),
  captureSource: z.enum(CAPTURE_SOURCES),
  importedAt: timestampSchema,
  markers: z.array(z.object({ x: fractionSchema, y: fractionSchema, radius: fractionSchema.nonnegative() })),
  sortOrder: integerSchema,
  referencePhotoId: idSchema.nullable(),
  isRetakeSkipped: z.boolean(),
});

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), formatVersion: integerSchema });

const manifestSchema: z.ZodType<Manifest> = headerSchema.extend({
  formatVersion: z.literal(FORMAT_VERSION),
  appVersion: z.string(),
  createdAt: timestampSchema,
  activeResidenceId: idSchema.nullable(),
  residences: z.array(residenceSchema),
  rooms: z.array(roomSchema),
  records: z.array(recordSchema),
  recordLinks: z.array(z.object({ recordId: idSchema, earlierRecordId: idSchema })),
  photos: z.array(photoSchema),
});

const parseJson = Result.fromThrowable((text: string): unknown => JSON.parse(text));

export function parseManifest(text: string): Result<Manifest, ManifestError> {
  // `trim` also removes the byte order mark that a Windows editor adds.
  const json = parseJson(text.trim());
  if (json.isErr()) return err({ type: 'invalidManifest', path: MANIFEST_FILE_NAME });

  // The version is read first, because a newer format need not match `manifestSchema`.
  const header = headerSchema.safeParse(json.value);
  if (!header.success) return err({ type: 'notBackup' });
  if (header.data.formatVersion > FORMAT_VERSION) return err({ type: 'newerFormat' });

  const manifest = manifestSchema.safeParse(json.value);
  if (!manifest.success) return err(toManifestError(manifest.error));

  const path = findDuplicateKey(manifest.data) ?? findDanglingReference(manifest.data);
  return path === null ? ok(manifest.data) : err({ type: 'invalidManifest', path });
}

function toManifestError({ issues }: z.ZodError): ManifestError {
  if (issues.some(({ code, path }) => code === 'invalid_string' && path.at(-1) === 'fileUri')) {
    return { type: 'unsafePath' };
  }
  return { type: 'invalidManifest', path: formatPath(issues[0]?.path ?? []) };
}

function formatPath(keys: (string | number)[]): string {
  const segments = keys.map((key) => (typeof key === 'number' ? `[${key}]` : `.${key}`));
  return segments.join('').replace(/^\./, '');
}

function findDuplicateKey({ residences, rooms, records, recordLinks, photos }: DataSet): string | null {
  const keysByTable = {
    residences: residences.map(({ id }) => id),
    rooms: rooms.map(({ id }) => id),
    records: records.map(({ id }) => id),
    recordLinks: recordLinks.map(getLinkKey),
    photos: photos.map(({ id }) => id),
  };
  for (const [tableName, keys] of Object.entries(keysByTable)) {
    const lastIndexByKey = new Map(keys.map((key, index) => [key, index]));
    const path = findInvalidRow(tableName, keys, (key, index) => lastIndexByKey.get(key) === index);
    if (path !== null) return path;
  }
  return null;
}

function findDanglingReference(dataSet: DataSet): string | null {
  const residences = indexById(dataSet.residences);
  const rooms = indexById(dataSet.rooms);
  const records = indexById(dataSet.records);
  const photos = indexById(dataSet.photos);
  return (
    findInvalidRow('rooms', dataSet.rooms, ({ residenceId }) => residences.has(residenceId)) ??
    findInvalidRow('records', dataSet.records, ({ residenceId, roomId }) =>
      roomId === null ? residences.has(residenceId) : rooms.get(roomId)?.residenceId === residenceId,
    ) ??
    findInvalidRow(
      'recordLinks',
      dataSet.recordLinks,
      ({ recordId, earlierRecordId }) => records.has(recordId) && records.has(earlierRecordId),
    ) ??
    findInvalidRow(
      'photos',
      dataSet.photos,
      ({ recordId, referencePhotoId }) =>
        records.has(recordId) && (referencePhotoId === null || photos.has(referencePhotoId)),
    )
  );
}

function findInvalidRow<Row>(
  tableName: string,
  rows: readonly Row[],
  isValid: (row: Row, index: number) => boolean,
): string | null {
  const invalidIndex = rows.findIndex((row, index) => !isValid(row, index));
  return invalidIndex === -1 ? null : `${tableName}[${invalidIndex}]`;
}
