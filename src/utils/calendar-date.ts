import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A day as `yyyy-MM-dd`. It is not an instant, so it is the same in every time zone. */
export type CalendarDate = string;

export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Returns the day of `instant` in `timeZone`, or in the device's time zone. */
export function toCalendarDate(instant: Date, timeZone?: string): CalendarDate {
  // TZDate needs Intl options that some Hermes versions refuse, and the device's own zone needs none.
  const isOtherZone = timeZone !== undefined && timeZone !== getDeviceTimeZone();
  const zonedInstant = isOtherZone ? new TZDate(instant, timeZone) : instant;
  return formatISO(zonedInstant, { representation: 'date' });
}

// A `yyyy-MM-dd` string parses as UTC midnight, where every day has the same length. A streak steps
// through thousands of days, and this is many times faster than parsing each with date-fns.
const DAY_MS = 86_400_000;

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

export function formatCalendarDate(date: CalendarDate, pattern = 'MMM d, yyyy'): string {
  return format(parseISO(date), pattern);
}
