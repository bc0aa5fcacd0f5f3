import { getAcsAreaCode } from '@/content/acs-codes';
import type { Course, CourseQuestion } from '@/content/course-schema';
import type { TopicId } from '@/content/study-schema';
import { type QuestionHistory, toDayNumber } from '@/study/question-history';
import { drawQuestions, groupIntoSlots } from '@/study/question-slots';
import type { CalendarDate } from '@/utils/calendar-date';
import type { RandomSource } from '@/utils/random';

const DRILL_QUESTION_COUNT = 10;
const REVIEW_QUESTION_COUNT = 20;

export type DrillMode = 'review' | 'missed' | 'bookmarked' | 'unseen' | 'figures';

export interface DrillFilter {
  mode?: DrillMode;
  topic?: TopicId;
  areaCode?: string;
}

export interface DrillContext {
  course: Course;
  history: QuestionHistory;
  bookmarkedIds: ReadonlySet<string>;
  today: CalendarDate;
}

export function listDueQuestions(
  course: Course,
  history: QuestionHistory,
  today: CalendarDate,
): CourseQuestion[] {
  const todayNumber = toDayNumber(today);
  return Object.values(course.questions).filter(
    ({ id }) => (history[id]?.dueDay ?? Infinity) <= todayNumber,
  );
}

function listModeQuestions(
  mode: DrillMode | undefined,
  { course, history, bookmarkedIds, today }: DrillContext,
): CourseQuestion[] {
  const questions = Object.values(course.questions);
  switch (mode) {
    case 'review':
      return listDueQuestions(course, history, today);
    case 'missed':
      return questions.filter(({ id }) => history[id]?.isLastCorrect === false);
    case 'bookmarked':
      return questions.filter(({ id }) => bookmarkedIds.has(id));
    case 'unseen':
      return groupIntoSlots(questions)
        .filter((variants) => variants.every(({ id }) => !history[id]))
        .flat();
    case 'figures':
      return questions.filter(({ figure }) => figure !== undefined);
    default:
      return questions;
  }
}

export function listDrillCandidates(
  { mode, topic, areaCode }: DrillFilter,
  context: DrillContext,
): CourseQuestion[] {
  return listModeQuestions(mode, context)
    .filter((question) => topic === undefined || question.topic === topic)
    .filter((question) => areaCode === undefined || getAcsAreaCode(question.acsCode) === areaCode);
}

/** Unseen questions come first, then those that have been due the longest. */
export function drawDrillQuestions(
  filter: DrillFilter,
  context: DrillContext,
  random: RandomSource,
): CourseQuestion[] {
  const getDueDay = ({ id }: CourseQuestion): number => context.history[id]?.dueDay ?? 0;
  return drawQuestions(listDrillCandidates(filter, context), context.history, random)
    .sort((first, second) => getDueDay(first) - getDueDay(second))
    .slice(0, filter.mode === 'review' ? REVIEW_QUESTION_COUNT : DRILL_QUESTION_COUNT);
}
