import {findPreferredPhone} from '../contacts/preferredPhone';
import type {Channel, ContactPhone, Playbook, PlaybookItem, Share} from '../model';
import {getIndustryKey} from '../playbooks/industries';
import type {RankedEmail} from './rankEmails';

/** A share that a contact has received or is about to. Lists of them are sorted newest first. */
export type PastShare = Pick<Share, 'playbookId' | 'itemId' | 'channel' | 'status' | 'createdAt'>;

export interface PlaybookWithItems extends Playbook {
  items: PlaybookItem[];
}

export interface RecipientAddresses {
  phones: ContactPhone[];
  emails: RankedEmail[];
}

/** Prefers the contact's industry, then the playbook last used with them, then a general one. */
export function selectDefaultPlaybook(
  playbooks: PlaybookWithItems[],
  industry: string | null,
  pastShares: PastShare[],
): PlaybookWithItems | undefined {
  const filledPlaybooks = playbooks.filter(playbook => playbook.items.length > 0);
  const industryPlaybooks = filledPlaybooks.filter(
    playbook => industry && getIndustryKey(playbook.industry ?? '') === getIndustryKey(industry),
  );
  const candidates = industryPlaybooks.length > 0 ? industryPlaybooks : filledPlaybooks;
  return (
    candidates.find(playbook => playbook.id === pastShares[0]?.playbookId) ??
    candidates.find(playbook => playbook.industry === null) ??
    candidates[0] ??
    playbooks[0]
  );
}

/** Returns the first of `items` that the contact has not received. */
export function findNextItem(
  items: PlaybookItem[],
  pastShares: PastShare[],
): PlaybookItem | undefined {
  const sharedItemIds = new Set(pastShares.map(share => share.itemId));
  return items.find(item => !sharedItemIds.has(item.id));
}

/** Returns the valid addresses for `channel`: E.164 numbers, or email addresses best first. */
function listValidAddresses(recipient: RecipientAddresses, channel: Channel): string[] {
  return channel === 'sms'
    ? recipient.phones.flatMap(phone => phone.e164 ?? [])
    : recipient.emails.filter(email => email.isValid).map(email => email.address);
}

/** Returns `chosenAddress` while the recipient still has it, and otherwise the default, if any. */
export function selectAddress(
  recipient: RecipientAddresses,
  channel: Channel,
  chosenAddress?: string,
): string | null {
  const validAddresses = listValidAddresses(recipient, channel);
  if (chosenAddress && validAddresses.includes(chosenAddress)) {
    return chosenAddress;
  }
  if (channel === 'email') {
    return validAddresses[0] ?? null;
  }
  const phones = recipient.phones.filter(phone => !phone.label.includes('fax') && !phone.extension);
  return findPreferredPhone(phones)?.e164 ?? null;
}

/** Returns the channel last used with the contact, unless only the other can reach them. */
export function selectDefaultChannel(
  recipient: RecipientAddresses,
  pastShares: PastShare[],
): Channel {
  const canEmail = recipient.emails.some(email => email.isBest);
  const canText = selectAddress(recipient, 'sms') !== null;
  if (canEmail !== canText) {
    return canEmail ? 'email' : 'sms';
  }
  return pastShares[0]?.channel ?? 'email';
}
