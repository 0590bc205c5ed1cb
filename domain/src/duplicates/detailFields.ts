import {getContactDetails} from '../contacts/contactChanges';
import {MAX_EMAIL_COUNT, MAX_PHONE_COUNT} from '../limits';
import type {ContactDetails, ContactDraft} from '../model';
import {getEmailKey, getPhoneKey} from './duplicateKeys';

const TEXT_FIELDS = ['firstName', 'lastName', 'org', 'title', 'industry'] as const;

export type TextField = (typeof TEXT_FIELDS)[number];

export function mapTextFields(
  getValue: (field: TextField) => string | null | undefined,
): Pick<ContactDetails, TextField> {
  return {
    firstName: getValue('firstName') ?? '',
    lastName: getValue('lastName') ?? '',
    org: getValue('org') || null,
    title: getValue('title') || null,
    industry: getValue('industry') || null,
  };
}

export function hasSameDetails(firstContact: ContactDraft, secondContact: ContactDraft): boolean {
  return (
    JSON.stringify(getContactDetails(firstContact)) ===
    JSON.stringify(getContactDetails(secondContact))
  );
}

/** Returns the first of `values` for each key that `excludedValues` lacks. */
export function subtractValues<Value>(
  values: Value[],
  excludedValues: Value[],
  getKey: (value: Value) => string,
): Value[] {
  const seenKeys = new Set(excludedValues.map(getKey));
  return values.filter(value => !seenKeys.has(getKey(value)) && seenKeys.add(getKey(value)));
}

/** True when `contact` already has every non-empty value of `draft`. */
export function containsDraft(contact: ContactDetails, draft: ContactDraft): boolean {
  return (
    TEXT_FIELDS.every(field => !draft[field] || draft[field] === contact[field]) &&
    subtractValues(draft.phones, contact.phones, getPhoneKey).length === 0 &&
    subtractValues(draft.emails, contact.emails, getEmailKey).length === 0 &&
    (contact.isOptedOut || !draft.isOptedOut)
  );
}

export function exceedsValueLimits(details: {phones: unknown[]; emails: unknown[]}): boolean {
  return details.phones.length > MAX_PHONE_COUNT || details.emails.length > MAX_EMAIL_COUNT;
}
