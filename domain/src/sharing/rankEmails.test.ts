import {rankEmails} from './rankEmails';

type Records = Record<string, {sendCount: number; bounced: boolean}>;

function rankAddresses(addresses: string[], records: Records = {}, org: string | null = 'Acme') {
  const emails = addresses.map(address => ({label: 'work', address}));
  return rankEmails({org, emails}, new Map(Object.entries(records)));
}

describe('score', () => {
  it.each([
    ['an unused address', 'ana@acme.example', 'Acme', 0, false, 50],
    ['an invalid address', 'ana@acme', 'Acme', 2, false, 0],
    ['free mail for a business contact', 'ana@gmail.com', 'Acme', 0, false, 40],
    ['free mail for a contact without a company', 'ana@gmail.com', null, 0, false, 50],
    ['three sends', 'ana@acme.example', 'Acme', 3, false, 80],
    ['more sends than the maximum allows', 'ana@gmail.com', 'Acme', 9, false, 100],
    ['a bounce', 'ana@acme.example', 'Acme', 0, true, 0],
    ['one send after a bounce', 'ana@acme.example', 'Acme', 1, true, 10],
  ])('scores %s', (_description, address, org, sendCount, bounced, expectedScore) => {
    const [email] = rankAddresses([address], {[address]: {sendCount, bounced}}, org);

    expect(email.score).toBe(expectedScore);
  });

  it('finds the record whatever the letter case of the address', () => {
    const records = {'ana@acme.example': {sendCount: 0, bounced: true}};

    expect(rankAddresses(['Ana@Acme.example'], records)[0].bounced).toBe(true);
  });
});

describe('best badge', () => {
  it('goes to the highest score, which is sorted first', () => {
    expect(rankAddresses(['ana@gmail.com', 'ana@acme.example'])).toMatchObject([
      {address: 'ana@acme.example', isBest: true},
      {address: 'ana@gmail.com', isBest: false},
    ]);
  });

  it('goes to the first of equal scores', () => {
    expect(rankAddresses(['b@acme.example', 'a@acme.example'])).toMatchObject([
      {address: 'b@acme.example', isBest: true},
      {address: 'a@acme.example', isBest: false},
    ]);
  });

  it('never goes to a bounced or invalid address', () => {
    const records = {'old@acme.example': {sendCount: 8, bounced: true}};

    const emails = rankAddresses(['old@acme.example', 'ana@'], records);

    expect(emails.map(email => email.isBest)).toEqual([false, false]);
  });
});
