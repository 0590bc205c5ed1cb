import {httpsCallable} from 'firebase/functions';
import type {FirebaseClient} from './firebaseClient';

const DEFAULT_TIMEOUT_MS = 70_000;

/** Calls the deployed function `name`. A network failure rejects with `functions/internal`. */
export async function callFunction<Response>(
  firebase: FirebaseClient,
  name: string,
  request: object,
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): Promise<Response> {
  const callable = httpsCallable<object, Response>(firebase.functions, name, {timeout: timeoutMs});
  return (await callable(request)).data;
}
