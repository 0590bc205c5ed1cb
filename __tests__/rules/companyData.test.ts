import {randomUUID} from 'node:crypto';
import path from 'node:path';
import {collection, doc, getDocsFromServer, query, where, writeBatch} from 'firebase/firestore';
import {buildDocument, buildTombstone} from './support/documents';
import {
  ASSIGNED,
  canPatch,
  canRead,
  canUpload,
  COMPANY_ID,
  createPath,
  getClient,
  isAllowed,
  OTHER_COMPANY_ID,
  seedDocument,
  seedDocuments,
  seedUser,
} from './support/rulesEnvironment';

const WITHDRAWN = {sharedWithCompany: false, companyId: null};
const PUBLISHED = {audience: 'all', companyId: COMPANY_ID};

describe.each([
  {name: 'contacts', edit: {title: 'Head of Buying'}},
  {name: 'lists', edit: {name: 'Renewals'}},
] as const)('assignment of $name', ({name, edit}) => {
  it.each([
    ['employee', ASSIGNED, true],
    ['partner', ASSIGNED, true],
    ['formerMember', ASSIGNED, false],
    ['otherAdmin', ASSIGNED, false],
    ['employee', {sharedWithCompany: true, companyId: OTHER_COMPANY_ID}, false],
    ['employee', {sharedWithCompany: false, companyId: COMPANY_ID}, false],
    ['formerMember', {sharedWithCompany: true, companyId: null}, false],
  ])('by %s with %j is allowed: %s', async (actor, fields, expected) => {
    const documentPath = await seedDocument(name, actor);

    expect(await canUpload(actor, name, fields)).toBe(expected);
    expect(await canPatch(actor, documentPath, fields)).toBe(expected);
  });

  it('does not block an edit by an owner who has left', async () => {
    const documentPath = await seedDocument(name, 'formerMember', ASSIGNED);

    expect(await canPatch('formerMember', documentPath, edit)).toBe(true);
  });

  it('can be withdrawn by an owner who has left', async () => {
    const documentPath = await seedDocument(name, 'formerMember', ASSIGNED);

    expect(await canPatch('formerMember', documentPath, WITHDRAWN)).toBe(true);
  });

  it("is not exposed to the owner's next company", async () => {
    const ownerId = await seedUser({companyId: OTHER_COMPANY_ID, role: 'employee'});

    expect(await canRead('otherAdmin', await seedDocument(name, ownerId, ASSIGNED))).toBe(false);
  });

  describe('during a departure', () => {
    const companyId = randomUUID();
    const assignment = {sharedWithCompany: true, companyId};
    let adminId: string;
    beforeAll(async () => {
      await seedDocuments({[`companies/${companyId}`]: {departingMemberIds: ['formerMember']}});
      adminId = await seedUser({companyId, role: 'admin'});
    });

    it("hides the former member's document", async () => {
      expect(await canRead(adminId, await seedDocument(name, 'formerMember', assignment))).toBe(
        false,
      );
    });

    it('denies the query of the whole company', async () => {
      const companyQuery = query(
        collection(getClient(adminId), name),
        where('companyId', '==', companyId),
        where('sharedWithCompany', '==', true),
      );

      expect(await isAllowed(getDocsFromServer(companyQuery))).toBe(false);
    });

    it("leaves a current member's document readable", async () => {
      const ownerId = await seedUser({companyId, role: 'employee'});

      expect(await canRead(adminId, await seedDocument(name, ownerId, assignment))).toBe(true);
    });
  });
});

describe('isDirectlyAssigned', () => {
  it('can be set on a contact that a list already shares', async () => {
    const documentPath = await seedDocument('contacts', 'employee', ASSIGNED);

    expect(await canPatch('employee', documentPath, {isDirectlyAssigned: true})).toBe(true);
  });

  it('cannot be set on a contact that was withdrawn meanwhile', async () => {
    const documentPath = await seedDocument('contacts', 'otherAdmin');

    expect(await canPatch('otherAdmin', documentPath, {isDirectlyAssigned: true})).toBe(false);
  });

  it('does not block a concurrent withdrawal', async () => {
    const documentPath = await seedDocument('contacts', 'employee', {
      ...ASSIGNED,
      isDirectlyAssigned: true,
    });

    expect(await canPatch('employee', documentPath, WITHDRAWN)).toBe(true);
  });
});

describe('publication of playbooks', () => {
  it.each([
    ['admin', PUBLISHED, true],
    ['employee', PUBLISHED, false],
    ['partner', PUBLISHED, false],
    ['formerMember', PUBLISHED, false],
    ['otherAdmin', PUBLISHED, false],
    ['admin', {audience: 'all', companyId: null}, false],
    ['admin', {audience: 'personal', companyId: COMPANY_ID}, false],
  ])('by %s with %j is allowed: %s', async (actor, fields, expected) => {
    const documentPath = await seedDocument('playbooks', actor);

    expect(await canUpload(actor, 'playbooks', fields)).toBe(expected);
    expect(await canPatch(actor, documentPath, fields)).toBe(expected);
  });
});

describe('a playbook item', () => {
  it('can be created in one batch with its playbook', async () => {
    const client = getClient('admin');
    const playbookId = randomUUID();
    const batch = writeBatch(client)
      .set(doc(client, 'playbooks', playbookId), buildDocument('playbooks', 'admin', PUBLISHED))
      .set(
        doc(client, createPath('playbookItems')),
        buildDocument('playbookItems', 'admin', {playbookId}),
      );

    expect(await isAllowed(batch.commit())).toBe(true);
  });

  it.each(['admin', 'employee'])(
    "cannot be added by %s to another user's playbook",
    async actor => {
      const playbookId = path.basename(await seedDocument('playbooks', 'owner', PUBLISHED));

      expect(await canUpload(actor, 'playbookItems', {playbookId})).toBe(false);
    },
  );

  it("cannot be moved into another user's playbook", async () => {
    const playbookId = path.basename(await seedDocument('playbooks', 'owner', PUBLISHED));
    const documentPath = await seedDocument('playbookItems', 'employee');

    expect(await canPatch('employee', documentPath, {playbookId})).toBe(false);
  });

  it('can be uploaded after another phone deleted its playbook', async () => {
    const playbookId = randomUUID();
    await seedDocuments({[`playbooks/${playbookId}`]: buildTombstone('owner')});

    expect(await canUpload('owner', 'playbookItems', {playbookId})).toBe(true);
  });

  it('is hidden from members once its playbook is deleted', async () => {
    const playbookId = randomUUID();
    await seedDocuments({[`playbooks/${playbookId}`]: buildTombstone('owner')});

    expect(await canRead('admin', await seedDocument('playbookItems', 'owner', {playbookId}))).toBe(
      false,
    );
  });
});
