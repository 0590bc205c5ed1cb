import {randomUUID} from 'node:crypto';
import {COLLECTION_NAMES} from '@pitchfolio/domain';
import {deleteServerAccount} from '../../src/api/auth';
import {backdateSignIn, connectClient} from '../support/accountSessions';
import {createTestCompany} from '../support/company';
import {
  callAuthEmulator,
  readServerDocument,
  readServerDocuments,
  writeServerDocument,
} from '../support/server';
import {waitUntil} from '../support/waitUntil';
import {createSeller, type Seller} from './support/serverShares';

const OWNED_COLLECTIONS = [
  ...COLLECTION_NAMES.filter(name => name !== 'users'),
  'bounceTokens',
  'vcardRuns',
];

async function createCompanyWithEmployee() {
  const company = await createTestCompany();
  const [admin, employee] = await Promise.all([
    company.addMember('admin'),
    company.addMember('employee'),
  ]);
  return {admin, employee, companyId: company.id};
}

async function hasAuthUser(userId: string) {
  return Boolean((await callAuthEmulator('accounts:lookup', {localId: [userId]})).users);
}

describe('after a deletion', () => {
  const otherUserId = randomUUID();
  let user: Seller;
  let userId: string;

  beforeAll(async () => {
    user = await createSeller();
    userId = user.userId;
    await Promise.all([
      ...OWNED_COLLECTIONS.map(name => writeServerDocument(name, randomUUID(), {ownerId: userId})),
      writeServerDocument(`users/${userId}/installs`, 'install', {lastSequence: 1}),
      writeServerDocument('contacts', randomUUID(), {ownerId: otherUserId}),
    ]);

    await deleteServerAccount(user.firebase);
    await waitUntil(async () => !(await readServerDocument('accountDeletions', userId)));
  });

  it.each(OWNED_COLLECTIONS)('has removed the %s of the caller', async name => {
    expect(await readServerDocuments(name, userId)).toEqual([]);
  });

  it('has removed the installs of the caller', async () => {
    expect(await readServerDocument(`users/${userId}/installs`, 'install')).toBeUndefined();
  });

  it('has replaced the profile with a deletion marker', async () => {
    expect(await readServerDocument('users', userId)).toEqual({
      ownerId: userId,
      deletedAt: expect.any(Number),
    });
  });

  it('has removed the Auth user', async () => {
    expect(await hasAuthUser(userId)).toBe(false);
  });

  it('accepts a repeat of the request', async () => {
    await expect(deleteServerAccount(user.firebase)).resolves.toBeNull();
  });

  it("has kept another user's documents", async () => {
    expect(await readServerDocuments('contacts', otherUserId)).toHaveLength(1);
  });
});

it('refuses a sign-in that is an hour old', async () => {
  const {userId, firebase} = await createSeller();
  await backdateSignIn(firebase);

  await expect(deleteServerAccount(firebase)).rejects.toMatchObject({
    details: {reason: 'recentSignInRequired'},
  });
  expect(await hasAuthUser(userId)).toBe(true);
});

it('removes the caller from their company', async () => {
  const {employee, companyId} = await createCompanyWithEmployee();

  await deleteServerAccount(await connectClient(employee));

  expect(
    await readServerDocument(`companies/${companyId}/members`, employee.userId),
  ).toBeUndefined();
});

it('refuses the last admin of a company that has other members', async () => {
  const {admin} = await createCompanyWithEmployee();

  await expect(deleteServerAccount(await connectClient(admin))).rejects.toMatchObject({
    details: {reason: 'lastAdmin'},
  });
  expect(await readServerDocument('users', admin.userId)).toMatchObject({
    name: 'Alex Moreno',
    role: 'admin',
  });
});
