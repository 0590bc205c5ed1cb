import {
  type Contact,
  type ContactRecord,
  getDisplayName,
  type HistoryItem,
  MAX_NOTE_LENGTH,
  MAX_SUMMARY_LENGTH,
  truncateText,
} from '@pitchfolio/domain';
import type {Transaction} from '../../database/database';
import {insertDocuments} from '../../database/writes';
import {createId} from '../../utils/ids';
import type {ServiceContext} from '../context';

export type HistoryEvent = Pick<HistoryItem, 'type' | 'summary'> &
  Partial<Pick<HistoryItem, 'refId' | 'detail' | 'at'>>;

/** Returns the fields that attach a new or reassigned record to `contact`. */
export function buildContactReference(
  context: ServiceContext,
  contact: Contact,
): Omit<ContactRecord, 'id' | 'ownerId'> {
  return {
    contactId: contact.id,
    originalContactId: contact.id,
    contactName: contact.ownerId === context.userId ? null : getDisplayName(contact),
  };
}

/** Returns the common fields of a new history item, note, action or follow-up about `contact`. */
export function buildContactRecord(context: ServiceContext, contact: Contact): ContactRecord {
  return {id: createId(), ownerId: context.userId, ...buildContactReference(context, contact)};
}

export function buildHistoryItem(
  context: ServiceContext,
  contact: Contact,
  event: HistoryEvent,
): HistoryItem {
  return {
    ...buildContactRecord(context, contact),
    type: event.type,
    refId: event.refId ?? null,
    summary: truncateText(event.summary, MAX_SUMMARY_LENGTH),
    detail: event.detail ? truncateText(event.detail, MAX_NOTE_LENGTH) : null,
    at: event.at ?? context.adapters.clock.getTime(),
  };
}

export async function recordHistoryItem(
  context: ServiceContext,
  transaction: Transaction,
  contact: Contact,
  event: HistoryEvent,
): Promise<HistoryItem> {
  const historyItem = buildHistoryItem(context, contact, event);
  await insertDocuments(transaction, 'history', [historyItem]);
  return historyItem;
}
