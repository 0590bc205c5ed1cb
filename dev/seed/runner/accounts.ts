import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {addSyncedAt} from '../../../functions/src/common/documents';
import {EMULATOR_CLIENT_ENVIRONMENT} from '../../emulatorEnvironment';
import {EMULATOR_PROJECT_ID} from '../../ports';
import {type LoginName, TEST_LOGINS, TEST_PASSWORD} from '../../testLogins';

export interface SeededAccount {
  userId: string;
  email: string;
}

export interface AccountOptions {
  /** Makes a separate copy of the account, which signs in as `name+<copyId>@domain`. */
  copyId?: string;
  hasProfile?: boolean;
  isEmailConfirmed?: boolean;
}

Object.assign(process.env, EMULATOR_CLIENT_ENVIRONMENT);
const adminApp = initializeApp({projectId: EMULATOR_PROJECT_ID}, 'seed');

/** Merges `fields` into a synced document as a function would, without security rules. */
export async function writeServerDocument(
  collection: string,
  id: string,
  fields: object,
): Promise<void> {
  await getFirestore(adminApp).doc(`${collection}/${id}`).set(addSyncedAt(fields), {merge: true});
}

export async function createAccount(
  loginName: LoginName,
  {copyId, hasProfile = true, isEmailConfirmed = true}: AccountOptions,
): Promise<SeededAccount> {
  const login = TEST_LOGINS[loginName];
  const email = copyId ? login.email.replace('@', `+${copyId}@`) : login.email;
  const {uid: userId} = await getAuth(adminApp).createUser({
    email,
    password: TEST_PASSWORD,
    emailVerified: isEmailConfirmed,
  });
  if (hasProfile) {
    await writeServerDocument('users', userId, {
      ownerId: userId,
      email,
      name: login.name,
      title: login.title,
      org: login.org,
      phones: [login.phone],
      emails: [login.email],
      website: `https://${login.email.split('@')[1]}`,
      regionCode: 'US',
      isOnboarded: true,
    });
  }
  return {userId, email};
}
