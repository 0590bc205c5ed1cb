import {z} from 'zod';
import {MAX_MESSAGE_LENGTH, MAX_SUBJECT_LENGTH, MAX_URL_LENGTH} from '../limits';
import {buildTextSchema, idSchema, nameSchema, ownedDocumentSchema, timeSchema} from './fields';

export const audienceSchema = z.enum(['personal', 'employees', 'partners', 'all']);

export const itemKindSchema = z.enum([
  'pitch',
  'video',
  'datasheet',
  'thankyou',
  'followup',
  'request',
  'other',
]);

export const playbookSchema = ownedDocumentSchema.extend({
  /** Null exactly when `audience` is `personal`. */
  companyId: idSchema.nullable(),
  name: nameSchema,
  industry: nameSchema.nullable(),
  audience: audienceSchema,
  createdAt: timeSchema,
});

export const playbookItemSchema = ownedDocumentSchema.extend({
  playbookId: idSchema,
  kind: itemKindSchema,
  title: nameSchema,
  subject: buildTextSchema(MAX_SUBJECT_LENGTH).nullable(),
  body: buildTextSchema(MAX_MESSAGE_LENGTH),
  mediaUrl: buildTextSchema(MAX_URL_LENGTH).nullable(),
  /** Items are ordered by `position`, then by id. */
  position: z.number(),
});

export type Audience = z.infer<typeof audienceSchema>;
export type ItemKind = z.infer<typeof itemKindSchema>;
export type Playbook = z.infer<typeof playbookSchema>;
export type PlaybookItem = z.infer<typeof playbookItemSchema>;
