import {
  type CollectionName,
  type Contact,
  getContactDetails,
  getDisplayName,
} from '@pitchfolio/domain';
import {getDocument, selectCount, selectDocuments} from '../../src/database/documents';
import {listPossibleDuplicates} from '../../src/database/repositories/possibleDuplicates';
import type {DeviceContactRecord} from '../../src/platform';
import type {ServiceContext} from '../../src/services/context';
import {addListMembers} from '../../src/services/lists/listMembers';
import {createList} from '../../src/services/lists/lists';
import {buildTestEmail, buildTestPhone, insertTestContact} from './testContext';

export const DAY_MS = 86_400_000;
export const PERSONAL_EMAIL = buildTestEmail('ana@example.com');
export const FIRST_MOBILE = buildTestPhone('415 555 0101');
export const SECOND_MOBILE = buildTestPhone('415 555 0102');
export const THIRD_MOBILE = buildTestPhone('415 555 0103');
export const SWITCHBOARD = buildTestPhone('212 555 0100', 'work');

/** Stores contacts that were created, and last updated, in the given order. */
export async function insertContactsInOrder(
  context: ServiceContext,
  ...fieldSets: Partial<Contact>[]
) {
  const contacts: Contact[] = [];
  for (const [index, fields] of fieldSets.entries()) {
    contacts.push(
      await insertTestContact(context, {createdAt: index, updatedAt: index, ...fields}),
    );
  }
  return contacts;
}

/** Stores Ana Reed twice, with one email address and a different job title and mobile each. */
export function insertDuplicatePair(context: ServiceContext) {
  return insertContactsInOrder(
    context,
    {title: 'Buyer', phones: [FIRST_MOBILE], emails: [PERSONAL_EMAIL]},
    {title: 'Director', phones: [SECOND_MOBILE], emails: [PERSONAL_EMAIL]},
  );
}

export function buildMobiles(count: number, areaCode: number) {
  return Array.from({length: count}, (_, index) =>
    buildTestPhone(`${areaCode} 555 ${1000 + index}`),
  );
}

export async function createListWithMembers(
  context: ServiceContext,
  name: string,
  contactIds: string[],
) {
  const list = await createList(context, name);
  await addListMembers(context, list.id, contactIds);
  return list.id;
}

/** Returns the members of a list that are not absorbed. */
export async function getMemberIds(context: ServiceContext, listId: string) {
  const {memberIds} = await getDocument(context.database, 'lists', listId);
  const absorbedContacts = await selectDocuments(
    context.database,
    'contacts',
    'WHERE mergedIntoId IS NOT NULL',
  );
  return memberIds.filter(id => !absorbedContacts.some(contact => contact.id === id));
}

export function listStoredDocuments<Name extends CollectionName>(
  context: ServiceContext,
  collection: Name,
) {
  return selectDocuments(context.database, collection, 'ORDER BY id');
}

/** Returns the contacts that are not absorbed, by name and then by age. */
export async function listVisibleContacts(context: ServiceContext) {
  const contacts = await selectDocuments(
    context.database,
    'contacts',
    'WHERE mergedIntoId IS NULL',
  );
  return contacts.sort(
    (first, second) =>
      getDisplayName(first).localeCompare(getDisplayName(second)) ||
      first.createdAt - second.createdAt,
  );
}

export async function listVisibleNames(context: ServiceContext) {
  return (await listVisibleContacts(context)).map(getDisplayName);
}

export async function getStoredDetails(context: ServiceContext, contactId: string) {
  return getContactDetails(await getDocument(context.database, 'contacts', contactId));
}

export async function listReviewPairs(context: ServiceContext) {
  return (await listPossibleDuplicates(context.database, null)).items;
}

/** Returns the number of rows that `work` inserts, updates or deletes in any table. */
export async function countChangedRows(context: ServiceContext, work: () => Promise<unknown>) {
  const countBefore = await selectCount(context.database, 'SELECT total_changes()');
  await work();
  return (await selectCount(context.database, 'SELECT total_changes()')) - countBefore;
}

export function getLargestTransactionSize(context: ServiceContext) {
  return selectCount(
    context.database,
    'SELECT count(*) FROM outbox GROUP BY transactionId ORDER BY 1 DESC',
  );
}

/** Ana Reed by default. `mobiles` and `addresses` are shorthands for labelled values. */
export function buildDeviceRecord(
  recordId: string,
  {
    mobiles = [],
    addresses = [],
    ...fields
  }: Partial<DeviceContactRecord> & {mobiles?: string[]; addresses?: string[]} = {},
): DeviceContactRecord {
  return {
    recordId,
    firstName: 'Ana',
    lastName: 'Reed',
    org: '',
    title: '',
    phones: mobiles.map(rawText => ({label: 'mobile', rawText})),
    emails: addresses.map(address => ({label: 'work', address})),
    ...fields,
  };
}
