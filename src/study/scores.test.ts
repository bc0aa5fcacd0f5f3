import vectors from '../../server/testdata/score-by-area.json';
import { computePercentByArea, isPassingScore } from './scores';

describe('computePercentByArea, on the vectors shared with the server', () => {
  it.each(vectors)('$name', ({ answers, expectedScoreByAcs }) => {
    expect(computePercentByArea(answers)).toEqual(expectedScoreByAcs);
  });
});

describe('isPassingScore', () => {
  it('passes 42 of 60 at 70%', () => {
    expect(isPassingScore({ correctCount: 42, questionCount: 60 }, 70)).toBe(true);
  });

  it('fails 87 of 125, which only rounds to 70%', () => {
    expect(isPassingScore({ correctCount: 87, questionCount: 125 }, 70)).toBe(false);
  });
});
