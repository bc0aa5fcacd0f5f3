import type { CourseQuestion } from '@/content/course-schema';
import type { QuestionHistory } from '@/study/question-history';
import { groupIntoSlots } from '@/study/question-slots';

/** A slot is mastered when the latest answer to it, in any variant, was correct. */
export function countMastery(
  questions: readonly CourseQuestion[],
  history: QuestionHistory,
): { masteredCount: number; slotCount: number } {
  const slots = groupIntoSlots(questions);
  const masteredSlots = slots.filter((variants) => {
    const memories = variants.flatMap(({ id }) => history[id] ?? []);
    return memories.sort((first, second) => second.lastDay - first.lastDay)[0]?.isLastCorrect;
  });
  return { masteredCount: masteredSlots.length, slotCount: slots.length };
}
