import type { Schemas } from '@/api/schemas';
import { defineCollection, defineProjection, useProjection } from '@/sync';

import { applyAttemptToHistory, type QuestionHistory } from './question-history';

/** A record's ID is the bookmarked question's ID. */
export const questionBookmarks = defineCollection<Schemas['QuestionBookmark']>('questionBookmarks');

export const problemReports = defineCollection<Schemas['ProblemReport']>('problemReports');

const questionHistoryProjection = defineProjection<QuestionHistory>({
  name: 'questionHistory',
  version: 1,
  createState: () => ({}),
  applyAttempt: applyAttemptToHistory,
});

export function useQuestionHistory(): QuestionHistory | undefined {
  return useProjection(questionHistoryProjection);
}
