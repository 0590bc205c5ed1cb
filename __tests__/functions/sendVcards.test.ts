import {randomUUID} from 'node:crypto';
import type {Contact, VcardRun} from '@pitchfolio/domain';
import {hashText} from '../../functions/src/common/hashText';
import {resumeVcardRun, startVcardRun} from '../../src/api/vcard';
import {connectClient} from '../support/accountSessions';
import {
  countSmtpAttempts,
  createUniqueAddress,
  listMessages,
  scriptSmtpReplies,
} from '../support/mailbox';
import {
  createTestAccount,
  readServerDocument,
  readServerDocuments,
  type TestAccountOptions,
  writeServerDocument,
} from '../support/server';
import {createTestClient} from '../support/testClient';
import {buildTestDraft, buildTestEmail} from '../support/testContext';
import {waitUntil} from '../support/waitUntil';

const DAY_MS = 86_400_000;
const UNKNOWN_MAILBOX = {action: 'refuseRecipient', code: 550, text: '5.1.1 No such user'} as const;

async function createSeller(options?: TestAccountOptions) {
  const account = await createTestAccount(options);
  const firebase = await connectClient(account);
  const {userId} = account;
  let contactCount = 0;

  /** Contact ids ascend in call order. */
  async function addContact(fields: Partial<Contact> = {}) {
    const id = `${userId}-${String(++contactCount).padStart(3, '0')}`;
    const address = createUniqueAddress();
    await writeServerDocument('contacts', id, {
      ...buildTestDraft({emails: [buildTestEmail(address)], industry: null, isOptedOut: false}),
      ownerId: userId,
      isDirectlyAssigned: false,
      sharedWithCompany: false,
      companyId: null,
      mergedFrom: [],
      mergedIntoId: null,
      mergedDetails: null,
      distinctFromIds: [],
      createdAt: 0,
      updatedAt: 0,
      ...fields,
    });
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

function countAttempts(...contacts: {address: string}[]) {
  return Promise.all(contacts.map(contact => countSmtpAttempts(contact.address)));
}

describe('preconditions', () => {
  it.each<[string, TestAccountOptions]>([
    ['profileIncomplete', {profile: {title: null}}],
    ['senderUnconfirmed', {isEmailConfirmed: false}],
    ['vcardRunTooSoon', {profile: {lastVcardRunAt: Date.now() - DAY_MS + 3_600_000}}],
  ])('refuses with %s', async (reason, options) => {
    const seller = await createSeller(options);

    await expect(seller.startRun()).rejects.toMatchObject({details: {reason}});
  });

  it('allows a run 24 hours after the last one', async () => {
    const seller = await createSeller({profile: {lastVcardRunAt: Date.now() - DAY_MS}});
    await seller.addContact();

    await seller.startRun();

    expect(await seller.waitForRun()).toMatchObject({sentCount: 1});
  });

  it('starts one run for concurrent calls', async () => {
    const seller = await createSeller();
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
    const seller = await createSeller();
    const contact = await seller.addContact();
    const runId = randomUUID();
    await seller.startRun({runId});

    await seller.startRun({runId});
    await seller.waitForRun();

    expect(await countAttempts(contact)).toEqual([1]);
  });

  it('does not count a run that reached nobody towards the limit', async () => {
    const seller = await createSeller();
    await scriptSmtpReplies((await seller.addContact()).address, [UNKNOWN_MAILBOX]);

    await seller.startRun();
    await seller.waitForRun();

    expect(await readServerDocument('users', seller.userId)).toMatchObject({lastVcardRunAt: null});
  });
});

describe('recipients', () => {
  it('skips opted-out, excluded and unreachable contacts, and ignores absorbed and foreign ones', async () => {
    const seller = await createSeller();
    const recipient = await seller.addContact();
    const excluded = await seller.addContact();
    const others = await Promise.all([
      seller.addContact({isOptedOut: true}),
      seller.addContact({emails: []}),
      seller.addContact({emails: [buildTestEmail('ana@')]}),
      seller.addContact({emails: ['malformed' as never]}),
      seller.addContact({mergedFrom: ['excluded-then-absorbed']}),
      seller.addContact({mergedIntoId: recipient.id}),
      seller.addContact({ownerId: randomUUID()}),
    ]);

    await seller.startRun({excludedContactIds: [excluded.id, 'excluded-then-absorbed']});

    expect(await seller.waitForRun()).toMatchObject({
      contactCount: 7,
      sentCount: 1,
      skippedCount: 6,
    });
    expect(await countAttempts(recipient, excluded, ...others)).toEqual([
      1, 0, 0, 0, 0, 0, 0, 0, 0,
    ]);
    expect(await readServerDocuments('history', seller.userId)).toMatchObject([
      {type: 'vcard', contactId: recipient.id},
    ]);
  });

  it('sends to the best address only', async () => {
    const seller = await createSeller();
    const emails = [buildTestEmail(createUniqueAddress()), buildTestEmail(createUniqueAddress())];
    const {address} = emails[1];
    await seller.addContact({emails});
    await writeServerDocument('emailScores', `${seller.userId}_${hashText(address)}`, {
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
  it('counts a refused address as failed and marks it bounced', async () => {
    const seller = await createSeller();
    const {address} = await seller.addContact();
    await scriptSmtpReplies(address, [UNKNOWN_MAILBOX]);

    await seller.startRun();

    expect(await seller.waitForRun()).toMatchObject({attemptedCount: 1, sentCount: 0});
    expect(await readServerDocuments('emailScores', seller.userId)).toMatchObject([
      {address, bounced: true},
    ]);
    expect(await readServerDocuments('history', seller.userId)).toEqual([]);
  });

  it('retries a temporary failure', async () => {
    const seller = await createSeller();
    const {address} = await seller.addContact();
    await scriptSmtpReplies(address, [
      {action: 'refuseRecipient', code: 451, text: '4.3.0 Try later'},
    ]);

    await seller.startRun();

    expect(await seller.waitForRun()).toMatchObject({attemptedCount: 1, sentCount: 1});
    expect(await listMessages(address)).toHaveLength(1);
  });

  it('neither resends nor lifts the limit when SMTP may have accepted the email', async () => {
    const seller = await createSeller();
    const contact = await seller.addContact();
    await scriptSmtpReplies(contact.address, [{action: 'dropAfterMessage'}]);

    await seller.startRun();

    expect(await seller.waitForRun()).toMatchObject({attemptedCount: 1, sentCount: 0});
    expect(await countAttempts(contact)).toEqual([1]);
    await expect(seller.startRun()).rejects.toMatchObject({details: {reason: 'vcardRunTooSoon'}});
  });
});

describe('an interrupted run', () => {
  /** Stores the state that a worker leaves when it dies after claiming the first contact. */
  async function createInterruptedRun(contactCount: number) {
    const seller = await createSeller();
    const {userId} = seller;
    const contacts = await Promise.all(
      Array.from({length: contactCount}, () => seller.addContact()),
    );
    const sender = await readServerDocument('users', userId);
    await writeServerDocument('vcardRuns', userId, {
      ownerId: userId,
      runId: 'run',
      sender,
      excludedContactIds: [],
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

  it('ignores a contact that was added after the confirmation', async () => {
    const {seller} = await createInterruptedRun(2);
    const lateContact = await seller.addContact();

    await resumeVcardRun(seller.firebase);

    expect(await seller.waitForRun()).toMatchObject({sentCount: 1, skippedCount: 0});
    expect(await countAttempts(lateContact)).toEqual([0]);
  });
});
