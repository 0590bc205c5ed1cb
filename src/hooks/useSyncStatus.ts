import {useSyncExternalStore} from 'react';
import type {SyncStatus} from '../sync/syncStatus';
import {useServiceContext} from './useServiceContext';

export type {SyncStatus};

export function useSyncStatus(): SyncStatus {
  const {sync} = useServiceContext();
  return useSyncExternalStore(sync.subscribeToStatus, sync.getStatus);
}

export function useIsRestored(): boolean {
  const {sync} = useServiceContext();
  return useSyncExternalStore(sync.subscribeToStatus, () => sync.getStatus().isRestored);
}
