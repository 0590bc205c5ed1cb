import {randomInt, randomUUID} from 'node:crypto';
import {
  type ContactDraft,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  type Role,
} from '@pitchfolio/domain';
import {setContactAssignment} from '../../src/services/company/setContactAssignment';
import {setListAssignment} from '../../src/services/company/setListAssignment';
import {createContact} from '../../src/services/contacts/createContact';
import {addListMembers} from '../../src/services/lists/listMembers';
import {createList} from '../../src/services/lists/lists';
import {createPlaybook} from '../../src/services/playbooks/createPlaybook';
import {type LoginName, TEST_LOGINS} from '../testLogins';
import {EMPLOYEE_CONTACT, STRATEGIC_ACCOUNT_CONTACTS} from './data/companyContacts';
import {COMPANY_PLAYBOOKS} from './data/playbooks';
import type {SeedClient, SeedContext, SeedStep} from './runner/types';

const COMPANY_NAME = 'Brightline';
const MEMBER_ROLES: [LoginName, Role][] = [
  ['admin', 'admin'],
  ['seller', 'employee'],
  ['employee', 'employee'],
  ['partner', 'partner'],
];

function createInviteCode(): string {
  return Array.from(
    {length: INVITE_CODE_LENGTH},
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
}

/** Writes what createCompany and joinCompany would, which spares their cold starts. */
async function seedMembers(seed: SeedContext): Promise<void> {
  const companyId = randomUUID();
  await seed.writeServerDocument('companies', companyId, {
    name: COMPANY_NAME,
    inviteCodes: {employee: createInviteCode(), partner: createInviteCode()},
    departingMemberIds: [],
    createdBy: seed.admin.userId,
    createdAt: seed.now,
  });
  for (const [loginName, role] of MEMBER_ROLES) {
    const {userId, email} = seed[loginName];
    const member = {name: TEST_LOGINS[loginName].name, email, role, companyName: COMPANY_NAME};
    await seed.writeServerDocument(`companies/${companyId}/members`, userId, member);
    await seed.writeServerDocument('users', userId, {companyId, role});
  }
  await seed.syncClients();
}

async function seedAssignedList(
  owner: SeedClient,
  name: string,
  drafts: ContactDraft[],
): Promise<void> {
  const contacts = await Promise.all(drafts.map(draft => createContact(owner, draft)));
  const list = await createList(owner, name);
  await addListMembers(
    owner,
    list.id,
    contacts.map(contact => contact.id),
  );
  await setListAssignment(owner, list.id, true);
}

export const seedStep: SeedStep = {
  order: 25,
  async run(seed) {
    await seedMembers(seed);
    seed.setTime(seed.getTime(-45, '09:00'));
    for (const playbook of COMPANY_PLAYBOOKS) {
      await createPlaybook(seed.admin, playbook, playbook.items);
    }
    await seedAssignedList(seed.admin, 'Strategic accounts', STRATEGIC_ACCOUNT_CONTACTS);

    const employeeContact = await createContact(seed.employee, EMPLOYEE_CONTACT);
    await setContactAssignment(seed.employee, employeeContact.id, true);
    await setContactAssignment(seed.seller, (await seed.getContact('Priya Raman')).id, true);
  },
};
