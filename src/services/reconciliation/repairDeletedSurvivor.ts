import type {Transaction} from '../../database/database';
import {listMergesBySurvivor} from '../../database/repositories/merges';
import {listDirectlyAbsorbedContacts} from '../../database/repositories/mergeTrees';
import {deleteDocuments, updateDocument} from '../../database/writes';
import type {ServiceContext} from '../context';
import {placeRecords, restoreFollowUps} from '../duplicates/recordPlacement';

/**
 * One phone merged contacts into `deletedId` while another deleted it. Takes one step in giving
 * those contacts and their records back, and returns false when none is left.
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
  await restoreFollowUps(transaction, [merge]);
  await deleteDocuments(transaction, 'merges', [merge.id]);
  return true;
}
