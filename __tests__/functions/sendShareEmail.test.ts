import type {SendShareEmailResponse} from '@pitchfolio/domain';
import type {ReceivedMessage} from '../../dev/servers/testMailServer';
import {callFunction} from '../../src/api/callFunction';
import {countSmtpAttempts, createUniqueAddress, listMessages} from '../support/mailbox';
import {callAuthEmulator, writeServerDocument} from '../support/server';
import {
  createSeller,
  readScore,
  readShare,
  type Seller,
  sendShare,
  writeContact,
  writeQueuedShare,
} from './support/serverShares';

let seller: Seller;

beforeAll(async () => {
  seller = await createSeller();
});

describe('a sent share', () => {
  let share: Awaited<ReturnType<typeof writeQueuedShare>>;
  let response: SendShareEmailResponse;
  let messages: ReceivedMessage[];

  beforeAll(async () => {
    const content = {subject: "Welcome to St Anne's", finalText: "<b>St Anne's</b> 👍"};
    share = await writeQueuedShare(seller, content);
    response = await sendShare(seller, share);
    messages = await listMessages(share.address);
  });

  it("comes from the seller's name at the service's address, with replies to the seller", () => {
    expect(messages).toMatchObject([
      {
        from: {name: 'Alex Moreno', address: 'mail@pitchfolio.example'},
        replyTo: [{name: 'Alex Moreno', address: seller.email}],
        envelopeTo: [share.address],
      },
    ]);
  });

  it('has an unescaped subject', () => {
    expect(messages[0].subject).toBe("Welcome to St Anne's");
  });

  it('has a plain text part with the signature', () => {
    expect(messages[0].text.trim().split('\n')).toEqual([
      "<b>St Anne's</b> 👍",
      '',
      '-- ',
      'Alex Moreno',
      'Account Executive, Brightline',
      '+1 415 555 0100',
      seller.email,
    ]);
  });

  it('has an escaped HTML part with the signature', () => {
    expect(messages[0].html).toContain('&lt;b&gt;St Anne&#39;s&lt;/b&gt; 👍');
    expect(messages[0].html).toContain('Account Executive, Brightline');
  });

  it('is recorded as sent', async () => {
    expect(response).toEqual({status: 'sent', attemptCount: 1, retryAfterMs: null});
    expect(await readShare(share)).toMatchObject({status: 'sent', sentAt: expect.any(Number)});
  });

  it('counts in the score', async () => {
    expect(await readScore(seller, share.address)).toMatchObject({sendCount: 1});
  });

  it.each([1, 2])('is not sent again by attempt %d', async attemptNumber => {
    const {status} = await sendShare(seller, share, attemptNumber);

    expect(status).toBe('sent');
    expect(await countSmtpAttempts(share.address)).toBe(1);
  });
});

describe('message', () => {
  it('gains no header from a newline in the subject or the name', async () => {
    const injection = `\r\nBcc: ${createUniqueAddress()}\r\nX-Extra: 1`;
    const namedSeller = await createSeller({profile: {name: `Alex${injection}`}});
    const share = await writeQueuedShare(namedSeller, {subject: `Deck${injection}`});

    await sendShare(namedSeller, share);

    const [message] = await listMessages(share.address);
    expect(message.envelopeTo).toEqual([share.address]);
    expect(message.headers).not.toHaveProperty('bcc');
    expect(message.headers).not.toHaveProperty('x-extra');
    expect(message.from?.address).toBe('mail@pitchfolio.example');
  });

  it('is copied to the seller only on request', async () => {
    await sendShare(seller, await writeQueuedShare(seller));
    await sendShare(
      seller,
      await writeQueuedShare(seller, {isCopyRequested: true, subject: 'Demo'}),
    );

    expect(await listMessages(seller.email)).toMatchObject([{subject: 'Copy: Demo'}]);
  });
});

describe('idempotency', () => {
  it('delivers one email for 20 concurrent calls', async () => {
    const share = await writeQueuedShare(seller);

    await Promise.all(Array.from({length: 20}, () => sendShare(seller, share)));

    expect(await listMessages(share.address)).toHaveLength(1);
    expect(await readScore(seller, share.address)).toMatchObject({sendCount: 1});
  }, 180_000);
});

describe('access', () => {
  it("refuses another user's share", async () => {
    const share = await writeQueuedShare(seller);

    const call = sendShare(await createSeller(), share);

    await expect(call).rejects.toMatchObject({code: 'functions/not-found'});
    expect(await readShare(share)).toMatchObject({status: 'queued'});
  });

  it('refuses a signed-out caller', async () => {
    const formerSeller = await createSeller();
    const share = await writeQueuedShare(formerSeller);
    await formerSeller.firebase.auth.signOut();

    await expect(sendShare(formerSeller, share)).rejects.toMatchObject({
      code: 'functions/unauthenticated',
    });
  });

  it('refuses a cancelled share', async () => {
    const share = await writeQueuedShare(seller);
    await writeServerDocument('shares', share.id, {isDeleted: true});

    await expect(sendShare(seller, share)).rejects.toMatchObject({code: 'functions/not-found'});
  });

  it.each([{shareId: 'a/b', attemptNumber: 1}, {shareId: 'a'}])('refuses %j', async request => {
    await expect(callFunction(seller.firebase, 'sendShareEmail', request)).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    });
  });

  it("keeps a share queued until the sender's address is confirmed", async () => {
    const newSeller = await createSeller({isEmailConfirmed: false});
    const share = await writeQueuedShare(newSeller);

    await expect(sendShare(newSeller, share)).rejects.toMatchObject({
      details: {reason: 'senderUnconfirmed'},
    });
    await callAuthEmulator('accounts:update', {localId: newSeller.userId, emailVerified: true});

    expect(await sendShare(newSeller, share)).toMatchObject({status: 'sent', attemptCount: 1});
  });

  it("refuses an ID token that holds the account's former, unconfirmed address", async () => {
    const newSeller = await createSeller({isEmailConfirmed: false});
    const share = await writeQueuedShare(newSeller);
    const localId = newSeller.userId;
    await callAuthEmulator('accounts:update', {localId, email: createUniqueAddress()});
    await callAuthEmulator('accounts:update', {localId, emailVerified: true});

    await expect(sendShare(newSeller, share)).rejects.toMatchObject({
      details: {reason: 'senderUnconfirmed'},
    });
  });
});

describe('recipient', () => {
  it.each<[string, string, () => Promise<string>]>([
    ['has opted out', 'optedOut', () => writeContact(seller.userId, {isOptedOut: true})],
    [
      'was merged into one that has opted out',
      'optedOut',
      async () => {
        const mergedIntoId = await writeContact(seller.userId, {isOptedOut: true});
        return writeContact(seller.userId, {mergedIntoId});
      },
    ],
    ['does not exist', 'contactDeleted', async () => 'missing-contact'],
    ["is another user's private one", 'contactWithdrawn', () => writeContact('another-user')],
  ])('sends nothing when the contact %s', async (_description, failureReason, createContact) => {
    const share = await writeQueuedShare(seller, {contactId: await createContact()});

    await sendShare(seller, share);

    expect(await readShare(share)).toMatchObject({status: 'failed', failureReason});
    expect(await countSmtpAttempts(share.address)).toBe(0);
  });

  it('sends nothing to a list of addresses', async () => {
    const address = createUniqueAddress();
    const share = await writeQueuedShare(seller, {address: `${address}, ${createUniqueAddress()}`});

    await sendShare(seller, share);

    expect(await readShare(share)).toMatchObject({failureReason: 'invalidAddress'});
    expect(await countSmtpAttempts(address)).toBe(0);
  });
});
