import type { Schemas } from '@/api/schemas';

const XP_PER_CORRECT_ANSWER = 10;
const XP_PER_LESSON = 50;
export const XP_PER_PASSED_UNIT_CHECKRIDE = 100;

interface XpInput {
  kind: Schemas['AttemptKind'];
  passed: boolean;
  answers: readonly { correct: boolean }[];
}

function getBonusXp({ kind, passed }: XpInput): number {
  if (kind === 'lesson') return XP_PER_LESSON;
  if (kind === 'unitCheckride' && passed) return XP_PER_PASSED_UNIT_CHECKRIDE;
  return 0;
}

/** The device's figure. The server regrades the attempt, and its figure replaces this one. */
export function computeXp(attempt: XpInput): number {
  const correctCount = attempt.answers.filter((answer) => answer.correct).length;
  return correctCount * XP_PER_CORRECT_ANSWER + getBonusXp(attempt);
}
