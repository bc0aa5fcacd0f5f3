import { formatFeet, MAX_TRACKING_DEFLECTION_DOTS } from '@/aviation';
import { describeDeflection } from '@/aviation/simulated-flight';
import type { Check } from '@/features/trainers';

import { describeAltitude, formatFixName } from '../steps/wording';
import { hasReachedMissedApproachPoint, type GpsFlight, type LegRecord } from './gps-flight';

/** IR.VI.A.S9 of the instrument ACS. */
const ALTITUDE_TOLERANCE_FT = 100;
/** Higher than this over the final approach fix, the descent to the runway is not stabilized. */
const MAX_FINAL_FIX_EXCESS_FT = 300;

function checkAltitude({
  routeLeg: { leg },
  lowestAltitudeFt,
  lastAltitudeFt,
}: LegRecord): Check[] {
  const limits = describeAltitude(leg);
  if (!limits || leg.role === 'MAP') return [];
  const { minAltitudeFt = -Infinity, maxAltitudeFt = Infinity } = leg;
  const title = `${formatFixName(leg.fix)} ${limits}`;
  if (lowestAltitudeFt < minAltitudeFt - ALTITUDE_TOLERANCE_FT) {
    return [
      {
        title,
        passed: false,
        detail: `You were down to ${formatFeet(lowestAltitudeFt)} before the fix.`,
      },
    ];
  }
  const isTooHigh =
    lastAltitudeFt > maxAltitudeFt + ALTITUDE_TOLERANCE_FT ||
    (leg.role === 'FAF' &&
      lastAltitudeFt > (leg.minAltitudeFt ?? Infinity) + MAX_FINAL_FIX_EXCESS_FT);
  const detail = `You crossed at ${formatFeet(lastAltitudeFt)}${isTooHigh ? ', which is too high' : ''}.`;
  return [{ title, passed: !isTooHigh, detail }];
}

function checkTracking(title: string, maxDeflectionDots: number): Check {
  return {
    title,
    passed: maxDeflectionDots <= MAX_TRACKING_DEFLECTION_DOTS,
    detail: describeDeflection(maxDeflectionDots),
  };
}

export function listGpsChecks(state: GpsFlight): Check[] {
  const { legRecords, maxDeflectionDots } = state;
  if (!hasReachedMissedApproachPoint(state)) {
    return [
      {
        title: 'Reach the missed approach point',
        passed: false,
        detail: 'You strayed too far from the course. Turn toward the needle.',
      },
      ...legRecords.slice(0, -1).flatMap(checkAltitude),
    ];
  }
  const finalFixAltitudeFt =
    state.plan.legs.find(({ leg }) => leg.role === 'FAF')?.endAltitudeFt ?? Infinity;
  return [
    checkTracking('Track to the final approach fix', maxDeflectionDots.initial),
    checkTracking('Track the final', maxDeflectionDots.final),
    ...legRecords.flatMap(checkAltitude),
    {
      title: 'Descend on the final',
      passed: state.altitudeFt < finalFixAltitudeFt - ALTITUDE_TOLERANCE_FT,
      detail: `You ended at ${formatFeet(state.altitudeFt)}. Compare that with the minimums on the plate.`,
    },
  ];
}
