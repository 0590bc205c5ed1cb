import type {UseInfiniteQueryResult, UseQueryResult} from '@tanstack/react-query';
import {useEffect} from 'react';
import {findPlaybookItem} from '../../database/repositories/playbookItems';
import {hasUnresolvedAttempt} from '../../database/repositories/requestedAttempts';
import {
  countUnsentShares,
  findShareRecord,
  listUnsentShareRecords,
  SHARE_RECORD_TABLES,
  type ShareCursor,
  type ShareRecord,
  type UnsentShareCounts,
} from '../../database/repositories/shareRecords';
import {watchShareOutcomes} from '../../services/sharing/watchShareOutcomes';
import {useDatabasePages, useDatabaseQuery} from '../useDatabaseQuery';
import {useServiceContext} from '../useServiceContext';

export type {ShareRecord};

export interface ShareDetails extends ShareRecord {
  hasUnresolvedAttempt: boolean;
  hasItem: boolean;
}

export function useShareDetails(shareId: string): UseQueryResult<ShareDetails | null> {
  return useDatabaseQuery({
    key: ['shareDetails', shareId],
    tables: [...SHARE_RECORD_TABLES, 'requestedAttempts', 'playbookItems'],
    async read({database}) {
      const record = await findShareRecord(database, shareId);
      return (
        record && {
          ...record,
          hasUnresolvedAttempt: await hasUnresolvedAttempt(database, record.share),
          hasItem: (await findPlaybookItem(database, record.share.itemId)) !== null,
        }
      );
    },
  });
}

export function useUnsentShares(): UseInfiniteQueryResult<ShareRecord[]> {
  return useDatabasePages({
    key: ['unsentShares'],
    tables: SHARE_RECORD_TABLES,
    read: (context, cursor: ShareCursor | null) => listUnsentShareRecords(context.database, cursor),
  });
}

export function useUnsentShareCounts(): UseQueryResult<UnsentShareCounts> {
  return useDatabaseQuery({
    key: ['unsentShareCounts'],
    tables: ['shares'],
    read: context => countUnsentShares(context.database),
  });
}

/** `listener` must keep its identity between renders. */
export function useShareOutcomes(listener: (record: ShareRecord) => void): void {
  const context = useServiceContext();
  useEffect(() => watchShareOutcomes(context, listener), [context, listener]);
}
