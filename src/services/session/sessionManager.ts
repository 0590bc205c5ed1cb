import {type AccountIdentity, endAuthSession, subscribeToIdentity} from '../../api/connection';
import {createEmitter, type Unsubscribe} from '../../utils/emitter';
import type {ServiceContext} from '../context';
import {reportError} from '../reportError';
import {
  type AccountDependencies,
  getDatabaseFileName,
  type OpenAccount,
  openAccount,
} from './openAccount';

export type Session =
  | {state: 'loading' | 'signedOut' | 'failed'}
  | {state: 'open'; context: ServiceContext; email: string};

export interface SessionManager {
  getSession(): Session;
  subscribe(listener: () => void): Unsubscribe;
  /** Opens the last account without waiting for the network, and then follows sign-ins. */
  start(): Promise<void>;
  /** Closes the account and keeps its data. */
  stop(): Promise<void>;
  /** Signs out and removes all of the account's data from the phone, including unsynced edits. */
  signOutAndErase(): Promise<void>;
}

const IDENTITY_KEY = 'accountIdentity';

export function createSessionManager(dependencies: AccountDependencies): SessionManager {
  const {adapters, firebase} = dependencies;
  const changes = createEmitter();
  let session: Session = {state: 'loading'};
  let account: OpenAccount | null = null;
  let unsubscribeFromIdentity: Unsubscribe | undefined;
  let lastTransition: Promise<void> = Promise.resolve();

  function setSession(nextSession: Session): void {
    session = nextSession;
    changes.emit();
  }

  function enqueueTransition(transition: () => Promise<void>): Promise<void> {
    lastTransition = lastTransition.then(transition).catch(error => {
      reportError('Session transition', error);
      setSession({state: 'failed'});
    });
    return lastTransition;
  }

  async function readStoredIdentity(): Promise<AccountIdentity | null> {
    return JSON.parse((await adapters.settingsStorage.getItem(IDENTITY_KEY)) ?? 'null');
  }

  async function closeAccount(): Promise<void> {
    setSession({state: 'loading'});
    await account?.close();
    account = null;
  }

  // The stored identity goes last, so that an interrupted erasure can be repeated.
  async function eraseStoredAccount(): Promise<void> {
    const identity = await readStoredIdentity();
    if (identity) {
      await adapters.notifications.cancelAllNotifications();
      await adapters.files.deleteCachedFiles();
      await adapters.sqlite.deleteDatabase(getDatabaseFileName(identity.userId));
      await adapters.settingsStorage.clear();
    }
  }

  async function switchToAccount(identity: AccountIdentity): Promise<void> {
    if (account?.context.userId === identity.userId) {
      return;
    }
    await closeAccount();
    // Without a sign-out, the user id changes only when a deleted account's address signs up again.
    if ((await readStoredIdentity())?.userId !== identity.userId) {
      await eraseStoredAccount();
    }
    await adapters.settingsStorage.setItem(IDENTITY_KEY, JSON.stringify(identity));
    account = await openAccount(dependencies, identity.userId);
    setSession({state: 'open', context: account.context, email: identity.email});
  }

  async function openStoredAccount(): Promise<void> {
    // An expired session reports no identity. The account stays open, with its unsynced edits.
    unsubscribeFromIdentity ??= subscribeToIdentity(firebase, identity => {
      if (identity) {
        void enqueueTransition(() => switchToAccount(identity));
      }
    });

    const storedIdentity = await readStoredIdentity();
    if (storedIdentity) {
      await switchToAccount(storedIdentity);
    } else {
      setSession({state: 'signedOut'});
    }
  }

  async function signOutAndErase(): Promise<void> {
    await closeAccount();
    await endAuthSession(firebase);
    await eraseStoredAccount();
    setSession({state: 'signedOut'});
  }

  return {
    getSession: () => session,
    subscribe: changes.subscribe,
    start: () => enqueueTransition(openStoredAccount),
    stop: () =>
      enqueueTransition(() => {
        unsubscribeFromIdentity?.();
        unsubscribeFromIdentity = undefined;
        return closeAccount();
      }),
    signOutAndErase: () => enqueueTransition(signOutAndErase),
  };
}
