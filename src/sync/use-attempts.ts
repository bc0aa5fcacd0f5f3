import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useErrorBoundary } from '@/utils/use-error-boundary';

import { useAccount } from './account-context';
import type { StoredAttempt } from './attempt-history';
import type { Projection } from './projection-store';

export function defineProjection<State>(projection: Projection<State>): Projection<State> {
  return projection;
}

/** Returns the projection's state, or `undefined` while it loads. */
export function useProjection<State>(projection: Projection<State>): State | undefined {
  const { projections } = useAccount();
  const showError = useErrorBoundary();
  useEffect(() => {
    projections.activate(projection).catch(showError);
  }, [projection, projections, showError]);
  return useStore(projections.store, (snapshots) => snapshots[projection.name]?.state) as
    State | undefined;
}

/** Returns the attempt, `null` when there is none, or `undefined` while it loads. */
export function useAttempt({
  id,
  localDate,
}: Pick<StoredAttempt, 'id' | 'localDate'>): StoredAttempt | null | undefined {
  const { history } = useAccount();
  return useQuery({
    queryKey: ['attempt', localDate, id],
    queryFn: async () => (await history.find(id, localDate)) ?? null,
    networkMode: 'always',
    throwOnError: true,
  }).data;
}
