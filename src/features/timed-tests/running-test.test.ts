import { createTestCourse } from '@/study/testing/create-test-course';

import { createRunningTest, gradeTest, isTestOver, updateCurrentItem } from './running-test';

const course = createTestCourse({ unitCount: 2 });
const START_MS = Date.parse('2027-01-11T12:00:00Z');
const DEADLINE_MS = Date.parse('2027-01-11T14:00:00Z');

/** 60 questions, of which the first `correctCount` are answered correctly and the rest are blank. */
function takeTest(correctCount: number) {
  const plan = { kind: 'knowledge', title: 'Private', timeLimitMinutes: 120 };
  const questions = Object.values(course.questions);
  let test = createRunningTest({
    attemptId: 'attempt',
    courseId: course.id,
    plan,
    questions,
    nowMs: START_MS,
  });
  for (let currentIndex = 0; currentIndex < correctCount; currentIndex += 1) {
    test = updateCurrentItem({ ...test, currentIndex }, { chosenKey: 'A' }, START_MS);
  }
  return test;
}

describe('a running test', () => {
  it('is over at its deadline and not before', () => {
    expect([DEADLINE_MS - 1, DEADLINE_MS].map((nowMs) => isTestOver(takeTest(0), nowMs))).toEqual([
      false,
      true,
    ]);
  });

  it('ignores an answer after the deadline', () => {
    expect(
      updateCurrentItem(takeTest(0), { chosenKey: 'A' }, DEADLINE_MS).items[0].chosenKey,
    ).toBeNull();
  });
});

describe('gradeTest', () => {
  it.each([
    [42, true],
    [41, false],
  ])('grades %i of 60 as passed: %s', (correctCount, expectedPassed) => {
    expect(gradeTest(takeTest(correctCount)).passed).toBe(expectedPassed);
  });

  it('finishes an expired test at its deadline', () => {
    expect(gradeTest(takeTest(0))).toMatchObject({
      finishedAt: new Date(DEADLINE_MS),
      details: { hasTimedOut: true },
    });
  });
});
