import type {Contact, ContactDraft} from '@pitchfolio/domain';
import {insertDocuments} from '../../database/writes';
import type {ServiceContext} from '../context';
import {buildContact} from './buildContact';

export async function createContact(
  context: ServiceContext,
  draft: ContactDraft,
): Promise<Contact> {
  const contact = buildContact(context, draft);
  await context.database.runTransaction(transaction =>
    insertDocuments(transaction, 'contacts', [contact]),
  );
  return contact;
}
