import { addMinutes } from 'date-fns/addMinutes';
import { getPosition } from 'suncalc';

import {
  computeDistanceNm,
  computeFuelGal,
  computeMidpoint,
  computeTimeMin,
  computeTrueCourseDeg,
  computeVariationDeg,
  computeWindTriangle,
  convertTrueToMagnetic,
  getFuelReserveMin,
  interpolateWindAloft,
  roundHeading,
  type Wind,
  type WindLevel,
  type WindTriangle,
} from '@/aviation';

import type { CruiseFigures } from '../performance/cruise-figures';
import { getRouteEnds, type FlightPlan, type Waypoint } from '../plan';

/** Night begins at the end of civil twilight (14 CFR 1.1). */
const CIVIL_TWILIGHT_ALTITUDE_DEG = -6;
const CALM: Wind = { windDirectionDeg: 0, windSpeedKt: 0 };

interface LegSolution extends WindTriangle {
  magneticHeadingDeg: number;
  timeMin: number;
  fuelGal: number;
}

export interface Leg {
  from: Waypoint;
  to: Waypoint;
  distanceNm: number;
  trueCourseDeg: number;
  variationDeg: number;
  wind: Wind;
  /** With `none`, the leg assumes calm air. */
  windSource: 'typed' | 'forecast' | 'none';
  /** Undefined when the wind makes the leg impossible. */
  solution?: LegSolution;
}

export interface Totals {
  timeMin: number;
  arrivalAt: Date;
  isNight: boolean;
  tripFuelGal: number;
  alternateFuelGal: number;
  reserveMin: number;
  reserveFuelGal: number;
  requiredFuelGal: number;
}

export interface NavLog {
  figures: CruiseFigures;
  legs: Leg[];
  alternateLeg?: Leg;
  distanceNm: number;
  /** Undefined when any leg is impossible. */
  totals?: Totals;
}

export interface NavLogInput {
  plan: FlightPlan;
  category: 'airplane' | 'helicopter';
  figures: CruiseFigures;
  departureAt: Date;
  windLevels: readonly WindLevel[];
}

function computeLeg(
  from: Waypoint,
  to: Waypoint,
  { plan, figures, departureAt, windLevels }: NavLogInput,
): Leg {
  const midpoint = computeMidpoint(from, to);
  const distanceNm = computeDistanceNm(from, to);
  // Whole degrees and knots, so that each column of the log follows from the ones that it shows.
  const trueCourseDeg = roundHeading(computeTrueCourseDeg(from, to));
  const variationDeg = Math.round(computeVariationDeg(midpoint, departureAt));
  const typedWind = plan.typedWinds?.find(
    ({ fromIdent, toIdent }) => fromIdent === from.ident && toIdent === to.ident,
  );
  const knownWind = typedWind ?? interpolateWindAloft(windLevels, midpoint, plan.altitudeFt);
  const wind = knownWind
    ? {
        windDirectionDeg: Math.round(knownWind.windDirectionDeg),
        windSpeedKt: Math.round(knownWind.windSpeedKt),
      }
    : CALM;
  const windSource = typedWind ? 'typed' : knownWind ? 'forecast' : 'none';
  const leg: Leg = { from, to, distanceNm, trueCourseDeg, variationDeg, wind, windSource };

  const triangle = computeWindTriangle({
    ...wind,
    trueCourseDeg,
    trueAirspeedKt: figures.trueAirspeedKt,
  });
  if (!triangle) return leg;
  const timeMin = computeTimeMin({ distanceNm, groundSpeedKt: triangle.groundSpeedKt });
  const magneticHeadingDeg = convertTrueToMagnetic(triangle.trueHeadingDeg, variationDeg);
  const fuelGal = computeFuelGal({ fuelFlowGph: figures.fuelFlowGph, timeMin });
  return { ...leg, solution: { ...triangle, magneticHeadingDeg, timeMin, fuelGal } };
}

function isNightAt({ lat, lon }: Waypoint, time: Date): boolean {
  return getPosition(time, lat, lon).altitude < CIVIL_TWILIGHT_ALTITUDE_DEG;
}

function computeTotals(
  legs: Leg[],
  alternateLeg: Leg | undefined,
  input: NavLogInput,
): Totals | undefined {
  const {
    plan,
    category,
    figures: { fuelFlowGph },
    departureAt,
  } = input;
  if (alternateLeg && !alternateLeg.solution) return undefined;
  let timeMin = 0;
  let isNight = isNightAt(getRouteEnds(plan).departure, departureAt);
  for (const { to, solution } of legs) {
    if (!solution) return undefined;
    timeMin += solution.timeMin;
    isNight ||= isNightAt(to, addMinutes(departureAt, timeMin));
  }
  const tripFuelGal = computeFuelGal({ fuelFlowGph, timeMin });
  const alternateFuelGal = alternateLeg?.solution?.fuelGal ?? 0;
  const reserveMin = getFuelReserveMin({ category, rules: plan.rules, isNight });
  const reserveFuelGal = computeFuelGal({ fuelFlowGph, timeMin: reserveMin });
  return {
    timeMin,
    arrivalAt: addMinutes(departureAt, timeMin),
    isNight,
    tripFuelGal,
    alternateFuelGal,
    reserveMin,
    reserveFuelGal,
    requiredFuelGal: tripFuelGal + alternateFuelGal + reserveFuelGal,
  };
}

/** Every leg is at cruise speed and fuel flow; taxi, climb and descent are not modelled. */
export function computeNavLog(input: NavLogInput): NavLog {
  const { waypoints, alternate } = input.plan;
  const legs = waypoints.flatMap((from, index) => {
    const to = waypoints[index + 1];
    return to ? [computeLeg(from, to, input)] : [];
  });
  const alternateLeg =
    alternate && computeLeg(getRouteEnds(input.plan).destination, alternate, input);
  const distanceNm = legs.reduce((sum, leg) => sum + leg.distanceNm, 0);
  return {
    figures: input.figures,
    legs,
    alternateLeg,
    distanceNm,
    totals: computeTotals(legs, alternateLeg, input),
  };
}

export function listAllLegs({ legs, alternateLeg }: NavLog): Leg[] {
  return alternateLeg ? [...legs, alternateLeg] : legs;
}
