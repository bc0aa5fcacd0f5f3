import { useMemo } from 'react';

import type { Airport, AirportIndex } from '@/content/airport-schema';
import { findAirport } from '@/content/airport-search';
import { useAirportDetails, useAirportIndex } from '@/content/airports';
import { usePublishedProcedures } from '@/content/navdata';
import { useProfile } from '@/features/profile';

import { sortApproaches, type AirportData } from './airport-data';
import { computeAirportVariationDeg, createPracticeApproaches } from './practice-approach';

function useAirport(index: AirportIndex | undefined, ident: string): Airport | undefined {
  return useMemo(() => index && findAirport(index, ident), [index, ident]);
}

/** Undefined while the airport index loads, and when the profile names no known airport. */
export function useHomeAirport(): Airport | undefined {
  return useAirport(useAirportIndex().data, useProfile().homeAirport);
}

interface AirportDataQuery {
  /** Undefined once loaded means that no airport has the identifier. */
  data: AirportData | undefined;
  isLoading: boolean;
  isError: boolean;
  retry(): void;
}

export function useAirportData(ident: string): AirportDataQuery {
  const indexQuery = useAirportIndex();
  const airport = useAirport(indexQuery.data, ident);
  const detailsQuery = useAirportDetails(airport?.ident);
  const proceduresQuery = usePublishedProcedures(airport?.faaId);
  const queries = [indexQuery, detailsQuery, proceduresQuery];
  const isLoading = queries.some((query) => query.isLoading);
  const { data: details } = detailsQuery;
  const { data: procedures } = proceduresQuery;

  const data = useMemo(() => {
    if (isLoading || !airport || !details) return undefined;
    if (procedures) {
      const approaches = sortApproaches(procedures.approaches);
      return { airport, details, variationDeg: procedures.variationDeg, approaches };
    }
    const site = { airport, details, variationDeg: computeAirportVariationDeg(airport) };
    return { ...site, approaches: createPracticeApproaches(site) };
  }, [airport, details, isLoading, procedures]);

  return {
    data,
    isLoading,
    isError: queries.some((query) => query.isError),
    retry: () => queries.filter((query) => query.isError).forEach((query) => void query.refetch()),
  };
}
