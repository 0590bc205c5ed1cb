import {z} from 'zod';
import {MAX_NOTE_LENGTH, MAX_SUMMARY_LENGTH} from '../limits';
import {buildTextSchema, contactRecordSchema, idSchema, timeSchema} from './fields';

export const historyTypeSchema = z.enum([
  'call',
  'sms',
  'email',
  'note',
  'action',
  'followup',
  'update',
  'share',
  'vcard',
]);

export const historyItemSchema = contactRecordSchema.extend({
  type: historyTypeSchema,
  /** The note, action, follow-up, share or merge behind the item. */
  refId: idSchema.nullable(),
  summary: buildTextSchema(MAX_SUMMARY_LENGTH),
  /** Further lines for the item's sheet, such as the old and new values of an update. */
  detail: buildTextSchema(MAX_NOTE_LENGTH).nullable(),
  at: timeSchema,
});

export type HistoryType = z.infer<typeof historyTypeSchema>;
export type HistoryItem = z.infer<typeof historyItemSchema>;
