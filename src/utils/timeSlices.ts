import {yieldToEventLoop} from './chunks';

// Leaves room for the step that follows a check, within 50 ms between two yields.
const TIME_SLICE_MS = 15;

// All bulk work runs on one thread, so nested and consecutive loops share one slice.
let sliceStartTime = 0;

/** Await this between steps of bulk work. It yields to the event loop once a time slice is used. */
export async function yieldWhenDue(): Promise<void> {
  if (performance.now() - sliceStartTime >= TIME_SLICE_MS) {
    await yieldToEventLoop();
    sliceStartTime = performance.now();
  }
}

const ITEMS_PER_TIME_CHECK = 16;

/** Like Array.map, and yields to the event loop between time slices. */
export async function mapInTimeSlices<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item));
    if (results.length % ITEMS_PER_TIME_CHECK === 0) {
      await yieldWhenDue();
    }
  }
  return results;
}

export async function filterInTimeSlices<Item>(
  items: Item[],
  isIncluded: (item: Item) => boolean,
): Promise<Item[]> {
  const inclusions = await mapInTimeSlices(items, isIncluded);
  return items.filter((_, index) => inclusions[index]);
}
