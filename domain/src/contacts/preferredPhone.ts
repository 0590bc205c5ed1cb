import type {ContactPhone} from '../model';

function getPhoneRank(phone: ContactPhone): number {
  if (phone.label.includes('fax')) {
    return 0;
  }
  if (!phone.e164) {
    return 1;
  }
  return phone.label === 'mobile' ? 3 : 2;
}

/** Returns the number that a card shows and calls: a valid mobile first, and a fax last. */
export function findPreferredPhone(phones: ContactPhone[]): ContactPhone | null {
  const highestRank = Math.max(...phones.map(getPhoneRank));
  return phones.find(phone => getPhoneRank(phone) === highestRank) ?? null;
}
