import {normalizeEmailAddress} from '../contacts/emailAddress';
import {buildContactPhone} from '../contacts/phoneNumber';
import {MAX_NOTE_LENGTH} from '../limits';
import {
  buildTextSchema,
  contactDetailsSchema,
  type ContactDraft,
  type ContactEmail,
  type ContactPhone,
} from '../model';
import {foldText} from '../text';
import {collapseToSingleLine} from '../sharing/composeMessage';
import {type PersonName, splitFullName} from './fullName';
import {describeFirstIssue, type ParsedRow, type SkippedRow} from './parsedRows';

export interface LabelledText {
  label: string;
  text: string;
}

/** One row or card as its file gives it. A missing value is an empty string. */
export interface FileContact extends PersonName {
  /** Used only when `firstName` and `lastName` are both empty. */
  fullName: string;
  org: string;
  title: string;
  industry: string;
  phones: LabelledText[];
  emails: LabelledText[];
  note: string;
  isOptedOut: boolean;
}

export interface ParsedContacts {
  contacts: ContactDraft[];
  skippedRows: SkippedRow[];
}

const SCIENTIFIC_NOTATION_PATTERN = /^\+?\d(?:[.,]\d+)?E\+?\d+$/i;
const PHONE_NUMBER_PATTERN = /^\+?[\d ()./-]{6,}(?:(?:x|ext\.?|[,;#]) ?\d+)?$/i;

// Address books surround numbers and addresses with invisible direction marks.
const INVISIBLE_CHARACTER_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g;

const FIELD_LABELS: Record<keyof ContactDraft, string> = {
  firstName: 'First name',
  lastName: 'Last name',
  org: 'Company',
  title: 'Job title',
  industry: 'Industry',
  phones: 'Phone',
  emails: 'Email',
  note: 'Note',
  isOptedOut: 'Do not contact',
};

const contactDraftSchema = contactDetailsSchema
  .extend({note: buildTextSchema(MAX_NOTE_LENGTH)})
  .partial({industry: true, isOptedOut: true, note: true});

/** True for a number such as 4.15555E+09, whose last digits a spreadsheet has discarded. */
function isScientificNotation(text: string): boolean {
  return SCIENTIFIC_NOTATION_PATTERN.test(text);
}

export function countTruncatedNumbers(contacts: ContactDraft[]): number {
  return contacts
    .flatMap(contact => contact.phones)
    .filter(phone => !phone.e164 && isScientificNotation(phone.rawText)).length;
}

function removeRepeats<Value>(values: Value[], getKey: (value: Value) => string): Value[] {
  const valuesByKey = new Map<string, Value>();
  for (const value of values) {
    const key = getKey(value);
    if (key !== '' && !valuesByKey.has(key)) {
      valuesByKey.set(key, value);
    }
  }
  return [...valuesByKey.values()];
}

function cleanText(text: string): string {
  return collapseToSingleLine(text.replace(INVISIBLE_CHARACTER_PATTERN, ''));
}

function buildPhone({label, text}: LabelledText, regionCode: string): ContactPhone {
  const rawText = cleanText(text).replace(/^tel: ?/i, '');
  return isScientificNotation(rawText)
    ? {label, rawText, e164: null, extension: null}
    : buildContactPhone(label, rawText, regionCode);
}

function buildEmail({label, text}: LabelledText): ContactEmail {
  return {label, address: cleanText(text).replace(/^mailto:/i, '')};
}

function getPersonName({
  firstName,
  lastName,
  fullName,
  org,
  phones,
  emails,
}: FileContact): PersonName {
  if (firstName !== '' || lastName !== '') {
    return {firstName: cleanText(firstName), lastName: cleanText(lastName)};
  }
  // For a contact without a name, exporters write its company, address or number instead.
  const substitutes = [org, ...[...phones, ...emails].map(value => value.text)];
  const name = cleanText(fullName);
  const isSubstitute =
    substitutes.some(text => foldText(cleanText(text)) === foldText(name)) ||
    (phones.length > 0 && PHONE_NUMBER_PATTERN.test(name));
  return isSubstitute ? {firstName: '', lastName: ''} : splitFullName(name);
}

/** Normalises `contact` to a draft, or gives the reason why it cannot be stored. */
export function parseFileContact(
  contact: FileContact,
  rowNumber: number,
  regionCode: string,
): ParsedRow<ContactDraft> {
  const draft: ContactDraft = {
    ...getPersonName(contact),
    org: cleanText(contact.org) || null,
    title: cleanText(contact.title) || null,
    phones: removeRepeats(
      contact.phones.map(phone => buildPhone(phone, regionCode)),
      phone => (phone.e164 ? `${phone.e164};${phone.extension}` : phone.rawText),
    ),
    emails: removeRepeats(contact.emails.map(buildEmail), email =>
      normalizeEmailAddress(email.address),
    ),
    ...(contact.industry !== '' && {industry: cleanText(contact.industry)}),
    ...(contact.note !== '' && {note: contact.note}),
    ...(contact.isOptedOut && {isOptedOut: true}),
  };

  const hasName = Boolean(draft.firstName || draft.lastName || draft.org);
  if (!hasName && draft.phones.length === 0 && draft.emails.length === 0) {
    return {rowNumber, reason: 'It has no name, company, phone number or email address.'};
  }
  const {error} = contactDraftSchema.safeParse(draft);
  return error
    ? {rowNumber, reason: describeFirstIssue(error, FIELD_LABELS)}
    : {rowNumber, value: draft};
}
