import { createSeededRandom } from '@/utils/random';

import { applyAnswer, createTurn, isSatisfactory, overruleKeyPoint } from './oral-session';
import { selectQuestions } from './select-questions';

const QUESTIONS = ['PA.I.A.K1', 'PA.I.A.K2', 'PA.I.B.K1', 'PA.II.A.K1', 'PA.IX.A.K1'].map(
  (acsCode) => ({ id: acsCode, acsCode }),
);

function selectIds(focus, questionCount = 5) {
  const fullFocus = { reportCodes: [], weakAreaCodes: [], resultsById: {}, ...focus };
  return selectQuestions(QUESTIONS, fullFocus, questionCount, createSeededRandom('seed')).map(
    ({ id }) => id,
  );
}

describe('selectQuestions', () => {
  it('asks test-report codes before weak areas', () => {
    const ids = selectIds({ reportCodes: ['PA.I.A.K2'], weakAreaCodes: ['PA.IX'] }, 2);
    expect(ids).toEqual(['PA.I.A.K2', 'PA.IX.A.K1']);
  });

  it('uses the task of a code that has no question', () => {
    expect(selectIds({ reportCodes: ['PA.I.B.K4'] }, 1)).toEqual(['PA.I.B.K1']);
  });

  it('asks a missed question first and a passed one last', () => {
    const ids = selectIds({ resultsById: { 'PA.II.A.K1': false, 'PA.I.A.K1': true } });
    expect([ids[0], ids[4]]).toEqual(['PA.II.A.K1', 'PA.I.A.K1']);
  });

  it('never repeats a question', () => {
    expect(selectIds({ reportCodes: ['PA.I.A.K1'], weakAreaCodes: ['PA.I'] }, 20)).toHaveLength(5);
  });
});

describe('a turn', () => {
  const missedTurn = applyAnswer(createTurn('id'), 'first', [true, false]);

  it('is graded at once after a complete answer', () => {
    expect(applyAnswer(createTurn('id'), 'answer', [true, true]).phase).toBe('graded');
  });

  it('has a follow-up after a miss', () => {
    expect(missedTurn.phase).toBe('followUp');
  });

  it('has only one follow-up', () => {
    expect(applyAnswer(missedTurn, '', [false, false]).phase).toBe('graded');
  });

  it('adds the points of the follow-up', () => {
    expect(applyAnswer(missedTurn, 'second', [false, true]).hits).toEqual([true, true]);
  });

  it('is satisfactory once its miss is overruled', () => {
    expect([missedTurn, overruleKeyPoint(missedTurn, 1)].map(isSatisfactory)).toEqual([
      false,
      true,
    ]);
  });
});
