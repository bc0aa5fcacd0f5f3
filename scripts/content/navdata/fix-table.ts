import type { Fix } from '@/content/navdata-schema';

import {
  readAirportIdent,
  readNumber,
  readPosition,
  readRecordType,
  readText,
  readVariation,
} from './fields';

/** Identifiers of these record types are unique only within their airport. */
const AIRPORT_SCOPED_TYPES = new Set(['PC', 'HC', 'PG', 'PI', 'PN']);

interface FixReference {
  recordType: string;
  ident: string;
  regionCode: string;
  airportIdent: string;
}

function createKey({ recordType, ident, regionCode, airportIdent }: FixReference): string {
  const scope = AIRPORT_SCOPED_TYPES.has(recordType) ? airportIdent : regionCode;
  return `${recordType} ${scope} ${ident}`;
}

function parseFix(record: string, recordType: string): Fix | undefined {
  // A DME or TACAN without a VOR has only the second position.
  const position = readPosition(record, 33) ?? readPosition(record, 56);
  if (!position) return undefined;
  switch (recordType) {
    case 'EA':
    case 'PC':
    case 'HC':
      return { ident: readText(record, 14, 18), kind: 'fix', ...position };
    case 'PG':
      return { ident: readText(record, 14, 18), kind: 'runway', ...position };
    case 'PI':
      return {
        ident: readText(record, 14, 17),
        kind: 'localizer',
        ...position,
        frequency: readNumber(record, 23, 27, 100),
        variationDeg: readVariation(record, 91),
      };
    case 'D':
      return {
        ident: readText(record, 14, 17),
        kind: readText(record, 28) === 'V' ? 'vor' : 'dme',
        ...position,
        name: readText(record, 94, 123),
        frequency: readNumber(record, 23, 27, 100),
        variationDeg: readVariation(record, 75),
      };
    case 'DB':
    case 'PN':
      return {
        ident: readText(record, 14, 17),
        kind: 'ndb',
        ...position,
        name: readText(record, 94, 123),
        frequency: readNumber(record, 23, 27, 10),
      };
    default:
      return undefined;
  }
}

/** Every point of the CIFP that a leg can refer to. */
export class FixTable {
  /** The points outside any airport: VHF navaids, NDBs, then fixes, as the file orders them. */
  readonly enrouteFixes: Fix[] = [];
  private readonly fixesByKey = new Map<string, Fix>();

  constructor(records: string[]) {
    for (const record of records) {
      const recordType = readRecordType(record);
      const fix = parseFix(record, recordType);
      if (!fix) continue;
      const airportIdent = readAirportIdent(record);
      const regionCode = readText(record, 20, 21);
      this.fixesByKey.set(
        createKey({ recordType, ident: fix.ident, regionCode, airportIdent }),
        fix,
      );
      if (airportIdent === '' || airportIdent === 'ENRT') this.enrouteFixes.push(fix);
    }
  }

  findFix(reference: FixReference): Fix | undefined {
    return this.fixesByKey.get(createKey(reference));
  }
}
