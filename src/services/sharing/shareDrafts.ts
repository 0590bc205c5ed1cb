import type {Channel, Contact, MessageEdits, PlaybookItem} from '@pitchfolio/domain';
import type {Queryable, Transaction} from '../../database/database';
import {findDeviceState, storeDeviceState} from '../../database/repositories/deviceState';
import {deleteDraft, findDraftValue, storeDraft} from '../../database/repositories/drafts';
import type {ServiceContext} from '../context';

/** An edited, unsent message. Each contact has at most one on a phone. */
export interface ShareDraft {
  /** A copy, so that the draft outlives the item. */
  item: PlaybookItem;
  edits: MessageEdits;
  channel: Channel;
  chosenAddresses: Partial<Record<Channel, string>>;
}

export interface StoredShareDraft {
  contactId: string;
  draft: ShareDraft;
}

const IS_COPY_REQUESTED_KEY = 'isShareCopyRequested';

function getDraftKey(contactId: string): string {
  return `share:${contactId}`;
}

/** Returns the contact's draft, or one that was written for a contact that it has absorbed. */
export async function findShareDraft(
  source: Queryable,
  contact: Contact,
): Promise<StoredShareDraft | null> {
  for (const contactId of [contact.id, ...contact.mergedFrom]) {
    const draft = await findDraftValue<ShareDraft>(source, getDraftKey(contactId));
    if (draft) {
      return {contactId, draft};
    }
  }
  return null;
}

export function deleteShareDraft(transaction: Transaction, contactId: string): Promise<void> {
  return deleteDraft(transaction, getDraftKey(contactId));
}

/** Stores `draft`, or deletes the contact's draft when it is null. */
export function saveShareDraft(
  context: ServiceContext,
  {contactId, draft}: {contactId: string; draft: ShareDraft | null},
): Promise<void> {
  return context.database.runTransaction(transaction =>
    draft
      ? storeDraft(transaction, {key: getDraftKey(contactId), contactId, refId: null, value: draft})
      : deleteShareDraft(transaction, contactId),
  );
}

export async function getIsCopyRequested(source: Queryable): Promise<boolean> {
  return (await findDeviceState<boolean>(source, IS_COPY_REQUESTED_KEY)) ?? false;
}

export function setIsCopyRequested(context: ServiceContext, isRequested: boolean): Promise<void> {
  return context.database.runTransaction(transaction =>
    storeDeviceState(transaction, IS_COPY_REQUESTED_KEY, isRequested),
  );
}
