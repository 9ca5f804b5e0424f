import { PDFDocument } from '@cantoo/pdf-lib';

import { getPreviewUri } from '@/photos/photo-files';

import { addRecord } from '../../test/helpers/builders';
import { createFakeDevice } from '../../test/helpers/fake-device';
import { listCacheFiles } from '../../test/helpers/files';
import { createReportFixture, type ReportFixture } from '../../test/helpers/report';
import { generateReport, type ReportOptions } from './generate-report';
import { PRINTER_WAIT_TIMEOUT_MS, STEP_TIMEOUT_MS } from './print-session';
import { MAX_REPORT_PHOTO_COUNT } from './summarize-report';

const SLOW_PRINT_MS = 5000;

/** Replaces Chromium with one empty page per section. report-pdf.test.ts covers the content. */
async function printEmptyPages(html: string): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  html.match(/<section>/g)?.forEach(() => document.addPage());
  return document.save({ useObjectStreams: false, objectsPerTick: Infinity });
}

const printHtml = jest.fn(printEmptyPages);
let fixture: ReportFixture;

beforeEach(async () => {
  jest.useFakeTimers();
  printHtml.mockImplementation(printEmptyPages);
  fixture = await createReportFixture({ device: createFakeDevice({ printHtml }) });
  addRecord(fixture.services, fixture.rooms.kitchen);
});
afterEach(() => jest.useRealTimers());

/** Resolves to `ok` or to the error's type. */
async function startReport(options?: ReportOptions): Promise<string> {
  const result = await generateReport(fixture.services, fixture.selection, options);
  return result.isOk() ? 'ok' : result.error.type;
}

async function cancelDuringSlowPrint(): Promise<string> {
  fixture.device.printer.delayMs = SLOW_PRINT_MS;
  const controller = new AbortController();
  const outcome = startReport({ signal: controller.signal });
  await jest.advanceTimersByTimeAsync(1);
  controller.abort();
  return outcome;
}

function addPhotos(photoCount: number): void {
  addRecord(fixture.services, fixture.rooms.bath, { photos: Array(photoCount).fill({ seed: 1 }) });
}

test('the result names the file and gives its size and page count', async () => {
  const file = (await generateReport(fixture.services, fixture.selection))._unsafeUnwrap();
  expect(file).toMatchObject({
    fileName: 'Photo log_Test Flat_2027-04-12.pdf',
    sizeBytes: fixture.services.fileStorage.getSizeBytes(file.uri),
    pageCount: 2,
  });
});

test('only the report remains after several batches', async () => {
  addPhotos(100);
  await startReport();
  expect(listCacheFiles(fixture.device)).toEqual([
    expect.stringMatching(/^exports\/.+\/Photo log_Test Flat/),
  ]);
});

test('progress rises from 0 to 1 with each batch', async () => {
  addPhotos(100);
  const fractions: number[] = [];
  await startReport({ onProgress: ({ fraction }) => fractions.push(fraction) });
  expect(fractions).toEqual([0, expect.closeTo(0.5, 0), expect.closeTo(0.9, 0), 1]);
});

test('large files are split into batches that the printer accepts', async () => {
  const bytes = new Uint8Array(2_000_000);
  bytes.set([0xff, 0xd8, 0xff]);
  bytes.set([0xff, 0xd9], bytes.length - 2);
  addRecord(fixture.services, fixture.residence, {
    timePoint: 'postBilling',
    photos: Array(10).fill({ bytes }),
  });
  expect(await startReport()).toBe('ok');
  expect(fixture.device.printer.printedHtml).toHaveLength(3);
});

test('a selection without records is refused', async () => {
  fixture.selection = { ...fixture.selection, roomIds: [] };
  expect(await startReport()).toBe('empty');
});

test('more than 1,000 photos are refused before printing', async () => {
  addRecord(fixture.services, fixture.rooms.bath, {
    photos: Array(MAX_REPORT_PHOTO_COUNT).fill({ bytes: new Uint8Array(1) }),
  });
  expect(await startReport()).toBe('tooManyPhotos');
  expect(fixture.device.printer.printedHtml).toEqual([]);
});

test('two simultaneous reports print one after the other', async () => {
  fixture.device.printer.delayMs = SLOW_PRINT_MS;
  const outcomes = Promise.all([startReport(), startReport()]);
  await jest.advanceTimersByTimeAsync(3 * SLOW_PRINT_MS);
  expect(await outcomes).toEqual(['ok', 'ok']);
});

describe('cancellation', () => {
  test('resolves without waiting for the print call', async () => {
    expect(await cancelDuringSlowPrint()).toBe('cancelled');
  });

  test('leaves no file once the print call ends', async () => {
    await cancelDuringSlowPrint();
    await jest.advanceTimersByTimeAsync(SLOW_PRINT_MS);
    expect(listCacheFiles(fixture.device)).toEqual([]);
  });

  test('makes the next report wait for the print call', async () => {
    await cancelDuringSlowPrint();
    const outcome = startReport();
    await jest.advanceTimersByTimeAsync(3 * SLOW_PRINT_MS);
    expect(await outcome).toBe('ok');
  });

  test('while waiting for the printer does not keep the mutex', async () => {
    await cancelDuringSlowPrint();
    await cancelDuringSlowPrint();
    await jest.advanceTimersByTimeAsync(SLOW_PRINT_MS);
    expect(fixture.services.reportMutex.isLocked()).toBe(false);
  });

  test('releases the wake lock', async () => {
    await cancelDuringSlowPrint();
    expect(fixture.device.system.wakeLockCount).toBe(0);
  });
});

describe('a print call that never ends', () => {
  async function runUntilTimeout(timeoutMs: number): Promise<string> {
    fixture.device.printer.mode = 'hanging';
    const outcome = startReport();
    await jest.advanceTimersByTimeAsync(timeoutMs);
    return outcome;
  }

  test('is a timeout', async () => {
    expect(await runUntilTimeout(STEP_TIMEOUT_MS)).toBe('timeout');
  });

  test('makes the next report fail as busy', async () => {
    await runUntilTimeout(STEP_TIMEOUT_MS);
    expect(await runUntilTimeout(PRINTER_WAIT_TIMEOUT_MS)).toBe('busy');
  });
});

describe('a failure', () => {
  test('of a later batch leaves no file', async () => {
    addPhotos(100);
    printHtml.mockImplementationOnce(printEmptyPages).mockRejectedValueOnce(new Error('Renderer error'));
    expect(await startReport()).toBe('printFailed');
    expect(listCacheFiles(fixture.device)).toEqual([]);
  });

  test('does not block the next report', async () => {
    printHtml.mockRejectedValueOnce(new Error('Renderer error'));
    await startReport();
    expect(await startReport()).toBe('ok');
  });

  test('is reported when the WebView prints a single blank page', async () => {
    printHtml.mockImplementation(() => printEmptyPages('<section>'));
    expect(await startReport()).toBe('printFailed');
  });

  test('to write the report is storageFailed', async () => {
    jest.spyOn(fixture.device.fileStorage, 'appendBytes').mockImplementation(() => {
      throw new Error('ENOSPC');
    });
    expect(await startReport()).toBe('storageFailed');
  });

  test('to store a rebuilt preview does not mark the photo as unreadable', async () => {
    const { device, services, rooms } = fixture;
    const { photos } = addRecord(services, rooms.bath);
    device.fileStorage.deleteFile(getPreviewUri(device.fileStorage, photos[0]!.fileUri));
    device.fileStorage.capacityBytes = 0;
    expect(await startReport()).toBe('storageFailed');
  });
});

test('importing generateReport does not evaluate the PDF library', async () => {
  const evaluateLibrary = jest.fn(() => ({}));
  await jest.isolateModulesAsync(async () => {
    jest.doMock('@cantoo/pdf-lib', evaluateLibrary);
    await import('./generate-report');
    jest.dontMock('@cantoo/pdf-lib');
  });
  expect(evaluateLibrary).not.toHaveBeenCalled();
});
