const SHARD_COUNT = 24;

export interface Airport {
  /** The ICAO identifier where there is one (`KPAO`), else the FAA identifier (`C83`). */
  ident: string;
  faaId: string;
  name: string;
  city: string;
  state: string;
  lat: number;
  lon: number;
  elevationFt: number;
  kind: 'airport' | 'heliport' | 'seaplane' | 'other';
  isPublic: boolean;
  hasTower: boolean;
}

/** An Airport as a tuple, which halves the size of the index. */
export type AirportRow = [
  ident: string,
  faaId: string,
  name: string,
  city: string,
  state: string,
  lat: number,
  lon: number,
  elevationFt: number,
  kind: Airport['kind'],
  isPublic: 0 | 1,
  hasTower: 0 | 1,
];

export interface AirportIndex {
  /** Most prominent first. */
  rows: AirportRow[];
  /** One line per row: ` IDENT FAAID | NAME CITY STATE #rowIndex`. */
  searchText: string;
}

export interface RunwayEnd {
  id: string;
  trueHeadingDeg?: number;
  lat?: number;
  lon?: number;
  elevationFt?: number;
  tdzElevationFt?: number;
  rightTraffic?: boolean;
}

export interface Runway {
  id: string;
  lengthFt?: number;
  widthFt?: number;
  surfaceType?: string;
  ends: RunwayEnd[];
}

export interface AirportDetails {
  timeZone: string;
  runways: Runway[];
  /** VHF only. `use` is the NASR code, such as CTAF, LCL/P, GND/P, ATIS or APCH/P. */
  frequencies: { frequencyMhz: number; use: string }[];
}

export function convertRowToAirport(row: AirportRow): Airport {
  const [ident, faaId, name, city, state, lat, lon, elevationFt, kind, isPublic, hasTower] = row;
  return {
    ident,
    faaId,
    name,
    city,
    state,
    lat,
    lon,
    elevationFt,
    kind,
    isPublic: isPublic === 1,
    hasTower: hasTower === 1,
  };
}

export function normalizeAirportText(text: string): string {
  return text
    .normalize('NFD')
    .toUpperCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[^A-Z0-9]+/g, ' ')
    .trim();
}

export function createAirportSearchText(rows: AirportRow[]): string {
  const lines = rows.map(
    ([ident, faaId, name, city, state], rowIndex) =>
      ` ${ident} ${faaId} | ${normalizeAirportText(`${name} ${city} ${state}`)} #${rowIndex}`,
  );
  return `\n${lines.join('\n')}\n`;
}

export function getAirportShardName(ident: string): string {
  const checksum = [...ident].reduce((sum, character) => sum * 31 + character.charCodeAt(0), 0);
  return `airports/shard-${checksum % SHARD_COUNT}`;
}
