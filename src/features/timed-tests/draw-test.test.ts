import { getAcsAreaCode } from '@/content/acs-codes';
import { createTestCourse, createTestHistory } from '@/study/testing/create-test-course';
import { createSeededRandom } from '@/utils/random';

import { drawTestQuestions } from './draw-test';
import { planCheckride, planKnowledgeTest, planStageCheck } from './test-plan';

// Three areas of 30 questions.
const course = createTestCourse();

function planTest(questionCount: number, areaWeights?: Record<string, number>) {
  const blueprint = areaWeights && { areaWeights };
  return planKnowledgeTest(course, {
    acsPrefix: 'PA',
    timeLimitMinutes: 120,
    questionCount,
    blueprint,
  });
}

function drawTest(plan, history = {}) {
  return drawTestQuestions(plan, history, createSeededRandom('test'));
}

function countByArea(questions) {
  return course.areas.map(
    ({ code }) => questions.filter(({ acsCode }) => getAcsAreaCode(acsCode) === code).length,
  );
}

describe('a knowledge test', () => {
  it("follows the blueprint's weights", () => {
    const plan = planTest(40, { 'PA.I': 50, 'PA.II': 30, 'PA.III': 20 });
    expect(countByArea(drawTest(plan))).toEqual([20, 12, 8]);
  });

  it('keeps its length when an area runs out', () => {
    const plan = planTest(60, { 'PA.I': 80, 'PA.II': 10, 'PA.III': 10 });
    expect(countByArea(drawTest(plan))).toEqual([30, 15, 15]);
  });

  it('has no question twice', () => {
    expect(new Set(drawTest(planTest(60))).size).toBe(60);
  });

  it('takes unseen questions first', () => {
    const history = createTestHistory(
      Object.keys(course.questions).filter((_id, index) => index % 2 === 0),
    );
    expect(drawTest(planTest(45), history).filter(({ id }) => id in history)).toEqual([]);
  });

  it('is no longer than the bank', () => {
    expect(planTest(125).questionCount).toBe(90);
  });
});

it('draws a stage check from the chosen units only', () => {
  expect(countByArea(drawTest(planStageCheck(course, ['unit-0', 'unit-2'])))).toEqual([10, 0, 10]);
});

it('draws a checkride from every area', () => {
  expect(countByArea(drawTest(planCheckride(course)))).toEqual([5, 5, 5]);
});
