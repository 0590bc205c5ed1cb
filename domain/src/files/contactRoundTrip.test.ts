import fc from 'fast-check';
import {buildVcard} from '../accounts/buildVcard';
import {buildContactPhone} from '../contacts/phoneNumber';
import type {ContactDraft} from '../model';
import {parseContactsCsv} from './csv/contactsCsv';
import {formatContactsCsvHeader, formatContactsCsvRows} from './csv/contactsCsvExport';
import {parseVcards} from './vcard/vcards';

const PROPERTY_OPTIONS = {seed: 20_270_108, numRuns: 150};
const DETAIL_COUNTS = {phoneCount: 3, emailCount: 3};

const TEXT_FRAGMENTS = [
  'Ana',
  'Zdeněk',
  '山田',
  '👩‍🎨',
  'de la',
  'N/A',
  '007',
  '=',
  '+',
  '-',
  '@',
  "'",
  '"',
  ',',
  ';',
  ':',
  '\\',
  '\\n',
  '=C3',
  'END:VCARD',
  'Name',
  'x'.repeat(35),
];
const PHONE_TEXTS = [
  '415 555 0132',
  '+44 20 7946 0958',
  '+1 212 555 0100 x101',
  '+1 212 555 0100 ext. 102',
  '555-01',
  '0012',
  '4.15555E+09',
];
const ADDRESSES = [
  'ana@example.com',
  "o'neil+crm@example.com",
  '-dash@example.com',
  'Zoë@Bücher.example',
  'not an address',
];

const textArbitrary = fc
  .array(fc.constantFrom(...TEXT_FRAGMENTS), {minLength: 1, maxLength: 5})
  .map(fragments => fragments.join(''));

const phoneArbitrary = fc
  .tuple(
    fc.constantFrom('mobile', 'work', 'home', 'main', 'fax', 'other', 'site; gate'),
    fc.constantFrom(...PHONE_TEXTS),
  )
  .map(([label, text]) => buildContactPhone(label, text, 'US'));

const emailArbitrary = fc.record({
  label: fc.constantFrom('work', 'personal', 'other', 'billing'),
  address: fc.constantFrom(...ADDRESSES),
});

const contactArbitrary: fc.Arbitrary<ContactDraft> = fc
  .record({
    firstName: fc.option(textArbitrary, {nil: ''}),
    lastName: fc.option(textArbitrary, {nil: ''}),
    org: fc.option(textArbitrary),
    title: fc.option(textArbitrary),
    industry: fc.option(textArbitrary),
    phones: fc.uniqueArray(phoneArbitrary, {
      maxLength: DETAIL_COUNTS.phoneCount,
      selector: phone => phone.rawText,
    }),
    emails: fc.uniqueArray(emailArbitrary, {
      maxLength: DETAIL_COUNTS.emailCount,
      selector: email => email.address,
    }),
    isOptedOut: fc.boolean(),
  })
  .filter(contact =>
    Boolean(
      contact.firstName ||
      contact.lastName ||
      contact.org ||
      contact.phones[0] ||
      contact.emails[0],
    ),
  );

/** A valid number is exported in international form, so its `rawText` is not compared. */
function getComparableContact(contact: ContactDraft): ContactDraft {
  const phones = contact.phones.map(phone => ({...phone, rawText: phone.e164 ?? phone.rawText}));
  return {industry: null, isOptedOut: false, ...contact, phones};
}

function formatCsv(contacts: ContactDraft[]): string {
  return formatContactsCsvHeader(DETAIL_COUNTS) + formatContactsCsvRows(contacts, DETAIL_COUNTS);
}

function formatVcards(contacts: ContactDraft[]): string {
  return contacts.map(buildVcard).join('');
}

function buildDraft(fields: Partial<ContactDraft>): ContactDraft {
  return {
    firstName: 'Ana',
    lastName: 'Reed',
    org: null,
    title: null,
    phones: [],
    emails: [],
    ...fields,
  };
}

it.each([
  ['CSV', formatCsv, parseContactsCsv],
  ['vCard', formatVcards, parseVcards],
])('imports the same contacts that it exported as %s', (_format, formatContacts, parseContacts) => {
  const property = fc.property(fc.array(contactArbitrary, {maxLength: 8}), contacts => {
    const result = parseContacts(formatContacts(contacts), 'US');

    expect(result.contacts.map(getComparableContact)).toEqual(contacts.map(getComparableContact));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('exports a name that starts with = as text, and restores it on import', () => {
  const text = formatCsv([buildDraft({firstName: '=1+1'})]);

  expect(text).toContain("\r\n'=1+1,Reed,");
  expect(parseContactsCsv(text, 'US').contacts[0].firstName).toBe('=1+1');
});

it('exports numbers as text, so that a spreadsheet keeps every digit', () => {
  const phones = [
    buildContactPhone('mobile', '415 555 0132', 'US'),
    buildContactPhone('work', '0012', 'US'),
  ];

  expect(formatCsv([buildDraft({phones})])).toContain(",mobile,'+14155550132,work,'0012,");
});

it('escapes a semicolon in an exported organisation', () => {
  expect(formatVcards([buildDraft({org: 'Reed; Partners'})])).toContain('ORG:Reed\\; Partners\r\n');
});
