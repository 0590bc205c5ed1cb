import {z} from 'zod';
import {MAX_MESSAGE_LENGTH, MAX_NOTE_LENGTH} from '../limits';
import {buildTextSchema, contactRecordSchema, nameSchema, timeSchema} from './fields';

export const noteSchema = contactRecordSchema.extend({
  body: buildTextSchema(MAX_NOTE_LENGTH),
  createdAt: timeSchema,
  updatedAt: timeSchema,
});

export const actionSchema = contactRecordSchema.extend({
  /** `given`: the contact owes the user. `taken`: the user owes the contact. */
  direction: z.enum(['given', 'taken']),
  title: nameSchema,
  dueAt: timeSchema,
  state: z.enum(['open', 'done', 'cancelled']),
  createdAt: timeSchema,
  closedAt: timeSchema.nullable(),
});

export const followUpSchema = contactRecordSchema.extend({
  dueAt: timeSchema,
  state: z.enum(['scheduled', 'done', 'reset']),
  note: buildTextSchema(MAX_MESSAGE_LENGTH).nullable(),
  createdAt: timeSchema,
  closedAt: timeSchema.nullable(),
});

export type Note = z.infer<typeof noteSchema>;
export type Action = z.infer<typeof actionSchema>;
export type FollowUp = z.infer<typeof followUpSchema>;
