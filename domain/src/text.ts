const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

// Unicode defines no decomposition for these characters.
const ASCII_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  '’': "'",
};
const UNDECOMPOSED_PATTERN = new RegExp(`[${Object.keys(ASCII_EQUIVALENTS).join('')}]`, 'g');

/** Returns `text` in lower case and without accents, for comparison, sorting and search. */
export function foldText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(UNDECOMPOSED_PATTERN, character => ASCII_EQUIVALENTS[character]);
}

/** Splits `query` into the folded words that a search result must all contain. */
export function getSearchTerms(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** Cuts `text` to at most `maxLength` UTF-16 units, ending in an ellipsis when it was longer. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  const prefixWithoutLoneSurrogate = text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '');
  return `${prefixWithoutLoneSurrogate}…`;
}
