import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import type { Position } from '@/aviation/geodesy';
import type { AirportProcedures, Approach, Fix } from '@/content/navdata-schema';
import { groupBy } from '@/utils/group-by';

import { readAirportIdent, readPosition, readRecordType, readText, readVariation } from './fields';
import { FixTable } from './fix-table';
import { parseApproach } from './parse-approach';

export interface CifpAirport extends AirportProcedures {
  ident: string;
  faaId: string;
  position: Position | undefined;
}

export interface Cifp {
  cycle: string;
  effectiveDate: string;
  /** Only those with an approach. */
  airports: CifpAirport[];
  enrouteFixes: Fix[];
  /** One message for each approach that could not be read and is left out. */
  errors: string[];
}

/** The newest `FAACIFP18*` file, plain or gzipped, under `navdata/cifp`. */
export function findCifpFile(referenceDirectory: string): string | undefined {
  const directory = path.join(referenceDirectory, 'navdata/cifp');
  if (!existsSync(directory)) return undefined;
  const fileName = readdirSync(directory)
    .filter((name) => name.startsWith('FAACIFP18'))
    .sort()
    .at(-1);
  return fileName && path.join(directory, fileName);
}

export function readCifpFile(filePath: string): Cifp {
  const bytes = readFileSync(filePath);
  return parseCifp((filePath.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString('latin1'));
}

/** Heliport records (section H) have the layout of airport records (section P). */
function filterBySubsection(records: string[], subsectionCode: string): string[] {
  return records.filter((record) => readText(record, 13) === subsectionCode);
}

function parseAirport(
  records: string[],
  fixTable: FixTable,
  reportError: (message: string) => void,
): CifpAirport {
  const [airportRecord = ''] = filterBySubsection(records, 'A');
  const ident = readAirportIdent(airportRecord);
  const safeAltitudeRecords = filterBySubsection(records, 'S');
  const recordsById = groupBy(filterBySubsection(records, 'F'), (record) =>
    readText(record, 14, 19),
  );
  const approaches: Approach[] = [];
  for (const [id, approachRecords] of recordsById) {
    try {
      approaches.push(parseApproach(id, approachRecords, safeAltitudeRecords, fixTable));
    } catch (error) {
      reportError(`${ident} ${id}: ${error instanceof Error ? error.message : String(error)}`);
    }
  }
  return {
    ident,
    faaId: readText(airportRecord, 14, 16) || ident,
    position: readPosition(airportRecord, 33),
    variationDeg: readVariation(airportRecord, 52),
    approaches,
  };
}

export function parseCifp(text: string): Cifp {
  const [, cycle, effectiveDate] = /VOLUME (\d{4}) +EFFECTIVE (\d+ \w+ \d{4})/.exec(text) ?? [];
  if (!cycle || !effectiveDate) throw new Error('CIFP header has no volume and effective date');

  const records = text.split(/\r?\n/).filter((line) => line.startsWith('S'));
  const fixTable = new FixTable(records);
  const airportRecords = records.filter((record) => /^[PH][AFS]$/.test(readRecordType(record)));
  const errors: string[] = [];
  const airports = [...groupBy(airportRecords, readAirportIdent).values()]
    .map((group) => parseAirport(group, fixTable, (message) => errors.push(message)))
    .filter(({ approaches }) => approaches.length > 0);
  return { cycle, effectiveDate, airports, enrouteFixes: fixTable.enrouteFixes, errors };
}
