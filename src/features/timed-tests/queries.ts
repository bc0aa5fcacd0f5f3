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
