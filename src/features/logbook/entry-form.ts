import { formOptions } from '@tanstack/react-form';

import type { CalendarDate } from '@/utils/calendar-date';

import {
  COUNT_FIELDS,
  FLAG_FIELDS,
  HOUR_FIELDS,
  type HourField,
  LABELLED_FIELDS,
  TEXT_FIELDS,
  normalizeRoute,
} from './entry-fields';
import type { EntryFields, Flight } from './types';
import type { Logbook } from './use-logbook';
import { validateEntry } from './validate-entry';

export type EntryValues = Omit<EntryFields, 'hours' | 'loggedAt'> & { hours?: number };

/** Fields that usually equal the total time, and so follow it while they do. */
export const WHOLE_FLIGHT_FIELDS = [
  'picHours',
  'dualHours',
  'soloHours',
  'crossCountryHours',
] as const satisfies HourField[];

export const entryFormOptions = formOptions({ defaultValues: { date: '' } as EntryValues });

export function toEntryValues({
  id: _id,
  aircraft: _aircraft,
  loggedAt: _loggedAt,
  ...fields
}: Flight): EntryValues {
  const zeroCounts = Object.fromEntries(COUNT_FIELDS.map((field) => [field, 0]));
  const unsetFlags = Object.fromEntries(FLAG_FIELDS.map((field) => [field, false]));
  return { ...zeroCounts, ...unsetFlags, ...fields };
}

/** A new entry has the only aircraft or the last flight's, and starts where that flight ended. */
export function createEntryValues(
  { flights: [lastFlight], aircraft }: Pick<Logbook, 'flights' | 'aircraft'>,
  today: CalendarDate,
  homeAirport: string,
): EntryValues {
  const values = toEntryValues({
    id: '',
    date: today,
    aircraftId: aircraft.length === 1 ? aircraft[0]?.id : lastFlight?.aircraft?.id,
    route: lastFlight?.route?.split(' ').at(-1) ?? homeAirport,
    hours: 0,
    dayTakeoffs: 1,
    dayLandings: 1,
    dayFullStopLandings: 1,
  });
  return { ...values, hours: undefined };
}

/** Every field is present, with `undefined` for an empty one, so that saving also clears fields. */
export function toEntryFields(values: EntryValues): EntryFields {
  const fields = { ...values, route: normalizeRoute(values.route ?? '') };
  for (const field of TEXT_FIELDS) fields[field] = fields[field]?.trim() ?? '';
  const filledFields = Object.fromEntries(
    LABELLED_FIELDS.map((field) => [field, fields[field] || undefined]),
  );
  return {
    ...filledFields,
    date: values.date,
    aircraftId: values.aircraftId,
    hours: values.hours ?? 0,
  };
}

/** Only what the pilot changed, so an edit from another device since the form opened is kept. */
export function getChangedEntryFields(
  initialValues: EntryValues,
  values: EntryValues,
): Partial<EntryFields> {
  const initialFields = toEntryFields(initialValues);
  return Object.fromEntries(
    Object.entries(toEntryFields(values)).filter(
      ([field, value]) => value !== initialFields[field as keyof EntryFields],
    ),
  );
}

export function validateEntryValues(
  values: EntryValues,
  today: CalendarDate,
): Partial<Record<keyof EntryValues, string>> {
  const errors: Partial<Record<keyof EntryValues, string>> = validateEntry(
    { ...values, hours: values.hours ?? 0 },
    today,
  );
  if (HOUR_FIELDS.every((field) => !values[field])) errors.hours ??= 'Enter the time, like 1.3.';
  if ((values.hours || values.simulatorHours) && !values.aircraftId)
    errors.aircraftId = 'Choose or add the aircraft.';
  return errors;
}
