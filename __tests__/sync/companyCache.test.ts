import type {Audience, CompanyCollection, Role} from '@pitchfolio/domain';
import {deleteDoc, doc} from 'firebase/firestore/lite';
import {findDocument, selectDocuments} from '../../src/database/documents';
import {listCompanyMembers} from '../../src/database/repositories/companyMembers';
import {listInviteCodes} from '../../src/database/repositories/inviteCodes';
import {listDeniedEntries} from '../../src/database/repositories/outbox';
import {
  changeMemberRole,
  joinCompany,
  leaveCompany,
  removeMember,
} from '../../src/services/company/membership';
import {setContactAssignment} from '../../src/services/company/setContactAssignment';
import {setListAssignment} from '../../src/services/company/setListAssignment';
import {updateContact} from '../../src/services/contacts/updateContact';
import {logInteraction} from '../../src/services/history/logInteraction';
import {addListMembers} from '../../src/services/lists/listMembers';
import {createList} from '../../src/services/lists/lists';
import {createPlaybook} from '../../src/services/playbooks/createPlaybook';
import {deletePlaybook} from '../../src/services/playbooks/deletePlaybook';
import {updatePlaybook} from '../../src/services/playbooks/updatePlaybook';
import {shareMessage} from '../../src/services/sharing/shareMessage';
import {createId} from '../../src/utils/ids';
import {createTestCompany, type TestCompany} from '../support/company';
import {findFilesContaining} from '../support/databaseFiles';
import {countSmtpAttempts, createUniqueAddress} from '../support/mailbox';
import {adminFirestore, readServerDocument, writeServerDocument} from '../support/server';
import {createTestClient, syncClients, type TestClient} from '../support/testClient';
import {buildTestEmail, insertTestContact} from '../support/testContext';
import {waitUntil} from '../support/waitUntil';

const ITEM = {
  kind: 'thankyou',
  title: 'Thank you',
  subject: null,
  body: 'Thanks for the pilot',
  mediaUrl: null,
} as const;

let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany();
});

async function createMemberClient(role: Role) {
  return createTestClient(await company.addMember(role));
}

function createMemberClients(...roles: Role[]) {
  return Promise.all(roles.map(createMemberClient));
}

/** Waits until the phone holds `expectedCount` documents of `collection`, and returns them. */
async function waitForDocuments<Name extends CompanyCollection>(
  client: TestClient,
  collection: Name,
  expectedCount: number,
) {
  const listDocuments = () => selectDocuments(client.database, collection, '');
  await waitUntil(async () => (await listDocuments()).length === expectedCount);
  return listDocuments();
}

async function assignContact(
  owner: TestClient,
  fields: Parameters<typeof insertTestContact>[1] = {},
) {
  const contact = await insertTestContact(owner, fields);
  await setContactAssignment(owner, contact.id, true);
  return contact;
}

async function assignList(owner: TestClient, contactId: string) {
  const list = await createList(owner, 'Key accounts');
  await addListMembers(owner, list.id, [contactId]);
  await setListAssignment(owner, list.id, true);
  return list;
}

function publishPlaybook(admin: TestClient, audience: Audience) {
  return createPlaybook(admin, {name: `For ${audience}`, industry: null, audience}, [ITEM]);
}

describe('company contacts', () => {
  it("follow their owner's edits, and exclude private ones", async () => {
    const [owner, member] = await createMemberClients('employee', 'partner');
    await insertTestContact(owner, {firstName: 'Private'});
    const contact = await assignContact(owner);
    await waitForDocuments(member, 'contacts', 1);

    await updateContact(owner, contact.id, {title: 'Buyer'});

    await waitUntil(
      async () => (await findDocument(member.database, 'contacts', contact.id))?.title,
    );
    expect(await selectDocuments(member.database, 'contacts', '')).toMatchObject([
      {id: contact.id, title: 'Buyer'},
    ]);
  });

  it('survive an offline start, and are dropped when withdrawn meanwhile', async () => {
    const [owner, firstRun] = await createMemberClients('employee', 'partner');
    const contact = await assignContact(owner);
    await waitForDocuments(firstRun, 'contacts', 1);
    firstRun.adapters.network.setOnline(false);
    const member = await firstRun.restart();

    await setContactAssignment(owner, contact.id, false);
    await syncClients(owner);

    expect(await findDocument(member.database, 'contacts', contact.id)).not.toBeNull();
    member.adapters.network.setOnline(true);
    expect(await waitForDocuments(member, 'contacts', 0)).toEqual([]);
  });

  it("leave a member's own history behind, with their name", async () => {
    const [owner, member] = await createMemberClients('employee', 'partner');
    const contact = await assignContact(owner);
    await waitForDocuments(member, 'contacts', 1);
    await logInteraction(member, contact.id, {type: 'call', summary: 'Called mobile'});

    await setContactAssignment(owner, contact.id, false);
    await waitForDocuments(member, 'contacts', 0);
    await syncClients(member, owner);

    expect(await selectDocuments(member.database, 'history', '')).toMatchObject([
      {contactName: 'Ana Reed'},
    ]);
    expect(await selectDocuments(owner.database, 'history', '')).toEqual([]);
  });

  it('get no email that a member queued before the withdrawal', async () => {
    const [owner, member] = await createMemberClients('employee', 'partner');
    const address = createUniqueAddress();
    const contact = await assignContact(owner, {emails: [buildTestEmail(address)]});
    await waitForDocuments(member, 'contacts', 1);
    member.adapters.network.setOnline(false);
    const shareId = createId();
    await shareMessage(member, {
      shareId,
      contactId: contact.id,
      item: {id: 'item-1', playbookId: 'playbook-1', title: ITEM.title},
      channel: 'email',
      address,
      subject: ITEM.title,
      finalText: ITEM.body,
      isCopyRequested: false,
      followUp: null,
    });
    await setContactAssignment(owner, contact.id, false);
    await syncClients(owner);

    member.adapters.network.setOnline(true);

    const failureReason = await waitUntil(
      async () => (await readServerDocument('shares', shareId))?.failureReason,
    );
    expect(failureReason).toBe('contactWithdrawn');
    expect(await countSmtpAttempts(address)).toBe(0);
  });

  it("never merge with a member's own", async () => {
    const [owner, member] = await createMemberClients('employee', 'partner');
    const emails = [buildTestEmail('ana@harborline.example')];
    await insertTestContact(member, {emails});
    await assignContact(owner, {emails});
    await waitForDocuments(member, 'contacts', 2);

    await syncClients(member);

    expect(await selectDocuments(member.database, 'contacts', '')).toMatchObject([
      {mergedIntoId: null},
      {mergedIntoId: null},
    ]);
  });

  it('skip a malformed document and keep the rest', async () => {
    const [owner, member] = await createMemberClients('employee', 'partner');
    const malformedContact = await assignContact(owner);
    await assignContact(owner, {firstName: 'Ben'});
    await waitForDocuments(member, 'contacts', 2);

    await writeServerDocument('contacts', malformedContact.id, {phones: [42]});

    expect(await waitForDocuments(member, 'contacts', 1)).toMatchObject([{firstName: 'Ben'}]);
  });

  it('of a departing member are dropped at once, and updates resume after the departure', async () => {
    const [owner, firstRun] = await createMemberClients('employee', 'admin');
    const contact = await assignContact(owner);
    await waitForDocuments(firstRun, 'contacts', 1);
    await waitUntil(async () => (await listCompanyMembers(firstRun.database)).length === 2);
    await firstRun.close();
    await writeServerDocument('companies', company.id, {departingMemberIds: [owner.userId]});
    await deleteDoc(doc(adminFirestore, 'companies', company.id, 'members', owner.userId));

    const member = await firstRun.restart();

    expect(await waitForDocuments(member, 'contacts', 0)).toEqual([]);

    await writeServerDocument('contacts', contact.id, {sharedWithCompany: false, companyId: null});
    await writeServerDocument('companies', company.id, {departingMemberIds: []});
    await assignContact(await createMemberClient('partner'), {firstName: 'Ben'});

    expect(await waitForDocuments(member, 'contacts', 1)).toMatchObject([{firstName: 'Ben'}]);
  });
});

describe('company playbooks', () => {
  it("are replaced when the member's role changes", async () => {
    const [admin, member] = await createMemberClients('admin', 'employee');
    await publishPlaybook(admin, 'employees');
    const partnerPlaybook = await publishPlaybook(admin, 'partners');
    await waitForDocuments(member, 'playbookItems', 1);
    expect(await selectDocuments(member.database, 'playbooks', '')).toMatchObject([
      {name: 'For employees'},
    ]);

    await changeMemberRole(admin, {memberId: member.userId, role: 'partner'});

    await waitUntil(() => findDocument(member.database, 'playbooks', partnerPlaybook.id));
    expect(await waitForDocuments(member, 'playbookItems', 1)).toMatchObject([
      {playbookId: partnerPlaybook.id},
    ]);
    expect(await selectDocuments(member.database, 'playbooks', '')).toMatchObject([
      {name: 'For partners'},
    ]);
  });

  it('are dropped with their items when deleted', async () => {
    const [admin, member] = await createMemberClients('admin', 'employee');
    const playbook = await publishPlaybook(admin, 'all');
    await waitForDocuments(member, 'playbookItems', 1);

    await deletePlaybook(admin, playbook.id);

    expect(await waitForDocuments(member, 'playbooks', 0)).toEqual([]);
    expect(await waitForDocuments(member, 'playbookItems', 0)).toEqual([]);
  });

  it('pass from a demoted admin, whose unsynced edit becomes a personal copy', async () => {
    const [formerAdmin, successor] = await createMemberClients('admin', 'admin');
    const playbook = await publishPlaybook(formerAdmin, 'partners');
    await syncClients(formerAdmin);
    formerAdmin.adapters.network.setOnline(false);
    await updatePlaybook(formerAdmin, playbook.id, {name: 'Partner kit'});
    await changeMemberRole(successor, {memberId: formerAdmin.userId, role: 'employee'});

    formerAdmin.adapters.network.setOnline(true);

    await waitUntil(
      async () => !(await findDocument(formerAdmin.database, 'playbooks', playbook.id)),
    );
    await syncClients(formerAdmin, successor);
    expect(await selectDocuments(formerAdmin.database, 'playbooks', '')).toMatchObject([
      {name: expect.stringContaining('Partner kit'), audience: 'personal'},
    ]);
    expect(formerAdmin.sync.getStatus()).toMatchObject({state: 'synced', deniedCount: 0});
    expect(await waitForDocuments(successor, 'playbookItems', 1)).toMatchObject([
      {ownerId: successor.userId},
    ]);
  });

  it('survive an offline deletion by an admin who was demoted meanwhile', async () => {
    const [formerAdmin, successor] = await createMemberClients('admin', 'admin');
    const playbook = await publishPlaybook(formerAdmin, 'all');
    await syncClients(formerAdmin);
    formerAdmin.adapters.network.setOnline(false);
    await deletePlaybook(formerAdmin, playbook.id);
    await changeMemberRole(successor, {memberId: formerAdmin.userId, role: 'employee'});

    formerAdmin.adapters.network.setOnline(true);
    await syncClients(formerAdmin);

    await waitUntil(async () => (await listDeniedEntries(formerAdmin.database)).length === 0);
    expect(await waitForDocuments(formerAdmin, 'playbookItems', 1)).toMatchObject([
      {ownerId: successor.userId},
    ]);
  });

  it('stay with their items as personal ones when the only member leaves', async () => {
    const admin = await createMemberClient('admin');
    const playbook = await publishPlaybook(admin, 'all');

    await leaveCompany(admin);

    await waitUntil(async () => (await listCompanyMembers(admin.database)).length === 0);
    expect(await waitForDocuments(admin, 'playbooks', 1)).toMatchObject([
      {id: playbook.id, audience: 'personal'},
    ]);
    expect(await waitForDocuments(admin, 'playbookItems', 1)).toMatchObject([
      {playbookId: playbook.id},
    ]);
  });
});

describe('leaving', () => {
  it("erases the company's data from the phone, and the member's from the company", async () => {
    const [admin, member] = await createMemberClients('admin', 'admin');
    await publishPlaybook(admin, 'all');
    await assignList(admin, (await insertTestContact(admin, {lastName: 'Lindqvist'})).id);
    const ownContact = await assignContact(member);
    await waitForDocuments(admin, 'contacts', 2);
    await waitForDocuments(member, 'contacts', 2);
    await waitForDocuments(member, 'playbookItems', 1);
    await waitUntil(async () => (await listInviteCodes(member.database)).length);

    await leaveCompany(member);

    expect(await waitForDocuments(admin, 'contacts', 1)).toMatchObject([{lastName: 'Lindqvist'}]);
    expect(await waitForDocuments(member, 'contacts', 1)).toMatchObject([
      {id: ownContact.id, sharedWithCompany: false},
    ]);
    const companyTexts = [
      'Lindqvist',
      'Key accounts',
      ITEM.body,
      company.inviteCodes.employee,
      admin.userId,
    ];
    expect(
      companyTexts.filter(text => findFilesContaining(member.databaseDirectory, text).length > 0),
    ).toEqual([]);
  });

  it('drops assignments queued offline, keeps the other edits, and exposes nothing to the next company', async () => {
    const admin = await createMemberClient('admin');
    const account = await company.addMember('employee');
    const [offlinePhone, onlinePhone] = await Promise.all([
      createTestClient(account),
      createTestClient(account),
    ]);
    offlinePhone.adapters.network.setOnline(false);
    const contact = await insertTestContact(offlinePhone);
    const list = await assignList(offlinePhone, contact.id);
    await setContactAssignment(offlinePhone, contact.id, true);
    await updateContact(offlinePhone, contact.id, {title: 'Buyer'});
    await removeMember(admin, {memberId: account.userId});
    await joinCompany(onlinePhone, {
      code: (await createTestCompany('Northfield')).inviteCodes.employee,
    });

    offlinePhone.adapters.network.setOnline(true);
    await syncClients(offlinePhone);

    const expectedContact = {
      title: 'Buyer',
      isDirectlyAssigned: false,
      sharedWithCompany: false,
      companyId: null,
    };
    expect(await readServerDocument('contacts', contact.id)).toMatchObject(expectedContact);
    expect(await findDocument(offlinePhone.database, 'contacts', contact.id)).toMatchObject(
      expectedContact,
    );
    expect(await readServerDocument('lists', list.id)).toMatchObject({
      memberIds: [contact.id],
      companyId: null,
    });
    expect(offlinePhone.sync.getStatus().deniedCount).toBe(0);
    expect(offlinePhone.notices[0].message).toBe(
      "Something you shared stays private, because you're no longer in that company.",
    );
  });
});
