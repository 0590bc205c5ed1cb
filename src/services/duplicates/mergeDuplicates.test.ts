import {
  countChangedRows,
  createListWithMembers,
  DAY_MS,
  FIRST_MOBILE,
  getLargestTransactionSize,
  getMemberIds,
  insertContactsInOrder,
  insertDuplicatePair,
  listReviewPairs,
  listStoredDocuments,
  listVisibleContacts,
  listVisibleNames,
  PERSONAL_EMAIL,
  SECOND_MOBILE,
} from '../../../__tests__/support/mergeFixtures';
import {createTestContext} from '../../../__tests__/support/testContext';
import {waitUntil} from '../../../__tests__/support/waitUntil';
import {insertDocuments} from '../../database/writes';
import {createAction} from '../actions/createAction';
import {updateContact} from '../contacts/updateContact';
import {scheduleFollowUp} from '../followUps/scheduleFollowUp';
import {buildHistoryItem} from '../history/historyItems';
import {createNote} from '../notes/createNote';
import {mergeDuplicates} from './mergeDuplicates';
import {startDuplicateDetection} from './startDuplicateDetection';

describe('automatic merging', () => {
  it('leaves the older contact with the newest values and every number', async () => {
    const context = await createTestContext();
    const [survivor] = await insertDuplicatePair(context);

    await mergeDuplicates(context);

    expect(await listVisibleContacts(context)).toMatchObject([
      {
        id: survivor.id,
        title: 'Director',
        phones: [FIRST_MOBILE, SECOND_MOBILE],
        emails: [PERSONAL_EMAIL],
      },
    ]);
  });

  it('gives the survivor the notes, actions, lists and history of both', async () => {
    const context = await createTestContext();
    const contacts = await insertDuplicatePair(context);
    const listIds = [];
    for (const {id, title} of contacts) {
      await createNote(context, id, 'Met at the fair');
      await createAction(context, {
        contactId: id,
        direction: 'taken',
        title: 'Send a quote',
        dueAt: Date.now() + DAY_MS,
      });
      listIds.push(await createListWithMembers(context, title!, [id]));
    }

    await mergeDuplicates(context);

    const reference = {contactId: contacts[0].id};
    expect(await listStoredDocuments(context, 'notes')).toMatchObject([reference, reference]);
    expect(await listStoredDocuments(context, 'actions')).toMatchObject([reference, reference]);
    expect(await listStoredDocuments(context, 'history')).toMatchObject(Array(5).fill(reference));
    expect(await Promise.all(listIds.map(id => getMemberIds(context, id)))).toEqual([
      [contacts[0].id],
      [contacts[0].id],
    ]);
  });

  it('keeps the earlier follow-up scheduled', async () => {
    const context = await createTestContext();
    const [survivor, absorbed] = await insertDuplicatePair(context);
    await scheduleFollowUp(context, survivor.id, {dueAt: Date.now() + 2 * DAY_MS, note: ''});
    const earlierFollowUp = await scheduleFollowUp(context, absorbed.id, {
      dueAt: Date.now() + DAY_MS,
      note: '',
    });

    await mergeDuplicates(context);

    const followUps = await listStoredDocuments(context, 'followUps');
    expect(followUps.filter(({state}) => state === 'scheduled')).toMatchObject([
      {id: earlierFollowUp.id, contactId: survivor.id},
    ]);
  });

  it('moves a long history in transactions that fit an upload batch', async () => {
    const context = await createTestContext();
    const [survivor, absorbed] = await insertDuplicatePair(context);
    for (const summary of ['First', 'Second', 'Third', 'Fourth', 'Fifth']) {
      const items = Array.from({length: 100}, () =>
        buildHistoryItem(context, absorbed, {type: 'call', summary}),
      );
      await context.database.runTransaction(transaction =>
        insertDocuments(transaction, 'history', items),
      );
    }

    await mergeDuplicates(context);

    const history = await listStoredDocuments(context, 'history');
    expect(history.filter(item => item.contactId === survivor.id)).toHaveLength(501);
    expect(await getLargestTransactionSize(context)).toBeLessThanOrEqual(200);
  });

  it('merges two contacts that only a third connects', async () => {
    const context = await createTestContext();
    await insertContactsInOrder(
      context,
      {phones: [FIRST_MOBILE]},
      {emails: [PERSONAL_EMAIL]},
      {phones: [FIRST_MOBILE], emails: [PERSONAL_EMAIL]},
    );

    await mergeDuplicates(context);

    expect(await listVisibleNames(context)).toEqual(['Ana Reed']);
  });

  it('detects a duplicate after an edit, and tells the user', async () => {
    const context = await createTestContext();
    const stopDetection = startDuplicateDetection(context);
    const [, contact] = await insertContactsInOrder(context, {emails: [PERSONAL_EMAIL]}, {});

    await updateContact(context, contact.id, {emails: [PERSONAL_EMAIL]});

    await waitUntil(() => context.notices.length);
    stopDetection();
    expect(context.notices).toEqual([
      {tone: 'info', message: 'Merged two contacts for Ana Reed. You can undo this in Duplicates.'},
    ]);
  });

  it("never pairs the user's contact with another member's", async () => {
    const context = await createTestContext();
    await insertContactsInOrder(
      context,
      {emails: [PERSONAL_EMAIL]},
      {emails: [PERSONAL_EMAIL], ownerId: 'other-member'},
    );

    expect(await mergeDuplicates(context)).toEqual([]);
    expect(await listReviewPairs(context)).toEqual([]);
  });

  it('waits for the first download', async () => {
    const context = await createTestContext();
    await insertDuplicatePair(context);
    context.statusTracker.update({isRestored: false});

    expect(await mergeDuplicates(context)).toEqual([]);
  });

  it('writes nothing when no contact has changed', async () => {
    const context = await createTestContext();
    await insertDuplicatePair(context);
    await mergeDuplicates(context);

    expect(await countChangedRows(context, () => mergeDuplicates(context))).toBe(0);
  });
});
