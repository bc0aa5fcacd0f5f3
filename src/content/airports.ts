import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/services/services-context';

import { getAirportShardName, type AirportDetails, type AirportIndex } from './airport-schema';
import { getBundledDataOptions, useBundledData } from './bundled-data';

/** Every US airport, for the functions of `airport-search.ts`. */
export function useAirportIndex(): UseQueryResult<AirportIndex> {
  return useBundledData<AirportIndex>('airports/index');
}

/** Runways and frequencies by `Airport.ident`. The data is null for an unknown identifier. */
export function useAirportDetails(
  ident: string | undefined,
): UseQueryResult<AirportDetails | null> {
  const { assets } = useServices();
  const shardName = getAirportShardName(ident ?? '');
  return useQuery({
    ...getBundledDataOptions<Record<string, AirportDetails>>(assets, shardName),
    enabled: ident !== undefined,
    select: (shard) => shard[ident ?? ''] ?? null,
  });
}
