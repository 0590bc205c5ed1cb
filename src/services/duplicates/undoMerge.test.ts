import {getContactDetails} from '@pitchfolio/domain';
import {
  createListWithMembers,
  DAY_MS,
  FIRST_MOBILE,
  getMemberIds,
  getStoredDetails,
  insertContactsInOrder,
  insertDuplicatePair,
  listReviewPairs,
  listStoredDocuments,
  listVisibleContacts,
  PERSONAL_EMAIL,
  SECOND_MOBILE,
  THIRD_MOBILE,
} from '../../../__tests__/support/mergeFixtures';
import {
  createTestContext,
  insertTestContact,
  type TestContext,
} from '../../../__tests__/support/testContext';
import {storeDocumentRows} from '../../database/documentRows';
import {getDocument} from '../../database/documents';
import {getUser} from '../../database/repositories/users';
import {setContactAssignment} from '../company/setContactAssignment';
import {updateContact} from '../contacts/updateContact';
import {scheduleFollowUp} from '../followUps/scheduleFollowUp';
import {deleteHistoryItems} from '../history/deleteHistoryItems';
import {createNote} from '../notes/createNote';
import {removeListMembers} from '../lists/listMembers';
import {reconcileAccount} from '../reconciliation/reconcileAccount';
import {mergeDuplicates} from './mergeDuplicates';
import {mergePossibleDuplicate} from './reviewDuplicates';
import {undoMerge} from './undoMerge';

async function createPair() {
  const context = await createTestContext();
  const [survivor, absorbed] = await insertDuplicatePair(context);
  return {context, survivor, absorbed};
}

async function createMergedPair() {
  const fixture = await createPair();
  const [merge] = await mergeDuplicates(fixture.context);
  return {...fixture, merge};
}

async function listVisibleDetails(context: TestContext) {
  return (await listVisibleContacts(context)).map(getContactDetails);
}

it('restores both contacts, which stay separate', async () => {
  const {context, survivor, absorbed, merge} = await createMergedPair();

  await undoMerge(context, merge.id);
  await mergeDuplicates(context);

  expect(await listVisibleDetails(context)).toEqual([survivor, absorbed].map(getContactDetails));
  expect(await listReviewPairs(context)).toEqual([]);
});

it('keeps the edits made since the merge', async () => {
  const {context, survivor, merge} = await createMergedPair();
  await updateContact(context, survivor.id, {title: 'CEO', phones: [SECOND_MOBILE, THIRD_MOBILE]});

  await undoMerge(context, merge.id);

  expect(await getStoredDetails(context, survivor.id)).toMatchObject({
    title: 'CEO',
    phones: [THIRD_MOBILE],
  });
});

it('applies "Do not contact" that was set since the merge to both', async () => {
  const {context, survivor, merge} = await createMergedPair();
  await updateContact(context, survivor.id, {isOptedOut: true});

  await undoMerge(context, merge.id);

  expect(await listVisibleContacts(context)).toMatchObject([
    {isOptedOut: true},
    {isOptedOut: true},
  ]);
});

it('returns earlier notes and leaves later ones with the survivor', async () => {
  const {context, survivor, absorbed} = await createPair();
  const earlierNote = await createNote(context, absorbed.id, 'Earlier');
  const [merge] = await mergeDuplicates(context);
  const laterNote = await createNote(context, survivor.id, 'Later');

  await undoMerge(context, merge.id);

  expect(await getDocument(context.database, 'notes', earlierNote.id)).toEqual(earlierNote);
  expect(await getDocument(context.database, 'notes', laterNote.id)).toEqual(laterNote);
});

it('schedules the follow-up that the merge reset', async () => {
  const {context, survivor, absorbed} = await createPair();
  await scheduleFollowUp(context, survivor.id, {dueAt: Date.now() + 2 * DAY_MS, note: ''});
  await scheduleFollowUp(context, absorbed.id, {dueAt: Date.now() + DAY_MS, note: ''});
  const followUps = await listStoredDocuments(context, 'followUps');
  const [merge] = await mergeDuplicates(context);

  await undoMerge(context, merge.id);

  expect(await listStoredDocuments(context, 'followUps')).toEqual(followUps);
});

it('returns nobody to a list that the merged contact has left', async () => {
  const {context, survivor, absorbed} = await createPair();
  const listId = await createListWithMembers(context, 'Leads', [absorbed.id]);
  const [merge] = await mergeDuplicates(context);
  await removeListMembers(context, listId, [survivor.id]);

  await undoMerge(context, merge.id);

  expect(await getMemberIds(context, listId)).toEqual([]);
});

it('undoes the inner merge of a chain', async () => {
  const {context, absorbed, merge} = await createMergedPair();
  await insertTestContact(context, {
    phones: [THIRD_MOBILE],
    emails: [PERSONAL_EMAIL],
    createdAt: -1,
    updatedAt: -1,
  });
  await mergeDuplicates(context);

  await undoMerge(context, merge.id);
  await mergeDuplicates(context);

  expect(await listVisibleDetails(context)).toMatchObject([
    {title: 'Buyer', phones: [THIRD_MOBILE, FIRST_MOBILE]},
    getContactDetails(absorbed),
  ]);
});

it('leaves a number that another absorbed contact also has', async () => {
  const {context, survivor, merge} = await createMergedPair();
  await insertTestContact(context, {phones: [SECOND_MOBILE]});
  await mergeDuplicates(context);

  await undoMerge(context, merge.id);

  expect((await getStoredDetails(context, survivor.id)).phones).toEqual([
    FIRST_MOBILE,
    SECOND_MOBILE,
  ]);
});

it('refuses a second undo', async () => {
  const {context, merge} = await createMergedPair();
  await undoMerge(context, merge.id);

  await expect(undoMerge(context, merge.id)).rejects.toThrow('This merge has already been undone.');
});

it('refuses an undo after 30 days', async () => {
  const {context, merge} = await createMergedPair();
  context.adapters.clock.advanceTime(30 * DAY_MS);

  await expect(undoMerge(context, merge.id)).rejects.toThrow(
    'A merge can only be undone for 30 days.',
  );
});

it.each([
  [30, 1],
  [31, 0],
])(
  'after %d days keeps %d snapshots, allowing for a clock that is a day ahead',
  async (dayCount, expectedCount) => {
    const {context} = await createMergedPair();
    context.adapters.clock.advanceTime(dayCount * DAY_MS);

    await reconcileAccount(context);

    expect(await listStoredDocuments(context, 'merges')).toHaveLength(expectedCount);
    expect(await listVisibleContacts(context)).toHaveLength(1);
  },
);

it("deletes the snapshots with the merge's history item", async () => {
  const {context} = await createMergedPair();
  const [historyItem] = await listStoredDocuments(context, 'history');

  await deleteHistoryItems(context, [historyItem.id]);

  expect(await listStoredDocuments(context, 'merges')).toEqual([]);
});

describe('with a contact that is assigned to the company', () => {
  async function createAssignedMerge() {
    const context = await createTestContext();
    const user = await getUser(context.database, context.userId);
    await context.database.runTransaction(transaction =>
      storeDocumentRows(transaction, 'users', [{...user, companyId: 'company', role: 'employee'}]),
    );
    const [survivor, absorbed] = await insertContactsInOrder(
      context,
      {emails: [PERSONAL_EMAIL]},
      {emails: [PERSONAL_EMAIL]},
    );
    await setContactAssignment(context, absorbed.id, true);
    const merge = await mergePossibleDuplicate(context, {
      firstId: survivor.id,
      secondId: absorbed.id,
    });
    return {context, survivor, absorbed, merge};
  }

  async function listSharedIds(context: TestContext) {
    return (await listStoredDocuments(context, 'contacts'))
      .filter(contact => contact.sharedWithCompany)
      .map(({id}) => id);
  }

  it('moves the assignment to the survivor', async () => {
    const {context, survivor} = await createAssignedMerge();

    expect(await listSharedIds(context)).toEqual([survivor.id]);
  });

  it('returns the assignment on undo', async () => {
    const {context, absorbed, merge} = await createAssignedMerge();

    await undoMerge(context, merge.id);

    expect(await listSharedIds(context)).toEqual([absorbed.id]);
  });

  it('shares nothing on undo after a withdrawal', async () => {
    const {context, survivor, merge} = await createAssignedMerge();
    await setContactAssignment(context, survivor.id, false);

    await undoMerge(context, merge.id);

    expect(await listSharedIds(context)).toEqual([]);
  });
});
