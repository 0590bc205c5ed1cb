import type {Contact} from '@pitchfolio/domain';
import {
  buildTestEmail,
  createTestContext,
  insertTestContact,
  type TestContext,
} from '../../../__tests__/support/testContext';
import {
  createTestAction,
  DAY_MS,
  HOUR_MS,
  insertTestFollowUps,
  scheduleTestFollowUp,
} from '../../../__tests__/support/testTasks';
import {countUnreadReminders} from '../../database/repositories/firedReminders';
import {mergeDuplicates} from '../duplicates/mergeDuplicates';
import {completeTask} from '../tasks/closeTask';
import {reassignTask} from '../tasks/reassignTask';
import {rescheduleTask} from '../tasks/rescheduleTask';
import {listInboxItems, markAllRemindersRead, openReminder} from './inbox';

let context: TestContext;
let contact: Contact;

beforeEach(async () => {
  context = await createTestContext();
  contact = await insertTestContact(context, {emails: [buildTestEmail('ana@fern.example')]});
});

function getUnreadCount() {
  return countUnreadReminders(context.database, context.adapters.clock.getTime(), 100);
}

describe('listInboxItems', () => {
  it('lists the reminders that are due, latest first', async () => {
    const action = await createTestAction(context, contact.id);
    const followUp = await scheduleTestFollowUp(context, contact.id, 2 * HOUR_MS);
    await createTestAction(context, contact.id, {dueAt: followUp.dueAt + DAY_MS});
    context.adapters.clock.advanceTime(3 * HOUR_MS);

    const {items} = await listInboxItems(context, null);

    expect(items).toMatchObject([
      {id: followUp.id, isUnread: true},
      {id: action.id, isUnread: true},
    ]);
    expect(await getUnreadCount()).toBe(2);
  });

  it('leaves out a task that was completed before it was due', async () => {
    const {id} = await createTestAction(context, contact.id);
    await completeTask(context, 'actions', id);
    context.adapters.clock.advanceTime(DAY_MS);

    expect((await listInboxItems(context, null)).items).toEqual([]);
  });

  it('keeps a task that was completed after it was due, as read', async () => {
    const {id} = await createTestAction(context, contact.id);
    context.adapters.clock.advanceTime(DAY_MS);
    await completeTask(context, 'actions', id);

    expect((await listInboxItems(context, null)).items).toMatchObject([{id, isUnread: false}]);
    expect(await getUnreadCount()).toBe(0);
  });

  it('continues on the next page', async () => {
    await insertTestFollowUps(
      context,
      Array.from({length: 52}, (_, index) => index + 1),
    );

    const {nextCursor} = await listInboxItems(context, null);
    const {items} = await listInboxItems(context, nextCursor);

    expect(items.map(item => item.id)).toEqual(['followUp1', 'followUp0']);
  });
});

describe('read state', () => {
  it('marks only the opened reminder as read', async () => {
    const action = await createTestAction(context, contact.id);
    await scheduleTestFollowUp(context, contact.id);
    context.adapters.clock.advanceTime(DAY_MS);

    await openReminder(context, action);

    expect(await getUnreadCount()).toBe(1);
  });

  it.each([
    ['opened', (id: string) => openReminder(context, {id, contactId: contact.id})],
    ['marked as read with all others', () => markAllRemindersRead(context)],
  ])('counts a reminder that was %s again after a postponement', async (_, readReminder) => {
    const {id, dueAt} = await scheduleTestFollowUp(context, contact.id);
    context.adapters.clock.advanceTime(DAY_MS);
    await readReminder(id);
    expect(await getUnreadCount()).toBe(0);

    await rescheduleTask(context, 'followUps', id, {dueAt: dueAt + DAY_MS, note: ''});
    context.adapters.clock.advanceTime(DAY_MS);

    expect(await getUnreadCount()).toBe(1);
  });
});

describe('openReminder', () => {
  it('opens the contact that the task has been reassigned to', async () => {
    const action = await createTestAction(context, contact.id);
    const ben = await insertTestContact(context, {firstName: 'Ben'});
    await reassignTask(context, 'actions', action.id, ben.id);

    expect(await openReminder(context, action)).toEqual({contactId: ben.id, tab: 'actions'});
  });

  it('opens the survivor of a merge, even when the task is gone', async () => {
    const survivor = await insertTestContact(context, {emails: contact.emails, createdAt: 1});
    await mergeDuplicates(context);

    const target = await openReminder(context, {id: 'deleted', contactId: contact.id});

    expect(target).toEqual({contactId: survivor.id});
  });

  it('says so when the contact has been deleted', async () => {
    const opening = openReminder(context, {id: 'deleted', contactId: 'deleted'});

    await expect(opening).rejects.toThrow('This contact is no longer available.');
  });
});
