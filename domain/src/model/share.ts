import {z} from 'zod';
import {MAX_EMAIL_ADDRESS_LENGTH, MAX_MESSAGE_LENGTH, MAX_SUBJECT_LENGTH} from '../limits';
import {buildTextSchema, idSchema, nameSchema, ownedDocumentSchema, timeSchema} from './fields';

export const channelSchema = z.enum(['sms', 'email']);

export const shareStatusSchema = z.enum(['queued', 'sending', 'sent', 'failed', 'handedOff']);

export const shareSchema = ownedDocumentSchema.extend({
  /** The recipient when the share was made. Its history item follows later merges. */
  contactId: idSchema,
  playbookId: idSchema,
  itemId: idSchema,
  itemTitle: nameSchema,
  channel: channelSchema,
  address: buildTextSchema(MAX_EMAIL_ADDRESS_LENGTH),
  subject: buildTextSchema(MAX_SUBJECT_LENGTH).nullable(),
  finalText: buildTextSchema(MAX_MESSAGE_LENGTH),
  isCopyRequested: z.boolean(),
  status: shareStatusSchema,
  failureReason: nameSchema.nullable(),
  /** Automatic retries since the user last pressed Send or Retry. */
  retryCount: z.number().int(),
  createdAt: timeSchema,

  /** Attempts that the server has started. The next `attemptNumber` is one more. */
  attemptCount: z.number().int().default(0),
  nextAttemptAt: timeSchema.nullable().default(null),
  /** When SMTP accepted the email. Null for an SMS, whose time is `createdAt`. */
  sentAt: timeSchema.nullable().default(null),
});

export const SHARE_SERVER_FIELDS = ['attemptCount', 'nextAttemptAt', 'sentAt'];

export const emailScoreSchema = ownedDocumentSchema.extend({
  /** As returned by normalizeEmailAddress. */
  address: z.string(),
  sendCount: z.number().int(),
  bounced: z.boolean(),
});

export type Channel = z.infer<typeof channelSchema>;
export type ShareStatus = z.infer<typeof shareStatusSchema>;
export type Share = z.infer<typeof shareSchema>;
export type EmailScore = z.infer<typeof emailScoreSchema>;
