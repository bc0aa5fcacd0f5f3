import { addHours } from 'date-fns/addHours';

import {
  convertTrueToMagnetic,
  formatDecimal,
  formatHeading,
  isCruisingAltitude,
  isEastbound,
} from '@/aviation';
import { findForecastPeriods, isTafCurrent, type Station } from '@/features/weather';

import { formatRoute, getRouteEnds, type FlightPlan } from '../plan';
import { listAllLegs, type Leg, type NavLog } from './nav-log';

/** 14 CFR 91.159 applies more than this far above the surface. */
const VFR_CRUISING_RULE_FLOOR_FT = 3000;
/** 14 CFR 91.169(b). */
const ALTERNATE_RULES = {
  airplane: {
    ceilingFt: 2000,
    visibilitySm: 3,
    hoursBefore: 1,
    period: 'from 1 hour before to 1 hour after arrival',
  },
  helicopter: {
    ceilingFt: 1000,
    visibilitySm: 2,
    hoursBefore: 0,
    period: 'from arrival to 1 hour after',
  },
};

export interface Advisory {
  tone: 'danger' | 'warning' | 'success';
  title: string;
  message: string;
}

/** Without terrain data, the surface is taken as the route's lowest airport. */
export function checkCruisingAltitude(
  { altitudeFt, rules, waypoints }: FlightPlan,
  legs: Leg[],
): Advisory | undefined {
  const elevationsFt = waypoints.flatMap(({ elevationFt }) => elevationFt ?? []);
  if (rules === 'VFR' && altitudeFt - Math.min(...elevationsFt) <= VFR_CRUISING_RULE_FLOOR_FT)
    return undefined;
  const noncompliantLegs = legs
    .map((leg) => ({
      ...leg,
      magneticCourseDeg: convertTrueToMagnetic(leg.trueCourseDeg, leg.variationDeg),
    }))
    .filter(
      ({ magneticCourseDeg }) => !isCruisingAltitude({ altitudeFt, rules, magneticCourseDeg }),
    );
  const [leg] = noncompliantLegs;
  if (!leg) return undefined;
  const thousands = `${isEastbound(leg.magneticCourseDeg) ? 'odd' : 'even'} thousands`;
  const rule =
    rules === 'VFR'
      ? `${thousands} plus 500 ft when more than 3,000 ft above the ground (91.159)`
      : `${thousands}, unless ATC assigns otherwise (91.179)`;
  return {
    tone: 'warning',
    title: `Wrong cruising altitude${noncompliantLegs.length > 1 ? ` on ${noncompliantLegs.length} legs` : ''}`,
    message: `${formatRoute([leg.from, leg.to])} has a magnetic course of ${formatHeading(leg.magneticCourseDeg)}°. Fly ${rule}.`,
  };
}

export function checkFuel({ totals, figures }: NavLog): Advisory | undefined {
  if (!totals || totals.requiredFuelGal <= figures.usableFuelGal) return undefined;
  return {
    tone: 'danger',
    title: 'Not enough fuel',
    message: `With the legal reserve you need ${formatDecimal(totals.requiredFuelGal, 1)} gal and have ${formatDecimal(figures.usableFuelGal, 1)}. Add a fuel stop.`,
  };
}

export function checkWind(log: NavLog): Advisory | undefined {
  const leg = listAllLegs(log).find(({ solution }) => !solution);
  return (
    leg && {
      tone: 'danger',
      title: `${formatRoute([leg.from, leg.to])} cannot be flown`,
      message: `A ${leg.wind.windSpeedKt} kt wind is too strong to hold that course at ${log.figures.trueAirspeedKt} kt. Change the altitude, the time or the wind.`,
    }
  );
}

interface AlternateInput {
  plan: FlightPlan;
  category: 'airplane' | 'helicopter';
  arrivalAt: Date;
  now: Date;
  /** The destination's own TAF. */
  taf: Station['taf'];
  /** Undefined without the FAA's procedure data. */
  hasApproach: boolean | undefined;
}

function findAlternateReason({
  category,
  arrivalAt,
  now,
  taf,
  hasApproach,
}: AlternateInput): string | undefined {
  const { ceilingFt, visibilitySm, hoursBefore, period } = ALTERNATE_RULES[category];
  if (hasApproach === false) return 'has no instrument approach in the FAA’s coded procedures';
  // The part of the window that has already passed needs no forecast.
  const start = new Date(Math.max(addHours(arrivalAt, -hoursBefore).getTime(), now.getTime()));
  const periods =
    taf && isTafCurrent(taf, now) ? findForecastPeriods(taf, start, addHours(arrivalAt, 1)) : [];
  if (periods.length === 0)
    return `has no current TAF at hand ${period}, so assume that you need one`;
  const isAboveLimits = periods.every(
    ({ conditions }) =>
      (conditions.ceilingFt ?? 0) >= ceilingFt &&
      (conditions.visibility?.distanceSm ?? 0) >= visibilitySm,
  );
  return isAboveLimits
    ? undefined
    : `is forecast below ${formatDecimal(ceilingFt)} ft or ${visibilitySm} SM at some time ${period}`;
}

export function checkAlternate(input: AlternateInput): Advisory {
  const { plan, category, hasApproach } = input;
  const { ident } = getRouteEnds(plan).destination;
  const reason = findAlternateReason(input);
  if (reason) {
    const action = plan.alternate
      ? `Your fuel includes ${plan.alternate.ident}.`
      : 'Add one to the plan.';
    return {
      tone: plan.alternate ? 'success' : 'warning',
      title: 'Alternate required',
      message: `${ident} ${reason} (91.169). ${action}`,
    };
  }
  const { ceilingFt, visibilitySm, period } = ALTERNATE_RULES[category];
  const checks = [
    hasApproach === undefined && 'Check that it has an instrument approach.',
    category === 'helicopter' &&
      'Check that the ceiling is also 400 ft above the lowest approach minimum.',
  ].filter(Boolean);
  return {
    tone: checks.length > 0 ? 'warning' : 'success',
    title: checks.length > 0 ? 'Alternate may not be required' : 'No alternate required',
    message: [
      `${ident} is forecast at least ${formatDecimal(ceilingFt)} ft and ${visibilitySm} SM ${period} (91.169).`,
      ...checks,
    ].join(' '),
  };
}
