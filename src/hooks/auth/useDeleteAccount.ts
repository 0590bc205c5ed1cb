import type {UseMutationResult} from '@tanstack/react-query';
import {settingsStrings} from '../../constants/strings/settings';
import {type AccountDeletionResult, deleteAccount} from '../../services/auth/deleteAccount';
import {showToast} from '../../store/toasts';
import {useEnvironment} from '../useEnvironment';
import {useServiceMutation} from '../useServiceMutation';

export function useDeleteAccount(): UseMutationResult<AccountDeletionResult, Error, void> {
  const {sessionManager} = useEnvironment();
  return useServiceMutation(
    async context => {
      const result = await deleteAccount(context);
      if (result === 'deleted') {
        await sessionManager.signOutAndErase();
        showToast({tone: 'success', message: settingsStrings.accountDeleted});
      }
      return result;
    },
    {isErrorInline: true},
  );
}
