import type {SendVcardsRequest} from '@pitchfolio/domain';
import {callFunction} from './callFunction';
import type {FirebaseClient} from './firebaseClient';

export function startVcardRun(firebase: FirebaseClient, request: SendVcardsRequest): Promise<void> {
  return callFunction(firebase, 'sendVcards', request);
}

export function resumeVcardRun(firebase: FirebaseClient): Promise<void> {
  return callFunction(firebase, 'resumeVcards', {});
}
