import {parsePhoneNumberFromString} from 'libphonenumber-js/max';
import {normalizeEmailAddress} from '../contacts/emailAddress';
import type {ContactDraft, ContactPhone} from '../model';
import {getEmailKey, getMatchKeys, getPhoneKey} from './duplicateKeys';
import {hasNameConflict} from './names';

export type PairClassification = 'duplicate' | 'possibleDuplicate' | 'distinct';

const ROLE_MAILBOXES = new Set(
  `accounting accounts accountspayable admin billing booking bookings buero careers compras contact
  contacto contactus contato customercare customerservice enquiries enquiry events finance
  frontdesk general hello help helpdesk hi hr info information inquiries inquiry invoices it jobs
  kontakt legal mail marketing media noreply office operations ops orders partners partnerships
  post press procurement purchasing reception recruiting reservations sales service shop support
  team vendas ventas ventes vertrieb`.split(/\s+/),
);

export function isRoleMailbox(address: string): boolean {
  const [mailbox] = normalizeEmailAddress(address).split(/[+@]/);
  return (
    ROLE_MAILBOXES.has(mailbox.replace(/[._-]/g, '')) ||
    ROLE_MAILBOXES.has(mailbox.split(/[._-]/)[0])
  );
}

export function isWorkplaceLabel(label: string): boolean {
  return /work|main|fax/i.test(label);
}

function isWorkplacePhone(phone: ContactPhone): boolean {
  if (isWorkplaceLabel(phone.label)) {
    return true;
  }
  const numberType = parsePhoneNumberFromString(phone.e164 ?? '')?.getType();
  return numberType === 'FIXED_LINE' || numberType === 'TOLL_FREE';
}

/** True when `contact` holds `matchKey` as a number or mailbox that colleagues can share. */
function isWorkplaceKey(contact: ContactDraft, matchKey: string): boolean {
  return (
    contact.phones.some(phone => getPhoneKey(phone) === matchKey && isWorkplacePhone(phone)) ||
    contact.emails.some(email => getEmailKey(email) === matchKey && isRoleMailbox(email.address))
  );
}

export function getCommonMatchKeys(
  firstContact: ContactDraft,
  secondContact: ContactDraft,
): string[] {
  const secondKeys = new Set(getMatchKeys(secondContact));
  return getMatchKeys(firstContact).filter(matchKey => secondKeys.has(matchKey));
}

/** True when `matchKey`, which both contacts have, shows them to be one person. */
export function isConclusiveMatch(
  firstContact: ContactDraft,
  secondContact: ContactDraft,
  matchKey: string,
): boolean {
  return (
    !hasNameConflict(firstContact, secondContact) ||
    !(isWorkplaceKey(firstContact, matchKey) || isWorkplaceKey(secondContact, matchKey))
  );
}

/** Colleagues, whose names conflict and who share only workplace keys, are possible duplicates. */
export function classifyContactPair(
  firstContact: ContactDraft,
  secondContact: ContactDraft,
): PairClassification {
  const matchKeys = getCommonMatchKeys(firstContact, secondContact);
  if (matchKeys.length === 0) {
    return 'distinct';
  }
  return matchKeys.some(matchKey => isConclusiveMatch(firstContact, secondContact, matchKey))
    ? 'duplicate'
    : 'possibleDuplicate';
}
