import {formatNumber} from './formatText';

/** "42", or "99+" when `count` is over a `maxCount` of 99. */
export function formatCappedCount(count: number, maxCount: number): string {
  return count > maxCount ? `${formatNumber(maxCount)}+` : formatNumber(count);
}
