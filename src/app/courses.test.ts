import { readFileSync } from 'node:fs';

import courseSummaries from '@generated/courses.json';

import { drawLessonQuestions } from '@/features/path/path-questions';
import { pickNextQuestion, placeUnits } from '@/features/placement/placement';
import { drawTestQuestions } from '@/features/timed-tests/draw-test';
import { planCheckride, planKnowledgeTest, planStageCheck } from '@/features/timed-tests/test-plan';
import { createSeededRandom } from '@/utils/random';

describe.each(courseSummaries.map(({ id }) => id))('the course %s', (courseId) => {
  const course = JSON.parse(readFileSync(`generated/app/data/courses/${courseId}.data`, 'utf8'));
  const random = createSeededRandom(courseId);

  it('places a student who answers all 20 questions past the first unit', () => {
    const answers = [];
    for (let question; (question = pickNextQuestion(course, answers, {}, random));) {
      answers.push({ questionId: question.id, correct: true });
    }
    expect([answers.length, placeUnits(course, answers)[0].isSkipped]).toEqual([20, true]);
  });

  it('has 8 to 12 questions in every lesson', () => {
    const counts = Object.keys(course.lessons).map(
      (id) => drawLessonQuestions(course, id, {}, random).length,
    );
    expect(counts.filter((count) => count < 8 || count > 12)).toEqual([]);
  });

  it('fills a stage check of its first two units', () => {
    const plan = planStageCheck(course, [course.units[0].id, course.units[1].id]);
    expect(drawTestQuestions(plan, {}, random)).toHaveLength(20);
  });

  it('asks about every ACS area in a checkride', () => {
    const areaCodes = drawTestQuestions(planCheckride(course), {}, random).map(({ acsCode }) =>
      acsCode.split('.', 2).join('.'),
    );
    expect(new Set(areaCodes).size).toBe(course.areas.length);
  });

  for (const format of course.tests) {
    const testCount = ['private', 'instrument', 'drone'].includes(course.certificate) ? 5 : 2;

    it(`repeats no question in ${testCount} full ${format.testCode} tests in a row`, () => {
      const askedIds = new Set();
      for (let testIndex = 0; testIndex < testCount; testIndex += 1) {
        for (const { id } of drawTestQuestions(
          planKnowledgeTest(course, format),
          {},
          random,
          askedIds,
        ))
          askedIds.add(id);
      }
      expect(askedIds.size).toBe(testCount * format.questionCount);
    });
  }
});
