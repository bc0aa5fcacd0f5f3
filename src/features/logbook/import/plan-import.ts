import { groupBy } from '@/utils/group-by';
import { hashText } from '@/utils/hash-text';

import { normalizeDesignator } from '../aircraft-classes';
import { countLandings } from '../entry-fields';
import type { AircraftFields, EntryFields, Flight, LogAircraft } from '../types';
import type { ImportedEntry } from './parse-logbook-file';

export interface ImportPlan {
  newEntries: { id: string; fields: EntryFields }[];
  newAircraft: { id: string; fields: AircraftFields }[];
  duplicateCount: number;
}

function getSignature(entry: ImportedEntry): string {
  const { date, aircraft, route, hours } = entry;
  return [
    date,
    normalizeDesignator(aircraft?.registration ?? ''),
    route,
    hours.toFixed(2),
    countLandings(entry),
  ].join('|');
}

/** The ID depends only on the file, so an entry that was edited since is still recognised. */
function listEntriesWithIds(
  entries: ImportedEntry[],
): { id: string; signature: string; entry: ImportedEntry }[] {
  return [...groupBy(entries, getSignature)].flatMap(([signature, identicalEntries]) =>
    identicalEntries.map((entry, occurrenceIndex) => ({
      id: `${entry.date}-${hashText(signature)}-${occurrenceIndex}`,
      signature,
      entry,
    })),
  );
}

/** Leaves out what the logbook already holds. Identical flights within one file are all real. */
export function planImport(
  entries: ImportedEntry[],
  flights: readonly Flight[],
  aircraft: readonly LogAircraft[],
): ImportPlan {
  const candidates = listEntriesWithIds(entries);
  const candidateIds = new Set(candidates.map(({ id }) => id));
  const existingIds = new Set(flights.map(({ id }) => id));
  const unmatchedFlights = groupBy(
    flights.filter(({ id }) => !candidateIds.has(id)),
    getSignature,
  );
  const aircraftIds = new Map(
    aircraft.map(({ id, registration }) => [normalizeDesignator(registration), id]),
  );
  const plan: ImportPlan = { newEntries: [], newAircraft: [], duplicateCount: 0 };

  function resolveAircraftId(fields: AircraftFields): string {
    const designator = normalizeDesignator(fields.registration);
    const id = aircraftIds.get(designator) ?? `imported-${designator}`;
    if (!aircraftIds.has(designator) && !aircraft.some((row) => row.id === id))
      plan.newAircraft.push({ id, fields });
    aircraftIds.set(designator, id);
    return id;
  }

  for (const { id, signature, entry } of candidates) {
    if (existingIds.has(id) || unmatchedFlights.get(signature)?.pop()) {
      plan.duplicateCount += 1;
      continue;
    }
    const { aircraft: entryAircraft, ...fields } = entry;
    plan.newEntries.push({
      id,
      fields: { ...fields, aircraftId: entryAircraft && resolveAircraftId(entryAircraft) },
    });
  }
  return plan;
}
