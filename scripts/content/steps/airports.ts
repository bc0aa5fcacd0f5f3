import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import {
  convertRowToAirport,
  createAirportSearchText,
  getAirportShardName,
  type AirportDetails,
  type AirportRow,
  type Runway,
} from '@/content/airport-schema';

import type { ContentStep } from '../context';
import { AIRPORT_DATA_PATH } from '../paths';

interface SourceAirport {
  faaId: string;
  icao?: string;
  name: string;
  city: string;
  state?: string;
  country: string;
  facilityType: string;
  useType: string;
  towerType?: string;
  lat: number;
  lon: number;
  elevationFt?: number;
  timezone: string;
  runways: Runway[];
  frequencies: AirportDetails['frequencies'];
}

const ABBREVIATIONS = new Set([
  'AAF',
  'AFB',
  'ANGB',
  'ARB',
  'II',
  'III',
  'LLC',
  'MCAS',
  'NAS',
  'NOLF',
  'USCG',
]);
const MAX_VHF_FREQUENCY_MHZ = 137;
/**
 * The FAA also publishes procedures for Micronesia, the Marshall Islands and Palau, and lists some
 * Puerto Rican fields by country. Those records have no state, so the country code takes its place.
 */
const COUNTRY_CODES = new Set(['US', 'FM', 'MH', 'PW', 'PR']);

function convertToTitleCase(text: string): string {
  return text
    .replace(/[A-Z]+/g, (word) =>
      ABBREVIATIONS.has(word) ? word : word.charAt(0) + word.slice(1).toLowerCase(),
    )
    .replace(/'S\b/g, "'s")
    .replace(/ Of /g, ' of ')
    .replace(/\bMc([a-z])/g, (_, letter: string) => `Mc${letter.toUpperCase()}`);
}

function getIdent(airport: SourceAirport): string {
  return airport.icao ?? airport.faaId;
}

function hasTower(airport: SourceAirport): boolean {
  return airport.towerType?.startsWith('ATCT') ?? false;
}

function computeProminence(airport: SourceAirport): number {
  const totalRunwayFt = airport.runways.reduce((sum, runway) => sum + (runway.lengthFt ?? 0), 0);
  const isPublicAirport = airport.useType === 'PUBLIC' && airport.facilityType === 'AIRPORT';
  return (isPublicAirport ? 200_000 : 0) + (hasTower(airport) ? 100_000 : 0) + totalRunwayFt;
}

function createRow(airport: SourceAirport): AirportRow {
  const kinds = { HELIPORT: 'heliport', SEAPLANE_BASE: 'seaplane', AIRPORT: 'airport' } as const;
  return [
    getIdent(airport),
    airport.faaId,
    convertToTitleCase(airport.name),
    convertToTitleCase(airport.city),
    airport.state ?? airport.country,
    Number(airport.lat.toFixed(5)),
    Number(airport.lon.toFixed(5)),
    Math.round(airport.elevationFt ?? 0),
    Object.entries(kinds).find(([type]) => type === airport.facilityType)?.[1] ?? 'other',
    airport.useType === 'PUBLIC' ? 1 : 0,
    hasTower(airport) ? 1 : 0,
  ];
}

function createDetails({ timezone, runways, frequencies }: SourceAirport): AirportDetails {
  return {
    timeZone: timezone,
    runways: runways.map(({ id, lengthFt, widthFt, surfaceType, ends }) => ({
      id,
      lengthFt,
      widthFt,
      surfaceType,
      ends: ends.map((end) => ({
        id: end.id,
        trueHeadingDeg: end.trueHeadingDeg,
        lat: end.lat,
        lon: end.lon,
        elevationFt: end.elevationFt,
        tdzElevationFt: end.tdzElevationFt,
        rightTraffic: end.rightTraffic,
      })),
    })),
    frequencies: frequencies
      .filter(({ frequencyMhz }) => frequencyMhz < MAX_VHF_FREQUENCY_MHZ)
      .map(({ frequencyMhz, use }) => ({ frequencyMhz, use })),
  };
}

const step: ContentStep = {
  async compile({ rootDirectory, outputs }) {
    const dataPath = path.join(rootDirectory, AIRPORT_DATA_PATH);
    const schemaPath = path.join(rootDirectory, 'src/content/airport-schema.ts');
    await outputs.writeCached('airports', [dataPath, schemaPath, __filename], () => {
      const data: { records: SourceAirport[] } = JSON.parse(
        gunzipSync(readFileSync(dataPath)).toString(),
      );
      // Search returns matches in index order, so the most prominent airports come first.
      const airports = data.records
        .filter(({ country }) => COUNTRY_CODES.has(country))
        .sort((a, b) => computeProminence(b) - computeProminence(a));
      const rows = airports.map(createRow);
      outputs.writeAppData('airports/index', { rows, searchText: createAirportSearchText(rows) });
      outputs.writeServerJson('airports', rows.map(convertRowToAirport));
      const shards = new Map<string, Record<string, AirportDetails>>();
      for (const airport of airports) {
        const shardName = getAirportShardName(getIdent(airport));
        const shard = shards.get(shardName) ?? {};
        shard[getIdent(airport)] = createDetails(airport);
        shards.set(shardName, shard);
      }
      for (const [shardName, shard] of shards) outputs.writeAppData(shardName, shard);
    });
  },
};

export default step;
