import type {Unsubscribe} from '../utils/emitter';

export interface SyncStatus {
  /** `failed`: the last cycle ended in an error other than a lost connection, and will repeat. */
  state: 'synced' | 'syncing' | 'offline' | 'signInRequired' | 'failed';
  /** Changes that wait for upload. */
  pendingCount: number;
  /** Changes that the server denied, which stay on this phone. */
  deniedCount: number;
  /** Server documents that this version of the app cannot read. */
  unreadableCount: number;
  /** True once the install's first download has ended. */
  isRestored: boolean;
  /** Progress of the first download. `totalCount` is null until the server has counted. */
  restoreProgress: {completedCount: number; totalCount: number | null};
}

export interface SyncControl {
  /** Returns the same object until the status changes. */
  getStatus(): SyncStatus;
  subscribeToStatus(listener: () => void): Unsubscribe;
  /** Calls `listener` after each cycle that leaves the outbox drained and the download complete. */
  subscribeToCycles(listener: () => void): Unsubscribe;
  /**
   * Uploads, downloads every collection and reconciles. Resolves to false when that cannot finish,
   * as when offline. Edits and server changes sync by themselves; this is for waiting on them.
   */
  syncNow(): Promise<boolean>;
  /** Uploads the denied changes again. */
  retryDeniedChanges(): Promise<boolean>;
}
