import { addCalendarDays, type CalendarDate } from '@/utils/calendar-date';

export interface StreakHistory {
  /** Local dates with a finished lesson or unit checkride. */
  activeDates: ReadonlySet<CalendarDate>;
  /** Missed dates that a saver covers. They bridge a gap and add nothing to the count. */
  saverDates: ReadonlySet<CalendarDate>;
}

function isDateCovered(history: StreakHistory, date: CalendarDate): boolean {
  return history.activeDates.has(date) || history.saverDates.has(date);
}

export function computeStreak(history: StreakHistory, today: CalendarDate): number {
  // After westward travel the last active date can be ahead of `today`. A streak that ended
  // yesterday holds until `today` ends.
  const endDate = [1, 0, -1]
    .map((dayOffset) => addCalendarDays(today, dayOffset))
    .find((date) => isDateCovered(history, date));
  if (endDate === undefined) return 0;

  let streak = 0;
  for (let date = endDate; isDateCovered(history, date); date = addCalendarDays(date, -1)) {
    if (history.activeDates.has(date)) streak += 1;
  }
  return streak;
}

/** Returns yesterday when it is the only missed day since the last active one. */
export function findSavableDate(
  history: StreakHistory,
  today: CalendarDate,
): CalendarDate | undefined {
  const yesterday = addCalendarDays(today, -1);
  const isSingleGap =
    !isDateCovered(history, yesterday) && history.activeDates.has(addCalendarDays(today, -2));
  return isSingleGap ? yesterday : undefined;
}
