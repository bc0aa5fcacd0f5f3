import { applyAttemptToProgress, createProgressState, listActiveDates } from './progress-state';
import { createAnswers, createTestAttempt } from './testing/create-test-attempt';

function replayAttempts(...inputs) {
  const state = createProgressState();
  for (const input of inputs) applyAttemptToProgress(state, createTestAttempt(input));
  return state;
}

describe('applyAttemptToProgress', () => {
  it('adds up the XP of three lessons', () => {
    const state = replayAttempts(
      { answers: createAnswers(8, 2) },
      { answers: createAnswers(8, 2) },
      { answers: createAnswers(10) },
    );
    expect(state.xp).toBe(410);
  });

  it('does not make a drill day a streak day', () => {
    const state = replayAttempts({ kind: 'drill', answers: createAnswers(5) });
    expect(listActiveDates(state)).toEqual([]);
  });

  it('keeps the best score and the first date of a repeated lesson', () => {
    const state = replayAttempts(
      { subjectId: 'lift', answers: createAnswers(9, 1), finishedAt: '2027-01-10T12:00:00Z' },
      { subjectId: 'lift', answers: createAnswers(6, 4), finishedAt: '2027-01-11T12:00:00Z' },
    );
    expect(state.courses['private-airplane'].lessons.lift).toEqual({
      bestScore: { correctCount: 9, questionCount: 10 },
      firstFinishedDate: '2027-01-10',
    });
  });

  it('keeps a unit checkride passed after a later failure', () => {
    const checkride = { kind: 'unitCheckride', subjectId: 'airspace' };
    const state = replayAttempts({ ...checkride, passed: true }, { ...checkride, passed: false });
    expect(state.courses['private-airplane'].unitCheckrides.airspace.passed).toBe(true);
  });

  it("keeps each course's lessons apart", () => {
    const state = replayAttempts({ subjectId: 'lift' }, { courseId: 'drone', subjectId: 'loads' });
    expect(Object.keys(state.courses.drone.lessons)).toEqual(['loads']);
  });
});
