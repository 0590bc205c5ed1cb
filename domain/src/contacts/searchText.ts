import type {ContactDraft} from '../model';
import {foldText, getSearchTerms} from '../text';

const PHONE_TERM_PATTERN = /^[\d+().\-/]+$/;

/** Returns the folded text that contact search looks in. Each number appears as digits only. */
export function buildContactSearchText(contact: ContactDraft): string {
  const words = [contact.firstName, contact.lastName, contact.org, contact.title];
  for (const email of contact.emails) {
    words.push(email.address);
  }
  // A query term such as "24/7" loses its punctuation, so the same text in a name must too.
  const punctuatedNumbers = words.join(' ').match(/\d+(?:[+().\-/]+\d+)+/g) ?? [];
  words.push(...punctuatedNumbers.map(removeNonDigits));

  for (const phone of contact.phones) {
    const typedDigits = removeNonDigits(phone.rawText);
    words.push(phone.e164, phone.e164?.includes(typedDigits) ? null : typedDigits);
  }
  return foldText(words.filter(Boolean).join(' '));
}

/**
 * Returns the terms that a contact's search text must all contain. A term that looks like part
 * of a phone number becomes its digits, without a leading trunk or international prefix.
 */
export function getContactSearchTerms(query: string): string[] {
  const terms = getSearchTerms(query);
  const firstPhoneTermIndex = terms.findIndex(term => PHONE_TERM_PATTERN.test(term));
  return terms
    .map((term, index) => {
      if (!PHONE_TERM_PATTERN.test(term)) {
        return term;
      }
      const digits = removeNonDigits(term);
      return index === firstPhoneTermIndex ? digits.replace(/^00?/, '') : digits;
    })
    .filter(Boolean);
}

function removeNonDigits(text: string): string {
  return text.replace(/\D/g, '');
}
