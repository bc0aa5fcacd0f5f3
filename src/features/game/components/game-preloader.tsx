import { useProfile } from '@/features/profile';
import { useLocalValue } from '@/sync';

import { useGameItems, usePlaysByDate } from '../queries';
import { storedProgress } from '../use-game-progress';

export function GamePreloader(): null {
  useGameItems(useProfile().category);
  usePlaysByDate();
  useLocalValue(storedProgress);
  return null;
}
