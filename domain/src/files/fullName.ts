import type {ContactDraft} from '../model';
import {collapseToSingleLine} from '../sharing/composeMessage';

export type PersonName = Pick<ContactDraft, 'firstName' | 'lastName'>;

const HONORIFICS_PATTERN = /^(?:(?:mr|mrs|ms|miss|mx|dr|prof|sir|rev|herr|frau|mme)\.?(?: |$))+/i;
const SUFFIX_PATTERN = /^(?:jr|sr|ii|iii|iv|esq|ph\.?d|m\.?d)\.?$/i;

/** Capitals after a name in mixed case are a qualification, as in "Ana Reed, CPA". */
function isSuffix(text: string, precedingName: string): boolean {
  return SUFFIX_PATTERN.test(text) || (/^[A-Z]{2,}$/.test(text) && /[a-z] /.test(precedingName));
}

export function removeHonorifics(name: string): string {
  return collapseToSingleLine(name).replace(HONORIFICS_PATTERN, '');
}

/**
 * Splits "Ana de la Cruz" or "de la Cruz, Ana". The first word is the first name, which greetings
 * use, and every later word stays in the last name.
 */
export function splitFullName(fullName: string): PersonName {
  const name = removeHonorifics(fullName);
  const [beforeComma, afterComma, ...suffixes] = name.split(/ ?, ?/);
  if (afterComma && !isSuffix(afterComma, beforeComma)) {
    return {
      firstName: removeHonorifics(afterComma),
      lastName: [beforeComma, ...suffixes].join(', '),
    };
  }

  const [firstWord, ...laterWords] = name.split(' ');
  const isSurnameAfterHonorific = laterWords.length === 0 && name !== fullName.trim();
  return isSurnameAfterHonorific
    ? {firstName: '', lastName: firstWord}
    : {firstName: firstWord, lastName: laterWords.join(' ')};
}
