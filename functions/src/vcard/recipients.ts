import {
  type Contact,
  type EmailScoresByAddress,
  selectVcardRecipients,
  type VcardRecipient,
} from '@pitchfolio/domain';
import {FieldPath, type Query} from 'firebase-admin/firestore';
import {firestore} from '../common/admin';
import {parseDocument} from '../common/documents';
import {getEmailScoreReference, listBounceTargets} from '../mail';

const PAGE_SIZE = 20;

export interface RecipientFilter {
  ownerId: string;
  excludedIds: Set<string>;
  /** Contacts that reached the server later were not in the confirmation, and are ignored. */
  startedAt: number;
}

export interface RecipientPage {
  recipients: VcardRecipient[];
  skippedCount: number;
  /** Null when no contact remains. */
  lastContactId: string | null;
}

/** Selects the user's own contacts, without tombstones and absorbed contacts. */
export function buildContactsQuery(ownerId: string): Query {
  return firestore
    .collection('contacts')
    .where('ownerId', '==', ownerId)
    .where('mergedIntoId', '==', null);
}

async function readEmailScores(
  ownerId: string,
  contacts: Contact[],
): Promise<EmailScoresByAddress> {
  const references = contacts
    .flatMap(contact => contact.emails)
    .map(email => getEmailScoreReference(ownerId, email.address));
  const snapshots = references.length > 0 ? await firestore.getAll(...references) : [];
  const scores = snapshots.flatMap(snapshot => parseDocument('emailScores', snapshot) ?? []);
  return new Map(scores.map(score => [score.address, score]));
}

/** A merge during the run can give a later contact the address of one that was already emailed. */
async function isRepeatedByMerge(
  {contact, address}: VcardRecipient,
  startedAt: number,
): Promise<boolean> {
  if (contact.mergedFrom.length === 0) {
    return false;
  }
  const targets = await listBounceTargets(contact.ownerId, address, startedAt);
  return targets.some(target => !target.attempt);
}

/** Reads the contacts that follow `afterContactId` in id order, and picks their best addresses. */
export async function readRecipientPage(
  {ownerId, excludedIds, startedAt}: RecipientFilter,
  afterContactId: string | null,
): Promise<RecipientPage> {
  const query = buildContactsQuery(ownerId).orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
  const {docs} = await (afterContactId ? query.startAfter(afterContactId) : query).get();
  const snapshots = docs.filter(snapshot => snapshot.createTime.toMillis() <= startedAt);

  const contacts = snapshots
    .flatMap(snapshot => parseDocument('contacts', snapshot) ?? [])
    .filter(contact => ![contact.id, ...contact.mergedFrom].some(id => excludedIds.has(id)));
  const candidates = selectVcardRecipients(contacts, await readEmailScores(ownerId, contacts));
  const repeatFlags = await Promise.all(
    candidates.map(candidate => isRepeatedByMerge(candidate, startedAt)),
  );
  const recipients = candidates.filter((_candidate, index) => !repeatFlags[index]);

  return {
    recipients,
    skippedCount: snapshots.length - recipients.length,
    lastContactId: docs.at(-1)?.id ?? null,
  };
}
