import { z } from 'zod';

import { type GameCategory, gameCategorySchema } from '@/content/game-schema';
import type { SavedAttempt } from '@/features/progress';
import { addCalendarDays, type CalendarDate, formatCalendarDate } from '@/utils/calendar-date';

/** `gameDate` differs from the attempt's own date when a game runs past midnight. */
const detailsSchema = z.object({ gameDate: z.iso.date(), category: gameCategorySchema });

export interface Play {
  category: GameCategory;
  /** Whether each round was answered correctly. */
  results: boolean[];
}

export type PlaysByDate = Record<CalendarDate, Play>;

/** When two offline phones both played a date, the earlier play counts. */
export function applyGameAttempt(
  plays: PlaysByDate,
  attempt: Pick<SavedAttempt, 'kind' | 'answers' | 'details'>,
): void {
  if (attempt.kind !== 'game') return;
  const { data: details } = detailsSchema.safeParse(attempt.details);
  if (!details) return;
  plays[details.gameDate] ??= {
    category: details.category,
    results: attempt.answers.map(({ correct }) => correct),
  };
}

export function countCorrectRounds({ results }: Play): number {
  return results.filter(Boolean).length;
}

/** A streak that ended yesterday holds until `today` ends. */
export function computeGameStreak(plays: PlaysByDate, today: CalendarDate): number {
  const endDate = plays[today] ? today : addCalendarDays(today, -1);
  let streak = 0;
  while (plays[addCalendarDays(endDate, -streak)]) streak += 1;
  return streak;
}

/** Gives away no answers, since friends play the same rounds. */
export function formatShareMessage(play: Play, date: CalendarDate, streak: number): string {
  return [
    `Runup daily regulations game (${play.category}), ${formatCalendarDate(date)}`,
    `${play.results.map((isCorrect) => (isCorrect ? '🟩' : '🟥')).join('')} ${countCorrectRounds(play)}/${play.results.length}`,
    `${streak}-day streak`,
  ].join('\n');
}
