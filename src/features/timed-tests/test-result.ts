import type { AcsArea, Course } from '@/content/course-schema';
import type { Answer, SavedAttempt } from '@/features/progress';
import type { AnsweredQuestion } from '@/features/questions';
import { countScoresByArea, type Score, toPercent } from '@/study/scores';

import { testDetailsSchema } from './running-test';

export interface AreaResult extends AcsArea, Score {
  percent: number;
}

/** Weakest first. */
export function listAreaResults(
  areas: readonly AcsArea[],
  answers: readonly Answer[],
): AreaResult[] {
  return Object.entries(countScoresByArea(answers))
    .map(([code, score]) => ({
      ...score,
      code,
      title: areas.find((area) => area.code === code)?.title ?? code,
      percent: toPercent(score),
    }))
    .sort((first, second) => first.percent - second.percent);
}

/** Each code once and sorted, as on the FAA's Airman Knowledge Test Report. */
export function listMissedCodes(answers: readonly Answer[]): string[] {
  const codes = answers.flatMap(({ acsCode, correct }) => (acsCode && !correct ? [acsCode] : []));
  return [...new Set(codes)].sort();
}

export type ResultFilter = 'missed' | 'flagged' | 'all';

export interface ResultItem extends AnsweredQuestion {
  questionNumber: number;
  isFlagged: boolean;
}

/** A question that the course no longer has is left out. */
export function listResultItems(
  course: Course,
  attempt: SavedAttempt,
): Record<ResultFilter, ResultItem[]> {
  const flaggedIndexes = testDetailsSchema.safeParse(attempt.details).data?.flaggedIndexes ?? [];
  const all = attempt.answers.flatMap((answer, index) => {
    const question = course.questions[answer.questionId];
    const isFlagged = flaggedIndexes.includes(index);
    return question ? [{ question, answer, isFlagged, questionNumber: index + 1 }] : [];
  });
  return {
    all,
    missed: all.filter((item) => !item.answer.correct),
    flagged: all.filter((item) => item.isFlagged),
  };
}
