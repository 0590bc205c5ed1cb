import type {TaskCollection} from '@pitchfolio/domain';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';
import {hasContactsOrHistory} from '../../database/repositories/dashboard';
import {type HistoryEntry, listHistoryEntries} from '../../database/repositories/history';
import {countSharesSince} from '../../database/repositories/shares';
import {countOpenTasks, listOpenTasks} from '../../database/repositories/tasks';
import type {ServiceContext} from '../context';
import {loadTaskEntries, type TaskEntry} from '../tasks/taskEntries';
import {buildTaskFilter, type TaskListName} from '../tasks/taskLists';

/** Counting stops just past this value, so the Dashboard's cost does not grow with the account. */
export const MAX_EXACT_COUNT = 999;

const COUNT_LIMIT = MAX_EXACT_COUNT + 1;
const TASK_ROW_COUNT = 3;
const HISTORY_ROW_COUNT = 5;

export interface Dashboard {
  isEmpty: boolean;
  counts: Record<TaskListName | 'sharedThisWeek', number>;
  /** The open tasks that are due first. */
  tasks: Record<TaskCollection, TaskEntry[]>;
  history: HistoryEntry[];
}

export async function readDashboard({adapters, database}: ServiceContext): Promise<Dashboard> {
  const now = adapters.clock.getTime();

  function countList(listName: TaskListName): Promise<number> {
    return countOpenTasks(database, buildTaskFilter(listName, now), COUNT_LIMIT);
  }

  async function readFirstTasks(collection: TaskCollection): Promise<TaskEntry[]> {
    return loadTaskEntries(
      database,
      await listOpenTasks(database, {tables: [collection]}, TASK_ROW_COUNT),
    );
  }

  const counts = {
    overdue: await countList('overdue'),
    today: await countList('today'),
    followUps: await countList('followUps'),
    actions: await countList('actions'),
    sharedThisWeek: await countSharesSince(database, startOfISOWeek(now).getTime(), COUNT_LIMIT),
  };
  return {
    isEmpty: counts.followUps + counts.actions === 0 && !(await hasContactsOrHistory(database)),
    counts,
    tasks: {followUps: await readFirstTasks('followUps'), actions: await readFirstTasks('actions')},
    history: await listHistoryEntries(database, {}, HISTORY_ROW_COUNT),
  };
}
