import { decodePDFRawStream, PDFArray, PDFDocument, PDFRawStream, PDFStream } from '@cantoo/pdf-lib';

import { createJpeg } from '../../../test/helpers/jpeg';
import { inspectPdf } from '../../../test/helpers/pdf';
import { createPdfMerger } from './pdf-merger';

const METADATA = {
  title: 'さくらハイツ (203)',
  creator: 'Test',
  language: 'ja',
  createdAt: new Date(0),
} as const;

/** Has an indirect /Length, as Apple's PDF writer produces. */
function createIndirectLengthPdf(streamContent: string): Uint8Array {
  const lines = [
    '%PDF-1.3',
    '1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj',
    '2 0 obj << /Type /Pages /Kids [3 0 R] /Count 1 /MediaBox [0 0 595 842] >> endobj',
    '3 0 obj << /Type /Page /Parent 2 0 R /Contents 4 0 R >> endobj',
    `4 0 obj << /Length 5 0 R >>\nstream\n${streamContent}\nendstream\nendobj`,
    `5 0 obj ${streamContent.length} endobj`,
    'trailer << /Size 6 /Root 1 0 R >>',
  ];
  return new Uint8Array(Buffer.from(lines.join('\n'), 'latin1'));
}

/** Each page shows `jpeg`. */
async function createImagePdf(jpeg: Uint8Array, pageCount = 1): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  document.setAuthor('Device owner');
  const image = await document.embedJpg(jpeg);
  for (let index = 0; index < pageCount; index += 1) document.addPage().drawImage(image);
  return document.save({ useObjectStreams: false });
}

async function mergePdfs(pdfs: Uint8Array[]): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  const merger = await createPdfMerger(METADATA, (chunk) => chunks.push(chunk));
  for (const pdf of pdfs) await merger.appendPdf(pdf);
  await merger.finish();
  return Buffer.concat(chunks);
}

const inspectMergedPdf = async (pdfs: Uint8Array[]) => inspectPdf(new Uint8Array(await mergePdfs(pdfs)));

test.each([
  ['a final 0x0D', 'q Q\r'],
  ['a final 0x0A', 'q Q\n'],
  ['the word stream', '% stream\nq Q'],
])('a stream with an indirect length keeps %s', async (_description, streamContent) => {
  const mergedPdf = await mergePdfs([createIndirectLengthPdf(streamContent)]);
  const document = await PDFDocument.load(new Uint8Array(mergedPdf));
  // Element 0 saves the graphics state for the page number.
  const stream = (document.getPage(0).node.Contents() as PDFArray).lookup(1, PDFStream) as PDFRawStream;
  expect(Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1')).toBe(streamContent);
});

test('pages are numbered across the merged files', async () => {
  const { pages } = await inspectMergedPdf([
    await createImagePdf(createJpeg(), 2),
    await createImagePdf(createJpeg()),
  ]);
  expect(pages.map(({ pageNumber }) => pageNumber)).toEqual(['1 / 3', '2 / 3', '3 / 3']);
});

test('an image that two files show is stored once', async () => {
  const pdf = await createImagePdf(createJpeg(), 2);
  const mergedPdf = await mergePdfs([pdf, pdf]);
  expect(mergedPdf.toString('latin1').match(/DCTDecode/g)).toHaveLength(1);
  expect((await inspectPdf(new Uint8Array(mergedPdf))).images).toHaveLength(4);
});

test('images of equal length that differ in one byte stay distinct', async () => {
  const jpeg = createJpeg();
  const changedJpeg = jpeg.map((byte, index) => (index === jpeg.length - 20 ? byte ^ 1 : byte));
  const { images } = await inspectMergedPdf([await createImagePdf(jpeg), await createImagePdf(changedJpeg)]);
  expect(new Set(images.map(({ sha256 }) => sha256)).size).toBe(2);
});

test('every cross-reference entry points to its object', async () => {
  const pdf = await createImagePdf(createJpeg());
  const text = (await mergePdfs([pdf, pdf])).toString('latin1');
  const tableOffset = Number(/startxref\n(\d+)/.exec(text)?.[1]);
  const entries = text.slice(tableOffset).match(/^\d{10} \d{5} [nf]/gm) ?? [];
  const wrongEntries = entries.filter(
    (entry, objectNumber) =>
      entry.endsWith('n') && !text.startsWith(`${objectNumber} 0 obj`, Number(entry.slice(0, 10))),
  );
  expect(text.startsWith(`xref\n0 ${entries.length}\n`, tableOffset)).toBe(true);
  expect(wrongEntries).toEqual([]);
});

test('the merged file has the given title and none of the sources’ metadata', async () => {
  const { document } = await inspectMergedPdf([await createImagePdf(createJpeg())]);
  expect([document.getTitle(), document.getAuthor(), document.getProducer()]).toEqual([
    METADATA.title,
    undefined,
    undefined,
  ]);
});

test('a truncated file is rejected', async () => {
  const pdf = await createImagePdf(createJpeg());
  await expect(mergePdfs([pdf.slice(0, pdf.length / 2)])).rejects.toThrow();
});
