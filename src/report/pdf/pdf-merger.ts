import { grayscale, PDFDocument, PDFObjectCopier, PDFPage, StandardFonts } from '@cantoo/pdf-lib';

import type { Language } from '@/domain/language';

import { createImageDeduplicator } from './image-deduplicator';
import { parsePdf } from './parse-pdf';
import { PdfFileWriter, type WriteChunk } from './pdf-file-writer';

const PAGE_NUMBER_FONT_SIZE_PT = 8;
const PAGE_NUMBER_BASELINE_PT = 22;
const PAGE_NUMBER_GRAY = 0.3;

type PdfMetadata = { title: string; creator: string; language: Language; createdAt: Date };

export type PdfMerger = {
  /** Copies the pages of `pdfBytes`, and none of its metadata. Returns the number of pages that it has. */
  appendPdf(pdfBytes: Uint8Array): Promise<number>;
  /** Numbers the pages and completes the file. */
  finish(): Promise<{ pageCount: number; sizeBytes: number }>;
};

/** Passes the merged file to `writeChunk` as it grows, so that memory holds the images of one PDF at a time. */
export async function createPdfMerger(metadata: PdfMetadata, writeChunk: WriteChunk): Promise<PdfMerger> {
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(metadata.title, { showInWindowTitleBar: true });
  document.setCreator(metadata.creator);
  document.setLanguage(metadata.language);
  document.setCreationDate(metadata.createdAt);

  const writer = new PdfFileWriter(document.context, writeChunk);
  const deduplicateImages = createImageDeduplicator();

  return {
    async appendPdf(pdfBytes) {
      const source = await parsePdf(pdfBytes);
      const copier = PDFObjectCopier.for(source.context, document.context);
      for (const sourcePage of source.pages) {
        const page = copier.copy(sourcePage);
        // Prepares the page for drawText, which cannot inspect its content stream once that is written.
        page.normalize();
        deduplicateImages(page);
        document.addPage(PDFPage.of(page, document.context.register(page), document));
      }
      writer.writeFinalObjects();
      return source.pages.length;
    },
    async finish() {
      const pageCount = document.getPageCount();
      await drawPageNumbers(document);
      return { pageCount, sizeBytes: writer.finish() };
    },
  };
}

async function drawPageNumbers(document: PDFDocument): Promise<void> {
  const font = await document.embedFont(StandardFonts.Helvetica);
  const pages = document.getPages();
  pages.forEach((page, pageIndex) => {
    const text = `${pageIndex + 1} / ${pages.length}`;
    page.drawText(text, {
      font,
      size: PAGE_NUMBER_FONT_SIZE_PT,
      color: grayscale(PAGE_NUMBER_GRAY),
      x: (page.getWidth() - font.widthOfTextAtSize(text, PAGE_NUMBER_FONT_SIZE_PT)) / 2,
      y: PAGE_NUMBER_BASELINE_PT,
    });
  });
  await document.flush();
}
