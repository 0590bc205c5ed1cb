import type {ContactDetails, ContactDraft} from '../model';
import {applyPatch, createPatch} from '../model/documentPatch';
import {formatDetailLabel} from './detailLabels';

const TEXT_FIELD_NAMES = [
  ['firstName', 'First name'],
  ['lastName', 'Last name'],
  ['title', 'Job title'],
  ['org', 'Company'],
  ['industry', 'Industry'],
] as const;

interface FieldChange {
  fieldName: string;
  lines: string[];
}

/** Returns the editable fields of `contact`, with element keys in the order that patches compare. */
export function getContactDetails(contact: ContactDraft): ContactDetails {
  return {
    firstName: contact.firstName,
    lastName: contact.lastName,
    org: contact.org,
    title: contact.title,
    industry: contact.industry ?? null,
    phones: contact.phones.map(({label, rawText, e164, extension}) => ({
      label,
      rawText,
      e164,
      extension,
    })),
    emails: contact.emails.map(({label, address}) => ({label, address})),
    isOptedOut: contact.isOptedOut ?? false,
  };
}

/** Three-way merge: applies the difference between `before` and `after` to `current`. */
export function applyContactChanges(
  current: ContactDraft,
  before: ContactDraft,
  after: ContactDraft,
): ContactDetails {
  const details = getContactDetails(current);
  const patch = createPatch(getContactDetails(before), getContactDetails(after));
  return patch ? applyPatch(details, patch) : details;
}

function describeValues(
  fieldName: string,
  oldValues: (string | null)[],
  newValues: (string | null)[],
): FieldChange {
  const removedValues = oldValues.filter(value => value && !newValues.includes(value));
  const addedValues = newValues.filter(value => value && !oldValues.includes(value));
  if (removedValues.length === 1 && addedValues.length === 1) {
    return {fieldName, lines: [`${fieldName}: ${removedValues[0]} → ${addedValues[0]}`]};
  }
  return {
    fieldName,
    lines: [
      ...removedValues.map(value => `${fieldName} removed: ${value}`),
      ...addedValues.map(value => `${fieldName} added: ${value}`),
    ],
  };
}

function listPhones(contact: ContactDraft): string[] {
  return contact.phones.map(
    phone =>
      `${phone.rawText} (${formatDetailLabel(phone.label)}${phone.e164 ? '' : ', not valid'})`,
  );
}

function listEmails(contact: ContactDraft): string[] {
  return contact.emails.map(email => `${email.address} (${formatDetailLabel(email.label)})`);
}

function summarizeChanges([firstChange, ...otherChanges]: FieldChange[]): string {
  const names = [
    firstChange.fieldName,
    ...otherChanges.map(({fieldName}) => fieldName[0].toLowerCase() + fieldName.slice(1)),
  ];
  const lastName = names.pop();
  return names.length > 0 ? `${names.join(', ')} and ${lastName} changed` : `${lastName} changed`;
}

/** Returns the text of an `update` history item, or null when no value differs. */
export function describeContactChanges(
  before: ContactDraft,
  after: ContactDraft,
): {summary: string; detail: string} | null {
  const changes = [
    ...TEXT_FIELD_NAMES.map(([field, name]) =>
      describeValues(name, [before[field] ?? null], [after[field] ?? null]),
    ),
    describeValues('Phone', listPhones(before), listPhones(after)),
    describeValues('Email', listEmails(before), listEmails(after)),
    describeValues(
      '“Do not contact”',
      [before.isOptedOut ? 'On' : 'Off'],
      [after.isOptedOut ? 'On' : 'Off'],
    ),
  ].filter(change => change.lines.length > 0);

  if (changes.length === 0) {
    return null;
  }
  return {
    summary: summarizeChanges(changes),
    detail: changes.flatMap(change => change.lines).join('\n'),
  };
}
