import { useSyncExternalStore } from 'react';

import { type CalendarDate, toCalendarDate } from './calendar-date';
import { subscribeToClock } from './subscribe-to-clock';

/** The device's current day. It updates at midnight and after a change of time zone. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, () => toCalendarDate(new Date()));
}
