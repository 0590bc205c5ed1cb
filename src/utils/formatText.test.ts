import {formatCount, getInitials, joinParts} from './formatText';

it.each([
  [0, '0 contacts'],
  [1, '1 contact'],
  [12_480, '12,480 contacts'],
])('formats a count of %d as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'contact')).toBe(expectedText);
});

it('joins only the non-empty parts', () => {
  expect(joinParts('Buyer', null, '', false, 'Fern')).toBe('Buyer · Fern');
});

it.each([
  ['Daniel Okafor', 'DO'],
  ['óscar de la Cruz', 'ÓC'],
  ['Okoro', 'O'],
  ['Ana Reed 🎉', 'AR'],
  ['+1 415 555 0132', ''],
])('gives "%s" the initials "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
