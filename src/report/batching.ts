/** Android's WebView prints blank pages above about 15.5 MB. The rest of 12 MB is left for the style sheet. */
const MAX_BATCH_SIZE_BYTES = 11_900_000;
/** Bounds the renderer's memory, which grows with the number of decoded images. */
const MAX_BATCH_IMAGE_COUNT = 48;

export type BatchLimits = { maxSizeBytes: number; maxImageCount: number };

export const BATCH_LIMITS: BatchLimits = {
  maxSizeBytes: MAX_BATCH_SIZE_BYTES,
  maxImageCount: MAX_BATCH_IMAGE_COUNT,
};

/** `sizeBytes` is an upper bound of the UTF-8 size of `html`. */
export type RenderedPage = { html: string; sizeBytes: number; imageCount: number };

type Batcher = {
  /** Returns the previous pages as a complete batch when `page` does not fit beside them. */
  addPage(page: RenderedPage): RenderedPage[] | null;
  getLastBatch(): RenderedPage[];
};

/** A batch holds whole pages, so a batch boundary is an ordinary page break. */
export function createBatcher({ maxSizeBytes, maxImageCount }: BatchLimits): Batcher {
  let batch = { pages: [] as RenderedPage[], sizeBytes: 0, imageCount: 0 };

  return {
    addPage(page) {
      if (page.sizeBytes > maxSizeBytes) {
        throw new Error(`Page HTML is ${page.sizeBytes} bytes; maxSizeBytes is ${maxSizeBytes}`);
      }
      const { pages } = batch;
      const sizeBytes = batch.sizeBytes + page.sizeBytes;
      const imageCount = batch.imageCount + page.imageCount;
      if (pages.length > 0 && (sizeBytes > maxSizeBytes || imageCount > maxImageCount)) {
        batch = { pages: [page], sizeBytes: page.sizeBytes, imageCount: page.imageCount };
        return pages;
      }
      batch = { pages: [...pages, page], sizeBytes, imageCount };
      return null;
    },
    getLastBatch: () => batch.pages,
  };
}
