import fc from 'fast-check';

import { MAX_CLAIM_AMOUNT_YEN } from '@/domain/claim-amount';
import { SEVERITIES, SYMPTOMS, type ConditionRecord } from '@/domain/condition-record';
import type { DataSet } from '@/domain/data-set';
import { CAPTURE_SOURCES, type Photo } from '@/domain/photo';
import { getPhotoFileUri } from '@/domain/photo-file';
import { canLinkRecords } from '@/domain/record-link';
import { ROOM_KINDS } from '@/domain/room';
import { ROOM_PARTS } from '@/domain/room-part';
import { TIME_POINTS } from '@/domain/time-point';

import { calculateSha256 } from '../helpers/fake-device';

/** Rows, and the content of each photo file keyed by its `fileUri`. */
export type GeneratedData = { dataSet: DataSet; files: Map<string, Uint8Array> };

const timestamp = fc
  .date({ min: new Date('1990-01-01'), max: new Date('2090-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const localDate = timestamp.map((text) => text.slice(0, 10));
const textUnit = fc.oneof(
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  fc.constantFrom('"', "'", '\\', '\n', '\r\n', '=', '<script>', '床', 'ｷｽﾞ', '😀', '\u2028'),
);
const name = fc.string({ unit: textUnit, minLength: 1 });
const fraction = fc.double({ min: Number.MIN_VALUE, max: 1, noNaN: true });

const photoArbitrary = fc.record({
  // Backup never decodes a photo, so any bytes serve. The constant makes some photos share a file.
  bytes: fc.oneof(
    fc.uint8Array({ minLength: 1, maxLength: 500, size: 'max' }),
    fc.constant(new Uint8Array([1])),
  ),
  width: fc.integer({ min: 1, max: 2400 }),
  height: fc.integer({ min: 1, max: 2400 }),
  takenAt: fc.option(timestamp.map((text) => text.slice(0, 19))),
  utcOffsetMinutes: fc.option(fc.integer({ min: -720, max: 840 })),
  captureSource: fc.constantFrom(...CAPTURE_SOURCES),
  importedAt: timestamp,
  markers: fc.array(fc.record({ x: fraction, y: fraction, radius: fraction }), { maxLength: 3 }),
  isRetakeSkipped: fc.boolean(),
});

const recordArbitrary = fc.record({
  /** An index past the last room means Whole home. */
  roomIndex: fc.nat(2),
  linkCount: fc.nat(3),
  photos: fc.array(photoArbitrary, { maxLength: 4 }),
  timePoint: fc.constantFrom(...TIME_POINTS),
  roomPart: fc.option(fc.constantFrom(...ROOM_PARTS)),
  symptom: fc.option(fc.constantFrom(...SYMPTOMS)),
  severity: fc.option(fc.constantFrom(...SEVERITIES)),
  memo: fc.string({ unit: textUnit, maxLength: 40 }),
  claimAmountYen: fc.option(fc.integer({ min: 0, max: MAX_CLAIM_AMOUNT_YEN })),
  claimItemName: fc.option(name),
  billedOn: fc.option(localDate),
  createdAt: timestamp,
  updatedAt: timestamp,
});

const residenceArbitrary = fc.record({
  rooms: fc.array(fc.record({ name: fc.option(name), kind: fc.constantFrom(...ROOM_KINDS) }), {
    maxLength: 4,
  }),
  records: fc.array(recordArbitrary, { maxLength: 12 }),
  name,
  moveInDate: fc.option(localDate),
  moveOutDate: fc.option(localDate),
  selectedTimePoint: fc.constantFrom(...TIME_POINTS),
  createdAt: timestamp,
});

type GetValue<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Any data that the app can hold: every field varies, and links and reference photos obey their rules. */
export const dataArbitrary: fc.Arbitrary<GeneratedData> = fc
  .array(residenceArbitrary, { minLength: 1, maxLength: 3 })
  .map(assembleData);

/** Returns `recordCount` records with `photosPerRecord` distinct photos each. */
export function sampleData(recordCount: number, photosPerRecord: number): GeneratedData {
  const records = fc
    .sample(recordArbitrary, { numRuns: recordCount, seed: 1 })
    .map((record, recordIndex) => ({
      ...record,
      photos: fc
        .sample(photoArbitrary, { numRuns: photosPerRecord, seed: recordIndex })
        .map((photo, photoIndex) => ({
          ...photo,
          bytes: new TextEncoder().encode(`${recordIndex}/${photoIndex}`),
        })),
    }));
  return assembleData(
    fc.sample(residenceArbitrary, { numRuns: 1, seed: 1 }).map((residence) => ({ ...residence, records })),
  );
}

function assembleData(residences: GetValue<typeof residenceArbitrary>[]): GeneratedData {
  const data: GeneratedData = {
    dataSet: { residences: [], rooms: [], records: [], recordLinks: [], photos: [] },
    files: new Map(),
  };
  for (const [residenceIndex, { rooms: roomFields, records, ...fields }] of residences.entries()) {
    const residenceId = `residence-${residenceIndex}`;
    const rooms = roomFields.map((room, sortOrder) => ({
      ...room,
      id: `${residenceId}-room-${sortOrder}`,
      residenceId,
      sortOrder,
    }));
    data.dataSet.residences.push({ ...fields, id: residenceId });
    data.dataSet.rooms.push(...rooms);
    for (const { roomIndex, linkCount, photos, ...recordFields } of records) {
      const id = `record-${data.dataSet.records.length}`;
      addRecord(
        data,
        { ...recordFields, id, residenceId, roomId: rooms[roomIndex]?.id ?? null },
        linkCount,
        photos,
      );
    }
  }
  return data;
}

function addRecord(
  { dataSet, files }: GeneratedData,
  record: ConditionRecord,
  linkCount: number,
  photos: GetValue<typeof photoArbitrary>[],
): void {
  const earlierRecords = dataSet.records
    .filter((earlierRecord) => canLinkRecords(record, earlierRecord))
    .slice(0, record.timePoint === 'preMoveOut' ? Math.min(1, linkCount) : linkCount);
  const referencePhotos = dataSet.photos.filter(({ recordId }) => recordId === earlierRecords[0]?.id);
  dataSet.records.push(record);
  dataSet.recordLinks.push(...earlierRecords.map(({ id }) => ({ recordId: record.id, earlierRecordId: id })));
  dataSet.photos.push(
    ...photos.map(({ bytes, ...fields }, sortOrder): Photo => {
      const fileUri = getPhotoFileUri(calculateSha256(bytes));
      files.set(fileUri, bytes);
      const referencePhotoId = referencePhotos[sortOrder]?.id ?? null;
      return {
        ...fields,
        id: `${record.id}-photo-${sortOrder}`,
        recordId: record.id,
        fileUri,
        sortOrder,
        referencePhotoId,
      };
    }),
  );
}
