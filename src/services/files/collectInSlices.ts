import {yieldToEventLoop} from '../../utils/chunks';

const SLICE_DURATION_MS = 40;

interface SliceOptions {
  signal?: AbortSignal;
  onProgress?(rowCount: number): void;
}

/** Reads the lazily parsed `rows`, yielding to the UI between slices. An abort ends it early. */
export async function collectInSlices<Row>(
  rows: Iterable<Row>,
  {signal, onProgress}: SliceOptions = {},
): Promise<Row[]> {
  const collectedRows: Row[] = [];
  let sliceEndTime = Date.now() + SLICE_DURATION_MS;
  for (const row of rows) {
    collectedRows.push(row);
    if (Date.now() >= sliceEndTime) {
      onProgress?.(collectedRows.length);
      await yieldToEventLoop();
      sliceEndTime = Date.now() + SLICE_DURATION_MS;
    }
    if (signal?.aborted) {
      break;
    }
  }
  return collectedRows;
}
