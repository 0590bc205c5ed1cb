import {z} from 'zod';
import {
  contactEmailSchema,
  contactPhoneSchema,
  nameSchema,
  type ContactDetails,
  type ContactPhone,
} from '../model';
import {buildContactPhone} from './phoneNumber';

const contactFieldsSchema = z.object({
  firstName: nameSchema,
  lastName: nameSchema,
  org: nameSchema,
  title: nameSchema,
  industry: nameSchema,
  phones: z.array(contactPhoneSchema.pick({label: true, rawText: true})),
  emails: z.array(contactEmailSchema),
  isOptedOut: z.boolean(),
});

export type ContactFormValues = z.infer<typeof contactFieldsSchema>;

function hasIdentifyingValue(values: ContactFormValues): boolean {
  return [
    values.firstName,
    values.lastName,
    values.org,
    ...values.phones.map(phone => phone.rawText),
    ...values.emails.map(email => email.address),
  ].some(value => value.trim() !== '');
}

/** Accepts invalid numbers and addresses, which are stored and flagged. */
export const contactFormSchema = contactFieldsSchema.refine(hasIdentifyingValue, {
  path: ['firstName'],
  error: 'Enter a name, company, phone or email.',
});

export const EMPTY_CONTACT_DETAILS: ContactDetails = {
  firstName: '',
  lastName: '',
  org: null,
  title: null,
  industry: null,
  phones: [],
  emails: [],
  isOptedOut: false,
};

/** Returns the form's initial values, with one blank row for an empty `phones` or `emails`. */
export function buildContactFormValues(details: ContactDetails): ContactFormValues {
  const phones = details.phones.map(({label, rawText}) => ({label, rawText}));
  return {
    firstName: details.firstName,
    lastName: details.lastName,
    org: details.org ?? '',
    title: details.title ?? '',
    industry: details.industry ?? '',
    phones: phones.length > 0 ? phones : [{label: 'mobile', rawText: ''}],
    emails: details.emails.length > 0 ? details.emails : [{label: 'work', address: ''}],
    isOptedOut: details.isOptedOut,
  };
}

/**
 * Converts form `values` to contact details. A value that the user left as it was in `original`
 * is kept as stored, so a change of `regionCode` cannot alter a valid number.
 */
export function parseContactForm(
  values: ContactFormValues,
  original: ContactDetails,
  regionCode: string,
): ContactDetails {
  function parseText(
    field: 'firstName' | 'lastName' | 'org' | 'title' | 'industry',
  ): string | null {
    return values[field] === (original[field] ?? '')
      ? original[field]
      : values[field].trim() || null;
  }

  function parsePhone({label, rawText}: ContactFormValues['phones'][number]): ContactPhone {
    const originalPhone = original.phones.find(phone => phone.rawText.trim() === rawText.trim());
    return originalPhone?.e164
      ? {...originalPhone, label}
      : buildContactPhone(label, rawText, regionCode);
  }

  return {
    firstName: parseText('firstName') ?? '',
    lastName: parseText('lastName') ?? '',
    org: parseText('org'),
    title: parseText('title'),
    industry: parseText('industry'),
    phones: removeRepeats(
      values.phones.filter(phone => phone.rawText.trim() !== '').map(parsePhone),
    ),
    emails: removeRepeats(
      values.emails
        .map(({label, address}) => ({label, address: address.trim()}))
        .filter(email => email.address !== ''),
    ),
    isOptedOut: values.isOptedOut,
  };
}

// Firestore's arrayUnion stores equal elements once, so the phone must do the same.
function removeRepeats<Element>(elements: Element[]): Element[] {
  return [...new Map(elements.map(element => [JSON.stringify(element), element])).values()];
}
