import {connectAuthEmulator, type Persistence} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFirestoreEmulator as connectRestFirestoreEmulator} from 'firebase/firestore/lite';
import {connectFunctionsEmulator} from 'firebase/functions';
import {createFirebaseClient, type FirebaseClient} from '../src/api/firebaseClient';
import {EMULATOR_PROJECT_ID, LOOPBACK_HOST, PORTS, type Ports} from './ports';

export interface EmulatorClientOptions {
  persistence: Persistence;
  appName?: string;
  host?: string;
  /** Overrides emulator ports, for example with those of a TCP proxy. */
  ports?: Partial<Pick<Ports, 'auth' | 'firestore' | 'functions'>>;
}

export function createEmulatorClient(options: EmulatorClientOptions): FirebaseClient {
  const {persistence, appName, host = LOOPBACK_HOST} = options;
  const ports = {...PORTS, ...options.ports};
  const client = createFirebaseClient(
    {projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator-api-key'},
    persistence,
    appName,
  );
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, {disableWarnings: true});
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  connectRestFirestoreEmulator(client.restFirestore, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  return client;
}
