import {z} from 'zod';
import {contactDetailsSchema} from './contact';
import {idSchema, ownedDocumentSchema, timeSchema} from './fields';

export const mergeSchema = ownedDocumentSchema.extend({
  survivorId: idSchema,
  absorbedId: idSchema,
  reason: z.enum(['phone', 'email', 'nameAndOrg']),
  isAutomatic: z.boolean(),
  survivorBefore: contactDetailsSchema,
  absorbedBefore: contactDetailsSchema,
  survivorAfter: contactDetailsSchema,
  /** The lists that each contact belonged to before the merge. */
  survivorListIds: z.array(idSchema),
  absorbedListIds: z.array(idSchema),
  /** The follow-ups that the merge moved to `reset`. */
  resetFollowUpIds: z.array(idSchema),
  mergedAt: timeSchema,
});

export type Merge = z.infer<typeof mergeSchema>;
