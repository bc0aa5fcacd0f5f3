import type { AcsArea } from '@/content/course-schema';
import { TEST_PASS_PERCENT, toPercent } from '@/study/scores';

import { type ResultsByArea, scoreResults } from './readiness-state';

export const MIN_AREA_ANSWER_COUNT = 5;
const READY_PERCENT = 85;

export interface AreaReadiness extends AcsArea {
  answerCount: number;
  /** `undefined` under `MIN_AREA_ANSWER_COUNT` answers. */
  percent: number | undefined;
}

export type RatedArea = AreaReadiness & { percent: number };

export interface Readiness {
  /** Weakest first. */
  ratedAreas: RatedArea[];
  unratedAreas: AreaReadiness[];
  /** The mean of the rated areas, or `undefined` without one. */
  percent: number | undefined;
}

export function computeReadiness(
  areas: readonly AcsArea[],
  recentResults: ResultsByArea,
): Readiness {
  const allAreas = areas.map((area): AreaReadiness => {
    const score = scoreResults(recentResults[area.code]);
    const isRated = score.questionCount >= MIN_AREA_ANSWER_COUNT;
    return {
      ...area,
      answerCount: score.questionCount,
      percent: isRated ? toPercent(score) : undefined,
    };
  });
  const ratedAreas = allAreas
    .filter((area): area is RatedArea => area.percent !== undefined)
    .sort((first, second) => first.percent - second.percent);
  const percentSum = ratedAreas.reduce((sum, area) => sum + area.percent, 0);
  return {
    ratedAreas,
    unratedAreas: allAreas.filter((area) => area.percent === undefined),
    percent: ratedAreas.length > 0 ? Math.round(percentSum / ratedAreas.length) : undefined,
  };
}

export function listWeakAreas({ ratedAreas }: Readiness): RatedArea[] {
  return ratedAreas.filter((area) => area.percent < TEST_PASS_PERCENT);
}

/** A student is ready only when every area is rated and none is weak. */
export function describeReadiness(readiness: Readiness): { verdict: string; advice: string } {
  const { percent, ratedAreas, unratedAreas } = readiness;
  if (percent === undefined) {
    return {
      verdict: 'Not enough answers',
      advice: `Answer ${MIN_AREA_ANSWER_COUNT} questions in an area to rate it`,
    };
  }
  const [weakestArea] = listWeakAreas(readiness);
  const coverage = `${ratedAreas.length} of ${ratedAreas.length + unratedAreas.length} areas rated`;
  const advice = weakestArea ? `${weakestArea.title} needs work` : coverage;
  if (percent < TEST_PASS_PERCENT) return { verdict: 'Keep studying', advice };
  if (unratedAreas.length > ratedAreas.length) return { verdict: 'Good start', advice };
  const isReady = percent >= READY_PERCENT && !weakestArea && unratedAreas.length === 0;
  return { verdict: isReady ? 'Ready' : 'Almost ready', advice };
}
