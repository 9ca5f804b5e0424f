import fc from 'fast-check';
import { parse } from 'papaparse';

import { readDataSet } from '@/database/data-set';
import { listFileUris, type DataSet } from '@/domain/data-set';
import { getPhotoFileName } from '@/domain/photo-file';
import { createI18n } from '@/i18n/create-i18n';

import { createTenancy } from '../../test/helpers/tenancy';
import { createPhotosCsv } from './photos-csv';

const { t } = createI18n('ja');
let dataSet: DataSet;

beforeAll(async () => {
  dataSet = readDataSet((await createTenancy()).services.database);
});

function createCsv(overrides: Partial<DataSet> = {}): string {
  return createPhotosCsv(t, { ...dataSet, ...overrides }, new Set(listFileUris(dataSet.photos)));
}

function parseRows(csv: string): string[][] {
  return parse<string[]>(csv, { delimiter: ',', newline: '\r\n', skipEmptyLines: true }).data;
}

function getMemoCell(memo: string): string | undefined {
  return parseRows(createCsv({ records: dataSet.records.map((record) => ({ ...record, memo })) }))[1]?.[5];
}

test('starts with a byte order mark and a header that ends in CRLF', () => {
  expect(createCsv()).toMatch(/^\uFEFF"ファイル","住まい","部屋","時点","撮影日時","メモ"\r\n/);
});

test('has one row per photo', () => {
  const [firstName, secondName] = dataSet.photos.map(({ fileUri }) => getPhotoFileName(fileUri));

  expect(parseRows(createCsv()).slice(1)).toEqual([
    [firstName, 'Test Flat', 'キッチン', '入居時', '2023-03-28 10:42:00', '床のキズ'],
    [secondName, 'Test Flat', 'キッチン', '退去前', '2023-03-28 10:42:00', ''],
  ]);
});

test('leaves the file cell empty for a photo that is not archived', () => {
  expect(parseRows(createPhotosCsv(t, dataSet, new Set()))[1]?.[0]).toBe('');
});

test.each([
  '=1+1',
  '+1',
  '-1',
  '@SUM(A1)',
  '＝1+1',
  '＋1',
  '－1',
  '＠A1',
  '\t1',
  '\r1',
  ' =1',
  '　＝1',
  '=1\n+2',
])('prefixes the memo %j with an apostrophe', (memo) => {
  expect(getMemoCell(memo)).toBe(`'${memo}`);
});

test('prefixes a residence name that is a formula', () => {
  const residences = dataSet.residences.map((residence) => ({ ...residence, name: '=A1' }));

  expect(parseRows(createCsv({ residences }))[1]?.[1]).toBe("'=A1");
});

test('keeps any memo whole in one cell', () => {
  const text = fc.string({ unit: fc.constantFrom('"', ',', '\r\n', '\n', '=', '床', '😀', 'a') });
  fc.assert(
    fc.property(text, (suffix) => {
      expect(getMemoCell(`a${suffix}`)).toBe(`a${suffix}`);
    }),
    { seed: 5 },
  );
});
