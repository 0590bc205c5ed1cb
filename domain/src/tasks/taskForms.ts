import {z} from 'zod';
import {MAX_MESSAGE_LENGTH, MAX_NOTE_LENGTH} from '../limits';
import {actionSchema, buildTextSchema, nameSchema, timeSchema} from '../model';

/** Accepts a time after `now`. An overdue task can be edited with its `currentDueAt` unchanged. */
function buildDueAtSchema(now: number, currentDueAt?: number): z.ZodNumber {
  return timeSchema.refine(
    dueAt => dueAt > now || dueAt === currentDueAt,
    'Choose a time in the future.',
  );
}

const remarkSchema = z.string().trim().pipe(buildTextSchema(MAX_MESSAGE_LENGTH));

export const noteFormSchema = z.object({
  body: z.string().trim().pipe(buildTextSchema(MAX_NOTE_LENGTH).min(1, 'Type or dictate a note.')),
});

export interface FollowUpForm {
  dueAt: number;
  note: string;
}

export function buildFollowUpFormSchema(
  now: number,
  currentDueAt?: number,
): z.ZodType<FollowUpForm, FollowUpForm> {
  return z.object({dueAt: buildDueAtSchema(now, currentDueAt), note: remarkSchema});
}

export interface ActionForm {
  direction: 'given' | 'taken';
  contactId: string;
  title: string;
  dueAt: number;
}

export function buildActionFormSchema(
  now: number,
  currentDueAt?: number,
): z.ZodType<ActionForm, ActionForm> {
  return z.object({
    direction: actionSchema.shape.direction,
    contactId: z.string().min(1, 'Choose a contact.'),
    title: z.string().trim().pipe(nameSchema.min(1, 'Say what needs doing.')),
    dueAt: buildDueAtSchema(now, currentDueAt),
  });
}

export const INTERACTION_TYPES = ['call', 'sms', 'email'] as const;

/** A call or reply that came from the contact, which the user logs by hand. */
export interface InteractionForm {
  type: (typeof INTERACTION_TYPES)[number];
  at: number;
  detail: string;
}

export function buildInteractionFormSchema(
  now: number,
): z.ZodType<InteractionForm, InteractionForm> {
  return z.object({
    type: z.enum(INTERACTION_TYPES),
    at: timeSchema.max(now, 'Choose a time that has passed.'),
    detail: remarkSchema,
  });
}
