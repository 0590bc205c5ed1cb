import type {UseMutationResult} from '@tanstack/react-query';
import {useServiceMutation} from './useServiceMutation';

/** Syncs at the user's request, which also uploads the denied changes again. */
export function useSyncNow(): UseMutationResult<boolean, Error, void> {
  return useServiceMutation(context => context.sync.retryDeniedChanges());
}
