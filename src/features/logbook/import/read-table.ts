import Papa from 'papaparse';

import { type ColumnLayout, readColumnLayout } from './columns';

const DELIMITERS = [',', '\t', ';', '|'];
/** ForeFlight lists up to 2,000 aircraft above its flights. */
const HEADER_SEARCH_ROW_COUNT = 2100;

/** The apostrophe that an export puts before a formula, so that a spreadsheet shows it as text. */
const FORMULA_GUARD = /^'(?='*[=+\-@])/;

export interface Table {
  layout: ColumnLayout;
  headerCells: string[];
  /** `rowNumber` is the row as a spreadsheet numbers it. */
  rows: { rowNumber: number; cells: string[]; isMisquoted: boolean }[];
}

interface ParsedRows {
  rows: string[][];
  /** A row with an unpaired quote swallows the rows after it into one cell. */
  misquotedRowIndexes: Set<number | undefined>;
}

function parseRows(text: string, delimiter: string, rowLimit = 0): ParsedRows {
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: rowLimit,
  });
  return {
    rows: data.map((cells) => cells.map((cell) => cell.trim().replace(FORMULA_GUARD, ''))),
    misquotedRowIndexes: new Set(
      errors.filter(({ type }) => type === 'Quotes').map(({ row }) => row),
    ),
  };
}

function isFlightHeader(cells: string[]): boolean {
  if (!cells.some((cell) => /date|fecha/i.test(cell))) return false;
  const { indexes } = readColumnLayout(cells);
  // ForeFlight's row of data types reads "Date, Text, Text, ..., Decimal or HH:MM".
  return (
    Boolean(indexes.date && indexes.hours) && !cells.some((cell) => /^(text|decimal)$/i.test(cell))
  );
}

function isAircraftHeader(cells: string[]): boolean {
  return /^aircraft.?id$/i.test(cells.find(Boolean) ?? '');
}

function sliceTable(
  { rows, misquotedRowIndexes }: ParsedRows,
  headerIndex: number,
  endIndex: number,
): Table {
  const headerCells = rows[headerIndex] ?? [];
  const headerText = headerCells.join();
  return {
    headerCells,
    layout: readColumnLayout(headerCells),
    rows: rows
      .slice(headerIndex + 1, endIndex)
      .map((cells, index) => ({
        rowNumber: headerIndex + index + 2,
        cells,
        isMisquoted: misquotedRowIndexes.has(headerIndex + index + 1),
      }))
      .filter(({ cells }) => cells.some(Boolean) && cells.join() !== headerText),
  };
}

/** Finds the flights, and ForeFlight's aircraft table, below any title rows. */
export function readTables(fileText: string): { flights: Table; aircraft?: Table } | undefined {
  const text = fileText.replace(/\r+\n?/g, '\n');
  for (const delimiter of DELIMITERS) {
    const headerIndex = parseRows(text, delimiter, HEADER_SEARCH_ROW_COUNT).rows.findIndex(
      isFlightHeader,
    );
    if (headerIndex < 0) continue;

    const parsed = parseRows(text, delimiter);
    const aircraftHeaderIndex = parsed.rows.slice(0, headerIndex).findIndex(isAircraftHeader);
    return {
      flights: sliceTable(parsed, headerIndex, parsed.rows.length),
      aircraft:
        aircraftHeaderIndex < 0 ? undefined : sliceTable(parsed, aircraftHeaderIndex, headerIndex),
    };
  }
  return undefined;
}
