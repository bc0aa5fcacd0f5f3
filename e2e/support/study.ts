import { readFileSync } from 'node:fs';

import type { Course, CourseQuestion } from '@/content/course-schema';
import { createAttempt } from '@/testing/fixtures';
import { addCalendarDays, toCalendarDate } from '@/utils/calendar-date';

import type { AppDriver } from './app-driver';
import { expect } from './fixtures';

function readCourse(courseId: string): Course {
  return JSON.parse(readFileSync(`generated/app/data/courses/${courseId}.data`, 'utf8'));
}

export const course = readCourse('private-airplane');
export const firstLesson = course.lessons[course.units[0].lessonIds[0]];
export const firstLessonParams = { courseId: course.id, lessonId: firstLesson.id };
export const firstLessonQuestionCount = Math.min(firstLesson.slots.length, 12);

export function getDate(dayOffset: number) {
  return addCalendarDays(toCalendarDate(new Date()), dayOffset);
}

/** Every `missInterval`th answer is wrong. */
export function createAnswers(questions: CourseQuestion[], missInterval = Infinity) {
  return questions.map(({ id, acsCode, correctKey, choices }, index) => {
    const correct = (index + 1) % missInterval !== 0;
    const chosenKey = correct ? correctKey : choices.find(({ key }) => key !== correctKey).key;
    return { questionId: id, acsCode, chosenKey, correct };
  });
}

/** The course's first `nodeCount` lessons and unit checkrides, one a day until yesterday. */
export function createPathAttempts(nodeCount: number) {
  const nodes = course.units.flatMap((unit) => [
    ...unit.lessonIds.map((id) => ({ kind: 'lesson' as const, subjectId: id, lessonId: id })),
    { kind: 'unitCheckride' as const, subjectId: unit.id, lessonId: unit.lessonIds[0] },
  ]);
  return nodes.slice(0, nodeCount).map(({ kind, subjectId, lessonId }, index) => {
    const questions = course.lessons[lessonId].slots.map(([id]) => course.questions[id]);
    const answers = createAnswers(questions, kind === 'lesson' ? 3 + (index % 6) : Infinity);
    return createAttempt({
      kind,
      subjectId,
      answers,
      courseId: course.id,
      localDate: getDate(index - nodeCount),
    });
  });
}

/** Questions are drawn at random, so the one on screen is found by its stem and choices. */
export async function findShownQuestion(app: AppDriver) {
  const stem = await app.page.getByTestId('question-stem').filter({ visible: true }).textContent();
  const choiceTexts = (await app.page.getByRole('radio').allTextContents()).join('\n');
  return Object.values(course.questions).find(
    (question) =>
      Object.values(question.stem).includes(stem) &&
      question.choices.every(({ text }) => choiceTexts.includes(text.en)),
  );
}

function getChoice(app: AppDriver, text: string) {
  return app.page.getByRole('radio').filter({ has: app.page.getByText(text, { exact: true }) });
}

export async function chooseAnswer(app: AppDriver, { isCorrect = true } = {}) {
  const question = await findShownQuestion(app);
  const choice = question.choices.find(({ key }) => (key === question.correctKey) === isCorrect);
  await getChoice(app, choice.text.en).click();
  return { question, choice };
}

/** Leaves the feedback sheet open. */
export async function checkAnswer(app: AppDriver, { isCorrect = true } = {}) {
  const result = await chooseAnswer(app, { isCorrect });
  await app.getButton(/^(Check|Comprobar)$/).click();
  return result;
}

export async function answerQuestion(app: AppDriver, { isCorrect = true } = {}) {
  await checkAnswer(app, { isCorrect });
  await app.getButton(isCorrect ? /^Continu(e|ar)$/ : /^(Got it|Entendido)$/).click();
}

export async function answerQuestions(app: AppDriver, questionCount: number) {
  for (let index = 0; index < questionCount; index += 1) await answerQuestion(app);
}

/** From the Path, answers the first lesson correctly and returns to the Path. */
export async function playLesson(app: AppDriver) {
  await app.getButton(`${firstLesson.title.en},`).last().click();
  await app.getButton('Start lesson').click();
  await answerQuestions(app, firstLessonQuestionCount);
  await expect(app.getText('Perfect flight!')).toBeVisible();
  await app.getButton('Continue').click();
}
