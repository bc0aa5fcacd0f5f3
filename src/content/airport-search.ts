import { computeDistanceNm, type Position } from '@/aviation';

import {
  convertRowToAirport,
  normalizeAirportText,
  type Airport,
  type AirportIndex,
} from './airport-schema';

/** Most searches reach their limit within this radius, which measures far fewer rows. */
const LOCAL_RADIUS_NM = 75;
/** Columns of an `AirportRow`. Destructuring each of the index's rows is several times slower. */
const LAT_COLUMN = 5;
const LON_COLUMN = 6;

export interface NearbyAirport extends Airport {
  distanceNm: number;
}

function getLineAt(text: string, offset: number): string {
  return text.slice(text.lastIndexOf('\n', offset) + 1, text.indexOf('\n', offset + 1));
}

function getAirportOfLine(index: AirportIndex, line: string): Airport | undefined {
  const row = index.rows[Number(line.slice(line.lastIndexOf('#') + 1))];
  return row && convertRowToAirport(row);
}

/** Finds an airport by its ICAO identifier, else by its FAA identifier. */
export function findAirport(index: AirportIndex, ident: string): Airport | undefined {
  const normalizedIdent = normalizeAirportText(ident);
  if (!/^[A-Z0-9]{3,4}$/.test(normalizedIdent)) return undefined;
  const offset = [`\n ${normalizedIdent} `, ` ${normalizedIdent} |`]
    .map((pattern) => index.searchText.indexOf(pattern))
    .find((candidateOffset) => candidateOffset >= 0);
  return offset === undefined
    ? undefined
    : getAirportOfLine(index, getLineAt(index.searchText, offset));
}

/** The first `limit` airports whose line contains every pattern. The first pattern drives the scan. */
function scanAirports(index: AirportIndex, patterns: string[], limit: number): Airport[] {
  const [firstPattern = ''] = patterns;
  const { searchText } = index;
  const airports: Airport[] = [];
  let offset = searchText.indexOf(firstPattern);
  while (offset >= 0 && airports.length < limit) {
    const line = getLineAt(searchText, offset);
    const airport =
      patterns.every((pattern) => line.includes(pattern)) && getAirportOfLine(index, line);
    if (airport) airports.push(airport);
    offset = searchText.indexOf(firstPattern, searchText.indexOf('\n', offset));
  }
  return airports;
}

/**
 * Airports where each word of `query` starts a word of the identifier, name, city or state. An exact
 * identifier comes first, then whole words. Scanning one string keeps a keystroke fast on Hermes.
 */
export function searchAirports(index: AirportIndex, query: string, limit = 20): Airport[] {
  const words = normalizeAirportText(query)
    .split(' ')
    .sort((a, b) => b.length - a.length);
  if (!words[0]) return [];
  const exactMatch = findAirport(index, query);
  const matches = [
    ...(exactMatch ? [exactMatch] : []),
    ...scanAirports(
      index,
      words.map((word) => ` ${word} `),
      limit,
    ),
    ...scanAirports(
      index,
      words.map((word) => ` ${word}`),
      limit,
    ),
  ];
  return [...new Map(matches.map((airport) => [airport.ident, airport])).values()].slice(0, limit);
}

export function isPublicLandAirport(airport: Airport): boolean {
  return airport.isPublic && airport.kind === 'airport';
}

interface NearestOptions {
  limit?: number;
  maxDistanceNm?: number;
  filter?: (airport: Airport) => boolean;
}

function listAirportsWithin(
  index: AirportIndex,
  position: Position,
  radiusNm: number,
): NearbyAirport[] {
  const maxLatitudeDifferenceDeg = radiusNm / 60;
  return index.rows
    .filter(
      (row) =>
        Math.abs(row[LAT_COLUMN] - position.lat) <= maxLatitudeDifferenceDeg &&
        computeDistanceNm(position, { lat: row[LAT_COLUMN], lon: row[LON_COLUMN] }) <= radiusNm,
    )
    .map(convertRowToAirport)
    .map((airport) => ({ ...airport, distanceNm: computeDistanceNm(position, airport) }));
}

/** Nearest first. By default, the five nearest public land airports within 300 NM. */
export function findNearestAirports(
  index: AirportIndex,
  position: Position,
  { limit = 5, maxDistanceNm = 300, filter = isPublicLandAirport }: NearestOptions = {},
): NearbyAirport[] {
  const listMatches = (radiusNm: number): NearbyAirport[] =>
    listAirportsWithin(index, position, radiusNm).filter(filter);
  const localMatches = listMatches(Math.min(LOCAL_RADIUS_NM, maxDistanceNm));
  const matches = localMatches.length >= limit ? localMatches : listMatches(maxDistanceNm);
  return matches.sort((a, b) => a.distanceNm - b.distanceNm).slice(0, limit);
}
