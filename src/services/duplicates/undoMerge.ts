import {
  type Contact,
  getDisplayName,
  getUndoDaysLeft,
  InputError,
  type Merge,
} from '@pitchfolio/domain';
import {duplicateStrings} from '../../constants/strings/duplicates';
import type {Transaction} from '../../database/database';
import {getDocument} from '../../database/documents';
import {listMergesBySurvivor} from '../../database/repositories/merges';
import {listMergePath} from '../../database/repositories/mergeTrees';
import {updateDocument} from '../../database/writes';
import {setContactAssignment} from '../company/setContactAssignment';
import {updateContactSharing} from '../company/updateContactSharing';
import type {ServiceContext} from '../context';
import {recordHistoryItem} from '../history/historyItems';
import {reconcileContacts} from '../reconciliation/reconcileContacts';
import {detachContact} from './detachContact';
import {markTreesDistinct} from './separation';

/** Returns the merged contact as it was before the undo. */
async function separateContacts(
  context: ServiceContext,
  transaction: Transaction,
  merge: Merge,
): Promise<Contact> {
  const mergePath = await listMergePath(transaction, merge.absorbedId);
  if (mergePath.at(1)?.id !== merge.survivorId) {
    throw new InputError(duplicateStrings.alreadyUndoneError);
  }
  if (getUndoDaysLeft(merge, context.adapters.clock.getTime()) === 0) {
    throw new InputError(duplicateStrings.undoExpiredError);
  }

  const [absorbed] = mergePath;
  const mergedContact = mergePath[mergePath.length - 1];
  const isOptedOutSince =
    mergedContact.isOptedOut &&
    (await listMergesBySurvivor(transaction, mergedContact.id)).every(
      ({survivorAfter}) => !survivorAfter.isOptedOut,
    );
  await detachContact(context, transaction, mergePath);

  const root = await getDocument(transaction, 'contacts', mergedContact.id);
  await markTreesDistinct(transaction, absorbed.id, root.id);
  // "Do not contact" that was set on the merged contact may have been meant for either of the two.
  if (isOptedOutSince) {
    await updateDocument(transaction, 'contacts', absorbed.id, {isOptedOut: true});
  }

  for (const [contact, otherContact] of [
    [root, absorbed],
    [absorbed, root],
  ]) {
    const summary = duplicateStrings.formatUndoSummary(getDisplayName(otherContact));
    await recordHistoryItem(context, transaction, contact, {type: 'update', summary});
  }
  return mergedContact;
}

/** Restores both contacts of a merge, keeps the edits made since, and keeps the two separate. */
export async function undoMerge(context: ServiceContext, mergeId: string): Promise<void> {
  const [merge, mergedContact] = await context.database.runTransaction(async transaction => {
    const storedMerge = await getDocument(transaction, 'merges', mergeId);
    return [storedMerge, await separateContacts(context, transaction, storedMerge)] as const;
  });
  await reconcileContacts(context, [mergedContact.id]);

  const isStillAssigned = mergedContact.isDirectlyAssigned && mergedContact.sharedWithCompany;
  if (isStillAssigned && merge.assignedContactIds.includes(merge.absorbedId)) {
    await setContactAssignment(context, merge.absorbedId, true);
    if (
      mergedContact.id === merge.survivorId &&
      !merge.assignedContactIds.includes(merge.survivorId)
    ) {
      await setContactAssignment(context, merge.survivorId, false);
    }
  }
  await updateContactSharing(context);
}
