import type {ScriptedSmtpReply} from '../../dev/servers/testMailServer';
import {countSmtpAttempts, listMessages, scriptSmtpReplies} from '../support/mailbox';
import {
  createSeller,
  expireWait,
  readScore,
  readShare,
  type Seller,
  sendShare,
  writeQueuedShare,
} from './support/serverShares';

const GREYLISTED: ScriptedSmtpReply = {action: 'refuseRecipient', code: 450, text: '4.2.0 Later'};

let seller: Seller;

beforeAll(async () => {
  seller = await createSeller();
});

async function writeShareWithReplies(...replies: ScriptedSmtpReply[]) {
  const share = await writeQueuedShare(seller);
  await scriptSmtpReplies(share.address, replies);
  return share;
}

describe('transient failure', () => {
  it.each<ScriptedSmtpReply>([
    GREYLISTED,
    {action: 'refuseMessage', code: 451, text: '4.3.0 Local error'},
    {action: 'dropBeforeMessage'},
  ])('is retried after $action and delivered once', async reply => {
    const share = await writeShareWithReplies(reply);

    const firstResponse = await sendShare(seller, share, 1);
    await expireWait(share);
    const secondResponse = await sendShare(seller, share, 2);

    expect([firstResponse.status, secondResponse.status]).toEqual(['queued', 'sent']);
    expect(await listMessages(share.address)).toHaveLength(1);
  });

  it('is not retried before its backoff ends', async () => {
    const nextAttemptAt = Date.now() + 600_000;
    const share = await writeQueuedShare(seller, {attemptCount: 1, nextAttemptAt});

    const response = await sendShare(seller, share, 2);

    expect(response).toMatchObject({status: 'queued', attemptCount: 1});
    expect(response.retryAfterMs).toBeGreaterThan(0);
  });

  it('spends no retry on a repeat of the same attempt', async () => {
    const share = await writeShareWithReplies(GREYLISTED);
    await sendShare(seller, share, 1);
    await expireWait(share);

    await sendShare(seller, share, 1);

    expect(await readShare(share)).toMatchObject({status: 'queued', retryCount: 1});
  });

  it('fails the share after three retries', async () => {
    const share = await writeShareWithReplies(...Array(5).fill(GREYLISTED));

    const statuses = [];
    for (const attemptNumber of [1, 2, 3, 4, 5]) {
      statuses.push((await sendShare(seller, share, attemptNumber)).status);
      await expireWait(share);
    }

    expect(statuses).toEqual(['queued', 'queued', 'queued', 'failed', 'failed']);
    expect(await readShare(share)).toMatchObject({failureReason: 'temporaryFailure'});
    expect(await countSmtpAttempts(share.address)).toBe(4);
  });
});

describe('permanent failure', () => {
  it('marks an address that is refused at RCPT TO as bounced', async () => {
    const text = '5.1.1 No such user';
    const share = await writeShareWithReplies({action: 'refuseRecipient', code: 550, text});

    await sendShare(seller, share);

    expect(await readShare(share)).toMatchObject({
      status: 'failed',
      failureReason: 'addressFailure',
    });
    expect(await readScore(seller, share.address)).toMatchObject({bounced: true, sendCount: 0});
  });

  it.each([
    ['refuseRecipient', 550, '5.7.1 Sender blocked', 'policyRefusal'],
    ['refuseRecipient', 552, '5.2.2 Mailbox full', 'mailboxFull'],
    ['refuseMessage', 552, '5.3.4 Message too big', 'messageTooLarge'],
    ['refuseMessage', 554, 'Transaction failed', 'policyRefusal'],
  ] as const)('leaves the score after %s with %d %s', async (action, code, text, failureReason) => {
    const share = await writeShareWithReplies({action, code, text});

    await sendShare(seller, share);

    expect(await readShare(share)).toMatchObject({status: 'failed', failureReason});
    expect(await readScore(seller, share.address)).toBeUndefined();
  });
});

describe('unknown outcome', () => {
  it('is reported, and not resent, when the connection drops after the message', async () => {
    const share = await writeShareWithReplies({action: 'dropAfterMessage'});

    await sendShare(seller, share, 1);
    await sendShare(seller, share, 2);

    expect(await readShare(share)).toMatchObject({
      status: 'failed',
      failureReason: 'unknownOutcome',
    });
    expect(await listMessages(share.address)).toHaveLength(1);
  });

  it('is not declared while an attempt can still be running', async () => {
    const nextAttemptAt = Date.now() + 600_000;
    const share = await writeQueuedShare(seller, {
      status: 'sending',
      attemptCount: 1,
      nextAttemptAt,
    });

    expect(await sendShare(seller, share, 2)).toMatchObject({status: 'sending', attemptCount: 1});
  });

  it('ends a share that a crashed function left sending', async () => {
    const fields = {status: 'sending', attemptCount: 1, nextAttemptAt: 0} as const;
    const share = await writeQueuedShare(seller, fields);

    await sendShare(seller, share, 2);

    expect(await readShare(share)).toMatchObject({
      status: 'failed',
      failureReason: 'unknownOutcome',
    });
    expect(await countSmtpAttempts(share.address)).toBe(0);
  });
});
