import {getFullName} from '../contacts/contactName';
import type {ContactDraft} from '../model';
import {foldText} from '../text';

export type PersonName = Pick<ContactDraft, 'firstName' | 'lastName'>;

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;

/** Returns the words of `text` without case, accents or punctuation. */
export function getNormalizedWords(text: string): string[] {
  return foldText(text).replaceAll("'", '').match(WORD_PATTERN) ?? [];
}

export function getTextKey(text: string | null): string {
  return getNormalizedWords(text ?? '').join(' ');
}

/** Returns a key that is equal for one name in any word order, and empty for a missing name. */
export function getNameKey(name: PersonName): string {
  return getNormalizedWords(getFullName(name)).sort().join(' ');
}

// A character of a script without letter case, such as Chinese, is a whole name.
function isInitialOf(initial: string, word: string): boolean {
  return initial.length === 1 && initial !== initial.toUpperCase() && word.startsWith(initial);
}

/** True when `text` is a single initial of the longer `fullText`, as "A." is of "Ana". */
export function isAbbreviationOf(text: string, fullText: string): boolean {
  const initial = getTextKey(text);
  const fullWord = getTextKey(fullText);
  return initial !== fullWord && isInitialOf(initial, fullWord);
}

/** A missing name or name part, an initial and a swapped word order are not conflicts. */
export function hasNameConflict(firstName: PersonName, secondName: PersonName): boolean {
  const [shorterWords, longerWords] = [firstName, secondName]
    .map(name => getNormalizedWords(getFullName(name)))
    .sort((first, second) => first.length - second.length);

  function consumeWord(isMatch: (word: string) => boolean): boolean {
    const index = longerWords.findIndex(isMatch);
    if (index !== -1) {
      longerWords.splice(index, 1);
    }
    return index !== -1;
  }

  return shorterWords
    .filter(word => !consumeWord(other => other === word))
    .some(word => !consumeWord(other => isInitialOf(word, other) || isInitialOf(other, word)));
}

/** Returns the number of `names` that all conflict with each other. */
export function countConflictingNames(names: PersonName[]): number {
  // Longest first, so that "A. Reed" does not stand for both Ana Reed and Alan Reed.
  const sortedNames = [...names].sort(
    (first, second) => getFullName(second).length - getFullName(first).length,
  );
  const conflictingNames: PersonName[] = [];
  for (const name of sortedNames) {
    if (conflictingNames.every(other => hasNameConflict(name, other))) {
      conflictingNames.push(name);
    }
  }
  return conflictingNames.length;
}

export function hasSameName(firstName: PersonName, secondName: PersonName): boolean {
  const nameKey = getNameKey(firstName);
  return nameKey !== '' && nameKey === getNameKey(secondName);
}
