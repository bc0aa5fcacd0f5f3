import { defineProjection, useProjection } from '@/sync';

/** Percent by trainer ID. */
type BestScores = Partial<Record<string, number>>;

const bestScores = defineProjection<BestScores>({
  name: 'trainerBestScores',
  version: 1,
  createState: () => ({}),
  applyAttempt(scores, { kind, subjectId, scorePercent = 0 }) {
    if (kind === 'trainer' && subjectId)
      scores[subjectId] = Math.max(scores[subjectId] ?? 0, scorePercent);
  },
});

export function useBestScores(): BestScores | undefined {
  return useProjection(bestScores);
}
