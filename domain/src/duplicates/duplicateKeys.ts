import {isValidEmailAddress, normalizeEmailAddress} from '../contacts/emailAddress';
import type {ContactDraft, ContactEmail, ContactPhone, Merge} from '../model';
import {getNameKey, getTextKey} from './names';

/** Starts the key of a contact without match keys. Only an import looks that key up. */
export const FALLBACK_KEY_PREFIX = 'fallback:';

/** Identifies a number whatever its label and formatting. An extension is part of its number. */
export function getPhoneKey(phone: ContactPhone): string {
  return phone.e164 ? `phone:${phone.e164};${phone.extension ?? ''}` : `text:${phone.rawText}`;
}

export function getEmailKey(email: ContactEmail): string {
  return `email:${normalizeEmailAddress(email.address)}`;
}

/** Returns the keys on which two contacts match. Empty and invalid values have none. */
export function getMatchKeys(contact: ContactDraft, nameKey = getNameKey(contact)): string[] {
  const orgKey = getTextKey(contact.org);
  return [
    ...contact.emails.filter(email => isValidEmailAddress(email.address.trim())).map(getEmailKey),
    ...(nameKey && orgKey ? [`nameAndOrg:${nameKey}|${orgKey}`] : []),
    ...contact.phones.filter(phone => phone.e164).map(getPhoneKey),
  ];
}

export function getMatchReason(matchKey: string): Merge['reason'] {
  return matchKey.slice(0, matchKey.indexOf(':')) as Merge['reason'];
}

/**
 * Returns the index keys of `contact`, at least one. Each is a match key, a tab and the name key,
 * so a range finds everyone on a switchboard and an equality finds one name among them.
 */
export function getDuplicateKeys(contact: ContactDraft): string[] {
  const nameKey = getNameKey(contact);
  const matchKeys = getMatchKeys(contact, nameKey);
  if (matchKeys.length > 0) {
    return matchKeys.map(matchKey => `${matchKey}\t${nameKey}`);
  }
  const valueKeys = [...contact.phones.map(getPhoneKey), ...contact.emails.map(getEmailKey)];
  return [FALLBACK_KEY_PREFIX + [nameKey, getTextKey(contact.org), ...valueKeys].join('|')];
}
