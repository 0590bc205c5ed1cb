import {buildContactPhone, formatPhoneNumber, normalizePhoneNumber} from './phoneNumber';
import {findPreferredPhone} from './preferredPhone';

describe('normalizePhoneNumber', () => {
  it.each([
    ['DE', '0261 1234567', '+492611234567', null],
    ['DE', '+49 0261 1234567', '+492611234567', null],
    ['US', '+1 212 555 0100 x101', '+12125550100', '101'],
    ['US', '+1 212 555 0100 ext. 102', '+12125550100', '102'],
    ['US', '020 7946 0958', null, null],
    ['US', '', null, null],
  ])('in region %s parses "%s" as %s with extension %s', (regionCode, rawText, e164, extension) => {
    expect(normalizePhoneNumber(rawText, regionCode)).toEqual({e164, extension});
  });

  it('rejects an unsupported regionCode', () => {
    expect(() => normalizePhoneNumber('555 0132', 'UN')).toThrow(
      'regionCode must be an ISO 3166-1 alpha-2 code, got "UN"',
    );
  });
});

describe('formatPhoneNumber', () => {
  it.each([
    ['4155550132', '(415) 555-0132'],
    ['+44 20 7946 0958', '+44 20 7946 0958'],
    ['212 555 0100 x101', '(212) 555-0100 ext. 101'],
    ['020 7946 0958', '020 7946 0958'],
  ])('formats "%s" as "%s" in the US', (rawText, expectedText) => {
    expect(formatPhoneNumber(buildContactPhone('work', rawText, 'US'), 'US')).toBe(expectedText);
  });
});

describe('findPreferredPhone', () => {
  const fax = buildContactPhone('fax', '212 555 0101', 'US');
  const work = buildContactPhone('work', '212 555 0102', 'US');
  const mobile = buildContactPhone('mobile', '212 555 0103', 'US');
  const invalidMobile = buildContactPhone('mobile', '555-01', 'US');

  it.each([
    ['a mobile over a work number', [work, mobile], mobile],
    ['a valid number over an invalid mobile', [invalidMobile, work], work],
    ['a work number over a fax', [fax, work], work],
    ['null for no phones', [], null],
  ])('returns %s', (_description, phones, expectedPhone) => {
    expect(findPreferredPhone(phones)).toBe(expectedPhone);
  });
});
