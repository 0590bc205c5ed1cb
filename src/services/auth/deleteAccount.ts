import {deleteServerAccount} from '../../api/auth';
import {getErrorCode} from '../../api/errorCode';
import {getRefusalReason} from '../../api/refusalReason';
import type {ServiceContext} from '../context';
import {runAccountRequest} from './runAccountRequest';

export type AccountDeletionResult = 'deleted' | 'signInRequired';

/** Deletes the account on the server. The caller then erases it from the phone. */
export function deleteAccount({
  adapters,
  firebase,
}: ServiceContext): Promise<AccountDeletionResult> {
  return runAccountRequest(adapters.network, async () => {
    try {
      await deleteServerAccount(firebase);
      return 'deleted';
    } catch (error) {
      if (
        getRefusalReason(error) === 'recentSignInRequired' ||
        getErrorCode(error) === 'functions/unauthenticated'
      ) {
        return 'signInRequired';
      }
      throw error;
    }
  });
}
