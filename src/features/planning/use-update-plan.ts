import { useCallback } from 'react';

import { showSaveError } from '@/components/show-save-error';
import { useRecordWriter } from '@/sync';

import type { FlightPlan } from './plan';
import { flightPlans } from './queries';

/** Saves some fields of a plan, and shows a toast when that fails. */
export function useUpdatePlan(planId: string): (fields: Partial<FlightPlan>) => void {
  const writer = useRecordWriter(flightPlans);
  return useCallback(
    (fields) => {
      writer.save(planId, fields).catch(showSaveError);
    },
    [planId, writer],
  );
}
