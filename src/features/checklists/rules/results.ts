import { z } from 'zod';

import type { Schemas } from '@/api/schemas';
import type { Procedure } from '@/content/aircraft-schema';
import type { RandomSource } from '@/utils/random';

const MAX_REACTION_COUNT = 20;
const UNTRIED_SCORE_PERCENT = 40;
const MINIMUM_DRILL_WEIGHT = 15;

const detailsSchema = z.object({
  mode: z.enum(['recall', 'guided', 'test', 'drill']),
  reactionSec: z.number().optional(),
});

export type ResultMode = z.infer<typeof detailsSchema>['mode'];

export interface ProcedureResults {
  bestRecallPercent?: number;
  /** Guided runs do not count: the cockpit showed each control. */
  bestRunPercent?: number;
  latestPercent: number;
}

export interface ChecklistResults {
  bySubjectId: Record<string, ProcedureResults>;
  /** Of surprise drills, oldest first. */
  reactionTimesByAircraftId: Record<string, number[]>;
}

export function formatSubjectId(aircraftId: string, procedureId: string): string {
  return `${aircraftId}/${procedureId}`;
}

export function createChecklistResults(): ChecklistResults {
  return { bySubjectId: {}, reactionTimesByAircraftId: {} };
}

export function applyChecklistAttempt(
  results: ChecklistResults,
  {
    kind,
    subjectId,
    scorePercent = 0,
    details,
  }: Pick<Schemas['Attempt'], 'kind' | 'subjectId' | 'scorePercent' | 'details'>,
): void {
  if (kind !== 'checklist' || !subjectId) return;
  const { data } = detailsSchema.safeParse(details);
  if (!data || data.mode === 'guided') return;

  const previous = results.bySubjectId[subjectId];
  const bestKey = data.mode === 'recall' ? 'bestRecallPercent' : 'bestRunPercent';
  results.bySubjectId[subjectId] = {
    ...previous,
    [bestKey]: Math.max(previous?.[bestKey] ?? 0, scorePercent),
    latestPercent: scorePercent,
  };

  if (data.mode === 'drill' && data.reactionSec !== undefined) {
    const [aircraftId = ''] = subjectId.split('/');
    const reactionTimes = [
      ...(results.reactionTimesByAircraftId[aircraftId] ?? []),
      data.reactionSec,
    ];
    results.reactionTimesByAircraftId[aircraftId] = reactionTimes.slice(-MAX_REACTION_COUNT);
  }
}

/** Each aircraft's engine and power failure checklists are free. */
export function isFreeProcedure({ kind }: Procedure): boolean {
  return kind === 'engineFailure';
}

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

export function isMastered(results: ProcedureResults | undefined): boolean {
  return results?.bestRecallPercent === 100 || results?.bestRunPercent === 100;
}
