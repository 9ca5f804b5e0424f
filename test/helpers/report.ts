import fc from 'fast-check';

import type { RecordWithPhotos } from '@/domain/condition-record';
import { canLinkRecords } from '@/domain/record-link';
import type { Room } from '@/domain/room';
import { TIME_POINTS } from '@/domain/time-point';
import { generateReport } from '@/report/generate-report';
import type { ReportFile } from '@/report/report-files';
import type { ReportSource } from '@/report/report-model';
import type { ReportSelection } from '@/report/report-selection';

import type { FakeDevice } from '../fakes/fake-device';
import { addResidence } from './builders';
import { inspectPdf, type PrintedPdf } from './pdf';
import type { ResidenceFixture } from './residence-fixture';
import { createTestServices, type TestServices } from './test-services';
import { createUnstoredRecord } from './unstored-records';

export type ReportFixture = ResidenceFixture & { selection: ReportSelection };

/** Creates a residence without records. `selection` covers all of it, in English, with the comparison. */
export async function createReportFixture(
  options: { residenceName?: string; device?: FakeDevice } = {},
): Promise<ReportFixture> {
  const { device, services } = await createTestServices(options.device);
  device.system.setCurrentTime('2027-04-12T10:00:00');
  const { residence, rooms } = addResidence(services, { name: options.residenceName ?? 'Test Flat' });
  const roomIds = [...Object.values(rooms).map((room) => room.id), null];
  const selection = { ...WHOLE_SELECTION, residenceId: residence.id, roomIds };
  return { device, services, residence, rooms, selection };
}

export async function printReport(
  { device, services, selection }: TestServices & { selection: ReportSelection },
  selectionChanges: Partial<ReportSelection> = {},
): Promise<PrintedPdf & { file: ReportFile }> {
  const file = (await generateReport(services, { ...selection, ...selectionChanges }))._unsafeUnwrap();
  return { ...(await inspectPdf(device.fileStorage.readFile(file.uri))), file };
}

const TIMESTAMP = '2023-03-28T01:42:00.000Z';
const ROOMS: Room[] = (['living', 'kitchen', 'bath'] as const).map((kind, sortOrder) => ({
  id: kind,
  residenceId: 'residence',
  name: null,
  kind,
  sortOrder,
}));

/** Selects everything in a source from `createReportSource`. */
export const WHOLE_SELECTION: ReportSelection = {
  residenceId: 'residence',
  timePoints: TIME_POINTS,
  roomIds: [...ROOMS.map((room) => room.id), null],
  language: 'en',
  hasComparison: true,
};

/** Each link is a record's ID and the earlier record's ID. */
export function createReportSource(
  records: RecordWithPhotos[],
  links: [string, string][] = [],
): ReportSource {
  return {
    residence: {
      id: 'residence',
      name: 'Test Flat',
      moveInDate: null,
      moveOutDate: null,
      selectedTimePoint: 'moveIn',
      createdAt: TIMESTAMP,
    },
    rooms: ROOMS,
    hasWholeHomeRecords: records.some((record) => record.roomId === null),
    records,
    links: links.map(([recordId, earlierRecordId]) => ({ recordId, earlierRecordId })),
    exportedOn: '2027-04-12',
  };
}

const sideArbitrary = fc.integer({ min: 400, max: 2400 });
const recordArbitrary = fc.record({
  roomId: fc.constantFrom(...WHOLE_SELECTION.roomIds),
  timePoint: fc.constantFrom(...TIME_POINTS),
  memo: fc.oneof(
    fc.string(),
    fc.string({ unit: fc.constantFrom(...'床キズ。 Wi\n😀'), maxLength: 2000, size: 'max' }),
  ),
  claimAmountYen: fc.option(fc.nat(9_999_999)),
  photos: fc.array(fc.record({ width: sideArbitrary, height: sideArbitrary }), { maxLength: 20 }),
});

/** Generates up to 30 records with valid links. */
export const reportSourceArbitrary: fc.Arbitrary<ReportSource> = fc
  .array(fc.tuple(recordArbitrary, fc.array(fc.nat(), { maxLength: 3 })), { maxLength: 30, size: 'max' })
  .map((entries) => {
    const records = entries.map(([fields], index) => createUnstoredRecord(`record${index}`, fields));
    const links = records.flatMap((record, index) => {
      const candidates = records.filter((candidate) => canLinkRecords(record, candidate));
      const choices = entries[index]?.[1].slice(0, record.timePoint === 'preMoveOut' ? 1 : undefined) ?? [];
      const earlierRecords = new Set(
        choices.flatMap((choice) => candidates[choice % candidates.length] ?? []),
      );
      return [...earlierRecords].map(({ id }): [string, string] => [record.id, id]);
    });
    return createReportSource(records, links);
  });

export const reportSelectionArbitrary: fc.Arbitrary<ReportSelection> = fc.record({
  residenceId: fc.constant('residence'),
  timePoints: fc.shuffledSubarray([...TIME_POINTS], { minLength: 1 }),
  roomIds: fc.shuffledSubarray([...WHOLE_SELECTION.roomIds], { minLength: 1 }),
  language: fc.constantFrom('ja', 'en'),
  hasComparison: fc.boolean(),
});
