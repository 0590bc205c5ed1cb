import {z} from 'zod';
import {MAX_NAME_LENGTH} from '../limits';

export const idSchema = z.string().regex(/^[\w-]{1,128}$/);

/** Milliseconds since the Unix epoch. */
export const timeSchema = z.number().int();

/** A string of at most `maxLength` characters, whose error names the limit to the user. */
export function buildTextSchema(maxLength: number): z.ZodString {
  return z.string().max(maxLength, `Use ${maxLength.toLocaleString('en-US')} characters or fewer.`);
}

export const nameSchema = buildTextSchema(MAX_NAME_LENGTH);

export const ownedDocumentSchema = z.object({id: idSchema, ownerId: idSchema});

/** The fields shared by history items, notes, actions and follow-ups. */
export const contactRecordSchema = ownedDocumentSchema.extend({
  contactId: idSchema,
  /** The contact that the user chose. A merge changes only `contactId`, so it can be undone. */
  originalContactId: idSchema,
  /** Set only for another member's contact, which the record can outlive. */
  contactName: z.string().nullable(),
});

export type ContactRecord = z.infer<typeof contactRecordSchema>;
