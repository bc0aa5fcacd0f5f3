import type { CourseQuestion } from '@/content/course-schema';
import type { QuestionHistory } from '@/study/question-history';
import { drawQuestions } from '@/study/question-slots';
import { type RandomSource, shuffleItems } from '@/utils/random';

import type { TestPlan } from './test-plan';

/**
 * Shares the questions among the pools by the Sainte-Laguë method: a pool's next question has
 * the priority `weight / (2 * taken + 1)`. A pool that runs out leaves its share to the others.
 * `recentQuestionIds` are asked again only when the whole bank has run out.
 */
export function drawTestQuestions(
  plan: TestPlan,
  history: QuestionHistory,
  random: RandomSource,
  recentQuestionIds: ReadonlySet<string> = new Set(),
): CourseQuestion[] {
  const compareRecency = (first: CourseQuestion, second: CourseQuestion): number =>
    Number(recentQuestionIds.has(first.id)) - Number(recentQuestionIds.has(second.id));

  const questions = shuffleItems(random, plan.pools)
    .flatMap((pool) =>
      drawQuestions(pool.questions, history, random)
        .sort(compareRecency)
        .slice(0, plan.questionCount)
        .map((question, takenCount) => ({
          question,
          priority: pool.weight / (2 * takenCount + 1),
        })),
    )
    .sort(
      (first, second) =>
        compareRecency(first.question, second.question) || second.priority - first.priority,
    )
    .slice(0, plan.questionCount)
    .map(({ question }) => question);
  return shuffleItems(random, questions);
}
