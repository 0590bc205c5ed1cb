import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {initializeTestEnvironment, type RulesTestEnvironment} from '@firebase/rules-unit-testing';
import type {CollectionName, Role} from '@pitchfolio/domain';
import {
  doc,
  type Firestore,
  getDocFromServer,
  setDoc,
  setLogLevel,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';
import {LOOPBACK_HOST, PORTS} from '../../../dev/ports';
import {buildDocument, buildPatch} from './documents';

export const COMPANY_ID = 'brightline';
export const OTHER_COMPANY_ID = 'northfield';
export const ASSIGNED = {sharedWithCompany: true, companyId: COMPANY_ID};

/** The seeded users, whose ids are these keys. */
const MEMBERSHIPS: Record<string, {companyId: string | null; role: Role | null}> = {
  owner: {companyId: COMPANY_ID, role: 'admin'},
  admin: {companyId: COMPANY_ID, role: 'admin'},
  employee: {companyId: COMPANY_ID, role: 'employee'},
  partner: {companyId: COMPANY_ID, role: 'partner'},
  formerMember: {companyId: null, role: null},
  otherAdmin: {companyId: OTHER_COMPANY_ID, role: 'admin'},
};

export const ACTORS = [...Object.keys(MEMBERSHIPS), 'signedOut'];

const clients = new Map<string, Firestore>();
let environment: RulesTestEnvironment;

// The SDK logs each denied write.
setLogLevel('silent');

// Each test file has a project of its own, which triggers no function.
beforeAll(async () => {
  const rules = readFileSync(path.join(__dirname, '../../../firestore.rules'), 'utf8');
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID()}`,
    firestore: {host: LOOPBACK_HOST, port: PORTS.firestore, rules},
  });
  await seedDocuments({
    [`companies/${COMPANY_ID}`]: {name: 'Brightline', departingMemberIds: []},
    [`companies/${OTHER_COMPANY_ID}`]: {name: 'Northfield', departingMemberIds: []},
    ...Object.fromEntries(
      Object.entries(MEMBERSHIPS).map(([id, membership]) => [
        `users/${id}`,
        buildDocument('users', id, membership),
      ]),
    ),
  });
});

afterAll(() => environment.cleanup());

/** Returns the client of the user with id `actor`, whose sign-in time is `authTime` in seconds. */
export function getClient(actor: string, authTime = 1_000): Firestore {
  const key = `${actor} ${authTime}`;
  if (!clients.has(key)) {
    const context =
      actor === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(actor, {auth_time: authTime});
    clients.set(key, context.firestore() as unknown as Firestore);
  }
  return clients.get(key)!;
}

/** Writes each document as the server does, without rules. */
export function seedDocuments(documentsByPath: Record<string, object>) {
  return environment.withSecurityRulesDisabled(context => {
    const firestore = context.firestore() as unknown as Firestore;
    const batch = writeBatch(firestore);
    for (const [documentPath, fields] of Object.entries(documentsByPath)) {
      batch.set(doc(firestore, documentPath), fields);
    }
    return batch.commit();
  });
}

export function createPath(collectionPath: string) {
  return `${collectionPath}/${randomUUID()}`;
}

/** Seeds a new document of `ownerId`, and returns its path. */
export async function seedDocument(
  collection: CollectionName,
  ownerId: string,
  overrides: object = {},
) {
  const documentPath = createPath(collection);
  await seedDocuments({[documentPath]: buildDocument(collection, ownerId, overrides)});
  return documentPath;
}

/** Seeds a new user, and returns their id. */
export async function seedUser(serverFields: object) {
  const userId = randomUUID();
  await seedDocuments({[`users/${userId}`]: buildDocument('users', userId, serverFields)});
  return userId;
}

/** Returns whether the rules allowed `request`. Any failure other than a denial rejects. */
export async function isAllowed(request: Promise<unknown>) {
  try {
    await request;
    return true;
  } catch (error) {
    if ((error as {code?: string}).code === 'permission-denied') {
      return false;
    }
    throw error;
  }
}

export function canRead(actor: string, documentPath: string) {
  return isAllowed(getDocFromServer(doc(getClient(actor), documentPath)));
}

export function canSet(actor: string, documentPath: string, fields: object) {
  return isAllowed(setDoc(doc(getClient(actor), documentPath), fields));
}

export function canPatch(actor: string, documentPath: string, fields: object) {
  return isAllowed(updateDoc(doc(getClient(actor), documentPath), buildPatch(fields)));
}

/** Returns whether `actor` can upload a valid document of their own with `overrides` applied. */
export function canUpload(actor: string, collection: CollectionName, overrides: object = {}) {
  const fields = buildDocument(collection, actor, overrides);
  return collection === 'users'
    ? canPatch(actor, `users/${actor}`, fields)
    : canSet(actor, createPath(collection), fields);
}
