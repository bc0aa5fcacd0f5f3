import { computeDistanceNm, type Position } from '@/aviation';

import {
  convertRowToAirport,
  normalizeAirportText,
  type Airport,
  type AirportIndex,
} from './airport-schema';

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

/**
 * Airports where each word of `query` starts a word of the identifier, name, city or state.
 * An exact identifier comes first. Scanning one string keeps a keystroke fast on Hermes.
 */
export function searchAirports(index: AirportIndex, query: string, limit = 20): Airport[] {
  const words = normalizeAirportText(query)
    .split(' ')
    .sort((a, b) => b.length - a.length);
  const [longestWord] = words;
  if (!longestWord) return [];
  const exactMatch = findAirport(index, query);
  const airports = exactMatch ? [exactMatch] : [];
  const { searchText } = index;
  let offset = searchText.indexOf(` ${longestWord}`);
  while (offset >= 0 && airports.length < limit) {
    const line = getLineAt(searchText, offset);
    const airport =
      words.every((word) => line.includes(` ${word}`)) && getAirportOfLine(index, line);
    if (airport && airport.ident !== exactMatch?.ident) airports.push(airport);
    offset = searchText.indexOf(` ${longestWord}`, searchText.indexOf('\n', offset));
  }
  return airports;
}

export function isPublicLandAirport(airport: Airport): boolean {
  return airport.isPublic && airport.kind === 'airport';
}

interface NearestOptions {
  limit?: number;
  maxDistanceNm?: number;
  filter?: (airport: Airport) => boolean;
}

/** Nearest first. By default, the five nearest public land airports within 300 NM. */
export function findNearestAirports(
  index: AirportIndex,
  position: Position,
  { limit = 5, maxDistanceNm = 300, filter = isPublicLandAirport }: NearestOptions = {},
): NearbyAirport[] {
  const maxLatitudeDifferenceDeg = maxDistanceNm / 60;
  return index.rows
    .filter(([, , , , , lat]) => Math.abs(lat - position.lat) <= maxLatitudeDifferenceDeg)
    .map(convertRowToAirport)
    .filter(filter)
    .map((airport) => ({
      ...airport,
      distanceNm: computeDistanceNm(position, airport),
    }))
    .filter(({ distanceNm }) => distanceNm <= maxDistanceNm)
    .sort((a, b) => a.distanceNm - b.distanceNm)
    .slice(0, limit);
}
