import {classifySmtpError} from './sendOutcome';

it.each([
  ['RCPT TO', '450 4.2.0 Greylisted', 'temporaryFailure'],
  ['RCPT TO', '452 4.2.2 Over quota', 'temporaryFailure'],
  ['RCPT TO', '550 5.1.1 User unknown in relay recipient table', 'addressFailure'],
  ['RCPT TO', '550 No such user; do not spam', 'addressFailure'],
  ['RCPT TO', '550 Refused by 10.5.7.1', 'addressFailure'],
  ['RCPT TO', '550 <policy@acme.example> is not here', 'addressFailure'],
  ['RCPT TO', '550 5.7.1 Sender blocked', 'policyRefusal'],
  ['RCPT TO', '554 Listed on a blocklist', 'policyRefusal'],
  ['RCPT TO', '553 5.1.8 Domain not found', 'senderRefusal'],
  ['RCPT TO', '550 Relaying denied', 'senderRefusal'],
  ['RCPT TO', '550 5.1.0 <a@b.example>: Sender address rejected: User unknown', 'senderRefusal'],
  ['RCPT TO', '550 5.1.1 <a@b.example>: Sender address rejected: undeliverable', 'senderRefusal'],
  ['RCPT TO', '550-No Such User Here\n550 Sender verify failed', 'senderRefusal'],
  ['RCPT TO', '550 SMTP AUTH is required for message submission', 'senderRefusal'],
  ['RCPT TO', '550 5.4.5 Daily user sending limit exceeded', 'policyRefusal'],
  ['RCPT TO', '550 Domain has exceeded the max emails per hour', 'policyRefusal'],
  ['RCPT TO', '554 Too many messages', 'policyRefusal'],
  ['RCPT TO', '552 5.2.2 Try later', 'mailboxFull'],
  ['RCPT TO', '552 Exceeded storage allocation', 'mailboxFull'],
  ['DATA', '451 4.3.0 Try again', 'temporaryFailure'],
  ['DATA', '552 5.3.4 Too much', 'messageTooLarge'],
  ['DATA', '554 Transaction failed', 'policyRefusal'],
  ['MAIL FROM', '550 5.1.1 Unknown', 'senderRefusal'],
  ['AUTH PLAIN', '535 5.7.8 Bad credentials', 'senderRefusal'],
])('classifies the reply to %s "%s" as %s', (command, response, expectedOutcome) => {
  const responseCode = Number(response.slice(0, 3));
  const fields = {command, response, responseCode, permanent: responseCode >= 500};

  const outcome = classifySmtpError(Object.assign(new Error(), fields), command === 'DATA');

  expect(outcome).toBe(expectedOutcome);
});
