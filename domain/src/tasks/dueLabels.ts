import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInHours} from 'date-fns/differenceInHours';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {isSameDay} from 'date-fns/isSameDay';
import {isSameYear} from 'date-fns/isSameYear';

export type DueStatus = 'overdue' | 'today' | 'upcoming';

export function getDueStatus(dueAt: number, now: number): DueStatus {
  if (dueAt <= now) {
    return 'overdue';
  }
  return isSameDay(dueAt, now) ? 'today' : 'upcoming';
}

/** Returns "14 Jan", with the year when it differs from that of `now`. */
export function formatDueDate(dueAt: number, now: number): string {
  return format(dueAt, isSameYear(dueAt, now) ? 'd MMM' : 'd MMM yyyy');
}

/** Returns "Today at 11:30", "Tomorrow at 09:00" or "Thu 14 Jan at 09:00". */
export function formatDueDateTime(dueAt: number, now: number): string {
  const relativeDays: Record<number, string> = {[-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow'};
  const day =
    relativeDays[differenceInCalendarDays(dueAt, now)] ??
    `${format(dueAt, 'EEE')} ${formatDueDate(dueAt, now)}`;
  return `${day} at ${format(dueAt, 'HH:mm')}`;
}

/** Returns the text of a badge: "2 days late", "11:30", "Tomorrow", "Mon" or "14 Jan". */
export function formatDueLabel(dueAt: number, now: number): string {
  if (dueAt <= now) {
    return formatLateness(dueAt, now);
  }
  const dayCount = differenceInCalendarDays(dueAt, now);
  if (dayCount === 0) {
    return format(dueAt, 'HH:mm');
  }
  if (dayCount === 1) {
    return 'Tomorrow';
  }
  return dayCount < 7 ? format(dueAt, 'EEE') : formatDueDate(dueAt, now);
}

function formatLateness(dueAt: number, now: number): string {
  const minuteCount = differenceInMinutes(now, dueAt);
  const hourCount = differenceInHours(now, dueAt);
  const dayCount = differenceInCalendarDays(now, dueAt);
  if (minuteCount === 0) {
    return 'Due now';
  }
  if (hourCount === 0) {
    return `${minuteCount} min late`;
  }
  if (hourCount < 24 || dayCount === 0) {
    return hourCount === 1 ? '1 hour late' : `${hourCount} hours late`;
  }
  return dayCount === 1 ? '1 day late' : `${dayCount} days late`;
}
