import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { startOfHour } from 'date-fns/startOfHour';

import { computeDistanceNm, formatNumber } from '@/aviation';

import { findHandbookFigures } from '../performance/cruise-figures';
import type { FlightPlan, Waypoint } from '../plan';
import { createRangeSchema } from '../range-schema';

export const MAX_WAYPOINT_COUNT = 30;
const MIN_LEG_DISTANCE_NM = 0.1;

export interface PlanFormValues {
  waypoints: Waypoint[];
  alternate: Waypoint | undefined;
  rules: FlightPlan['rules'];
  aircraftId: string;
  altitudeFt: number | undefined;
  isLeavingNow: boolean;
  departureDate: string;
  departureTime: string;
  trueAirspeedKt: number | undefined;
  fuelFlowGph: number | undefined;
  usableFuelGal: number | undefined;
}

function findRouteError(waypoints: Waypoint[]): string | undefined {
  if (waypoints.length < 2) return 'Add a departure and a destination.';
  if (waypoints.length > MAX_WAYPOINT_COUNT)
    return `A route holds at most ${MAX_WAYPOINT_COUNT} points.`;
  if (waypoints[0]?.kind !== 'airport' || waypoints.at(-1)?.kind !== 'airport')
    return 'A route starts and ends at an airport.';
  const repeated = waypoints.find((waypoint, index) => {
    const next = waypoints[index + 1];
    return next && computeDistanceNm(waypoint, next) < MIN_LEG_DISTANCE_NM;
  });
  return (
    repeated && `${repeated.ident} is there twice in a row. Add a point between, or remove one.`
  );
}

/** Returns a message for each invalid field, or undefined for a valid form. */
export function validatePlanForm(
  values: PlanFormValues,
): { fields: Record<string, string> } | undefined {
  const handbook = findHandbookFigures(values.aircraftId, values.altitudeFt);
  const checkFigure = (
    key: keyof typeof handbook,
    min: number,
    max: number,
  ): string | undefined => {
    const value = values[key] ?? handbook[key];
    return value === undefined
      ? 'Enter your handbook’s figure'
      : createRangeSchema(min, max).safeParse(value).error?.issues[0]?.message;
  };
  const highestElevationFt = Math.max(
    ...values.waypoints.map(({ elevationFt = 0 }) => elevationFt),
  );
  const messages = Object.entries({
    waypoints: findRouteError(values.waypoints),
    altitudeFt:
      createRangeSchema(100, 17_999, { isInteger: true }).safeParse(values.altitudeFt).error
        ?.issues[0]?.message ??
      (Number(values.altitudeFt) <= highestElevationFt
        ? `An airport is at ${formatNumber(highestElevationFt)} ft. Fly higher.`
        : undefined),
    trueAirspeedKt: checkFigure('trueAirspeedKt', 20, 500),
    fuelFlowGph: checkFigure('fuelFlowGph', 0.5, 200),
    usableFuelGal: checkFigure('usableFuelGal', 1, 1000),
  }).flatMap(([name, message]) => (message ? [[name, message] as const] : []));
  return messages.length > 0 ? { fields: Object.fromEntries(messages) } : undefined;
}

export function convertToFormValues(
  plan: Omit<FlightPlan, 'updatedAt'>,
  now: Date,
): PlanFormValues {
  const departureAt = plan.departureAt ? new Date(plan.departureAt) : startOfHour(addHours(now, 2));
  const {
    waypoints,
    alternate,
    rules,
    aircraftId,
    altitudeFt,
    trueAirspeedKt,
    fuelFlowGph,
    usableFuelGal,
  } = plan;
  return {
    waypoints,
    alternate,
    rules,
    aircraftId,
    altitudeFt,
    trueAirspeedKt,
    fuelFlowGph,
    usableFuelGal,
    isLeavingNow: !plan.departureAt,
    departureDate: format(departureAt, 'yyyy-MM-dd'),
    departureTime: format(departureAt, 'HH:mm'),
  };
}

/** The date and time are in the device's time zone. The last results no longer apply, so they are removed. */
export function convertToPlanFields(values: PlanFormValues, now: Date): Partial<FlightPlan> {
  const { isLeavingNow, departureDate, departureTime, alternate, ...fields } = values;
  return {
    ...fields,
    alternate: values.rules === 'IFR' ? alternate : undefined,
    departureAt: isLeavingNow
      ? undefined
      : parse(`${departureDate} ${departureTime}`, 'yyyy-MM-dd HH:mm', now).toISOString(),
    legs: undefined,
    minimumsResult: undefined,
    updatedAt: now.toISOString(),
  };
}
