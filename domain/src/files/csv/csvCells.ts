// What a spreadsheet would evaluate as a formula, or reformat as a number or a date.
const EVALUATED_PATTERN = /^\s*(?:[=+\-@＝＋－＠]|[\d(.][\d\s().,/:%eE+-]*$)/;

// Marks of a missing value. Letter case matters: Null and Nan are names.
const PLACEHOLDER_PATTERN = /^(?:[-–—]+|#?N\/A|n\/a|NULL|null|NaN)$/;

// Some exporters keep leading zeros by writing the formula ="0261".
const TEXT_FORMULA_PATTERN = /^[=]"([^"]*)"$/;

// A space after the separator makes the parser take the quotation marks as text.
const PADDED_QUOTES_PATTERN = /^ +"([^"]*)" *$/;

/** Ignores leading apostrophes, so that escaping is reversible. */
function isEscapeRequired(text: string): boolean {
  const bareText = text.replace(/^'+/, '');
  return EVALUATED_PATTERN.test(bareText) || PLACEHOLDER_PATTERN.test(bareText);
}

/** Prefixes an apostrophe where a spreadsheet or parseCell would not take `text` literally. */
export function escapeCell(text: string): string {
  return isEscapeRequired(text) ? `'${text}` : text;
}

/** Trims `cell`, reverses escapeCell, and returns an empty string for a placeholder. */
export function parseCell(cell: string): string {
  const text = cell.replace(PADDED_QUOTES_PATTERN, '$1').trim();
  if (text === '' || PLACEHOLDER_PATTERN.test(text)) {
    return '';
  }
  if (text.startsWith("'") && isEscapeRequired(text)) {
    return text.slice(1);
  }
  return text.replace(TEXT_FORMULA_PATTERN, '$1');
}
