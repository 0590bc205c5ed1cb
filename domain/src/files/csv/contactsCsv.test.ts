import type {ContactDraft} from '../../model';
import {parseContactsCsv} from './contactsCsv';

function parseFirstContact(text: string, regionCode = 'US'): ContactDraft {
  return parseContactsCsv(text, regionCode).contacts[0];
}

describe('vendor layouts', () => {
  it('reads a Google export with several values in a cell', () => {
    const text =
      'First Name,Last Name,Organization Name,Organization Title,Labels,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value\n' +
      'Ana,Reed,Blue Fern,Buyer,* myContacts,* Home,ana@example.com ::: a.reed@example.com,Mobile,415 555 0132,Work Fax,212 555 0100';

    expect(parseFirstContact(text)).toEqual({
      firstName: 'Ana',
      lastName: 'Reed',
      org: 'Blue Fern',
      title: 'Buyer',
      phones: [
        {label: 'mobile', rawText: '415 555 0132', e164: '+14155550132', extension: null},
        {label: 'fax', rawText: '212 555 0100', e164: '+12125550100', extension: null},
      ],
      emails: [
        {label: 'personal', address: 'ana@example.com'},
        {label: 'personal', address: 'a.reed@example.com'},
      ],
    });
  });

  it('reads an older Google export', () => {
    const text =
      'Name,Given Name,Family Name,Phone 1 - Type,Phone 1 - Value,Organization 1 - Name\n' +
      'Ana Maria Reed,Ana Maria,Reed,Studio,415 555 0132,Blue Fern';

    expect(parseFirstContact(text)).toMatchObject({
      firstName: 'Ana Maria',
      lastName: 'Reed',
      org: 'Blue Fern',
      phones: [{label: 'studio'}],
    });
  });

  it('reads an Outlook export', () => {
    const text =
      "Title,First Name,Last Name,Company,Job Title,Assistant's Phone,Business Phone,Business Fax,Mobile Phone,E-mail Address,E-mail Type,E-mail Display Name,E-mail 2 Address\n" +
      'Ing.,Ana,Reed,Blue Fern,Buyer,212 555 0199,212 555 0100 x101,212 555 0101,415 555 0132,ana@example.com,SMTP,Ana (ana@example.com),ar@example.com';

    expect(parseFirstContact(text)).toMatchObject({
      title: 'Buyer',
      phones: [
        {label: 'work', e164: '+12125550100', extension: '101'},
        {label: 'fax'},
        {label: 'mobile'},
      ],
      emails: [{address: 'ana@example.com'}, {address: 'ar@example.com'}],
    });
  });

  it('reads a LinkedIn export below its notice', () => {
    const text =
      'Notes:\n"When exporting your connections, some addresses may be missing."\n\n' +
      'First Name,Last Name,URL,Email Address,Company,Position\n' +
      'Ana,Reed,https://network.example/ana,,Blue Fern,Buyer';

    expect(parseContactsCsv(text, 'US')).toEqual({
      contacts: [
        {
          firstName: 'Ana',
          lastName: 'Reed',
          org: 'Blue Fern',
          title: 'Buyer',
          phones: [],
          emails: [],
        },
      ],
      skippedRows: [],
    });
  });

  it('reads a HubSpot export without taking the record id or the owner as contact details', () => {
    const text =
      'Record ID,First Name,Last Name,Email,Phone Number,Owner Email,Associated Company\n' +
      '2125550111,Ana,Reed,ana@example.com,415 555 0132,alex@seller.example,Blue Fern';

    expect(parseFirstContact(text)).toMatchObject({
      org: 'Blue Fern',
      phones: [{e164: '+14155550132'}],
      emails: [{address: 'ana@example.com'}],
    });
  });
});

describe('hand-made sheets', () => {
  it.each([
    ['a byte order mark', '\ufeffName,Phone\nAna Reed,415 555 0132'],
    ['semicolons', 'Name;Phone\nReed, Ana;415 555 0132'],
    ['tabs', 'Name\tPhone\nAna Reed\t415 555 0132'],
    ['a separator line', 'sep=|\nName|Phone\nAna Reed|415 555 0132'],
    ['CR line ends', 'Name,Phone\rAna Reed,415 555 0132\r'],
    ['mixed line ends', '\nName,Phone\r\nAna Reed,415 555 0132\n'],
    ['padded upper-case headers', ' FULL_NAME , PHONE NO. \nAna Reed,415 555 0132'],
    ['empty rows and columns', ',,\n,Name,Phone\n,,\n,Ana Reed,415 555 0132,\n\n'],
    ['a title above the header', 'Leads, by region, 2026\nName;Phone\nAna Reed;415 555 0132'],
    ['a repeated header', 'Name,Phone\nAna Reed,415 555 0132\nName,Phone'],
    ['a Markdown fence', '```csv\nName,Phone\nAna Reed,415 555 0132\n```'],
    ['placeholders', 'Name,Phone,Email,Company\nAna Reed,415 555 0132,N/A,-'],
    ['a space before a quoted cell', 'Phone, Name\n"415 555 0132", "Ana Reed"'],
    ['a text formula', 'Name,Phone\nAna Reed,="415 555 0132"'],
    ['invisible characters', 'Name,Phone\nAna\u00a0Reed,\u202a415 555 0132\u202c'],
  ])('reads a sheet with %s', (_description, text) => {
    const phone = {label: 'work', rawText: '415 555 0132', e164: '+14155550132', extension: null};

    expect(parseContactsCsv(text, 'US')).toEqual({
      contacts: [
        {firstName: 'Ana', lastName: 'Reed', org: null, title: null, phones: [phone], emails: []},
      ],
      skippedRows: [],
    });
  });

  it.each([
    'Name,Surname\nAna,Reed',
    'Vorname,Name\nAna,Reed',
    'First name,Name\nAna,Ana Reed',
    'Title,Name\nMs,Ana Reed',
  ])('finds the name in %j', text => {
    expect(parseFirstContact(text)).toMatchObject({
      firstName: 'Ana',
      lastName: 'Reed',
      title: null,
    });
  });

  it('does not split a company into a first and a last name', () => {
    expect(parseFirstContact('Name,Company\nBlue Fern Tools,Blue Fern Tools')).toMatchObject({
      firstName: '',
      lastName: '',
      org: 'Blue Fern Tools',
    });
  });

  it('keeps the line breaks of a note', () => {
    expect(parseFirstContact('Name,Notes\r\nAna,"Met in May\r\nWants a pilot"').note).toBe(
      'Met in May\nWants a pilot',
    );
  });

  it.each([
    ['Yes', true],
    ['x', true],
    ['FALSE', undefined],
    ['', undefined],
  ])('reads the opt-out mark %j as %s', (cell, isOptedOut) => {
    expect(parseFirstContact(`Name,Unsubscribed\nAna,${cell}`).isOptedOut).toBe(isOptedOut);
  });

  it.each([
    ['415 555 0132 / 212 555 0100', 'US', ['+14155550132', '+12125550100']],
    ['0261/1234567', 'DE', ['+492611234567']],
    ['4155550132.0', 'US', ['+14155550132']],
  ])('reads the phone cell %j in %s', (cell, regionCode, expectedNumbers) => {
    const {phones} = parseFirstContact(`Name,Phone\nAna,${cell}`, regionCode);

    expect(phones.map(phone => phone.e164)).toEqual(expectedNumbers);
  });

  it.each([
    ['a@example.com; b@example.com', ['a@example.com', 'b@example.com']],
    ['Reed, Ana <a@example.com>', ['a@example.com']],
    ['mailto:a@example.com', ['a@example.com']],
    ['a@example.com, A@EXAMPLE.COM', ['a@example.com']],
    ['ana reed@example.com', ['ana reed@example.com']],
  ])('reads the email cell %j', (cell, expectedAddresses) => {
    const {emails} = parseFirstContact(`Name,Email\nAna,"${cell}"`);

    expect(emails.map(email => email.address)).toEqual(expectedAddresses);
  });

  it.each([
    ['4.15555E+09', 'US'],
    ['4,15555E+09', 'LU'],
  ])('flags %s in %s and never guesses its digits', (rawText, regionCode) => {
    expect(parseFirstContact(`Name;Phone\nAna;${rawText}`, regionCode).phones).toEqual([
      {label: 'work', rawText, e164: null, extension: null},
    ]);
  });
});

describe('skipped rows', () => {
  it.each([
    [',Buyer', 'It has no name, company, phone number or email address.'],
    [`Ben,${'x'.repeat(201)}`, 'Job title: Use 200 characters or fewer.'],
    ['"Ben,Buyer', 'A quotation mark (") is unmatched. Remove it or close it.'],
    ['"Bud" Cole,Buyer', 'A quotation mark (") is unmatched. Remove it or close it.'],
    ['Cole, Ben,Buyer', expect.stringContaining('more cells than the header')],
    ['x'.repeat(200_001), 'The row is longer than 200,000 characters.'],
  ])('gives the row and reason of case %# and reads the next row', (row, reason) => {
    const result = parseContactsCsv(`Name,Job title\n\n${row}\nAna,"Head, IT"\n`, 'US');

    expect(result).toMatchObject({
      contacts: [{firstName: 'Ana', title: 'Head, IT'}],
      skippedRows: [{rowNumber: 3, reason}],
    });
  });

  it('counts a cell with line breaks as one row, as a spreadsheet does', () => {
    const {skippedRows} = parseContactsCsv('Name,Notes\nAna,"one\ntwo"\n,orphan', 'US');

    expect(skippedRows[0].rowNumber).toBe(3);
  });
});

describe('refused files', () => {
  it.each([
    ['Windows-1252', Buffer.from('Name\nZoë Müller', 'latin1')],
    ['UTF-16', Buffer.from('Name\nAna Reed', 'utf16le')],
  ])('names the remedy for %s text', (_encoding, bytes) => {
    expect(() => parseContactsCsv(bytes.toString('utf8'), 'US')).toThrow('choose “CSV UTF-8”');
  });

  it('asks for a header when a column cannot be identified', () => {
    expect(() => parseContactsCsv('Ana,ana@example.com', 'US')).toThrow('no header row');
  });

  it('stops after 100 malformed rows', () => {
    expect(() => parseContactsCsv(`Name\n${'"Bud" Cole\n'.repeat(101)}`, 'US')).toThrow(
      "More than 100 rows of this file can't be read",
    );
  });
});

it('reads every row of a file that spans several parsing windows', () => {
  const notes = Array.from(
    {length: 3_000},
    (_, index) => `${'line, "quoted"\n'.repeat(index % 30)}${index}`,
  );
  const rows = notes.map(note => `Ana,"${note.replaceAll('"', '""')}"`);

  const {contacts} = parseContactsCsv(['Name,Notes', ...rows].join('\n'), 'US');

  expect(contacts.map(contact => contact.note)).toEqual(notes);
});
