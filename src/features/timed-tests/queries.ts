import { defineLocalValue, defineProjection, useLocalValue, useProjection } from '@/sync';

import { type RunningTest, runningTestSchema } from './running-test';
import { applyAttemptToTestHistory, type TestHistory, type TestSummary } from './test-history';

const runningTest = defineLocalValue({ name: 'runningTest', schema: runningTestSchema });

const testHistoryProjection = defineProjection<TestHistory>({
  name: 'testHistory',
  version: 1,
  createState: () => ({}),
  applyAttempt: applyAttemptToTestHistory,
});

/** With the test being drawn, five knowledge tests in a row share no question. */
const RECENT_TEST_COUNT = 4;

const recentKnowledgeTestsProjection = defineProjection<string[][]>({
  name: 'recentKnowledgeTests',
  version: 1,
  createState: () => [],
  applyAttempt(tests, { kind, answers }) {
    if (kind !== 'knowledge') return;
    tests.push(answers.map((answer) => answer.questionId));
    if (tests.length > RECENT_TEST_COUNT) tests.shift();
  },
});

/** The device runs one test at a time. It is `undefined` while it loads and `null` without one. */
export function useRunningTest(): [
  test: RunningTest | null | undefined,
  setTest: (test: RunningTest | null) => void,
] {
  return useLocalValue(runningTest);
}

/** Oldest first. */
export function useTestHistory(courseId: string): TestSummary[] | undefined {
  const history = useProjection(testHistoryProjection);
  return history && (history[courseId] ?? []);
}

/** The question IDs of each of the last knowledge tests. */
export function useRecentKnowledgeTests(): string[][] | undefined {
  return useProjection(recentKnowledgeTestsProjection);
}
