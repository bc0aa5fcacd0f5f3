import type { Progress } from '@/features/progress';
import { computeStreak } from '@/study/streak';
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

/** The streak that a saver for yesterday would keep. */
export function computeStreakAtRisk({
  activeDates,
  saverDates,
  today,
}: Pick<Progress, 'activeDates' | 'saverDates' | 'today'>): number {
  const yesterday = addCalendarDays(today, -1);
  return computeStreak({ activeDates, saverDates: new Set([...saverDates, yesterday]) }, today);
}
