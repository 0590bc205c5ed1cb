import type {ContactDraft} from '../model';

export function getFullName(contact: Pick<ContactDraft, 'firstName' | 'lastName'>): string {
  return `${contact.firstName} ${contact.lastName}`.trim();
}

/** Returns the first that the contact has of: a name, a company, an email address, a number. */
export function getDisplayName(contact: ContactDraft): string {
  return (
    getFullName(contact) ||
    contact.org ||
    contact.emails[0]?.address ||
    contact.phones[0]?.rawText ||
    'Unnamed contact'
  );
}
