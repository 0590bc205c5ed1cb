import type {Share} from '@pitchfolio/domain';
import type {DocumentReference, Transaction} from 'firebase-admin/firestore';
import {firestore} from '../common/admin';
import {addSyncedAt, parseDocument} from '../common/documents';

function getShareReference(shareId: string): DocumentReference {
  return firestore.collection('shares').doc(shareId);
}

export async function findShare(transaction: Transaction, shareId: string): Promise<Share | null> {
  return parseDocument('shares', await transaction.get(getShareReference(shareId)));
}

export function updateShare(
  transaction: Transaction,
  share: Share,
  changes: Partial<Share>,
): Share {
  transaction.update(getShareReference(share.id), addSyncedAt(changes));
  return {...share, ...changes};
}
