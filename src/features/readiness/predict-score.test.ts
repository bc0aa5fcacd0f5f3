import { predictScore } from './predict-score';
import { simulateStudents } from './testing/simulate-students';

const test = {
  questionCount: 60,
  pools: [
    { id: 'PA.I', weight: 1 },
    { id: 'PA.II', weight: 3 },
  ],
};

describe('predictScore', () => {
  it('gives no score under 30 answers', () => {
    expect(predictScore(test, { 'PA.I': Array(29).fill(1) })).toEqual({ answerCount: 29 });
  });

  it("weighs areas by the test's blueprint", () => {
    const { score } = predictScore(test, {
      'PA.I': Array(100).fill(0),
      'PA.II': Array(100).fill(1),
    });
    expect(Math.abs(score.percent - 75)).toBeLessThanOrEqual(2);
  });

  it('keeps the range within 100%', () => {
    expect(predictScore(test, { 'PA.I': Array(30).fill(1) }).score.highPercent).toBe(100);
  });
});

describe('on 1,000 simulated students with 200 answers', () => {
  const simulation = simulateStudents(1000, 200);

  it("is within 5 points of a student's expected score on average", () => {
    expect(simulation.meanExpectedScoreError).toBeLessThanOrEqual(5);
  });

  it('gives a range that holds about 80% of test scores', () => {
    expect(simulation.rangeCoverage).toBeCloseTo(0.8, 1);
  });
});
