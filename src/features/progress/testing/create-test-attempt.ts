import { type Answer, type AttemptInput, createAttempt } from '../create-attempt';

let attemptCount = 0;

export function createAnswers(correctCount: number, incorrectCount = 0): Answer[] {
  return Array.from({ length: correctCount + incorrectCount }, (_, index) => ({
    questionId: `question-${index}`,
    chosenKey: 'A',
    correct: index < correctCount,
  }));
}

/** A finished lesson, unless `overrides` says otherwise. */
export function createTestAttempt(overrides: Partial<AttemptInput> = {}, timeZone = 'UTC') {
  attemptCount += 1;
  const finishedAt = new Date(overrides.finishedAt ?? '2027-01-11T12:00:00Z');
  return createAttempt(
    {
      id: `attempt-${attemptCount}`,
      kind: 'lesson',
      courseId: 'private-airplane',
      startedAt: finishedAt,
      passed: true,
      ...overrides,
    },
    finishedAt,
    timeZone,
  );
}
