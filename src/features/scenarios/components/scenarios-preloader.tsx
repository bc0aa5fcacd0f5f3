import { useLocalValue } from '@/sync';

import { useReachedEndingIds, useScenarios } from '../queries';
import { unfinishedRuns } from '../use-scenario-run';

export function ScenariosPreloader(): null {
  useScenarios();
  useReachedEndingIds();
  useLocalValue(unfinishedRuns);
  return null;
}
