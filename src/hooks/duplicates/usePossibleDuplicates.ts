import type {Merge} from '@pitchfolio/domain';
import type {UseInfiniteQueryResult, UseMutationResult} from '@tanstack/react-query';
import {duplicateStrings} from '../../constants/strings/duplicates';
import {
  type ContactPair,
  listPossibleDuplicates,
  type PossibleDuplicate,
} from '../../database/repositories/possibleDuplicates';
import {showMergeNotice} from '../../services/duplicates/mergeDuplicates';
import {
  keepAllSeparate,
  keepSeparate,
  mergePossibleDuplicate,
} from '../../services/duplicates/reviewDuplicates';
import {useDatabasePages} from '../useDatabaseQuery';
import {useServiceMutation} from '../useServiceMutation';

export type {PossibleDuplicate};

export function usePossibleDuplicates(): UseInfiniteQueryResult<PossibleDuplicate[]> {
  return useDatabasePages<PossibleDuplicate, ContactPair>({
    key: ['possibleDuplicates'],
    tables: ['possibleDuplicates', 'contacts'],
    read: (context, cursor) => listPossibleDuplicates(context.database, cursor),
  });
}

// These show their own notice, because the card that calls them unmounts on success.

export function useMergePossibleDuplicate(): UseMutationResult<Merge, Error, ContactPair> {
  return useServiceMutation(async (context, pair: ContactPair) => {
    const merge = await mergePossibleDuplicate(context, pair);
    showMergeNotice(context, [merge]);
    return merge;
  });
}

export function useKeepSeparate(): UseMutationResult<void, Error, ContactPair> {
  return useServiceMutation(async (context, pair: ContactPair) => {
    await keepSeparate(context, pair);
    context.showNotice({tone: 'success', message: duplicateStrings.keptSeparate});
  });
}

export function useKeepAllSeparate(): UseMutationResult<void, Error, void> {
  return useServiceMutation(keepAllSeparate);
}
