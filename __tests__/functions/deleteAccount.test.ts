import {randomUUID} from 'node:crypto';
import {COLLECTION_NAMES} from '@pitchfolio/domain';
import {deleteServerAccount} from '../../src/api/auth';
import {callCompanyFunction} from '../../src/api/company';
import {backdateSignIn, connectClient} from '../support/accountSessions';
import {
  callAuthEmulator,
  createTestAccount,
  readServerDocument,
  readServerDocuments,
  writeServerDocument,
} from '../support/server';
import {waitUntil} from '../support/waitUntil';

const OWNED_COLLECTIONS = [
  ...COLLECTION_NAMES.filter(name => name !== 'users'),
  'bounceTokens',
  'vcardRuns',
];

async function createUser() {
  const account = await createTestAccount();
  return {userId: account.userId, firebase: await connectClient(account)};
}

async function createCompanyWithEmployee() {
  const [admin, employee] = await Promise.all([createUser(), createUser()]);
  await callCompanyFunction(admin.firebase, 'createCompany', {name: 'Brightline'});
  const {companyId} = (await readServerDocument('users', admin.userId))!;
  const {inviteCodes} = (await readServerDocument('companies', companyId))!;
  await callCompanyFunction(employee.firebase, 'joinCompany', {code: inviteCodes.employee});
  return {admin, employee, companyId};
}

async function hasAuthUser(userId: string) {
  return Boolean((await callAuthEmulator('accounts:lookup', {localId: [userId]})).users);
}

it("removes the sign-in and every document of the caller, and nobody else's", async () => {
  const {userId, firebase} = await createUser();
  const otherUserId = randomUUID();
  await Promise.all([
    ...OWNED_COLLECTIONS.map(name => writeServerDocument(name, randomUUID(), {ownerId: userId})),
    writeServerDocument(`users/${userId}/installs`, 'install', {lastSequence: 1}),
    writeServerDocument('contacts', randomUUID(), {ownerId: otherUserId}),
  ]);

  await deleteServerAccount(firebase);
  await waitUntil(async () => !(await readServerDocument('accountDeletions', userId)));

  const remainingDocuments = await Promise.all(
    OWNED_COLLECTIONS.map(name => readServerDocuments(name, userId)),
  );
  expect(remainingDocuments.flat()).toEqual([]);
  expect(await readServerDocument(`users/${userId}/installs`, 'install')).toBeUndefined();
  expect(await readServerDocument('users', userId)).toEqual({
    ownerId: userId,
    deletedAt: expect.any(Number),
  });
  expect(await hasAuthUser(userId)).toBe(false);
  expect(await readServerDocuments('contacts', otherUserId)).toHaveLength(1);
});

it('refuses a sign-in that is an hour old', async () => {
  const {userId, firebase} = await createUser();
  await backdateSignIn(firebase);

  await expect(deleteServerAccount(firebase)).rejects.toMatchObject({
    details: {reason: 'recentSignInRequired'},
  });
  expect(await hasAuthUser(userId)).toBe(true);
});

it('removes the caller from their company', async () => {
  const {employee, companyId} = await createCompanyWithEmployee();

  await deleteServerAccount(employee.firebase);

  expect(
    await readServerDocument(`companies/${companyId}/members`, employee.userId),
  ).toBeUndefined();
});

it('refuses the last admin of a company that has other members', async () => {
  const {admin} = await createCompanyWithEmployee();

  await expect(deleteServerAccount(admin.firebase)).rejects.toMatchObject({
    details: {reason: 'lastAdmin'},
  });
  expect(await readServerDocument('users', admin.userId)).toMatchObject({
    name: 'Alex Moreno',
    role: 'admin',
  });
});
