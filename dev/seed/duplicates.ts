import {buildContactPhone, type ContactDraft} from '@pitchfolio/domain';
import {createContact} from '../../src/services/contacts/createContact';
import {mergeDuplicates} from '../../src/services/duplicates/mergeDuplicates';
import type {SeedContext, SeedStep} from './runner/types';

const SWITCHBOARD = buildContactPhone('work', '(425) 555-0100', 'US');
const SALES_MAILBOX = {label: 'work', address: 'sales@bluefern.example'};

const COLLEAGUES: ContactDraft[] = [
  {
    firstName: 'Nora',
    lastName: 'Whitfield',
    org: 'Cascade Packaging',
    title: 'Plant Manager',
    phones: [SWITCHBOARD],
    emails: [{label: 'work', address: 'nora@cascadepack.example'}],
  },
  {
    firstName: 'Samir',
    lastName: 'Haddad',
    org: 'Cascade Packaging',
    title: 'Buyer',
    phones: [buildContactPhone('mobile', '(425) 555-0197', 'US'), SWITCHBOARD],
    emails: [],
  },
  {
    firstName: 'Tessa',
    lastName: 'Quinn',
    org: 'Blue Fern Tools',
    title: 'Sales Director',
    phones: [buildContactPhone('mobile', '(971) 555-0145', 'US')],
    emails: [SALES_MAILBOX],
  },
  {
    firstName: 'Theresa',
    lastName: 'Quinn',
    org: 'Blue Fern Tools',
    title: null,
    phones: [],
    emails: [SALES_MAILBOX],
  },
];

async function addDuplicate(
  seed: SeedContext,
  dayOffset: number,
  fullName: string,
  fields: Partial<ContactDraft>,
): Promise<void> {
  const contact = await seed.getContact(fullName);
  seed.setTime(seed.getTime(dayOffset, '16:20'));
  await createContact(seed.seller, {...contact, ...fields});
  await mergeDuplicates(seed.seller);
}

export const seedStep: SeedStep = {
  order: 70,
  async run(seed) {
    await addDuplicate(seed, -26, 'Kwame Mensah', {
      title: null,
      phones: [],
      emails: [{label: 'personal', address: 'kwame.mensah@mail.example'}],
    });
    await addDuplicate(seed, -2, 'Leah Goldberg', {
      org: null,
      title: 'VP Customer Service',
      phones: [buildContactPhone('work', '(503) 555-0190', 'US')],
    });
    for (const draft of COLLEAGUES) {
      await createContact(seed.seller, draft);
    }
  },
};
