import {z} from 'zod';
import {
  MAX_EMAIL_ADDRESS_LENGTH,
  MAX_EMAIL_COUNT,
  MAX_PHONE_COUNT,
  MAX_URL_LENGTH,
} from '../limits';
import {buildTextSchema, idSchema, nameSchema, ownedDocumentSchema, timeSchema} from './fields';

export const roleSchema = z.enum(['admin', 'employee', 'partner']);

const vcardRunSchema = z.object({
  id: idSchema,
  /** The user's contacts when the run started. Each is either attempted or skipped. */
  contactCount: z.number().int(),
  attemptedCount: z.number().int(),
  skippedCount: z.number().int(),
  sentCount: z.number().int(),
  /** The attempts that are known to have delivered nothing. */
  undeliveredCount: z.number().int(),
  /** Contacts are claimed in id order, and those up to this id are never claimed again. */
  lastContactId: idSchema.nullable(),
  isFinished: z.boolean(),
  updatedAt: timeSchema,
});

// Either the server or a phone can write this document first, so every field has a default.
export const userSchema = ownedDocumentSchema.extend({
  email: buildTextSchema(MAX_EMAIL_ADDRESS_LENGTH).default(''),
  name: nameSchema.default(''),
  title: nameSchema.nullable().default(null),
  org: nameSchema.nullable().default(null),
  phones: z.array(nameSchema).max(MAX_PHONE_COUNT).default([]),
  emails: z.array(buildTextSchema(MAX_EMAIL_ADDRESS_LENGTH)).max(MAX_EMAIL_COUNT).default([]),
  website: buildTextSchema(MAX_URL_LENGTH).nullable().default(null),
  regionCode: z.string().length(2).nullable().default(null),
  /** True once Profile setup has been saved or skipped. */
  isOnboarded: z.boolean().default(false),
  hasAiConsent: z.boolean().default(false),
  /** The install that applies automatic contact updates. */
  importInstallId: idSchema.nullable().default(null),

  companyId: idSchema.nullable().default(null),
  role: roleSchema.nullable().default(null),
  /** When the last vCard run that counts towards the 24-hour limit started. */
  lastVcardRunAt: timeSchema.nullable().default(null),
  vcardRun: vcardRunSchema.nullable().default(null),
});

export const USER_SERVER_FIELDS = ['companyId', 'role', 'lastVcardRunAt', 'vcardRun'];

export type Role = z.infer<typeof roleSchema>;
export type User = z.infer<typeof userSchema>;
export type VcardRun = z.infer<typeof vcardRunSchema>;
