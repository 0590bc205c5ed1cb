export const PAGE_SIZE = 50;

/** The next keystroke discards a search's results, so its pages hold little more than a screen. */
export const SEARCH_PAGE_SIZE = 20;

/** One page of a keyset query. `nextCursor` is null on the last page. */
export interface Page<Item, Cursor> {
  items: Item[];
  nextCursor: Cursor | null;
}

/** Wraps the result of a query with `LIMIT pageSize`. */
export function buildPage<Item, Cursor>(
  items: Item[],
  getCursor: (lastItem: Item) => Cursor,
  pageSize: number = PAGE_SIZE,
): Page<Item, Cursor> {
  const isFull = items.length === pageSize;
  return {items, nextCursor: isFull ? getCursor(items[pageSize - 1]) : null};
}
