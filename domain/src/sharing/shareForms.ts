import {z} from 'zod';
import {isValidEmailAddress} from '../contacts/emailAddress';
import {normalizePhoneNumber} from '../contacts/phoneNumber';
import {MAX_MESSAGE_LENGTH, MAX_SUBJECT_LENGTH} from '../limits';
import {buildTextSchema, type Channel, nameSchema} from '../model';
import {mediaUrlInputSchema} from '../playbooks';
import {collapseToSingleLine} from './composeMessage';

export const shareMessageSchema = z.object({
  /** Null for an SMS. */
  subject: z
    .string()
    .transform(collapseToSingleLine)
    .pipe(buildTextSchema(MAX_SUBJECT_LENGTH).min(1, 'Write a subject.'))
    .nullable(),
  finalText: z.string().trim().pipe(buildTextSchema(MAX_MESSAGE_LENGTH).min(1, 'Write a message.')),
});

export const shareLinkFormSchema = z.object({
  mediaUrl: mediaUrlInputSchema.pipe(z.string('Enter a link, such as example.com/deck.')),
});

/** Unlike the contact form, this accepts only an address that can be sent to. */
export function buildAddressFormSchema(
  channel: Channel,
  regionCode: string,
): z.ZodObject<{addressText: z.ZodString}> {
  const phoneSchema = nameSchema.refine(
    text => normalizePhoneNumber(text, regionCode).e164 !== null,
    'Enter a valid number, with its country code if it is abroad.',
  );
  const emailSchema = z
    .string()
    .trim()
    .refine(isValidEmailAddress, 'Enter an address such as name@company.com.');
  return z.object({addressText: channel === 'sms' ? phoneSchema : emailSchema});
}
