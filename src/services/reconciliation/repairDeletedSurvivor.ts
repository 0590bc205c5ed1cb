import type {Transaction} from '../../database/database';
import {listMergesBySurvivor} from '../../database/repositories/merges';
import {listDirectlyAbsorbedContacts, listMergePath} from '../../database/repositories/mergeTrees';
import {findDeletedIds} from '../../database/repositories/tombstones';
import {deleteDocuments, updateDocument} from '../../database/writes';
import type {ServiceContext} from '../context';
import {replaceListMember} from '../duplicates/listMembership';
import {placeRecords, restoreFollowUps} from '../duplicates/recordPlacement';

/**
 * One phone merged contacts into `deletedId` while another deleted it. Takes one step in giving
 * those contacts, their records and their lists back, and returns false when none is left.
 */
export async function repairDeletedSurvivor(
  context: ServiceContext,
  transaction: Transaction,
  deletedId: string,
): Promise<boolean> {
  const [absorbed] = await listDirectlyAbsorbedContacts(transaction, deletedId);
  if (absorbed) {
    await updateDocument(transaction, 'contacts', absorbed.id, {
      mergedIntoId: null,
      mergedDetails: null,
    });
    return true;
  }

  const {recordCount} = await placeRecords(context, transaction, [deletedId]);
  if (recordCount > 0) {
    return true;
  }

  const [merge] = await listMergesBySurvivor(transaction, deletedId);
  if (!merge) {
    return false;
  }
  const mergePath = await listMergePath(transaction, merge.absorbedId);
  const wasUndone = mergePath.at(0)?.distinctFromIds.includes(deletedId);
  const deletedIds = await findDeletedIds(transaction, 'contacts', [merge.absorbedId]);
  if (!wasUndone && deletedIds.size === 0) {
    await replaceListMember(
      transaction,
      merge.absorbedListIds,
      deletedId,
      mergePath.at(-1)?.id ?? merge.absorbedId,
    );
    await restoreFollowUps(transaction, merge.resetFollowUpIds);
  }
  await deleteDocuments(transaction, 'merges', [merge.id]);
  return true;
}
