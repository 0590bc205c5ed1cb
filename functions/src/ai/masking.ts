import {LINK_PATTERN} from '@pitchfolio/domain';

const PLACEHOLDER_PATTERN = /\[\[\d+\]\]/g;
const ADDRESS_CHARACTER = '[^\\s<>()",;:@]';
const EMAIL_ADDRESS = `(?<!${ADDRESS_CHARACTER})${ADDRESS_CHARACTER}+@${ADDRESS_CHARACTER}*[^\\s<>()",;:@.!?]`;
// Six or more digits with separators. This also matches some dates and amounts, which is harmless.
const PHONE_NUMBER =
  '\\+?(?:\\(\\+?\\d+\\)[^\\S\\n]?)?\\d(?:(?:[^\\S\\n]|[()./\\u2010-\\u2015-]){0,3}\\d){5,}';

// A link can contain an address or an access token, so links are masked too.
const PRIVATE_VALUE_PATTERN = new RegExp(
  [PLACEHOLDER_PATTERN.source, LINK_PATTERN.source, EMAIL_ADDRESS, PHONE_NUMBER].join('|'),
  'gi',
);

interface MaskedText {
  text: string;
  valuesByPlaceholder: Map<string, string>;
}

/** Replaces each link, email address and phone number with a placeholder such as `[[1]]`. */
export function maskPrivateValues(text: string): MaskedText {
  const valuesByPlaceholder = new Map<string, string>();
  const maskedText = text.replace(PRIVATE_VALUE_PATTERN, value => {
    const placeholder = `[[${valuesByPlaceholder.size + 1}]]`;
    valuesByPlaceholder.set(placeholder, value);
    return placeholder;
  });
  return {text: maskedText, valuesByPlaceholder};
}

/** Returns null when `text` has a placeholder that `valuesByPlaceholder` lacks. */
export function restorePrivateValues({text, valuesByPlaceholder}: MaskedText): string | null {
  const placeholders = text.match(PLACEHOLDER_PATTERN) ?? [];
  if (placeholders.some(placeholder => !valuesByPlaceholder.has(placeholder))) {
    return null;
  }
  return text.replace(PLACEHOLDER_PATTERN, placeholder => valuesByPlaceholder.get(placeholder)!);
}

/** Removes the same values irreversibly, from context that must not end up in the message. */
export function removePrivateValues(text: string): string {
  return text.replace(PRIVATE_VALUE_PATTERN, '(removed)');
}
