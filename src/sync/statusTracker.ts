import type {Database} from '../database/database';
import {countOutboxEntries} from '../database/repositories/outbox';
import {countUnreadableDocuments} from '../database/repositories/staleDocuments';
import {createEmitter, type Unsubscribe} from '../utils/emitter';
import type {SyncStatus} from './syncStatus';

/** The conditions from which the status follows. */
export interface SyncConditions extends Omit<SyncStatus, 'state'> {
  /** Null until Auth has loaded its stored session. */
  isSignedIn: boolean | null;
  isOnline: boolean;
  isServerReachable: boolean;
  isCycleComplete: boolean;
  hasFailed: boolean;
}

export interface StatusTracker {
  getConditions(): SyncConditions;
  getStatus(): SyncStatus;
  subscribe(listener: () => void): Unsubscribe;
  subscribeToCycles(listener: () => void): Unsubscribe;
  update(changes: Partial<SyncConditions>): void;
  completeCycle(): void;
  /** Reads the pending, denied and unreadable counts from the database. */
  refreshCounts(): Promise<void>;
}

function getState(conditions: SyncConditions): SyncStatus['state'] {
  if (conditions.isSignedIn === false) {
    return 'signInRequired';
  }
  if (!conditions.isOnline || !conditions.isServerReachable) {
    return 'offline';
  }
  if (conditions.hasFailed) {
    return 'failed';
  }
  return conditions.isCycleComplete && conditions.pendingCount === 0 ? 'synced' : 'syncing';
}

function buildStatus(conditions: SyncConditions): SyncStatus {
  const {pendingCount, deniedCount, unreadableCount, isRestored, restoreProgress} = conditions;
  return {
    state: getState(conditions),
    pendingCount,
    deniedCount,
    unreadableCount,
    isRestored,
    restoreProgress,
  };
}

export function createStatusTracker(
  database: Database,
  initialConditions: Pick<SyncConditions, 'isOnline' | 'isRestored'>,
): StatusTracker {
  const statusChanges = createEmitter();
  const completedCycles = createEmitter();
  let conditions: SyncConditions = {
    ...initialConditions,
    isSignedIn: null,
    isServerReachable: true,
    isCycleComplete: false,
    hasFailed: false,
    pendingCount: 0,
    deniedCount: 0,
    unreadableCount: 0,
    restoreProgress: {completedCount: 0, totalCount: null},
  };
  let status = buildStatus(conditions);

  function update(changes: Partial<SyncConditions>): void {
    conditions = {...conditions, ...changes};
    const nextStatus = buildStatus(conditions);
    if (JSON.stringify(nextStatus) !== JSON.stringify(status)) {
      status = nextStatus;
      statusChanges.emit();
    }
  }

  return {
    getConditions: () => conditions,
    getStatus: () => status,
    subscribe: statusChanges.subscribe,
    subscribeToCycles: completedCycles.subscribe,
    update,
    completeCycle() {
      update({isCycleComplete: true, isServerReachable: true, hasFailed: false});
      completedCycles.emit();
    },
    async refreshCounts() {
      const unreadableCount = await countUnreadableDocuments(database);
      update({...(await countOutboxEntries(database)), unreadableCount});
    },
  };
}
