import { computeDistanceNm } from '@/aviation';
import type { Approach, Leg } from '@/content/navdata-schema';

export function isHold({ pathTerminator }: Leg): boolean {
  return pathTerminator.startsWith('H');
}

/** A leg that ends by intercepting the next leg's course. */
function isIntercept({ pathTerminator }: Leg): boolean {
  return ['CI', 'VI', 'PI'].includes(pathTerminator);
}

/** Both legs end at the same fix. The final segment's role and its final fix altitude win. */
function mergeLegs(transitionLeg: Leg, finalLeg: Leg): Leg {
  const hasOwnAltitude = transitionLeg.minAltitudeFt !== undefined && finalLeg.role !== 'FAF';
  const { minAltitudeFt, maxAltitudeFt } = hasOwnAltitude ? transitionLeg : finalLeg;
  const role = finalLeg.role ?? transitionLeg.role;
  return { ...transitionLeg, role, minAltitudeFt, maxAltitudeFt };
}

/** An initial fix in the middle of a route has no course, so it takes that of the next leg. */
function connectInitialFix(leg: Leg, index: number, legs: Leg[]): Leg {
  const previousLeg = legs[index - 1];
  if (leg.pathTerminator !== 'IF' || !previousLeg) return leg;
  const courseDeg = legs[index + 1]?.courseDeg;
  return isIntercept(previousLeg) && courseDeg !== undefined
    ? { ...leg, pathTerminator: 'CF', courseDeg }
    : { ...leg, pathTerminator: 'TF' };
}

/** A hold can be at a beacon that lies inside the first fixes of the final approach. */
function dropPassedLegs(finalLegs: Leg[], lastLeg: Leg): Leg[] {
  const holdFix = isHold(lastLeg) ? lastLeg.fix : undefined;
  const missedApproachPoint = finalLegs.at(-1)?.fix;
  if (!holdFix || !missedApproachPoint) return finalLegs;
  const holdDistanceNm = computeDistanceNm(holdFix, missedApproachPoint);
  return finalLegs.filter(
    ({ fix, role }) =>
      role === 'FAF' || !fix || computeDistanceNm(fix, missedApproachPoint) < holdDistanceNm,
  );
}

function appendFinalLegs(transitionLegs: Leg[], finalLegs: Leg[]): Leg[] {
  const lastLeg = transitionLegs.at(-1);
  if (!lastLeg) return finalLegs;
  const joinIndex = finalLegs.findIndex(
    ({ fix, role }) => role !== 'MAP' && fix?.ident === lastLeg.fix?.ident,
  );
  const joinLeg = finalLegs[joinIndex];
  if (!joinLeg) return [...transitionLegs, ...dropPassedLegs(finalLegs, lastLeg)];
  if (isIntercept(lastLeg)) return [...transitionLegs, ...finalLegs.slice(joinIndex)];
  const laterLegs = finalLegs.slice(joinIndex + 1);
  if (!isHold(lastLeg)) {
    return [...transitionLegs.slice(0, -1), mergeLegs(lastLeg, joinLeg), ...laterLegs];
  }
  // A hold at the final approach fix is left at that fix's own altitude.
  const crossingLegs: Leg[] = joinLeg.role === 'FAF' ? [{ ...joinLeg, pathTerminator: 'TF' }] : [];
  return [...transitionLegs, ...crossingLegs, ...laterLegs];
}

/**
 * The legs from the start of a transition to the end of the missed approach. Without a matching
 * `transitionName` they start at the intermediate fix. The first leg is always an initial fix.
 */
export function joinLegs(approach: Approach, transitionName: string | undefined): Leg[] {
  const transition = approach.transitions.find(({ name }) => name === transitionName);
  const legs = [
    ...appendFinalLegs(transition?.legs ?? [], approach.finalLegs),
    ...approach.missedLegs,
  ];
  const [firstLeg] = legs;
  if (firstLeg && firstLeg.pathTerminator !== 'IF') {
    legs.unshift({ pathTerminator: 'IF', fix: firstLeg.fix, role: firstLeg.role });
  }
  return legs.map(connectInitialFix);
}
