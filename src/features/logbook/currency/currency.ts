import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';

import { type CalendarDate, countDaysBetween, toCalendarDate } from '@/utils/calendar-date';

import type { Flight } from '../types';

export type CurrencyKind =
  | 'day'
  | 'night'
  | 'tailwheel'
  | 'instrument'
  | 'review'
  | 'sfar73'
  | 'medical'
  | 'solo'
  | 'knowledgeTest'
  | 'remotePilot';

export type CurrencyStatus = 'current' | 'dueSoon' | 'notCurrent';

/** One recency rule, evaluated on one date. */
export interface Currency {
  kind: CurrencyKind;
  title: string;
  /** The class, category or model that it is about. Absent when it is about the pilot. */
  scope?: string;
  status: CurrencyStatus;
  /** The last valid date. Absent when the rule has never been met. */
  validThrough?: CalendarDate;
  /** What is missing or due, in a few words. */
  shortfall?: string;
  /** What restores or renews it. */
  remedy: string;
  rule: { doc: string; locator: string };
  countedFlights: Flight[];
}

/** "N calendar months" ends on the last day of the Nth month after the month of `date`. */
export function getEndOfCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(endOfMonth(addMonths(parseISO(date), monthCount)));
}

export function getStatus(
  validThrough: CalendarDate | undefined,
  date: CalendarDate,
  warningDayCount = 30,
): CurrencyStatus {
  if (!validThrough || validThrough < date) return 'notCurrent';
  return countDaysBetween(date, validThrough) <= warningDayCount ? 'dueSoon' : 'current';
}

/** Returns `undefined` when any date is missing, since each stands for a required part. */
export function getEarliestDate(dates: (CalendarDate | undefined)[]): CalendarDate | undefined {
  return dates.includes(undefined) ? undefined : [...dates].sort()[0];
}

export function citePart61(locator: string): Currency['rule'] {
  return { doc: '14 CFR 61', locator };
}

export interface EventTally {
  /** The newest flights that reach `requiredCount`, or all that count when they fall short. */
  flights: Flight[];
  /** The date of the oldest event needed. Absent when there are too few. */
  date?: CalendarDate;
  /** How many more events the period from `periodStart` needs. */
  countMissing(periodStart: CalendarDate): number;
}

/** Finds the most recent `requiredCount` events in `flights`, which are newest first. */
export function tallyEvents(
  flights: readonly Flight[],
  requiredCount: number,
  getCount: (flight: Flight) => number | undefined,
): EventTally {
  const countedFlights: Flight[] = [];
  let total = 0;
  for (const flight of flights) {
    if (total >= requiredCount) break;
    const count = getCount(flight) ?? 0;
    if (count > 0) countedFlights.push(flight);
    total += count;
  }
  return {
    flights: countedFlights,
    date: total >= requiredCount ? countedFlights.at(-1)?.date : undefined,
    countMissing: (periodStart) =>
      Math.max(
        0,
        countedFlights.reduce(
          (missingCount, flight) =>
            missingCount - (flight.date >= periodStart ? (getCount(flight) ?? 0) : 0),
          requiredCount,
        ),
      ),
  };
}

export function listCountedFlights(tallies: EventTally[]): Flight[] {
  return [...new Set(tallies.flatMap((tally) => tally.flights))].sort((first, second) =>
    second.date.localeCompare(first.date),
  );
}
