import fc from 'fast-check';
import {draftArbitrary} from '../../../__tests__/support/draftArbitrary';
import {
  countChangedRows,
  FIRST_MOBILE,
  getLargestTransactionSize,
  listStoredDocuments,
  listVisibleContacts,
  listVisibleNames,
  PERSONAL_EMAIL,
  SECOND_MOBILE,
} from '../../../__tests__/support/mergeFixtures';
import {
  buildTestDraft,
  buildTestEmail,
  createTestContext,
  insertTestContact,
} from '../../../__tests__/support/testContext';
import type {Database} from '../../database/database';
import {deleteContact} from '../contacts/deleteContact';
import {updateContact} from '../contacts/updateContact';
import {mergeDuplicates} from '../duplicates/mergeDuplicates';
import {startDuplicateDetection} from '../duplicates/startDuplicateDetection';
import {importContactDrafts} from './importContactDrafts';

function buildDrafts(count: number) {
  return Array.from({length: count}, (_, index) =>
    buildTestDraft({
      firstName: `Name${index}`,
      emails: [buildTestEmail(`name${index}@example.com`)],
      note: 'Met at the fair',
    }),
  );
}

it('counts added, merged and unchanged drafts', async () => {
  const context = await createTestContext();
  await insertTestContact(context, {title: 'Buyer', emails: [PERSONAL_EMAIL]});
  const drafts = [
    ...buildDrafts(2),
    buildTestDraft({emails: [PERSONAL_EMAIL]}),
    buildTestDraft({emails: [PERSONAL_EMAIL], phones: [FIRST_MOBILE]}),
  ];

  const result = await importContactDrafts(context, drafts);

  expect(result).toEqual({
    addedCount: 2,
    mergedCount: 1,
    unchangedCount: 1,
    updatedCount: 0,
    isInterrupted: false,
  });
});

it('adds a note to a contact that already has every value', async () => {
  const context = await createTestContext();
  const contact = await insertTestContact(context, {emails: [PERSONAL_EMAIL]});

  await importContactDrafts(context, [
    buildTestDraft({emails: [PERSONAL_EMAIL], note: 'Wants a pilot'}),
  ]);

  expect(await listStoredDocuments(context, 'notes')).toMatchObject([
    {contactId: contact.id, body: 'Wants a pilot'},
  ]);
});

it('matches each name-only draft with one name-only contact', async () => {
  const context = await createTestContext();
  await insertTestContact(context);

  await importContactDrafts(context, [buildTestDraft(), buildTestDraft()]);

  expect(await listVisibleNames(context)).toEqual(['Ana Reed', 'Ana Reed']);
});

it('does not overwrite an edit when the drafts are imported again', async () => {
  const context = await createTestContext();
  const drafts = [
    buildTestDraft({title: 'Buyer', phones: [FIRST_MOBILE], emails: [PERSONAL_EMAIL]}),
  ];
  await importContactDrafts(context, drafts);
  const [contact] = await listVisibleContacts(context);
  await updateContact(context, contact.id, {title: 'Director', phones: [SECOND_MOBILE]});
  await mergeDuplicates(context);

  expect(await countChangedRows(context, () => importContactDrafts(context, drafts))).toBe(0);
});

it('imports a deleted contact again', async () => {
  const context = await createTestContext();
  await importContactDrafts(context, buildDrafts(1));
  await deleteContact(context, (await listVisibleContacts(context))[0].id);

  expect(await importContactDrafts(context, buildDrafts(1))).toMatchObject({addedCount: 1});
});

it('resumes an interrupted import', async () => {
  const context = await createTestContext();
  const controller = new AbortController();

  const firstResult = await importContactDrafts(context, buildDrafts(100), {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  const secondResult = await importContactDrafts(context, buildDrafts(100));

  expect(firstResult).toMatchObject({addedCount: 64, isInterrupted: true});
  expect(secondResult).toMatchObject({addedCount: 36, unchangedCount: 64, isInterrupted: false});
});

it('reports counted progress', async () => {
  const context = await createTestContext();
  const onProgress = jest.fn();

  await importContactDrafts(context, buildDrafts(100), {onProgress});

  expect(onProgress.mock.calls.flat()).toEqual([
    {phase: 'storing', completedCount: 64, totalCount: 100},
    {phase: 'storing', completedCount: 100, totalCount: 100},
    {phase: 'merging', completedCount: 100, totalCount: 100},
  ]);
});

it('commits at most 200 synced writes at a time', async () => {
  const context = await createTestContext();

  await importContactDrafts(context, buildDrafts(300));

  expect(await getLargestTransactionSize(context)).toBeLessThanOrEqual(200);
});

it('runs as many statements for 60 drafts as for 2', async () => {
  async function countStatements(draftCount: number) {
    const context = await createTestContext();
    const spies: jest.SpyInstance[] = [];
    const database: Database = {
      ...context.database,
      runTransaction: work =>
        context.database.runTransaction(transaction => {
          spies.push(jest.spyOn(transaction, 'query'), jest.spyOn(transaction, 'write'));
          return work(transaction);
        }),
    };
    await importContactDrafts({...context, database}, buildDrafts(draftCount));
    return spies.flatMap(spy => spy.mock.calls).length;
  }

  expect(await countStatements(60)).toBe(await countStatements(2));
});

it('sees a third name on a number in a later chunk before it merges the first two', async () => {
  const context = await createTestContext();
  const stopDetection = startDuplicateDetection(context);
  const [ana, ben, cy] = ['Ana', 'Ben', 'Cy'].map(firstName =>
    buildTestDraft({firstName, phones: [FIRST_MOBILE]}),
  );

  await importContactDrafts(context, [ana, ben, ...buildDrafts(200), cy]);
  stopDetection();

  expect(await listStoredDocuments(context, 'merges')).toEqual([]);
});

it('changes nothing when any drafts are imported again', async () => {
  const draftsArbitrary = fc.array(
    fc
      .tuple(draftArbitrary, fc.constantFrom(undefined, 'First note', 'Second note'))
      .map(([draft, note]) => ({...draft, note})),
    {minLength: 1, maxLength: 12},
  );
  await fc.assert(
    fc.asyncProperty(draftsArbitrary, async drafts => {
      const context = await createTestContext();
      await importContactDrafts(context, drafts);

      expect(await countChangedRows(context, () => importContactDrafts(context, drafts))).toBe(0);
    }),
    {seed: 20_270_108, numRuns: 30},
  );
});
