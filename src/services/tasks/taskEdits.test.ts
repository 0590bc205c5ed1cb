import type {Contact} from '@pitchfolio/domain';
import {findFilesContaining} from '../../../__tests__/support/databaseFiles';
import {
  createTestContext,
  insertTestContact,
  type TestContext,
} from '../../../__tests__/support/testContext';
import {
  createTestAction,
  DAY_MS,
  HOUR_MS,
  listHistorySummaries,
  scheduleTestFollowUp,
} from '../../../__tests__/support/testTasks';
import {deleteDocumentRows} from '../../database/documentRows';
import {getDocument} from '../../database/documents';
import {listScheduledFollowUps} from '../../database/repositories/followUps';
import {findHistoryItemsByRef} from '../../database/repositories/history';
import {updateAction} from '../actions/updateAction';
import {cancelAction, completeTask} from './closeTask';
import {deleteRecord} from './deleteRecord';
import {reassignTask} from './reassignTask';
import {reopenTask} from './reopenTask';
import {rescheduleTask} from './rescheduleTask';

let context: TestContext;
let ana: Contact;
let ben: Contact;

beforeEach(async () => {
  context = await createTestContext();
  context.adapters.clock.setTime(Date.parse('2027-01-08T10:00'));
  ana = await insertTestContact(context);
  ben = await insertTestContact(context, {firstName: 'Ben', lastName: 'Cole'});
});

describe('createAction', () => {
  it.each([
    ['taken', 'You owe: Send the quote'],
    ['given', 'Owes you: Send the quote'],
  ] as const)('says who owes a %s action', async (direction, expectedSummary) => {
    await createTestAction(context, ana.id, {direction});

    expect(await listHistorySummaries(context, ana.id)).toEqual([expectedSummary]);
  });

  it.each([
    ['Say what needs doing.', {title: '  '}],
    ['Use 200 characters or fewer.', {title: 'x'.repeat(201)}],
    ['Choose a time in the future.', {dueAt: 0}],
    ['This contact is no longer available.', {contactId: 'deleted'}],
  ])('refuses with "%s"', async (message, fields) => {
    await expect(createTestAction(context, ana.id, fields)).rejects.toThrow(message);
  });
});

describe('updateAction', () => {
  it('moves the history item to the new counterpart, with the new wording', async () => {
    const {id, dueAt} = await createTestAction(context, ana.id);

    await updateAction(context, id, {direction: 'given', contactId: ben.id, title: 'Sign', dueAt});

    expect(await listHistorySummaries(context, ana.id)).toEqual([]);
    expect(await listHistorySummaries(context, ben.id)).toEqual(['Owes you: Sign']);
  });
});

describe('completeTask', () => {
  it('records one completion when it is repeated', async () => {
    const {id} = await createTestAction(context, ana.id);

    await Promise.all([completeTask(context, 'actions', id), completeTask(context, 'actions', id)]);

    expect(await listHistorySummaries(context, ana.id)).toEqual([
      'You owe: Send the quote',
      'Done: Send the quote',
    ]);
  });

  it('completes a follow-up whose company contact has been withdrawn', async () => {
    const contact = await insertTestContact(context, {ownerId: 'colleague', firstName: 'Cy'});
    const {id} = await scheduleTestFollowUp(context, contact.id);
    await context.database.runTransaction(transaction =>
      deleteDocumentRows(transaction, 'contacts', [contact.id]),
    );

    await completeTask(context, 'followUps', id);

    expect(await findHistoryItemsByRef(context.database, [id])).toContainEqual(
      expect.objectContaining({summary: 'Follow-up done', contactName: 'Cy Reed'}),
    );
  });
});

describe('cancelAction', () => {
  it('keeps the action as cancelled', async () => {
    const {id} = await createTestAction(context, ana.id);

    await cancelAction(context, id);

    expect((await getDocument(context.database, 'actions', id)).state).toBe('cancelled');
    expect(await listHistorySummaries(context, ana.id)).toContain('Cancelled: Send the quote');
  });
});

describe('reopenTask', () => {
  it('restores a completed follow-up and its history', async () => {
    const followUp = await scheduleTestFollowUp(context, ana.id);
    await completeTask(context, 'followUps', followUp.id);

    await reopenTask(context, 'followUps', followUp.id);

    expect(await listScheduledFollowUps(context.database, ana.id)).toEqual([followUp]);
    expect(await listHistorySummaries(context, ana.id)).toEqual(['Follow-up set for 8 Jan']);
  });

  it('keeps the follow-up that was set after the completion as the only one', async () => {
    const {id} = await scheduleTestFollowUp(context, ana.id);
    await completeTask(context, 'followUps', id);
    const nextFollowUp = await scheduleTestFollowUp(context, ana.id, DAY_MS);

    await expect(reopenTask(context, 'followUps', id)).rejects.toThrow(
      'already has another follow-up',
    );

    expect(await listScheduledFollowUps(context.database, ana.id)).toEqual([nextFollowUp]);
  });
});

describe('rescheduleTask', () => {
  it('gives the history item the new date and note', async () => {
    const {id, dueAt} = await scheduleTestFollowUp(context, ana.id);

    await rescheduleTask(context, 'followUps', id, {dueAt: dueAt + DAY_MS, note: 'Pricing'});

    expect(await findHistoryItemsByRef(context.database, [id])).toMatchObject([
      {summary: 'Follow-up set for 9 Jan', detail: 'Pricing'},
    ]);
  });

  it('edits the note of an overdue follow-up without a new due time', async () => {
    const {id, dueAt} = await scheduleTestFollowUp(context, ana.id);
    context.adapters.clock.advanceTime(DAY_MS);

    await rescheduleTask(context, 'followUps', id, {dueAt, note: ''});

    expect(await getDocument(context.database, 'followUps', id)).toMatchObject({dueAt, note: null});
  });

  it('refuses a task that has been closed', async () => {
    const {id, dueAt} = await createTestAction(context, ana.id);
    await completeTask(context, 'actions', id);

    const rescheduling = rescheduleTask(context, 'actions', id, {dueAt: dueAt + DAY_MS, note: ''});

    await expect(rescheduling).rejects.toThrow('This is no longer open.');
  });
});

describe('reassignTask', () => {
  it('sets both contact ids on the task and on its history', async () => {
    const {id} = await createTestAction(context, ana.id);

    await reassignTask(context, 'actions', id, ben.id);

    const expectedIds = {contactId: ben.id, originalContactId: ben.id};
    expect(await getDocument(context.database, 'actions', id)).toMatchObject(expectedIds);
    expect(await findHistoryItemsByRef(context.database, [id])).toMatchObject([expectedIds]);
  });

  it("resets the new contact's follow-up", async () => {
    const {id} = await scheduleTestFollowUp(context, ana.id, DAY_MS);
    await scheduleTestFollowUp(context, ben.id, HOUR_MS);

    const result = await reassignTask(context, 'followUps', id, ben.id);

    expect(result).toEqual({resetCount: 1});
    expect(await listScheduledFollowUps(context.database, ben.id)).toMatchObject([{id}]);
  });

  it('keeps a follow-up scheduled when its own contact is chosen', async () => {
    const followUp = await scheduleTestFollowUp(context, ana.id);

    await reassignTask(context, 'followUps', followUp.id, ana.id);

    expect(await listScheduledFollowUps(context.database, ana.id)).toEqual([followUp]);
  });
});

describe('deleteRecord', () => {
  it('leaves no text of an action in the database files', async () => {
    const {id} = await createTestAction(context, ana.id, {title: 'Quote for Zanzibar'});
    await completeTask(context, 'actions', id);
    expect(findFilesContaining(context.databaseDirectory, 'Zanzibar')).not.toEqual([]);

    await deleteRecord(context, 'actions', id);

    expect(findFilesContaining(context.databaseDirectory, 'Zanzibar')).toEqual([]);
  });
});
