import {
  COUNT_FIELDS,
  ENTRY_LABELS,
  FLAG_FIELDS,
  HOUR_FIELDS,
  TEXT_FIELDS,
  normalizeRoute,
} from '../entry-fields';
import type { AircraftFields, EntryFields } from '../types';
import { type Column, type ColumnLayout, readCell } from './columns';
import {
  parseApproachCount,
  parseCategoryClass,
  parseCount,
  parseFlag,
  parseHours,
} from './parse-cells';

/** A cell that cannot be read. Its message is for the user. */
export class CellError extends Error {}

type EntryValues = Omit<EntryFields, 'date'>;
type GetCell = (column: Column) => string;

const SIMULATOR_PATTERN = /simulator|training.device|^(ffs|ftd|[ab]?atd)$/i;

export function readAircraft(layout: ColumnLayout, cells: string[]): AircraftFields | undefined {
  const getCell: GetCell = (column) => readCell(layout, cells, column);
  const type = (getCell('type') || getCell('model')).slice(0, 60);
  // A spreadsheet that names only the type still tells its aircraft apart.
  const registration = (getCell('registration') || type).toUpperCase().slice(0, 30);
  if (!registration) return undefined;

  const isTailwheel = parseFlag(getCell('isTailwheel')) || /tailwheel/i.test(getCell('gearType'));
  const isSimulator =
    parseFlag(getCell('isSimulator')) || SIMULATOR_PATTERN.test(getCell('equipmentType'));
  const categoryClass = parseCategoryClass(getCell('categoryClass'));
  return {
    registration,
    type,
    ...(categoryClass && { categoryClass }),
    ...(isTailwheel && { isTailwheel }),
    ...(isSimulator && { isSimulator }),
    ...(parseFlag(getCell('requiresTypeRating')) && { requiresTypeRating: true }),
  };
}

function readValue<Value>(
  label: string,
  cell: string,
  parseCell: (cell: string) => Value | undefined,
): Value {
  const value = parseCell(cell.normalize('NFKC'));
  if (value === undefined || Number.isNaN(value))
    throw new CellError(`${label}: cannot read “${cell.slice(0, 40)}”.`);
  return value;
}

function readRoute(getCell: GetCell): string {
  const [departure, via, destination] = (['departure', 'route', 'destination'] as const).map(
    (column) => normalizeRoute(getCell(column)),
  );
  const viaPoints = via ? via.split(' ') : [];
  if (viaPoints[0] === departure) viaPoints.shift();
  if (viaPoints.at(-1) === destination) viaPoints.pop();
  return [departure, ...viaPoints, destination].filter(Boolean).join(' ');
}

/** Logbooks count landings in overlapping columns. Any that no column places count as day. */
function combineLandings(
  entry: EntryValues,
  getCell: GetCell,
): Pick<EntryValues, 'dayLandings' | 'nightLandings'> {
  const readCount = (column: Column): number => readValue('Landings', getCell(column), parseCount);
  const nightLandings = Math.max(
    entry.nightLandings ?? 0,
    (entry.nightFullStopLandings ?? 0) + readCount('nightTouchAndGoes'),
  );
  const dayLandings = Math.max(
    entry.dayLandings ?? 0,
    (entry.dayFullStopLandings ?? 0) + readCount('dayTouchAndGoes'),
    readCount('allLandings') - nightLandings,
  );
  return { dayLandings, nightLandings };
}

function combineApproaches(
  layout: ColumnLayout,
  cells: string[],
): Pick<EntryValues, 'approaches' | 'approachDetails'> {
  const approachCells = [
    readCell(layout, cells, 'approaches'),
    ...layout.approachIndexes.map((index) => cells[index] ?? ''),
  ];
  const descriptions = approachCells
    .filter((cell) => Number.isNaN(parseCount(cell)))
    .map((cell) =>
      cell
        .replace(/^\d+;/, '')
        .replace(/[;'\s]+/g, ' ')
        .trim(),
    );
  return {
    approaches: approachCells.reduce((total, cell) => total + parseApproachCount(cell), 0),
    approachDetails: readCell(layout, cells, 'approachDetails') || descriptions.join(', '),
  };
}

/** Reads every field but the date. Zero, false and empty fields are left out, except `hours`. */
export function readEntryValues(layout: ColumnLayout, cells: string[]): EntryValues {
  const getCell: GetCell = (column) => readCell(layout, cells, column);
  const entry: EntryValues = { hours: 0 };
  for (const field of HOUR_FIELDS)
    entry[field] = readValue(ENTRY_LABELS[field], getCell(field), parseHours);
  for (const field of FLAG_FIELDS)
    entry[field] = readValue(ENTRY_LABELS[field], getCell(field), parseFlag);
  for (const field of TEXT_FIELDS) entry[field] = getCell(field);
  for (const field of COUNT_FIELDS) {
    if (field !== 'approaches')
      entry[field] = readValue(ENTRY_LABELS[field], getCell(field), parseCount);
  }
  Object.assign(entry, combineLandings(entry, getCell), combineApproaches(layout, cells), {
    route: readRoute(getCell),
  });

  // `listAssumptions` tells the user about both inferences.
  if (!layout.indexes.dayTakeoffs)
    entry.dayTakeoffs = Math.max(
      0,
      (entry.dayLandings ?? 0) + (entry.nightLandings ?? 0) - (entry.nightTakeoffs ?? 0),
    );
  if (!layout.indexes.tracking) entry.tracking = Boolean(entry.approaches);

  return {
    ...Object.fromEntries(Object.entries(entry).filter(([, value]) => value)),
    hours: entry.hours,
  };
}

/** Describes what the import infers, or cannot count, because the file lacks a column. */
export function listAssumptions({ indexes }: ColumnLayout, entries: EntryValues[]): string[] {
  const assumptions: string[] = [];
  if (!indexes.dayTakeoffs && entries.some((entry) => entry.dayTakeoffs)) {
    assumptions.push('The file has no takeoffs, so each landing counts as one day takeoff.');
  }
  if (!indexes.tracking && entries.some((entry) => entry.tracking)) {
    assumptions.push('Flights with an approach count as intercepting and tracking.');
  }
  if (!indexes.nightFullStopLandings && entries.some((entry) => entry.nightLandings)) {
    assumptions.push(
      'The file does not say which night landings were full stops. Edit recent flights to count them for night currency.',
    );
  }
  return assumptions;
}
