import Papa from 'papaparse';

import { ENTRY_LABELS, LABELLED_FIELDS } from '../entry-fields';
import { AIRCRAFT_HEADERS } from '../import/columns';
import type { Flight } from '../types';

const AIRCRAFT_FIELDS = Object.keys(AIRCRAFT_HEADERS) as (keyof typeof AIRCRAFT_HEADERS)[];
/** Text that already starts with apostrophes gets one more, so the import removes only ours. */
const FORMULA_PATTERN = /^'*[=+\-@]|^[\t\r]/;
/** Excel reads a file as UTF-8 only when it starts with this mark. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Oldest first, in a form that `parseLogbookFile` reads back unchanged. */
export function formatLogbookCsv(flights: readonly Flight[]): string {
  const header = ['Date', ...Object.values(AIRCRAFT_HEADERS), ...Object.values(ENTRY_LABELS)];
  const rows = [...flights]
    .reverse()
    .map((flight) => [
      flight.date,
      ...AIRCRAFT_FIELDS.map((field) => flight.aircraft?.[field]),
      ...LABELLED_FIELDS.map((field) => flight[field]),
    ]);
  return BYTE_ORDER_MARK + Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_PATTERN });
}
