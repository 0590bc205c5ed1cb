/** @jest-environment ./__tests__/support/timeZoneEnvironment.js */
import {getDueStatus} from './task';

declare function setTimeZone(timeZone: string): void;

describe('getDueStatus', () => {
  it.each([
    ['2027-06-23T09:41+12:00', 'overdue'],
    ['2027-06-23T23:59+12:00', 'today'],
    ['2027-06-24T00:00+12:00', 'upcoming'],
  ])('classifies %s as %s by the local date', (dueTime, expectedStatus) => {
    setTimeZone('Pacific/Auckland');

    const status = getDueStatus(Date.parse(dueTime), Date.parse('2027-06-23T09:41+12:00'));

    expect(status).toBe(expectedStatus);
  });
});
