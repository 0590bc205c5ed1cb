import {buildContactPhone} from '../contacts/phoneNumber';
import type {ContactDetails} from '../model';
import {compareSurvivorOrder, mergeContactDetails} from './mergeDetails';
import {getUndoDaysLeft} from './undoPeriod';

const DAY_MS = 86_400_000;

function buildDetails(updatedAt: number, fields: Partial<ContactDetails>) {
  const emptyFields = {
    org: null,
    title: null,
    industry: null,
    phones: [],
    emails: [],
    isOptedOut: false,
  };
  return {firstName: 'Ana', lastName: 'Reed', ...emptyFields, ...fields, updatedAt};
}

describe('mergeContactDetails', () => {
  it.each([
    [1, 2, 'Director'],
    [2, 1, 'Buyer'],
  ])(
    'keeps the newest value when the update times are %d and %d',
    (survivorTime, absorbedTime, expected) => {
      const details = mergeContactDetails(
        buildDetails(survivorTime, {title: 'Buyer'}),
        buildDetails(absorbedTime, {title: 'Director'}),
      );

      expect(details.title).toBe(expected);
    },
  );

  it('keeps an older value where the newer one is empty', () => {
    expect(mergeContactDetails(buildDetails(1, {org: 'Acme'}), buildDetails(2, {})).org).toBe(
      'Acme',
    );
  });

  it('lists a number once whatever its format', () => {
    const [phone, reformattedPhone, invalidPhone] = ['415 555 0101', '+14155550101', '555-01'].map(
      rawText => buildContactPhone('mobile', rawText, 'US'),
    );

    const details = mergeContactDetails(
      buildDetails(1, {phones: [phone]}),
      buildDetails(2, {phones: [reformattedPhone, invalidPhone]}),
    );

    expect(details.phones).toEqual([phone, invalidPhone]);
  });

  it('keeps "Do not contact" from the older contact', () => {
    expect(
      mergeContactDetails(buildDetails(1, {isOptedOut: true}), buildDetails(2, {})).isOptedOut,
    ).toBe(true);
  });

  it.each([
    ['Anna', 'Cole', 'Anna', 'Cole'],
    ['A.', 'Reed', 'Ana', 'Reed'],
    ['Ana Reed', '', 'Ana', 'Reed'],
    ['', '', 'Ana', 'Reed'],
  ])('merges the newer name "%s" "%s" with Ana Reed', (firstName, lastName, ...expected) => {
    const details = mergeContactDetails(
      buildDetails(1, {}),
      buildDetails(2, {firstName, lastName}),
    );

    expect([details.firstName, details.lastName]).toEqual(expected);
  });
});

it('sorts the older contact first, then the smaller id', () => {
  const contacts = [
    {id: 'a', createdAt: 2},
    {id: 'c', createdAt: 1},
    {id: 'b', createdAt: 1},
  ];

  expect(contacts.sort(compareSurvivorOrder).map(contact => contact.id)).toEqual(['b', 'c', 'a']);
});

it.each([
  [-DAY_MS, 30],
  [0, 30],
  [30 * DAY_MS - 1, 1],
  [30 * DAY_MS, 0],
])('counts the undo days left %d ms after a merge', (now, expected) => {
  expect(getUndoDaysLeft({mergedAt: 0}, now)).toBe(expected);
});
