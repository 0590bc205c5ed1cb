import type {UseInfiniteQueryResult, UseQueryResult} from '@tanstack/react-query';
import {
  HISTORY_ENTRY_TABLES,
  type HistoryCursor,
  type HistoryEntry,
  type HistoryFilter,
  listHistoryEntries,
  readHistoryPage,
} from '../../database/repositories/history';
import {useDatabasePages, useDatabaseQuery} from '../useDatabaseQuery';

export type {HistoryEntry, HistoryFilter};

export function useHistoryPages(filter: HistoryFilter): UseInfiniteQueryResult<HistoryEntry[]> {
  return useDatabasePages<HistoryEntry, HistoryCursor>({
    key: ['historyPages', filter],
    tables: HISTORY_ENTRY_TABLES,
    isPreviousDataKept: true,
    read: (context, cursor) => readHistoryPage(context.database, filter, cursor),
  });
}

/** Shares the query of the list that shows `filter`. */
export function useHasHistory(filter: HistoryFilter): boolean {
  return Boolean(useHistoryPages(filter).data?.length);
}

/** The `limit` newest entries of one contact or, without `contactId`, of all contacts. */
export function useLatestHistory(
  limit: number,
  contactId?: string,
): UseQueryResult<HistoryEntry[]> {
  return useDatabaseQuery({
    key: ['latestHistory', limit, contactId],
    tables: HISTORY_ENTRY_TABLES,
    read: context => listHistoryEntries(context.database, {contactId}, limit),
  });
}
