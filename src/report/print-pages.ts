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
  onPagesPrinted(printedPageCount: number): void;
};

type PrintJob = { pdfBytes: Promise<Uint8Array>; pageCount: number };

/**
 * Prints `pages` batch by batch into `merger`, and returns the number of unreadable photos. While the renderer
 * prints one batch, JavaScript merges the previous one and loads the next.
 */
export async function printPages(
  pages: readonly Page[],
  { services, session, merger, onPagesPrinted }: PrintContext,
): Promise<number> {
  const batcher = createBatcher(BATCH_LIMITS);
  const unreadablePhotoIds = new Set<string>();
  let runningJob: PrintJob | null = null;
  let printedPageCount = 0;

  function startJob(batch: readonly RenderedPage[]): PrintJob {
    const pdfBytes = session.printBatch(renderDocument(batch));
    // A rejection is handled when the job is awaited, which is only after the next batch is loaded.
    pdfBytes.catch(() => {});
    return { pdfBytes, pageCount: batch.length };
  }

  /** Starts `nextBatch` as soon as the running job ends, and then merges that job. */
  async function advancePipeline(nextBatch: readonly RenderedPage[] | null): Promise<void> {
    const previousJob = runningJob;
    await previousJob?.pdfBytes;
    runningJob = nextBatch === null ? null : startJob(nextBatch);
    if (previousJob !== null) await mergeJob(previousJob);
  }

  async function mergeJob(job: PrintJob): Promise<void> {
    const pageCount = await session.runStep(async () => merger.appendPdf(await job.pdfBytes));
    // A WebView that fails to load its HTML prints one blank page and reports success.
    if (pageCount < job.pageCount)
      throw new Error(`Batch of ${job.pageCount} pages printed as ${pageCount} pages`);
    printedPageCount += job.pageCount;
    onPagesPrinted(printedPageCount);
  }

  for (const page of pages) {
    const requests = page.flatMap((fragment) => fragment.images);
    const imageSources = await session.runStep(() => loadImageSources(services, requests));
    for (const request of requests) {
      if (!imageSources.has(request)) unreadablePhotoIds.add(request.photoId);
    }
    const completeBatch = batcher.addPage(renderPage(page, imageSources));
    if (completeBatch !== null) await advancePipeline(completeBatch);
  }
  await advancePipeline(batcher.getLastBatch());
  await advancePipeline(null);
  return unreadablePhotoIds.size;
}
