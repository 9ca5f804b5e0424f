import fc from 'fast-check';

import { updateRoom } from '@/database/rooms';
import { SYMPTOMS, type ConditionRecord, type RecordWithPhotos } from '@/domain/condition-record';
import { DEFAULT_ROOM_KINDS, type Room } from '@/domain/room';
import { mapTimePoints, TIME_POINTS } from '@/domain/time-point';
import { createI18n } from '@/i18n/create-i18n';
import { getRoomName } from '@/i18n/labels';

import { addLink, addRecord, addResidence } from '../../../test/helpers/builders';
import {
  countStatements,
  createResidenceFixture,
  type ResidenceFixture,
} from '../../../test/helpers/residence-fixture';
import { LEDGER_PAGE_SIZE, loadLedger, type Ledger, type LedgerQuery } from './load-ledger';

const { t } = createI18n('ja');

function loadFixtureLedger(
  { services, residence }: ResidenceFixture,
  query: Partial<LedgerQuery> = {},
): Ledger {
  const defaultQuery = {
    residenceId: residence.id,
    timePoint: null,
    searchText: '',
    limit: LEDGER_PAGE_SIZE,
  };
  return loadLedger(services, { ...defaultQuery, ...query }, t);
}

function getRecordIds({ entries }: Ledger): string[] {
  return entries.map(({ record }) => record.id);
}

describe('search', () => {
  test.each([
    ['full-width letters', 'ｗａｌｌ', { memo: 'Wall stain' }],
    ['half-width katakana', 'ｸﾛｽ', { claimItemName: 'クロス張替え' }],
    ['% as text', '%', { memo: '50％ off' }],
    ['_ as text', '_', { memo: 'IMG_0042' }],
    ['a part', '換気扇', { roomPart: 'extractorFan' }],
    ['a symptom', 'キズ', { symptom: 'scratch' }],
    ['a room together with a memo', 'キッチン　stain', { memo: 'Stain' }],
  ] as const)('matches %s', async (_, searchText, fields) => {
    const fixture = await createResidenceFixture();
    addRecord(fixture.services, fixture.rooms.kitchen, { memo: 'Unrelated' });
    const record = addRecord(fixture.services, fixture.rooms.kitchen, fields);

    expect(getRecordIds(loadFixtureLedger(fixture, { searchText }))).toEqual([record.id]);
  });

  test('accepts a pasted text of 2,000 words', async () => {
    const fixture = await createResidenceFixture();

    expect(loadFixtureLedger(fixture, { searchText: 'word '.repeat(2000) }).entries).toEqual([]);
  });
});

describe('links', () => {
  async function createLinkedRecords(): Promise<{ fixture: ResidenceFixture; preMoveOut: RecordWithPhotos }> {
    const fixture = await createResidenceFixture();
    const { services, rooms } = fixture;
    const moveIn = addRecord(services, rooms.living);
    const preMoveOut = addRecord(services, rooms.living, { timePoint: 'preMoveOut' });
    const charge = addRecord(services, rooms.living, { timePoint: 'postBilling', photos: [] });
    addLink(services, preMoveOut, moveIn);
    addLink(services, charge, preMoveOut);
    return { fixture, preMoveOut };
  }

  test('a charge counts the move-in record behind its linked record, even when the filter hides both', async () => {
    const { fixture } = await createLinkedRecords();

    expect(loadFixtureLedger(fixture, { timePoint: 'postBilling' }).entries[0]?.linkedCount).toBe(2);
  });

  test('only a record with no photo shows the photo of its linked record', async () => {
    const { fixture, preMoveOut } = await createLinkedRecords();

    const linkedPhotos = loadFixtureLedger(fixture).entries.map(({ linkedPhoto }) => linkedPhoto);

    expect(linkedPhotos).toEqual([null, null, preMoveOut.photos[0]]);
  });

  test('the statement count does not depend on the records or their links', async () => {
    const emptyFixture = await createResidenceFixture();
    const { fixture } = await createLinkedRecords();

    expect(countStatements(fixture, () => loadFixtureLedger(fixture))).toBe(
      countStatements(emptyFixture, () => loadFixtureLedger(emptyFixture)),
    );
  });
});

describe('against a JavaScript model', () => {
  const WORDS = ['a', 'Ａ', 'b', '%', '_', '\\', "'", 'ｷ', '床', '室', '全体', '😀', ' ', '　'];
  const createText = (maxLength: number): fc.Arbitrary<string> =>
    fc.string({ unit: fc.constantFrom(...WORDS), maxLength });
  const recordArbitrary = fc.record({
    roomKind: fc.option(fc.constantFrom(...DEFAULT_ROOM_KINDS)),
    timePoint: fc.constantFrom(...TIME_POINTS),
    roomPart: fc.constantFrom(null, 'floor', 'wholeRoom'),
    symptom: fc.option(fc.constantFrom(...SYMPTOMS)),
    memo: createText(6),
    claimItemName: fc.option(createText(3)),
    claimAmountYen: fc.option(fc.nat(9_999_999), { freq: 2 }),
  });
  const queryArbitrary = fc.record({
    timePoint: fc.option(fc.constantFrom(...TIME_POINTS), { freq: 2 }),
    searchText: createText(2),
    limit: fc.integer({ min: 1, max: 20 }),
  });

  function isMatch(record: ConditionRecord, room: Room | null, searchText: string): boolean {
    const normalizeText = (text: string): string => text.normalize('NFKC').toLowerCase();
    const recordText = [
      record.memo,
      record.claimItemName,
      getRoomName(t, room),
      record.roomPart && t(`terms.roomPart.${record.roomPart}`),
      record.symptom && t(`terms.symptom.${record.symptom}`),
    ].join(' ');
    return normalizeText(searchText)
      .split(' ')
      .every((word) => normalizeText(recordText).includes(word));
  }

  /** `records` is in creation order, and `rooms` in display order with Whole home last. */
  function listExpectedRecords(
    records: ConditionRecord[],
    rooms: (Room | null)[],
    query: Pick<LedgerQuery, 'timePoint' | 'searchText'>,
  ): ConditionRecord[] {
    return (query.timePoint === null ? TIME_POINTS : [query.timePoint]).flatMap((timePoint) =>
      rooms.flatMap((room) =>
        records
          .filter((record) => record.timePoint === timePoint && record.roomId === (room?.id ?? null))
          .filter((record) => isMatch(record, room, query.searchText)),
      ),
    );
  }

  test('the page, the totals and hasMore match for any records, room order and query', async () => {
    const { services } = await createResidenceFixture();
    const roomOrderArbitrary = fc.shuffledSubarray([...DEFAULT_ROOM_KINDS], { minLength: 8 });
    const recordsArbitrary = fc.array(recordArbitrary, { maxLength: 30, size: 'max' });

    const property = fc.property(
      recordsArbitrary,
      roomOrderArbitrary,
      queryArbitrary,
      (inputs, roomOrder, query) => {
        const { residence, rooms } = addResidence(services);
        roomOrder.forEach((kind, sortOrder) => updateRoom(services.database, rooms[kind].id, { sortOrder }));
        const records = inputs.map(({ roomKind, ...fields }) =>
          addRecord(services, roomKind === null ? residence : rooms[roomKind], { ...fields, photos: [] }),
        );
        const expectedRecords = listExpectedRecords(
          records,
          [...roomOrder.map((kind) => rooms[kind]), null],
          query,
        );

        const ledger = loadLedger(services, { ...query, residenceId: residence.id }, t);

        expect(getRecordIds(ledger)).toEqual(expectedRecords.slice(0, query.limit).map(({ id }) => id));
        expect(ledger.hasMore).toBe(expectedRecords.length > query.limit);
        expect(ledger.totals).toEqual(
          mapTimePoints((timePoint) => {
            const group = expectedRecords.filter((record) => record.timePoint === timePoint);
            const amountsYen = group.flatMap((record) => record.claimAmountYen ?? []);
            const claimTotalYen = amountsYen.length === 0 ? null : amountsYen.reduce((sum, yen) => sum + yen);
            return { recordCount: group.length, claimTotalYen };
          }),
        );
      },
    );
    fc.assert(property, { seed: 4, numRuns: 200 });
  });
});
