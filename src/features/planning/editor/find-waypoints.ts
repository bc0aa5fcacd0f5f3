import { computeDistanceNm, type Position } from '@/aviation';
import type { Airport, AirportIndex } from '@/content/airport-schema';
import { findAirport, searchAirports } from '@/content/airport-search';
import type { Fix, WaypointIndex } from '@/content/navdata-schema';
import { searchWaypoints } from '@/content/navdata-search';

import type { Waypoint } from '../plan';

const RESULT_LIMIT = 15;
/** The matches of each kind that are ranked. */
const CANDIDATE_LIMIT = 100;
const NEARBY_DISTANCE_NM = 200;
const DIRECT_WORDS = ['DCT', 'DIRECT'];
/** A navaid is usually within this distance of the airport that shares its identifier. */
const NAVAID_PREFERENCE_NM = 25;

export interface WaypointSources {
  airports: AirportIndex;
  /** Undefined without FAA data. */
  fixes: WaypointIndex | undefined;
}

export function convertAirport({ ident, name, lat, lon, elevationFt }: Airport): Waypoint {
  return { ident, name, kind: 'airport', lat, lon, elevationFt };
}

function convertFix({ ident, name, kind, lat, lon }: Fix): Waypoint {
  if (kind === 'fix') return { ident, name: 'Fix', kind, lat, lon };
  return { ident, name: `${name ?? ident} ${kind.toUpperCase()}`, kind: 'navaid', lat, lon };
}

/** Exact identifiers first, then points near `origin`; otherwise airports before navaids and fixes. */
export function searchRoutePoints(
  { airports, fixes }: WaypointSources,
  query: string,
  origin?: Waypoint,
): { waypoint: Waypoint; locality?: string }[] {
  const ident = query.trim().toUpperCase();
  const airportMatches = searchAirports(airports, query, CANDIDATE_LIMIT).map((airport) => ({
    waypoint: convertAirport(airport),
    locality: `${airport.city}, ${airport.state}`,
    isExact: airport.ident === ident || airport.faaId === ident,
  }));
  const computeOriginDistanceNm = (position: Position): number =>
    origin ? computeDistanceNm(origin, position) : Infinity;
  const fixMatches = (fixes ? searchWaypoints(fixes, query, CANDIDATE_LIMIT) : []).map((fix) => ({
    waypoint: convertFix(fix),
    isExact: fix.ident === ident,
  }));
  if (origin)
    fixMatches.sort(
      (a, b) => computeOriginDistanceNm(a.waypoint) - computeOriginDistanceNm(b.waypoint),
    );
  return [...airportMatches, ...fixMatches]
    .map((match) => ({
      ...match,
      isNearby: computeOriginDistanceNm(match.waypoint) < NEARBY_DISTANCE_NM,
    }))
    .sort(
      (a, b) => Number(b.isExact) - Number(a.isExact) || Number(b.isNearby) - Number(a.isNearby),
    )
    .slice(0, RESULT_LIMIT);
}

/** Identifiers repeat, so the one nearest to `previous` is taken. */
function findEnroutePoint(
  { airports, fixes }: WaypointSources,
  ident: string,
  previous: Waypoint,
): Waypoint | undefined {
  const airport = findAirport(airports, ident);
  const matchingFixes = fixes
    ? searchWaypoints(fixes, ident).filter((fix) => fix.ident === ident)
    : [];
  const computeCost = (waypoint: Waypoint): number =>
    computeDistanceNm(previous, waypoint) +
    (waypoint.kind === 'airport' ? NAVAID_PREFERENCE_NM : 0);
  return [...matchingFixes.map(convertFix), ...(airport ? [convertAirport(airport)] : [])].sort(
    (a, b) => computeCost(a) - computeCost(b),
  )[0];
}

/** Reads identifiers separated by anything but letters and digits. The first and last are airports. */
export function parseRoute(
  sources: WaypointSources,
  text: string,
): { waypoints: Waypoint[] } | { errorMessage: string } {
  const idents = text
    .toUpperCase()
    .split(/[^A-Z0-9]+/)
    .filter((word) => word !== '' && !DIRECT_WORDS.includes(word));
  if (idents.length < 2) return { errorMessage: 'Enter at least a departure and a destination.' };
  const waypoints: Waypoint[] = [];
  for (const [index, ident] of idents.entries()) {
    const previous = waypoints.at(-1);
    const isEnroute = previous !== undefined && index < idents.length - 1;
    const airport = findAirport(sources.airports, ident);
    const waypoint = isEnroute
      ? findEnroutePoint(sources, ident, previous)
      : airport && convertAirport(airport);
    if (!waypoint)
      return {
        errorMessage: isEnroute
          ? `${ident} was not found. Airways and procedures are not supported.`
          : `${ident} is not a US airport.`,
      };
    waypoints.push(waypoint);
  }
  return { waypoints };
}
