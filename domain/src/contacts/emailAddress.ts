import {MAX_EMAIL_ADDRESS_LENGTH} from '../limits';

// An RFC 5322 dot-atom at a domain name, with the non-ASCII letters of RFC 6531.
const ATOM = "[\\p{L}\\p{N}!#$%&'*+/=?^_`{|}~-]+";
const DOMAIN_LABEL = '[\\p{L}\\p{N}](?:[\\p{L}\\p{N}-]{0,61}[\\p{L}\\p{N}])?';
const TOP_LEVEL_DOMAIN = '\\p{L}[\\p{L}\\p{N}-]{0,61}[\\p{L}\\p{N}]';
const EMAIL_ADDRESS_PATTERN = new RegExp(
  `^${ATOM}(?:\\.${ATOM})*@(?:${DOMAIN_LABEL}\\.)+${TOP_LEVEL_DOMAIN}$`,
  'u',
);

export function isValidEmailAddress(address: string): boolean {
  return address.length <= MAX_EMAIL_ADDRESS_LENGTH && EMAIL_ADDRESS_PATTERN.test(address);
}

/** Returns the form of `address` that is used to compare addresses. */
export function normalizeEmailAddress(address: string): string {
  return address.trim().toLowerCase();
}
