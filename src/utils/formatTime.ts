import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import {commonStrings} from '../constants/strings/common';

const DAYS_PER_WEEK = 7;

const RELATIVE_DAY_NAMES: Record<number, string | undefined> = {
  [-1]: commonStrings.yesterday,
  0: commonStrings.today,
  1: commonStrings.tomorrow,
};

/** "08:40" */
export function formatTime(time: number): string {
  return format(time, 'HH:mm');
}

/** "30 Dec", with the year when `time` is more than half a year from `now` in another year. */
export function formatDate(time: number, now: number): string {
  const isNear = Math.abs(differenceInCalendarDays(time, now)) <= 26 * DAYS_PER_WEEK;
  return format(time, isNear || isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy');
}

/** "Friday 8 January" */
export function formatLongDate(time: number): string {
  return format(time, 'EEEE d MMMM');
}

/** "08:40" on the day of `now`, "Wed" within six days of it, otherwise "30 Dec". */
export function formatRelativeTime(time: number, now: number): string {
  const dayCount = Math.abs(differenceInCalendarDays(time, now));
  if (dayCount === 0) {
    return formatTime(time);
  }
  return dayCount < DAYS_PER_WEEK ? format(time, 'EEE') : formatDate(time, now);
}

/** "Today", "Yesterday", "Tomorrow" or "Monday 4 January", with the year when it differs. */
export function formatDayHeading(time: number, now: number): string {
  const date = isSameYear(time, now) ? formatLongDate(time) : format(time, 'EEEE d MMMM yyyy');
  return RELATIVE_DAY_NAMES[differenceInCalendarDays(time, now)] ?? date;
}

/** "Today at 11:30" or "Thu 14 Jan at 09:00" */
export function formatDateTime(time: number, now: number): string {
  const date = `${format(time, 'EEE')} ${formatDate(time, now)}`;
  return `${RELATIVE_DAY_NAMES[differenceInCalendarDays(time, now)] ?? date} at ${formatTime(time)}`;
}
