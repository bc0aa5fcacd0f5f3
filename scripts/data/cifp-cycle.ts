import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** The effective date of cycle 2611. */
const KNOWN_CYCLE_START = parseISO('2026-10-29');
const CYCLE_LENGTH_DAYS = 28;

/** The effective date, as YYMMDD, of the cycle that contains `date` (YYYY-MM-DD). */
export function formatCycleDate(date: string): string {
  const cycleCount = Math.floor(
    differenceInCalendarDays(parseISO(date), KNOWN_CYCLE_START) / CYCLE_LENGTH_DAYS,
  );
  return format(addDays(KNOWN_CYCLE_START, cycleCount * CYCLE_LENGTH_DAYS), 'yyMMdd');
}
