import {addDoc, collection} from 'firebase/firestore';
import {buildDocument} from '../rules/support/documents';
import {registerCleanup} from '../support/cleanup';
import {createTestCompany, type TestCompany} from '../support/company';
import {
  createTestAccount,
  readServerDocument,
  readServerDocuments,
  type TestAccount,
  writeServerDocument,
} from '../support/server';
import {connectFirebase, disconnectFirebase} from '../support/testClient';
import {waitUntil} from '../support/waitUntil';
import {callAs, readMember, readMembership, storeDocuments} from './support/companyCalls';

const NO_MEMBERSHIP = {companyId: null, role: null};
const WITHDRAWN = {sharedWithCompany: false, companyId: null};

let company: TestCompany;
let admin: TestAccount;

async function createCompanyWithAdmin() {
  company = await createTestCompany();
  admin = await company.addMember('admin');
}

function getAssignment() {
  return {sharedWithCompany: true, companyId: company.id};
}

async function publishPlaybook(owner: TestAccount) {
  const [playbookId] = await storeDocuments('playbooks', owner, {
    companyId: company.id,
    audience: 'all',
  });
  const [itemId] = await storeDocuments('playbookItems', owner, {playbookId});
  return {playbookId, itemId};
}

async function readOwnerIds({playbookId, itemId}: {playbookId: string; itemId: string}) {
  const documents = [
    await readServerDocument('playbooks', playbookId),
    await readServerDocument('playbookItems', itemId),
  ];
  return documents.map(document => document?.ownerId);
}

async function countAssignedContacts(owner: TestAccount) {
  const contacts = await readServerDocuments('contacts', owner.userId);
  return contacts.filter(contact => contact.sharedWithCompany || contact.companyId).length;
}

describe.each(['changeMemberRole', 'removeMember'] as const)('%s', name => {
  beforeAll(createCompanyWithAdmin);

  it('refuses a caller who is not an admin', async () => {
    const employee = await company.addMember('employee');

    expect(await callAs(employee, name, {memberId: employee.userId, role: 'admin'})).toBe(
      'notAdmin',
    );
  });

  it("refuses another company's admin", async () => {
    const employee = await company.addMember('employee');
    const otherAdmin = await (await createTestCompany('Northfield')).addMember('admin');

    expect(await callAs(otherAdmin, name, {memberId: employee.userId, role: 'partner'})).toBe(
      'memberNotFound',
    );
  });

  it('refuses a memberId that is a path', async () => {
    expect(await callAs(admin, name, {memberId: 'a/b/c', role: 'partner'})).toBe(
      'functions/invalid-argument',
    );
  });
});

describe.each(['changeMemberRole', 'removeMember', 'leaveCompany'] as const)(
  '%s of an admin',
  name => {
    beforeEach(createCompanyWithAdmin);

    it('is refused for the last admin of a company with other members', async () => {
      await company.addMember('employee');

      expect(await callAs(admin, name, {memberId: admin.userId, role: 'employee'})).toBe(
        'lastAdmin',
      );
      expect(await readMembership(admin)).toEqual({companyId: company.id, role: 'admin'});
    });

    it('passes their company playbooks, and no personal one, to another admin', async () => {
      const successor = await company.addMember('admin');
      const companyPlaybook = await publishPlaybook(admin);
      const [personalPlaybookId] = await storeDocuments('playbooks', admin, {});

      await callAs(admin, name, {memberId: admin.userId, role: 'employee'});

      expect(await readOwnerIds(companyPlaybook)).toEqual([successor.userId, successor.userId]);
      expect(await readServerDocument('playbooks', personalPlaybookId)).toMatchObject({
        ownerId: admin.userId,
      });
    });
  },
);

describe('changeMemberRole', () => {
  beforeEach(createCompanyWithAdmin);

  it('changes the user and member documents', async () => {
    const member = await company.addMember('employee');

    await callAs(admin, 'changeMemberRole', {memberId: member.userId, role: 'partner'});

    expect(await readMembership(member)).toEqual({companyId: company.id, role: 'partner'});
    expect(await readMember(company.id, member)).toMatchObject({role: 'partner'});
  });

  it('leaves one admin when two demote each other concurrently', async () => {
    const secondAdmin = await company.addMember('admin');

    const results = await Promise.all([
      callAs(admin, 'changeMemberRole', {memberId: secondAdmin.userId, role: 'employee'}),
      callAs(secondAdmin, 'changeMemberRole', {memberId: admin.userId, role: 'employee'}),
    ]);

    expect(results.sort()).toEqual(['notAdmin', 'ok']);
  });
});

describe.each(['leaveCompany', 'removeMember'] as const)('%s of an employee', name => {
  let member: TestAccount;

  beforeAll(async () => {
    await createCompanyWithAdmin();
    member = await company.addMember('employee');
    await Promise.all([
      storeDocuments('contacts', member, {...getAssignment(), isDirectlyAssigned: true}),
      storeDocuments('lists', member, getAssignment()),
      storeDocuments('contacts', admin, getAssignment()),
    ]);

    await callAs(name === 'leaveCompany' ? member : admin, name, {memberId: member.userId});
  });

  it('ends the membership', async () => {
    expect(await readMembership(member)).toEqual(NO_MEMBERSHIP);
    expect(await readMember(company.id, member)).toBeUndefined();
  });

  it.each([
    ['contacts', {...WITHDRAWN, isDirectlyAssigned: false}],
    ['lists', WITHDRAWN],
  ])("withdraws that member's %s", async (collectionName, expectedFields) => {
    expect(await readServerDocuments(collectionName, member.userId)).toMatchObject([
      expectedFields,
    ]);
  });

  it("keeps the other members' contacts assigned", async () => {
    expect(await countAssignedContacts(admin)).toBe(1);
  });
});

describe('removeMember', () => {
  beforeEach(createCompanyWithAdmin);

  it('removes a member whose profile is malformed', async () => {
    const member = await company.addMember('partner');
    await writeServerDocument('users', member.userId, {phones: [42]});

    expect(await callAs(admin, 'removeMember', {memberId: member.userId})).toBe('ok');
  });
});

describe('leaveCompany', () => {
  beforeEach(createCompanyWithAdmin);

  it('deletes a company with its only member, who keeps its playbooks', async () => {
    const {playbookId} = await publishPlaybook(admin);

    await callAs(admin, 'leaveCompany');

    expect(await readServerDocument('companies', company.id)).toBeUndefined();
    expect(await readServerDocument('playbooks', playbookId)).toMatchObject({
      ownerId: admin.userId,
      audience: 'personal',
      companyId: null,
    });
  });

  it('succeeds for a user without a company, so that it can be repeated', async () => {
    expect(await callAs(await createTestAccount(), 'leaveCompany')).toBe('ok');
  });

  it('leaves nothing assigned by uploads that race it', async () => {
    const member = await company.addMember('employee');
    const firebase = await connectFirebase(member);
    registerCleanup(() => disconnectFirebase(firebase));
    async function uploadAssignedContact() {
      const contact = buildDocument('contacts', member.userId, getAssignment());
      const [upload] = await Promise.allSettled([
        addDoc(collection(firebase.firestore, 'contacts'), contact),
      ]);
      return upload.status;
    }
    expect(await uploadAssignedContact()).toBe('fulfilled');

    await Promise.all([
      callAs(member, 'leaveCompany'),
      waitUntil(async () => (await uploadAssignedContact()) === 'rejected'),
    ]);

    expect(await countAssignedContacts(member)).toBe(0);
  });

  it('withdraws more contacts than one transaction holds', async () => {
    const member = await company.addMember('employee');
    await storeDocuments('contacts', member, getAssignment(), 401);

    await callAs(member, 'leaveCompany');

    await waitUntil(async () => !(await readServerDocument('companyDepartures', member.userId)));
    expect(await countAssignedContacts(member)).toBe(0);
    expect(await readServerDocument('companies', company.id)).toMatchObject({
      departingMemberIds: [],
    });
  });
});
