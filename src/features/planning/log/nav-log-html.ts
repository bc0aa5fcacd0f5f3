import { format } from 'date-fns/format';

import { formatDecimal, formatMinutes } from '@/aviation';
import { formatZuluTime } from '@/features/weather';
import { escapeHtml } from '@/utils/escape-html';

import { formatRoute } from '../plan';
import type { Briefing } from '../use-briefing';
import { listFuelLines } from './fuel-lines';
import { formatLegCells } from './leg-cells';
import { listAllLegs, type NavLog } from './nav-log';

const STYLE = `
  body { font: 12px sans-serif; margin: 32px }
  table { border-collapse: collapse; width: 100%; margin: 12px 0 }
  th, td { border: 1px solid; padding: 8px 5px; text-align: left }
  tr { break-inside: avoid }`;

function createElement(tag: string, text: string): string {
  return `<${tag}>${escapeHtml(text)}</${tag}>`;
}

function createRow(cellTag: 'th' | 'td', cells: string[]): string {
  return `<tr>${cells.map((cell) => createElement(cellTag, cell)).join('')}</tr>`;
}

export function createNavLogHtml(
  { plan, aircraftName, departureAt, advisories, isSample }: Briefing,
  log: NavLog,
): string {
  const { figures, totals } = log;
  const rows = listAllLegs(log).map((leg) => ({
    Leg: `${formatRoute([leg.from, leg.to])}${leg === log.alternateLeg ? ' (alternate)' : ''}`,
    ...formatLegCells(leg),
    'Actual time': '',
  }));
  const fuelLines = totals
    ? [
        ...listFuelLines(plan, totals),
        { label: 'Required', fuelGal: totals.requiredFuelGal },
        { label: 'Usable', fuelGal: figures.usableFuelGal },
      ]
    : [];
  return [
    `<!doctype html><meta charset="utf-8"><style>${STYLE}</style>`,
    createElement('h1', formatRoute(plan.waypoints)),
    createElement('h3', `Training only, not for navigation${isSample ? '. Sample weather.' : ''}`),
    createElement(
      'p',
      [
        aircraftName,
        plan.rules,
        `${formatDecimal(plan.altitudeFt)} ft`,
        `${figures.trueAirspeedKt} KTAS`,
        `${figures.fuelFlowGph} GPH`,
        `${format(departureAt, 'MMM d, yyyy, h:mm a')} (${formatZuluTime(departureAt)})`,
      ].join(' · '),
    ),
    `<table>${createRow('th', Object.keys(rows[0] ?? {}))}${rows.map((row) => createRow('td', Object.values(row))).join('')}</table>`,
    createElement(
      'h3',
      `Total ${formatDecimal(log.distanceNm)} NM${totals ? `, ${formatMinutes(totals.timeMin)}` : ''}`,
    ),
    `<table>${fuelLines.map(({ label, fuelGal }) => createRow('td', [label, `${formatDecimal(fuelGal, 1)} gal`])).join('')}</table>`,
    ...advisories.map(({ title, message }) => createElement('p', `${title}: ${message}`)),
    createElement('p', 'Cruise only: add fuel for start, taxi and climb.'),
  ].join('\n');
}
