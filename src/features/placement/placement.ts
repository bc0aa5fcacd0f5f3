import type { Course, CourseQuestion, CourseUnit } from '@/content/course-schema';
import type { Answer } from '@/features/progress';
import type { QuestionHistory } from '@/study/question-history';
import { drawQuestions, findQuestions, listLessonQuestions } from '@/study/question-slots';
import { computeScore, isPassingScore, type Score } from '@/study/scores';
import type { RandomSource } from '@/utils/random';

export const PLACEMENT_QUESTION_COUNT = 20;
const SKIP_PERCENT = 80;
const MIN_UNIT_QUESTION_COUNT = 2;
const START_DIFFICULTY = 2;

export interface UnitPlacement {
  unit: CourseUnit;
  score: Score;
  isSkipped: boolean;
}

export function placeUnits(course: Course, answers: readonly Answer[]): UnitPlacement[] {
  return course.units.map((unit) => {
    const score = computeScore(
      answers.filter(({ questionId }) =>
        unit.lessonIds.includes(course.questions[questionId]?.lessonId ?? ''),
      ),
    );
    const isSkipped =
      score.questionCount >= MIN_UNIT_QUESTION_COUNT && isPassingScore(score, SKIP_PERCENT);
    return { unit, score, isSkipped };
  });
}

/** A lower rank is asked first, and ties go in path order. */
function rankUnit({ score, isSkipped }: UnitPlacement): number {
  const missCount = score.questionCount - score.correctCount;
  // The first pass: a correct answer earns a second question, and a miss moves to the next unit.
  if (missCount === 0 && !isSkipped) return 0;
  // A unit with one miss can still reach 4 of 5.
  if (missCount === 1 && !isSkipped) return 1;
  return 2 + score.questionCount;
}

/** One step harder after a correct answer and one step easier after a miss. */
function computeTargetDifficulty(answers: readonly Answer[]): number {
  return answers.reduce(
    (difficulty, { correct }) => Math.min(3, Math.max(1, difficulty + (correct ? 1 : -1))),
    START_DIFFICULTY,
  );
}

/** Returns `undefined` when the test is complete. */
export function pickNextQuestion(
  course: Course,
  answers: readonly Answer[],
  history: QuestionHistory,
  random: RandomSource,
): CourseQuestion | undefined {
  if (answers.length >= PLACEMENT_QUESTION_COUNT) return undefined;

  const askedQuestions = findQuestions(
    course,
    answers.map(({ questionId }) => questionId),
  );
  const askedSlotIds = new Set(askedQuestions.map(({ id, templateId }) => templateId ?? id));
  const askedLessonIds = new Set(askedQuestions.map(({ lessonId }) => lessonId));
  const targetDifficulty = computeTargetDifficulty(answers);
  // The nearest difficulty wins, and then a lesson that has not been asked about.
  const rankQuestion = ({ difficulty, lessonId }: CourseQuestion): number =>
    2 * Math.abs(difficulty - targetDifficulty) + Number(askedLessonIds.has(lessonId));

  const placements = placeUnits(course, answers).sort(
    (first, second) => rankUnit(first) - rankUnit(second),
  );
  for (const { unit } of placements) {
    const candidates = listLessonQuestions(course, unit.lessonIds).filter(
      ({ id, templateId }) => !askedSlotIds.has(templateId ?? id),
    );
    const [question] = drawQuestions(candidates, history, random).sort(
      (first, second) => rankQuestion(first) - rankQuestion(second),
    );
    if (question) return question;
  }
  return undefined;
}
