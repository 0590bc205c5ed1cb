import {setGenericPassword} from 'react-native-keychain';
import {createFakeStorage} from '../../../dev/fakes/storage';
import {createSecureStorage} from './secureStorage';

jest.mock('react-native-keychain', () => {
  require('react-native').NativeModules.RNKeychainManager = {getConstants: () => ({})};
  const items = new Map();
  return {
    ...jest.requireActual('react-native-keychain'),
    getGenericPassword: jest.fn(async ({service}) => items.get(service) ?? false),
    resetGenericPassword: jest.fn(async ({service}) => items.delete(service)),
    setGenericPassword: jest.fn(async (username, password, {service}) => {
      if (!username || !password) {
        throw new Error('you passed empty or null username/password');
      }
      items.set(service, {username, password});
    }),
  };
});

const SESSION_KEY = 'firebase:authUser:key:[DEFAULT]';

async function createStorageWithSession(value = 'session') {
  const storage = createSecureStorage(createFakeStorage());
  await storage.setItem(SESSION_KEY, value);
  return storage;
}

it("keeps the session through Firebase Auth's storage probe", async () => {
  const storage = await createStorageWithSession();

  await storage.setItem('__sak', '1');
  await storage.removeItem('__sak');

  expect(await storage.getItem(SESSION_KEY)).toBe('session');
});

it('returns null for a removed item', async () => {
  const storage = await createStorageWithSession();

  await storage.removeItem(SESSION_KEY);

  expect(await storage.getItem(SESSION_KEY)).toBeNull();
});

it('stores an empty value, which Android rejects as a password', async () => {
  const storage = await createStorageWithSession('');

  expect(await storage.getItem(SESSION_KEY)).toBe('');
});

it('ignores a session that survived an uninstall', async () => {
  await createStorageWithSession();

  const reinstalledStorage = createSecureStorage(createFakeStorage());

  expect(await reinstalledStorage.getItem(SESSION_KEY)).toBeNull();
});

it('stores items without a biometric prompt and on this device only', async () => {
  await createStorageWithSession();

  expect(jest.mocked(setGenericPassword).mock.lastCall?.[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});
