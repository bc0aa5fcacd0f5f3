import { startOfMinute } from 'date-fns/startOfMinute';
import { useMemo, useSyncExternalStore } from 'react';

const CLOCK_CHECK_INTERVAL_MS = 10_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, CLOCK_CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The current time, which changes once a minute so that ages and staleness stay true. */
export function useCurrentMinute(): Date {
  const timestampMs = useSyncExternalStore(subscribeToClock, () =>
    startOfMinute(new Date()).getTime(),
  );
  return useMemo(() => new Date(timestampMs), [timestampMs]);
}
