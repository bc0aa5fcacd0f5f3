import type { Schemas } from '@/api/schemas';

export type CategoryClass = Schemas['CategoryClass'];
export type Credentials = Schemas['PilotCredentials'];
export type EntryFields = Schemas['LogEntry'];
export type AircraftFields = Schemas['LogAircraft'];

export type LogAircraft = AircraftFields & { id: string };

/** A log entry joined with its aircraft. */
export type Flight = EntryFields & { id: string; aircraft?: LogAircraft };
