import {yieldWhenDue} from '../../utils/timeSlices';

const ROWS_PER_PROGRESS_REPORT = 250;

interface CollectOptions {
  signal?: AbortSignal;
  onProgress?(rowCount: number): void;
}

/** Reads the lazily parsed `rows`, yielding to the UI between time slices. An abort ends it early. */
export async function collectInSlices<Row>(
  rows: Iterable<Row>,
  {signal, onProgress}: CollectOptions = {},
): Promise<Row[]> {
  const collectedRows: Row[] = [];
  for (const row of rows) {
    if (signal?.aborted) {
      break;
    }
    collectedRows.push(row);
    if (collectedRows.length % ROWS_PER_PROGRESS_REPORT === 0) {
      onProgress?.(collectedRows.length);
    }
    await yieldWhenDue();
  }
  return collectedRows;
}
