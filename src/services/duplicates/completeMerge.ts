import {getUser} from '../../database/repositories/users';
import {setContactAssignment} from '../company/setContactAssignment';
import {updateContactSharing} from '../company/updateContactSharing';
import type {ServiceContext} from '../context';
import {reconcileContacts} from '../reconciliation/reconcileContacts';
import type {MergeOutcome} from './mergeContactPair';

/** Does the work of a committed merge that needs transactions of its own. */
export async function completeMerge(
  context: ServiceContext,
  {merge, hasRemainingRecords, isShared}: MergeOutcome,
): Promise<void> {
  if (hasRemainingRecords) {
    await reconcileContacts(context, [merge.absorbedId]);
  }
  if (isShared) {
    const {companyId} = await getUser(context.database, context.userId);
    if (companyId && merge.assignedContactIds.includes(merge.absorbedId)) {
      await setContactAssignment(context, merge.survivorId, true);
    }
    await updateContactSharing(context);
  }
}
