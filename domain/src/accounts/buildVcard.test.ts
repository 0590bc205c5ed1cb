import fc from 'fast-check';
import ICAL from 'ical.js';
import {buildContactPhone} from '../contacts';
import {buildVcard, type VcardFields} from './buildVcard';

const ANA: VcardFields = {
  firstName: 'Ana',
  lastName: 'Reed',
  org: null,
  title: null,
  phones: [],
  emails: [],
};

function buildLines(fields: Partial<VcardFields>) {
  return buildVcard({...ANA, ...fields}).split('\r\n');
}

it.each<[Partial<VcardFields>, string]>([
  [{}, 'VERSION:3.0'],
  [{}, 'N:Reed;Ana;;;'],
  [{org: 'Reed; Partners'}, 'ORG:Reed\\; Partners'],
  [{title: 'VP, Sales'}, 'TITLE:VP\\, Sales'],
  [{firstName: '', lastName: '', org: 'Blue Fern Tools'}, 'FN:Blue Fern Tools'],
  [{phones: [buildContactPhone('mobile', '(212) 555-0100', 'US')]}, 'TEL;TYPE=CELL:+12125550100'],
  [
    {phones: [buildContactPhone('work', '212 555 0100 x101', 'US')]},
    'TEL;TYPE=WORK:+12125550100 ext. 101',
  ],
  [{phones: [buildContactPhone('other', '020 7946 0958', 'US')]}, 'TEL:020 7946 0958'],
  [{emails: [{label: 'assistant', address: 'pa@example.com'}]}, 'item1.X-ABLABEL:assistant'],
  [{isOptedOut: true}, 'X-PITCHFOLIO-DO-NOT-CONTACT:TRUE'],
])('writes %j as %s', (fields, expectedLine) => {
  expect(buildLines(fields)).toContain(expectedLine);
});

it.each(['\r', '\n', '\r\n'])('adds no property for the line break %j in any field', lineBreak => {
  const text = `a${lineBreak}PHOTO:b`;

  const vcard = buildVcard({
    firstName: text,
    lastName: text,
    org: text,
    title: text,
    industry: text,
    note: text,
    website: text,
    phones: [{label: text, rawText: text, e164: null, extension: null}],
    emails: [{label: text, address: text}],
  });

  expect(vcard).not.toMatch(/[\r\n]PHOTO/);
});

it('writes any title so that an independent parser reads it back', () => {
  const character = fc.constantFrom('a', 'é', '漢', '😀', ':', ',', '\\', '\n', '"');

  fc.assert(
    fc.property(fc.string({unit: character, minLength: 1, maxLength: 100, size: 'max'}), title => {
      const card = new ICAL.Component(ICAL.parse(buildVcard({...ANA, title})));
      expect(card.getFirstPropertyValue('title')).toBe(title);
    }),
    {seed: 7},
  );
});
