import {SIGN_IN_APP_URL} from '@pitchfolio/domain';
import {listMessages} from './mailbox';
import {waitUntil} from './waitUntil';

/** Waits for the `messageNumber`th email to `email`, and returns its link and code. */
export async function readSignInMail(email: string, messageNumber = 1) {
  const {text} = await waitUntil(async () => (await listMessages(email))[messageNumber - 1]);
  const [pageUrl] = text.match(/^http\S+/m)!;
  const [code] = text.match(/^\d{8}\b/m)!;
  const [, fragment] = pageUrl.split('#');
  const token = /token=([\w-]+)/.exec(fragment)![1];
  return {code, token, pageUrl, appUrl: `${SIGN_IN_APP_URL}?${fragment}`};
}

/** Returns a well-formed code that differs from `code`. */
export function buildWrongCode(code: string) {
  return code === '00000000' ? '11111111' : '00000000';
}
