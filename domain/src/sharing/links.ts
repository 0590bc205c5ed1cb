const HOST_NAME = '(?<![\\w@./-])(?:[a-z\\d-]+\\.)+[a-z]{2,}';
const LINK_START = `(?:https?://|(?<![\\w@./-])www\\.|${HOST_NAME}/)`;
const PARENTHESISED_TEXT = '\\([^\\s<>"()]*\\)';
const LINK_CHARACTER = `(?:[^\\s<>"“”()]|${PARENTHESISED_TEXT})`;
// Sentence punctuation after a link is not part of it.
const LAST_LINK_CHARACTER = `(?:[^\\s<>"“”().,;:!?'’\\]]|${PARENTHESISED_TEXT})`;

/** Matches a URL that has a scheme, starts with `www.`, or is a host name with a path. */
export const LINK_PATTERN = new RegExp(
  `${LINK_START}${LINK_CHARACTER}*${LAST_LINK_CHARACTER}`,
  'gi',
);

const HOST_NAME_PATTERN = new RegExp(`${HOST_NAME}(?![\\w@-])`, 'gi');

/** Returns the links in `text` in a form that ignores the scheme and a trailing slash. */
export function findLinkKeys(text: string): string[] {
  return (text.match(LINK_PATTERN) ?? []).map(link => link.replace(/^https?:\/\/|\/$/gi, ''));
}

/** Returns the lower-case host names without a scheme, which messaging apps turn into links. */
export function findBareHostNames(text: string): string[] {
  return text.toLowerCase().match(HOST_NAME_PATTERN) ?? [];
}
