import {
  applyDetailChange,
  type Contact,
  type ContactDetails,
  exceedsValueLimits,
  getContactDetails,
  hasSameDetails,
  mergeContactDetails,
} from '@pitchfolio/domain';
import type {Transaction} from '../../database/database';
import {findDocuments} from '../../database/documents';
import {findMerge} from '../../database/repositories/merges';
import {listMergePath} from '../../database/repositories/mergeTrees';
import {findDeletedIds} from '../../database/repositories/tombstones';
import {updateDocument, updateDocuments} from '../../database/writes';
import type {ServiceContext} from '../context';
import {detachContact} from '../duplicates/detachContact';
import {subtractIds, uniteIds} from '../duplicates/idSets';
import {addSurvivorToLists, getListIds} from '../duplicates/listMembership';
import {placeRecords} from '../duplicates/recordPlacement';
import {isMarkedDistinct} from '../duplicates/separation';

/** Corrects one fault of `tree`, which is sorted oldest first, and returns whether it found one. */
type Repair = (
  context: ServiceContext,
  transaction: Transaction,
  tree: Contact[],
) => Promise<boolean>;

/** One phone merged two contacts that another kept separate. The user's decision wins. */
const detachDistinctContact: Repair = async (context, transaction, tree) => {
  const contact = tree
    .filter((member, index) => tree.slice(0, index).some(older => isMarkedDistinct(older, member)))
    .at(-1);
  if (contact) {
    await detachContact(context, transaction, await listMergePath(transaction, contact.id));
  }
  return contact !== undefined;
};

/** Returns the details that `absorbed` had when they were last copied, if `survivor` received them. */
function getCopiedDetails(absorbed: Contact, survivor: Contact): ContactDetails | null {
  return (survivor.mergedFrom.includes(absorbed.id) && absorbed.mergedDetails) || null;
}

async function copyDetails(
  context: ServiceContext,
  transaction: Transaction,
  absorbed: Contact,
  survivor: Contact,
  tree: Contact[],
): Promise<void> {
  const merge = await findMerge(transaction, survivor.id, absorbed.id);
  const copiedDetails = getCopiedDetails(absorbed, survivor);
  const siblings = tree.filter(
    ({id, mergedIntoId}) => mergedIntoId === survivor.id && id !== absorbed.id,
  );

  function applyLateEdits(target: ContactDetails): ContactDetails {
    return copiedDetails
      ? applyDetailChange(target, {from: copiedDetails, to: absorbed}, [
          merge?.survivorBefore ?? survivor,
          ...siblings,
        ])
      : mergeContactDetails({...target, updatedAt: survivor.updatedAt}, absorbed);
  }

  const details = applyLateEdits(survivor);
  if (exceedsValueLimits(details)) {
    await detachContact(context, transaction, await listMergePath(transaction, absorbed.id));
    return;
  }
  await updateDocuments(transaction, 'contacts', [
    {
      document: survivor,
      changes: {
        ...details,
        mergedFrom: uniteIds(survivor.mergedFrom, [absorbed.id]),
        updatedAt: Math.max(survivor.updatedAt, absorbed.updatedAt),
      },
    },
    {document: absorbed, changes: {mergedDetails: getContactDetails(absorbed)}},
  ]);
  if (merge) {
    await updateDocument(transaction, 'merges', merge.id, {
      survivorAfter: applyLateEdits(merge.survivorAfter),
    });
  }
}

/** One phone edited a contact that another had absorbed. Only the edit moves to the survivor. */
const copyLateEdits: Repair = async (context, transaction, tree) => {
  const contactsById = new Map(tree.map(contact => [contact.id, contact]));
  for (const absorbed of [...tree].reverse()) {
    const survivor = contactsById.get(absorbed.mergedIntoId ?? '');
    const copiedDetails = survivor && getCopiedDetails(absorbed, survivor);
    if (survivor && !(copiedDetails && hasSameDetails(copiedDetails, absorbed))) {
      await copyDetails(context, transaction, absorbed, survivor, tree);
      return true;
    }
  }
  return false;
};

/** One phone added a contact to a list after another had absorbed it. */
const copyLateMemberships: Repair = async (context, transaction, tree) => {
  for (const {id, mergedIntoId} of tree) {
    if (!mergedIntoId) {
      continue;
    }
    const listIds = subtractIds(
      await getListIds(context, transaction, id),
      await getListIds(context, transaction, mergedIntoId),
    );
    if (listIds.length > 0) {
      await addSurvivorToLists(transaction, listIds, mergedIntoId, id);
      const merge = await findMerge(transaction, mergedIntoId, id);
      if (merge) {
        await updateDocument(transaction, 'merges', merge.id, {
          survivorListIds: subtractIds(merge.survivorListIds, listIds),
          absorbedListIds: uniteIds(merge.absorbedListIds, listIds),
        });
      }
      return true;
    }
  }
  return false;
};

const moveLateRecords: Repair = async (context, transaction, tree) => {
  const {recordCount} = await placeRecords(
    context,
    transaction,
    tree.map(contact => contact.id),
  );
  return recordCount > 0;
};

/** A contact that one phone absorbed was deleted, separated or merged elsewhere by another. */
const removeLostMerges: Repair = async (_context, transaction, tree) => {
  for (const survivor of tree) {
    const absorbedIds = tree
      .filter(({mergedIntoId}) => mergedIntoId === survivor.id)
      .map(({id}) => id);
    const otherIds = subtractIds(survivor.mergedFrom, absorbedIds);
    if (otherIds.length === 0) {
      continue;
    }
    const departedContacts = (await findDocuments(transaction, 'contacts', otherIds)).filter(
      contact => contact.mergedIntoId || isMarkedDistinct(contact, survivor),
    );
    const lostIds = [
      ...departedContacts.map(({id}) => id),
      ...(await findDeletedIds(transaction, 'contacts', otherIds)),
    ];
    if (lostIds.length > 0) {
      await updateDocument(transaction, 'contacts', survivor.id, {
        mergedFrom: subtractIds(survivor.mergedFrom, lostIds),
      });
      return true;
    }
  }
  return false;
};

const REPAIRS = [
  detachDistinctContact,
  copyLateEdits,
  copyLateMemberships,
  moveLateRecords,
  removeLostMerges,
];

export const repairMergeTree: Repair = async (context, transaction, tree) => {
  for (const applyRepair of REPAIRS) {
    if (await applyRepair(context, transaction, tree)) {
      return true;
    }
  }
  return false;
};
