import type {
  PersonaliseRequest,
  PersonaliseResponse,
  SendShareEmailRequest,
  SendShareEmailResponse,
} from '@pitchfolio/domain';
import {callFunction} from './callFunction';
import type {FirebaseClient} from './firebaseClient';

// The server gives the AI endpoint 20 seconds.
const PERSONALISE_TIMEOUT_MS = 30_000;

export function callSendShareEmail(
  firebase: FirebaseClient,
  request: SendShareEmailRequest,
): Promise<SendShareEmailResponse> {
  return callFunction(firebase, 'sendShareEmail', request);
}

export function callPersonalise(
  firebase: FirebaseClient,
  request: PersonaliseRequest,
): Promise<PersonaliseResponse> {
  return callFunction(firebase, 'personalise', request, PERSONALISE_TIMEOUT_MS);
}
