import {randomUUID} from 'node:crypto';
import {PORTS} from '../../dev/ports';
import type {ReceivedMessage, ScriptedSmtpReply} from '../../dev/servers/testMailServer';
import {callControlApi} from './controlApi';

/** Returns an address that no other test uses. */
export function createUniqueAddress(localPart = 'recipient'): string {
  return `${localPart}.${randomUUID().slice(0, 8)}@harborline.example`;
}

/** Returns the messages that the test SMTP server has stored for `recipient`, oldest first. */
export function listMessages(recipient: string): Promise<ReceivedMessage[]> {
  return callControlApi(PORTS.mailControl, `/messages?recipient=${encodeURIComponent(recipient)}`);
}

/** Counts the RCPT TO commands for `recipient`, including refused ones. */
export function countSmtpAttempts(recipient: string): Promise<number> {
  return callControlApi(PORTS.mailControl, `/attempts?recipient=${encodeURIComponent(recipient)}`);
}

/** Sets the replies to the next attempts for `recipient`. Attempts after those are accepted. */
export async function scriptSmtpReplies(
  recipient: string,
  replies: ScriptedSmtpReply[],
): Promise<void> {
  await callControlApi(PORTS.mailControl, '/replies', {recipient, replies});
}
