import { type CalendarDate, countDaysBetween } from '@/utils/calendar-date';

/** Lessons a day. It is 1 without an upcoming checkride, and the divisor is 1 on the day itself. */
export function computeDailyGoal(
  remainingLessonCount: number,
  today: CalendarDate,
  checkrideDate: CalendarDate | undefined,
): number {
  if (checkrideDate === undefined || checkrideDate < today) return 1;
  const dayCount = Math.max(1, countDaysBetween(today, checkrideDate));
  return Math.max(1, Math.ceil(remainingLessonCount / dayCount));
}
