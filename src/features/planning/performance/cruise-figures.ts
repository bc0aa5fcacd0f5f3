import { findPerformance } from '@/content/performance';

import type { FlightPlan } from '../plan';
import { lookUpCruise } from './table-lookup';

export interface CruiseFigures {
  trueAirspeedKt: number;
  fuelFlowGph: number;
  usableFuelGal: number;
}

/** The table's figures at its default power setting and `altitudeFt`, with full standard tanks. */
export function findHandbookFigures(
  aircraftId: string,
  altitudeFt: number | undefined,
): Partial<CruiseFigures> {
  const { cruise, usableFuelGal } = findPerformance(aircraftId) ?? {};
  const lookup =
    cruise && altitudeFt ? lookUpCruise(cruise, altitudeFt, cruise.defaultSetting) : undefined;
  return {
    trueAirspeedKt: lookup?.trueAirspeedKt,
    fuelFlowGph: lookup?.fuelFlowGph,
    usableFuelGal,
  };
}

/** The pilot's own figures, else the handbook's. Undefined when neither has all three. */
export function resolveCruiseFigures(plan: FlightPlan): CruiseFigures | undefined {
  const handbook = findHandbookFigures(plan.aircraftId, plan.altitudeFt);
  const {
    trueAirspeedKt = handbook.trueAirspeedKt,
    fuelFlowGph = handbook.fuelFlowGph,
    usableFuelGal = handbook.usableFuelGal,
  } = plan;
  return trueAirspeedKt && fuelFlowGph && usableFuelGal
    ? { trueAirspeedKt, fuelFlowGph, usableFuelGal }
    : undefined;
}
