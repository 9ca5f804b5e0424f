/** Keeps the order of `items`. Only the last batch can be shorter than `batchSize`. */
export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, batchIndex) =>
    items.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
  );
}
