import {
  COLLECTION_NAMES,
  type CollectionName,
  CONTACT_RECORD_COLLECTIONS,
  type Contact,
  type DocumentOf,
  parseStoredDocument,
} from '@pitchfolio/domain';
import type {ServiceContext} from '../../../src/services/context';
import {listMessages} from '../../support/mailbox';
import {readServerDocuments} from '../../support/server';
import {readLocalDocuments} from './documents';
import type {OperationLog} from './operationLog';

export type AccountData = {[Name in CollectionName]: DocumentOf<Name>[]};

async function readAccountData(readCollection: (name: CollectionName) => Promise<unknown[]>) {
  const entries = await Promise.all(
    COLLECTION_NAMES.map(async name => [name, await readCollection(name)]),
  );
  return Object.fromEntries(entries) as AccountData;
}

export function readPhoneData(phone: ServiceContext) {
  return readAccountData(name => readLocalDocuments(phone, name));
}

export function readServerData(userId: string) {
  return readAccountData(async name =>
    (await readServerDocuments(name, userId))
      .filter(data => !data.isDeleted)
      .map(data => parseStoredDocument(name, data.id, data)),
  );
}

/** Returns the card that shows the contact with `contactId`. */
function findCard(data: AccountData, contactId: string): Contact | undefined {
  const contact = data.contacts.find(({id}) => id === contactId);
  return contact?.mergedIntoId ? findCard(data, contact.mergedIntoId) : contact;
}

function hasAddress(contact: Contact | undefined, address: string) {
  return (
    contact?.phones.some(phone => phone.e164 === address) ||
    contact?.emails.some(email => email.address === address)
  );
}

/** Removing a card from a list also removes the duplicates that merge into it. */
function isMembershipRemoved(
  log: OperationLog,
  {listId, contactId}: OperationLog['memberships'][0],
) {
  const getGroup = (id: string) => log.contacts.get(id)?.duplicateGroup ?? id;
  return log.removedMemberships.some(
    removal => removal.listId === listId && getGroup(removal.contactId) === getGroup(contactId),
  );
}

export function findMissingData(data: AccountData, log: OperationLog) {
  const isKept = (...ids: string[]) => !ids.some(id => log.deletedIds.has(id));
  const getCardId = (contactId: string) => findCard(data, contactId)?.id ?? '';
  return [
    ...[...log.contacts.keys()].filter(id => isKept(id) && !findCard(data, id)),
    ...log.notes.filter(
      ({id, contactId, body}) =>
        isKept(id, contactId) &&
        !data.notes.some(note => note.body === body && note.contactId === getCardId(contactId)),
    ),
    ...log.addresses.filter(
      ({contactId, address}) =>
        isKept(contactId) &&
        !log.removedAddresses.has(address) &&
        !hasAddress(findCard(data, contactId), address),
    ),
    ...log.memberships.filter(
      membership =>
        isKept(membership.listId, membership.contactId) &&
        !isMembershipRemoved(log, membership) &&
        !data.lists
          .find(({id}) => id === membership.listId)
          ?.memberIds.includes(getCardId(membership.contactId)),
    ),
  ];
}

export function findResurrectedData(data: AccountData, log: OperationLog) {
  return [
    ...[...data.contacts, ...data.notes, ...data.lists].filter(({id}) => log.deletedIds.has(id)),
    // Undoing a merge restores a contact's own numbers, so only unmerged contacts are checked.
    ...log.addresses.filter(
      ({contactId, address}) =>
        log.removedAddresses.has(address) &&
        log.contacts.get(contactId)?.duplicateGroup === null &&
        hasAddress(findCard(data, contactId), address),
    ),
  ];
}

export function findDanglingReferences(data: AccountData) {
  const isCard = (contactId: string) => findCard(data, contactId)?.id === contactId;
  return [
    ...data.contacts.filter(contact => !findCard(data, contact.id)),
    ...CONTACT_RECORD_COLLECTIONS.flatMap(name =>
      [...data[name]].filter(record => !isCard(record.contactId)),
    ),
    ...data.shares.filter(share => !findCard(data, share.contactId)),
    ...data.lists.filter(list =>
      list.memberIds.some(id => !list.memberIds.includes(findCard(data, id)?.id ?? '')),
    ),
  ];
}

export function findExtraFollowUps(data: AccountData) {
  const scheduledFollowUps = data.followUps.filter(followUp => followUp.state === 'scheduled');
  return scheduledFollowUps.filter(
    followUp =>
      scheduledFollowUps.find(other => other.contactId === followUp.contactId) !== followUp,
  );
}

/** Returns the shares that were delivered twice, or are `sent` without having been delivered. */
export async function findMisdeliveredShares(data: AccountData, log: OperationLog) {
  const deliveries = await Promise.all(
    log.shares.map(async share => ({
      ...share,
      deliveryCount: (await listMessages(share.recipient)).length,
    })),
  );
  return deliveries.filter(({id, deliveryCount}) =>
    data.shares.some(share => share.id === id && share.status === 'sent')
      ? deliveryCount !== 1
      : deliveryCount > 1,
  );
}
