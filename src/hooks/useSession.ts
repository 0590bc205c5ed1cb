import {useEffect, useSyncExternalStore} from 'react';
import type {FirebaseClient} from '../api/firebaseClient';
import type {PlatformAdapters} from '../platform';
import {createSessionManager, type Session} from '../services/session/sessionManager';
import {showToast} from '../store/toasts';
import {type Environment, useEnvironment} from './useEnvironment';

// Android can remount App in the same runtime. One session manager then closes the database
// before it opens it again.
const environments = new WeakMap<FirebaseClient, Environment>();

function getOrCreateEnvironment(adapters: PlatformAdapters, firebase: FirebaseClient): Environment {
  const environment = environments.get(firebase) ?? {
    adapters,
    firebase,
    sessionManager: createSessionManager({adapters, firebase, showNotice: showToast}),
  };
  environments.set(firebase, environment);
  return environment;
}

/** Returns the environment, and runs its session manager while the calling component is mounted. */
export function useStartedEnvironment(
  adapters: PlatformAdapters,
  firebase: FirebaseClient,
): Environment {
  const environment = getOrCreateEnvironment(adapters, firebase);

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
