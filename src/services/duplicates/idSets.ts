export function uniteIds(ids: string[], addedIds: string[]): string[] {
  return [...new Set([...ids, ...addedIds])];
}

export function subtractIds(ids: string[], removedIds: string[]): string[] {
  return ids.filter(id => !removedIds.includes(id));
}
