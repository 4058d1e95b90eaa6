import { chunk, delay } from 'es-toolkit';

/** Receives the completed fraction of an operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const BATCH_SIZE = 1000;

/** Maps `items` one batch at a time, and yields to the event loop between batches. */
export async function mapBatches<Item, Result>(
  items: readonly Item[],
  mapBatch: (batch: Item[]) => Result,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  const batches = chunk(items, BATCH_SIZE);
  const results: Result[] = [];
  for (const batch of batches) {
    if (results.length > 0) await delay(0);
    results.push(mapBatch(batch));
    onProgress?.(results.length / batches.length);
  }
  return results;
}
