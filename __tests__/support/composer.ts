import type {Contact, PlaybookItemDetails} from '@pitchfolio/domain';
import type {ServiceContext} from '../../src/services/context';
import {createPlaybook} from '../../src/services/playbooks/createPlaybook';
import {createUniqueAddress, listMessages} from './mailbox';
import {openTab, pressButton, renderApp} from './renderApp';
import {createTestAccount, type TestAccountOptions} from './server';
import {buildTestEmail, buildTestPhone, insertTestContact} from './testContext';
import {waitUntil} from './waitUntil';

const ITEMS: PlaybookItemDetails[] = [
  {
    kind: 'video',
    title: 'Short demo',
    subject: 'A demo for {{org}}',
    body: 'Hi {{firstName}}, here is the demo.',
    mediaUrl: 'https://video.example/demo',
  },
  {
    kind: 'pitch',
    title: 'Slides',
    subject: null,
    body: 'For a {{title}} in {{city}}',
    mediaUrl: null,
  },
];

interface ComposerOptions extends TestAccountOptions {
  contact?: Partial<Contact>;
  prepare?(client: ServiceContext, contact: Contact): Promise<unknown>;
}

export async function openComposer() {
  await openTab('Contacts');
  await pressButton(/^Share with Ana/);
}

/** Starts the app with the contact Ana and two playbooks, and opens the composer for her. */
export async function renderComposer(options: ComposerOptions = {}) {
  const address = createUniqueAddress('ana');
  const app = await renderApp({
    account: await createTestAccount(options),
    async prepare(client) {
      const audience = 'personal';
      await createPlaybook(client, {name: 'Any trade', industry: null, audience}, [ITEMS[1]]);
      await createPlaybook(client, {name: 'Clinics', industry: 'Healthcare', audience}, ITEMS);
      const contact = await insertTestContact(client, {
        org: "St Anne's",
        industry: 'Healthcare',
        phones: [buildTestPhone('555-01', 'work'), buildTestPhone('415 555 0132')],
        emails: [buildTestEmail(address)],
        ...options.contact,
      });
      await options.prepare?.(client, contact);
    },
  });
  await openComposer();
  return {...app, address};
}

export function waitForMessage(address: string) {
  return waitUntil(async () => (await listMessages(address))[0]);
}
