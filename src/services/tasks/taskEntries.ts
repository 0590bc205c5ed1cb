import {getDisplayName, type Task} from '@pitchfolio/domain';
import {taskStrings} from '../../constants/strings/tasks';
import type {Queryable} from '../../database/database';
import {findDocuments} from '../../database/documents';

/** A task with what its row shows about the contact. */
export interface TaskEntry {
  task: Task;
  contactName: string;
  contactOrg: string | null;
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
  const contactsById = new Map(contacts.map(contact => [contact.id, contact]));
  return tasks.map(task => {
    const contact = contactsById.get(task.contactId);
    return {
      task,
      contactName: contact
        ? getDisplayName(contact)
        : (task.contactName ?? taskStrings.unknownContact),
      contactOrg: contact?.org ?? null,
      hasContact: contact !== undefined,
    };
  });
}
