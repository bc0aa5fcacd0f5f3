import {
  type Course,
  type CourseQuestion,
  type CourseUnit,
  MAX_LESSON_SLOT_COUNT,
} from '@/content/course-schema';
import type { QuestionHistory } from '@/study/question-history';
import { drawQuestions, listLessonQuestions, takeEvenly } from '@/study/question-slots';
import { type RandomSource, shuffleItems } from '@/utils/random';

export const UNIT_CHECKRIDE_PASS_PERCENT = 80;
const MAX_UNIT_CHECKRIDE_QUESTION_COUNT = 15;

/** Easier questions come first. */
export function drawLessonQuestions(
  course: Course,
  lessonId: string,
  history: QuestionHistory,
  random: RandomSource,
): CourseQuestion[] {
  return drawQuestions(listLessonQuestions(course, [lessonId]), history, random)
    .slice(0, MAX_LESSON_SLOT_COUNT)
    .sort((first, second) => first.difficulty - second.difficulty);
}

export function countUnitCheckrideQuestions(course: Course, unit: CourseUnit): number {
  const slots = unit.lessonIds.flatMap((lessonId) => course.lessons[lessonId]?.slots ?? []);
  return Math.min(slots.length, MAX_UNIT_CHECKRIDE_QUESTION_COUNT);
}

/** Each lesson of the unit gives an equal share. */
export function drawUnitCheckrideQuestions(
  course: Course,
  unit: CourseUnit,
  history: QuestionHistory,
  random: RandomSource,
): CourseQuestion[] {
  const questionsByLesson = unit.lessonIds.map((lessonId) =>
    drawQuestions(listLessonQuestions(course, [lessonId]), history, random),
  );
  return shuffleItems(random, takeEvenly(questionsByLesson, MAX_UNIT_CHECKRIDE_QUESTION_COUNT));
}
