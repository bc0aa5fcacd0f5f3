import { useCallback, useEffect } from 'react';

import { showToast } from '@/components/toast';
import { useRecordWriter } from '@/sync';

import type { FlightPlan } from './plan';
import { flightPlans } from './queries';
import type { Briefing } from './use-briefing';

export const SAVE_FAILURE_MESSAGE = 'Could not save to this phone. Free up some storage.';

/** Saves some fields of a plan, and shows a toast when that fails. */
export function useUpdatePlan(planId: string): (fields: Partial<FlightPlan>) => void {
  const writer = useRecordWriter(flightPlans);
  return useCallback(
    (fields) => {
      writer
        .save(planId, fields)
        .catch(() => showToast({ message: SAVE_FAILURE_MESSAGE, tone: 'danger' }));
    },
    [planId, writer],
  );
}

function summarizeBriefing({ log, departure, destination }: Briefing): Partial<FlightPlan> {
  const roundToTenth = (value: number): number => Number(value.toFixed(1));
  return {
    legs: (log?.totals ? log.legs : []).flatMap(({ trueCourseDeg, solution }) =>
      solution
        ? [
            {
              tc: trueCourseDeg,
              wca: Number(solution.windCorrectionDeg.toFixed(0)),
              gs: Math.round(solution.groundSpeedKt),
              minutes: roundToTenth(solution.timeMin),
              fuelGal: roundToTenth(solution.fuelGal),
            },
          ]
        : [],
    ),
    minimumsResult: Object.entries({ departure, destination }).flatMap(([end, { checks }]) =>
      checks.map(({ item, status }) => ({ item: `${end}.${item}`, status })),
    ),
  };
}

/**
 * Stores the computed log and minimums on the plan. It saves only when this device's result
 * changes or the plan is edited, so two devices do not keep overwriting each other.
 */
export function useSaveResults(briefing: Briefing): void {
  const updatePlan = useUpdatePlan(briefing.plan.id);
  const { updatedAt } = briefing.plan;
  const resultsJson =
    briefing.status === 'ready' ? JSON.stringify(summarizeBriefing(briefing)) : undefined;
  useEffect(() => {
    if (resultsJson) updatePlan(JSON.parse(resultsJson));
  }, [resultsJson, updatePlan, updatedAt]);
}
