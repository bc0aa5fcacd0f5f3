import type { UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '@/api/schemas';

import { usePeopleQuery } from './people-queries';

export function usePilotCard(userId: string): UseQueryResult<Schemas['PilotCard']> {
  return usePeopleQuery(['pilot', userId], (api) =>
    api.GET('/pilots/{userId}', { params: { path: { userId } } }),
  );
}

export function useFriendList(): UseQueryResult<Schemas['FriendList']> {
  return usePeopleQuery(['friends'], (api) => api.GET('/friends'));
}

export function useLeaderboard(
  scope: Schemas['LeaderboardScope'],
  period: Schemas['LeaderboardPeriod'],
): UseQueryResult<Schemas['Leaderboard']> {
  return usePeopleQuery(['leaderboard', scope, period], (api) =>
    api.GET('/leaderboard', { params: { query: { scope, period } } }),
  );
}
