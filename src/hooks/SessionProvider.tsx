import {InputError} from '@pitchfolio/domain';
import {type Query, QueryCache, QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {type ReactElement, type ReactNode, useEffect, useMemo} from 'react';
import type {Database} from '../database/database';
import {reportError} from '../services/reportError';
import type {Unsubscribe} from '../utils/emitter';
import {createSerialRunner} from '../utils/serialRunner';
import {AccountContext} from './useServiceContext';
import {useSession} from './useSession';

function createQueryClient(): QueryClient {
  // Queries read SQLite, so they need no network and stay fresh until a commit invalidates them.
  // Without gcTime 0, an editor could open on a cached result that predates the last edit.
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => {
        if (!(error instanceof InputError)) {
          reportError(`Query ${query.queryKey[0]}`, error);
        }
      },
    }),
    defaultOptions: {
      queries: {networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false},
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

/** Repeats the queries whose tables a commit changed. Commits during a refresh share the next one. */
function refreshQueriesOnCommit(queryClient: QueryClient, database: Database): Unsubscribe {
  let changedTables = new Set<string>();

  const requestRefresh = createSerialRunner(async () => {
    const refreshedTables = changedTables;
    changedTables = new Set();
    function isAffected(query: Query): boolean {
      const tables = (query.meta?.tables ?? []) as string[];
      return tables.some(table => refreshedTables.has(table));
    }

    // A first read that is still running may predate the commit, and invalidation would reuse it.
    const runningQueries = queryClient
      .getQueryCache()
      .findAll({predicate: isAffected, fetchStatus: 'fetching'});
    await Promise.allSettled(runningQueries.map(query => query.promise));
    await queryClient.invalidateQueries({predicate: isAffected});
  });

  return database.subscribe(tables => {
    tables.forEach(table => changedTables.add(table));
    void requestRefresh();
  });
}

/** Provides the open account, if any, and a query cache that holds only that account's data. */
export function SessionProvider({children}: {children: ReactNode}): ReactElement {
  const session = useSession();
  const context = session.state === 'open' ? session.context : null;
  const {database, queryClient} = useMemo(
    () => ({database: context?.database, queryClient: createQueryClient()}),
    [context],
  );

  useEffect(
    () => database && refreshQueriesOnCommit(queryClient, database),
    [database, queryClient],
  );

  return (
    <AccountContext value={context}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
