import {FUNCTION_SECRETS} from '../../dev/functionSettings';
import {getFunctionUrl} from '../../dev/ports';
import {buildBounceReport, buildRecipientLines} from '../support/bounceReport';
import {listMessages} from '../support/mailbox';
import {writeServerDocument} from '../support/server';
import {
  createSeller,
  readScore,
  readShare,
  type Seller,
  sendShare,
  writeQueuedShare,
} from './support/serverShares';

let seller: Seller;

beforeAll(async () => {
  seller = await createSeller();
});

async function deliverShare(sender: Seller, fields = {}) {
  const share = await writeQueuedShare(sender, fields);
  await sendShare(sender, share);
  const message = (await listMessages(share.address)).at(-1)!;
  return {...share, raw: message.raw, token: message.headers['x-pitchfolio-token']};
}

function buildRawReport(share: {address: string; raw: string}, status: string, action?: string) {
  const recipientLines = buildRecipientLines(share.address, status, action);
  return buildBounceReport({recipientLines, returnedMessage: share.raw});
}

async function postReport(report: string | object, secret = FUNCTION_SECRETS.BOUNCE_SECRET) {
  const isRaw = typeof report === 'string';
  const response = await fetch(getFunctionUrl('smtpBounce'), {
    method: 'POST',
    headers: {
      authorization: `Bearer ${secret}`,
      'content-type': isRaw ? 'message/rfc822' : 'application/json',
    },
    body: isRaw ? report : JSON.stringify(report),
  });
  return {status: response.status, ...((await response.json()) as object)};
}

it('fails the share and zeroes the score for a raw report of an unknown user', async () => {
  const share = await deliverShare(seller);

  const response = await postReport(buildRawReport(share, '5.1.1'));

  expect(response).toEqual({status: 200, isApplied: true});
  expect(await readShare(share)).toMatchObject({status: 'failed', failureReason: 'addressFailure'});
  expect(await readScore(seller, share.address)).toMatchObject({bounced: true, sendCount: 0});
});

it('applies a JSON report once, however often it is posted', async () => {
  const {token, address} = await deliverShare(seller);
  const report = {token, address, statusCode: '5.1.1'};

  const responses = [await postReport(report), await postReport(report)];

  expect(responses).toMatchObject([{isApplied: true}, {status: 200, isApplied: false}]);
  expect(await readScore(seller, address)).toMatchObject({bounced: true});
});

it.each([
  ['5.7.1', 'policyRefusal'],
  ['5.2.2', 'mailboxFull'],
])('fails the share and leaves the score for status %s', async (status, failureReason) => {
  const share = await deliverShare(seller);
  const scoreBefore = await readScore(seller, share.address);

  await postReport(buildRawReport(share, status));

  expect(await readShare(share)).toMatchObject({status: 'failed', failureReason});
  expect(await readScore(seller, share.address)).toEqual(scoreBefore);
});

it('marks the address of a deleted share without restoring the share', async () => {
  const share = await deliverShare(seller);
  await writeServerDocument('shares', share.id, {isDeleted: true});
  const tombstone = await readShare(share);

  await postReport(buildRawReport(share, '5.1.1'));

  expect(await readShare(share)).toEqual(tombstone);
  expect(await readScore(seller, share.address)).toMatchObject({bounced: true});
});

it("leaves another user's share and score for the same address", async () => {
  const share = await deliverShare(seller);
  const otherShare = await deliverShare(await createSeller(), {address: share.address});

  await postReport(buildRawReport(otherShare, '5.1.1'));

  expect(await readShare(otherShare)).toMatchObject({status: 'failed'});
  expect(await readShare(share)).toMatchObject({status: 'sent'});
  expect(await readScore(seller, share.address)).toMatchObject({sendCount: 1});
});

describe('a report that changes nothing', () => {
  let share: Awaited<ReturnType<typeof deliverShare>>;

  beforeAll(async () => {
    share = await deliverShare(seller);
  });

  function postJson(fields: object, secret?: string) {
    const {token, address} = share;
    return postReport({token, address, statusCode: '5.1.1', ...fields}, secret);
  }

  it.each([
    ['a delay notice', 200, () => postReport(buildRawReport(share, '4.4.1', 'delayed'))],
    ['another recipient', 200, () => postJson({address: 'other@acme.example'})],
    ['the share id as the token', 200, () => postJson({token: share.id})],
    ['an unknown token', 200, () => postJson({token: `pf-${'0'.repeat(40)}`})],
    ['a message that is not a report', 200, () => postReport(share.raw)],
    ['a malformed status code', 400, () => postJson({statusCode: '550'})],
    ['an empty body', 400, () => postReport('')],
    ['a body over the size limit', 413, () => postReport('a'.repeat(1024 * 1024 + 1))],
    ['a wrong secret', 401, () => postJson({}, 'wrong')],
    [
      "a user's ID token as the secret",
      401,
      async () => postJson({}, await seller.firebase.auth.currentUser!.getIdToken()),
    ],
  ])('answers %s with status %d', async (_description, status, post) => {
    expect(await post()).toMatchObject({status});
    expect(await readShare(share)).toMatchObject({status: 'sent'});
    expect(await readScore(seller, share.address)).toMatchObject({sendCount: 1});
  });
});
