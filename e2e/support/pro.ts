import { createAttempt } from '@/testing/fixtures';
import { addCalendarDays, toCalendarDate } from '@/utils/calendar-date';

import { STORE_BEHAVIOR_KEY, type StoreBehavior } from '../../dev/billing/store-behavior';
import type { AppDriver } from './app-driver';

/** One lesson on each of `dayCount` days, the last of them two days ago. */
export function createStreakWithMissedDay(dayCount: number) {
  const today = toCalendarDate(new Date());
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const { xp: _xp, ...attempt } = createAttempt({
      localDate: addCalendarDays(today, -2 - dayIndex),
    });
    return attempt;
  });
}

export function setStoreBehavior(app: AppDriver, behavior: StoreBehavior) {
  return app.page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [STORE_BEHAVIOR_KEY, behavior],
  );
}
