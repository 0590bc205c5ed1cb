import {randomUUID} from 'node:crypto';
import {
  type CollectionName,
  actionSchema,
  followUpSchema,
  historyTypeSchema,
  itemKindSchema,
  MAX_EMAIL_ADDRESS_LENGTH,
  MAX_EMAIL_COUNT,
  MAX_LIST_MEMBER_COUNT,
  MAX_LIST_NAME_LENGTH,
  MAX_MESSAGE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PHONE_COUNT,
  MAX_SUBJECT_LENGTH,
  MAX_SUMMARY_LENGTH,
  MAX_URL_LENGTH,
  mergeSchema,
} from '@pitchfolio/domain';
import {deleteField, GeoPoint, Timestamp} from 'firebase/firestore';
import {
  buildDocument,
  buildTombstone,
  CLIENT_COLLECTIONS,
  getClientFields,
} from './support/documents';
import {
  canPatch,
  canSet,
  canUpload,
  COMPANY_ID,
  OTHER_COMPANY_ID,
  seedDocument,
} from './support/rulesEnvironment';

const VALUE_OF_UNUSED_TYPE = new GeoPoint(0, 0);

describe.each(CLIENT_COLLECTIONS)('an upload to %s', name => {
  it.each([
    ['an unknown field', {isPremium: true}],
    ['a forged ownerId', {ownerId: 'partner'}],
    ['a forged syncedAt', {syncedAt: Timestamp.fromMillis(0)}],
    ['a tombstone flag beside content', {isDeleted: true}],
  ])('is denied with %s', async (_description, overrides) => {
    expect(await canUpload('employee', name, overrides)).toBe(false);
  });

  it('is denied with a value of the wrong type in any field', async () => {
    const uncheckedFields = [];
    for (const field of Object.keys(getClientFields(name))) {
      if (await canUpload('employee', name, {[field]: VALUE_OF_UNUSED_TYPE})) {
        uncheckedFields.push(field);
      }
    }

    expect(uncheckedFields).toEqual([]);
  });
});

describe.each(CLIENT_COLLECTIONS.filter(name => name !== 'users'))('ownerId of %s', name => {
  let documentPath: string;
  beforeAll(async () => {
    documentPath = await seedDocument(name, 'employee');
  });

  it('cannot be changed by the owner', async () => {
    expect(await canPatch('employee', documentPath, {ownerId: 'admin'})).toBe(false);
  });

  it('cannot be claimed by a patch', async () => {
    expect(await canPatch('admin', documentPath, {ownerId: 'admin'})).toBe(false);
  });

  it('cannot be claimed by a tombstone', async () => {
    expect(await canSet('admin', documentPath, buildTombstone('admin'))).toBe(false);
  });
});

describe('size limits', () => {
  it.each<[CollectionName, string, number]>([
    ['users', 'name', MAX_NAME_LENGTH],
    ['users', 'website', MAX_URL_LENGTH],
    ['contacts', 'firstName', MAX_NAME_LENGTH],
    ['contacts', 'org', MAX_NAME_LENGTH],
    ['lists', 'name', MAX_LIST_NAME_LENGTH],
    ['playbooks', 'name', MAX_NAME_LENGTH],
    ['playbookItems', 'subject', MAX_SUBJECT_LENGTH],
    ['playbookItems', 'body', MAX_MESSAGE_LENGTH],
    ['playbookItems', 'mediaUrl', MAX_URL_LENGTH],
    ['shares', 'address', MAX_EMAIL_ADDRESS_LENGTH],
    ['shares', 'finalText', MAX_MESSAGE_LENGTH],
    ['history', 'summary', MAX_SUMMARY_LENGTH],
    ['history', 'detail', MAX_NOTE_LENGTH],
    ['notes', 'body', MAX_NOTE_LENGTH],
    ['actions', 'title', MAX_NAME_LENGTH],
    ['followUps', 'note', MAX_MESSAGE_LENGTH],
  ])('limits %s.%s to %i characters', async (name, field, maxLength) => {
    expect(await canUpload('employee', name, {[field]: 'é'.repeat(maxLength)})).toBe(true);
    expect(await canUpload('employee', name, {[field]: 'é'.repeat(maxLength + 1)})).toBe(false);
  });

  it.each<[CollectionName, string, number]>([
    ['users', 'phones', MAX_PHONE_COUNT],
    ['contacts', 'phones', MAX_PHONE_COUNT],
    ['contacts', 'emails', MAX_EMAIL_COUNT],
    ['lists', 'memberIds', MAX_LIST_MEMBER_COUNT],
  ])('limits %s.%s to %i elements', async (name, field, maxCount) => {
    expect(await canUpload('employee', name, {[field]: Array(maxCount).fill('a')})).toBe(true);
    expect(await canUpload('employee', name, {[field]: Array(maxCount + 1).fill('a')})).toBe(false);
  });
});

describe('enumerations', () => {
  it.each<[CollectionName, string, string[]]>([
    ['history', 'type', historyTypeSchema.options],
    ['playbookItems', 'kind', itemKindSchema.options],
    ['actions', 'direction', actionSchema.shape.direction.options],
    ['actions', 'state', actionSchema.shape.state.options],
    ['followUps', 'state', followUpSchema.shape.state.options],
    ['merges', 'reason', mergeSchema.shape.reason.options],
  ])('limits %s.%s to the values of its schema', async (name, field, expectedValues) => {
    const acceptedValues = [];
    for (const value of [...expectedValues, 'unknown']) {
      if (await canUpload('employee', name, {[field]: value})) {
        acceptedValues.push(value);
      }
    }

    expect(acceptedValues).toEqual(expectedValues);
  });
});

describe('server fields of users', () => {
  const FORGED_FIELDS = [
    {companyId: OTHER_COMPANY_ID},
    {role: 'admin'},
    {lastVcardRunAt: 0},
    {vcardRun: null},
    {sessionsValidAfter: 0},
    {deletedAt: null},
  ];

  it('lets a user create their document without them', async () => {
    const userId = randomUUID();

    expect(await canSet(userId, `users/${userId}`, buildDocument('users', userId))).toBe(true);
  });

  it.each(FORGED_FIELDS)('denies creating the document with %j', async fields => {
    const userId = randomUUID();

    expect(await canSet(userId, `users/${userId}`, buildDocument('users', userId, fields))).toBe(
      false,
    );
  });

  it.each(FORGED_FIELDS)('denies the patch %j', async fields => {
    expect(await canPatch('employee', 'users/employee', fields)).toBe(false);
  });

  it('denies deleting companyId, which would bypass leaveCompany', async () => {
    expect(await canPatch('employee', 'users/employee', {companyId: deleteField()})).toBe(false);
  });

  it('denies replacing the document with one that lacks them', async () => {
    expect(await canSet('employee', 'users/employee', buildDocument('users', 'employee'))).toBe(
      false,
    );
  });

  it("denies an admin setting a member's role directly", async () => {
    expect(await canPatch('admin', 'users/employee', {role: 'partner'})).toBe(false);
  });

  it('denies a user adding themselves to the members of a company', async () => {
    const documentPath = `companies/${COMPANY_ID}/members/formerMember`;

    expect(await canSet('formerMember', documentPath, {role: 'admin'})).toBe(false);
  });
});

describe('emailScores', () => {
  it.each([{bounced: false}, {sendCount: 5}])('denies its owner the patch %j', async fields => {
    const documentPath = await seedDocument('emailScores', 'employee');

    expect(await canPatch('employee', documentPath, fields)).toBe(false);
  });
});
