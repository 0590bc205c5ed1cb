import {type Contact, getDisplayName} from '@pitchfolio/domain';
import {findSurvivingContact} from '../../database/repositories/contacts';
import {useDatabaseQuery} from '../useDatabaseQuery';

/** The contact with `contactId` or its survivor. Null when there is none, undefined while loading. */
export function useSurvivingContact(contactId: string | undefined): Contact | null | undefined {
  return useDatabaseQuery({
    key: ['survivingContact', contactId],
    tables: ['contacts'],
    read: async context => (contactId ? findSurvivingContact(context.database, contactId) : null),
  }).data;
}

export function useContactName(contactId: string | undefined): string | undefined {
  const contact = useSurvivingContact(contactId);
  return contact ? getDisplayName(contact) : undefined;
}
