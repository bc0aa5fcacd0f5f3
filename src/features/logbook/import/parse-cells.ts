import type { CategoryClass } from '../types';

const HOUR_PRECISION = 10_000;
const EMPTY_CELL = /^(|-+|–|—|n\/a)$/i;

/** Reads "1.5", "1,5", "1.5 h", "1:30", "1+30" or "1h 30m". Anything else is NaN. */
export function parseHours(cell: string): number {
  if (EMPTY_CELL.test(cell)) return 0;
  const clock = /^(\d+)\s*[:+h]\s*([0-5]\d)(?::00|\s*m(?:in)?)?$/i.exec(cell);
  const decimal = /^\+?(\d*[.,]?\d+(?:e[+-]\d+)?)\.?\s*(?:h|hrs?|hours?)?$/i.exec(cell);
  const hours = clock
    ? Number(clock[1]) + Number(clock[2]) / 60
    : Number(decimal?.[1]?.replace(',', '.'));
  return Math.round(hours * HOUR_PRECISION) / HOUR_PRECISION;
}

export function parseCount(cell: string): number {
  return EMPTY_CELL.test(cell) ? 0 : Number(/^\+?(\d+)(?:[.,]0{1,2})?$/.exec(cell)?.[1]);
}

/** Reads a yes, a no or a count. Returns `undefined` for anything else. */
export function parseFlag(cell: string): boolean | undefined {
  if (/^(true|t|yes|y|x|✓|sí|si)$/i.test(cell)) return true;
  if (/^(false|f|no|n)$/i.test(cell)) return false;
  const count = parseCount(cell);
  return Number.isNaN(count) ? undefined : count > 0;
}

/** Counts a plain number, ForeFlight's "2;ILS;28R;KSFO" or Garmin's "'KMKT' 'VOR' '25L' (2)". */
export function parseApproachCount(cell: string): number {
  const plainCount = parseCount(cell);
  if (!Number.isNaN(plainCount)) return plainCount;
  const counts = [...cell.matchAll(/^(\d+);|\((\d+)\)/g)].map((match) =>
    Number(match[1] ?? match[2]),
  );
  return counts.length > 0 ? counts.reduce((total, count) => total + count) : 1;
}

const CLASS_PATTERNS: [CategoryClass, RegExp][] = [
  ['ASEL', /^a?sel$|single.?engine.land/i],
  ['AMEL', /^a?mel$|multi.?engine.land/i],
  ['ASES', /^a?ses$|single.?engine.sea/i],
  ['AMES', /^a?mes$|multi.?engine.sea/i],
  ['helicopter', /helicopter/i],
  ['glider', /glider/i],
];

export function parseCategoryClass(cell: string): CategoryClass | undefined {
  return CLASS_PATTERNS.find(([, pattern]) => pattern.test(cell))?.[0];
}
