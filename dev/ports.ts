import firebaseConfig from '../firebase.json';

const {emulators} = firebaseConfig;

export const LOOPBACK_HOST = '127.0.0.1';

/** A `demo-` project id keeps the Firebase SDKs and CLI away from the hosted services. */
export const EMULATOR_PROJECT_ID = 'demo-pitchfolio';

export const PORTS = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  firestoreWebSocket: emulators.firestore.websocketPort,
  functions: emulators.functions.port,
  emulatorHub: emulators.hub.port,
  emulatorLogging: emulators.logging.port,
  eventarc: emulators.eventarc.port,
  tasks: emulators.tasks.port,
  /** Answers the Firebase CLI's metadata and editor requests, so that they stay on loopback. */
  requestSink: 4600,
  smtp: 1025,
  mailInbox: 1080,
  mailControl: 1081,
  ai: 8090,
  metro: 8081,
  preview: 5173,
};

export type Ports = typeof PORTS;

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** Returns the emulator's address for the HTTP function `functionName`. */
export function getFunctionUrl(functionName: string): string {
  return `${getLoopbackUrl(PORTS.functions)}/${EMULATOR_PROJECT_ID}/us-central1/${functionName}`;
}
