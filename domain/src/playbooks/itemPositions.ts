const MIN_POSITION_GAP = 1e-6;

/**
 * Returns the ascending `positions` with one more at `index`. Later positions change only where
 * they leave no gap, so that a reorder on one phone rarely patches an item that another phone moved.
 */
export function insertPosition(positions: number[], index: number): number[] {
  if (index === 0) {
    return [(positions[0] ?? 1) - 1, ...positions];
  }

  const lowerBound = positions[index - 1];
  let endIndex = index;
  while (endIndex < positions.length && positions[endIndex] - lowerBound < MIN_POSITION_GAP) {
    endIndex += 1;
  }

  const newCount = endIndex - index + 1;
  const gap = endIndex < positions.length ? (positions[endIndex] - lowerBound) / (newCount + 1) : 1;
  const newPositions = Array.from(
    {length: newCount},
    (_, offset) => lowerBound + gap * (offset + 1),
  );
  return [...positions.slice(0, index), ...newPositions, ...positions.slice(endIndex)];
}
