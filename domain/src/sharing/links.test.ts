import {findBareHostNames, findLinkKeys} from './links';

it.each([
  ['Deck: https://example.com/d?a=1&b=2.', ['example.com/d?a=1&b=2']],
  [
    '(see https://example.com/a_(b)), then www.example.org!',
    ['example.com/a_(b)', 'www.example.org'],
  ],
  ['“example.com/deck”', ['example.com/deck']],
  ['Open 24/7 and/or write to ana@example.com', []],
])('finds the links in %j', (text, expectedKeys) => {
  expect(findLinkKeys(text)).toEqual(expectedKeys);
});

it('finds bare host names but not the parts of an email address', () => {
  const text = 'Visit Offers.example or write to ana.reed@mail.example.';

  expect(findBareHostNames(text)).toEqual(['offers.example']);
});
