import {z} from 'zod';
import {MAX_MESSAGE_LENGTH} from '../limits';
import {buildTextSchema, channelSchema, idSchema, nameSchema, shareStatusSchema} from '../model';

export const sendShareEmailRequestSchema = z.object({
  shareId: idSchema,
  attemptNumber: z.number().int().positive(),
});

export const sendShareEmailResponseSchema = z.object({
  status: shareStatusSchema,
  attemptCount: z.number().int(),
  /** The wait before another call can change the share. Null once the share has a final status. */
  retryAfterMs: z.number().nullable(),
});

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

export const personaliseResponseSchema = z.object({text: z.string()});

/** The `details` of an error from `personalise`. */
export const personaliseErrorDetailsSchema = z.object({
  reason: z.enum([
    'notConfigured',
    'noConsent',
    'timeout',
    'providerError',
    'truncated',
    'linkDropped',
    'linkAdded',
  ]),
});

export type SendShareEmailRequest = z.infer<typeof sendShareEmailRequestSchema>;
export type SendShareEmailResponse = z.infer<typeof sendShareEmailResponseSchema>;
export type RewriteTone = z.infer<typeof rewriteToneSchema>;
export type PersonaliseRequest = z.infer<typeof personaliseRequestSchema>;
export type PersonaliseResponse = z.infer<typeof personaliseResponseSchema>;
export type PersonaliseFailureReason = z.infer<typeof personaliseErrorDetailsSchema>['reason'];
