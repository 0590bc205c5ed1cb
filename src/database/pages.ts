export const PAGE_SIZE = 50;

/** One page of a keyset query. `nextCursor` is null on the last page. */
export interface Page<Item, Cursor> {
  items: Item[];
  nextCursor: Cursor | null;
}

/** Wraps the result of a query with `LIMIT PAGE_SIZE`. */
export function buildPage<Item, Cursor>(
  items: Item[],
  getCursor: (lastItem: Item) => Cursor,
): Page<Item, Cursor> {
  const isFull = items.length === PAGE_SIZE;
  return {items, nextCursor: isFull ? getCursor(items[PAGE_SIZE - 1]) : null};
}
