import type {ContactDraft} from '../../model';
import {parseVcards} from './vcards';

function buildCard(lines: string[], version = '3.0'): string {
  return ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD', ''].join('\r\n');
}

function parseCard(lines: string[], version?: string): ContactDraft {
  return parseVcards(buildCard(lines, version), 'US').contacts[0];
}

describe('names', () => {
  it.each([
    ['N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Nov=C3=A1k;Zden=C4=9Bk;;;'],
    ['N;QUOTED-PRINTABLE:Nov=C3=A1k;Zden=C4=9Bk;;;'],
    ['N;ENCODING=QUOTED-PRINTABLE:Nov=C3=\r\n=A1k;Zd= \r\nen=C4=9Bk;;;'],
    ['N:Nová\r\n k;Zden\r\n\těk'],
  ])('decodes %j', line => {
    expect(parseCard([line], '2.1')).toMatchObject({firstName: 'Zdeněk', lastName: 'Novák'});
  });

  it('decodes quoted-printable text in a declared Latin charset', () => {
    const line = 'N;CHARSET=Windows-1252;ENCODING=QUOTED-PRINTABLE:M=FCller;Zo=EB';

    expect(parseCard([line], '2.1')).toMatchObject({firstName: 'Zoë', lastName: 'Müller'});
  });

  it('reads a surname-only card, an FN-only card and an ordinary card as three contacts', () => {
    const text =
      buildCard(['N:Okoro;;;;', 'FN:Okoro']) +
      buildCard(['FN:Ben Cole']) +
      buildCard(['N:Reed;Ana;;Dr.;', 'FN:Dr. Ana Reed']);

    const names = parseVcards(text, 'US').contacts.map(({firstName, lastName}) => [
      firstName,
      lastName,
    ]);

    expect(names).toEqual([
      ['', 'Okoro'],
      ['Ben', 'Cole'],
      ['Ana', 'Reed'],
    ]);
  });

  it.each([
    [['FN:Blue Fern Tools', 'ORG:Blue Fern Tools']],
    [['FN:Blue Fern Tools', 'KIND:org']],
    [['FN:Blue Fern', 'ORG:Blue Fern Tools;Sales', 'X-ABShowAs:COMPANY']],
  ])('reads %j as an organisation', lines => {
    expect(parseCard(lines)).toMatchObject({firstName: '', lastName: '', org: 'Blue Fern Tools'});
  });

  it('does not use an address as a first name', () => {
    expect(parseCard(['FN:ana@example.com', 'EMAIL:ana@example.com']).firstName).toBe('');
  });
});

describe('details', () => {
  it('keeps a grouped email and a tel URI', () => {
    const lines = [
      'item1.EMAIL;type=INTERNET:ana@example.com',
      'TEL;VALUE=uri:tel:+1-212-555-0100',
    ];

    expect(parseCard(lines, '4.0')).toMatchObject({
      emails: [{address: 'ana@example.com'}],
      phones: [{e164: '+12125550100'}],
    });
  });

  it('reads the extension of a tel URI', () => {
    expect(
      parseCard(['TEL;VALUE=uri:tel:+1-212-555-0100;ext=102'], '4.0').phones[0].extension,
    ).toBe('102');
  });

  it.each([
    [['TEL;CELL;PREF:415 555 0132'], 'mobile'],
    [['TEL;type=WORK;type=FAX:415 555 0132'], 'fax'],
    [['TEL;TYPE="voice,home":415 555 0132'], 'home'],
    [['TEL:415 555 0132'], 'other'],
    [['item2.TEL:415 555 0132', 'item2.X-ABLabel:_$!<AssistantPhone>!$_'], 'assistant phone'],
    [['item2.TEL:415 555 0132', 'item2.X-ABLabel:Workshop'], 'workshop'],
  ])('labels %j as %s', (lines, label) => {
    expect(parseCard(lines).phones[0].label).toBe(label);
  });

  it('unescapes a structured value and leaves out the department', () => {
    expect(parseCard(['ORG:Reed\\; Partners\\, Ltd;Sales']).org).toBe('Reed; Partners, Ltd');
  });

  it.each([
    ['3.0', 'C:\new'],
    ['2.1', 'C:\\new'],
  ])('applies the escapes of version %s to a note', (version, expectedNote) => {
    expect(parseCard(['FN:Ana', 'NOTE:C:\\new'], version).note).toBe(expectedNote);
  });

  it('ignores empty properties and a photo', () => {
    const lines = [
      'FN:Ana',
      'N:',
      'TEL:',
      'EMAIL;HOME:',
      'ORG:;',
      'PHOTO;ENCODING=b:AAAA',
      ' BBBB=',
      '',
      'TITLE:Buyer',
    ];

    expect(parseCard(lines)).toEqual({
      firstName: 'Ana',
      lastName: '',
      org: null,
      title: 'Buyer',
      phones: [],
      emails: [],
    });
  });
});

describe('files', () => {
  const TWO_CARDS = buildCard(['FN:Ana Reed']) + buildCard(['FN:Ben Cole']);

  it.each([
    ['LF line ends', TWO_CARDS.replaceAll('\r\n', '\n')],
    ['CR CR LF line ends', TWO_CARDS.replaceAll('\r\n', '\r\r\n')],
    ['a byte order mark before each card', TWO_CARDS.replaceAll('BEGIN', '\ufeffBEGIN')],
    ['no line break between cards', TWO_CARDS.replace('END:VCARD\r\n', 'END:VCARD')],
    [
      'lower-case property names',
      TWO_CARDS.replace(/^[A-Z]+:(?:VCARD)?/gm, name => name.toLowerCase()),
    ],
    ['no BEGIN lines', TWO_CARDS.replaceAll('BEGIN:VCARD\r\n', '')],
    ['no version', TWO_CARDS.replaceAll('VERSION:3.0\r\n', '')],
    ['an embedded agent', TWO_CARDS.replace('FN:', `AGENT:\r\n${buildCard(['FN:Cy Park'])}FN:`)],
    ['a note that quotes a marker', TWO_CARDS.replace('FN:', 'NOTE:BEGIN:VCARD\r\nFN:')],
  ])('reads a file with %s', (_description, text) => {
    expect(parseVcards(text, 'US')).toMatchObject({
      contacts: [{firstName: 'Ana'}, {firstName: 'Ben'}],
      skippedRows: [],
    });
  });

  it.each([
    ['BEGIN:VCARD\r\nFN:Cy Park\r\n', 'The card is cut off: its END:VCARD line is missing.'],
    [buildCard(['TITLE:Buyer']), 'It has no name, company, phone number or email address.'],
    [buildCard(['FN:Suppliers', 'KIND:group']), 'It is a group, not a contact.'],
    [buildCard(['FN;ENCODING=QUOTED-PRINTABLE:M=FCller']), expect.stringContaining("isn't UTF-8")],
    [
      buildCard(['FN;CHARSET=SHIFT_JIS;ENCODING=QUOTED-PRINTABLE:=C3=A1']),
      expect.stringContaining("isn't UTF-8"),
    ],
  ])('skips the broken card %j and reads the rest', (brokenCard, reason) => {
    const text = buildCard(['FN:Ana Reed']) + brokenCard + buildCard(['FN:Ben Cole']);

    expect(parseVcards(text, 'US')).toMatchObject({
      contacts: [{firstName: 'Ana'}, {firstName: 'Ben'}],
      skippedRows: [{rowNumber: 2, reason}],
    });
  });

  it('skips a card with an oversized value', () => {
    const {skippedRows} = parseVcards(buildCard([`FN:${'x'.repeat(200_001)}`]), 'US');

    expect(skippedRows[0].reason).toBe('One of its values is longer than 200,000 characters.');
  });

  it('refuses text that holds no card', () => {
    expect(() => parseVcards('BEGIN:VCALENDAR\r\nEND:VCALENDAR', 'US')).toThrow('holds no vCards');
  });

  it('refuses wrongly decoded text', () => {
    expect(() => parseVcards(buildCard(['FN:M\ufffdller']), 'US')).toThrow("isn't saved as UTF-8");
  });
});

it('reduces a run of 100,000 spaces to one', () => {
  const card = `BEGIN:VCARD\nFN:Ana Reed\nNOTE:Call${' '.repeat(100_000)}Monday\nEND:VCARD`;

  expect(parseVcards(card, 'US').contacts[0].note).toBe('Call Monday');
});
