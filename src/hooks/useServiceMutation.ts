import {InputError} from '@pitchfolio/domain';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {ServiceContext} from '../services/context';
import {reportError} from '../services/reportError';
import {showToast} from '../store/toasts';
import {useServiceContext} from './useServiceContext';

const UNEXPECTED_ERROR_MESSAGE = "That didn't work. Please try again.";

/** Returns the text to show the user for `error`. */
export function getErrorMessage(error: unknown): string {
  return error instanceof InputError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}

/**
 * Runs a use case from a screen: `mutation.mutate(input, {onSuccess})`. A failure is shown as a
 * toast, unless `isErrorInline` says that the screen shows `mutation.error` itself.
 */
export function useServiceMutation<Result, Input = void>(
  runUseCase: (context: ServiceContext, input: Input) => Promise<Result>,
  {isErrorInline = false}: {isErrorInline?: boolean} = {},
): UseMutationResult<Result, Error, Input> {
  const context = useServiceContext();
  return useMutation({
    mutationFn: (input: Input) => runUseCase(context, input),
    onError(error) {
      if (!(error instanceof InputError)) {
        reportError(runUseCase.name || 'Use case', error);
      }
      if (!isErrorInline) {
        showToast({tone: 'error', message: getErrorMessage(error)});
      }
    },
  });
}
