import {InputError} from '@pitchfolio/domain';
import {getErrorCode} from '../../api/errorCode';
import {getRefusalReason} from '../../api/refusalReason';
import {
  accountErrorMessages,
  accountRefusalMessages,
  NO_CONNECTION_MESSAGE,
} from '../../constants/strings/auth';
import type {NetworkAdapter} from '../../platform';

/** Runs `sendRequest`, and rethrows each expected failure as an InputError in the user's words. */
export async function runAccountRequest<Result>(
  network: NetworkAdapter,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  if (!network.isOnline()) {
    throw new InputError(NO_CONNECTION_MESSAGE);
  }
  try {
    return await sendRequest();
  } catch (error) {
    const message =
      accountRefusalMessages[getRefusalReason(error) ?? ''] ??
      accountErrorMessages[getErrorCode(error) ?? ''];
    throw message ? new InputError(message) : error;
  }
}
