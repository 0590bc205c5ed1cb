import {EMULATOR_PROJECT_ID, LOOPBACK_HOST, PORTS} from './ports';

/** Stops Google's libraries from looking for a metadata server outside this computer. */
export const NO_METADATA_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${LOOPBACK_HOST}:${PORTS.requestSink}`,
};

/** Points the Admin SDK and the rules test library at the emulators. */
export const EMULATOR_CLIENT_ENVIRONMENT = {
  ...NO_METADATA_ENVIRONMENT,
  GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
};
