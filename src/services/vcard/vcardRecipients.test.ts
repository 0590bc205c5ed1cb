import type {Contact} from '@pitchfolio/domain';
import {
  buildTestEmail,
  createTestContext,
  insertTestContact,
  type TestContext,
} from '../../../__tests__/support/testContext';
import {storeDocumentRows} from '../../database/documentRows';
import {countVcardRecipients} from '../../database/repositories/vcardRecipients';
import {listVcardRecipients} from './listVcardRecipients';
import {sendVcards} from './sendVcards';

const WORKING_EMAIL = buildTestEmail('ana@example.com');
const BOUNCED_EMAIL = buildTestEmail('Ana@OldFirm.example');

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  const score = {
    id: 'score',
    ownerId: context.userId,
    address: 'ana@oldfirm.example',
    sendCount: 0,
    bounced: true,
  };
  await context.database.runTransaction(transaction =>
    storeDocumentRows(transaction, 'emailScores', [score]),
  );
});

it.each<[string, Partial<Contact>, string[]]>([
  ['a working address', {}, ['ana@example.com']],
  [
    'a bounced and a working address',
    {emails: [BOUNCED_EMAIL, WORKING_EMAIL]},
    ['ana@example.com'],
  ],
  ['only a bounced address', {emails: [BOUNCED_EMAIL]}, []],
  ['only an invalid address', {emails: [buildTestEmail('ana@')]}, []],
  ['no address', {emails: []}, []],
  ['an opt-out', {isOptedOut: true}, []],
  ['another owner', {ownerId: 'co-worker'}, []],
  ['a survivor', {mergedIntoId: 'survivor'}, []],
])('counts and lists a contact with %s alike', async (_description, fields, expectedAddresses) => {
  await insertTestContact(context, {emails: [WORKING_EMAIL], ...fields});

  const {recipientCount} = await countVcardRecipients(context.database, context.userId, []);
  const {items} = await listVcardRecipients(context, '', null);

  expect(recipientCount).toBe(expectedAddresses.length);
  expect(items.map(recipient => recipient.address)).toEqual(expectedAddresses);
});

it('counts excluded and unreachable contacts separately', async () => {
  await insertTestContact(context, {emails: [WORKING_EMAIL]});
  const excludedContact = await insertTestContact(context, {
    emails: [buildTestEmail('ben@example.com')],
  });
  const unreachableContact = await insertTestContact(context);

  const counts = await countVcardRecipients(context.database, context.userId, [
    excludedContact.id,
    unreachableContact.id,
    'deleted',
  ]);

  expect(counts).toEqual({recipientCount: 1, excludedCount: 1, unreachableCount: 1});
});

it('pages through contacts that share a name', async () => {
  for (let index = 0; index < 52; index++) {
    await insertTestContact(context, {emails: [buildTestEmail(`ana${index}@example.com`)]});
  }

  const firstPage = await listVcardRecipients(context, '', null);
  const secondPage = await listVcardRecipients(context, '', firstPage.nextCursor);

  expect(secondPage.items).toHaveLength(2);
  expect(
    new Set([...firstPage.items, ...secondPage.items].map(recipient => recipient.address)).size,
  ).toBe(52);
});

it('searches recipients without accents', async () => {
  await insertTestContact(context, {emails: [WORKING_EMAIL]});
  await insertTestContact(context, {firstName: 'Óscar', emails: [buildTestEmail('o@example.com')]});

  const {items} = await listVcardRecipients(context, 'oscar', null);

  expect(items.map(recipient => recipient.address)).toEqual(['o@example.com']);
});

describe('sendVcards', () => {
  const CONFIRMATION = {runId: 'run', excludedContactIds: [], recipientCount: 1};

  it('refuses while edits cannot sync', async () => {
    await insertTestContact(context, {emails: [WORKING_EMAIL]});

    await expect(sendVcards(context, CONFIRMATION)).rejects.toThrow("haven't synced");
  });

  it('refuses when the sync adds a recipient that the user has not confirmed', async () => {
    await insertTestContact(context, {emails: [WORKING_EMAIL]});
    context.sync.syncNow = async () =>
      Boolean(await insertTestContact(context, {emails: [buildTestEmail('ben@example.com')]}));

    await expect(sendVcards(context, CONFIRMATION)).rejects.toThrow(
      'Your contacts have just changed',
    );
  });
});
