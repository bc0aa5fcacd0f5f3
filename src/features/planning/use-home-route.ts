import { useMemo } from 'react';

import { findAirport } from '@/content/airport-search';
import { useAirportIndex } from '@/content/airports';
import { useProfile } from '@/features/profile';

import { convertAirport } from './editor/find-waypoints';
import type { Waypoint } from './plan';

/** A route of the home airport alone: empty when it is unknown, undefined while loading. */
export function useHomeRoute(): Waypoint[] | undefined {
  const { homeAirport } = useProfile();
  const { data: index, isPending } = useAirportIndex();
  return useMemo(() => {
    if (isPending) return undefined;
    const airport = index && findAirport(index, homeAirport);
    return airport ? [convertAirport(airport)] : [];
  }, [homeAirport, index, isPending]);
}
