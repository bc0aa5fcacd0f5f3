import { z } from 'zod';

import type { CourseQuestion } from '@/content/course-schema';
import { choiceKeySchema } from '@/content/study-schema';
import type { AttemptInput } from '@/features/progress';
import { computeScore, isPassingScore, TEST_PASS_PERCENT, toPercent } from '@/study/scores';

import { TEST_KINDS, type TestPlan } from './test-plan';

/** It holds its own key and code, so a test can be graded without loading its course. */
const testItemSchema = z.object({
  questionId: z.string(),
  acsCode: z.string(),
  correctKey: choiceKeySchema,
  chosenKey: choiceKeySchema.nullable(),
  isFlagged: z.boolean(),
});

export const runningTestSchema = z.object({
  attemptId: z.string(),
  courseId: z.string(),
  kind: z.enum(TEST_KINDS),
  title: z.string(),
  testCode: z.string().optional(),
  unitIds: z.array(z.string()).optional(),
  startedAtMs: z.number(),
  /** An absolute instant, so time passes while the app is closed. */
  deadlineMs: z.number(),
  items: z.array(testItemSchema),
  currentIndex: z.number(),
  /** Set when the user submits before the deadline. */
  submittedAtMs: z.number().optional(),
  /** The attempt's local date, set once it is saved. The test is cleared when its result opens. */
  savedDate: z.string().optional(),
});

export const testDetailsSchema = z.object({
  title: z.string(),
  unitIds: z.array(z.string()).optional(),
  flaggedIndexes: z.array(z.number()),
  hasTimedOut: z.boolean(),
});

export type TestItem = z.infer<typeof testItemSchema>;
export type RunningTest = z.infer<typeof runningTestSchema>;

interface StartOptions {
  attemptId: string;
  courseId: string;
  plan: TestPlan;
  questions: readonly CourseQuestion[];
  nowMs: number;
}

export function createRunningTest({
  attemptId,
  courseId,
  plan,
  questions,
  nowMs,
}: StartOptions): RunningTest {
  const { kind, title, testCode, unitIds } = plan;
  return {
    attemptId,
    courseId,
    kind,
    title,
    testCode,
    unitIds,
    startedAtMs: nowMs,
    deadlineMs: nowMs + plan.timeLimitMinutes * 60_000,
    currentIndex: 0,
    items: questions.map(({ id, acsCode, correctKey }) => ({
      questionId: id,
      acsCode,
      correctKey,
      chosenKey: null,
      isFlagged: false,
    })),
  };
}

export function isTestOver(test: RunningTest, nowMs: number): boolean {
  return test.submittedAtMs !== undefined || nowMs >= test.deadlineMs;
}

/** A change after the test is over is ignored. */
export function updateCurrentItem(
  test: RunningTest,
  changes: Partial<Pick<TestItem, 'chosenKey' | 'isFlagged'>>,
  nowMs: number,
): RunningTest {
  if (isTestOver(test, nowMs)) return test;
  const items = test.items.map((item, index) =>
    index === test.currentIndex ? { ...item, ...changes } : item,
  );
  return { ...test, items };
}

export function countUnanswered(test: RunningTest): number {
  return test.items.filter((item) => item.chosenKey === null).length;
}

export function listFlaggedIndexes(test: RunningTest): number[] {
  return test.items.flatMap((item, index) => (item.isFlagged ? [index] : []));
}

/** An unanswered question is wrong. */
export function gradeTest(test: RunningTest): AttemptInput {
  const answers = test.items.map(({ questionId, acsCode, chosenKey, correctKey }) => ({
    questionId,
    acsCode,
    chosenKey,
    correct: chosenKey === correctKey,
  }));
  const score = computeScore(answers);
  const finishedAtMs = Math.min(test.submittedAtMs ?? test.deadlineMs, test.deadlineMs);
  const details: z.infer<typeof testDetailsSchema> = {
    title: test.title,
    unitIds: test.unitIds,
    flaggedIndexes: listFlaggedIndexes(test),
    hasTimedOut: finishedAtMs === test.deadlineMs,
  };
  return {
    id: test.attemptId,
    kind: test.kind,
    courseId: test.courseId,
    subjectId: test.testCode,
    startedAt: new Date(test.startedAtMs),
    finishedAt: new Date(finishedAtMs),
    answers,
    passed: isPassingScore(score, TEST_PASS_PERCENT),
    scorePercent: toPercent(score),
    details,
  };
}
