import type {Task} from '@pitchfolio/domain';
import type {Queryable, Transaction} from '../database';
import {IN_LIST} from '../documents';
import {selectTasks} from './tasks';

export async function listRegisteredNotificationIds(source: Queryable): Promise<string[]> {
  const rows = await source.query<{notifId: string}>('SELECT notifId FROM reminderNotifications');
  return rows.map(row => row.notifId);
}

/** Returns the actions and follow-ups that the notifications with `notifIds` belong to. */
export function findNotifiedTasks(source: Queryable, notifIds: string[]): Promise<Task[]> {
  return selectTasks(source, {
    isOpenOnly: false,
    condition: `id ${IN_LIST}`,
    parameters: [JSON.stringify(notifIds)],
    limit: notifIds.length,
  });
}

export function insertNotificationIds(transaction: Transaction, notifIds: string[]): Promise<void> {
  return transaction.write(
    'reminderNotifications',
    'INSERT OR IGNORE INTO reminderNotifications (notifId) SELECT value FROM json_each(?)',
    [JSON.stringify(notifIds)],
  );
}

export function deleteNotificationIds(transaction: Transaction, notifIds: string[]): Promise<void> {
  return transaction.write(
    'reminderNotifications',
    `DELETE FROM reminderNotifications WHERE notifId ${IN_LIST}`,
    [JSON.stringify(notifIds)],
  );
}
