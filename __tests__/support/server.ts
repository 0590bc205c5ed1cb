import {randomUUID} from 'node:crypto';
import {COLLECTION_NAMES, type User} from '@pitchfolio/domain';
import {deleteApp, initializeApp} from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  terminate,
  where,
  writeBatch,
} from 'firebase/firestore/lite';
import {setLogLevel as setListenerLogLevel} from 'firebase/firestore';
import {EMULATOR_PROJECT_ID, getLoopbackUrl, LOOPBACK_HOST, PORTS} from '../../dev/ports';
import {getErrorCode} from '../../src/api/errorCode';
import {registerCleanup} from './cleanup';

export interface TestAccount {
  userId: string;
  email: string;
  password: string;
}

// The SDK logs each denied write and lost connection, which tests cause on purpose.
setLogLevel('silent');
setListenerLogLevel('silent');

const adminApp = initializeApp({projectId: EMULATOR_PROJECT_ID}, 'admin');

/** A Firestore client to which the emulator applies no rules. */
export const adminFirestore = getFirestore(adminApp);
connectFirestoreEmulator(adminFirestore, LOOPBACK_HOST, PORTS.firestore, {mockUserToken: 'owner'});

registerCleanup(async () => {
  await terminate(adminFirestore);
  await deleteApp(adminApp);
});

const TRANSIENT_ERROR_CODES = ['aborted', 'internal', 'unavailable', 'unknown'];

/** Under load the emulator fails the odd request. The app repeats its own, and this repeats a test's. */
async function retryTransientFailure<Result>(
  sendRequest: () => Promise<Result>,
  retryCount = 3,
): Promise<Result> {
  try {
    return await sendRequest();
  } catch (error) {
    if (retryCount === 0 || !TRANSIENT_ERROR_CODES.includes(getErrorCode(error) ?? '')) {
      throw error;
    }
    return retryTransientFailure(sendRequest, retryCount - 1);
  }
}

export async function readServerDocument(collectionName: string, id: string) {
  return (
    await retryTransientFailure(() => getDoc(doc(adminFirestore, collectionName, id)))
  ).data();
}

/** Returns the raw documents of `ownerId`, tombstones included, each with its `id`. */
export async function readServerDocuments(collectionName: string, ownerId: string) {
  const snapshot = await retryTransientFailure(() =>
    getDocs(query(collection(adminFirestore, collectionName), where('ownerId', '==', ownerId))),
  );
  return snapshot.docs.map((document): Record<string, any> => ({
    ...document.data(),
    id: document.id,
  }));
}

/** Merges `fields` into a document as a function would, so that phones download it. */
export function writeServerDocument(collectionName: string, id: string, fields: object) {
  return retryTransientFailure(() =>
    setDoc(
      doc(adminFirestore, collectionName, id),
      {...fields, syncedAt: serverTimestamp()},
      {merge: true},
    ),
  );
}

// The emulator scans a whole collection for each query, so leftovers slow every later test.
async function deleteServerDocuments(ownerId: string) {
  const batch = writeBatch(adminFirestore);
  await Promise.all(
    COLLECTION_NAMES.filter(name => name !== 'users').map(async name => {
      for (const {id} of await readServerDocuments(name, ownerId)) {
        batch.delete(doc(adminFirestore, name, id));
      }
    }),
  );
  await batch.commit();
}

/** Calls an administrative method of the Auth emulator, such as `accounts:update`. */
export async function callAuthEmulator(method: string, body: object) {
  const response = await fetch(
    `${getLoopbackUrl(PORTS.auth)}/identitytoolkit.googleapis.com/v1/projects/${EMULATOR_PROJECT_ID}/${method}`,
    {
      method: 'POST',
      headers: {
        authorization: 'Bearer owner',
        'content-type': 'application/json',
        connection: 'close',
      },
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) {
    throw new Error(
      `Auth emulator method ${method} returned ${response.status}: ${await response.text()}`,
    );
  }
  return response.json();
}

export interface TestAccountOptions {
  isEmailConfirmed?: boolean;
  /** Overrides fields of Alex Moreno's complete profile. Null leaves the account without one. */
  profile?: Partial<User> | null;
}

export async function createTestAccount({
  isEmailConfirmed = true,
  profile,
}: TestAccountOptions = {}): Promise<TestAccount> {
  const email = `seller-${randomUUID()}@brightline.example`;
  const password = randomUUID();
  const {localId: userId} = await callAuthEmulator('accounts', {
    email,
    password,
    emailVerified: isEmailConfirmed,
  });
  registerCleanup(() => retryTransientFailure(() => deleteServerDocuments(userId)));
  if (profile !== null) {
    await writeServerDocument('users', userId, {
      ownerId: userId,
      email,
      name: 'Alex Moreno',
      title: 'Account Executive',
      org: 'Brightline',
      phones: ['+1 415 555 0100'],
      emails: [email],
      regionCode: 'US',
      isOnboarded: true,
      ...profile,
    });
  }
  return {userId, email, password};
}
