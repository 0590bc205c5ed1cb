import {millisecondsInDay} from 'date-fns/constants';
import type {Merge} from '../model';

export const UNDO_PERIOD_DAYS = 30;
export const UNDO_PERIOD_MS = UNDO_PERIOD_DAYS * millisecondsInDay;

/** Returns the started days in which `merge` can still be undone, or 0 once it has expired. */
export function getUndoDaysLeft(merge: Pick<Merge, 'mergedAt'>, now: number): number {
  const dayCount = Math.ceil((merge.mergedAt + UNDO_PERIOD_MS - now) / millisecondsInDay);
  // `mergedAt` is in the future when it comes from a phone whose clock is ahead.
  return Math.max(0, Math.min(UNDO_PERIOD_DAYS, dayCount));
}
