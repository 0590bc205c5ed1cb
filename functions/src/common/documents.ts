import {COLLECTION_SCHEMAS, type CollectionName, type DocumentOf} from '@pitchfolio/domain';
import {type DocumentSnapshot, FieldValue} from 'firebase-admin/firestore';

/** Returns the document in `snapshot`, or null when it is missing or a tombstone. */
export function parseDocument<Name extends CollectionName>(
  collection: Name,
  snapshot: DocumentSnapshot,
): DocumentOf<Name> | null {
  const data = snapshot.data();
  if (!data || data.isDeleted) {
    return null;
  }
  return COLLECTION_SCHEMAS[collection].parse({...data, id: snapshot.id}) as DocumentOf<Name>;
}

/** Adds the `syncedAt` timestamp, without which phones do not download a server write. */
export function addSyncedAt<Fields extends object>(
  fields: Fields,
): Fields & {syncedAt: FieldValue} {
  return {...fields, syncedAt: FieldValue.serverTimestamp()};
}
