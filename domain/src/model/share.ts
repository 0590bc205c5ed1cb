import {z} from 'zod';
import {MAX_EMAIL_ADDRESS_LENGTH, MAX_MESSAGE_LENGTH, MAX_SUBJECT_LENGTH} from '../limits';
import {buildTextSchema, idSchema, nameSchema, ownedDocumentSchema, timeSchema} from './fields';

export const channelSchema = z.enum(['sms', 'email']);

export const shareStatusSchema = z.enum(['queued', 'sending', 'sent', 'failed', 'handedOff']);

export const shareFailureReasonSchema = z.enum([
  'addressFailure',
  'mailboxFull',
  'messageTooLarge',
  'policyRefusal',
  'senderRefusal',
  'temporaryFailure',
  // SMTP may or may not have accepted the message.
  'unknownOutcome',
  'invalidAddress',
  'optedOut',
  'contactDeleted',
  'contactWithdrawn',
]);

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
  failureReason: shareFailureReasonSchema.nullable(),
  /** True once the user has dismissed the notice of the latest failure. */
  isFailureDismissed: z.boolean().default(false),
  /** Automatic retries since the user last pressed Send or Retry. */
  retryCount: z.number().int(),
  createdAt: timeSchema,

  /** Attempts that the server has started. The next `attemptNumber` is one more. */
  attemptCount: z.number().int().default(0),
  /** By the server's clock: when the backoff of a `queued` share ends, or a `sending` one expires. */
  nextAttemptAt: timeSchema.nullable().default(null),
  /** When SMTP accepted the email. Null for an SMS, whose time is `createdAt`. */
  sentAt: timeSchema.nullable().default(null),
});

export const SHARE_SERVER_FIELDS = ['attemptCount', 'nextAttemptAt', 'sentAt'];

export const emailScoreSchema = ownedDocumentSchema.extend({
  /** As returned by normalizeEmailAddress. */
  address: z.string(),
  /** Messages that SMTP has accepted since the latest bounce. */
  sendCount: z.number().int(),
  bounced: z.boolean().default(false),
});

export type Channel = z.infer<typeof channelSchema>;
export type ShareStatus = z.infer<typeof shareStatusSchema>;
export type ShareFailureReason = z.infer<typeof shareFailureReasonSchema>;
export type Share = z.infer<typeof shareSchema>;
export type EmailScore = z.infer<typeof emailScoreSchema>;
