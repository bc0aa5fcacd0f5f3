import type { Schemas } from '@/api/schemas';
import { applyAttemptToHistory, type QuestionHistory } from '@/study/question-history';
import { defineCollection, defineProjection, useProjection } from '@/sync';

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
