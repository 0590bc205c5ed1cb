import VCard from 'vcf';
import {InputError} from '../../InputError';

interface CardProperty {
  /** The unescaped value. */
  text: string;
  /** The unescaped parts of a structured value, such as N or ORG. */
  components: string[];
  /** The TYPE parameters, separated by commas. */
  types: string;
  /** The prefix, such as item1, that ties a property to its X-ABLABEL. */
  group: string | null;
}

/** Decodes the first `maxCount` properties called `name`, or all of them. */
export type PropertyReader = (name: string, maxCount?: number) => CardProperty[];

interface ParsedProperty extends VCard.Property {
  type?: string | string[];
  encoding?: string;
  charset?: string;
  group?: string;
}

/** Applies only to the properties that are imported, so a photo can be of any size. */
const MAX_VALUE_LENGTH = 200_000;

const CARD_END_PATTERN = /^END:VCARD[ \t]*$/im;
const QUOTED_PRINTABLE_PROPERTY_PATTERN = /^[^:\n]*QUOTED-PRINTABLE[^:\n]*:(?:[^\n]*=[ \t]*\n)+/gim;
const COMPONENT_PATTERN = /((?:\\;|\\\\|[^;])*);/g;

// vcf takes quadratic time on a run of white space.
const LONG_SPACE_RUN_PATTERN = /[^\S\n]{100,}/g;

const UTF8_CHARSET_PATTERN = /^(?:utf-?8|us-ascii)$/i;

// The characters from 0xA0 are the same in both charsets and in Unicode.
const LATIN_CHARSET_PATTERN = /^(?:iso-8859-1|windows-1252)$/i;

const UNDECODABLE_CARD_REASON =
  "Its text isn't UTF-8, so some letters would be garbled. Export it again as UTF-8.";

function decodeQuotedPrintable(value: string, charset = 'utf-8'): string {
  const isLatin = LATIN_CHARSET_PATTERN.test(charset);
  if (!isLatin && !UTF8_CHARSET_PATTERN.test(charset)) {
    throw new InputError(UNDECODABLE_CARD_REASON);
  }

  const text = isLatin
    ? value.replace(/[=]([A-F][\dA-F])/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)))
    : value;
  try {
    return text.replace(/(?:=[\dA-F]{2})+/gi, bytes =>
      decodeURIComponent(bytes.replaceAll('=', '%')),
    );
  } catch {
    throw new InputError(UNDECODABLE_CARD_REASON);
  }
}

function unescapeText(text: string, version: string): string {
  // Version 2.1 escapes only the semicolon, so C:\new keeps its backslash.
  const escapePattern = version === '2.1' ? /\\(;)/g : /\\([\\;,:"nN])/g;
  return text
    .replace(escapePattern, (_, character) => (/n/i.test(character) ? '\n' : character))
    .replace(/\r\n?/g, '\n')
    .replaceAll('\0', '')
    .trim();
}

function decodeProperty(property: ParsedProperty, version: string): CardProperty {
  const types = String(property.type ?? '');
  const rawValue = property.valueOf() ?? '';
  if (rawValue.length > MAX_VALUE_LENGTH) {
    throw new InputError(
      `One of its values is longer than ${MAX_VALUE_LENGTH.toLocaleString('en-US')} characters.`,
    );
  }

  // Version 2.1 can omit "ENCODING=", and vcf then reads the encoding as a type.
  const isQuotedPrintable = /quoted-printable/i.test(`${property.encoding} ${types}`);
  const value = isQuotedPrintable ? decodeQuotedPrintable(rawValue, property.charset) : rawValue;
  return {
    text: unescapeText(value, version),
    components: [...`${value} ;`.matchAll(COMPONENT_PATTERN)].map(([, component]) =>
      unescapeText(component, version),
    ),
    types,
    group: property.group ? String(property.group).toLowerCase() : null,
  };
}

/**
 * Parses one result of splitCards. This function and the reader that it returns throw an
 * InputError whose message is the reason to skip the card.
 */
export function parseCardProperties(cardText: string): PropertyReader {
  const endIndex = cardText.search(CARD_END_PATTERN);
  if (endIndex === -1) {
    throw new InputError('The card is cut off: its END:VCARD line is missing.');
  }

  const version = /^VERSION:2\.1/im.test(cardText) ? '2.1' : '3.0';
  const lines = cardText
    .slice(0, endIndex)
    .replace(QUOTED_PRINTABLE_PROPERTY_PATTERN, softLines => softLines.replace(/[=][ \t]*\n/g, ''))
    .replace(/\n[ \t]/g, '')
    .replace(LONG_SPACE_RUN_PATTERN, ' ')
    .split('\n');
  // vcf requires CRLF and a supported version, which some exporters leave out.
  const card = new VCard().parse(
    ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD'].join('\r\n'),
  );
  // vcf converts names to camel case, which gives X-ABLabel and X-ABLABEL different keys.
  const propertiesByName = new Map(
    Object.entries(card.data).map(([name, properties]) => [
      name.toLowerCase(),
      [properties].flat(),
    ]),
  );
  return (name, maxCount) => {
    const properties = propertiesByName.get(name.replaceAll('-', '').toLowerCase()) ?? [];
    return properties.slice(0, maxCount).map(property => decodeProperty(property, version));
  };
}
