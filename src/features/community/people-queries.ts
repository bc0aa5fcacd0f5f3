import { useFocusEffect } from '@react-navigation/native';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { useApi } from '@/api/api-context';
import { type ApiClient, readData } from '@/api/client';
import { useAccount } from '@/sync';

/** The prefix of every query about other users. A mutation or a notification invalidates them all. */
export const PEOPLE_QUERY_KEY = ['people'];

/** Refetches whenever its screen regains focus, because other users change the data. */
export function usePeopleQuery<Data>(
  key: string[],
  request: (api: ApiClient) => Promise<{ data?: Data }>,
): UseQueryResult<Data> {
  const api = useApi();
  const { userId } = useAccount();
  const query = useQuery({
    queryKey: [...PEOPLE_QUERY_KEY, userId, ...key],
    queryFn: () => readData(request(api)),
  });
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return query;
}

/** On success, refreshes the queries and the synced records. */
export function usePeopleMutation<Variables = void, Data = unknown>(
  request: (api: ApiClient, variables: Variables) => Promise<Data>,
): UseMutationResult<Data, Error, Variables> {
  const api = useApi();
  const { sync } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => request(api, variables),
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: PEOPLE_QUERY_KEY });
      void sync.run();
    },
  });
}

/** The spinner shows only for a pull, not for a background refetch or one that waits for a connection. */
export function usePullToRefresh(query: UseQueryResult): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [isPulled, setIsPulled] = useState(false);
  return {
    refreshing: isPulled && query.isFetching,
    onRefresh: () => {
      setIsPulled(true);
      void query.refetch().finally(() => setIsPulled(false));
    },
  };
}
