import type { SavedAttempt } from '@/features/progress';
import { computeScore, toPercent } from '@/study/scores';
import type { CalendarDate } from '@/utils/calendar-date';

import { testDetailsSchema } from './running-test';
import { TEST_KINDS, type TestKind } from './test-plan';

export const TEST_KIND_TITLES: Record<TestKind, string> = {
  knowledge: 'Knowledge test',
  stage: 'Stage check',
  checkride: 'Checkride',
};

export interface TestSummary {
  attemptId: string;
  localDate: CalendarDate;
  kind: TestKind;
  testCode?: string;
  title: string;
  scorePercent: number;
  passed: boolean;
}

/** By course ID, oldest first. */
export type TestHistory = Record<string, TestSummary[]>;

export function applyAttemptToTestHistory(history: TestHistory, attempt: SavedAttempt): void {
  const kind = TEST_KINDS.find((testKind) => testKind === attempt.kind);
  if (!kind || !attempt.courseId) return;
  (history[attempt.courseId] ??= []).push({
    attemptId: attempt.id,
    localDate: attempt.localDate,
    kind,
    testCode: attempt.subjectId,
    title: testDetailsSchema.safeParse(attempt.details).data?.title ?? TEST_KIND_TITLES[kind],
    scorePercent: toPercent(computeScore(attempt.answers)),
    passed: attempt.passed,
  });
}
