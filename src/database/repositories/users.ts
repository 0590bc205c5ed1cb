import {type User, userSchema} from '@pitchfolio/domain';
import type {Queryable, Transaction} from '../database';
import {findDocument} from '../documents';
import {type DocumentChanges, updateDocuments} from '../writes';

/** Returns the user's document, with every field at its default until one is first written. */
export async function getUser(source: Queryable, userId: string): Promise<User> {
  const user = await findDocument(source, 'users', userId);
  return user ?? userSchema.parse({id: userId, ownerId: userId});
}

/** The first patch creates the document, so that two phones never overwrite each other's fields. */
export async function updateUser(
  transaction: Transaction,
  userId: string,
  changes: DocumentChanges<'users'>,
): Promise<void> {
  const document = await getUser(transaction, userId);
  await updateDocuments(transaction, 'users', [{document, changes}]);
}
