import { chunkItems } from '@/domain/chunk-items';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const ROWS_PER_INSERT = 200;

export function splitIntoInsertBatches<Row>(rows: readonly Row[]): Row[][] {
  return chunkItems(rows, ROWS_PER_INSERT);
}
