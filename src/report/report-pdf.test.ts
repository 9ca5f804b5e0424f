import type { RecordWithPhotos } from '@/domain/condition-record';
import { LANGUAGES } from '@/domain/language';
import type { Photo } from '@/domain/photo';
import { getPhotoFileUri } from '@/domain/photo-file';
import { DEFAULT_ROOM_KINDS } from '@/domain/room';
import { getPreviewUri } from '@/photos/photo-files';
import { PAGE_HEIGHT_PT, PAGE_MARGIN_PT } from '@/services/printer';

import { addLink, addRecord } from '../../test/helpers/builders';
import { createJpeg } from '../../test/helpers/jpeg';
import { joinContinuedPages, normalizePdfText, type PrintedImage } from '../../test/helpers/pdf';
import {
  createReportFixture,
  printReport,
  WHOLE_SELECTION,
  type ReportFixture,
} from '../../test/helpers/report';
import { createScenarioDevice } from '../../test/helpers/scenario';
import { createTestServices } from '../../test/helpers/test-services';
import { CONTENT_WIDTH_PT } from './layout/page-metrics';
import { summarizeReport } from './summarize-report';

type PrintedReport = Awaited<ReturnType<typeof printReport>>;

const UNREADABLE_TEXT = normalizePdfText('Photo could not be loaded');

// Chromium embeds a JPEG unchanged, and a test photo is its own preview, so the hash identifies the photo.
const listFileUris = (images: PrintedImage[]): string[] =>
  images.map(({ sha256 }) => getPhotoFileUri(sha256));

describe('a report with batch boundaries inside one room', () => {
  const SIZES = [
    [160, 120],
    [120, 160],
    [100, 600],
    [600, 100],
    [120, 120],
  ];
  const createNumberedText = (count: number, getText: (index: number) => string): string =>
    Array.from({ length: count }, (_, index) => getText(index)).join('');
  const MEMOS = [
    createNumberedText(400, (index) => `床のキズ${index}番。`),
    createNumberedText(150, (index) => `Scratch ${index}\n`),
    'W'.repeat(400),
    '窓の近くに茶色いしみ。',
  ];

  let fixture: ReportFixture;
  let records: RecordWithPhotos[];
  let report: PrintedReport;

  beforeAll(async () => {
    fixture = await createReportFixture();
    const { services, rooms } = fixture;
    const photos = Array.from({ length: 20 }, (_, index) => {
      const [width, height] = SIZES[index % SIZES.length]!;
      return { width, height };
    });
    records = MEMOS.map((memo) => addRecord(services, rooms.kitchen, { memo, photos }));
    const retakePhotos = records[0]!.photos.map(({ id }) => ({ referencePhotoId: id }));
    const retake = addRecord(services, rooms.kitchen, { timePoint: 'preMoveOut', photos: retakePhotos });
    addLink(services, retake, records[0]!);
    records.push(retake);
    report = await printReport(fixture);
  });

  const listSectionPages = (title: string) =>
    report.pages.filter(({ text }) => text.startsWith(normalizePdfText(title)));
  const listSectionFileUris = (title: string) =>
    listFileUris(listSectionPages(title).flatMap(({ images }) => images));

  test('has a batch that starts in the middle of a record', () => {
    const firstPages = fixture.device.printer.printedHtml.map((html) => html.split('<section>')[1]);
    expect(firstPages).toContainEqual(
      expect.stringMatching(/Kitchen <span class="continued">.*<h4.*class="continued"/),
    );
  });

  test('shows every memo in full', () => {
    const text = joinContinuedPages(report);
    expect(MEMOS.filter((memo) => !text.includes(normalizePdfText(memo)))).toEqual([]);
  });

  test('shows every photo once in its section, in order', () => {
    const printedFileUris = [...listSectionFileUris('Move-in'), ...listSectionFileUris('Before move-out')];
    expect(printedFileUris).toEqual(records.flatMap(({ photos }) => photos.map(({ fileUri }) => fileUri)));
  });

  test('shows each retake beside its reference photo in the comparison', () => {
    const pairs = records[0]!.photos.flatMap((photo, index) => [
      photo.fileUri,
      records.at(-1)!.photos[index]!.fileUri,
    ]);
    expect(listSectionFileUris('The same spots compared')).toEqual(pairs);
  });

  test('stretches no photo from 1:6 to 6:1', () => {
    // Chromium snaps each edge to a CSS pixel, and a 1:6 photo is 62 pixels wide.
    expect(report.images.filter(({ stretchFactor }) => Math.abs(stretchFactor - 1) > 0.02)).toEqual([]);
  });

  test('splits no photo across pages', () => {
    const isInsideMargins = ({ y, height }: PrintedImage) =>
      y >= PAGE_MARGIN_PT && y + height <= PAGE_HEIGHT_PT - PAGE_MARGIN_PT;
    expect(report.images.filter((image) => !isInsideMargins(image))).toEqual([]);
  });

  test('has no blank page, and no page without its headings', () => {
    const headingPattern = /^(Thesamespotscompared|Move-in|Beforemove-out)(\(continued\))?Kitchen./;
    expect(report.pages.slice(1).filter(({ text }) => !headingPattern.test(text))).toEqual([]);
  });

  test('numbers its pages', () => {
    const { pages, file } = report;
    expect(pages.map(({ pageNumber }) => pageNumber)).toEqual(
      pages.map((_, index) => `${index + 1} / ${file.pageCount}`),
    );
  });
});

describe.each(LANGUAGES)('the demo report in %s', (language) => {
  const selection = {
    ...WHOLE_SELECTION,
    residenceId: 'demo',
    roomIds: [...DEFAULT_ROOM_KINDS, null],
    language,
  };
  let report: PrintedReport;
  let expectedSizeBytes: number;

  beforeAll(async () => {
    const { device, services } = await createTestServices(await createScenarioDevice('demo', language));
    expectedSizeBytes = summarizeReport(services, selection).expectedSizeBytes ?? 0;
    report = await printReport({ device, services, selection });
  });

  test('totals the test bill on the cover', () => {
    expect(report.pages[0]?.text).toMatch(/(合計|Totalofnotedamounts)¥146,300/);
  });

  test('lists a bill line with the numbers of its linked records', () => {
    expect(report.pages[0]?.text).toMatch(
      /(フローリング補修リビング|FlooringrepairLivingroom)No\.3No\.14¥18,000/,
    );
  });

  test('fits the cover on one page', () => {
    expect(report.pages[1]?.text).toMatch(/^(同じ場所の比較|Thesamespotscompared)/);
  });

  test('has the residence name in its title', () => {
    expect(report.document.getTitle()).toMatch(/^(さくらハイツ|Sakura Heights) 203/);
  });

  test('is within 0.7 MB of its expected size', () => {
    expect(Math.abs(report.file.sizeBytes - expectedSizeBytes)).toBeLessThan(700_000);
  });
});

describe('markup in names and memos', () => {
  const TEXT = `<script>a&amp;"b'/</b>{{x}}$t(y)`;
  let report: PrintedReport;

  beforeAll(async () => {
    const fixture = await createReportFixture({ residenceName: `${TEXT}😀` });
    addRecord(fixture.services, fixture.rooms.kitchen, {
      timePoint: 'postBilling',
      claimItemName: `Item${TEXT}`,
      memo: `Memo${TEXT}`,
    });
    report = await printReport(fixture);
  });

  test.each(['record', 'Item', 'Memo'])('is printed as text after "%s"', (prefix) => {
    expect(report.text).toContain(prefix + TEXT);
  });

  test('gives a valid file name', () => {
    expect(report.file.fileName).toMatch(/^Photo log_[^<>&"/{}]+_2027-04-12\.pdf$/);
  });
});

describe('photo files', () => {
  let fixture: ReportFixture;
  let photo: Photo;
  let fullImageUri: string;
  let previewUri: string;

  beforeEach(async () => {
    fixture = await createReportFixture();
    const { services, rooms } = fixture;
    photo = addRecord(services, rooms.kitchen).photos[0]!;
    fullImageUri = services.fileStorage.getDocumentUri(photo.fileUri);
    previewUri = getPreviewUri(services.fileStorage, photo.fileUri);
  });

  function truncateFile(uri: string): void {
    const { fileStorage } = fixture.device;
    fileStorage.writeFile(uri, fileStorage.readFile(uri).slice(0, -200));
  }

  async function expectPrintedPhoto(): Promise<void> {
    const { images, file } = await printReport(fixture);
    expect([images.length, file.unreadablePhotoCount]).toEqual([1, 0]);
  }

  async function expectPlaceholder(): Promise<void> {
    const { images, text, file } = await printReport(fixture);
    expect([images.length, file.unreadablePhotoCount]).toEqual([0, 1]);
    expect(text).toContain(UNREADABLE_TEXT);
  }

  test('a missing preview is rebuilt', async () => {
    fixture.device.fileStorage.deleteFile(previewUri);
    await expectPrintedPhoto();
  });

  test('a truncated preview is rebuilt', async () => {
    truncateFile(previewUri);
    await expectPrintedPhoto();
  });

  test('a missing full-size file is a placeholder, although its preview exists', async () => {
    fixture.device.fileStorage.deleteFile(fullImageUri);
    await expectPlaceholder();
  });

  test('a photo whose two files are corrupt is a placeholder', async () => {
    [fullImageUri, previewUri].forEach((uri) => fixture.device.fileStorage.writeText(uri, 'Not an image'));
    await expectPlaceholder();
  });

  test('a page of the bill falls back to its preview when its full-size file is truncated', async () => {
    const { services, residence } = fixture;
    const billPage = addRecord(services, residence, { timePoint: 'postBilling' }).photos[0]!;
    truncateFile(services.fileStorage.getDocumentUri(billPage.fileUri));
    expect((await printReport(fixture, { timePoints: ['postBilling'] })).images).toHaveLength(1);
  });

  test('a page of the bill is printed full width from its full-size file', async () => {
    const { device, services, residence } = fixture;
    const billPage = addRecord(services, residence, { timePoint: 'postBilling' }).photos[0]!;
    device.fileStorage.writeFile(getPreviewUri(device.fileStorage, billPage.fileUri), createJpeg());

    const { images } = await printReport(fixture, { timePoints: ['postBilling'] });

    expect(listFileUris(images)).toEqual([billPage.fileUri]);
    expect(images[0]?.width).toBeCloseTo(CONTENT_WIDTH_PT, -1);
  });
});
