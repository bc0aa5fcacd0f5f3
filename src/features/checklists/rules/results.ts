import { z } from 'zod';

import type { Schemas } from '@/api/schemas';

const MAX_REACTION_COUNT = 20;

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

export function isMastered(results: ProcedureResults | undefined): boolean {
  return results?.bestRecallPercent === 100 || results?.bestRunPercent === 100;
}
