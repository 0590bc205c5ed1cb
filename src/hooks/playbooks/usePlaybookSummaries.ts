import type {UseQueryResult} from '@tanstack/react-query';
import {
  listPlaybookSummaries,
  type PlaybookFilter,
  type PlaybookSummary,
} from '../../services/playbooks/listPlaybookSummaries';
import {useDatabaseQuery} from '../useDatabaseQuery';

export type {PlaybookFilter, PlaybookSummary};

export function usePlaybookSummaries(filter: PlaybookFilter): UseQueryResult<PlaybookSummary[]> {
  return useDatabaseQuery({
    key: ['playbookSummaries', filter],
    tables: ['playbooks', 'playbookItems'],
    isPreviousDataKept: true,
    read: context => listPlaybookSummaries(context, filter),
  });
}
