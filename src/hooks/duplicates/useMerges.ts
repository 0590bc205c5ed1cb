import {type Merge, UNDO_PERIOD_MS} from '@pitchfolio/domain';
import type {UseInfiniteQueryResult, UseMutationResult} from '@tanstack/react-query';
import {duplicateStrings} from '../../constants/strings/duplicates';
import {
  countUndoableMerges,
  listUndoableMerges,
  type MergeCursor,
} from '../../database/repositories/merges';
import type {ServiceContext} from '../../services/context';
import {undoMerge} from '../../services/duplicates/undoMerge';
import {useDatabasePages, useDatabaseQuery} from '../useDatabaseQuery';
import {useServiceMutation} from '../useServiceMutation';

const MERGE_TABLES = ['merges', 'contacts'];

function getUndoPeriodStart(context: ServiceContext): number {
  return context.adapters.clock.getTime() - UNDO_PERIOD_MS;
}

export function useUndoableMerges(): UseInfiniteQueryResult<Merge[]> {
  return useDatabasePages<Merge, MergeCursor>({
    key: ['undoableMerges'],
    tables: MERGE_TABLES,
    read: (context, cursor) =>
      listUndoableMerges(context.database, getUndoPeriodStart(context), cursor),
  });
}

export function useUndoableMergeCount(): number {
  const query = useDatabaseQuery({
    key: ['undoableMergeCount'],
    tables: MERGE_TABLES,
    read: context => countUndoableMerges(context.database, getUndoPeriodStart(context)),
  });
  return query.data ?? 0;
}

export function useUndoMerge(): UseMutationResult<void, Error, string> {
  return useServiceMutation(async (context, mergeId: string) => {
    await undoMerge(context, mergeId);
    context.showNotice({tone: 'success', message: duplicateStrings.mergeUndone});
  });
}
