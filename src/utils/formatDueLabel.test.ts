/** @jest-environment ./__tests__/support/timeZoneEnvironment.js */
import {formatDueLabel} from './formatDueLabel';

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
