import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInHours} from 'date-fns/differenceInHours';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {commonStrings} from '../constants/strings/common';
import {taskStrings} from '../constants/strings/tasks';
import {formatRelativeTime} from './formatTime';

const HOURS_PER_DAY = 24;

function formatLateness(dueAt: number, now: number): string {
  const minuteCount = differenceInMinutes(now, dueAt);
  const hourCount = differenceInHours(now, dueAt);
  const dayCount = differenceInCalendarDays(now, dueAt);
  if (minuteCount === 0) {
    return taskStrings.dueNow;
  }
  if (hourCount === 0) {
    return taskStrings.formatMinutesLate(minuteCount);
  }
  if (hourCount < HOURS_PER_DAY || dayCount === 0) {
    return taskStrings.formatHoursLate(hourCount);
  }
  return taskStrings.formatDaysLate(dayCount);
}

/** "2 days late", "11:30", "Tomorrow", "Mon" or "14 Jan" */
export function formatDueLabel(dueAt: number, now: number): string {
  if (dueAt <= now) {
    return formatLateness(dueAt, now);
  }
  const isTomorrow = differenceInCalendarDays(dueAt, now) === 1;
  return isTomorrow ? commonStrings.tomorrow : formatRelativeTime(dueAt, now);
}
