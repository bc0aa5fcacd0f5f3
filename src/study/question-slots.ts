import type { Course, CourseQuestion } from '@/content/course-schema';
import { groupBy } from '@/utils/group-by';
import { pickItem, type RandomSource, shuffleItems } from '@/utils/random';

import type { QuestionHistory } from './question-history';

/** A slot is one question, or all the variants of one calculation template. */
export function groupIntoSlots(questions: Iterable<CourseQuestion>): CourseQuestion[][] {
  return [...groupBy(questions, (question) => question.templateId ?? question.id).values()];
}

export function countSlots(questions: Iterable<CourseQuestion>): number {
  return groupIntoSlots(questions).length;
}

/** IDs that `course` lacks (retired, or of another course) are left out. */
export function findQuestions(course: Course, questionIds: readonly string[]): CourseQuestion[] {
  return questionIds.flatMap((questionId) => course.questions[questionId] ?? []);
}

export function listLessonQuestions(
  course: Course,
  lessonIds: readonly string[],
): CourseQuestion[] {
  const questionIds = lessonIds.flatMap((lessonId) => course.lessons[lessonId]?.slots.flat() ?? []);
  return findQuestions(course, questionIds);
}

/** Returns one question per slot in random order, with the unseen ones first. */
export function drawQuestions(
  candidates: Iterable<CourseQuestion>,
  history: QuestionHistory,
  random: RandomSource,
): CourseQuestion[] {
  const isUnseen = (question: CourseQuestion): boolean => history[question.id] === undefined;
  const unseenQuestions: CourseQuestion[] = [];
  const seenQuestions: CourseQuestion[] = [];
  for (const variants of shuffleItems(random, groupIntoSlots(candidates))) {
    const unseenVariants = variants.filter(isUnseen);
    if (unseenVariants.length > 0) unseenQuestions.push(pickItem(random, unseenVariants));
    else seenQuestions.push(pickItem(random, variants));
  }
  return unseenQuestions.concat(seenQuestions);
}

/** Takes one item from each list in turn until `count` are taken or the lists are empty. */
export function takeEvenly<Item>(lists: readonly (readonly Item[])[], count: number): Item[] {
  const roundCount = Math.min(count, Math.max(0, ...lists.map((list) => list.length)));
  return Array.from({ length: roundCount }, (_, index) => index)
    .flatMap((index) => lists.flatMap((list) => list.slice(index, index + 1)))
    .slice(0, count);
}
