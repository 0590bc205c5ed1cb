import {z} from 'zod';
import {MAX_EMAIL_ADDRESS_LENGTH, MAX_EMAIL_COUNT, MAX_PHONE_COUNT} from '../limits';
import {buildTextSchema, idSchema, nameSchema, ownedDocumentSchema, timeSchema} from './fields';

export const contactPhoneSchema = z.object({
  /** Lower case: mobile, work, home, main, fax, other, or a label from the device or a file. */
  label: nameSchema,
  rawText: nameSchema,
  /** Null when `rawText` is not a valid number. */
  e164: z.string().nullable(),
  extension: z.string().nullable(),
});

export const contactEmailSchema = z.object({
  /** Lower case: work, personal, other, or a label from the device or a file. */
  label: nameSchema,
  address: buildTextSchema(MAX_EMAIL_ADDRESS_LENGTH),
});

/** The fields that a user edits. */
export const contactDetailsSchema = z.object({
  firstName: nameSchema,
  lastName: nameSchema,
  org: nameSchema.nullable(),
  title: nameSchema.nullable(),
  industry: nameSchema.nullable(),
  phones: z
    .array(contactPhoneSchema)
    .max(MAX_PHONE_COUNT, `A contact can have up to ${MAX_PHONE_COUNT} phone numbers.`),
  emails: z
    .array(contactEmailSchema)
    .max(MAX_EMAIL_COUNT, `A contact can have up to ${MAX_EMAIL_COUNT} email addresses.`),
  isOptedOut: z.boolean(),
});

export const contactSchema = ownedDocumentSchema.extend({
  ...contactDetailsSchema.shape,
  isDirectlyAssigned: z.boolean(),
  sharedWithCompany: z.boolean(),
  /** Set only while `sharedWithCompany` is true. */
  companyId: idSchema.nullable(),
  /** The contacts that were merged directly into this one. */
  mergedFrom: z.array(idSchema),
  /** Set on an absorbed contact, which is hidden. */
  mergedIntoId: idSchema.nullable(),
  /** On an absorbed contact: its details as last copied to the survivor. */
  mergedDetails: contactDetailsSchema.nullish(),
  /** The contacts that the user keeps separate from this one. */
  distinctFromIds: z.array(idSchema),
  createdAt: timeSchema,
  updatedAt: timeSchema,
});

export type ContactPhone = z.infer<typeof contactPhoneSchema>;
export type ContactEmail = z.infer<typeof contactEmailSchema>;
export type ContactDetails = z.infer<typeof contactDetailsSchema>;
export type Contact = z.infer<typeof contactSchema>;

/** A contact that has been read from a form, a file or the device, and is not stored yet. */
export interface ContactDraft extends Omit<ContactDetails, 'industry' | 'isOptedOut'> {
  industry?: string | null;
  isOptedOut?: boolean;
  note?: string;
}
