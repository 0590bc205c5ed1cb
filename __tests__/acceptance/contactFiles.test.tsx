import {screen, waitFor} from '@testing-library/react-native';
import ICAL from 'ical.js';
import type {FileToPick} from '../../dev/fakes/files';
import {addListMembers} from '../../src/services/lists/listMembers';
import {createList} from '../../src/services/lists/lists';
import {
  openMenuEntry,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  type RenderedApp,
} from '../support/renderApp';
import {readServerDocuments} from '../support/server';
import {buildTestEmail, insertTestContact} from '../support/testContext';
import {waitUntil} from '../support/waitUntil';

async function openFileAction(name: RegExp) {
  await openTab('Contacts');
  await pressButton('Import or export a file');
  await pressButton(name);
}

async function chooseFile(app: RenderedApp, file: FileToPick) {
  app.adapters.files.setFileToPick(file);
  await openFileAction(/Import from a file/);
  await pressButton('Choose a file');
}

function waitForSharedFile(app: RenderedApp) {
  return waitUntil(() => app.adapters.files.getSharedFiles()[0]);
}

describe('import', () => {
  it('imports a sheet with a changed column, and reports what was added, merged and skipped', async () => {
    const app = await renderApp({
      prepare: client => insertTestContact(client, {emails: [buildTestEmail('ana@acme.example')]}),
    });
    const lines = [
      'Trade fair leads',
      'NAME;Works at;Mobile;E-mail;Notes',
      'Ben Cole;Blue Fern;4.15555E+09;;Wants a pilot',
      'Ana Reed;Acme;415 555 0132;ana@acme.example;',
      ';;;;Stand 14',
    ];
    await chooseFile(app, {name: 'leads.csv', text: lines.join('\r\n')});
    expect(await screen.findByText('Columns not imported: Works at.')).toBeOnTheScreen();
    expect(screen.getByText('Some phone numbers have lost digits')).toBeOnTheScreen();

    await pressButton('Works at: Not imported');
    await pressControl('radio', 'Company');
    await pressButton('Import contacts');

    expect(await screen.findByLabelText('Added: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Merged: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Skipped: 1')).toBeOnTheScreen();
    expect(screen.getByText('Row 5')).toBeOnTheScreen();
    await pressButton('Done');
    expect(await screen.findByText('Blue Fern')).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await readServerDocuments('notes', app.account.userId)).toMatchObject([
        {body: 'Wants a pilot'},
      ]),
    );
  });

  it('leads from the result to the contacts whose numbers lost digits', async () => {
    const app = await renderApp();
    await chooseFile(app, {name: 'leads.csv', text: 'Name,Mobile\nBen Cole,4.15555E+09'});
    await pressButton('Import contacts');

    await pressButton('Show contacts to fix');

    await screen.findByRole('heading', {name: 'Needs fixing'});
    expect(await screen.findByRole('button', {name: 'More for Ben Cole'})).toBeOnTheScreen();
  });

  it('imports the cards after a broken one, and changes nothing the second time', async () => {
    const app = await renderApp();
    const file = {
      name: 'cards.vcf',
      text: 'BEGIN:VCARD\nFN:Cut off\nBEGIN:VCARD\nVERSION:4.0\nFN:Ben Cole\nNOTE:Met in May\nEND:VCARD\n',
    };
    await chooseFile(app, file);
    await pressButton('Import contacts');
    expect(await screen.findByLabelText('Added: 1')).toBeOnTheScreen();
    expect(screen.getByText('Card 1')).toBeOnTheScreen();
    await pressButton('Done');

    await chooseFile(app, file);
    await pressButton('Import contacts');

    expect(await screen.findByText('Nothing new to import')).toBeOnTheScreen();
  });

  it('gives the cause and the remedy for a file that cannot be decoded', async () => {
    const app = await renderApp();

    await chooseFile(app, {name: 'outlook.csv', text: 'Name\nZo\ufffd M\ufffdller'});

    expect(await screen.findByText(/isn't saved as UTF-8.*choose “CSV UTF-8”/)).toBeOnTheScreen();
  });
});

describe('export', () => {
  function renderAppWithList() {
    return renderApp({
      async prepare(client) {
        await insertTestContact(client, {firstName: '=Ben', lastName: 'Cole'});
        const member = await insertTestContact(client, {org: 'Reed; Partners'});
        await addListMembers(client, (await createList(client, 'Trade fair')).id, [member.id]);
      },
    });
  }

  it('shares all contacts as CSV whose cells stay text', async () => {
    const app = await renderAppWithList();

    await openFileAction(/Export contacts/);
    await pressButton('Export 2 contacts');

    const file = await waitForSharedFile(app);
    expect(file.name).toBe('All contacts.csv');
    expect(file.text.trim().split('\r\n').slice(1).sort()).toEqual([
      "'=Ben,Cole,,,,,,,,",
      'Ana,Reed,"Reed; Partners",,,,,,,',
    ]);
  });

  it('shares one list as vCards that an independent parser reads', async () => {
    const app = await renderAppWithList();
    await openTab('Contacts');
    await pressButton(/^All contacts/);
    await pressControl('radio', /Trade fair/);

    await openFileAction(/Export/);
    await pressControl('radio', /vCard/);
    await pressButton('Export 1 contact');

    const file = await waitForSharedFile(app);
    expect(file.name).toBe('Trade fair.vcf');
    expect(ICAL.Component.fromString(file.text).getFirstPropertyValue('fn')).toBe('Ana Reed');
  });

  it('shares the whole account as JSON from Settings', async () => {
    const app = await renderAppWithList();

    await openMenuEntry('Settings');
    await pressButton(/Export my data/);

    const account = JSON.parse((await waitForSharedFile(app)).text);
    expect(account).toMatchObject({users: [{name: 'Alex Moreno'}], lists: [{name: 'Trade fair'}]});
    expect(account.contacts).toHaveLength(2);
  });
});
