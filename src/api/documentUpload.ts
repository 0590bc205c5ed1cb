import {
  type CollectionName,
  type DocumentFields,
  type DocumentPatch,
  type DocumentWrite,
  SERVER_FIELDS,
} from '@pitchfolio/domain';
import {
  arrayRemove,
  arrayUnion,
  doc,
  type DocumentReference,
  getDoc,
  serverTimestamp,
  writeBatch,
} from 'firebase/firestore/lite';
import {awaitResponse} from './awaitResponse';
import type {AccountConnection} from './connection';

interface Install extends AccountConnection {
  installId: string;
}

type SequencedWrite = DocumentWrite & {collection: CollectionName; sequence: number};

function getInstallReference({firebase, userId, installId}: Install): DocumentReference {
  return doc(firebase.restFirestore, 'users', userId, 'installs', installId);
}

function selectClientFields(collection: CollectionName, fields: DocumentFields): DocumentFields {
  const omittedFields = ['id', ...(SERVER_FIELDS[collection] ?? [])];
  return Object.fromEntries(
    Object.entries(fields).filter(([field]) => !omittedFields.includes(field)),
  );
}

// One write cannot both remove from and add to an array, so removals get a write of their own.
function buildPatchWrites(patch: DocumentPatch): DocumentFields[] {
  const removals: DocumentFields = {};
  const otherChanges = {...patch.fields};
  for (const [field, {added, removed, order}] of Object.entries(patch.elements)) {
    if (removed.length > 0) {
      removals[field] = arrayRemove(...removed);
    }
    if (added.length > 0) {
      otherChanges[field] = arrayUnion(...added);
    }
    if (order) {
      otherChanges[`${field}Order`] = order;
    }
  }
  return Object.keys(removals).length > 0 ? [removals, otherChanges] : [otherChanges];
}

/** Commits `writes` atomically with their sequence range, which the rules accept only once. */
export async function commitWrites(install: Install, writes: SequencedWrite[]): Promise<void> {
  const {restFirestore} = install.firebase;
  const batch = writeBatch(restFirestore);
  const syncFields = {ownerId: install.userId, syncedAt: serverTimestamp()};

  for (const write of writes) {
    const reference = doc(restFirestore, write.collection, write.documentId);
    if (write.operation === 'delete') {
      batch.set(reference, {isDeleted: true, ...syncFields});
    } else if (write.operation === 'create') {
      batch.set(reference, {...selectClientFields(write.collection, write.payload), ...syncFields});
    } else {
      for (const fields of buildPatchWrites(write.payload)) {
        batch.set(reference, {...fields, ...syncFields}, {merge: true});
      }
    }
  }

  batch.set(getInstallReference(install), {
    firstSequence: writes[0].sequence,
    lastSequence: writes[writes.length - 1].sequence,
  });
  await awaitResponse(install.network, () => batch.commit());
}

/** Returns the sequence number of the last write that the server has from `install`. */
export async function fetchUploadedSequence(install: Install): Promise<number> {
  const snapshot = await awaitResponse(install.network, () => getDoc(getInstallReference(install)));
  return snapshot.get('lastSequence') ?? 0;
}
