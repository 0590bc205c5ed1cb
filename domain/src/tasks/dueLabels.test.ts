/** @jest-environment ./__tests__/support/timeZoneEnvironment.js */
import {formatDueDateTime, formatDueLabel, getDueStatus} from './dueLabels';

declare function setTimeZone(timeZone: string): void;

function parseLocalTime(localTime: string): number {
  return Date.parse(`${localTime}+12:00`);
}

// A Wednesday morning at UTC+12, while it is still Tuesday in UTC.
const NOW = parseLocalTime('2027-06-23T09:41:30');

beforeAll(() => setTimeZone('Pacific/Auckland'));

describe('formatDueLabel', () => {
  it.each([
    ['2027-06-21T15:00', '2 days late'],
    ['2027-06-22T09:00', '1 day late'],
    ['2027-06-22T23:30', '10 hours late'],
    ['2027-06-23T08:30', '1 hour late'],
    ['2027-06-23T09:30', '11 min late'],
    ['2027-06-23T09:41', 'Due now'],
    ['2027-06-23T15:00', '15:00'],
    ['2027-06-24T09:00', 'Tomorrow'],
    ['2027-06-29T09:00', 'Tue'],
    ['2027-06-30T09:00', '30 Jun'],
    ['2028-06-30T09:00', '30 Jun 2028'],
  ])('labels %s as "%s"', (dueTime, expectedLabel) => {
    expect(formatDueLabel(parseLocalTime(dueTime), NOW)).toBe(expectedLabel);
  });
});

describe('formatDueDateTime', () => {
  it.each([
    ['2027-06-22T17:05', 'Yesterday at 17:05'],
    ['2027-06-23T15:00', 'Today at 15:00'],
    ['2027-06-24T09:00', 'Tomorrow at 09:00'],
    ['2027-06-30T09:00', 'Wed 30 Jun at 09:00'],
  ])('writes %s as "%s"', (dueTime, expectedText) => {
    expect(formatDueDateTime(parseLocalTime(dueTime), NOW)).toBe(expectedText);
  });
});

describe('getDueStatus', () => {
  it.each([
    ['2027-06-23T09:41:30', 'overdue'],
    ['2027-06-23T23:59', 'today'],
    ['2027-06-24T00:00', 'upcoming'],
  ])('classifies %s as %s', (dueTime, expectedStatus) => {
    expect(getDueStatus(parseLocalTime(dueTime), NOW)).toBe(expectedStatus);
  });
});
