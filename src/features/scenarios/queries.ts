import type { UseQueryResult } from '@tanstack/react-query';

import { useBundledData } from '@/content/bundled-data';
import type { Scenario } from '@/content/scenario-schema';
import { defineProjection, useProjection } from '@/sync';

type EndingIdsByScenarioId = Record<string, string[]>;

const reachedEndings = defineProjection({
  name: 'scenarioEndings',
  version: 1,
  createState: (): EndingIdsByScenarioId => ({}),
  applyAttempt(state, { kind, subjectId, details }) {
    const endingId = details?.endingId;
    if (kind !== 'scenario' || !subjectId || typeof endingId !== 'string') return;
    state[subjectId] = [...new Set([...(state[subjectId] ?? []), endingId])];
  },
});

export function useScenarios(): UseQueryResult<Scenario[]> {
  return useBundledData('scenarios');
}

export function useReachedEndingIds(): EndingIdsByScenarioId | undefined {
  return useProjection(reachedEndings);
}
