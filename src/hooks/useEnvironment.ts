import {createContext, useContext} from 'react';
import type {FirebaseClient} from '../api/firebaseClient';
import type {PlatformAdapters} from '../platform';
import type {SessionManager} from '../services/session/sessionManager';

/** What the app has whether or not a user is signed in. */
export interface Environment {
  adapters: PlatformAdapters;
  firebase: FirebaseClient;
  sessionManager: SessionManager;
}

export const EnvironmentContext = createContext<Environment | null>(null);

export function useEnvironment(): Environment {
  const environment = useContext(EnvironmentContext);
  if (!environment) {
    throw new Error('useEnvironment must be called inside EnvironmentContext');
  }
  return environment;
}

export function useAdapters(): PlatformAdapters {
  return useEnvironment().adapters;
}
