import {formatInviteCode} from '@pitchfolio/domain';
import {screen, waitFor} from '@testing-library/react-native';
import {selectDocuments} from '../../src/database/documents';
import {setContactAssignment} from '../../src/services/company/setContactAssignment';
import {setListAssignment} from '../../src/services/company/setListAssignment';
import type {ServiceContext} from '../../src/services/context';
import {addListMembers} from '../../src/services/lists/listMembers';
import {createList} from '../../src/services/lists/lists';
import {createTestCompany, type TestCompany} from '../support/company';
import {
  openMenuEntry,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import {readServerDocument, readServerDocuments} from '../support/server';
import {createTestClient} from '../support/testClient';
import {buildTestPhone, insertTestContact} from '../support/testContext';

let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany();
});

async function createKeyAccountsList(owner: ServiceContext) {
  const contact = await insertTestContact(owner);
  const list = await createList(owner, 'Key accounts');
  await addListMembers(owner, list.id, [contact.id]);
  return list;
}

async function openContactDetail() {
  await pressButton('More for Ana Reed');
  await pressButton('Contact details');
}

function waitForAbsence(text: string) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

function waitForDocumentCount(
  client: ServiceContext,
  collection: 'contacts' | 'lists',
  expectedCount: number,
) {
  return waitFor(async () =>
    expect(await selectDocuments(client.database, collection, '')).toHaveLength(expectedCount),
  );
}

describe('check 10: company visibility of lists', () => {
  it('shows a member an assigned list until its owner withdraws it', async () => {
    const owner = await createTestClient(await company.addMember('employee', 'Sam Patel'));
    const list = await createKeyAccountsList(owner);
    await setListAssignment(owner, list.id, true);
    await renderApp({account: await company.addMember('partner')});

    await openTab('Lists');
    expect(await screen.findByText('Key accounts')).toBeOnTheScreen();
    expect(await screen.findByText('1 contact · Sam Patel')).toBeOnTheScreen();

    await setListAssignment(owner, list.id, false);
    await waitForAbsence('Key accounts');
  });

  it('lets the owner assign a list with its contacts, and withdraw it', async () => {
    const member = await createTestClient(await company.addMember('partner'));
    await renderApp({account: await company.addMember('employee'), prepare: createKeyAccountsList});
    await openTab('Lists');
    await pressButton(/^Key accounts/);

    await pressControl('switch', 'Share with Brightline');
    await screen.findByText(/^Employees and partners will see this list and your 1 contact in it/);
    await pressButton('Share list');
    await waitForDocumentCount(member, 'lists', 1);
    await waitForDocumentCount(member, 'contacts', 1);

    await pressControl('switch', 'Share with Brightline');
    await waitForDocumentCount(member, 'lists', 0);
    await waitForDocumentCount(member, 'contacts', 0);
  });
});

it('assigns and withdraws a contact from its details', async () => {
  const member = await createTestClient(await company.addMember('admin'));
  await renderApp({account: await company.addMember('employee'), prepare: insertTestContact});
  await openTab('Contacts');
  await openContactDetail();

  await pressControl('switch', 'Share with Brightline');
  await waitForDocumentCount(member, 'contacts', 1);
  await screen.findByRole('switch', {name: 'Share with Brightline', checked: true});

  await pressControl('switch', 'Share with Brightline');
  await waitForDocumentCount(member, 'contacts', 0);
});

it("shows a co-worker's contact read-only in the Company list, with its owner", async () => {
  const owner = await createTestClient(await company.addMember('admin', 'Dana Whitfield'));
  const contact = await insertTestContact(owner, {phones: [buildTestPhone('415 555 0132')]});
  await setContactAssignment(owner, contact.id, true);
  await renderApp({account: await company.addMember('employee')});

  await openMenuEntry('Company');
  await pressButton(/^Company contacts/);
  expect(await screen.findByText('Shared by Dana Whitfield')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Call Ana Reed'})).toBeEnabled();

  await openContactDetail();
  expect(await screen.findByText(/who alone can edit it/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('First name')).toBeNull();
});

it('creates a company whose codes can be passed on', async () => {
  const {account, adapters} = await renderApp();
  await openMenuEntry('Company');
  await pressControl('radio', 'Create a company');
  await typeText('Company name', 'Fernway');
  await pressButton('Create company');
  await screen.findByText('Company created');
  await screen.findByText('None yet. Create a playbook and choose who can use it.');

  await pressButton('Copy employee code');
  await pressButton('Share partner code');

  const companyId = (await readServerDocument('users', account.userId))?.companyId;
  const codes = (await readServerDocument('companies', companyId))?.inviteCodes;
  expect(adapters.clipboard.getText()).toBe(codes.employee);
  expect(adapters.shareSheet.getSharedContent()[0].message).toBe(
    `Join Fernway on Pitchfolio as a partner. Open the menu, choose Company and enter this code: ${formatInviteCode(codes.partner)}`,
  );
});

it('replaces one invite code and keeps the other', async () => {
  const codes = company.inviteCodes;
  await renderApp({account: await company.addMember('admin')});
  await openMenuEntry('Company');
  await screen.findByText(formatInviteCode(codes.partner));

  await pressButton('Replace partner code');
  await pressButton('Replace');
  await screen.findByText('Code replaced');

  await waitForAbsence(formatInviteCode(codes.partner));
  expect(screen.getByText(formatInviteCode(codes.employee))).toBeOnTheScreen();
});

it('joins only with the right code, in its role', async () => {
  await company.addMember('admin', 'Dana Whitfield');
  await renderApp();
  await openMenuEntry('Company');

  await typeText('Invite code', 'WRONGONE');
  await pressButton('Join company');
  expect(await screen.findByText(/^That code doesn't match a company/)).toBeOnTheScreen();

  await typeText('Invite code', formatInviteCode(company.inviteCodes.partner).toLowerCase());
  await pressButton('Join company');
  await screen.findByText("You've joined the company");
  expect(await screen.findByLabelText('Alex Moreno (you), Partner')).toBeOnTheScreen();
  expect(screen.queryByText('Invite codes')).toBeNull();
  expect(screen.queryByRole('button', {name: 'Dana Whitfield, Admin'})).toBeNull();
});

it('lets a member leave', async () => {
  await company.addMember('admin', 'Dana Whitfield');
  await renderApp({account: await company.addMember('partner')});
  await openMenuEntry('Company');

  await pressButton('Leave company');
  await pressButton('Leave');
  await screen.findByText(/^You've left/);
  expect(await screen.findByRole('button', {name: 'Join company'})).toBeOnTheScreen();
});

it("lets an admin change a member's role and remove them", async () => {
  const member = await company.addMember('employee', 'Sam Patel');
  await renderApp({account: await company.addMember('admin')});
  await openMenuEntry('Company');

  await pressButton('Sam Patel, Employee');
  await pressControl('radio', /^Partner/);
  await pressButton('Save role');
  await pressButton('Sam Patel, Partner');
  await pressButton('Remove member');
  await pressButton('Remove');
  await screen.findByText('Sam Patel was removed');

  expect(await screen.findByText('Members (1)')).toBeOnTheScreen();
  expect(await readServerDocument('users', member.userId)).toMatchObject({
    companyId: null,
    role: null,
  });
});

it('has the last admin hand over before leaving', async () => {
  const successor = await company.addMember('employee', 'Sam Patel');
  await renderApp({account: await company.addMember('admin')});
  await openMenuEntry('Company');

  await pressButton('Leave company');
  await screen.findByText('Choose a new admin first');
  await pressButton('Sam Patel, Employee');
  await pressButton('Leave');
  await screen.findByText(/^You've left/);

  expect(await screen.findByRole('button', {name: 'Join company'})).toBeOnTheScreen();
  expect(await readServerDocument('users', successor.userId)).toMatchObject({role: 'admin'});
});

it("adds a co-worker as a contact when they are an action's counterpart", async () => {
  const coWorker = await company.addMember('admin', 'Dana Whitfield');
  const {account} = await renderApp({
    account: await company.addMember('employee'),
    prepare: insertTestContact,
  });

  await pressButton(/Add action/);
  await pressButton('Choose a co-worker');
  await pressButton('Dana Whitfield, Admin');

  expect(await screen.findByRole('button', {name: 'Contact: Dana Whitfield'})).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await readServerDocuments('contacts', account.userId)).toContainEqual(
      expect.objectContaining({
        firstName: 'Dana',
        emails: [{label: 'work', address: coWorker.email}],
      }),
    ),
  );
});
