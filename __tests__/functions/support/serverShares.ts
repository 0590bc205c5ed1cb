import {randomUUID} from 'node:crypto';
import {type Contact, EMPTY_CONTACT_DETAILS, type Share} from '@pitchfolio/domain';
import {callSendShareEmail} from '../../../src/api/sharing';
import {connectClient} from '../../support/accountSessions';
import {createUniqueAddress} from '../../support/mailbox';
import {
  createTestAccount,
  readServerDocument,
  readServerDocuments,
  type TestAccountOptions,
  writeServerDocument,
} from '../../support/server';

export type Seller = Awaited<ReturnType<typeof createSeller>>;

/** A signed-in account without a phone, so that nothing but the test calls the functions. */
export async function createSeller(options?: TestAccountOptions) {
  const account = await createTestAccount(options);
  return {...account, firebase: await connectClient(account)};
}

export async function writeContact(
  ownerId: string,
  {id = randomUUID(), ...fields}: Partial<Contact> = {},
) {
  const contact: Omit<Contact, 'id'> = {
    ...EMPTY_CONTACT_DETAILS,
    ownerId,
    firstName: 'Ana',
    isDirectlyAssigned: false,
    sharedWithCompany: false,
    companyId: null,
    mergedFrom: [],
    mergedIntoId: null,
    distinctFromIds: [],
    createdAt: 0,
    updatedAt: 0,
    ...fields,
  };
  await writeServerDocument('contacts', id, contact);
  return id;
}

/** Stores a queued email to a new address, as a phone's upload does. */
export async function writeQueuedShare(seller: Seller, fields: Partial<Share> = {}) {
  const id = randomUUID();
  const share = {
    ownerId: seller.userId,
    contactId: fields.contactId ?? (await writeContact(seller.userId)),
    playbookId: 'playbook-1',
    itemId: 'item-1',
    itemTitle: 'Pitch deck',
    channel: 'email',
    address: createUniqueAddress(),
    subject: 'Our deck',
    finalText: 'Hi Ana',
    isCopyRequested: false,
    status: 'queued',
    failureReason: null,
    retryCount: 0,
    createdAt: Date.now(),
    ...fields,
  };
  await writeServerDocument('shares', id, share);
  return {...share, id};
}

export function sendShare(seller: Seller, share: {id: string}, attemptNumber = 1) {
  return callSendShareEmail(seller.firebase, {shareId: share.id, attemptNumber});
}

export function readShare(share: {id: string}) {
  return readServerDocument('shares', share.id);
}

export async function readScore(seller: Seller, address: string) {
  const scores = await readServerDocuments('emailScores', seller.userId);
  return scores.find(score => score.address === address);
}

/** Ends the backoff of a queued share, or the lease of a sending one. */
export function expireWait(share: {id: string}) {
  return writeServerDocument('shares', share.id, {nextAttemptAt: 0});
}
