import { createAttempt } from '@/testing/fixtures';

import { applyAttemptToHistory, toDayNumber } from './question-history';

function replayAnswers(results: [localDate: string, correct: boolean][], overrides = {}) {
  const history = {};
  for (const [localDate, correct] of results) {
    const answers = [{ questionId: 'lift', chosenKey: 'A' as const, correct, ...overrides }];
    applyAttemptToHistory(history, createAttempt({ localDate, answers }));
  }
  return history['lift'];
}

const getIntervalDays = ({ dueDay, lastDay }) => dueDay - lastDay;

describe('applyAttemptToHistory', () => {
  it('makes a missed question due the next day', () => {
    expect(replayAnswers([['2027-01-11', false]]).dueDay).toBe(toDayNumber('2027-01-12'));
  });

  it('lengthens the interval after a correct review', () => {
    const first = replayAnswers([['2027-01-11', true]]);
    const second = replayAnswers([
      ['2027-01-11', true],
      ['2027-01-14', true],
    ]);
    expect(getIntervalDays(second)).toBeGreaterThan(getIntervalDays(first));
  });

  it('does not lengthen the interval for a repeat on the same day', () => {
    const first = replayAnswers([['2027-01-11', true]]);
    const second = replayAnswers([
      ['2027-01-11', true],
      ['2027-01-11', true],
    ]);
    expect(second.dueDay).toBe(first.dueDay);
  });

  it('accepts an earlier local date after westward travel', () => {
    expect(
      replayAnswers([
        ['2027-01-11', true],
        ['2027-01-10', false],
      ]).isLastCorrect,
    ).toBe(false);
  });

  it('leaves an unanswered question unseen', () => {
    expect(replayAnswers([['2027-01-11', false]], { chosenKey: null })).toBeUndefined();
  });
});
