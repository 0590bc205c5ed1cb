import type {Contact} from '../model';
import {isConclusiveMatch} from './classifyContactPair';
import {exceedsValueLimits, hasSameDetails} from './detailFields';
import {mergeContactDetails} from './mergeDetails';
import {countConflictingNames, hasSameName} from './names';

/** Why two matching contacts wait for the user instead of merging. */
export type ReviewCause = 'colleagues' | 'manyNames' | 'companyExposure' | 'valueLimit';

/** Detection compares at most this many contacts of one key, which keeps it linear. */
export const MAX_MATCH_GROUP_SIZE = 8;

const MIN_AMBIGUOUS_NAME_COUNT = 3;

/** True when the key that the contacts of `group` share identifies no single person. */
export function isAmbiguousGroup(group: Contact[]): boolean {
  return (
    group.length > MAX_MATCH_GROUP_SIZE || countConflictingNames(group) >= MIN_AMBIGUOUS_NAME_COUNT
  );
}

/** Returns null when two contacts that share `matchKey` merge automatically. */
export function findReviewCause(
  firstContact: Contact,
  secondContact: Contact,
  matchKey: string,
  isKeyAmbiguous: boolean,
): ReviewCause | null {
  if (
    isKeyAmbiguous &&
    !hasSameName(firstContact, secondContact) &&
    !hasSameDetails(firstContact, secondContact)
  ) {
    return 'manyNames';
  }
  if (!isConclusiveMatch(firstContact, secondContact, matchKey)) {
    return 'colleagues';
  }
  if (firstContact.sharedWithCompany !== secondContact.sharedWithCompany) {
    return 'companyExposure';
  }
  const isOverLimit = [
    mergeContactDetails(firstContact, secondContact),
    mergeContactDetails(secondContact, firstContact),
  ].some(exceedsValueLimits);
  return isOverLimit ? 'valueLimit' : null;
}
