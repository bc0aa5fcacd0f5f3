import { useIsOnline } from '@/api/use-is-online';
import { computeVariationDeg } from '@/aviation';
import { useAirportDetails } from '@/content/airports';
import { isStationAtAirport, useNearbyWeather, type Station } from '@/features/weather';

import { checkMinimums, type MinimumCheck } from './minimums/check-minimums';
import { findPlannedWeather, type PlannedWeather } from './minimums/planned-weather';
import { listRunwayDirections, type RunwayDirection } from './minimums/runway-wind';
import type { Waypoint } from './plan';
import { usePersonalMinimums } from './queries';

export type WeatherStatus = 'offline' | 'error' | 'loading' | 'ready';

export interface AirportBriefing {
  airport: Waypoint;
  /** Undefined when the nav log has no arrival time. */
  time: Date | undefined;
  runways: RunwayDirection[];
  /** The airport's own station. */
  station: Station | undefined;
  weather: PlannedWeather | undefined;
  checks: MinimumCheck[];
  status: WeatherStatus;
  isSample: boolean;
  refresh: () => Promise<unknown>;
}

/** Offline, earlier reports are ignored, because a newer one may have been missed. */
export function useAirportBriefing(
  airport: Waypoint,
  time: Date | undefined,
  now: Date,
): AirportBriefing {
  const isOnline = useIsOnline();
  const weatherQuery = useNearbyWeather(airport);
  const detailsQuery = useAirportDetails(airport.ident);
  const { minimums, isLoading: areMinimumsLoading } = usePersonalMinimums();

  function getStatus(): WeatherStatus {
    if (!isOnline) return 'offline';
    if (weatherQuery.isError && !weatherQuery.data) return 'error';
    return weatherQuery.isPending || detailsQuery.isPending || areMinimumsLoading
      ? 'loading'
      : 'ready';
  }

  const status = getStatus();
  const data = status === 'ready' ? weatherQuery.data : undefined;
  const stations = data?.stations ?? [];
  const variationDeg = computeVariationDeg(airport, now);
  const runways = listRunwayDirections(detailsQuery.data?.runways ?? [], variationDeg);
  const weather = time && findPlannedWeather(stations, airport.ident, time, now);
  return {
    airport,
    time,
    runways,
    weather,
    status,
    station: stations.find((station) => isStationAtAirport(station, airport.ident)),
    checks: checkMinimums({ weather, minimums, runways, variationDeg }),
    isSample: data?.isSample ?? false,
    refresh: weatherQuery.refetch,
  };
}
