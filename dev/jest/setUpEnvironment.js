/* eslint-env node, es2020 */
const {EMULATOR_CLIENT_ENVIRONMENT} = require('../emulatorEnvironment');

Object.assign(process.env, EMULATOR_CLIENT_ENVIRONMENT);

// The emulators close a connection that has been idle for five seconds. A worker that is busy
// compiling does not notice, and its next request fails, so no connection is reused.
const {fetch} = globalThis;
globalThis.fetch = (url, options = {}) => {
  const headers = new Headers(options.headers);
  headers.set('Connection', 'close');
  return fetch(url, {...options, headers});
};
