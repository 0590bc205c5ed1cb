import {COLLECTION_NAMES} from '@pitchfolio/domain';
import type {Query} from 'firebase-admin/firestore';
import {onDocumentCreated} from 'firebase-functions/firestore';
import {firestore} from '../common/admin';
import {getUserReference} from '../common/getUserReference';
import {deleteAuthUser} from './authUsers';

const PAGE_SIZE = 400;

const OWNED_COLLECTIONS = [
  ...COLLECTION_NAMES.filter(collection => collection !== 'users'),
  'bounceTokens',
  'vcardRuns',
  'vcardTasks',
];

async function deleteMatchingDocuments(query: Query): Promise<void> {
  const pageQuery = query.select().limit(PAGE_SIZE);
  for (let page = await pageQuery.get(); !page.empty; page = await pageQuery.get()) {
    const batch = firestore.batch();
    page.forEach(snapshot => batch.delete(snapshot.ref));
    await batch.commit();
  }
}

/** Deletes the documents of a closed account. After a failure or timeout, the retry continues. */
export const purgeAccount = onDocumentCreated(
  {document: 'accountDeletions/{userId}', retry: true, timeoutSeconds: 540},
  async ({params: {userId}, document}) => {
    await deleteAuthUser(userId);
    const queries = [
      ...OWNED_COLLECTIONS.map(name => firestore.collection(name).where('ownerId', '==', userId)),
      getUserReference(userId).collection('installs'),
    ];
    await Promise.all(queries.map(deleteMatchingDocuments));
    await firestore.doc(document).delete();
  },
);
