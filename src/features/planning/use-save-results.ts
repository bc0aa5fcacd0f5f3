import { useEffect } from 'react';

import type { FlightPlan } from './plan';
import type { Briefing } from './use-briefing';
import { useUpdatePlan } from './use-update-plan';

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
