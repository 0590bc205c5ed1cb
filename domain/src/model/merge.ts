import {z} from 'zod';
import {contactDetailsSchema} from './contact';
import {idSchema, ownedDocumentSchema, timeSchema} from './fields';

/**
 * The snapshots that undo a merge. The merge is in effect while the absorbed contact's
 * `mergedIntoId` is `survivorId`. An undo leaves this document, so that it can be undone again
 * when an offline phone uploads the same merge.
 */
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
  /** Those of the two contacts that were directly assigned to the company. */
  assignedContactIds: z.array(idSchema),
  mergedAt: timeSchema,
});

export type Merge = z.infer<typeof mergeSchema>;
