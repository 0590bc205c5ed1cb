import {subscribeToIdentity} from '../../api/connection';
import {getUser} from '../../database/repositories/users';
import {listenToCompany} from '../../sync/company/listenToCompany';
import {
  isSameMembership,
  type Membership,
  purgeCompanyCache,
} from '../../sync/company/purgeCompanyCache';
import type {Unsubscribe} from '../../utils/emitter';
import type {ServiceContext} from '../context';
import {reportError} from '../reportError';
import {releaseCompanyPlaybooks} from './releaseCompanyPlaybooks';

function reportCacheError(error: unknown): void {
  reportError('Company cache', error);
}

/** Keeps the company data on the phone equal to what the user's current membership can read. */
export function startCompanyCache(context: ServiceContext): Unsubscribe {
  const {database, firebase, userId} = context;
  let membership: Membership | null = null;
  let isSignedIn = false;
  let isStopped = false;
  let abortController = new AbortController();
  // One queue orders all cache writes, so no snapshot of a former membership follows its purge.
  let lastWrite = Promise.resolve();

  function restartCache({companyId, role}: Membership): void {
    abortController.abort();
    abortController = new AbortController();
    const {signal} = abortController;
    const cacheContext = {
      database,
      firebase,
      signal,
      userId,
      enqueueWrite,
      reportError: reportCacheError,
    };

    function enqueueWrite(write: () => Promise<void> | void): void {
      lastWrite = lastWrite
        .then(() => (signal.aborted ? undefined : write()))
        .catch(reportCacheError);
    }

    enqueueWrite(() => purgeCompanyCache(cacheContext, {companyId, role}));
    enqueueWrite(() => releaseCompanyPlaybooks(context));
    if (companyId && role && isSignedIn) {
      enqueueWrite(() => listenToCompany({...cacheContext, companyId, role}));
    }
  }

  async function checkMembership(): Promise<void> {
    const user = await getUser(database, userId);
    if (!isStopped && !(membership && isSameMembership(membership, user))) {
      membership = user;
      restartCache(membership);
    }
  }

  const unsubscribers = [
    subscribeToIdentity(firebase, identity => {
      isSignedIn = identity?.userId === userId;
      if (membership) {
        restartCache(membership);
      }
    }),
    database.subscribe(changedTables => {
      if (changedTables.has('users')) {
        checkMembership().catch(reportCacheError);
      }
    }),
  ];
  checkMembership().catch(reportCacheError);

  return () => {
    isStopped = true;
    unsubscribers.forEach(unsubscribe => unsubscribe());
    abortController.abort();
  };
}
