/** @jest-environment ./__tests__/support/timeZoneEnvironment.js */
import {getPresetDueAt} from './duePresets';

declare function setTimeZone(timeZone: string): void;

describe('getPresetDueAt', () => {
  it.each([
    ['tomorrow', '2027-01-09T14:00:00+01:00'],
    ['inThreeDays', '2027-01-11T14:00:00+01:00'],
    ['nextWeek', '2027-01-15T14:00:00+01:00'],
  ] as const)('puts %s at the current local hour', (preset, expectedTime) => {
    setTimeZone('Europe/Berlin');

    const dueAt = getPresetDueAt(preset, Date.parse('2027-01-08T14:25:31.500+01:00'));

    expect(dueAt).toBe(Date.parse(expectedTime));
  });

  it.each(['2027-01-08T23:40:00+01:00', '2027-01-08T05:10:00+01:00'])(
    'puts a preset chosen at night (%s) at 09:00',
    now => {
      setTimeZone('Europe/Berlin');

      const dueAt = getPresetDueAt('tomorrow', Date.parse(now));

      expect(dueAt).toBe(Date.parse('2027-01-09T09:00:00+01:00'));
    },
  );

  it.each([
    ['America/New_York', '2027-03-10T10:00:00-05:00', '2027-03-17T10:00:00-04:00'],
    ['Europe/London', '2027-10-27T16:00:00+01:00', '2027-11-03T16:00:00+00:00'],
    ['Australia/Lord_Howe', '2027-03-31T11:00:00+11:00', '2027-04-07T11:00:00+10:30'],
  ])('keeps the local hour across a daylight-saving change in %s', (zone, now, expectedTime) => {
    setTimeZone(zone);

    expect(getPresetDueAt('nextWeek', Date.parse(now))).toBe(Date.parse(expectedTime));
  });

  it('counts days from the local date at UTC+12', () => {
    setTimeZone('Pacific/Auckland');

    const dueAt = getPresetDueAt('tomorrow', Date.parse('2027-06-23T09:00:00+12:00'));

    expect(dueAt).toBe(Date.parse('2027-06-24T09:00:00+12:00'));
  });
});
