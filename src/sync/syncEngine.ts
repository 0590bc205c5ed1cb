import {COLLECTION_NAMES} from '@pitchfolio/domain';
import {
  endAuthSession,
  fetchIsSessionValid,
  isAccessError,
  isConnectionError,
  isContentionError,
  restartFirestoreConnection,
  setFirestoreOnline,
  subscribeToIdentity,
} from '../api/connection';
import {requeueOutboxEntries} from '../database/repositories/outbox';
import {resetUnreadableDocuments} from '../database/repositories/staleDocuments';
import type {Unsubscribe} from '../utils/emitter';
import {createSerialRunner} from '../utils/serialRunner';
import {listenToChanges} from './changeListeners';
import {createDownloadState, MAX_COMMIT_DELAY_MS, rewindCollections} from './downloadState';
import {createStatusTracker} from './statusTracker';
import type {SyncContext} from './syncContext';
import {readIsRestored, runSyncCycle} from './syncCycle';
import type {SyncControl} from './syncStatus';

interface SyncEngine extends SyncControl {
  start(): Unsubscribe;
}

const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;
// On a stalled network Auth takes a minute to load its session. The status says "Offline" sooner.
const AUTH_LOAD_TIMEOUT_MS = 10_000;

/** Decides when a sync cycle runs: after an edit, a server change, a reconnection or a failure. */
export async function createSyncEngine(context: SyncContext): Promise<SyncEngine> {
  const {database, firebase, network, userId} = context;
  const tracker = createStatusTracker(database, {
    isOnline: network.isOnline(),
    isRestored: await readIsRestored(context),
  });
  await database.runTransaction(resetUnreadableDocuments);
  await tracker.refreshCounts();

  const downloadState = createDownloadState();
  const requestCycle = createSerialRunner(attemptCycle);
  let stopListeners: Unsubscribe | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let rereadTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let isRequeueRequested = false;
  let areListenersConnected = true;

  function canSync(): boolean {
    const {isSignedIn, isOnline} = tracker.getConditions();
    return isSignedIn === true && isOnline;
  }

  function rewindAllCollections(): void {
    rewindCollections(downloadState, COLLECTION_NAMES);
  }

  // The SDK can wait a minute to reconnect its listeners, so retries restart them and poll meanwhile.
  function retryCycle(): void {
    if (!areListenersConnected && canSync()) {
      restartFirestoreConnection(firebase).catch(context.reportError);
      rewindAllCollections();
      scheduleRetry();
    }
    void requestCycle();
  }

  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(retryCycle, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function scheduleReread(): void {
    if (downloadState.provisionalCursors.size > 0 && canSync()) {
      rereadTimer ??= setTimeout(() => {
        rereadTimer = undefined;
        rewindCollections(downloadState, downloadState.provisionalCursors.keys());
        void requestCycle();
      }, MAX_COMMIT_DELAY_MS);
    }
  }

  function closeListeners(): void {
    stopListeners?.();
    stopListeners = null;
  }

  function handleListenerConnectionChange(isConnected: boolean): void {
    if (isConnected === areListenersConnected) {
      return;
    }
    areListenersConnected = isConnected;
    tracker.update({isServerReachable: isConnected});
    if (isConnected) {
      void requestCycle();
    } else if (canSync()) {
      scheduleRetry();
    }
  }

  function openListeners(): void {
    stopListeners ??= listenToChanges(context, downloadState, {
      onCollectionChange(collection) {
        downloadState.changedCollections.add(collection);
        void requestCycle();
      },
      onConnectionChange: handleListenerConnectionChange,
      onError() {
        closeListeners();
        rewindAllCollections();
        scheduleRetry();
      },
    });
  }

  /** Returns false, and signs out, when the server has ended the session. */
  async function runAuthenticatedCycle(): Promise<boolean> {
    try {
      await runSyncCycle(context, tracker, downloadState);
      if (isRequeueRequested) {
        isRequeueRequested = false;
        await database.runTransaction(requeueOutboxEntries);
        await runSyncCycle(context, tracker, downloadState);
      }
      return true;
    } catch (error) {
      if (!canSync() || !isAccessError(error) || (await fetchIsSessionValid(context))) {
        throw error;
      }
      await endAuthSession(firebase);
      return false;
    }
  }

  function handleCycleFailure(error: unknown): void {
    if (isConnectionError(error)) {
      tracker.update({isServerReachable: false});
    } else if (!isContentionError(error)) {
      tracker.update({hasFailed: true});
      context.reportError(error);
    }
    scheduleRetry();
  }

  async function attemptCycle(): Promise<boolean> {
    if (!canSync()) {
      return false;
    }
    tracker.update({isCycleComplete: false});
    try {
      openListeners();
      if (await runAuthenticatedCycle()) {
        if (areListenersConnected) {
          retryDelayMs = MIN_RETRY_DELAY_MS;
        }
        scheduleReread();
        tracker.completeCycle();
        return true;
      }
    } catch (error) {
      if (canSync()) {
        handleCycleFailure(error);
      }
    }
    rewindAllCollections();
    return false;
  }

  async function syncNow(): Promise<boolean> {
    await firebase.auth.authStateReady();
    rewindAllCollections();
    return requestCycle();
  }

  function handleNetworkChange(isOnline: boolean): void {
    setFirestoreOnline(firebase, isOnline).catch(context.reportError);
    tracker.update({isOnline, isServerReachable: true, isCycleComplete: false});
    rewindAllCollections();
    void requestCycle();
  }

  function handleCommit(changedTables: Set<string>): void {
    if (changedTables.has('outbox')) {
      tracker.update({isCycleComplete: false});
      tracker.refreshCounts().catch(context.reportError);
      void requestCycle();
    }
  }

  function start(): Unsubscribe {
    const authLoadTimer = setTimeout(
      () => tracker.update({isServerReachable: false}),
      AUTH_LOAD_TIMEOUT_MS,
    );
    const unsubscribers = [
      subscribeToIdentity(firebase, identity => {
        clearTimeout(authLoadTimer);
        closeListeners();
        tracker.update({isSignedIn: identity?.userId === userId, isCycleComplete: false});
        void requestCycle();
      }),
      network.subscribe(handleNetworkChange),
      database.subscribe(handleCommit),
    ];
    handleNetworkChange(network.isOnline());

    return () => {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      closeListeners();
      clearTimeout(authLoadTimer);
      clearTimeout(retryTimer);
      clearTimeout(rereadTimer);
      tracker.update({isOnline: false});
    };
  }

  return {
    start,
    getStatus: tracker.getStatus,
    subscribeToStatus: tracker.subscribe,
    subscribeToCycles: tracker.subscribeToCycles,
    syncNow,
    retryDeniedChanges() {
      isRequeueRequested = true;
      return syncNow();
    },
  };
}
