import {randomUUID} from 'node:crypto';
import type {Contact, VcardRun} from '@pitchfolio/domain';
import {getEmailScoreId} from '../../functions/src/mail/emailScoreId';
import {resumeVcardRun, startVcardRun} from '../../src/api/vcard';
import {
  countSmtpAttempts,
  createUniqueAddress,
  listMessages,
  scriptSmtpReplies,
} from '../support/mailbox';
import {
  readServerDocument,
  readServerDocuments,
  type TestAccountOptions,
  writeServerDocument,
} from '../support/server';
import {createTestClient} from '../support/testClient';
import {buildTestEmail} from '../support/testContext';
import {waitUntil} from '../support/waitUntil';
import {createSeller, writeContact} from './support/serverShares';

const DAY_MS = 86_400_000;
const UNKNOWN_MAILBOX = {action: 'refuseRecipient', code: 550, text: '5.1.1 No such user'} as const;

async function createVcardSender(options?: TestAccountOptions) {
  const {firebase, ...account} = await createSeller(options);
  const {userId} = account;
  let contactCount = 0;

  /** Contact ids ascend in call order. */
  async function addContact(fields: Partial<Contact> = {}) {
    const id = `${userId}-${String(++contactCount).padStart(3, '0')}`;
    const address = createUniqueAddress();
    await writeContact(userId, {id, emails: [buildTestEmail(address)], ...fields});
    return {id, address};
  }

  function startRun({runId = randomUUID(), excludedContactIds = [] as string[]} = {}) {
    return startVcardRun(firebase, {runId, excludedContactIds});
  }

  function waitForRun(): Promise<VcardRun> {
    return waitUntil(async () => {
      const isFinished = (await readServerDocument('users', userId))!.vcardRun.isFinished;
      const isIdle = isFinished && (await readServerDocuments('vcardTasks', userId)).length === 0;
      return isIdle && (await readServerDocument('users', userId))!.vcardRun;
    });
  }

  return {account, userId, firebase, addContact, startRun, waitForRun};
}

type VcardSender = Awaited<ReturnType<typeof createVcardSender>>;
type TestContact = Awaited<ReturnType<VcardSender['addContact']>>;

function countAttempts(...contacts: {address: string}[]) {
  return Promise.all(contacts.map(contact => countSmtpAttempts(contact.address)));
}

describe('preconditions', () => {
  it.each<[string, TestAccountOptions]>([
    ['profileIncomplete', {profile: {title: null}}],
    ['senderUnconfirmed', {isEmailConfirmed: false}],
    ['vcardRunTooSoon', {profile: {lastVcardRunAt: Date.now() - DAY_MS + 3_600_000}}],
  ])('refuses with %s', async (reason, options) => {
    const seller = await createVcardSender(options);

    await expect(seller.startRun()).rejects.toMatchObject({details: {reason}});
  });

  it('allows a run 24 hours after the last one', async () => {
    const seller = await createVcardSender({profile: {lastVcardRunAt: Date.now() - DAY_MS}});
    await seller.addContact();

    await seller.startRun();

    expect(await seller.waitForRun()).toMatchObject({sentCount: 1});
  });

  it('starts one run for concurrent calls', async () => {
    const seller = await createVcardSender();
    const contact = await seller.addContact();

    const results = await Promise.allSettled([
      seller.startRun(),
      seller.startRun(),
      seller.startRun(),
    ]);
    await seller.waitForRun();

    expect(results.map(result => result.status).sort()).toEqual([
      'fulfilled',
      'rejected',
      'rejected',
    ]);
    expect(await countAttempts(contact)).toEqual([1]);
  });

  it('accepts a repeated request without sending again', async () => {
    const seller = await createVcardSender();
    const contact = await seller.addContact();
    const runId = randomUUID();
    await seller.startRun({runId});

    await seller.startRun({runId});
    await seller.waitForRun();

    expect(await countAttempts(contact)).toEqual([1]);
  });
});

describe('recipients', () => {
  describe('among opted-out, excluded, unreachable, absorbed and foreign contacts', () => {
    let seller: VcardSender;
    let recipient: TestContact;
    let otherContacts: TestContact[];
    let run: VcardRun;

    beforeAll(async () => {
      seller = await createVcardSender();
      recipient = await seller.addContact();
      otherContacts = await Promise.all([
        seller.addContact(),
        seller.addContact({isOptedOut: true}),
        seller.addContact({emails: []}),
        seller.addContact({emails: [buildTestEmail('ana@')]}),
        seller.addContact({emails: ['malformed' as never]}),
        seller.addContact({mergedFrom: ['excluded-then-absorbed']}),
        seller.addContact({mergedIntoId: recipient.id}),
        seller.addContact({ownerId: randomUUID()}),
      ]);

      await seller.startRun({excludedContactIds: [otherContacts[0].id, 'excluded-then-absorbed']});
      run = await seller.waitForRun();
    });

    it('emails the eligible contact only', async () => {
      expect(await countAttempts(recipient, ...otherContacts)).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0]);
    });

    it('counts all but the absorbed and foreign ones as skipped', () => {
      expect(run).toMatchObject({contactCount: 7, sentCount: 1, skippedCount: 6});
    });

    it('writes a history item for the recipient only', async () => {
      expect(await readServerDocuments('history', seller.userId)).toMatchObject([
        {type: 'vcard', contactId: recipient.id},
      ]);
    });
  });

  it('emails a contact that absorbed another before the run', async () => {
    const seller = await createVcardSender();
    const absorbed = await seller.addContact();
    const survivor = await seller.addContact({
      mergedFrom: [absorbed.id],
      emails: [buildTestEmail(absorbed.address)],
    });
    await writeServerDocument('contacts', absorbed.id, {mergedIntoId: survivor.id});

    await seller.startRun();

    expect(await seller.waitForRun()).toMatchObject({sentCount: 1});
  });

  it('sends to the best address only', async () => {
    const seller = await createVcardSender();
    const emails = [buildTestEmail(createUniqueAddress()), buildTestEmail(createUniqueAddress())];
    const {address} = emails[1];
    await seller.addContact({emails});
    await writeServerDocument('emailScores', getEmailScoreId(seller.userId, address), {
      ownerId: seller.userId,
      address,
      sendCount: 2,
      bounced: false,
    });

    await seller.startRun();
    await seller.waitForRun();

    expect(await countAttempts(...emails)).toEqual([0, 1]);
    expect(await readServerDocuments('emailScores', seller.userId)).toMatchObject([{sendCount: 3}]);
  });
});

describe('SMTP failures', () => {
  describe('when the only address is refused', () => {
    let seller: VcardSender;
    let contact: TestContact;
    let run: VcardRun;

    beforeAll(async () => {
      seller = await createVcardSender();
      contact = await seller.addContact();
      await scriptSmtpReplies(contact.address, [UNKNOWN_MAILBOX]);

      await seller.startRun();
      run = await seller.waitForRun();
    });

    it('counts it as failed', () => {
      expect(run).toMatchObject({attemptedCount: 1, sentCount: 0});
    });

    it('marks it bounced', async () => {
      expect(await readServerDocuments('emailScores', seller.userId)).toMatchObject([
        {address: contact.address, bounced: true},
      ]);
    });

    it('writes no history item', async () => {
      expect(await readServerDocuments('history', seller.userId)).toEqual([]);
    });

    it('does not count the run towards the 24-hour limit', async () => {
      expect(await readServerDocument('users', seller.userId)).toMatchObject({
        lastVcardRunAt: null,
      });
    });
  });

  it('retries a temporary failure', async () => {
    const seller = await createVcardSender();
    const {address} = await seller.addContact();
    await scriptSmtpReplies(address, [
      {action: 'refuseRecipient', code: 451, text: '4.3.0 Try later'},
    ]);

    await seller.startRun();

    expect(await seller.waitForRun()).toMatchObject({attemptedCount: 1, sentCount: 1});
    expect(await listMessages(address)).toHaveLength(1);
  });

  it('neither resends nor lifts the limit when SMTP may have accepted the email', async () => {
    const seller = await createVcardSender();
    const contact = await seller.addContact();
    await scriptSmtpReplies(contact.address, [{action: 'dropAfterMessage'}]);

    await seller.startRun();

    expect(await seller.waitForRun()).toMatchObject({attemptedCount: 1, sentCount: 0});
    expect(await countAttempts(contact)).toEqual([1]);
    await expect(seller.startRun()).rejects.toMatchObject({details: {reason: 'vcardRunTooSoon'}});
  });
});

describe('an interrupted run', () => {
  /** Stores the state that a worker leaves when it crashes after claiming the first contact. */
  async function createInterruptedRun(contactCount: number) {
    const seller = await createVcardSender();
    const {userId} = seller;
    const contacts = await Promise.all(
      Array.from({length: contactCount}, () => seller.addContact()),
    );
    // fetch creates its arrays outside Jest's realm, and the SDK refuses to write those.
    const sender = JSON.parse(JSON.stringify(await readServerDocument('users', userId)));
    await writeServerDocument('vcardRuns', userId, {
      ownerId: userId,
      runId: 'run',
      sender,
      excludedContactIds: [],
    });
    await writeServerDocument('bounceTokens', randomUUID(), {
      ownerId: userId,
      address: contacts[0].address,
    });
    const vcardRun: VcardRun = {
      id: 'run',
      contactCount,
      attemptedCount: 1,
      skippedCount: 0,
      sentCount: 0,
      undeliveredCount: 0,
      lastContactId: contacts[0].id,
      isFinished: false,
      updatedAt: Date.now() - 3_600_000,
    };
    await writeServerDocument('users', userId, {vcardRun, lastVcardRunAt: vcardRun.updatedAt});
    return {seller, contacts};
  }

  it('continues after the last claimed contact when a phone syncs', async () => {
    const {seller, contacts} = await createInterruptedRun(3);

    await createTestClient(seller.account);

    expect(await seller.waitForRun()).toMatchObject({attemptedCount: 3, sentCount: 2});
    expect(await countAttempts(...contacts)).toEqual([0, 1, 1]);
  });

  it('emails nobody twice when several workers run at once', async () => {
    const {seller, contacts} = await createInterruptedRun(46);
    const task = {ownerId: seller.userId, runId: 'run'};

    await Promise.all([1, 2, 3].map(() => writeServerDocument('vcardTasks', randomUUID(), task)));

    expect(await seller.waitForRun()).toMatchObject({attemptedCount: 46, sentCount: 45});
    expect(await countAttempts(...contacts)).toEqual([0, ...Array(45).fill(1)]);
  });

  it('skips a contact that has absorbed an emailed one during the run', async () => {
    const {seller, contacts} = await createInterruptedRun(2);
    const [absorbed, survivor] = contacts;
    await writeServerDocument('contacts', absorbed.id, {mergedIntoId: survivor.id});
    await writeServerDocument('contacts', survivor.id, {
      mergedFrom: [absorbed.id],
      emails: [buildTestEmail(absorbed.address)],
    });

    await resumeVcardRun(seller.firebase);

    expect(await seller.waitForRun()).toMatchObject({sentCount: 0, skippedCount: 1});
  });

  it('ignores a contact that was added after the confirmation', async () => {
    const {seller} = await createInterruptedRun(2);
    const lateContact = await seller.addContact();

    await resumeVcardRun(seller.firebase);

    expect(await seller.waitForRun()).toMatchObject({sentCount: 1, skippedCount: 0});
    expect(await countAttempts(lateContact)).toEqual([0]);
  });
});
