import {randomUUID} from 'node:crypto';
import {writeServerDocument} from '../../seed/runner/accounts';
import type {Scene, SceneDriver} from '../types';

const LARGE_COMPANY_NAME = 'Fernway International Freight Forwarding and Customs Brokers';
const LARGE_COMPANY_MEMBER_NAMES = [
  'Alexandra Featherstonehaugh-Montgomery de la Cruz Wellington',
  'Bea Novak',
  'Carlos Mendes',
  'Esther Kim',
  'Farid Rahimi',
  'Maya Brandt',
  'Óscar Vidal',
  'Tess Oyelaran',
];

async function showSetup(app: SceneDriver): Promise<void> {
  await app.openMenuEntry('Company');
  await app.waitForText('Sell as a team');
  await app.captureScreen('company-join');
  await app.typeText('Invite code', 'WRONG ONE');
  await app.pressButton('Join company');
  await app.waitForText(/^That code doesn't match/);
  await app.captureScreen('company-join-error');
  await app.pressRole('radio', 'Create a company');
  await app.captureScreen('company-create');
  await app.pressButton('Create company');
  await app.waitForText('Partner code');
}

async function showAdministration(app: SceneDriver): Promise<void> {
  await app.openMenuEntry('Company');
  await app.waitForText(/contacts shared by members$/);
  await app.captureScreen('company-admin');
  await app.pressButton('Replace partner code');
  await app.captureScreen('company-replace-code');
  await app.pressButton('Cancel');
  await app.pressButton('Sam Patel, Employee');
  await app.pressRole('radio', /^Admin/);
  await app.captureScreen('company-member-sheet');
  await app.pressButton('Remove member');
  await app.captureScreen('company-remove-member');
  await app.pressButton('Cancel');
  await app.closeSheet();
  await app.pressButton('Dana Whitfield (you), Admin');
  await app.captureScreen('company-only-admin');
  await app.closeSheet();
  await app.pressButton('Leave company');
  await app.waitForText('Choose a new admin first');
}

async function showMembership(app: SceneDriver): Promise<void> {
  await app.openMenuEntry('Company');
  await app.waitForText(/contacts shared by members$/);
  await app.captureScreen('company-member');
  await app.pressButton('Leave company');
  await app.captureScreen('company-leave');
  await app.pressButton('Cancel');
  await app.controlAdapters(adapters => adapters.network.setOnline(false));
  await app.captureScreen('company-offline');
  await app.pressText('Company contacts');
  await app.waitForText(/^Shared by Dana/);
  await app.captureScreen('company-contacts');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.pressText('Send the revised quote');
  await app.pressButton(/^Edit/);
  await app.pressButton('Choose a co-worker');
  await app.waitForText('Noor Haddad');
}

async function showAssignment(app: SceneDriver): Promise<void> {
  await app.openTab('Lists');
  await app.pressText('Closing this quarter');
  await app.waitForText('Share with Brightline');
  await app.controlAdapters(adapters => adapters.network.setOnline(false));
  await app.pressRole('switch', 'Share with Brightline');
  await app.waitForText('Share list');
  await app.captureScreen('company-share-list');
  await app.pressButton('Share list');
  await app.captureScreen('company-shared-list');
  await app.pressButton('More for Daniel Okafor');
  await app.pressButton('Contact details');
  await app.scrollToText(/^Stays shared while/);
}

async function showLargeCompany(app: SceneDriver): Promise<void> {
  const {userId} = app.account;
  const companyId = randomUUID();
  const membersPath = `companies/${companyId}/members`;
  const companyName = LARGE_COMPANY_NAME;
  await writeServerDocument('companies', companyId, {name: companyName, departingMemberIds: []});
  for (const [index, name] of LARGE_COMPANY_MEMBER_NAMES.entries()) {
    const email = `${name.split(' ')[1].toLowerCase()}@fernway.example`;
    const role = index === 0 ? 'admin' : 'employee';
    await writeServerDocument(membersPath, randomUUID(), {name, email, role, companyName});
  }
  await writeServerDocument(membersPath, userId, {
    name: 'Jordan Lee',
    email: 'jordan@fernway.example',
    role: 'partner',
    companyName,
  });
  await writeServerDocument('users', userId, {companyId, role: 'partner'});

  await app.openMenuEntry('Company');
  await app.waitForText('Members (9)');
  await app.captureScreen('company-long-names');
  await app.pressButton('See all');
  await app.captureScreen('company-all-members');
  await app.typeText('Search members', 'zz');
  await app.waitForText('No members found');
}

export const scenes: Scene[] = [
  {name: 'company-new', login: 'empty', expectedErrors: [/status of 400/], run: showSetup},
  {name: 'company-hand-over', login: 'admin', run: showAdministration},
  {name: 'company-co-worker-picker', run: showMembership},
  {name: 'company-shared-contact', run: showAssignment},
  {name: 'company-member-search-empty', login: 'empty', run: showLargeCompany},
];
