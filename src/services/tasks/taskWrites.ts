import {
  type Contact,
  getTaskCollection,
  InputError,
  isOpenTask,
  type Task,
  type TaskCollection,
} from '@pitchfolio/domain';
import {taskStrings} from '../../constants/strings/tasks';
import type {Transaction} from '../../database/database';
import {getDocument} from '../../database/documents';
import {insertDocuments, updateDocuments} from '../../database/writes';
import type {ServiceContext} from '../context';
import {recordHistoryItem} from '../history/historyItems';
import {buildOpeningEvent, updateTaskHistory} from './taskHistory';

/** Throws an InputError when the task has been closed or deleted, as on another phone. */
export async function getOpenTask(
  transaction: Transaction,
  collection: TaskCollection,
  taskId: string,
): Promise<Task> {
  const task = await getDocument(transaction, collection, taskId);
  if (!isOpenTask(task)) {
    throw new InputError(taskStrings.alreadyClosed);
  }
  return task;
}

/** Stores a new task of `contact` with its history item. */
export async function insertTask(
  context: ServiceContext,
  transaction: Transaction,
  contact: Contact,
  task: Task,
): Promise<void> {
  await insertDocuments(transaction, getTaskCollection(task), [task]);
  await recordHistoryItem(context, transaction, contact, buildOpeningEvent(task));
}

/** Applies `changes` to `task` and to its history items, and returns the updated task. */
export async function updateTask(
  transaction: Transaction,
  task: Task,
  changes: Partial<Task>,
): Promise<Task> {
  const updatedTask = {...task, ...changes} as Task;
  await updateDocuments(transaction, getTaskCollection(task), [{document: task, changes}]);
  await updateTaskHistory(transaction, updatedTask);
  return updatedTask;
}
