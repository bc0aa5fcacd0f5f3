import { useMemo } from 'react';

import { useProfile } from '@/features/profile';
import { defineCollection, useRecord, useRecords } from '@/sync';

import { formatHours, getFlightHours, listFlights, sumFlights } from './flights';
import type { AircraftFields, Credentials, EntryFields, Flight, LogAircraft } from './types';

export const logEntries = defineCollection<EntryFields>('logEntries');
export const logAircraft = defineCollection<AircraftFields>('logAircraft');
export const pilotCredentials = defineCollection<Credentials>('pilotCredentials');
export const CREDENTIALS_ID = 'me';

const NO_CREDENTIALS: Credentials = {};

export interface Logbook {
  /** Newest first. */
  flights: Flight[];
  aircraft: readonly LogAircraft[];
  credentials: Credentials;
  isStudent: boolean;
}

type Entries = Parameters<typeof listFlights>[0];

/** Each logbook screen needs the same sorted list, which is costly for thousands of entries. */
const flightsCache = new WeakMap<Entries, Pick<Logbook, 'aircraft' | 'flights'>>();

function getFlights(entries: Entries, aircraft: readonly LogAircraft[]): Flight[] {
  const cached = flightsCache.get(entries);
  if (cached?.aircraft === aircraft) return cached.flights;
  const flights = listFlights(entries, aircraft);
  flightsCache.set(entries, { aircraft, flights });
  return flights;
}

/** Returns `undefined` while the records load. */
export function useLogbook(): Logbook | undefined {
  const { certificate, role } = useProfile();
  const entries = useRecords(logEntries);
  const aircraft = useRecords(logAircraft);
  const credentials = useRecord(pilotCredentials, CREDENTIALS_ID);

  return useMemo(() => {
    if (!entries || !aircraft || credentials === undefined) return undefined;
    // Until the pilot enters a certificate, the course and the entries are the only evidence.
    const isStudent = credentials?.certificateLevel
      ? credentials.certificateLevel === 'student'
      : certificate === 'private' &&
        role === 'student' &&
        !entries.some((entry) => entry.isCheckride || entry.isFlightReview);
    return {
      flights: getFlights(entries, aircraft),
      aircraft,
      credentials: credentials ?? NO_CREDENTIALS,
      isStudent,
    };
  }, [aircraft, certificate, credentials, entries, role]);
}

/** Such as "128.4 hours". It is `undefined` while the logbook loads or is empty. */
export function useTotalTimeLabel(): string | undefined {
  const flights = useLogbook()?.flights;
  return flights?.length ? `${formatHours(sumFlights(flights, getFlightHours))} hours` : undefined;
}
