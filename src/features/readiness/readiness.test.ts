import { createTestAnswer } from '@/study/testing/create-test-course';
import { createAttempt } from '@/testing/fixtures';

import { computeReadiness, describeReadiness } from './readiness';
import { applyAttemptToReadiness, createReadinessState } from './readiness-state';

const AREAS = [
  { code: 'PA.I', title: 'Preflight' },
  { code: 'PA.VI', title: 'Navigation' },
];

function createAnswers(count: number, correct: boolean, acsCode = 'PA.I.A.K1') {
  return Array.from({ length: count }, (_, index) =>
    createTestAnswer({ id: `${acsCode}-${index}`, acsCode }, correct),
  );
}

function replayAnswers(...answerLists) {
  const state = createReadinessState();
  for (const answers of answerLists) applyAttemptToReadiness(state, createAttempt({ answers }));
  return { state, readiness: computeReadiness(AREAS, state.recentResults) };
}

describe('readiness', () => {
  it("counts an area's last 50 answers", () => {
    const { readiness } = replayAnswers(createAnswers(30, false), createAnswers(40, true));
    expect(readiness.ratedAreas).toMatchObject([{ code: 'PA.I', percent: 80, answerCount: 50 }]);
  });

  it.each([
    [4, undefined],
    [5, 100],
  ])('rates %i correct answers as %s', (answerCount, expectedPercent) => {
    expect(replayAnswers(createAnswers(answerCount, true)).readiness.percent).toBe(expectedPercent);
  });

  it('does not say "Ready" while an area is unrated', () => {
    expect(describeReadiness(replayAnswers(createAnswers(50, true)).readiness).verdict).toBe(
      'Almost ready',
    );
  });

  it('names the weakest area', () => {
    const { readiness } = replayAnswers(
      createAnswers(5, true),
      createAnswers(5, false, 'PA.VI.A.K1'),
    );
    expect(describeReadiness(readiness).advice).toBe('Navigation needs work');
  });

  it('keeps memorised repeats out of the first-time results', () => {
    const { state } = replayAnswers(createAnswers(3, false), createAnswers(3, true));
    expect(state.firstTimeResults['PA.I']).toEqual([0, 0, 0]);
  });
});
