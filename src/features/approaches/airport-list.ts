import { computeDistanceNm, METERS_PER_NM, METERS_PER_SM, type Position } from '@/aviation';
import type { Airport, AirportIndex } from '@/content/airport-schema';
import { findAirport, findNearestAirports, searchAirports } from '@/content/airport-search';
import type { NavdataIndex } from '@/content/navdata-schema';
import { formatInteger } from '@/utils/format';

const MAX_RESULT_COUNT = 30;

export interface AirportResult {
  airport: Airport;
  /** Undefined without a home airport. */
  distanceSm: number | undefined;
  publishedCount: number;
}

export function computeHomeDistanceSm(
  home: Position | undefined,
  airport: Position,
): number | undefined {
  return home && (computeDistanceNm(home, airport) * METERS_PER_NM) / METERS_PER_SM;
}

/** Rounds up, so a locked airport never reads as 25 miles away. */
export function formatMiles(distanceSm: number): string {
  return `${formatInteger(Math.ceil(distanceSm))} mi`;
}

interface ListOptions {
  index: AirportIndex;
  navdata: NavdataIndex | undefined;
  home: Airport | undefined;
  query: string;
}

/** Nearest to home first, after an exact identifier. An empty query lists the airports nearby. */
export function listAirports({ index, navdata, home, query }: ListOptions): AirportResult[] {
  const countPublished = ({ faaId }: Airport): number => navdata?.approachCounts[faaId] ?? 0;
  const hasApproach = (airport: Airport): boolean =>
    airport.kind === 'airport' || countPublished(airport) > 0;

  function findCandidates(): Airport[] {
    if (query.trim() !== '') return searchAirports(index, query, Infinity).filter(hasApproach);
    if (!home) return [];
    return findNearestAirports(index, home, {
      limit: MAX_RESULT_COUNT,
      filter: (airport) => airport.isPublic && airport.ident !== home.ident && hasApproach(airport),
    });
  }

  const exactIdent = findAirport(index, query)?.ident;
  const getSortKey = ({ airport, distanceSm = 0 }: AirportResult): number =>
    airport.ident === exactIdent ? -1 : distanceSm;
  return findCandidates()
    .map((airport) => ({
      airport,
      distanceSm: computeHomeDistanceSm(home, airport),
      publishedCount: countPublished(airport),
    }))
    .sort((first, second) => getSortKey(first) - getSortKey(second))
    .slice(0, MAX_RESULT_COUNT);
}
