import { screen, waitFor } from 'expo-router/testing-library';

import type { FakeDevice } from '../fakes/fake-device';
import { addRecord } from '../helpers/builders';
import { pressButton } from '../helpers/controls';
import { openExportTab } from '../helpers/export-screen';
import { inspectPdf, joinContinuedPages, normalizePdfText, type PrintedPdf } from '../helpers/pdf';
import { exitApp, renderApp } from '../helpers/render-app';
import { createReportFixture } from '../helpers/report';

async function generatePdf(device: FakeDevice): Promise<PrintedPdf> {
  await openExportTab(device, 'owned');
  await pressButton('Generate PDF');
  await waitFor(() => expect(device.shareSheet.sharedFiles).toHaveLength(1));
  return inspectPdf(device.shareSheet.sharedFiles[0]!.bytes);
}

test('check 7: a 3,000-character memo appears in full across pages, and a portrait photo is not stretched', async () => {
  const { device, services, rooms } = await createReportFixture();
  // 300 different sentences of 10 characters. The editor's limit is 2,000, so the memo is stored directly.
  const memo = Array.from({ length: 300 }, (_, index) => `床のキズ、${100 + index}番。`).join('');
  addRecord(services, rooms.kitchen, { memo, photos: [{ width: 300, height: 400 }] });

  const pdf = await generatePdf(device);

  expect(memo).toHaveLength(3000);
  expect(joinContinuedPages(pdf)).toContain(normalizePdfText(memo));
  expect(pdf.pages.filter(({ text }) => text.includes('床のキズ')).length).toBeGreaterThan(1);
  expect(pdf.images.map(({ width, height }) => width / height)).toEqual([expect.closeTo(300 / 400, 2)]);
});

test('check 9: a record whose photo file was removed shows the tile in the editor and the placeholder in the PDF', async () => {
  const { device, services, rooms } = await createReportFixture();
  const record = addRecord(services, rooms.kitchen);
  device.fileStorage.deleteFile(device.fileStorage.getDocumentUri(record.photos[0]!.fileUri));

  await renderApp({ device, url: `/record-editor?recordId=${record.id}` });
  expect(await screen.findByText('Photo could not be loaded')).toBeOnTheScreen();
  exitApp(device);

  const pdf = await generatePdf(device);
  expect(pdf.pages[1]?.text).toContain(normalizePdfText('Photo could not be loaded'));
  expect(pdf.images).toEqual([]);
});
