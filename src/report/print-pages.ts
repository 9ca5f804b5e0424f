import { BATCH_LIMITS, createBatcher, type RenderedPage } from './batching';
import { renderDocument, renderPage } from './html/document';
import type { Page } from './layout/paginate';
import type { PdfMerger } from './pdf/pdf-merger';
import type { PrintSession } from './print-session';
import { loadImageSources, type ImageServices } from './report-images';

type PrintContext = {
  services: ImageServices;
  session: PrintSession;
  merger: PdfMerger;
  /** `printedPageCount` counts the elements of `pages` that are merged. */
  onBatchMerged(printedPageCount: number): void;
};

/** Prints `pages` batch by batch into `merger`, and returns the number of unreadable photos. */
export async function printPages(
  pages: readonly Page[],
  { services, session, merger, onBatchMerged }: PrintContext,
): Promise<number> {
  const batcher = createBatcher(BATCH_LIMITS);
  const unreadablePhotoIds = new Set<string>();
  let printedPageCount = 0;

  async function printBatch(batch: readonly RenderedPage[]): Promise<void> {
    const pdfBytes = await session.printBatch(renderDocument(batch));
    const pageCount = await session.runStep(() => merger.appendPdf(pdfBytes));
    // A WebView that fails to load its HTML prints one blank page and reports success.
    if (pageCount < batch.length)
      throw new Error(`Batch of ${batch.length} pages printed as ${pageCount} pages`);
    printedPageCount += batch.length;
    onBatchMerged(printedPageCount);
  }

  for (const page of pages) {
    const requests = page.flatMap((fragment) => fragment.images);
    const imageSources = await session.runStep(() => loadImageSources(services, requests));
    for (const request of requests) {
      if (!imageSources.has(request)) unreadablePhotoIds.add(request.photoId);
    }
    const completeBatch = batcher.addPage(renderPage(page, imageSources));
    if (completeBatch !== null) await printBatch(completeBatch);
  }
  await printBatch(batcher.getLastBatch());
  return unreadablePhotoIds.size;
}
