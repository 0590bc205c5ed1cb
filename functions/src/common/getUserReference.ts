import type {DocumentReference} from 'firebase-admin/firestore';
import {firestore} from './admin';

export function getUserReference(userId: string): DocumentReference {
  return firestore.collection('users').doc(userId);
}
