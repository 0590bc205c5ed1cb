import {
  COLLECTION_NAMES,
  type ContactFileFormat,
  openContactFile,
  parseContactsCsv,
  SYSTEM_LIST_IDS,
} from '@pitchfolio/domain';
import {createTestPlaybook} from '../../../__tests__/support/playbooks';
import {
  buildTestDraft,
  buildTestEmail,
  buildTestPhone,
  createTestContext,
  insertTestContact,
  type TestContext,
} from '../../../__tests__/support/testContext';
import {insertDocuments} from '../../database/writes';
import {buildContact} from '../contacts/buildContact';
import {addListMembers} from '../lists/listMembers';
import {createList} from '../lists/lists';
import {exportAccount} from './exportAccount';
import {exportContacts} from './exportContacts';
import {importContactFile} from './importContactFile';

const CSV_REQUEST = {format: 'csv', title: 'All contacts'} as const;

function getSharedFile(context: TestContext) {
  return context.adapters.files.getSharedFiles()[0];
}

function readExportedNames(context: TestContext): string[] {
  return parseContactsCsv(getSharedFile(context).text, 'US').contacts.map(
    contact => contact.firstName,
  );
}

async function insertNumberedContacts(context: TestContext, count: number): Promise<string[]> {
  const firstNames = Array.from({length: count}, (_, index) => `Contact ${1_000 + index}`);
  const contacts = firstNames.map(firstName => buildContact(context, buildTestDraft({firstName})));
  await context.database.runTransaction(transaction =>
    insertDocuments(transaction, 'contacts', contacts),
  );
  return firstNames;
}

describe('exportContacts', () => {
  it('writes every page', async () => {
    const context = await createTestContext();
    const firstNames = await insertNumberedContacts(context, 120);

    await exportContacts(context, CSV_REQUEST);

    expect(readExportedNames(context)).toEqual(firstNames);
  });

  it("leaves out another member's contacts and absorbed ones", async () => {
    const context = await createTestContext();
    const survivor = await insertTestContact(context, {firstName: 'Own'});
    await insertTestContact(context, {firstName: 'Absorbed', mergedIntoId: survivor.id});
    await insertTestContact(context, {firstName: 'Shared', ownerId: 'other-user'});

    await exportContacts(context, CSV_REQUEST);

    expect(readExportedNames(context)).toEqual(['Own']);
  });

  it('writes only the members of a list', async () => {
    const context = await createTestContext();
    const member = await insertTestContact(context, {firstName: 'Member'});
    await insertTestContact(context, {firstName: 'Other'});
    const list = await createList(context, 'Trade fair');
    await addListMembers(context, list.id, [member.id]);

    await exportContacts(context, {...CSV_REQUEST, listId: list.id});

    expect(readExportedNames(context)).toEqual(['Member']);
  });

  it.each(SYSTEM_LIST_IDS)('exports the system list %s', async listId => {
    const context = await createTestContext();
    await insertTestContact(context);

    await exportContacts(context, {...CSV_REQUEST, listId});

    expect(readExportedNames(context)).toEqual(
      ['recent', 'neverContacted'].includes(listId) ? ['Ana'] : [],
    );
  });

  it.each<ContactFileFormat>(['csv', 'vcard'])(
    'writes %s that imports without changing anything',
    async format => {
      const context = await createTestContext();
      await insertTestContact(context, {
        firstName: '=Mike',
        lastName: '',
        phones: [buildTestPhone('555-01')],
      });
      await insertTestContact(context, {
        industry: 'Retail',
        isOptedOut: true,
        phones: [buildTestPhone('415 555 0132'), buildTestPhone('212 555 0100 x101', 'work')],
        emails: [buildTestEmail('ana@acme.example')],
      });
      await exportContacts(context, {format, title: 'All contacts'});
      const {name, text} = getSharedFile(context);

      const result = await importContactFile(context, openContactFile(name, text));

      expect(result).toMatchObject({addedCount: 0, mergedCount: 0, unchangedCount: 2});
    },
  );

  it.each([
    ['../Q1/Q2: Zürich #1', 'Q1 Q2 Zürich 1.csv'],
    ['???', 'Pitchfolio.csv'],
  ])('names the file for %j %s', async (title, expectedName) => {
    const context = await createTestContext();

    await exportContacts(context, {format: 'csv', title});

    expect(getSharedFile(context).name).toBe(expectedName);
  });
});

describe('exportAccount', () => {
  it('writes every collection and every page as one JSON object', async () => {
    const context = await createTestContext();
    await insertNumberedContacts(context, 501);

    await exportAccount(context);

    const account = JSON.parse(getSharedFile(context).text);
    expect(Object.keys(account)).toEqual(['formatVersion', 'exportedAt', ...COLLECTION_NAMES]);
    expect(account.contacts).toHaveLength(501);
  });

  it("leaves out other members' documents", async () => {
    const context = await createTestContext();
    await createTestPlaybook(context, [{title: 'Own'}]);
    await createTestPlaybook({...context, userId: 'other-user'}, [{title: 'Published'}]);
    await insertTestContact(context, {ownerId: 'other-user'});

    await exportAccount(context);

    expect(JSON.parse(getSharedFile(context).text)).toMatchObject({
      contacts: [],
      playbooks: [{ownerId: context.userId}],
      playbookItems: [{title: 'Own'}],
    });
  });

  it('refuses to write a partial account during the first download', async () => {
    const context = await createTestContext();
    context.statusTracker.update({isRestored: false});

    await expect(exportAccount(context)).rejects.toThrow('still downloading');
  });
});
