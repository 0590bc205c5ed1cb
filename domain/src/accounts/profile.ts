import {z} from 'zod';
import {isValidEmailAddress} from '../contacts/emailAddress';
import {buildContactPhone, isSupportedRegion} from '../contacts/phoneNumber';
import {MAX_EMAIL_COUNT, MAX_PHONE_COUNT, MAX_URL_LENGTH} from '../limits';
import {buildTextSchema, nameSchema, type User} from '../model';
import type {VcardFields} from './buildVcard';

export type Profile = Pick<
  User,
  'name' | 'title' | 'org' | 'phones' | 'emails' | 'website' | 'regionCode'
>;

const REQUIRED_PROFILE_FIELDS = ['name', 'title', 'org', 'phone', 'email'] as const;

export type RequiredProfileField = (typeof REQUIRED_PROFILE_FIELDS)[number];

export const DEFAULT_REGION_CODE = 'US';
const URL_SCHEME_PATTERN = /^[a-z][a-z\d+-]*:/i;

/** Returns what the vCard of `profile` holds. Invalid numbers and addresses are omitted. */
export function getProfileCard(profile: Profile): VcardFields {
  const [firstName, ...lastNames] = profile.name.trim().split(/\s+/);
  const regionCode =
    profile.regionCode && isSupportedRegion(profile.regionCode)
      ? profile.regionCode
      : DEFAULT_REGION_CODE;
  return {
    firstName,
    lastName: lastNames.join(' '),
    title: profile.title?.trim() || null,
    org: profile.org?.trim() || null,
    phones: profile.phones
      .map(rawText => buildContactPhone('work', rawText, regionCode))
      .filter(phone => phone.e164),
    emails: profile.emails.filter(isValidEmailAddress).map(address => ({label: 'work', address})),
    website: profile.website,
  };
}

/** Returns the required fields that `profile` lacks. A complete profile lacks none. */
export function getMissingProfileFields(profile: Profile): RequiredProfileField[] {
  const {firstName, title, org, phones, emails} = getProfileCard(profile);
  const values = {name: firstName, title, org, phone: phones[0], email: emails[0]};
  return REQUIRED_PROFILE_FIELDS.filter(field => !values[field]);
}

function getDistinctValues(rows: {value: string}[]): string[] {
  return [...new Set(rows.map(row => row.value).filter(Boolean))];
}

const trimmedNameSchema = z.string().trim().pipe(nameSchema);
const optionalNameSchema = trimmedNameSchema.transform(text => text || null);

const optionalAddressSchema = z
  .string()
  .trim()
  .refine(text => !text || isValidEmailAddress(text), 'Enter an address like you@company.com.');

const websiteSchema = z
  .string()
  .trim()
  .transform(text => (!text || URL_SCHEME_PATTERN.test(text) ? text : `https://${text}`))
  .pipe(buildTextSchema(MAX_URL_LENGTH))
  .refine(
    url => !url || (!/\s/.test(url) && z.httpUrl().safeParse(url).success),
    'Enter a website like company.com.',
  )
  .transform(url => url || null);

/** Parses the profile form into a Profile. Any field may be empty. */
export const profileFormSchema = z.object({
  name: trimmedNameSchema,
  title: optionalNameSchema,
  org: optionalNameSchema,
  phones: z
    .array(z.object({value: trimmedNameSchema}))
    .max(MAX_PHONE_COUNT, `A profile can have up to ${MAX_PHONE_COUNT} phone numbers.`)
    .transform(getDistinctValues),
  emails: z
    .array(z.object({value: optionalAddressSchema}))
    .max(MAX_EMAIL_COUNT, `A profile can have up to ${MAX_EMAIL_COUNT} email addresses.`)
    .transform(getDistinctValues),
  website: websiteSchema,
  regionCode: z.string().refine(isSupportedRegion, 'Choose your region.'),
});

export type ProfileFormValues = z.input<typeof profileFormSchema>;

/** Returns only the edited fields, so that a save keeps what another phone changed meanwhile. */
export function getProfileChanges(before: Profile, after: Profile): Partial<Profile> {
  const changedEntries = Object.entries(after).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field as keyof Profile]),
  );
  return Object.fromEntries(changedEntries);
}
