import {randomUUID} from 'node:crypto';
import {doc, getDocFromServer} from 'firebase/firestore';
import {Timestamp} from 'firebase/firestore/lite';
import {getFunctionUrl} from '../../dev/ports';
import {hashText} from '../../functions/src/common/hashText';
import {
  confirmEmail,
  isEmailConfirmed,
  requestSignInLink,
  resetPassword,
  signInWithEmailCredential,
  signInWithPassword,
} from '../../src/api/auth';
import {callFunction} from '../../src/api/callFunction';
import type {FirebaseClient} from '../../src/api/firebaseClient';
import {connectClient} from '../support/accountSessions';
import {createUniqueAddress, listMessages, scriptSmtpReplies} from '../support/mailbox';
import {
  createTestAccount,
  readServerDocument,
  type TestAccount,
  writeServerDocument,
} from '../support/server';
import {buildWrongCode, readSignInMail} from '../support/signInMail';

/** Requests a link from a signed-out client. */
async function requestChallenge(email = createUniqueAddress()) {
  const firebase = await connectClient();
  const response = await requestSignInLink(firebase, {email, purpose: 'signIn'});
  return {firebase, email, response, ...(await readSignInMail(email))};
}

function buildRefusal(reason: string) {
  return {details: {reason}};
}

describe('requestSignInLink', () => {
  it('stores only hashes, for 15 minutes', async () => {
    const requestedAt = Date.now();
    const {email} = await requestChallenge();

    const challenge = await readServerDocument('signInChallenges', hashText(email));

    const hash = expect.stringMatching(/^[0-9a-f]{64}$/);
    expect(challenge).toEqual({
      tokenHash: hash,
      codeHash: hash,
      guessCount: 0,
      expiresAt: expect.any(Timestamp),
    });
    expect(challenge!.expiresAt.toMillis() - 900_000).toBeGreaterThanOrEqual(requestedAt);
    expect(challenge!.expiresAt.toMillis() - 900_000).toBeLessThanOrEqual(Date.now());
  });

  it('answers alike for a known and an unknown address', async () => {
    const known = await requestChallenge((await createTestAccount()).email);
    const unknown = await requestChallenge();

    expect([known.response, unknown.response]).toEqual([null, null]);
  });

  it('sends five emails an hour to one address, in any letter case', async () => {
    const {firebase, email} = await requestChallenge();
    for (let requestCount = 1; requestCount < 5; requestCount++) {
      await requestSignInLink(firebase, {email, purpose: 'signIn'});
    }

    await expect(
      requestSignInLink(firebase, {email: email.toUpperCase(), purpose: 'signIn'}),
    ).rejects.toMatchObject(buildRefusal('rateLimited'));
    expect(await listMessages(email)).toHaveLength(5);
  });

  it('sends again once the hour has passed', async () => {
    const email = createUniqueAddress();
    await writeServerDocument('rateLimits', `signInLinkByAddress-${hashText(email)}`, {
      count: 5,
      expiresAt: Timestamp.now(),
    });

    await requestChallenge(email);

    expect(await listMessages(email)).toHaveLength(1);
  });

  it('limits the caller that the front end appended to X-Forwarded-For', async () => {
    const caller = randomUUID();
    await writeServerDocument('rateLimits', `signInLinkByIp-${hashText(caller)}`, {
      count: 100,
      expiresAt: Timestamp.fromMillis(Date.now() + 3_600_000),
    });

    const response = await fetch(getFunctionUrl('requestSignInLink'), {
      method: 'POST',
      headers: {'content-type': 'application/json', 'x-forwarded-for': `forged, ${caller}`},
      body: JSON.stringify({data: {email: createUniqueAddress(), purpose: 'signIn'}}),
    });

    expect(response.status).toBe(429);
  });

  it('reports an email that SMTP refuses', async () => {
    const email = createUniqueAddress();
    await scriptSmtpReplies(email, [
      {action: 'refuseRecipient', code: 550, text: '5.1.1 No such user'},
    ]);

    await expect(requestChallenge(email)).rejects.toMatchObject(buildRefusal('emailNotSent'));
  });
});

describe('signInPage', () => {
  it('offers to open the app and redeems nothing', async () => {
    const {firebase, email, token, pageUrl} = await requestChallenge();

    const page = await (await fetch(pageUrl)).text();
    await signInWithEmailCredential(firebase, {email, token});

    expect(page).toContain('<a href="pitchfolio://sign-in">Open Pitchfolio</a>');
    expect(firebase.auth.currentUser?.email).toBe(email);
  });
});

describe('mintToken', () => {
  it('creates a confirmed account for a new address', async () => {
    const {firebase, email, code} = await requestChallenge();

    await signInWithEmailCredential(firebase, {email, code});

    expect(firebase.auth.currentUser).toMatchObject({email, emailVerified: true});
  });

  it('signs in to a confirmed account and keeps its password', async () => {
    const account = await createTestAccount();
    const {firebase, email, token} = await requestChallenge(account.email);

    await signInWithEmailCredential(firebase, {email, token});

    expect(firebase.auth.currentUser?.uid).toBe(account.userId);
    await expect(signInWithPassword(firebase, account)).resolves.toBeUndefined();
  });

  it('redeems a challenge once when its link and code arrive together', async () => {
    const {firebase, email, token, code} = await requestChallenge();

    const results = await Promise.allSettled(
      [
        {email, token},
        {email, code},
      ].map(credential => callFunction(firebase, 'mintToken', credential)),
    );

    expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it.each([
    ['token', 'linkExpired'],
    ['code', 'codeExpired'],
  ] as const)('refuses an expired %s', async (field, reason) => {
    const {firebase, email, ...mail} = await requestChallenge();
    await writeServerDocument('signInChallenges', hashText(email), {expiresAt: Timestamp.now()});

    const call = callFunction(firebase, 'mintToken', {email, [field]: mail[field]});

    await expect(call).rejects.toMatchObject(buildRefusal(reason));
  });

  it("refuses one address's token for another address", async () => {
    const {firebase, token} = await requestChallenge();
    const {email} = await requestChallenge();

    await expect(signInWithEmailCredential(firebase, {email, token})).rejects.toMatchObject(
      buildRefusal('linkExpired'),
    );
  });

  it('disables the code but not the link after five wrong guesses', async () => {
    const {firebase, email, token, code} = await requestChallenge();
    for (let guessCount = 0; guessCount < 5; guessCount++) {
      await expect(
        signInWithEmailCredential(firebase, {email, code: buildWrongCode(code)}),
      ).rejects.toMatchObject(buildRefusal('wrongCode'));
    }

    await expect(signInWithEmailCredential(firebase, {email, code})).rejects.toMatchObject(
      buildRefusal('tooManyGuesses'),
    );
    await expect(signInWithEmailCredential(firebase, {email, token})).resolves.toEqual({
      isPasswordRemoved: false,
    });
  });

  describe('for the signed-out owner of an unconfirmed account', () => {
    let account: TestAccount;
    let earlierClient: FirebaseClient;
    let newClient: FirebaseClient;
    let result: object;

    beforeAll(async () => {
      account = await createTestAccount({isEmailConfirmed: false});
      earlierClient = await connectClient(account);
      const {firebase, email, token} = await requestChallenge(account.email);
      newClient = firebase;

      result = await signInWithEmailCredential(newClient, {email, token});
    });

    function readProfile(client: FirebaseClient) {
      return getDocFromServer(doc(client.firestore, 'users', account.userId));
    }

    it('keeps the data', async () => {
      expect((await readProfile(newClient)).get('name')).toBe('Alex Moreno');
    });

    it('ends earlier sessions', async () => {
      await expect(readProfile(earlierClient)).rejects.toMatchObject({code: 'permission-denied'});
      await expect(callFunction(earlierClient, 'deleteAccount', {})).rejects.toMatchObject({
        code: 'functions/unauthenticated',
      });
    });

    it('removes the password', async () => {
      expect(result).toEqual({isPasswordRemoved: true});
      await expect(signInWithPassword(earlierClient, account)).rejects.toMatchObject({
        code: 'auth/wrong-password',
      });
    });
  });

  it('keeps the password of an unconfirmed account for its signed-in caller', async () => {
    const account = await createTestAccount({isEmailConfirmed: false});
    const firebase = await connectClient(account);
    const {email, code} = await requestChallenge(account.email);

    await signInWithEmailCredential(firebase, {email, code});

    await expect(signInWithPassword(firebase, account)).resolves.toBeUndefined();
  });
});

describe('confirmEmail', () => {
  it('confirms the address and keeps the password', async () => {
    const account = await createTestAccount({isEmailConfirmed: false});
    const firebase = await connectClient(account);
    const {email, code} = await requestChallenge(account.email);

    await confirmEmail(firebase, {email, code});

    expect(isEmailConfirmed(firebase)).toBe(true);
    await expect(signInWithPassword(firebase, account)).resolves.toBeUndefined();
  });

  it('refuses the code of another address', async () => {
    const firebase = await connectClient(await createTestAccount({isEmailConfirmed: false}));
    const {email, code} = await requestChallenge();

    await expect(confirmEmail(firebase, {email, code})).rejects.toMatchObject({
      code: 'functions/permission-denied',
    });
  });
});

describe('resetPassword', () => {
  describe('with the right code', () => {
    let account: TestAccount;
    let earlierClient: FirebaseClient;
    let newClient: FirebaseClient;

    beforeAll(async () => {
      account = await createTestAccount();
      earlierClient = await connectClient(account);
      const {firebase, email, code} = await requestChallenge(account.email);
      newClient = firebase;

      await resetPassword(newClient, {credential: {email, code}, password: 'a new password'});
    });

    it('replaces the password', async () => {
      expect(newClient.auth.currentUser?.uid).toBe(account.userId);
      await expect(signInWithPassword(earlierClient, account)).rejects.toMatchObject({
        code: 'auth/wrong-password',
      });
    });

    it('ends earlier sessions', async () => {
      await expect(callFunction(earlierClient, 'deleteAccount', {})).rejects.toMatchObject({
        code: 'functions/unauthenticated',
      });
    });
  });

  it('keeps the password after a wrong code', async () => {
    const account = await createTestAccount();
    const {firebase, email, code} = await requestChallenge(account.email);
    const credential = {email, code: buildWrongCode(code)};

    await expect(
      resetPassword(firebase, {credential, password: 'a new password'}),
    ).rejects.toMatchObject(buildRefusal('wrongCode'));
    await expect(signInWithPassword(firebase, account)).resolves.toBeUndefined();
  });

  it('creates no account for an unknown address', async () => {
    const {firebase, email, code} = await requestChallenge();

    await expect(
      resetPassword(firebase, {credential: {email, code}, password: 'a new password'}),
    ).rejects.toMatchObject(buildRefusal('accountNotFound'));
  });
});
