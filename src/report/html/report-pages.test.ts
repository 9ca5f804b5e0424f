import fc from 'fast-check';

import { createI18n } from '@/i18n/create-i18n';

import {
  createReportSource,
  reportSelectionArbitrary,
  reportSourceArbitrary,
  WHOLE_SELECTION,
} from '../../../test/helpers/report';
import { createUnstoredRecord } from '../../../test/helpers/unstored-records';
import { CONTENT_HEIGHT_PT } from '../layout/page-metrics';
import { sumHeights, type Page } from '../layout/paginate';
import { buildReportModel, type ReportSource } from '../report-model';
import type { ReportSelection } from '../report-selection';
import { renderPage } from './document';
import { createReportPages } from './report-pages';

const PARAMETERS = { seed: 13, numRuns: 30 };

function createPages(source: ReportSource, selectionChanges: Partial<ReportSelection> = {}): Page[] {
  const selection = { ...WHOLE_SELECTION, ...selectionChanges };
  const { language } = selection;
  return createReportPages({ t: createI18n(language).t, language }, buildReportModel(source, selection));
}

function getText(pages: Page[]): string {
  return pages.map((page) => renderPage(page, new Map()).html.replace(/<[^>]*>/g, '')).join('');
}

function getRecordText(fields: Parameters<typeof createUnstoredRecord>[1]): string {
  return getText(createPages(createReportSource([createUnstoredRecord('record', fields)])).slice(1));
}

test('the estimated height of every page fits A4', () => {
  const property = fc.property(reportSourceArbitrary, reportSelectionArbitrary, (source, selection) =>
    createPages(source, selection).every((page) => sumHeights(page) <= CONTENT_HEIGHT_PT),
  );
  fc.assert(property, PARAMETERS);
});

test('without the comparison, every photo is requested once, in record order', () => {
  const property = fc.property(reportSourceArbitrary, (source) => {
    const requests = createPages(source, { hasComparison: false })
      .flat()
      .flatMap(({ images }) => images);
    const photos = buildReportModel(source, WHOLE_SELECTION).records.flatMap((record) => record.photos);
    expect(requests.map(({ photoId }) => photoId)).toEqual(photos.map(({ id }) => id));
  });
  fc.assert(property, PARAMETERS);
});

test('sizeBytes of a page is never below its UTF-8 size', () => {
  const property = fc.property(reportSourceArbitrary, (source) =>
    createPages(source, { language: 'ja' })
      .map((page) => renderPage(page, new Map()))
      .every(({ html, sizeBytes }) => Buffer.byteLength(html) <= sizeBytes),
  );
  fc.assert(property, PARAMETERS);
});

test.each([
  ['Taken 28 March 2023', { photos: [{ takenAt: '2023-03-28T10:42:00' }] }],
  ['Recorded 28 March 2023', { photos: [{ takenAt: null }] }],
  ['Billed 8 April 2027', { timePoint: 'postBilling' as const, billedOn: '2027-04-08' }],
])('a record labels its date as "%s"', (expectedText, fields) => {
  expect(getRecordText(fields)).toContain(expectedText);
});

test.each([
  [
    '1-1 28 Mar 2023, 10:42 · In-app camera',
    { captureSource: 'camera' as const, takenAt: '2023-03-28T10:42:00' },
  ],
  ['1-1 28 Mar 2023, 10:42 · Photo file’s time', { takenAt: '2023-03-28T10:42:00' }],
  ['1-1 Capture time unknown · Photo library', { takenAt: null }],
])('a photo has the caption "%s"', (expectedText, photo) => {
  expect(getRecordText({ photos: [photo] })).toContain(expectedText);
});

test('a record shows its part, symptom and severity', () => {
  expect(getRecordText({ roomPart: 'floor', symptom: 'scratch', severity: 'high' })).toContain(
    'Floor · Scratch · Severity: High',
  );
});

test('an amount of 0 is shown', () => {
  expect(getRecordText({ claimAmountYen: 0 })).toContain('Claimed amount ¥0');
});

test('a marker is positioned by its fractions of the photo', () => {
  const record = createUnstoredRecord('record', {
    photos: [{ width: 200, height: 100, markers: [{ x: 0.25, y: 0.5, radius: 0.1 }] }],
  });
  const page = createPages(createReportSource([record]))[1] ?? [];
  const { html } = renderPage(
    page,
    new Map(page.flatMap(({ images }) => images).map((request) => [request, ''])),
  );
  expect(html).toMatch(/viewBox="0 0 247.00 123.50">.*cx="61.75" cy="61.75" r="12.35"/);
});

describe('the cover', () => {
  const source = createReportSource([createUnstoredRecord('record')]);
  const getCoverText = (changes: Partial<ReportSelection>): string =>
    getText(createPages(source, changes).slice(0, 1));

  test('shows a dash for a time point without amounts', () => {
    expect(getCoverText({})).toContain('1 record · 1 photoTotal of noted amounts–');
  });

  test('names omitted rooms', () => {
    expect(getCoverText({ roomIds: ['living'] })).toContain(
      'Not included in this report: Kitchen, Bathroom.',
    );
  });

  test('labels its figures as subtotals when rooms are omitted', () => {
    expect(getCoverText({ roomIds: ['living'] })).toContain('Subtotal of noted amounts');
  });

  test('marks an unselected time point as not included', () => {
    expect(getCoverText({ timePoints: ['moveIn'] })).toContain('After billingNot included in this report');
  });

  test('keeps the disclaimer on the first page when the bill runs past it', () => {
    const lines = Array.from({ length: 60 }, (_, index) =>
      createUnstoredRecord(`line${index}`, { timePoint: 'postBilling', claimAmountYen: 1 }),
    );
    expect(getText(createPages(createReportSource(lines)).slice(0, 1))).toContain('It is not legal advice');
  });
});

test('the comparison prints the amount of a charge on two spots once', () => {
  const charge = createUnstoredRecord('charge', {
    timePoint: 'postBilling',
    claimAmountYen: 21_600,
    photos: [],
  });
  const source = createReportSource(
    [createUnstoredRecord('a'), createUnstoredRecord('b'), charge],
    [
      ['charge', 'a'],
      ['charge', 'b'],
    ],
  );
  const comparisonText = getText(createPages(source).slice(1, 2));
  expect(comparisonText.match(/¥21,600|for 2 spots|shown earlier/g)).toEqual([
    '¥21,600',
    'for 2 spots',
    'shown earlier',
  ]);
});

test('a bill line that links to a move-in record lists the retake of that record on the cover', () => {
  const source = createReportSource(
    [
      createUnstoredRecord('original'),
      createUnstoredRecord('retake', { timePoint: 'preMoveOut' }),
      createUnstoredRecord('charge', { timePoint: 'postBilling', claimAmountYen: 8000 }),
    ],
    [
      ['retake', 'original'],
      ['charge', 'original'],
    ],
  );
  expect(getText(createPages(source).slice(0, 1))).toContain('No.1No.2¥8,000');
});
