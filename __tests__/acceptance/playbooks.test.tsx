import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  listAllPlaybookItems,
  listPlaybookItems,
} from '../../src/database/repositories/playbookItems';
import {updatePlaybookItem} from '../../src/services/playbooks/updatePlaybookItem';
import {createTestCompany} from '../support/company';
import {createUniqueAddress, listMessages} from '../support/mailbox';
import {createTestPlaybook} from '../support/playbooks';
import {openTab, pressButton, pressControl, renderApp, typeText} from '../support/renderApp';
import {createTestAccount, readServerDocuments} from '../support/server';
import {createTestClient, syncClients} from '../support/testClient';
import {buildTestEmail, buildTestPhone, insertTestContact} from '../support/testContext';
import {waitUntil} from '../support/waitUntil';

async function openTestPlaybook() {
  await openTab('Playbooks');
  await pressButton(/^First meetings/);
}

async function openItemEditor(title: string) {
  await pressButton(`More for ${title}`);
  await pressButton('Edit item');
}

it('loads a starter, edits an item, shares it and suggests the next one', async () => {
  const address = createUniqueAddress();
  await renderApp({
    prepare: client => insertTestContact(client, {emails: [buildTestEmail(address)]}),
  });
  await openTab('Playbooks');
  await pressButton('Load a playbook');
  await pressButton(/Logistics outreach/);
  await pressButton('Add to my playbooks');

  await openItemEditor('Fewer late loads');
  await typeText('Message', 'Hi {{firstName}}, here is our deck.');
  await pressButton('Save');
  await pressButton('Add a link to Fewer late loads');
  await typeText('Link', 'decks.example/late');
  await pressButton('Save');
  await pressButton('Share Fewer late loads');
  await pressButton(/Ana Reed/);
  await pressButton('Send email');

  const message = await waitUntil(async () => (await listMessages(address))[0]);
  expect(message.text).toContain('Hi Ana, here is our deck.\nhttps://decks.example/late');
  expect(await screen.findByText('Pitch deck · shared once')).toBeOnTheScreen();
  await pressButton('Share Fewer late loads');
  await pressButton(/Ana Reed/);
  await pressButton('Item: Fewer late loads');
  expect(await screen.findByRole('button', {name: /What dispatch would see/})).toHaveTextContent(
    /Next/,
  );
});

it('keeps the edits that two offline phones make to different items', async () => {
  const account = await createTestAccount();
  const secondPhone = await createTestClient(account);
  const playbook = await createTestPlaybook(secondPhone, [{title: 'Opener'}, {title: 'Closer'}]);
  await syncClients(secondPhone);
  const app = await renderApp({account});
  await openTestPlaybook();
  const networks = [app.adapters.network, secondPhone.adapters.network];

  networks.forEach(network => network.setOnline(false));
  await updatePlaybookItem(secondPhone, playbook.items[1].id, {body: 'From the second phone'});
  await openItemEditor('Opener');
  await typeText('Message', 'From the first phone');
  await pressButton('Save');
  await screen.findByRole('button', {name: 'Share Opener'});
  networks.forEach(network => network.setOnline(true));

  expect(await screen.findByText('From the second phone')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await listPlaybookItems(secondPhone.database, playbook.id)).toMatchObject([
      {body: 'From the first phone'},
      {body: 'From the second phone'},
    ]),
  );
});

describe('playbook files', () => {
  async function renderFilePreview() {
    const app = await renderApp();
    app.adapters.files.setFileToPick({
      name: 'Trade fair.csv',
      text: 'Kind;Title;Message;Link\r\nvideo;Café demo;Hi {{firstName}}, take a look;video.example/a\r\npitch;Deck;;\r\n',
    });
    await openTab('Playbooks');
    await pressButton('Load a playbook');
    await pressButton(/Import a CSV file/);
    await pressButton('Choose a file');
    return app;
  }

  it('gives the reason for each skipped row', async () => {
    await renderFilePreview();

    expect(await screen.findByText('Row 3')).toBeOnTheScreen();
    expect(screen.getByText('Message: Write the message.')).toBeOnTheScreen();
  });

  it('asks before discarding a typed name', async () => {
    await renderFilePreview();
    await typeText('Name', 'Expo');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('exports an imported playbook in the same format', async () => {
    const {adapters} = await renderFilePreview();
    await typeText('Name', 'Expo');
    await pressButton('Import 1 item');

    await pressButton('Playbook options');
    await pressButton('Export as CSV');

    expect(await waitUntil(() => adapters.files.getSharedFiles()[0])).toEqual({
      name: 'Expo.csv',
      mimeType: 'text/csv',
      text: '\ufeffkind,title,subject,message,link\r\nDemo video,Café demo,,"Hi {{firstName}}, take a look",https://video.example/a\r\n',
    });
  });
});

it('creates a playbook and an item, with a live preview and a field inserted at the cursor', async () => {
  const {account} = await renderApp({
    prepare: client => insertTestContact(client, {industry: 'Wine'}),
  });
  await openTab('Playbooks');
  await pressButton('Write my own');
  await typeText('Name', 'Tastings');
  await pressButton(/^Industry/);
  await typeText('Search or add an industry', 'WINE');
  await pressControl('radio', 'Wine');
  await pressButton('Create playbook');
  await pressButton('Add item');

  await typeText('Title', 'Invitation');
  await typeText('Message', 'Hi , join us.{{venue}}');
  fireEvent(screen.getByLabelText('Message'), 'selectionChange', {
    nativeEvent: {selection: {start: 3, end: 3}},
  });
  await pressButton('Insert First name');

  expect(await screen.findByText('Hi Ana, join us.')).toBeOnTheScreen();
  expect(screen.getByText(/no such field: \{\{venue\}\}/)).toBeOnTheScreen();
  await pressButton('Save');
  await waitFor(async () =>
    expect(await readServerDocuments('playbookItems', account.userId)).toMatchObject([
      {body: 'Hi {{firstName}}, join us.{{venue}}'},
    ]),
  );
  expect(await readServerDocuments('playbooks', account.userId)).toMatchObject([
    {name: 'Tastings', industry: 'Wine'},
  ]);
});

describe('offline changes', () => {
  async function renderOfflinePlaybook() {
    const app = await renderApp({
      async prepare(client) {
        await createTestPlaybook(client, [{title: 'Opener'}, {title: 'Closer'}]);
        await createTestPlaybook(client, [], {name: 'Renewals'});
      },
    });
    app.adapters.network.setOnline(false);
    await openTestPlaybook();
    return app;
  }

  it('reorders items', async () => {
    await renderOfflinePlaybook();

    await pressButton('Reorder');
    await pressButton('Move Closer up');

    expect(
      await screen.findByRole('button', {name: 'Move Closer up', disabled: true}),
    ).toBeOnTheScreen();
  });

  it('deletes an item from its editor', async () => {
    await renderOfflinePlaybook();
    await openItemEditor('Opener');

    await pressButton('Delete item');
    await pressButton('Delete');

    expect(await screen.findByText('Items (1)')).toBeOnTheScreen();
  });

  it('deletes a playbook without the item that was moved out of it', async () => {
    const {account, adapters} = await renderOfflinePlaybook();
    await pressButton('More for Closer');
    await pressButton('Move to another playbook');
    await pressControl('radio', /Renewals/);
    await screen.findByText('Moved to Renewals');

    await pressButton('Playbook options');
    await pressButton('Delete playbook');
    await pressButton('Delete');
    await screen.findByText('My playbooks (1)');
    adapters.network.setOnline(true);

    await waitFor(async () => {
      const items = await readServerDocuments('playbookItems', account.userId);
      expect(items.filter(item => !item.isDeleted)).toMatchObject([{title: 'Closer'}]);
    });
    expect(screen.getByRole('button', {name: 'Renewals · 1 item'})).toBeOnTheScreen();
  });
});

describe('media links', () => {
  async function renderLinkedItem(mediaUrl: string) {
    const app = await renderApp({
      prepare: client => createTestPlaybook(client, [{title: 'Demo', mediaUrl}]),
    });
    await openTestPlaybook();
    return app;
  }

  it('shows the page once the phone is online', async () => {
    const {adapters} = await renderLinkedItem('video.example/a');
    adapters.network.setOnline(false);
    await pressControl('link', 'Open the link of Demo');
    await screen.findByText("You're offline");

    adapters.network.setOnline(true);

    expect(await screen.findByLabelText('Web page https://video.example/a')).toBeOnTheScreen();
  });

  it('hands a link that fails to load to the share sheet and the browser', async () => {
    const url = 'https://unreachable.example/b';
    const {adapters} = await renderLinkedItem(url);
    await pressControl('link', 'Open the link of Demo');
    await screen.findByText("This page didn't load");

    await pressButton('Share link');
    await pressButton('Open in browser');

    expect(await waitUntil(() => adapters.handOff.getHandOffs()[0])).toEqual({
      type: 'browser',
      url,
    });
    expect(adapters.shareSheet.getSharedContent()).toEqual([{title: 'Demo', url}]);
  });
});

describe('company playbooks', () => {
  it('lets an admin publish a copy of a personal playbook to partners', async () => {
    const company = await createTestCompany();
    const partner = await createTestClient(await company.addMember('partner'));
    await renderApp({
      account: await company.addMember('admin'),
      prepare: client => createTestPlaybook(client, [{title: 'Opener'}]),
    });
    await openTestPlaybook();

    await pressButton('Playbook options');
    await pressButton('Publish a copy');
    await pressButton('Who can use it: Employees');
    await pressControl('radio', /^Partners/);
    await pressButton('Publish');

    expect(await screen.findByText('Published by you')).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await listAllPlaybookItems(partner.database)).toMatchObject([{title: 'Opener'}]),
    );
  });

  it.each(['employee', 'admin'] as const)(
    'shows them read-only to another %s, who shares from them offline',
    async role => {
      const company = await createTestCompany();
      const publisher = await createTestClient(await company.addMember('admin', 'Dana Whitfield'));
      await createTestPlaybook(publisher, [{title: 'Opener'}], {audience: 'employees'});
      await syncClients(publisher);
      const {adapters} = await renderApp({
        account: await company.addMember(role),
        prepare: client => insertTestContact(client, {phones: [buildTestPhone('415 555 0132')]}),
      });
      await openTestPlaybook();
      await screen.findByText('Read-only · from Dana Whitfield');
      await screen.findByText('Opener');
      expect(screen.queryByRole('button', {name: /Add item|Playbook options/})).toBeNull();

      adapters.network.setOnline(false);
      await pressButton('Share Opener');
      await pressButton(/Ana Reed/);
      await pressButton('Open in Messages');

      expect(await waitUntil(() => adapters.handOff.getHandOffs()[0])).toEqual({
        type: 'sms',
        e164: '+14155550132',
        text: 'Hi Ana',
      });
    },
  );
});
