import { useMemo } from 'react';
import { z } from 'zod';

import { defineCollection, defineLocalValue, useLocalValue, useRecord, useRecords } from '@/sync';

import type { FlightPlan, PersonalMinimums, SavedPlan } from './plan';

export const MAX_PLAN_COUNT = 200;
export const MINIMUMS_RECORD_ID = 'me';

export const flightPlans = defineCollection<FlightPlan>('flightPlans');
export const personalMinimums = defineCollection<PersonalMinimums>('personalMinimums');
const activePlanId = defineLocalValue({ name: 'activePlanId', schema: z.string() });

const DEFAULT_MINIMUMS: PersonalMinimums = {
  ceilingFt: 3000,
  visibilitySm: 5,
  windKt: 20,
  crosswindKt: 10,
};

interface Plans {
  /** Last edited first. Undefined while loading. */
  plans: SavedPlan[] | undefined;
  /** The plan that the Fly tab shows: null when there is none, undefined while loading. */
  activePlan: SavedPlan | null | undefined;
  selectPlan: (id: string) => void;
}

export function usePlans(): Plans {
  const rows = useRecords(flightPlans);
  const [selectedId, selectPlan] = useLocalValue(activePlanId);
  const plans = useMemo(
    () => rows && [...rows].sort((a, b) => b.updatedAt.localeCompare(a.updatedAt)),
    [rows],
  );
  const isLoading = plans === undefined || selectedId === undefined;
  const activePlan = isLoading
    ? undefined
    : (plans.find(({ id }) => id === selectedId) ?? plans[0] ?? null);
  return { plans, activePlan, selectPlan };
}

/** The defaults apply until the pilot saves their own. */
export function usePersonalMinimums(): {
  minimums: PersonalMinimums;
  isDefault: boolean;
  isLoading: boolean;
} {
  const record = useRecord(personalMinimums, MINIMUMS_RECORD_ID);
  return {
    minimums: record ?? DEFAULT_MINIMUMS,
    isDefault: record === null,
    isLoading: record === undefined,
  };
}
