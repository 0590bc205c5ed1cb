import {type Contact, getDisplayName} from '@pitchfolio/domain';

/** Returns the name that the composer uses in a sentence, as in "Share with Daniel". */
export function getShortName(contact: Contact): string {
  return contact.firstName || getDisplayName(contact);
}
