import type { CalendarDate } from '@/utils/calendar-date';

import {
  COUNT_FIELDS,
  HOUR_FIELDS,
  type HourField,
  type LabelledField,
  TEXT_FIELDS,
  TEXT_LENGTH_LIMITS,
} from './entry-fields';
import type { EntryFields } from './types';

export type EntryErrors = Partial<Record<LabelledField | 'date', string>>;

const EARLIEST_DATE = '1930-01-01';
const MAX_DAILY_HOURS = 24;
const MAX_DAILY_COUNT = 200;
const MAX_BROUGHT_FORWARD = 50_000;
/** Other logbooks round each column by itself, to a tenth of an hour. */
const ROUNDING_TOLERANCE_HOURS = 0.051;

/** Time that is logged beside the flight time, not as a part of it. */
const INDEPENDENT_HOUR_FIELDS: HourField[] = ['hours', 'simulatorHours', 'groundHours'];

function validateHours(entry: EntryFields, field: HourField): string | undefined {
  const hours = entry[field] ?? 0;
  if (!Number.isFinite(hours) || hours < 0) return 'Enter hours, like 1.3.';
  if (hours > MAX_BROUGHT_FORWARD) return 'At most 50,000 hours.';
  if (hours > MAX_DAILY_HOURS && !entry.isBroughtForward)
    return 'More than 24 hours. Log earlier totals as “Brought forward”.';

  const sessionHours = Math.max(entry.hours, entry.simulatorHours ?? 0);
  const exceedsSession =
    !INDEPENDENT_HOUR_FIELDS.includes(field) && hours > sessionHours + ROUNDING_TOLERANCE_HOURS;
  return exceedsSession ? 'More than the total time.' : undefined;
}

/** Returns a message for each field that makes `entry` impossible. The form and the import share it. */
export function validateEntry(entry: EntryFields, today: CalendarDate): EntryErrors {
  const errors: EntryErrors = {};
  if (entry.date > today) errors.date = 'This date is in the future.';
  if (entry.date < EARLIEST_DATE) errors.date = 'This date is before 1930.';

  for (const field of HOUR_FIELDS) {
    const message = validateHours(entry, field);
    if (message) errors[field] = message;
  }

  const maximumCount = entry.isBroughtForward ? MAX_BROUGHT_FORWARD : MAX_DAILY_COUNT;
  for (const field of COUNT_FIELDS) {
    const count = entry[field] ?? 0;
    if (!Number.isInteger(count) || count < 0 || count > maximumCount)
      errors[field] = `Enter a whole number up to ${maximumCount}.`;
  }
  if ((entry.dayFullStopLandings ?? 0) > (entry.dayLandings ?? 0))
    errors.dayFullStopLandings = 'More than the day landings.';
  if ((entry.nightFullStopLandings ?? 0) > (entry.nightLandings ?? 0))
    errors.nightFullStopLandings = 'More than the night landings.';

  for (const field of TEXT_FIELDS) {
    if ((entry[field]?.length ?? 0) > TEXT_LENGTH_LIMITS[field])
      errors[field] = `Longer than ${TEXT_LENGTH_LIMITS[field]} characters.`;
  }
  return errors;
}
