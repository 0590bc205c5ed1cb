import type {PersonaliseRequest} from '@pitchfolio/domain';
import {FUNCTION_SECRETS, FUNCTION_SETTINGS} from '../../dev/functionSettings';
import {callPersonalise} from '../../src/api/sharing';
import {createAiMarker, listAiRequests, scriptAiReply} from '../support/aiEndpoint';
import {createSeller, type Seller} from './support/serverShares';

let seller: Seller;

beforeAll(async () => {
  seller = await createSeller({profile: {hasAiConsent: true}});
});

function buildRequest(
  lastName: string,
  fields: Partial<PersonaliseRequest> = {},
): PersonaliseRequest {
  return {
    text: 'Hi Ana, here is the deck: https://decks.example/1',
    channel: 'sms',
    tone: 'formal',
    recipient: {firstName: 'Ana', lastName, org: 'Acme', title: 'CTO', industry: null},
    notes: [],
    ...fields,
  };
}

it('returns the rewrite with its link', async () => {
  const response = await callPersonalise(seller.firebase, buildRequest('Reed'));

  expect(response).toEqual({
    text: 'Dear Ana, I am pleased to share the deck: https://decks.example/1',
  });
});

it("uses the operator's model and key", async () => {
  const marker = createAiMarker();

  await callPersonalise(seller.firebase, buildRequest(marker));

  expect(await listAiRequests(marker)).toMatchObject([
    {
      authorization: `Bearer ${FUNCTION_SECRETS.AI_API_KEY}`,
      body: {model: FUNCTION_SETTINGS.AI_MODEL},
    },
  ]);
});

it('sends the context without any phone number or email address', async () => {
  const marker = createAiMarker();
  const request = buildRequest(marker, {
    text: 'Is (415) 555-0132 or ana@acme.example better?',
    notes: ['Home number +1 415 555 0199, private ana@home.example'],
  });

  await callPersonalise(seller.firebase, {
    ...request,
    recipient: {...request.recipient, firstName: 'ana@acme.example'},
  });

  const [{body}] = await listAiRequests(marker);
  expect(JSON.parse(body.messages[1].content)).toEqual({
    tone: 'formal',
    channel: 'sms',
    recipient: {
      firstName: '(removed)',
      lastName: marker,
      org: 'Acme',
      title: 'CTO',
      industry: null,
    },
    notes: ['Home number (removed), private (removed)'],
    message: 'Is [[1]] or [[2]] better?',
  });
});

it('reports a failure of the endpoint without retrying', async () => {
  const marker = createAiMarker();
  await scriptAiReply(marker, {status: 500});

  const call = callPersonalise(seller.firebase, buildRequest(marker));

  await expect(call).rejects.toMatchObject({details: {reason: 'providerError'}});
  expect(await listAiRequests(marker)).toHaveLength(1);
});

it('sends nothing without consent', async () => {
  const marker = createAiMarker();

  const call = callPersonalise((await createSeller()).firebase, buildRequest(marker));

  await expect(call).rejects.toMatchObject({details: {reason: 'noConsent'}});
  expect(await listAiRequests(marker)).toEqual([]);
});

it('names the limit for a text that is too long', async () => {
  const call = callPersonalise(seller.firebase, buildRequest('Reed', {text: 'a'.repeat(10_001)}));

  await expect(call).rejects.toThrow('10,000');
});
