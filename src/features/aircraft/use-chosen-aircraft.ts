import { z } from 'zod';

import { defineLocalValue, useLocalValue } from '@/sync';

import { findAircraft, type Aircraft } from './catalog';

const chosenAircraftId = defineLocalValue({ name: 'chosenAircraftId', schema: z.string() });

interface ChosenAircraft {
  /** Undefined while loading, and null until the user has chosen. */
  aircraft: Aircraft | null | undefined;
  chooseAircraft: (aircraftId: string) => void;
}

export function useChosenAircraft(): ChosenAircraft {
  const [aircraftId, chooseAircraft] = useLocalValue(chosenAircraftId);
  const aircraft = aircraftId === undefined ? undefined : (findAircraft(aircraftId) ?? null);
  return { aircraft, chooseAircraft };
}
