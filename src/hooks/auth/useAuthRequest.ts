import {InputError} from '@pitchfolio/domain';
import {useMutation} from '@tanstack/react-query';
import {useCallback, useRef} from 'react';
import type {FirebaseClient} from '../../api/firebaseClient';
import {runAccountRequest} from '../../services/auth/runAccountRequest';
import {reportError} from '../../services/reportError';
import {useEnvironment} from '../useEnvironment';
import {getErrorMessage} from '../useServiceMutation';

export interface AuthRequest<Input> {
  /** Ignored while a request runs. `onSuccess` is called only if the component is still mounted. */
  submitRequest(input: Input, onSuccess?: () => void): void;
  clearError(): void;
  isPending: boolean;
  errorMessage: string | undefined;
}

/** Runs a request that needs no open account. `onResult` is called even after unmounting. */
export function useAuthRequest<Input, Result>(
  sendRequest: (firebase: FirebaseClient, input: Input) => Promise<Result>,
  onResult?: (result: Result) => void,
): AuthRequest<Input> {
  const {adapters, firebase} = useEnvironment();
  const isRunningRef = useRef(false);
  const {mutate, reset, isPending, error} = useMutation({
    mutationFn: (input: Input) =>
      runAccountRequest(adapters.network, () => sendRequest(firebase, input)),
    onSuccess: onResult,
    onError(failure) {
      if (!(failure instanceof InputError)) {
        reportError(sendRequest.name, failure);
      }
    },
    onSettled() {
      isRunningRef.current = false;
    },
  });

  const submitRequest = useCallback(
    (input: Input, onSuccess?: () => void) => {
      if (!isRunningRef.current) {
        isRunningRef.current = true;
        mutate(input, {onSuccess: () => onSuccess?.()});
      }
    },
    [mutate],
  );

  return {
    submitRequest,
    clearError: reset,
    isPending,
    errorMessage: error ? getErrorMessage(error) : undefined,
  };
}
