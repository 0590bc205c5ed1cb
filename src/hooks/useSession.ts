import {useEffect, useState, useSyncExternalStore} from 'react';
import type {FirebaseClient} from '../api/firebaseClient';
import type {PlatformAdapters} from '../platform';
import {createSessionManager, type Session} from '../services/session/sessionManager';
import {showToast} from '../store/toasts';
import {type Environment, useEnvironment} from './useEnvironment';

/** Creates the environment, and runs its session manager while the calling component is mounted. */
export function useStartedEnvironment(
  adapters: PlatformAdapters,
  firebase: FirebaseClient,
): Environment {
  const [environment] = useState<Environment>(() => ({
    adapters,
    firebase,
    sessionManager: createSessionManager({adapters, firebase, showNotice: showToast}),
  }));

  useEffect(() => {
    void environment.sessionManager.start();
    return () => {
      void environment.sessionManager.stop();
    };
  }, [environment]);

  return environment;
}

export function useSession(): Session {
  const {sessionManager} = useEnvironment();
  return useSyncExternalStore(sessionManager.subscribe, sessionManager.getSession);
}
