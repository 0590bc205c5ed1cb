import {randomUUID} from 'node:crypto';
import {PORTS} from '../../dev/ports';
import type {RecordedAiRequest, ScriptedAiReply} from '../../dev/servers/fakeAiServer';
import {callControlApi} from './controlApi';

/** Returns a unique word. It has no digits, which the function could mask as a phone number. */
export function createAiMarker(): string {
  return randomUUID().replace(/\d/g, digit => 'ghijklmnop'[Number(digit)]);
}

/** Returns the requests to the fake AI endpoint whose messages contain `marker`. */
export function listAiRequests(marker: string): Promise<RecordedAiRequest[]> {
  return callControlApi(PORTS.ai, `/requests?marker=${encodeURIComponent(marker)}`);
}

/** Sets the reply to the next request whose messages contain `marker`. */
export async function scriptAiReply(marker: string, reply: ScriptedAiReply): Promise<void> {
  await callControlApi(PORTS.ai, '/replies', {marker, reply});
}
