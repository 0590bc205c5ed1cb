import {type CollectionName, type DocumentOf, parseStoredDocument} from '@pitchfolio/domain';
import {type DocumentSnapshot, FieldValue} from 'firebase-admin/firestore';

/** Returns the document in `snapshot`, or null when it is missing, malformed or a tombstone. */
export function parseDocument<Name extends CollectionName>(
  collection: Name,
  snapshot: DocumentSnapshot,
): DocumentOf<Name> | null {
  const data = snapshot.data();
  if (!data || data.isDeleted) {
    return null;
  }
  return parseStoredDocument(collection, snapshot.id, data);
}

/** Adds the `syncedAt` timestamp, without which phones do not download a server write. */
export function addSyncedAt<Fields extends object>(
  fields: Fields,
): Fields & {syncedAt: FieldValue} {
  return {...fields, syncedAt: FieldValue.serverTimestamp()};
}
