import {z} from 'zod';
import {MAX_LIST_MEMBER_COUNT, MAX_LIST_NAME_LENGTH} from '../limits';
import {buildTextSchema, idSchema, ownedDocumentSchema, timeSchema} from './fields';

export const listNameSchema = z
  .string()
  .trim()
  .pipe(buildTextSchema(MAX_LIST_NAME_LENGTH).min(1, 'Give the list a name.'));

export const listSchema = ownedDocumentSchema.extend({
  name: listNameSchema,
  sharedWithCompany: z.boolean(),
  /** Set only while `sharedWithCompany` is true. */
  companyId: idSchema.nullable(),
  memberIds: z.array(idSchema).max(MAX_LIST_MEMBER_COUNT),
  createdAt: timeSchema,
});

export type List = z.infer<typeof listSchema>;
