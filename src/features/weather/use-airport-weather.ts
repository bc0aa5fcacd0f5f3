import type { UseQueryResult } from '@tanstack/react-query';

import type { Airport } from '@/content/airport-schema';
import { findAirport } from '@/content/airport-search';
import { useAirportIndex } from '@/content/airports';

import { useNearbyWeather, type NearbyWeather } from './queries';

interface AirportWeather {
  airport: Airport | undefined;
  isUnknownAirport: boolean;
  query: UseQueryResult<NearbyWeather>;
}

export function useAirportWeather(ident: string): AirportWeather {
  const { data: index, isPending } = useAirportIndex();
  const airport = index && findAirport(index, ident);
  return { airport, isUnknownAirport: !isPending && !airport, query: useNearbyWeather(airport) };
}
