import type {CollectionReference, DocumentReference} from 'firebase-admin/firestore';
import {firestore} from '../common/admin';

export function getCompanyReference(companyId: string): DocumentReference {
  return firestore.collection('companies').doc(companyId);
}

export function getMembersReference(companyId: string): CollectionReference {
  return getCompanyReference(companyId).collection('members');
}

/** This document holds `{companyId}` while a former member still has assigned documents. */
export function getDepartureReference(userId: string): DocumentReference {
  return firestore.collection('companyDepartures').doc(userId);
}
