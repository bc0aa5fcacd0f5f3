import { type CalendarDate, toCalendarDate } from '@/utils/calendar-date';

import { normalizeDesignator } from '../aircraft-classes';
import { ENTRY_LABELS, type LabelledField } from '../entry-fields';
import type { AircraftFields, EntryFields } from '../types';
import { validateEntry } from '../validate-entry';
import { readCell } from './columns';
import { type DateOrder, detectDateOrder, parseDate } from './parse-date';
import { CellError, listAssumptions, readAircraft, readEntryValues } from './read-row';
import { type Table, readTables } from './read-table';

export type ImportedEntry = EntryFields & { aircraft?: AircraftFields };

export interface RejectedRow {
  rowNumber: number;
  cause: string;
}

export interface ParsedLogbook {
  entries: ImportedEntry[];
  rejectedRows: RejectedRow[];
  assumptions: string[];
  /** Why the file holds no table of flights. */
  fileError?: string;
  /** A date that reads both ways. Nothing is imported until the caller passes `dateOrder`. */
  ambiguousDate?: string;
}

interface ParseOptions {
  dateOrder?: DateOrder;
  today?: CalendarDate;
}

const EMPTY_LOGBOOK: ParsedLogbook = { entries: [], rejectedRows: [], assumptions: [] };

function indexAircraft(table: Table | undefined): Map<string, AircraftFields> {
  const aircraft =
    table?.rows.flatMap(({ cells }) => readAircraft(table.layout, cells) ?? []) ?? [];
  return new Map(aircraft.map((fields) => [normalizeDesignator(fields.registration), fields]));
}

function readEntry(
  { layout, headerCells }: Table,
  cells: string[],
  { dateOrder, today }: Required<ParseOptions>,
): ImportedEntry {
  if (cells.slice(headerCells.length).some(Boolean))
    throw new CellError('The row has more cells than the header.');
  const dateCell = readCell(layout, cells, 'date');
  const date = parseDate(dateCell, dateOrder, today);
  if (!date)
    throw new CellError(
      dateCell ? `Date: cannot read “${dateCell.slice(0, 40)}”.` : 'The row has no date.',
    );

  const values = readEntryValues(layout, cells);
  const aircraft = readAircraft(layout, cells);
  if (!aircraft && !Object.values(values).some(Boolean))
    throw new CellError('The row has a date but no flight.');

  const entry = { date, ...values, aircraft };
  const [firstError] = Object.entries(validateEntry(entry, today));
  if (firstError)
    throw new CellError(
      `${ENTRY_LABELS[firstError[0] as LabelledField] ?? 'Date'}: ${firstError[1]}`,
    );
  return entry;
}

/** Reads an export of ForeFlight, MyFlightbook, Garmin Pilot, LogTen or Runup, or a spreadsheet. */
export function parseLogbookFile(text: string, options: ParseOptions = {}): ParsedLogbook {
  const tables = readTables(text);
  if (!tables) {
    const isPlainText = !text.includes('\0');
    const fileError = isPlainText
      ? 'No header row names both a Date and a Total time column.'
      : 'This is not UTF-8 text. Save it as “CSV UTF-8” and try again.';
    return { ...EMPTY_LOGBOOK, fileError };
  }

  const { layout, rows } = tables.flights;
  const dateCells = rows.map(({ cells }) => readCell(layout, cells, 'date'));
  const dateOrder = options.dateOrder ?? detectDateOrder(dateCells);
  if (typeof dateOrder === 'object') return { ...EMPTY_LOGBOOK, ...dateOrder };

  const today = options.today ?? toCalendarDate(new Date());
  const listedAircraft = indexAircraft(tables.aircraft);
  const entries: ImportedEntry[] = [];
  const rejectedRows: RejectedRow[] = [];
  for (const { rowNumber, cells, isMisquoted } of rows) {
    try {
      if (isMisquoted)
        throw new CellError('A quote in this row is not closed, which can hide the rows after it.');
      const entry = readEntry(tables.flights, cells, { dateOrder, today });
      entry.aircraft =
        listedAircraft.get(normalizeDesignator(entry.aircraft?.registration ?? '')) ??
        entry.aircraft;
      // ForeFlight, the one format with an aircraft table, quotes its comments twice.
      if (tables.aircraft && entry.remarks)
        entry.remarks = entry.remarks.replace(/^"([\s\S]*)"$/, '$1');
      entries.push(entry);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      rejectedRows.push({ rowNumber, cause: error.message });
    }
  }
  return { entries, rejectedRows, assumptions: listAssumptions(layout, entries) };
}
