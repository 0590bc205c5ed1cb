import type {Share} from '@pitchfolio/domain';
import type {UseMutationResult} from '@tanstack/react-query';
import {addContactAddress, type NewAddress} from '../../services/sharing/addContactAddress';
import {
  type Cancellation,
  cancelShare,
  dismissShareFailure,
  retryShare,
} from '../../services/sharing/manageShare';
import {setIsCopyRequested} from '../../services/sharing/shareDrafts';
import {shareMessage, type ShareRequest} from '../../services/sharing/shareMessage';
import {useServiceMutation} from '../useServiceMutation';

export type {ShareRequest};

export function useShareMessage(): UseMutationResult<Share, Error, ShareRequest> {
  return useServiceMutation(shareMessage);
}

export function useAddContactAddress(): UseMutationResult<string, Error, NewAddress> {
  return useServiceMutation(addContactAddress);
}

export function useSetIsCopyRequested(): UseMutationResult<void, Error, boolean> {
  return useServiceMutation(setIsCopyRequested);
}

/** Unlike a callback of `mutate`, `onCancelled` runs even if the deletion unmounts the caller. */
export function useCancelShare(
  onCancelled: (cancellation: Cancellation) => void,
): UseMutationResult<void, Error, string> {
  return useServiceMutation(async (context, shareId: string) =>
    onCancelled(await cancelShare(context, shareId)),
  );
}

export function useRetryShare(): UseMutationResult<void, Error, string> {
  return useServiceMutation(retryShare);
}

export function useDismissShareFailure(): UseMutationResult<void, Error, string> {
  return useServiceMutation(dismissShareFailure);
}
