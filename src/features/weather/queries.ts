import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { roundToNearestHours } from 'date-fns/roundToNearestHours';

import { useApi } from '@/api/api-context';
import { readData } from '@/api/client';
import type { Schemas } from '@/api/schemas';
import { MAX_WIND_POINT_DISTANCE_DEG, type Position } from '@/aviation';

import { decodeStation, type Station } from './decode-reports';

/** The server reads the report feeds at the same interval. */
const REFRESH_INTERVAL_MS = 5 * 60_000;
const refreshOptions = { staleTime: REFRESH_INTERVAL_MS, refetchInterval: REFRESH_INTERVAL_MS };

export interface NearbyWeather {
  isSample: boolean;
  /** Nearest first. */
  stations: Station[];
}

/** The query is idle while `position` is undefined. */
export function useNearbyWeather(position: Position | undefined): UseQueryResult<NearbyWeather> {
  const api = useApi();
  const query = position && { lat: position.lat, lon: position.lon };
  return useQuery({
    queryKey: ['weather', 'reports', query],
    queryFn: query
      ? async () => {
          const { isSample, stations } = await readData(
            api.GET('/weather/reports', { params: { query } }),
          );
          return { isSample, stations: stations.map(decodeStation) };
        }
      : skipToken,
    ...refreshOptions,
  });
}

/** The forecast grid around `positions`, of which there must be at least one. */
export function useWindsAloft(
  positions: readonly Position[],
  time: Date,
): UseQueryResult<Schemas['WindsAloft']> {
  const api = useApi();
  const lats = positions.map(({ lat }) => lat);
  const lons = positions.map(({ lon }) => lon);
  const query = {
    south: Math.max(-90, Math.floor(Math.min(...lats) - MAX_WIND_POINT_DISTANCE_DEG)),
    north: Math.min(90, Math.ceil(Math.max(...lats) + MAX_WIND_POINT_DISTANCE_DEG)),
    west: Math.max(-180, Math.floor(Math.min(...lons) - MAX_WIND_POINT_DISTANCE_DEG)),
    east: Math.min(180, Math.ceil(Math.max(...lons) + MAX_WIND_POINT_DISTANCE_DEG)),
    time: roundToNearestHours(time).toISOString(),
  };
  return useQuery({
    queryKey: ['weather', 'winds', query],
    queryFn: () => readData(api.GET('/weather/winds', { params: { query } })),
    ...refreshOptions,
  });
}

export function useWeatherChart(
  chartId: Schemas['WeatherChartId'],
): UseQueryResult<Schemas['WeatherChart']> {
  const api = useApi();
  return useQuery({
    queryKey: ['weather', 'charts', chartId],
    queryFn: () =>
      readData(api.GET('/weather/charts/{chartId}', { params: { path: { chartId } } })),
    staleTime: REFRESH_INTERVAL_MS,
  });
}
