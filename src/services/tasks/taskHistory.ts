import {type HistoryItem, isAction, isOpenTask, type Task} from '@pitchfolio/domain';
import {actionStrings, followUpStrings, taskStrings} from '../../constants/strings/tasks';
import type {Transaction} from '../../database/database';
import {findHistoryItemsByRef} from '../../database/repositories/history';
import {deleteDocuments, updateDocuments} from '../../database/writes';
import {formatDate} from '../../utils/formatTime';

type TaskEvent = Pick<HistoryItem, 'type' | 'refId' | 'summary' | 'detail' | 'at'>;

export function buildOpeningEvent(task: Task): TaskEvent {
  const event = {refId: task.id, at: task.createdAt};
  if (isAction(task)) {
    const summary = `${actionStrings.summaryPrefixes[task.direction]}: ${task.title}`;
    return {...event, type: 'action', summary, detail: null};
  }
  const summary = followUpStrings.formatScheduledSummary(formatDate(task.dueAt, task.createdAt));
  return {...event, type: 'followup', summary, detail: task.note};
}

/** `at` must be later than `task.createdAt`, which identifies the opening event. */
export function buildClosingEvent(task: Task, at: number): TaskEvent {
  const summary = isAction(task)
    ? `${taskStrings.closedStates[task.state === 'cancelled' ? 'cancelled' : 'done']}: ${task.title}`
    : followUpStrings.completedSummary;
  return {...buildOpeningEvent(task), summary, at};
}

/** Gives the history items of `task` its contact and text. An open task has no closing item. */
export async function updateTaskHistory(transaction: Transaction, task: Task): Promise<void> {
  const {contactId, originalContactId, contactName} = task;
  for (const item of await findHistoryItemsByRef(transaction, [task.id])) {
    const isClosingItem = item.at > task.createdAt;
    if (isClosingItem && isOpenTask(task)) {
      await deleteDocuments(transaction, 'history', [item.id]);
    } else {
      const event = isClosingItem ? buildClosingEvent(task, item.at) : buildOpeningEvent(task);
      const changes = {...event, contactId, originalContactId, contactName};
      await updateDocuments(transaction, 'history', [{document: item, changes}]);
    }
  }
}
