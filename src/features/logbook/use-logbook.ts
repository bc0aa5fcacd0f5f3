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

interface FlightHistory extends Pick<Logbook, 'aircraft' | 'flights'> {
  hasCheckrideOrReview: boolean;
}

/** Each logbook screen needs the same sorted list, which is costly for thousands of entries. */
const historyCache = new WeakMap<Entries, FlightHistory>();

function getFlightHistory(entries: Entries, aircraft: readonly LogAircraft[]): FlightHistory {
  const cached = historyCache.get(entries);
  if (cached?.aircraft === aircraft) return cached;
  const history = {
    aircraft,
    flights: listFlights(entries, aircraft),
    hasCheckrideOrReview: entries.some((entry) => entry.isCheckride || entry.isFlightReview),
  };
  historyCache.set(entries, history);
  return history;
}

/** Returns `undefined` while the records load. */
export function useLogbook(): Logbook | undefined {
  const { certificate, role } = useProfile();
  const entries = useRecords(logEntries);
  const aircraft = useRecords(logAircraft);
  const credentials = useRecord(pilotCredentials, CREDENTIALS_ID);

  return useMemo(() => {
    if (!entries || !aircraft || credentials === undefined) return undefined;
    const { flights, hasCheckrideOrReview } = getFlightHistory(entries, aircraft);
    // Until the pilot enters a certificate, the course and the entries are the only evidence.
    const isStudent = credentials?.certificateLevel
      ? credentials.certificateLevel === 'student'
      : certificate === 'private' && role === 'student' && !hasCheckrideOrReview;
    return {
      flights,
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
