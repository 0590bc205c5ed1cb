import {buildContactPhone} from '../contacts/phoneNumber';
import type {ContactDraft} from '../model';
import {classifyContactPair} from './classifyContactPair';

function buildDraft(fullName: string, fields: Partial<ContactDraft> = {}): ContactDraft {
  const [firstName, ...otherNames] = fullName.split(' ');
  return {
    firstName,
    lastName: otherNames.join(' '),
    org: null,
    title: null,
    phones: [],
    emails: [],
    ...fields,
  };
}

function buildPhoneFields(rawText: string, label = 'mobile', regionCode = 'US') {
  return {phones: [buildContactPhone(label, rawText, regionCode)]};
}

function buildEmailFields(address: string) {
  return {emails: [{label: 'work', address}]};
}

const WORK_PHONE = buildPhoneFields('212 555 0100', 'work');

describe('classifyContactPair with one name', () => {
  it.each([
    [
      'a number in two formats',
      buildPhoneFields('0261 1234567', 'mobile', 'DE'),
      buildPhoneFields('+49 0261 1234567'),
    ],
    [
      'an address in two letter cases',
      buildEmailFields('Ana@Example.com'),
      buildEmailFields('ana@example.com'),
    ],
    ['a company in two spellings', {org: 'Ácme, Inc.'}, {org: 'acme inc'}],
  ])('matches %s', (_, firstFields, secondFields) => {
    expect(
      classifyContactPair(
        buildDraft('Ana Reed', firstFields),
        buildDraft('ANA REED', secondFields),
      ),
    ).toBe('duplicate');
  });

  it.each([
    ['a name without a company', {}, {}],
    ['two companies', {org: 'Acme'}, {org: 'Globex'}],
    ['an invalid number', buildPhoneFields('020 7946 0958'), buildPhoneFields('020 7946 0958')],
    ['an empty address', buildEmailFields(''), buildEmailFields('')],
    ['a placeholder address', buildEmailFields('n/a'), buildEmailFields('n/a')],
    [
      'two extensions',
      buildPhoneFields('+1 212 555 0100 x101'),
      buildPhoneFields('+1 212 555 0100 ext. 102'),
    ],
  ])('does not match %s', (_, firstFields, secondFields) => {
    expect(
      classifyContactPair(
        buildDraft('Ana Reed', firstFields),
        buildDraft('Ana Reed', secondFields),
      ),
    ).toBe('distinct');
  });

  it('does not match a company without a name', () => {
    expect(classifyContactPair(buildDraft('', {org: 'Acme'}), buildDraft('', {org: 'Acme'}))).toBe(
      'distinct',
    );
  });
});

describe('classifyContactPair with conflicting names', () => {
  it.each([
    ['a work number', WORK_PHONE, 'possibleDuplicate'],
    ['a main number', buildPhoneFields('212 555 0100', 'Main'), 'possibleDuplicate'],
    ['a fax number', buildPhoneFields('212 555 0100', 'home fax'), 'possibleDuplicate'],
    ['a fixed line', buildPhoneFields('+44 20 7946 0958'), 'possibleDuplicate'],
    ['a toll-free number', buildPhoneFields('800 234 5678'), 'possibleDuplicate'],
    ['info@', buildEmailFields('Info@acme.example'), 'possibleDuplicate'],
    ['a regional sales mailbox', buildEmailFields('sales.uk@acme.example'), 'possibleDuplicate'],
    ['a mobile number', buildPhoneFields('415 555 0132'), 'duplicate'],
    ['a personal address', buildEmailFields('reed@acme.example'), 'duplicate'],
    [
      'a work number and a personal address',
      {...WORK_PHONE, ...buildEmailFields('reed@acme.example')},
      'duplicate',
    ],
  ])('classifies a match on %s', (_, fields, expected) => {
    expect(
      classifyContactPair(buildDraft('Ana Reed', fields), buildDraft('Ben Cole', fields)),
    ).toBe(expected);
  });

  it('takes the work label from either contact', () => {
    const mobileContact = buildDraft('Ana Reed', buildPhoneFields('212 555 0100'));

    expect(classifyContactPair(mobileContact, buildDraft('Ben Cole', WORK_PHONE))).toBe(
      'possibleDuplicate',
    );
  });
});

describe('classifyContactPair on a work number', () => {
  it.each([
    ['Ana Reed', '', 'duplicate'],
    ['Ana Reed', 'Ana', 'duplicate'],
    ['Ana Reed', 'A. Reed', 'duplicate'],
    ['Ana Reed', 'Reed Ana', 'duplicate'],
    ['Ana Reed', 'Ána Maria Reed', 'duplicate'],
    ["Ana O'Reed", 'Ana OReed', 'duplicate'],
    ['Ana Reed', 'Alan Reed', 'possibleDuplicate'],
    ['Ana Reed', 'B. Reed', 'possibleDuplicate'],
    ['Ana Reed', 'Ana Cole', 'possibleDuplicate'],
    ['明 李', '明华 李', 'possibleDuplicate'],
  ])('classifies "%s" and "%s" as %s', (firstName, secondName, expected) => {
    const firstContact = buildDraft(firstName, WORK_PHONE);
    const secondContact = buildDraft(secondName, WORK_PHONE);

    expect([
      classifyContactPair(firstContact, secondContact),
      classifyContactPair(secondContact, firstContact),
    ]).toEqual([expected, expected]);
  });
});
