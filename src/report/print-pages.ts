import { ResultAsync } from 'neverthrow';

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

/** `pdf` never rejects, because nothing awaits it while the next batch is loaded. */
type PrintJob = { pdf: ResultAsync<Uint8Array, unknown>; pageCount: number };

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
    const pdf = ResultAsync.fromPromise(session.printBatch(renderDocument(batch)), (error) => error);
    return { pdf, pageCount: batch.length };
  }

  /** Waits for the running job, starts `nextBatch`, and then merges the job that ended. */
  async function advancePipeline(nextBatch: readonly RenderedPage[] | null): Promise<void> {
    const job = runningJob;
    const pdf = await job?.pdf;
    if (pdf?.isErr()) throw pdf.error;
    runningJob = nextBatch === null ? null : startJob(nextBatch);
    if (job === null || pdf === undefined) return;

    const pageCount = await session.runStep(() => merger.appendPdf(pdf.value));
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
