import { getAcsAreaCode } from '@/content/acs-codes';

/** The pass mark of each pilot test in the FAA's Airman Knowledge Testing Matrix. */
export const TEST_PASS_PERCENT = 70;

interface GradedAnswer {
  correct: boolean;
  acsCode?: string;
}

export interface Score {
  correctCount: number;
  questionCount: number;
}

export function computeScore(answers: readonly GradedAnswer[]): Score {
  const correctCount = answers.filter((answer) => answer.correct).length;
  return { correctCount, questionCount: answers.length };
}

/** Rounds to the nearest percent. A score without questions is 0. */
export function toPercent({ correctCount, questionCount }: Score): number {
  return questionCount === 0 ? 0 : Math.round((correctCount * 100) / questionCount);
}

/** Compares the exact ratio, so that 69.6% does not round up to a pass at 70%. */
export function isPassingScore(score: Score, passPercent: number): boolean {
  return score.questionCount > 0 && score.correctCount * 100 >= passPercent * score.questionCount;
}

/** Answers without `acsCode` are left out. */
export function countScoresByArea(answers: readonly GradedAnswer[]): Record<string, Score> {
  const scoresByArea: Record<string, Score> = {};
  for (const { acsCode, correct } of answers) {
    if (acsCode === undefined) continue;
    const score = (scoresByArea[getAcsAreaCode(acsCode)] ??= { correctCount: 0, questionCount: 0 });
    score.questionCount += 1;
    if (correct) score.correctCount += 1;
  }
  return scoresByArea;
}

export function computePercentByArea(answers: readonly GradedAnswer[]): Record<string, number> {
  return Object.fromEntries(
    Object.entries(countScoresByArea(answers)).map(([area, score]) => [area, toPercent(score)]),
  );
}
