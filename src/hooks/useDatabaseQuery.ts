import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type InfiniteData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {Page} from '../database/pages';
import type {ServiceContext} from '../services/context';
import {useServiceContext} from './useServiceContext';

interface DatabaseQueryOptions {
  /** The query's name, then every value that `read` depends on. */
  key: unknown[];
  /** The tables that `read` depends on. A commit that changes one of them repeats the query. */
  tables: string[];
  isEnabled?: boolean;
  /** Shows the previous key's result while the new one loads, as when typing a search. */
  isPreviousDataKept?: boolean;
}

interface CommonQueryOptions {
  queryKey: unknown[];
  meta: {tables: string[]};
  enabled: boolean;
  placeholderData: typeof keepPreviousData | undefined;
}

function buildCommonOptions(options: DatabaseQueryOptions): CommonQueryOptions {
  return {
    queryKey: options.key,
    meta: {tables: options.tables},
    enabled: options.isEnabled ?? true,
    placeholderData: options.isPreviousDataKept ? keepPreviousData : undefined,
  };
}

function flattenPages<Item, Cursor>(data: InfiniteData<Page<Item, Cursor>>): Item[] {
  return data.pages.flatMap(page => page.items);
}

/** A live result of `read`, which returns null rather than undefined for a missing row. */
export function useDatabaseQuery<Result>(
  options: DatabaseQueryOptions & {read(context: ServiceContext): Promise<Result>},
): UseQueryResult<Result> {
  const context = useServiceContext();
  return useQuery({...buildCommonOptions(options), queryFn: () => options.read(context)});
}

/** A live, paged list. `data` holds the items of all loaded pages. */
export function useDatabasePages<Item, Cursor>(
  options: DatabaseQueryOptions & {
    read(context: ServiceContext, cursor: Cursor | null): Promise<Page<Item, Cursor>>;
  },
): UseInfiniteQueryResult<Item[]> {
  const context = useServiceContext();
  return useInfiniteQuery({
    ...buildCommonOptions(options),
    initialPageParam: null as Cursor | null,
    queryFn: ({pageParam}) => options.read(context, pageParam as Cursor | null),
    getNextPageParam: lastPage => lastPage.nextCursor,
    select: flattenPages<Item, Cursor>,
  });
}
