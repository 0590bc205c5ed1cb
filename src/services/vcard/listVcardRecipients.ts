import {
  getContactSearchTerms,
  selectVcardRecipients,
  type VcardRecipient,
} from '@pitchfolio/domain';
import type {Page} from '../../database/pages';
import {getEmailScores} from '../../database/repositories/emailScores';
import {
  listReachableContacts,
  type VcardRecipientCursor,
} from '../../database/repositories/vcardRecipients';
import type {ServiceContext} from '../context';

export async function listVcardRecipients(
  {database, userId}: ServiceContext,
  query: string,
  cursor: VcardRecipientCursor | null,
): Promise<Page<VcardRecipient, VcardRecipientCursor>> {
  const filter = {ownerId: userId, searchTerms: getContactSearchTerms(query)};
  const {items: contacts, nextCursor} = await listReachableContacts(database, filter, cursor);
  const addresses = contacts.flatMap(contact => contact.emails.map(email => email.address));
  return {
    items: selectVcardRecipients(contacts, await getEmailScores(database, addresses)),
    nextCursor,
  };
}
