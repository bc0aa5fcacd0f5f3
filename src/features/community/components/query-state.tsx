import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ConnectionError, getErrorMessage, hasStatus } from '@/api/errors';
import { EmptyView, ErrorView, LoadingView, OfflineView } from '@/components/state-views';

/** The loading, offline, not found or error state of a query that has no data to show. */
export function QueryFallback({ query }: { query: UseQueryResult }): ReactElement {
  const { error, isPaused } = query;
  const retryQuery = (): void => void query.refetch();

  if (hasStatus(error, 404)) return <EmptyView pose="thinking" title={getErrorMessage(error)} />;
  if (isPaused || (error instanceof ConnectionError && !error.isTimeout))
    return <OfflineView onRetry={retryQuery} />;
  if (error)
    return (
      <ErrorView title="This didn’t load" message={getErrorMessage(error)} onRetry={retryQuery} />
    );
  return <LoadingView />;
}

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactElement;
}

/** A 404 hides even cached data, because it means that access has ended. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactElement {
  if (query.data === undefined || hasStatus(query.error, 404))
    return <QueryFallback query={query} />;
  return children(query.data);
}
