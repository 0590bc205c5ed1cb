import {z} from 'zod';
import {MAX_MESSAGE_LENGTH, MAX_NAME_LENGTH, MAX_SUBJECT_LENGTH, MAX_URL_LENGTH} from '../limits';
import {audienceSchema, buildTextSchema, itemKindSchema} from '../model';
import {normalizeMediaUrl} from './mediaUrl';

const INVALID_LINK_MESSAGE = 'Use a secure web link, such as https://example.com/deck.';

const optionalTextSchema = z
  .string()
  .nullable()
  .transform(text => text?.trim() || null);

function buildRequiredTextSchema(
  maxLength: number,
  emptyMessage: string,
): z.ZodType<string, string> {
  return z.string().trim().pipe(buildTextSchema(maxLength).min(1, emptyMessage));
}

/** Parses a typed link to an https URL, and a blank one to null. */
export const mediaUrlInputSchema = optionalTextSchema
  .refine(text => text === null || normalizeMediaUrl(text) !== null, INVALID_LINK_MESSAGE)
  .transform(text => (text === null ? null : normalizeMediaUrl(text)))
  .pipe(buildTextSchema(MAX_URL_LENGTH).nullable());

export const playbookFormSchema = z.object({
  name: buildRequiredTextSchema(MAX_NAME_LENGTH, 'Give the playbook a name.'),
  industry: optionalTextSchema.pipe(buildTextSchema(MAX_NAME_LENGTH).nullable()),
  audience: audienceSchema,
});

export const playbookItemFormSchema = z.object({
  kind: itemKindSchema,
  title: buildRequiredTextSchema(MAX_NAME_LENGTH, 'Give the item a title.'),
  subject: optionalTextSchema.pipe(buildTextSchema(MAX_SUBJECT_LENGTH).nullable()),
  body: buildRequiredTextSchema(MAX_MESSAGE_LENGTH, 'Write the message.'),
  mediaUrl: mediaUrlInputSchema,
});

export type PlaybookDetails = z.output<typeof playbookFormSchema>;

/** The fields of an item that a user edits. */
export type PlaybookItemDetails = z.output<typeof playbookItemFormSchema>;
