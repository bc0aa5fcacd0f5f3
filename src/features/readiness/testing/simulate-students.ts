import { createSeededRandom, pickItem } from '@/utils/random';

import { predictScore } from '../predict-score';

/** The private airplane blueprint. */
const AREA_WEIGHTS = [22, 13, 7, 20, 3, 8, 8, 7, 7, 3, 2];
const TEST = {
  questionCount: 60,
  pools: AREA_WEIGHTS.map((weight, index) => ({ id: `area-${index}`, weight })),
};
const TEST_AREA_INDEXES = AREA_WEIGHTS.flatMap((weight, index) => Array(weight).fill(index));
/** Study is lopsided, as the bank is: the first area gets 60% of the answers. */
const STUDY_AREA_INDEXES = [...Array(15).fill(0), 1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

const computeMean = (values: number[]) =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

/** A student knows 50% to 90% overall, and up to 15 points more or less in each area. */
function simulateStudent(seed: string, answerCount: number) {
  const random = createSeededRandom(seed);
  const ability = 0.5 + 0.4 * random();
  const areaRates = AREA_WEIGHTS.map(() => Math.min(1, ability + 0.3 * (random() - 0.5)));
  const answerQuestion = (areaIndex: number) => (random() < areaRates[areaIndex] ? 1 : 0);

  const results = {};
  for (let index = 0; index < answerCount; index += 1) {
    const areaIndex = pickItem(random, STUDY_AREA_INDEXES);
    (results[`area-${areaIndex}`] ??= []).push(answerQuestion(areaIndex));
  }
  const testResults = Array.from({ length: TEST.questionCount }, () =>
    answerQuestion(pickItem(random, TEST_AREA_INDEXES)),
  );
  return {
    ...predictScore(TEST, results).score,
    expectedPercent: 100 * computeMean(TEST_AREA_INDEXES.map((areaIndex) => areaRates[areaIndex])),
    testPercent: 100 * computeMean(testResults),
  };
}

export function simulateStudents(studentCount: number, answerCount: number) {
  const students = Array.from({ length: studentCount }, (_, index) =>
    simulateStudent(`student-${index}`, answerCount),
  );
  return {
    meanExpectedScoreError: computeMean(
      students.map(({ percent, expectedPercent }) => Math.abs(percent - expectedPercent)),
    ),
    meanSingleTestError: computeMean(
      students.map(({ percent, testPercent }) => Math.abs(percent - testPercent)),
    ),
    rangeCoverage: computeMean(
      students.map(({ lowPercent, highPercent, testPercent }) =>
        Number(lowPercent <= testPercent && testPercent <= highPercent),
      ),
    ),
  };
}
