import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { useIsOnline } from '@/api/use-is-online';
import { ErrorView, LoadingView, OfflineView } from '@/components/state-views';

/** The offline, error or loading state of a weather query that has no data to show. */
export function WeatherFallback({ query }: { query: UseQueryResult }): ReactElement {
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineView message="Weather loads as soon as you are back online." />;
  if (query.isError)
    return (
      <ErrorView
        title="Weather did not load"
        message={getErrorMessage(query.error)}
        onRetry={() => void query.refetch()}
      />
    );
  return <LoadingView label="Loading weather" />;
}
