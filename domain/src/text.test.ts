import {foldText, truncateText} from './text';

it.each([
  ['Óscar', 'oscar'],
  ['Søren Łukasz', 'soren lukasz'],
  ['Straße', 'strasse'],
  ['O’Neil', "o'neil"],
  ['Иван', 'иван'],
])('folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

it.each([
  ['abcd', 'abcd'],
  ['abcde', 'abc…'],
  ['ab😀cd', 'ab…'],
])('truncates %s to %s at four units', (text, expected) => {
  expect(truncateText(text, 4)).toBe(expected);
});
