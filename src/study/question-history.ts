import { fsrs, Rating } from 'ts-fsrs';

import type { Schemas } from '@/api/schemas';
import { type CalendarDate, countDaysBetween } from '@/utils/calendar-date';

type Attempt = Schemas['Attempt'];

/** Days are numbered from 1970-01-01, which keeps a bank-sized snapshot small and quick to scan. */
interface QuestionMemory {
  isLastCorrect: boolean;
  stability: number;
  difficulty: number;
  lastDay: number;
  dueDay: number;
}

/** By question ID. A question that was never answered is absent. */
export type QuestionHistory = Record<string, QuestionMemory>;

// Reviews are daily, so the minute-scale learning steps do not apply.
const scheduler = fsrs({ enable_short_term: false, enable_fuzz: false });

/** The kinds whose answers refer to the question bank. */
const BANK_ATTEMPT_KINDS: ReadonlySet<Attempt['kind']> = new Set([
  'lesson',
  'unitCheckride',
  'drill',
  'review',
  'placement',
  'knowledge',
  'stage',
  'checkride',
]);

export function toDayNumber(date: CalendarDate): number {
  return countDaysBetween('1970-01-01', date);
}

/** The attempt's answers to bank questions, without those that a timed test left blank. */
export function listBankAnswers(attempt: Attempt): Attempt['answers'] {
  if (!BANK_ATTEMPT_KINDS.has(attempt.kind)) return [];
  return attempt.answers.filter((answer) => answer.chosenKey !== null);
}

function scheduleReview(
  previous: QuestionMemory | undefined,
  isCorrect: boolean,
  day: number,
): QuestionMemory {
  // Westward travel can put `day` before `previous.lastDay`.
  const elapsedDays = previous ? Math.max(0, day - previous.lastDay) : 0;
  const rating = isCorrect ? Rating.Good : Rating.Again;
  const { stability, difficulty } = scheduler.next_state(previous ?? null, elapsedDays, rating);
  const dueDay = day + scheduler.next_interval(stability, elapsedDays);
  return { isLastCorrect: isCorrect, stability, difficulty, lastDay: day, dueDay };
}

export function applyAttemptToHistory(history: QuestionHistory, attempt: Attempt): void {
  const day = toDayNumber(attempt.localDate);
  for (const { questionId, correct } of listBankAnswers(attempt)) {
    history[questionId] = scheduleReview(history[questionId], correct, day);
  }
}
