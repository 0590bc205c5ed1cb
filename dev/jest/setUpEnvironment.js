/* eslint-env node, es2020 */
const {EMULATOR_CLIENT_ENVIRONMENT} = require('../emulatorEnvironment');
const {getLoopbackUrl, PORTS} = require('../ports');

Object.assign(process.env, EMULATOR_CLIENT_ENVIRONMENT);

// Node's servers close a connection that has been idle for five seconds. A worker that is busy
// compiling does not notice, and its next request fails, so only Firestore's are reused.
const {fetch} = globalThis;
globalThis.fetch = (url, options = {}) => {
  const headers = new Headers(options.headers);
  if (!String(url).startsWith(getLoopbackUrl(PORTS.firestore))) {
    headers.set('Connection', 'close');
  }
  return fetch(url, {...options, headers});
};
