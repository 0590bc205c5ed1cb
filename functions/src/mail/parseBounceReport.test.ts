import {buildBounceReport, buildRecipientLines} from '../../../__tests__/support/bounceReport';
import {parseBounceReport} from './parseBounceReport';

const TOKEN = `pf-${'a1'.repeat(20)}`;
const RETURNED_MESSAGE = `Message-ID: <${TOKEN}@pitchfolio.example>\r\n\r\nHello`;
const UNKNOWN_USER_LINES = buildRecipientLines('ana@acme.example', '5.1.1');

async function parseRecipients(recipientLines: string[], returnedMessage = RETURNED_MESSAGE) {
  return (await parseBounceReport(buildBounceReport({recipientLines, returnedMessage}))).recipients;
}

describe('recipients', () => {
  it.each([
    ['failed', '5.1.1', 'addressFailure'],
    ['FAILED', '5.0.0', 'addressFailure'],
    ['failed', '5.2.2', 'mailboxFull'],
    ['failed', '5.7.1', 'policyRefusal'],
    ['failed', '4.4.1', 'temporaryFailure'],
    ['delayed', '4.4.1', null],
    ['delivered', '2.0.0', null],
  ])('reads Action %s with Status %s as %s', async (action, statusCode, failure) => {
    const address = 'ana@acme.example';

    const recipients = await parseRecipients(buildRecipientLines(address, statusCode, action));

    expect(recipients).toEqual([
      {address, statusCode, failure, isAddressFailure: failure === 'addressFailure'},
    ]);
  });

  it('prefers the original recipient of a forwarded message', async () => {
    const lines = ['Original-Recipient: RFC822;<Sales@Acme.example>', ...UNKNOWN_USER_LINES];

    expect(await parseRecipients(lines)).toMatchObject([{address: 'sales@acme.example'}]);
  });

  it('reads a folded diagnostic when the status is generic', async () => {
    const lines = [
      ...buildRecipientLines('ana@acme.example', '5.0.0 (permanent failure)'),
      'Diagnostic-Code: smtp; 550 The account is over',
      '  quota',
    ];

    expect(await parseRecipients(lines)).toMatchObject([{failure: 'mailboxFull'}]);
  });

  it('lists every recipient', async () => {
    const lines = [...UNKNOWN_USER_LINES, '', ...buildRecipientLines('ben@acme.example', '5.2.2')];

    expect(await parseRecipients(lines)).toMatchObject([
      {address: 'ana@acme.example', isAddressFailure: true},
      {address: 'ben@acme.example', isAddressFailure: false},
    ]);
  });

  it('ignores a report inside the returned message', async () => {
    const innerLines = buildRecipientLines('other@acme.example', '5.1.1');
    const innerReport = buildBounceReport(
      {recipientLines: innerLines, returnedMessage: ''},
      'inner',
    );

    const recipients = await parseRecipients(UNKNOWN_USER_LINES, innerReport);

    expect(recipients).toMatchObject([{address: 'ana@acme.example'}]);
  });
});

describe('token', () => {
  it.each([
    ['message/rfc822', RETURNED_MESSAGE, TOKEN],
    ['text/rfc822-headers', `Message-ID: <1@relay>\r\nx-pitchfolio-token:\r\n ${TOKEN}`, TOKEN],
    ['message/rfc822', `Subject: Fwd\r\n\r\nX-Pitchfolio-Token: ${TOKEN}`, null],
  ])('reads the %s part %j', async (returnedType, returnedMessage, expectedToken) => {
    const fields = {recipientLines: UNKNOWN_USER_LINES, returnedType, returnedMessage};

    expect((await parseBounceReport(buildBounceReport(fields))).token).toBe(expectedToken);
  });
});

it('finds nothing in an automatic reply', async () => {
  const report = await parseBounceReport('Subject: Out of office\r\n\r\nAction: failed');

  expect(report).toEqual({token: null, recipients: []});
});
