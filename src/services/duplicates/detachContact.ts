import {
  type Contact,
  type ContactDetails,
  type DetailChange,
  getContactDetails,
  type Merge,
  revertDetailChange,
} from '@pitchfolio/domain';
import type {Transaction} from '../../database/database';
import {listContactIdsWithAbsorbed} from '../../database/repositories/contactDependents';
import {findScheduledFollowUp} from '../../database/repositories/followUps';
import {
  findMerge,
  listMergesBySurvivor,
  listMergesOfContacts,
} from '../../database/repositories/merges';
import {listDirectlyAbsorbedContacts} from '../../database/repositories/mergeTrees';
import {enqueueReconciliation} from '../../database/repositories/reconciliationQueue';
import {updateDocument, updateDocuments} from '../../database/writes';
import type {ServiceContext} from '../context';
import {subtractIds} from './idSets';
import {removeSurvivorFromLists} from './listMembership';
import {placeRecords, RECORD_CHUNK_SIZE, restoreFollowUps} from './recordPlacement';

/** What a detached contact takes from a survivor, unless the survivor has it from elsewhere. */
interface Withdrawal {
  contactId: string;
  change: DetailChange;
  listIds: string[];
}

// Keeps the transaction within one upload batch.
const MAX_REBASED_MERGE_COUNT = 50;

/**
 * Applies `withdrawal` to the survivor of `merge`, and to the snapshots of its later merges so that
 * merges can be undone in any order. `ownSources` supply the values that stay. Returns the
 * withdrawal for the next survivor up.
 */
async function applyWithdrawal(
  transaction: Transaction,
  survivor: Contact,
  merge: Merge,
  ownSources: ContactDetails[],
  withdrawal: Withdrawal,
): Promise<Withdrawal> {
  const getMergeIndex = (contactId: string): number => survivor.mergedFrom.indexOf(contactId);
  const siblings = (await listDirectlyAbsorbedContacts(transaction, survivor.id)).filter(
    ({id}) => id !== merge.absorbedId,
  );
  const siblingMerges = (await listMergesBySurvivor(transaction, survivor.id)).filter(
    ({absorbedId}) => siblings.some(({id}) => id === absorbedId),
  );

  /** Reverts `details` as they stood after the survivor's first `mergeCount` merges. */
  function revertDetails(details: ContactDetails, mergeCount = Infinity): ContactDetails {
    const mergedSiblings = siblings.filter(({id}) => getMergeIndex(id) < mergeCount);
    return revertDetailChange(details, withdrawal.change, [...ownSources, ...mergedSiblings]);
  }

  const listIds = subtractIds(merge.absorbedListIds, merge.survivorListIds).filter(id =>
    withdrawal.listIds.includes(id),
  );
  const laterMerges = siblingMerges.filter(
    ({absorbedId}) => getMergeIndex(absorbedId) > getMergeIndex(merge.absorbedId),
  );
  await updateDocuments(
    transaction,
    'merges',
    laterMerges.slice(0, MAX_REBASED_MERGE_COUNT).map(laterMerge => ({
      document: laterMerge,
      changes: {
        survivorBefore: revertDetails(
          laterMerge.survivorBefore,
          getMergeIndex(laterMerge.absorbedId),
        ),
        survivorAfter: revertDetails(
          laterMerge.survivorAfter,
          getMergeIndex(laterMerge.absorbedId) + 1,
        ),
        survivorListIds: subtractIds(laterMerge.survivorListIds, listIds),
      },
    })),
  );

  const details = revertDetails(survivor);
  const mergedDetails = survivor.mergedDetails && revertDetails(survivor.mergedDetails);
  await updateDocument(transaction, 'contacts', survivor.id, {...details, mergedDetails});
  const inheritedListIds = subtractIds(
    listIds,
    siblingMerges.flatMap(({absorbedListIds}) => absorbedListIds),
  );
  await removeSurvivorFromLists(transaction, inheritedListIds, survivor.id, withdrawal.contactId);
  return {
    ...withdrawal,
    change: {from: getContactDetails(survivor), to: details},
    listIds: inheritedListIds,
  };
}

/** Takes the values and lists that `merge` brought out of each of `survivors`. */
async function revertMerge(
  transaction: Transaction,
  merge: Merge,
  survivors: Contact[],
): Promise<void> {
  let withdrawal = await applyWithdrawal(transaction, survivors[0], merge, [merge.survivorBefore], {
    contactId: merge.absorbedId,
    change: {from: merge.survivorAfter, to: merge.survivorBefore},
    listIds: merge.absorbedListIds,
  });

  for (let index = 1; index < survivors.length; index += 1) {
    const outerMerge = await findMerge(transaction, survivors[index].id, survivors[index - 1].id);
    if (!outerMerge) {
      // Without its snapshot, this survivor's own values are unknown, so it keeps all of them.
      return;
    }
    const {change, listIds} = withdrawal;
    const ownSources = [outerMerge.survivorBefore, change.to];
    await updateDocument(transaction, 'merges', outerMerge.id, {
      absorbedBefore: change.to,
      survivorAfter: revertDetailChange(outerMerge.survivorAfter, change, ownSources),
      absorbedListIds: subtractIds(outerMerge.absorbedListIds, listIds),
    });
    withdrawal = await applyWithdrawal(
      transaction,
      survivors[index],
      outerMerge,
      ownSources,
      withdrawal,
    );
  }
}

/**
 * Makes the first contact of `mergePath` visible again, with its values, lists and records.
 * Records beyond one chunk are left to reconcileContacts.
 */
export async function detachContact(
  context: ServiceContext,
  transaction: Transaction,
  mergePath: Contact[],
): Promise<void> {
  const [absorbed, ...survivors] = mergePath;
  const [survivor] = survivors;
  const root = mergePath[mergePath.length - 1];
  const merge = await findMerge(transaction, survivor.id, absorbed.id);

  if (merge) {
    await revertMerge(transaction, merge, survivors);
  }

  await updateDocument(transaction, 'contacts', survivor.id, {
    mergedFrom: subtractIds(survivor.mergedFrom, [absorbed.id]),
  });
  await updateDocument(transaction, 'contacts', absorbed.id, {
    mergedIntoId: null,
    mergedDetails: null,
  });

  // The scheduled follow-up that is about to move may have displaced those of other merges too.
  const resettingMerges = (await findScheduledFollowUp(transaction, root.id))
    ? await listMergesOfContacts(
        transaction,
        await listContactIdsWithAbsorbed(transaction, [root.id, absorbed.id]),
      )
    : [merge].filter(candidate => candidate !== null);
  const {recordCount} = await placeRecords(context, transaction, [root.id]);
  await restoreFollowUps(transaction, resettingMerges);
  if (recordCount === RECORD_CHUNK_SIZE) {
    await enqueueReconciliation(transaction, [root.id]);
  }
}
