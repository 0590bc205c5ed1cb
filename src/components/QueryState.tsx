import type {ReactNode} from 'react';
import {ErrorState} from './ErrorState';
import {LoadingState} from './LoadingState';

interface QueryStateProps<Data> {
  query: {data: Data | undefined; isError: boolean; refetch(): unknown};
  /** Rendered when the data is null or an empty array. */
  empty?: ReactNode;
  children(data: NonNullable<Data>): ReactNode;
}

/** Renders the loading, error or empty state of `query`, or `children` with its data. */
export function QueryState<Data>({query, empty, children}: QueryStateProps<Data>): ReactNode {
  const {data} = query;
  if (data === undefined) {
    return query.isError ? <ErrorState onRetry={() => query.refetch()} /> : <LoadingState />;
  }
  if (data === null || (empty !== undefined && Array.isArray(data) && data.length === 0)) {
    return empty;
  }
  return children(data);
}
