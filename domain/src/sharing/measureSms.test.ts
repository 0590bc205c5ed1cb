import {measureSms} from './measureSms';

it.each([
  ['no text', '', 0, 0],
  ['160 GSM characters', 'a'.repeat(160), 160, 1],
  ['161 GSM characters', 'a'.repeat(161), 161, 2],
  ['a euro sign, which takes two positions', `${'a'.repeat(159)}€`, 160, 2],
  ['a curly apostrophe, which needs UCS-2', `${'a'.repeat(159)}’`, 160, 3],
  ['an emoji', 'Thanks 👍', 8, 1],
  ['the longest text that is segmented', 'a'.repeat(1_530), 1_530, 10],
  ['a longer text without segmenting it', 'a'.repeat(200_000), 200_000, null],
])('measures %s', (_description, text, characterCount, segmentCount) => {
  expect(measureSms(text)).toEqual({characterCount, segmentCount});
});
