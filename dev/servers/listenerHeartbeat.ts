import {EMULATOR_PROJECT_ID, getLoopbackUrl, PORTS} from '../ports';
import type {RunningServer} from './jsonServer';

const HEARTBEAT_INTERVAL_MS = 2_000;

// Every signed-in client listens to this collection. The document has no owner, so none receives it.
const HEARTBEAT_URL = `${getLoopbackUrl(PORTS.firestore)}/v1/projects/${EMULATOR_PROJECT_ID}/databases/(default)/documents/emailScores/heartbeat`;

async function writeHeartbeat(): Promise<void> {
  const response = await fetch(HEARTBEAT_URL, {
    method: 'PATCH',
    headers: {Authorization: 'Bearer owner', Connection: 'close'},
    body: JSON.stringify({fields: {at: {integerValue: Date.now()}}}),
  });
  const bodyText = await response.text();
  if (!response.ok) {
    throw new Error(`The heartbeat write got status ${response.status}: ${bodyText}`);
  }
}

/**
 * When a commit makes the rules deny one listener, the Firestore emulator withholds that commit
 * from the client's other listeners until a later commit concerns one of them. This supplies it.
 */
export function startListenerHeartbeat(): RunningServer {
  let lastWrite = Promise.resolve();
  const timer = setInterval(() => {
    lastWrite = lastWrite.then(writeHeartbeat).catch(console.error);
  }, HEARTBEAT_INTERVAL_MS);
  return {
    close() {
      clearInterval(timer);
      return lastWrite;
    },
  };
}
