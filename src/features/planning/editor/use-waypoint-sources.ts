import { useMemo } from 'react';

import { useAirportIndex } from '@/content/airports';
import { useWaypointIndex } from '@/content/navdata';

import type { WaypointSources } from './find-waypoints';

/** Undefined until the indexes have loaded. */
export function useWaypointSources(): WaypointSources | undefined {
  const airports = useAirportIndex().data;
  const { data: fixes, isLoading } = useWaypointIndex();
  return useMemo(
    () => (airports && !isLoading ? { airports, fixes } : undefined),
    [airports, fixes, isLoading],
  );
}
