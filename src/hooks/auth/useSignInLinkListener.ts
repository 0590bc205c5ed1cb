import {parseSignInLink} from '@pitchfolio/domain';
import {useEffect} from 'react';
import {reportError} from '../../services/reportError';
import {setPendingLink} from '../../store/signInLinks';
import {useAdapters} from '../useEnvironment';

function storeLink(url: string | null): void {
  const link = url && parseSignInLink(url);
  if (link) {
    setPendingLink(link);
  }
}

/** Stores each sign-in link that opens the app. Call it once, above the session's screens. */
export function useSignInLinkListener(): void {
  const {incomingLinks} = useAdapters();
  useEffect(() => {
    incomingLinks.getInitialUrl().then(storeLink, error => reportError('getInitialUrl', error));
    return incomingLinks.subscribe(storeLink);
  }, [incomingLinks]);
}
