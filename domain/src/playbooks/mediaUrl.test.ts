import {formatMediaUrl, normalizeMediaUrl} from './mediaUrl';

describe('normalizeMediaUrl', () => {
  it.each([
    ['example.com/deck', 'https://example.com/deck'],
    ['  example.com/deck\n', 'https://example.com/deck'],
    ['example.com:8443/deck', 'https://example.com:8443/deck'],
    ['HTTPS://Example.com/Deck?a=1&b=2#p3', 'https://example.com/Deck?a=1&b=2#p3'],
    ['example.com/go?to=http://other.example', 'https://example.com/go?to=http://other.example'],
  ])('returns %j as %s', (text, expectedUrl) => {
    expect(normalizeMediaUrl(text)).toBe(expectedUrl);
  });

  it.each([
    'http://example.com/deck',
    // eslint-disable-next-line no-script-url
    'javascript:alert(1)',
    'data:text/html,deck',
    'file:///deck.pdf',
    'mailto:ana@example.com',
    'tel:5550100',
    'ana@example.com',
    'https://example.com@other.example',
    'https://one.example/a https://two.example/b',
    'deck',
    '1.5',
    'https://',
    '',
  ])('refuses %j', text => {
    expect(normalizeMediaUrl(text)).toBeNull();
  });
});

describe('formatMediaUrl', () => {
  it('removes the scheme and the trailing slash', () => {
    expect(formatMediaUrl('https://video.example/')).toBe('video.example');
  });
});
