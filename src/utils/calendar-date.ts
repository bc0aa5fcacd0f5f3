import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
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
  const zonedInstant = timeZone ? new TZDate(instant, timeZone) : instant;
  return formatISO(zonedInstant, { representation: 'date' });
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start));
}

export function formatCalendarDate(date: CalendarDate, pattern = 'MMM d, yyyy'): string {
  return format(parseISO(date), pattern);
}
