import { eq } from 'drizzle-orm';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { records } from '@/database/schema';
import { MS_PER_MINUTE } from '@/domain/date-time';
import { MAX_REPORT_PHOTO_COUNT } from '@/report/summarize-report';

import { addLink, addRecord, addResidence } from '../../../test/helpers/builders';
import { pressButton, pressControl } from '../../../test/helpers/controls';
import { createExportFixture, openExportTab } from '../../../test/helpers/export-screen';
import { createJpeg } from '../../../test/helpers/jpeg';
import { advanceTime, waitForToast } from '../../../test/helpers/render-app';
import type { ResidenceFixture } from '../../../test/helpers/residence-fixture';

const PRINT_DELAY_MS = 5_000;
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

let device: ResidenceFixture['device'];
let services: ResidenceFixture['services'];
let rooms: ResidenceFixture['rooms'];

beforeEach(async () => {
  ({ device, services, rooms } = await createExportFixture());
});

async function generateAndShare(): Promise<void> {
  await pressButton('Generate PDF');
  await screen.findByRole('button', { name: 'Share again' });
}

async function openTab(name: string): Promise<void> {
  fireEvent.press(screen.getByRole(TAB_ROLE, { name }));
  await advanceTime(0);
}

function getPrintedHtml(): string {
  return device.printer.printedHtml.join('');
}

test("the locked screen previews the user's own records and photos", async () => {
  await openExportTab(device, 'succeed');
  expect(screen.getByText('Your 2 records, in one PDF')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Preview of the PDF for Test Flat' })).toBeOnTheScreen();
  expect(screen.getAllByTestId('photo-image', { includeHiddenElements: true })).not.toEqual([]);
});

test.each(['succeed', 'owned'] as const)(
  'Generate is disabled with no records (store mode %s)',
  async (storeMode) => {
    addResidence(services, { name: 'Empty Flat' });
    await openExportTab(device, storeMode);
    expect(screen.getByRole('button', { name: 'Generate PDF' })).toBeDisabled();
    expect(screen.getByText(/^No records yet/)).toBeOnTheScreen();
  },
);

describe('selection', () => {
  test('the counts and the expected size follow the selection', async () => {
    await openExportTab(device, 'owned');
    expect(screen.getByText(/^2 records · 2 photos · about 0\.\d MB$/)).toBeOnTheScreen();
    await pressControl('checkbox', 'Bedroom');
    expect(screen.getByText(/^1 record · 1 photo · about/)).toBeOnTheScreen();
  });

  test('Generate is disabled when no record matches', async () => {
    await openExportTab(device, 'owned');
    await pressButton('Deselect all');
    expect(screen.getByRole('button', { name: 'Generate PDF' })).toBeDisabled();
    expect(screen.getByText(/^No records match/)).toBeOnTheScreen();
  });

  test('is kept across tabs', async () => {
    await openExportTab(device, 'owned');
    await pressControl('checkbox', 'Bedroom');
    await openTab('Settings');
    await openTab('Export');
    expect(screen.getByRole('checkbox', { name: 'Bedroom' })).not.toBeChecked();
  });

  test('the PDF omits a deselected time point', async () => {
    await openExportTab(device, 'owned');
    await pressControl('checkbox', /^Before move-out/);
    await generateAndShare();
    expect(getPrintedHtml()).toContain('Kitchen memo');
    expect(getPrintedHtml()).not.toContain('Bedroom memo');
  });

  test('an English app can make a Japanese PDF', async () => {
    await openExportTab(device, 'owned');
    await pressButton('Report language, English');
    await pressControl('radio', '日本語');
    await generateAndShare();
    expect(getPrintedHtml()).toContain('入居時');
  });

  test('a residence other than the active one can be exported', async () => {
    addResidence(services, { name: 'New Flat' });
    await openExportTab(device, 'owned');
    await pressButton('New Flat');
    await pressControl('radio', 'Test Flat');
    await generateAndShare();
    expect(device.shareSheet.sharedFiles[0]?.fileName).toMatch(/Test.Flat/);
  });
});

describe('notices', () => {
  test('suggests splitting above 18 MB, and still allows Generate', async () => {
    addRecord(services, rooms.living, { photos: [{ bytes: new Uint8Array(18_000_000) }] });
    await openExportTab(device, 'owned');
    expect(screen.getByText(/^Over 18 MB/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Generate PDF' })).toBeEnabled();
  });

  test('refuses more than 1,000 photos and says how to split', async () => {
    const bytes = createJpeg();
    addRecord(services, rooms.living, {
      photos: Array.from({ length: MAX_REPORT_PHOTO_COUNT }, () => ({ bytes })),
    });
    await openExportTab(device, 'owned');
    expect(screen.getByRole('alert')).toHaveTextContent(/up to 1,000 photos\. Split it/);
    expect(screen.getByRole('button', { name: 'Generate PDF' })).toBeDisabled();
  });

  test('counts the photos that cannot be loaded', async () => {
    const { photos } = addRecord(services, rooms.living);
    photos.forEach(({ fileUri }) =>
      device.fileStorage.deleteFile(device.fileStorage.getDocumentUri(fileUri)),
    );
    await openExportTab(device, 'owned');
    expect(screen.getByText(/^1 photo could not be loaded/)).toBeOnTheScreen();
  });
});

describe('during generation', () => {
  beforeEach(async () => {
    device.printer.delayMs = PRINT_DELAY_MS;
    await openExportTab(device, 'owned');
    await pressButton('Generate PDF');
  });

  test('progress replaces Generate', () => {
    expect(screen.getByRole('progressbar', { name: 'Preparing photos' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Generate PDF' })).toBeNull();
  });

  test('the screen stays awake', () => {
    expect(device.system.wakeLockCount).toBe(1);
  });

  test('Cancel shares nothing and shows no error', async () => {
    await pressButton('Cancel');
    await advanceTime(PRINT_DELAY_MS);
    expect(screen.getByRole('button', { name: 'Generate PDF' })).toBeEnabled();
    expect(device.shareSheet.sharedFiles).toEqual([]);
    expect(device.toaster.toasts).toEqual([]);
  });

  test('on another tab, a toast replaces the share sheet', async () => {
    await openTab('Settings');
    await advanceTime(10 * PRINT_DELAY_MS);
    await waitForToast(device, 'PDF ready');
    expect(device.shareSheet.sharedFiles).toEqual([]);
  });
});

describe('after generation', () => {
  test('Share again sends the same file without printing', async () => {
    await openExportTab(device, 'owned');
    await generateAndShare();
    const printCount = device.printer.printedHtml.length;
    await pressButton('Share again');
    const [firstFile, secondFile] = device.shareSheet.sharedFiles;
    expect(secondFile?.uri).toBe(firstFile?.uri);
    expect(device.printer.printedHtml).toHaveLength(printCount);
  });

  test('a change of selection needs a new PDF', async () => {
    await openExportTab(device, 'owned');
    await generateAndShare();
    await pressControl('checkbox', /^Comparison section/);
    expect(screen.getByRole('button', { name: 'Generate PDF' })).toBeOnTheScreen();
  });

  test('a change to a record needs a new PDF', async () => {
    const moveInRecord = addRecord(services, rooms.living);
    addLink(services, addRecord(services, rooms.living, { timePoint: 'preMoveOut' }), moveInRecord);
    await openExportTab(device, 'owned');
    await generateAndShare();

    await openTab('Settings');
    services.database.update(records).set({ memo: 'Edited' }).where(eq(records.id, moveInRecord.id)).run();
    await openTab('Export');

    expect(await screen.findByRole('button', { name: 'Generate PDF' })).toBeOnTheScreen();
  });

  test('a file that the system removed is generated again', async () => {
    await openExportTab(device, 'owned');
    await generateAndShare();
    device.fileStorage.clearCache();
    await pressButton('Share again');
    expect(screen.getByRole('alert')).toHaveTextContent(/no longer on this phone/);
    expect(screen.getByRole('button', { name: 'Generate PDF' })).toBeEnabled();
  });
});

describe('failures', () => {
  test('a print failure is shown inline, and Generate stays available', async () => {
    device.printer.mode = 'failing';
    await openExportTab(device, 'owned');
    await pressButton('Generate PDF');
    expect(await screen.findByRole('alert')).toHaveTextContent(/could not be made\. Your records are safe/);
    expect(screen.getByRole('button', { name: 'Generate PDF' })).toBeEnabled();
  });

  test('a printer that never answers ends in a timeout message', async () => {
    device.printer.mode = 'hanging';
    await openExportTab(device, 'owned');
    await pressButton('Generate PDF');
    await advanceTime(5 * MS_PER_MINUTE);
    expect(screen.getByRole('alert')).toHaveTextContent(/took too long/);
  });

  test('a share failure keeps the PDF for another attempt', async () => {
    device.shareSheet.mode = 'failing';
    await openExportTab(device, 'owned');
    await generateAndShare();
    await waitFor(() =>
      expect(screen.getByRole('alert')).toHaveTextContent(/share sheet could not be opened/),
    );
  });
});
