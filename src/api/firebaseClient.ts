import {type FirebaseApp, type FirebaseOptions, initializeApp} from 'firebase/app';
import {type Auth, initializeAuth, type Persistence} from 'firebase/auth';
import {type Firestore, getFirestore} from 'firebase/firestore';
import {
  type Firestore as RestFirestore,
  getFirestore as getRestFirestore,
} from 'firebase/firestore/lite';
import {type Functions, getFunctions} from 'firebase/functions';

export interface FirebaseClient {
  app: FirebaseApp;
  auth: Auth;
  /** For listeners. */
  firestore: Firestore;
  /** For reads and writes. It has no cache or write queue, so each result is the server's. */
  restFirestore: RestFirestore;
  functions: Functions;
}

/** Makes no request. `appName` is needed only when one process holds several clients. */
export function createFirebaseClient(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const app = initializeApp(options, appName);
  return {
    app,
    auth: initializeAuth(app, {persistence}),
    firestore: getFirestore(app),
    restFirestore: getRestFirestore(app),
    functions: getFunctions(app),
  };
}
