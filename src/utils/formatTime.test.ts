import {formatDateTime, formatDayHeading, formatRelativeTime} from './formatTime';

const NOW = new Date('2027-01-08T09:41').getTime();

it.each([
  ['2027-01-08T00:05', '00:05', 'Today', 'Today at 00:05'],
  ['2027-01-07T23:55', 'Thu', 'Yesterday', 'Yesterday at 23:55'],
  ['2027-01-09T09:00', 'Sat', 'Tomorrow', 'Tomorrow at 09:00'],
  ['2027-01-02T12:00', 'Sat', 'Saturday 2 January', 'Sat 2 Jan at 12:00'],
  ['2027-01-01T12:00', '1 Jan', 'Friday 1 January', 'Fri 1 Jan at 12:00'],
  ['2026-12-30T12:00', '30 Dec', 'Wednesday 30 December 2026', 'Wed 30 Dec at 12:00'],
  ['2026-01-08T12:00', '8 Jan 2026', 'Thursday 8 January 2026', 'Thu 8 Jan 2026 at 12:00'],
])('formats local time %s as "%s", "%s" and "%s"', (localTime, ...expectedTexts) => {
  const time = new Date(localTime).getTime();

  const texts = [
    formatRelativeTime(time, NOW),
    formatDayHeading(time, NOW),
    formatDateTime(time, NOW),
  ];

  expect(texts).toEqual(expectedTexts);
});
