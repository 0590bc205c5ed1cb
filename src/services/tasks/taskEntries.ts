import {getDisplayName, type Task} from '@pitchfolio/domain';
import {taskStrings} from '../../constants/strings/tasks';
import type {Queryable} from '../../database/database';
import {findDocuments} from '../../database/documents';

/** A task with what its row shows about the contact. */
export interface TaskEntry {
  task: Task;
  contactName: string;
  /** False after another member has withdrawn the contact from the company. */
  hasContact: boolean;
}

/** Reads the contacts of all `tasks` in one query. */
export async function loadTaskEntries(source: Queryable, tasks: Task[]): Promise<TaskEntry[]> {
  const contacts = await findDocuments(
    source,
    'contacts',
    tasks.map(task => task.contactId),
  );
  const namesById = new Map(contacts.map(contact => [contact.id, getDisplayName(contact)]));
  return tasks.map(task => ({
    task,
    contactName: namesById.get(task.contactId) ?? task.contactName ?? taskStrings.unknownContact,
    hasContact: namesById.has(task.contactId),
  }));
}
