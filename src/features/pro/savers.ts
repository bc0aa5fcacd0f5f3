import type { Progress } from '@/features/progress';
import { addCalendarDays, type CalendarDate } from '@/utils/calendar-date';

import type { Entitlement } from './use-entitlement';

export interface SaverBalance {
  monthlyStatus: 'locked' | 'available' | 'used';
  purchasedCount: number;
}

export function computeSaverBalance(
  { freeSaverMonth = '', purchasedSaverCount = 0 }: Entitlement,
  isPro: boolean,
  today: CalendarDate,
): SaverBalance {
  const currentMonth = today.slice(0, 'yyyy-MM'.length);
  const proStatus = freeSaverMonth < currentMonth ? 'available' : 'used';
  return { monthlyStatus: isPro ? proStatus : 'locked', purchasedCount: purchasedSaverCount };
}

export function countSavers({ monthlyStatus, purchasedCount }: SaverBalance): number {
  return purchasedCount + (monthlyStatus === 'available' ? 1 : 0);
}

/** The length of the streak that ended the day before yesterday. */
export function computeStreakAtRisk({
  activeDates,
  saverDates,
  today,
}: Pick<Progress, 'activeDates' | 'saverDates' | 'today'>): number {
  let streak = 0;
  let date = addCalendarDays(today, -2);
  while (activeDates.has(date) || saverDates.has(date)) {
    if (activeDates.has(date)) streak += 1;
    date = addCalendarDays(date, -1);
  }
  return streak;
}
