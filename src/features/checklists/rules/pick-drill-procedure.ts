import type { Procedure } from '@/content/aircraft-schema';
import type { RandomSource } from '@/utils/random';

import { type ChecklistResults, formatSubjectId } from './results';

const UNTRIED_SCORE_PERCENT = 40;

const MINIMUM_DRILL_WEIGHT = 15;

/** The lower a procedure's latest score, the likelier it is. Mastered ones still come up. */
export function pickDrillProcedure(
  aircraftId: string,
  procedures: readonly Procedure[],
  results: ChecklistResults,
  random: RandomSource,
): Procedure | undefined {
  const weights = procedures.map(({ id }) => {
    const latestPercent = results.bySubjectId[formatSubjectId(aircraftId, id)]?.latestPercent;
    return MINIMUM_DRILL_WEIGHT + 100 - (latestPercent ?? UNTRIED_SCORE_PERCENT);
  });
  let remainingWeight = random() * weights.reduce((sum, weight) => sum + weight, 0);
  return procedures.find((_, index) => {
    remainingWeight -= weights[index] ?? 0;
    return remainingWeight < 0;
  });
}
