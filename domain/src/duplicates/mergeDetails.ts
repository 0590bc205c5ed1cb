import type {Contact, ContactDetails} from '../model';
import {mapTextFields, subtractValues} from './detailFields';
import {getEmailKey, getPhoneKey} from './duplicateKeys';
import {getNormalizedWords, isAbbreviationOf, type PersonName} from './names';

type ContactAge = Pick<Contact, 'id' | 'createdAt'>;
type DatedDetails = ContactDetails & Pick<Contact, 'updatedAt'>;

/**
 * Sorts the contact that survives a merge first: the older, then the smaller id. Both fields are
 * immutable, so every phone agrees whatever its clock, and `mergedIntoId` cannot form a cycle.
 */
export function compareSurvivorOrder(first: ContactAge, second: ContactAge): number {
  return first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1);
}

/** True for a whole name in one field, such as the first name "Ana Reed". */
function isUnsplitName({firstName, lastName}: PersonName): boolean {
  return !(firstName && lastName) && getNormalizedWords(firstName + lastName).length > 1;
}

function mergeNamePart(newerPart: string, olderPart: string): string {
  return !newerPart || isAbbreviationOf(newerPart, olderPart) ? olderPart : newerPart;
}

function mergeNames(newer: PersonName, older: PersonName): PersonName {
  const firstName = mergeNamePart(newer.firstName, older.firstName);
  const lastName = mergeNamePart(newer.lastName, older.lastName);
  const firstWords = getNormalizedWords(firstName);
  const hasRepeatedWord = getNormalizedWords(lastName).some(word => firstWords.includes(word));
  const unsplitName = [newer, older].find(isUnsplitName);
  if (!hasRepeatedWord || !unsplitName) {
    return {firstName, lastName};
  }
  // Field by field, the result would be "Ana Reed Reed".
  const wholeName = [newer, older].find(name => name.firstName && name.lastName) ?? unsplitName;
  return {firstName: wholeName.firstName, lastName: wholeName.lastName};
}

/** Keeps the newest non-empty value of each field, every phone and email, and "Do not contact". */
export function mergeContactDetails(
  survivor: DatedDetails,
  absorbed: DatedDetails,
): ContactDetails {
  const [newer, older] =
    survivor.updatedAt > absorbed.updatedAt ? [survivor, absorbed] : [absorbed, survivor];
  return {
    ...mapTextFields(field => newer[field] || older[field]),
    ...mergeNames(newer, older),
    phones: [...survivor.phones, ...subtractValues(absorbed.phones, survivor.phones, getPhoneKey)],
    emails: [...survivor.emails, ...subtractValues(absorbed.emails, survivor.emails, getEmailKey)],
    isOptedOut: survivor.isOptedOut || absorbed.isOptedOut,
  };
}
