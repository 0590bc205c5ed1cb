import {
  compareSurvivorOrder,
  type Contact,
  describeContactChanges,
  getContactDetails,
  getDisplayName,
  type Merge,
  mergeContactDetails,
} from '@pitchfolio/domain';
import {duplicateStrings} from '../../constants/strings/duplicates';
import type {Transaction} from '../../database/database';
import {findMerge} from '../../database/repositories/merges';
import {enqueueReconciliation} from '../../database/repositories/reconciliationQueue';
import {findDeletedIds} from '../../database/repositories/tombstones';
import {insertDocuments, updateDocuments} from '../../database/writes';
import {hashText} from '../../utils/hashText';
import type {ServiceContext} from '../context';
import {buildHistoryItem} from '../history/historyItems';
import {uniteIds} from './idSets';
import {addSurvivorToLists, getListIds} from './listMembership';
import {placeRecords, RECORD_CHUNK_SIZE} from './recordPlacement';

export interface MergeOutcome {
  merge: Merge;
  /** True when more records wait to move than one transaction can hold. */
  hasRemainingRecords: boolean;
  /** True while the absorbed contact is visible to the company. */
  isShared: boolean;
}

/** Every phone derives the same id for one pair, so concurrent merges write one document. */
async function getUnusedMergeId(transaction: Transaction, seedText: string): Promise<string> {
  const id = hashText(seedText);
  const deletedIds = await findDeletedIds(transaction, 'merges', [id]);
  return deletedIds.has(id) ? getUnusedMergeId(transaction, id) : id;
}

async function storeMerge(
  context: ServiceContext,
  transaction: Transaction,
  survivor: Contact,
  fields: Omit<Merge, 'id' | 'ownerId'>,
): Promise<Merge> {
  const storedMerge = await findMerge(transaction, survivor.id, fields.absorbedId);
  if (storedMerge) {
    // A survivor that still lists the contact holds its values, so only the old snapshot is its own.
    const {survivorBefore, survivorListIds} = survivor.mergedFrom.includes(fields.absorbedId)
      ? storedMerge
      : fields;
    const changes = {...fields, survivorBefore, survivorListIds};
    await updateDocuments(transaction, 'merges', [{document: storedMerge, changes}]);
    return {...storedMerge, ...changes};
  }

  const id = await getUnusedMergeId(transaction, `${survivor.id} ${fields.absorbedId}`);
  const merge: Merge = {id, ownerId: context.userId, ...fields};
  const historyItem = buildHistoryItem(context, survivor, {
    type: 'update',
    refId: id,
    summary: duplicateStrings.formatMergeSummary(getDisplayName(fields.absorbedBefore)),
    detail: describeContactChanges(survivor, fields.survivorAfter)?.detail,
  });
  await insertDocuments(transaction, 'merges', [merge]);
  await insertDocuments(transaction, 'history', [{...historyItem, id}]);
  return merge;
}

/** Merges two visible contacts, as read in `transaction`. Call completeMerge after the commit. */
export async function mergeContactPair(
  context: ServiceContext,
  transaction: Transaction,
  contacts: [Contact, Contact],
  origin: Pick<Merge, 'reason' | 'isAutomatic'>,
): Promise<MergeOutcome> {
  const [survivor, absorbed] = [...contacts].sort(compareSurvivorOrder);
  const survivorAfter = mergeContactDetails(survivor, absorbed);
  const absorbedBefore = getContactDetails(absorbed);
  await updateDocuments(transaction, 'contacts', [
    {
      document: survivor,
      changes: {
        ...survivorAfter,
        mergedFrom: uniteIds(survivor.mergedFrom, [absorbed.id]),
        // Not the current time: a merge does not make values newer than a third duplicate's.
        updatedAt: Math.max(survivor.updatedAt, absorbed.updatedAt),
      },
    },
    {document: absorbed, changes: {mergedIntoId: survivor.id, mergedDetails: absorbedBefore}},
  ]);

  const survivorListIds = await getListIds(context, transaction, survivor.id);
  const absorbedListIds = await getListIds(context, transaction, absorbed.id);
  await addSurvivorToLists(transaction, absorbedListIds, survivor.id, absorbed.id);

  const {recordCount, resetFollowUpIds} = await placeRecords(context, transaction, [absorbed.id]);
  const hasRemainingRecords = recordCount === RECORD_CHUNK_SIZE;
  if (hasRemainingRecords) {
    await enqueueReconciliation(transaction, [absorbed.id]);
  }

  const merge = await storeMerge(context, transaction, survivor, {
    survivorId: survivor.id,
    absorbedId: absorbed.id,
    ...origin,
    survivorBefore: getContactDetails(survivor),
    absorbedBefore,
    survivorAfter,
    survivorListIds,
    absorbedListIds,
    resetFollowUpIds,
    assignedContactIds: [survivor, absorbed]
      .filter(contact => contact.isDirectlyAssigned && contact.sharedWithCompany)
      .map(contact => contact.id),
    mergedAt: context.adapters.clock.getTime(),
  });
  return {merge, hasRemainingRecords, isShared: absorbed.sharedWithCompany};
}
