import {buildContactSearchText, getContactSearchTerms} from '@pitchfolio/domain';
import fc from 'fast-check';
import {
  buildTestDraft,
  createTestContext,
  insertTestContact,
  type TestContext,
} from '../../../__tests__/support/testContext';
import {buildContact} from '../../services/contacts/buildContact';
import {selectDocuments} from '../documents';
import {deleteDocuments, insertDocuments, updateDocument} from '../writes';
import {readContactPage} from './contactCards';
import {MAX_CANDIDATE_COUNT} from './searchConditions';
import {findCandidateRowIds} from './trigrams';

async function insertContacts(context: TestContext, firstNames: string[]) {
  const contacts = firstNames.map(firstName => buildContact(context, buildTestDraft({firstName})));
  await context.database.runTransaction(transaction =>
    insertDocuments(transaction, 'contacts', contacts),
  );
  return contacts;
}

async function searchContactIds({database, userId}: TestContext, searchQuery: string) {
  const contactIds: string[] = [];
  let cursor = null;
  do {
    const page = await readContactPage(database, {userId, now: 0, searchQuery}, cursor);
    contactIds.push(...page.items.map(contact => contact.id));
    cursor = page.nextCursor;
  } while (cursor);
  return contactIds.sort();
}

async function listTrigrams({database}: TestContext) {
  const rows = await database.query<{trigram: string}>('SELECT trigram FROM contactTrigrams');
  return rows.map(row => row.trigram);
}

it('finds what a full scan finds, after inserts, edits and deletions', async () => {
  const context = await createTestContext();
  const unit = fc.constantFrom(...'abÉ12 "\\*?[]^李😀😁');
  const sampleTexts = (seed: number, minLength: number, maxLength: number) =>
    fc.sample(fc.string({unit, minLength, maxLength}), {seed, numRuns: 200});
  const contacts = await insertContacts(context, sampleTexts(1, 1, 20));
  await context.database.runTransaction(async transaction => {
    for (const [index, firstName] of sampleTexts(2, 1, 20).slice(0, 40).entries()) {
      await updateDocument(transaction, 'contacts', contacts[index * 5].id, {firstName});
      await deleteDocuments(transaction, 'contacts', [contacts[index * 5 + 4].id]);
    }
  });
  await insertContacts(context, sampleTexts(3, 1, 20));
  const storedContacts = await selectDocuments(context.database, 'contacts', 'ORDER BY id');

  for (const query of sampleTexts(4, 1, 4)) {
    const terms = getContactSearchTerms(query);
    const expectedIds = storedContacts
      .filter(contact => terms.every(term => buildContactSearchText(contact).includes(term)))
      .map(contact => contact.id);
    expect([query, await searchContactIds(context, query)]).toEqual([query, expectedIds]);
  }
});

it('finds every match of a term that is too common for the index', async () => {
  const context = await createTestContext();
  await insertContacts(context, Array(MAX_CANDIDATE_COUNT + 5).fill('Maria'));

  expect(
    await findCandidateRowIds(context.database, 'contactIndex', ['maria'], MAX_CANDIDATE_COUNT),
  ).toBeNull();
  expect(await searchContactIds(context, 'maria')).toHaveLength(MAX_CANDIDATE_COUNT + 5);
});

it('keeps no trigram of a deleted contact', async () => {
  const context = await createTestContext();
  await insertTestContact(context);
  const expectedTrigrams = await listTrigrams(context);
  const contact = await insertTestContact(context, {firstName: 'Zygmunt'});

  await context.database.runTransaction(transaction =>
    deleteDocuments(transaction, 'contacts', [contact.id]),
  );

  expect(await listTrigrams(context)).toEqual(expectedTrigrams);
});
