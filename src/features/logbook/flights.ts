import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';

import { type CalendarDate, toCalendarDate } from '@/utils/calendar-date';

import type { EntryFields, Flight, LogAircraft } from './types';

function compareDescending(first = '', second = ''): number {
  return Number(first < second) - Number(first > second);
}

/** Joins entries with their aircraft, newest first. Every rule relies on this order. */
export function listFlights(
  entries: readonly (EntryFields & { id: string })[],
  aircraft: readonly LogAircraft[],
): Flight[] {
  const aircraftById = new Map(aircraft.map((row) => [row.id, row]));
  // A property after the spread gives each flight its own object shape, which slows every rule.
  return entries
    .map((entry) => ({ aircraft: aircraftById.get(entry.aircraftId ?? ''), ...entry }))
    .sort(
      (first, second) =>
        compareDescending(first.date, second.date) ||
        compareDescending(first.loggedAt, second.loggedAt),
    );
}

/** Most recently flown first. */
export function listFlownAircraft(flights: readonly Flight[]): LogAircraft[] {
  return [...new Set(flights.map((flight) => flight.aircraft))].filter(
    (aircraft) => aircraft !== undefined,
  );
}

export function sumFlights<Entry extends EntryFields>(
  flights: readonly Entry[],
  getAmount: (flight: Entry) => number | undefined,
): number {
  return flights.reduce((total, flight) => total + (getAmount(flight) ?? 0), 0);
}

/** Time in an aircraft. Some logbooks also put a simulator session in the total time. */
export function getFlightHours(flight: Flight): number {
  return flight.aircraft?.isSimulator ? 0 : flight.hours;
}

export function formatHours(hours: number): string {
  return hours.toFixed(1).replace(/\B(?=(\d{3})+\.)/g, ',');
}

export interface MonthlyHours {
  /** `yyyy-MM`. */
  month: string;
  hours: number;
}

/** Flight time in each of the last 12 months, oldest first. */
export function computeMonthlyHours(
  flights: readonly Flight[],
  today: CalendarDate,
): MonthlyHours[] {
  const months = Array.from({ length: 12 }, (_, index) =>
    toCalendarDate(addMonths(parseISO(today), index - 11)).slice(0, 7),
  );
  const recentFlights = flights.filter(
    (flight) => flight.date >= (months[0] ?? '') && !flight.isBroughtForward,
  );
  return months.map((month) => ({
    month,
    hours: sumFlights(
      recentFlights.filter((flight) => flight.date.startsWith(month)),
      getFlightHours,
    ),
  }));
}

/** Keeps the flights that contain every word of `query`. */
export function searchFlights(flights: Flight[], query: string): Flight[] {
  const words = query.toLowerCase().split(/\s+/).filter(Boolean);
  if (words.length === 0) return flights;
  return flights.filter(({ date, route, remarks, instructorName, aircraft }) => {
    const text = [date, route, remarks, instructorName, aircraft?.registration, aircraft?.type]
      .join(' ')
      .toLowerCase();
    return words.every((word) => text.includes(word));
  });
}
