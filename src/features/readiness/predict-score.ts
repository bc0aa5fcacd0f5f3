import { type ResultsByArea, scoreResults } from './readiness-state';

export const MIN_PREDICTION_ANSWER_COUNT = 30;
/** The pseudo-count that shrinks each area's rate toward the overall rate. */
const PRIOR_ANSWER_COUNT = 5;
/** The normal quantile of a central 80% interval. */
const RANGE_Z_SCORE = 1.282;

interface PredictedTest {
  questionCount: number;
  /** `id` is an ACS area code. */
  pools: readonly { id: string; weight: number }[];
}

export interface Prediction {
  answerCount: number;
  /** `undefined` under `MIN_PREDICTION_ANSWER_COUNT` first-time answers. */
  score?: { percent: number; lowPercent: number; highPercent: number };
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function toClampedPercent(rate: number): number {
  return Math.round(100 * Math.min(1, Math.max(0, rate)));
}

/** The range covers both the error of the estimate and the luck of one test's draw. */
export function predictScore(test: PredictedTest, firstTimeResults: ResultsByArea): Prediction {
  const totalWeight = sumValues(test.pools.map(({ weight }) => weight));
  const areas = test.pools.map(({ id, weight }) => ({
    share: weight / totalWeight,
    ...scoreResults(firstTimeResults[id]),
  }));
  const answerCount = sumValues(areas.map((area) => area.questionCount));
  if (answerCount < MIN_PREDICTION_ANSWER_COUNT) return { answerCount };

  // Laplace's rule keeps the rate off 0 and 1, where the range would collapse.
  const overallRate = (sumValues(areas.map((area) => area.correctCount)) + 1) / (answerCount + 2);
  const estimates = areas.map(({ share, correctCount, questionCount }) => {
    const sampleSize = questionCount + PRIOR_ANSWER_COUNT;
    const rate = (correctCount + PRIOR_ANSWER_COUNT * overallRate) / sampleSize;
    const answerVariance = rate * (1 - rate);
    return {
      rate: share * rate,
      variance: answerVariance * (share ** 2 / sampleSize + share / test.questionCount),
    };
  });
  const rate = sumValues(estimates.map((estimate) => estimate.rate));
  const margin = RANGE_Z_SCORE * Math.sqrt(sumValues(estimates.map(({ variance }) => variance)));
  return {
    answerCount,
    score: {
      percent: toClampedPercent(rate),
      lowPercent: toClampedPercent(rate - margin),
      highPercent: toClampedPercent(rate + margin),
    },
  };
}
