import {z} from 'zod';
import {
  MAX_EMAIL_ADDRESS_LENGTH,
  MAX_EMAIL_COUNT,
  MAX_PHONE_COUNT,
  MAX_URL_LENGTH,
} from '../limits';
import {buildTextSchema, idSchema, nameSchema, ownedDocumentSchema, timeSchema} from './fields';

export const roleSchema = z.enum(['admin', 'employee', 'partner']);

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
  lastVcardRunAt: timeSchema.nullable().default(null),
});

export const USER_SERVER_FIELDS = ['companyId', 'role', 'lastVcardRunAt'];

export type Role = z.infer<typeof roleSchema>;
export type User = z.infer<typeof userSchema>;
