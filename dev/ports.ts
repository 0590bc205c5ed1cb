export const LOOPBACK_HOST = '127.0.0.1';

/** A `demo-` project id keeps the Firebase SDKs and CLI away from the hosted services. */
export const EMULATOR_PROJECT_ID = 'demo-pitchfolio';

export const PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebSocket: 9150,
  functions: 5001,
  emulatorHub: 4400,
  emulatorLogging: 4500,
  eventarc: 9299,
  tasks: 9499,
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
