import {buildContactPhone} from '../contacts/phoneNumber';
import type {Channel, PlaybookItem} from '../model';
import {
  findNextItem,
  type PastShare,
  type PlaybookWithItems,
  selectAddress,
  selectDefaultChannel,
  selectDefaultPlaybook,
} from './composerDefaults';
import {rankEmails} from './rankEmails';

const MOBILE = buildContactPhone('mobile', '415 555 0132', 'US');
const WORK = buildContactPhone('work', '415 555 0140', 'US');
const FAX = buildContactPhone('work fax', '415 555 0141', 'US');
const SWITCHBOARD = buildContactPhone('work', '415 555 0142 x12', 'US');
const INVALID = buildContactPhone('mobile', '555-01', 'US');

function buildAddresses(phones = [MOBILE], addresses = ['ana@acme.example']) {
  const emails = addresses.map(address => ({label: 'work', address}));
  const scores = new Map([['old@acme.example', {sendCount: 0, bounced: true}]]);
  return {phones, emails: rankEmails({org: 'Acme', emails}, scores)};
}

function buildPlaybook(id: string, industry: string | null, itemCount = 1) {
  return {id, industry, items: Array(itemCount).fill({})} as PlaybookWithItems;
}

describe('selectDefaultPlaybook', () => {
  const playbooks = [
    buildPlaybook('empty', 'Retail', 0),
    buildPlaybook('clinics', 'Healthcare'),
    buildPlaybook('hospitals', 'Healthcare'),
    buildPlaybook('general', null),
  ];

  it.each([
    ['healthcare', 'general', 'clinics'],
    ['Healthcare', 'hospitals', 'hospitals'],
    ['Retail', null, 'general'],
    [null, 'clinics', 'clinics'],
    [null, 'deleted', 'general'],
  ])('for industry %s after playbook %s selects %s', (industry, playbookId, expectedId) => {
    const pastShares = playbookId ? [{playbookId} as PastShare] : [];

    expect(selectDefaultPlaybook(playbooks, industry, pastShares)?.id).toBe(expectedId);
  });
});

describe('findNextItem', () => {
  it.each([
    [[], 'a'],
    [['c', 'a'], 'b'],
    [['a', 'b', 'c'], undefined],
  ])('after %j is %s', (sharedIds, expectedId) => {
    const items = ['a', 'b', 'c'].map(id => ({id}) as PlaybookItem);
    const pastShares = sharedIds.map(itemId => ({itemId}) as PastShare);

    expect(findNextItem(items, pastShares)?.id).toBe(expectedId);
  });
});

describe('selectAddress', () => {
  it.each([
    ['a valid mobile before other numbers', [INVALID, WORK, MOBILE], MOBILE.e164],
    ['another valid number without a mobile', [FAX, WORK], WORK.e164],
    ['no fax, extension or invalid number', [FAX, SWITCHBOARD, INVALID], null],
  ])('defaults to %s', (_description, phones, expectedNumber) => {
    expect(selectAddress(buildAddresses(phones), 'sms')).toBe(expectedNumber);
  });

  it.each([
    [undefined, 'ana@acme.example'],
    ['old@acme.example', 'old@acme.example'],
    ['removed@acme.example', 'ana@acme.example'],
    ['ana@', 'ana@acme.example'],
  ])('resolves the chosen email %s to %s', (chosenAddress, expectedAddress) => {
    const addresses = buildAddresses([], ['ana@', 'old@acme.example', 'ana@acme.example']);

    expect(selectAddress(addresses, 'email', chosenAddress)).toBe(expectedAddress);
  });
});

describe('selectDefaultChannel', () => {
  it.each<[string, ReturnType<typeof buildAddresses>, Channel[], Channel]>([
    ['email at first', buildAddresses(), [], 'email'],
    ['the last channel used', buildAddresses(), ['sms', 'email'], 'sms'],
    [
      'SMS when the only address bounced',
      buildAddresses([MOBILE], ['old@acme.example']),
      ['email'],
      'sms',
    ],
    ['email when no number is valid', buildAddresses([INVALID]), ['sms'], 'email'],
  ])('selects %s', (_description, addresses, channels, expectedChannel) => {
    const pastShares = channels.map(channel => ({channel}) as PastShare);

    expect(selectDefaultChannel(addresses, pastShares)).toBe(expectedChannel);
  });
});
