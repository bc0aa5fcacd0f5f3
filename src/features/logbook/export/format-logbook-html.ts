import { escapeHtml } from '@/utils/escape-html';

import { COUNT_FIELDS, ENTRY_LABELS, FLAG_FIELDS, HOUR_FIELDS } from '../entry-fields';
import { formatHours, getFlightHours, sumFlights } from '../flights';
import type { Flight } from '../types';

const STYLES = `
  @page { size: letter landscape; margin: 10mm; }
  body { font: 7.5pt Helvetica, Arial, sans-serif; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { border: 0.5pt solid gray; padding: 2pt 3pt; }
  th { background: gainsboro; font-size: 6pt; }
  td:first-child { white-space: nowrap; }
  .number { text-align: right; }
  .total { font-weight: bold; }`;

function formatCells(tag: 'td' | 'th', texts: string[], className = ''): string {
  return texts.map((text) => `<${tag} class="${className}">${escapeHtml(text)}</${tag}>`).join('');
}

function describeFlight(flight: Flight): string {
  return [
    ...FLAG_FIELDS.filter((field) => flight[field]).map((field) => ENTRY_LABELS[field]),
    flight.approachDetails,
    flight.instructorName && `Instructor: ${flight.instructorName}`,
    flight.safetyPilot && `Safety pilot: ${flight.safetyPilot}`,
    flight.remarks,
  ]
    .filter(Boolean)
    .join('. ');
}

/** A printable table, oldest first, with the columns that the pilot uses and their totals. */
export function formatLogbookHtml(flights: readonly Flight[], pilotName: string): string {
  const hourFields = HOUR_FIELDS.filter((field) => flights.some((flight) => flight[field]));
  const countFields = COUNT_FIELDS.filter((field) => flights.some((flight) => flight[field]));

  function formatSums(summedFlights: readonly Flight[]): string {
    const hours = hourFields.map((field) =>
      sumFlights(summedFlights, (flight) =>
        field === 'hours' ? getFlightHours(flight) : flight[field],
      ),
    );
    const counts = countFields.map((field) => sumFlights(summedFlights, (flight) => flight[field]));
    return formatCells(
      'td',
      [
        ...hours.map((sum) => (sum ? formatHours(sum) : '')),
        ...counts.map((sum) => (sum ? String(sum) : '')),
      ],
      'number',
    );
  }

  const headers = [
    'Date',
    'Aircraft',
    'Type',
    'Route',
    ...[...hourFields, ...countFields].map((field) => ENTRY_LABELS[field]),
    'Remarks',
  ];
  const rows = [...flights].reverse().map((flight) => {
    const leadingCells = formatCells('td', [
      flight.date,
      flight.aircraft?.registration ?? '',
      flight.aircraft?.type ?? '',
      flight.route ?? '',
    ]);
    return `<tr>${leadingCells}${formatSums([flight])}${formatCells('td', [describeFlight(flight)])}</tr>`;
  });
  return `<!doctype html><html><head><meta charset="utf-8"><style>${STYLES}</style></head><body>
    <h1>Logbook of ${escapeHtml(pilotName)}</h1>
    <table><thead><tr>${formatCells('th', headers)}</tr></thead><tbody>${rows.join('')}
    <tr class="total"><td colspan="4">Totals</td>${formatSums(flights)}<td></td></tr></tbody></table>
  </body></html>`;
}
