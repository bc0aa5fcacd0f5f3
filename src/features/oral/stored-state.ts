import { z } from 'zod';

import { defineLocalValue, defineProjection } from '@/sync';

import { oralSessionSchema } from './oral-session';

export const sessionInProgress = defineLocalValue({
  name: 'oralSession',
  schema: oralSessionSchema,
});

export const isExaminerMuted = defineLocalValue({ name: 'oralMuted', schema: z.boolean() });

interface OralHistory {
  resultsById: Record<string, boolean>;
  lastPercentByCourse: Record<string, number>;
}

export const oralHistory = defineProjection<OralHistory>({
  name: 'oralHistory',
  version: 1,
  createState: () => ({ resultsById: {}, lastPercentByCourse: {} }),
  applyAttempt(state, { kind, courseId, scorePercent, answers }) {
    if (kind !== 'oral' || courseId === undefined) return;
    for (const { questionId, correct } of answers) state.resultsById[questionId] = correct;
    state.lastPercentByCourse[courseId] = scorePercent ?? 0;
  },
});
