import type { UseQueryResult } from '@tanstack/react-query';

import { useBundledData } from '@/content/bundled-data';
import type { GameCategory, GameItem } from '@/content/game-schema';
import { defineProjection, useProjection } from '@/sync';

import { applyGameAttempt, type PlaysByDate } from './game-history';

const gamePlays = defineProjection({
  name: 'gamePlays',
  version: 1,
  createState: (): PlaysByDate => ({}),
  applyAttempt: applyGameAttempt,
});

export function useGameItems(category: GameCategory): UseQueryResult<GameItem[]> {
  return useBundledData(`game/${category}`);
}

export function usePlaysByDate(): PlaysByDate | undefined {
  return useProjection(gamePlays);
}
