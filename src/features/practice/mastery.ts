import type { CourseQuestion } from '@/content/course-schema';
import type { QuestionHistory } from '@/study/question-history';
import { groupIntoSlots } from '@/study/question-slots';

/** A slot is mastered when the latest answer to it, in any variant, was correct. */
function isMastered(variants: CourseQuestion[], history: QuestionHistory): boolean {
  let latestMemory: QuestionHistory[string] | undefined;
  for (const { id } of variants) {
    const memory = history[id];
    if (memory && (!latestMemory || memory.lastDay > latestMemory.lastDay)) latestMemory = memory;
  }
  return latestMemory?.isLastCorrect ?? false;
}

export function countMastery(
  questions: readonly CourseQuestion[],
  history: QuestionHistory,
): { masteredCount: number; slotCount: number } {
  const slots = groupIntoSlots(questions);
  const masteredSlots = slots.filter((variants) => isMastered(variants, history));
  return { masteredCount: masteredSlots.length, slotCount: slots.length };
}
