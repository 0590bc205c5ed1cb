import type {UseQueryResult} from '@tanstack/react-query';
import {HISTORY_ENTRY_TABLES} from '../../database/repositories/history';
import {TASK_TABLES} from '../../database/repositories/tasks';
import {
  type Dashboard,
  MAX_EXACT_COUNT,
  readDashboard,
} from '../../services/dashboard/readDashboard';
import {useRefetchEachMinute} from '../useCurrentMinute';
import {useDatabaseQuery} from '../useDatabaseQuery';

export {type Dashboard, MAX_EXACT_COUNT};

export function useDashboard(): UseQueryResult<Dashboard> {
  const query = useDatabaseQuery({
    key: ['dashboard'],
    tables: [...TASK_TABLES, ...HISTORY_ENTRY_TABLES],
    read: readDashboard,
  });
  useRefetchEachMinute(query);
  return query;
}
