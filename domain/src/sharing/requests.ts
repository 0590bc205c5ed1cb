import {z} from 'zod';
import {MAX_MESSAGE_LENGTH} from '../limits';
import {buildTextSchema, channelSchema, idSchema, nameSchema, type Share} from '../model';

export const sendShareEmailRequestSchema = z.object({
  shareId: idSchema,
  attemptNumber: z.number().int().positive(),
});

export interface SendShareEmailResponse extends Pick<Share, 'status' | 'attemptCount'> {
  /** The wait before another call can change the share. Null once the share has a final status. */
  retryAfterMs: number | null;
}

export const MAX_AI_NOTE_COUNT = 3;
export const MAX_AI_NOTE_LENGTH = 1_000;

export const rewriteToneSchema = z.enum(['warmer', 'shorter', 'formal']);

export const personaliseRequestSchema = z.object({
  text: buildTextSchema(MAX_MESSAGE_LENGTH).regex(/\S/, 'Write a message first.'),
  channel: channelSchema,
  tone: rewriteToneSchema,
  recipient: z.object({
    firstName: nameSchema,
    lastName: nameSchema,
    org: nameSchema.nullable(),
    title: nameSchema.nullable(),
    industry: nameSchema.nullable(),
  }),
  notes: z.array(buildTextSchema(MAX_AI_NOTE_LENGTH)).max(MAX_AI_NOTE_COUNT),
});

export interface PersonaliseResponse {
  text: string;
}

/** The `details.reason` of an error from `personalise`. */
export const personaliseFailureReasonSchema = z.enum([
  'notConfigured',
  'noConsent',
  'timeout',
  'providerError',
  'truncated',
  'linkDropped',
  'linkAdded',
]);

export type SendShareEmailRequest = z.infer<typeof sendShareEmailRequestSchema>;
export type RewriteTone = z.infer<typeof rewriteToneSchema>;
export type PersonaliseRequest = z.infer<typeof personaliseRequestSchema>;
export type PersonaliseFailureReason = z.infer<typeof personaliseFailureReasonSchema>;
