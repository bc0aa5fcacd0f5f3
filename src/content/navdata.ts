import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '@/services/services-context';

import { getBundledDataOptions, hasBundledData, useBundledData } from './bundled-data';
import { unpackProcedures, type PackedProcedures } from './navdata-packing';
import {
  getProcedureShardName,
  NAVDATA_INDEX_NAME,
  NAVDATA_WAYPOINTS_NAME,
  type AirportProcedures,
  type NavdataIndex,
  type WaypointIndex,
} from './navdata-schema';

type ProcedureShard = Record<string, PackedProcedures>;

/** False in a build without the FAA's CIFP. The queries below then stay idle. */
const HAS_NAVDATA = hasBundledData(NAVDATA_INDEX_NAME);

export function useNavdataIndex(): UseQueryResult<NavdataIndex> {
  return useBundledData<NavdataIndex>(HAS_NAVDATA ? NAVDATA_INDEX_NAME : undefined);
}

/** Every navaid and enroute fix, for `searchWaypoints`. */
export function useWaypointIndex(): UseQueryResult<WaypointIndex> {
  return useBundledData<WaypointIndex>(HAS_NAVDATA ? NAVDATA_WAYPOINTS_NAME : undefined);
}

/** The data is null for an airport without a published approach. */
export function usePublishedProcedures(
  faaId: string | undefined,
): UseQueryResult<AirportProcedures | null> {
  const { assets } = useServices();
  const select = useCallback(
    (shard: ProcedureShard) => {
      const packed = shard[faaId ?? ''];
      return packed ? unpackProcedures(packed) : null;
    },
    [faaId],
  );
  return useQuery({
    ...getBundledDataOptions<ProcedureShard>(assets, getProcedureShardName(faaId ?? '')),
    enabled: HAS_NAVDATA && faaId !== undefined,
    select,
  });
}
