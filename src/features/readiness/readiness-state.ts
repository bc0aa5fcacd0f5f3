import { getAcsAreaCode } from '@/content/acs-codes';
import type { SavedAttempt } from '@/features/progress';
import { listBankAnswers } from '@/study/question-history';
import type { Score } from '@/study/scores';

export const READINESS_WINDOW_SIZE = 50;
/** Old first-time answers are dropped, so that the prediction follows a student who improves. */
const PREDICTION_WINDOW_SIZE = 100;

/** Results by ACS area code, oldest first: 1 is correct and 0 is wrong. */
export type ResultsByArea = Record<string, (0 | 1)[]>;

export interface ReadinessState {
  recentResults: ResultsByArea;
  /** Only the first answer to each question, which memorising cannot improve. */
  firstTimeResults: ResultsByArea;
  answeredQuestionIds: Record<string, 1>;
}

export function createReadinessState(): ReadinessState {
  return { recentResults: {}, firstTimeResults: {}, answeredQuestionIds: {} };
}

function appendResult(results: (0 | 1)[], isCorrect: boolean, windowSize: number): void {
  results.push(isCorrect ? 1 : 0);
  if (results.length > windowSize) results.shift();
}

export function applyAttemptToReadiness(state: ReadinessState, attempt: SavedAttempt): void {
  for (const { questionId, acsCode, correct } of listBankAnswers(attempt)) {
    if (acsCode === undefined) continue;
    const areaCode = getAcsAreaCode(acsCode);
    appendResult((state.recentResults[areaCode] ??= []), correct, READINESS_WINDOW_SIZE);
    if (state.answeredQuestionIds[questionId]) continue;
    state.answeredQuestionIds[questionId] = 1;
    appendResult((state.firstTimeResults[areaCode] ??= []), correct, PREDICTION_WINDOW_SIZE);
  }
}

export function scoreResults(results: readonly (0 | 1)[] = []): Score {
  return { correctCount: results.filter(Boolean).length, questionCount: results.length };
}
