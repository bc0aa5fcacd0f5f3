import { readFileSync } from 'node:fs';

import { convertRowToAirport, type AirportIndex } from '@/content/airport-schema';
import type { AirportData } from '@/features/approaches/airport-data';

import {
  findCifpFile,
  readCifpFile,
  type CifpAirport,
} from '../../scripts/content/navdata/parse-cifp';
import { resolveReferenceDirectory } from '../../scripts/content/paths';

export const CIFP_PATH = findCifpFile(resolveReferenceDirectory());

export function readCompiledData<Data>(name: string): Data {
  return JSON.parse(readFileSync(`generated/app/data/${name}.data`, 'utf8'));
}

/** Every airport of the raw CIFP by its identifier, without runways or frequencies. */
export function loadCifpAirports(): { airports: Map<string, AirportData>; errors: string[] } {
  const { airports, errors } = readCifpFile(CIFP_PATH);
  const rows = readCompiledData<AirportIndex>('airports/index').rows.map(convertRowToAirport);
  const airportsByFaaId = new Map(rows.map((airport) => [airport.faaId, airport]));
  const createData = ({ ident, faaId, position, variationDeg, approaches }: CifpAirport) => ({
    airport: { ident, name: ident, elevationFt: 0, ...airportsByFaaId.get(faaId), ...position },
    details: { timeZone: 'UTC', runways: [], frequencies: [] },
    variationDeg,
    approaches,
  });
  return {
    airports: new Map(airports.map((airport) => [airport.ident, createData(airport)])),
    errors,
  };
}
