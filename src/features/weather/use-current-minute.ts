import { startOfMinute } from 'date-fns/startOfMinute';
import { useMemo, useSyncExternalStore } from 'react';

import { subscribeToClock } from '@/utils/subscribe-to-clock';

/** The current time, which changes once a minute so that ages and staleness stay true. */
export function useCurrentMinute(): Date {
  const timestampMs = useSyncExternalStore(subscribeToClock, () =>
    startOfMinute(new Date()).getTime(),
  );
  return useMemo(() => new Date(timestampMs), [timestampMs]);
}
