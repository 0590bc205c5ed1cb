import {randomUUID} from 'node:crypto';
import type {CollectionName} from '@pitchfolio/domain';
import {doc, serverTimestamp, writeBatch} from 'firebase/firestore/lite';
import {callFunction} from '../../../src/api/callFunction';
import type {CompanyRequests} from '../../../src/api/company';
import {getErrorCode} from '../../../src/api/errorCode';
import {getRefusalReason} from '../../../src/api/refusalReason';
import {buildDocument} from '../../rules/support/documents';
import {adminFirestore, readServerDocument, type TestAccount} from '../../support/server';
import {connectFirebase, disconnectFirebase} from '../../support/testClient';

/** Calls a company function as `account`, and returns `ok`, the refusal reason or the error code. */
export async function callAs(
  account: TestAccount | null,
  name: keyof CompanyRequests,
  request: object = {},
) {
  const firebase = await connectFirebase(account);
  try {
    await callFunction(firebase, name, request);
    return 'ok';
  } catch (error) {
    return getRefusalReason(error) ?? getErrorCode(error);
  } finally {
    await disconnectFirebase(firebase);
  }
}

export async function readMembership(account: TestAccount) {
  const user = await readServerDocument('users', account.userId);
  return {companyId: user?.companyId ?? null, role: user?.role ?? null};
}

export function readMember(companyId: string, account: TestAccount) {
  return readServerDocument(`companies/${companyId}/members`, account.userId);
}

/** Stores `count` valid documents of `owner`, and returns their ids. */
export async function storeDocuments(
  collection: CollectionName,
  owner: TestAccount,
  overrides: object,
  count = 1,
) {
  const ids = Array.from({length: count}, () => randomUUID());
  const batch = writeBatch(adminFirestore);
  for (const id of ids) {
    batch.set(
      doc(adminFirestore, collection, id),
      buildDocument(collection, owner.userId, {...overrides, syncedAt: serverTimestamp()}),
    );
  }
  await batch.commit();
  return ids;
}
