import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';
import type {PersonaliseRequest} from '@pitchfolio/domain';
import {rewriteMessage} from './rewriteMessage';

const REQUEST: PersonaliseRequest = {
  text: 'Hi Ana, see https://x.example/deck today.',
  channel: 'email',
  tone: 'warmer',
  recipient: {firstName: 'Ana', lastName: 'Reed', org: 'Rooms.com', title: null, industry: null},
  notes: [],
};

async function rewriteWithEndpoint(handleRequest: RequestListener, timeoutMs = 30_000) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  try {
    const settings = {baseUrl, model: 'm', apiKey: 'k', tokenLimitParameter: 'max_tokens'};
    return await rewriteMessage({...settings, timeoutMs}, REQUEST);
  } finally {
    server.close();
    server.closeAllConnections();
  }
}

function rewriteWithReply(content: string | null, finishReason = 'stop') {
  const completion = {choices: [{message: {content}, finish_reason: finishReason}]};
  return rewriteWithEndpoint((_request, response) => response.end(JSON.stringify(completion)));
}

it.each([
  ['Dear Ana, see [[1]].', 'Dear Ana, see https://x.example/deck.'],
  ['<think>Be warm.</think>\nSee [[1]]', 'See https://x.example/deck'],
  ['For Rooms.com: [[1]]', 'For Rooms.com: https://x.example/deck'],
])('accepts the reply %j', async (content, expectedText) => {
  expect(await rewriteWithReply(content)).toBe(expectedText);
});

it.each([
  ['is cut off', 'See [[1]] and', 'length', 'truncated'],
  ['is filtered', 'See [[1]]', 'content_filter', 'providerError'],
  ['is null', null, 'stop', 'providerError'],
  ['is only reasoning', '<think>Be warm', 'stop', 'providerError'],
  ['is over the length limit', `[[1]] ${'a '.repeat(5_000)}`, 'stop', 'providerError'],
  ['drops the link', 'Hello Ana', 'stop', 'linkDropped'],
  ['alters the link', 'See [[1]]/v2', 'stop', 'linkDropped'],
  ['repeats the link', 'See [[1]] or [[1]]', 'stop', 'linkAdded'],
  ['adds a link', 'See [[1]] and https://y.example', 'stop', 'linkAdded'],
  ['adds a bare host name', 'See [[1]] and offers.example', 'stop', 'linkAdded'],
  ['invents a placeholder', 'See [[1]] and [[2]]', 'stop', 'linkAdded'],
])('refuses a reply that %s', async (_description, content, finishReason, reason) => {
  await expect(rewriteWithReply(content, finishReason)).rejects.toMatchObject({details: {reason}});
});

it.each<[string, RequestListener]>([
  ['status 429', (_request, response) => response.writeHead(429).end('{}')],
  ['a body that is not JSON', (_request, response) => response.end('<html>')],
  ['no choices', (_request, response) => response.end('{"choices":[]}')],
  ['a dropped connection', request => request.socket.destroy()],
])('reports %s as a provider error', async (_description, handleRequest) => {
  await expect(rewriteWithEndpoint(handleRequest)).rejects.toMatchObject({
    details: {reason: 'providerError'},
  });
});

it('reports an endpoint that never answers as a timeout', async () => {
  await expect(rewriteWithEndpoint(() => {}, 20)).rejects.toMatchObject({
    details: {reason: 'timeout'},
  });
});
