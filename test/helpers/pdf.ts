import { ParseSpeeds, PDFDocument, type PDFPage } from '@cantoo/pdf-lib';

import { calculateSha256 } from './fake-device';

/** In points, from the bottom left corner of the page. */
export type PrintedImage = {
  x: number;
  y: number;
  width: number;
  height: number;
  /** The printed aspect ratio divided by that of the pixels: 1 when the image is not stretched. */
  stretchFactor: number;
  sha256: string;
};

/** `text` is normalized with `normalizePdfText` and excludes `pageNumber`. */
type PrintedPage = { text: string; pageNumber: string; images: PrintedImage[] };

export type PrintedPdf = {
  document: PDFDocument;
  pages: PrintedPage[];
  text: string;
  images: PrintedImage[];
};

const PAGE_NUMBER_FONT = 'Helvetica';

/** Removes white space, which line wrapping changes. NFKC restores kanji that a PDF maps to radicals. */
export function normalizePdfText(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '');
}

export async function inspectPdf(pdfBytes: Uint8Array): Promise<PrintedPdf> {
  // Any other speed waits for timers, which a screen test has replaced.
  const document = await PDFDocument.load(pdfBytes, {
    parseSpeed: ParseSpeeds.Fastest,
    updateMetadata: false,
  });
  const pages = document.getPages().map(inspectPage);
  const text = pages.map((page) => page.text).join('');
  return { document, pages, text, images: pages.flatMap((page) => page.images) };
}

/** Joins the text of all pages without the headings that a page repeats, which each end with "(continued)". */
export function joinContinuedPages({ pages }: PrintedPdf): string {
  return pages.map((page) => page.text.replace(/^.*\((continued|続き)\)/, '')).join('');
}

function inspectPage(page: PDFPage): PrintedPage {
  const assets = page.extractContents();
  const textRuns = assets.filter((asset) => asset.kind === 'text');
  const pageNumberRun = textRuns.findLast((run) => run.fontFamily === PAGE_NUMBER_FONT);
  const bodyText = textRuns.map((run) => (run === pageNumberRun ? '' : run.getText())).join('');
  const images = assets
    .filter((asset) => asset.kind === 'image')
    // Colour emoji are PNG images.
    .filter((image) => image.mimeType === 'image/jpeg')
    .map((image) => ({
      x: image.x,
      y: image.y,
      width: image.drawWidth,
      height: image.drawHeight,
      stretchFactor: image.drawWidth / image.drawHeight / (image.width / image.height),
      sha256: calculateSha256(image.getBytes()),
    }));
  return { text: normalizePdfText(bodyText), pageNumber: pageNumberRun?.getText().trim() ?? '', images };
}
