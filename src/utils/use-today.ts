import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { type CalendarDate, toCalendarDate } from './calendar-date';

const CLOCK_CHECK_INTERVAL_MS = 30_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, CLOCK_CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The device's current day. It updates at midnight and after a change of time zone. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, () => toCalendarDate(new Date()));
}
