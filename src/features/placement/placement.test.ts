import { createTestAnswer, createTestCourse } from '@/study/testing/create-test-course';
import { createSeededRandom } from '@/utils/random';

import { pickNextQuestion, placeUnits } from './placement';

function takePlacement(course, isCorrect) {
  const random = createSeededRandom('placement');
  const questions = [];
  const answers = [];
  let question = pickNextQuestion(course, answers, {}, random);
  while (question) {
    answers.push(createTestAnswer(question, isCorrect(question, questions.length)));
    questions.push(question);
    question = pickNextQuestion(course, answers, {}, random);
  }
  const skippedIds = placeUnits(course, answers)
    .filter(({ isSkipped }) => isSkipped)
    .map(({ unit }) => unit.id);
  return { questions, skippedIds };
}

describe('the placement test', () => {
  const course = createTestCourse({ unitCount: 8 });

  it('asks 20 different questions', () => {
    expect(new Set(takePlacement(course, () => true).questions).size).toBe(20);
  });

  it('skips exactly the units that the student knows', () => {
    const knowsQuestion = ({ lessonId }) => /^lesson-[014]-/.test(lessonId);
    expect(takePlacement(course, knowsQuestion).skippedIds).toEqual(['unit-0', 'unit-1', 'unit-4']);
  });

  it('skips a unit at 4 of 5 after a first miss', () => {
    expect(takePlacement(course, (_question, index) => index !== 0).skippedIds).toContain('unit-0');
  });

  it.each([
    ['harder after a correct answer', true, 3],
    ['easier after a miss', false, 1],
  ])('gets %s', (_name, isCorrect, expectedDifficulty) => {
    expect(takePlacement(course, () => isCorrect).questions[1].difficulty).toBe(expectedDifficulty);
  });

  it('ends early when the bank runs out', () => {
    const smallCourse = createTestCourse({ unitCount: 1, lessonsPerUnit: 1 });
    expect(takePlacement(smallCourse, () => true).questions).toHaveLength(10);
  });

  it('does not skip a unit on one correct answer', () => {
    const answers = [createTestAnswer(course.questions['lesson-0-0-question-0'])];
    expect(placeUnits(course, answers)[0].isSkipped).toBe(false);
  });
});
