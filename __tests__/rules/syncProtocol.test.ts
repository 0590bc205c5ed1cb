import {randomUUID} from 'node:crypto';
import {
  arrayRemove,
  arrayUnion,
  doc,
  getDocFromServer,
  setDoc,
  writeBatch,
} from 'firebase/firestore';
import {MAX_BATCH_WRITE_COUNT} from '../../src/sync/selectBatch';
import {buildDocument, buildPatch, buildTombstone, CLIENT_COLLECTIONS} from './support/documents';
import {
  ASSIGNED,
  canRead,
  canSet,
  canUpload,
  COMPANY_ID,
  createPath,
  getClient,
  isAllowed,
  seedDocument,
  seedDocuments,
  seedUser,
} from './support/rulesEnvironment';

const DELETABLE_COLLECTIONS = CLIENT_COLLECTIONS.filter(name => name !== 'users');

describe.each(DELETABLE_COLLECTIONS)('a tombstone in %s', name => {
  it('can be written for a document that never reached the server, and repeated', async () => {
    const documentPath = createPath(name);

    expect(await canSet('owner', documentPath, buildTombstone('owner'))).toBe(true);
    expect(await canSet('owner', documentPath, buildTombstone('owner'))).toBe(true);
  });

  it('cannot be replaced by a document', async () => {
    const documentPath = createPath(name);
    await setDoc(doc(getClient('owner'), documentPath), buildTombstone('owner'));

    expect(await canSet('owner', documentPath, buildDocument(name, 'owner'))).toBe(false);
  });
});

describe('an upload batch', () => {
  it('stays within the look-up limit at its maximum size', async () => {
    const client = getClient('owner');
    const batch = writeBatch(client);
    for (let index = 0; index < MAX_BATCH_WRITE_COUNT; index++) {
      const name = DELETABLE_COLLECTIONS[index % DELETABLE_COLLECTIONS.length];
      const overrides = {contacts: ASSIGNED, lists: ASSIGNED, history: {contactId: randomUUID()}}[
        name as string
      ];
      batch.set(doc(client, createPath(name)), buildDocument(name, 'owner', overrides));
    }
    batch.set(doc(client, createPath('users/owner/installs')), {
      firstSequence: 1,
      lastSequence: MAX_BATCH_WRITE_COUNT,
    });

    expect(await isAllowed(batch.commit())).toBe(true);
  });

  it('can remove from and add to one array', async () => {
    const client = getClient('owner');
    const reference = doc(client, await seedDocument('lists', 'owner', {memberIds: ['contact-1']}));
    const batch = writeBatch(client)
      .update(reference, buildPatch({memberIds: arrayRemove('contact-1')}))
      .update(reference, buildPatch({memberIds: arrayUnion('contact-2')}));

    expect(await isAllowed(batch.commit())).toBe(true);
  });

  it.each([
    [{firstSequence: 6, lastSequence: 9}, true],
    [{firstSequence: 3, lastSequence: 5}, false],
    [{firstSequence: 5, lastSequence: 9}, false],
    [{firstSequence: 7, lastSequence: 6}, false],
    [{firstSequence: 6, lastSequence: 9, note: 'unknown field'}, false],
  ])('after sequence 5 may store %j: %s', async (range, expected) => {
    const documentPath = createPath('users/owner/installs');
    await seedDocuments({[documentPath]: {firstSequence: 3, lastSequence: 5}});

    expect(await canSet('owner', documentPath, range)).toBe(expected);
  });
});

describe('a missing document', () => {
  it.each([
    ['owner', 'contacts', true],
    ['owner', 'users/owner/installs', true],
    ['owner', 'emailScores', false],
    ['owner', 'users', false],
    ['signedOut', 'contacts', false],
  ])('can be read by %s in %s: %s', async (actor, collectionPath, expected) => {
    expect(await canRead(actor, createPath(collectionPath))).toBe(expected);
  });

  it('in users does not block the uploads of a new account', async () => {
    expect(await canUpload(randomUUID(), 'contacts')).toBe(true);
  });
});

describe('a deleted account', () => {
  let userId: string;
  beforeAll(async () => {
    userId = await seedUser({deletedAt: Date.UTC(2026, 0, 5)});
  });

  it.each(CLIENT_COLLECTIONS)('cannot upload to %s', async name => {
    expect(await canUpload(userId, name)).toBe(false);
  });

  it('cannot upload a tombstone', async () => {
    expect(await canSet(userId, createPath('notes'), buildTombstone(userId))).toBe(false);
  });

  it('cannot store an install document', async () => {
    expect(
      await canSet(userId, createPath(`users/${userId}/installs`), {
        firstSequence: 1,
        lastSequence: 1,
      }),
    ).toBe(false);
  });
});

describe.each([
  {authTime: 1_999, expected: false},
  {authTime: 2_000, expected: true},
])('with sessionsValidAfter 2000, a token with auth_time $authTime', ({authTime, expected}) => {
  let userId: string;
  beforeAll(async () => {
    userId = await seedUser({sessionsValidAfter: 2_000, companyId: COMPANY_ID, role: 'employee'});
  });

  function getReference(documentPath: string) {
    return doc(getClient(userId, authTime), documentPath);
  }

  it(`can read the user's documents: ${expected}`, async () => {
    const reference = getReference(await seedDocument('notes', userId));

    expect(await isAllowed(getDocFromServer(reference))).toBe(expected);
  });

  it(`can read company contacts: ${expected}`, async () => {
    const reference = getReference(await seedDocument('contacts', 'owner', ASSIGNED));

    expect(await isAllowed(getDocFromServer(reference))).toBe(expected);
  });

  it(`can write: ${expected}`, async () => {
    const reference = getReference(createPath('notes'));

    expect(await isAllowed(setDoc(reference, buildDocument('notes', userId)))).toBe(expected);
  });
});
