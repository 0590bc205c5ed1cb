import {type PlaybookItemDetails, STARTER_PLAYBOOKS} from '../../playbooks';
import {type ParsedFile, partitionRows} from '../parsedRows';
import {formatPlaybookCsv, readPlaybookCsv} from './playbookCsv';

const HEADER = 'kind,title,subject,message,link';

function parsePlaybook(text: string): ParsedFile<PlaybookItemDetails> {
  return partitionRows(readPlaybookCsv(text));
}

describe('readPlaybookCsv', () => {
  it.each([
    ['the exported layout', `${HEADER}\nDemo video,Demo,,"Hi,\nhere it is",example.com/demo`],
    [
      'a semicolon sheet with a title',
      '\ufeffMy playbook;;;\r\n;;;\r\nTitle;TYPE;Message;Link (optional)\r\nDemo;video;"Hi,\r\nhere it is";https://example.com/demo\r\n;;;\r\n',
    ],
    [
      'other column names',
      'Name\tKind\tEmail subject\tBody\tURL\tOwner\nDemo\tDEMO\tN/A\t"Hi,\nhere it is"\texample.com/demo\tAlex',
    ],
    [
      'a Markdown fence',
      `\`\`\`csv\n${HEADER}\nvideo,Demo,,"Hi,\nhere it is",example.com/demo\n\`\`\``,
    ],
  ])('reads %s', (_description, text) => {
    expect(parsePlaybook(text)).toEqual({
      values: [
        {
          kind: 'video',
          title: 'Demo',
          subject: null,
          body: 'Hi,\nhere it is',
          mediaUrl: 'https://example.com/demo',
        },
      ],
      skippedRows: [],
    });
  });

  it('names an untitled item after its kind', () => {
    expect(parsePlaybook('kind,message\nthank you,Thanks').values[0].title).toBe('Thank-you note');
  });

  it('reads an item without a kind as other', () => {
    expect(parsePlaybook('title,message\nHello,Hi').values[0].kind).toBe('other');
  });

  it.each([
    ['pitch,Deck,,,', 'Message: Write the message.'],
    [
      'pitch,Deck,,Hi,ftp://example.com/deck',
      'Link: Use a secure web link, such as https://example.com/deck.',
    ],
    [
      'webinar,Deck,,Hi,',
      expect.stringContaining('Kind: Change “webinar” to one of Pitch deck, Demo video'),
    ],
    [`pitch,Deck,,${'x'.repeat(10_001)},`, 'Message: Use 10,000 characters or fewer.'],
  ])('gives the row and reason of case %# and reads the next row', (row, reason) => {
    expect(parsePlaybook(`${HEADER}\n${row}\nother,Kept,,Hi,`)).toMatchObject({
      values: [{title: 'Kept'}],
      skippedRows: [{rowNumber: 2, reason}],
    });
  });

  it.each([
    ['Name,Phone\nAna,415 555 0132', 'no “message” column'],
    ['title,text,body\nDeck,Short,Long', 'The columns “text” and “body” mean the same thing'],
    [`${HEADER}\npitch,Caf\ufffd,,Hi,`, 'choose “CSV UTF-8”'],
  ])('refuses %j', (text, message) => {
    expect(() => parsePlaybook(text)).toThrow(message);
  });
});

describe('formatPlaybookCsv', () => {
  const FORMULA_ITEM: PlaybookItemDetails = {
    kind: 'other',
    title: '=SUM(A1)',
    subject: "'+quoted",
    body: '- one\n- two',
    mediaUrl: null,
  };

  it('writes formulas as text', () => {
    expect(formatPlaybookCsv([FORMULA_ITEM])).toBe(
      `\ufeff${HEADER}\r\nOther,'=SUM(A1),''+quoted,"'- one\n- two",\r\n`,
    );
  });

  it('round-trips every starter item and formula-like text', () => {
    const items = [...STARTER_PLAYBOOKS.flatMap(starter => starter.items), FORMULA_ITEM];

    expect(parsePlaybook(formatPlaybookCsv(items))).toEqual({values: items, skippedRows: []});
  });
});
