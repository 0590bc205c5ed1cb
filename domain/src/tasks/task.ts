import {isSameDay} from 'date-fns/isSameDay';
import type {Action, FollowUp} from '../model';

/** A record with a due time and a reminder. */
export type Task = Action | FollowUp;

export type TaskCollection = 'actions' | 'followUps';

export type DueStatus = 'overdue' | 'today' | 'upcoming';

export const OPEN_TASK_STATES = {actions: 'open', followUps: 'scheduled'} as const;

export function isAction(task: Task): task is Action {
  return 'direction' in task;
}

export function getTaskCollection(task: Task): TaskCollection {
  return isAction(task) ? 'actions' : 'followUps';
}

export function isOpenTask(task: Task): boolean {
  return task.state === OPEN_TASK_STATES[getTaskCollection(task)];
}

export function getDueStatus(dueAt: number, now: number): DueStatus {
  if (dueAt <= now) {
    return 'overdue';
  }
  return isSameDay(dueAt, now) ? 'today' : 'upcoming';
}
