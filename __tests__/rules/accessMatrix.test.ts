import {type Audience, COLLECTION_NAMES, type CollectionName} from '@pitchfolio/domain';
import {
  collection,
  deleteDoc,
  doc,
  getDocsFromServer,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';
import {buildDocument, buildPatch, buildTombstone} from './support/documents';
import {
  ACTORS,
  ASSIGNED,
  canRead,
  canSet,
  COMPANY_ID,
  createPath,
  getClient,
  isAllowed,
  seedDocuments,
} from './support/rulesEnvironment';

/** `delete` writes a tombstone. `erase` removes the document itself, which no client may do. */
type Operation = 'read' | 'list' | 'create' | 'update' | 'delete' | 'erase';

interface Target {
  title: string;
  collectionPath: string;
  /** Defaults to a new document for each actor. */
  existingId?: string;
  /** A valid document of the user `owner`. */
  fields: object;
  listFilter: Record<string, unknown>;
  /** Defaults to `syncedAt` alone. */
  patch?: object;
  /** An actor who is not listed is allowed nothing. */
  expectedAccess: Record<string, Operation[]>;
}

const READ: Operation[] = ['read', 'list'];
const FULL: Operation[] = ['read', 'list', 'create', 'update', 'delete'];
const MEMBERS_READ = {admin: READ, employee: READ, partner: READ};

const ACCESS_BY_AUDIENCE: Record<Audience, Target['expectedAccess']> = {
  personal: {owner: FULL},
  employees: {owner: FULL, admin: READ, employee: READ},
  partners: {owner: FULL, admin: READ, partner: READ},
  all: {owner: FULL, ...MEMBERS_READ},
};
const AUDIENCES = Object.keys(ACCESS_BY_AUDIENCE) as Audience[];

function getPublication(audience: Audience) {
  return {audience, companyId: audience === 'personal' ? null : COMPANY_ID};
}

function buildPrivateTarget(name: CollectionName): Target {
  return {
    title: `private ${name}`,
    collectionPath: name,
    fields: buildDocument(name, 'owner'),
    listFilter: {ownerId: 'owner'},
    expectedAccess: {owner: FULL},
  };
}

function buildAssignedTarget(name: CollectionName): Target {
  return {
    title: `assigned ${name}`,
    collectionPath: name,
    fields: buildDocument(name, 'owner', ASSIGNED),
    listFilter: ASSIGNED,
    expectedAccess: {owner: FULL, ...MEMBERS_READ},
  };
}

function buildPlaybookTargets(audience: Audience): Target[] {
  const ownerFilter = audience === 'personal' ? {ownerId: 'owner'} : {};
  const expectedAccess = ACCESS_BY_AUDIENCE[audience];
  return [
    {
      title: `playbooks with audience ${audience}`,
      collectionPath: 'playbooks',
      fields: buildDocument('playbooks', 'owner', getPublication(audience)),
      listFilter: {...getPublication(audience), ...ownerFilter},
      expectedAccess,
    },
    {
      title: `playbookItems with audience ${audience}`,
      collectionPath: 'playbookItems',
      fields: buildDocument('playbookItems', 'owner', {playbookId: audience}),
      listFilter: {playbookId: audience, ...ownerFilter},
      expectedAccess,
    },
  ];
}

function buildServerTarget(name: string): Target {
  const fields = {ownerId: 'owner'};
  return {title: name, collectionPath: name, fields, listFilter: fields, expectedAccess: {}};
}

const PRIVATE_COLLECTIONS: CollectionName[] = [
  'contacts',
  'lists',
  'history',
  'notes',
  'actions',
  'followUps',
  'merges',
  'shares',
];
const SERVER_COLLECTIONS = [
  'accountDeletions',
  'bounceTokens',
  'companyDepartures',
  'rateLimits',
  'signInChallenges',
  'vcardRuns',
  'vcardTasks',
];

const TARGETS: Target[] = [
  {
    ...buildPrivateTarget('users'),
    existingId: 'owner',
    expectedAccess: {owner: ['read', 'list', 'update']},
  },
  {
    title: 'installs',
    collectionPath: 'users/owner/installs',
    fields: {firstSequence: 1, lastSequence: 2},
    listFilter: {},
    patch: {firstSequence: 3, lastSequence: 3},
    expectedAccess: {owner: ['read', 'create', 'update']},
  },
  ...PRIVATE_COLLECTIONS.map(buildPrivateTarget),
  buildAssignedTarget('contacts'),
  buildAssignedTarget('lists'),
  ...AUDIENCES.flatMap(buildPlaybookTargets),
  {...buildPrivateTarget('emailScores'), expectedAccess: {owner: READ}},
  {
    title: 'companies',
    collectionPath: 'companies',
    existingId: COMPANY_ID,
    fields: {name: 'Brightline', departingMemberIds: []},
    listFilter: {name: 'Brightline'},
    expectedAccess: {owner: ['read'], admin: ['read']},
  },
  {
    title: 'members',
    collectionPath: `companies/${COMPANY_ID}/members`,
    fields: {
      name: 'Alex Moreno',
      email: 'alex@brightline.example',
      role: 'admin',
      companyName: 'Brightline',
    },
    listFilter: {},
    expectedAccess: {owner: READ, ...MEMBERS_READ},
  },
  ...SERVER_COLLECTIONS.map(buildServerTarget),
];

async function listAllowedOperations(actor: string, target: Target, documentPath: string) {
  const client = getClient(actor);
  const reference = doc(client, documentPath);
  const constraints = Object.entries(target.listFilter).map(([field, value]) =>
    where(field, '==', value),
  );
  const results: Record<Operation, boolean> = {
    read: await canRead(actor, documentPath),
    list: await isAllowed(
      getDocsFromServer(query(collection(client, target.collectionPath), ...constraints)),
    ),
    create: await canSet(actor, createPath(target.collectionPath), target.fields),
    update: await isAllowed(updateDoc(reference, target.patch ?? buildPatch({}))),
    delete: await canSet(actor, documentPath, buildTombstone('owner')),
    erase: await isAllowed(deleteDoc(reference)),
  };
  return Object.keys(results).filter(operation => results[operation as Operation]);
}

beforeAll(() =>
  seedDocuments(
    Object.fromEntries(
      AUDIENCES.map(audience => [
        `playbooks/${audience}`,
        buildDocument('playbooks', 'owner', getPublication(audience)),
      ]),
    ),
  ),
);

describe.each(TARGETS)('$title', target => {
  const {collectionPath, existingId} = target;
  const cases = ACTORS.map(actor => ({
    actor,
    documentPath: existingId ? `${collectionPath}/${existingId}` : createPath(collectionPath),
    expectedOperations: target.expectedAccess[actor] ?? [],
  }));

  beforeAll(async () => {
    if (!existingId) {
      await seedDocuments(
        Object.fromEntries(cases.map(({documentPath}) => [documentPath, target.fields])),
      );
    }
  });

  it.each(cases)(
    'allows $actor $expectedOperations',
    async ({actor, documentPath, expectedOperations}) => {
      expect(await listAllowedOperations(actor, target, documentPath)).toEqual(expectedOperations);
    },
  );
});

describe.each(COLLECTION_NAMES)('all %s', name => {
  it('are covered by the matrix', () => {
    expect(TARGETS.map(target => target.collectionPath)).toContain(name);
  });

  it('cannot be listed without a filter', async () => {
    expect(await isAllowed(getDocsFromServer(collection(getClient('admin'), name)))).toBe(false);
  });
});
