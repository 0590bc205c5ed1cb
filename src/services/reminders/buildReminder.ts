import {isAction, MAX_SUMMARY_LENGTH, type Reminder, truncateText} from '@pitchfolio/domain';
import {actionStrings, followUpStrings} from '../../constants/strings/tasks';
import type {TaskEntry} from '../tasks/taskEntries';

export function buildReminder({task, contactName}: TaskEntry): Reminder {
  const {id, contactId, dueAt} = task;
  if (isAction(task)) {
    const body = actionStrings.formatDirection(task, contactName);
    return {id, contactId, dueAt, title: task.title, body};
  }
  const body = truncateText(task.note ?? followUpStrings.reminderBody, MAX_SUMMARY_LENGTH);
  return {id, contactId, dueAt, title: followUpStrings.formatTitle(contactName), body};
}
