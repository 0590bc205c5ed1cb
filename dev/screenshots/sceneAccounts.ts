import {randomBytes} from 'node:crypto';
import {createAccount, type SeededAccount} from '../seed/runner/accounts';
import type {SeededAccounts} from '../seed/runner/seedAccounts';
import type {Scene} from './types';

export type GetSceneAccount = (scene: Scene) => Promise<SeededAccount>;

/** `seedCopy` runs once for all the scenes that share accounts, and once for each isolated one. */
export function createAccountProvider(
  seedCopy: (copyId: string) => Promise<SeededAccounts>,
): GetSceneAccount {
  let sharedAccounts: Promise<SeededAccounts> | undefined;

  return async ({login = 'seller', isIsolated}) => {
    const copyId = randomBytes(3).toString('hex');
    switch (login) {
      case 'empty':
      case 'signedOut':
        return createAccount('empty', {copyId});
      case 'noProfile':
        return createAccount('empty', {copyId, hasProfile: false});
      case 'unconfirmed':
        return createAccount('empty', {copyId, isEmailConfirmed: false});
      default: {
        const accounts = isIsolated ? seedCopy(copyId) : (sharedAccounts ??= seedCopy(copyId));
        return (await accounts)[login];
      }
    }
  };
}
