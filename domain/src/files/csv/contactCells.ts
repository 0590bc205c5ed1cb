import {isValidEmailAddress} from '../../contacts/emailAddress';
import {normalizePhoneNumber} from '../../contacts/phoneNumber';

const GOOGLE_SEPARATOR = ':::';
const PHONE_SEPARATOR_PATTERN = /[,;/|\n]| or /;
const EMAIL_SEPARATOR_PATTERN = /[\s,;|]+(?:\/\s+)?/;
const NAMED_ADDRESS_PATTERN = /(?:^|[,;\n])[^<>@]{0,200}<([^<>]+)>/g;
const NEGATIVE_ANSWER_PATTERN = /^(?:no?|f|false|0|)$/i;

/** Splits a cell at Google's separator for several values. */
export function splitCell(cell: string): string[] {
  return cell.split(GOOGLE_SEPARATOR).map(text => text.trim());
}

/** Splits a list of numbers only where every part is valid: "0261/1234567" is one number. */
export function splitPhoneNumbers(text: string, regionCode: string): string[] {
  const parts = text.split(PHONE_SEPARATOR_PATTERN).filter(part => part.trim() !== '');
  const isList =
    parts.length > 1 && parts.every(part => normalizePhoneNumber(part, regionCode).e164);
  // A number that passed through a floating-point column gains ".0".
  return isList ? parts : [text.replace(/^(\d{7,})\.00?$/, '$1')];
}

/** Splits a list of addresses, with or without display names, only where every part is valid. */
export function splitEmailAddresses(text: string): string[] {
  const parts = text
    .replace(NAMED_ADDRESS_PATTERN, ' $1')
    .split(EMAIL_SEPARATOR_PATTERN)
    .filter(Boolean);
  return parts.every(isValidEmailAddress) ? parts : [text];
}

/** Any mark counts unless it is a clear no, because ignoring an opt-out is the worse error. */
export function isOptOutMarked(cell: string): boolean {
  return !NEGATIVE_ANSWER_PATTERN.test(cell);
}
