import {buildTransportOptions} from './mailer';

it.each([
  ['smtp.relay.example', 587, {requireTLS: true, ignoreTLS: false, secure: false}],
  ['smtp.relay.example', 465, {secure: true}],
  ['127.0.0.1.relay.example', 587, {requireTLS: true, ignoreTLS: false}],
  ['127.0.0.1', 1025, {requireTLS: false, secure: false}],
])('sets the TLS options for %s:%d', (host, port, expectedOptions) => {
  const settings = {host, port, auth: undefined, fromAddress: 'mail@pitchfolio.example'};

  expect(buildTransportOptions(settings)).toMatchObject(expectedOptions);
});
