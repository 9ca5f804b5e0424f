import fc from 'fast-check';

import { createBatcher, type BatchLimits, type RenderedPage } from './batching';

const LIMITS: BatchLimits = { maxSizeBytes: 1000, maxImageCount: 10 };
const PARAMETERS = { seed: 3 };

const pagesArbitrary = fc.array(
  fc.record({
    html: fc.string(),
    sizeBytes: fc.nat(LIMITS.maxSizeBytes),
    imageCount: fc.nat(LIMITS.maxImageCount),
  }),
  { minLength: 1, maxLength: 40 },
);

function splitIntoBatches(pages: RenderedPage[]): RenderedPage[][] {
  const batcher = createBatcher(LIMITS);
  const completeBatches = pages.map((page) => batcher.addPage(page)).filter((batch) => batch !== null);
  return [...completeBatches, batcher.getLastBatch()];
}

function isWithinLimits(batch: RenderedPage[]): boolean {
  const sumField = (field: 'sizeBytes' | 'imageCount') => batch.reduce((sum, page) => sum + page[field], 0);
  return sumField('sizeBytes') <= LIMITS.maxSizeBytes && sumField('imageCount') <= LIMITS.maxImageCount;
}

test('batches hold every page once, in order', () => {
  fc.assert(
    fc.property(pagesArbitrary, (pages) => void expect(splitIntoBatches(pages).flat()).toEqual(pages)),
    PARAMETERS,
  );
});

test('no batch exceeds a limit', () => {
  fc.assert(
    fc.property(pagesArbitrary, (pages) => splitIntoBatches(pages).every(isWithinLimits)),
    PARAMETERS,
  );
});

test('a batch ends only when the next page would exceed a limit', () => {
  const property = fc.property(pagesArbitrary, (pages) =>
    splitIntoBatches(pages).every((batch, index, batches) => {
      const nextPage = batches[index + 1]?.[0];
      return nextPage === undefined || !isWithinLimits([...batch, nextPage]);
    }),
  );
  fc.assert(property, PARAMETERS);
});

test('a page above maxSizeBytes is rejected instead of printing blank', () => {
  expect(() => splitIntoBatches([{ html: '', sizeBytes: 1001, imageCount: 0 }])).toThrow(
    'maxSizeBytes is 1000',
  );
});
