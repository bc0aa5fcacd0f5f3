import {
  computeRangeNm,
  interpolateLinear,
  LOCAL_ORIGIN,
  projectPosition,
  type LocalPoint,
} from '@/aviation';
import type { Approach, Fix, Leg } from '@/content/navdata-schema';

import { CLIMB_GRADIENT_FT_PER_NM, drawLeg, type HoldDrawing, type LegContext } from './draw-leg';
import { joinLegs } from './join-legs';
import { PathBuilder } from './path-builder';

/** Where the descent is drawn to end when the procedure codes no crossing height. */
const THRESHOLD_HEIGHT_FT = 50;

type Segment = 'initial' | 'final' | 'missed';

export interface RouteLeg {
  leg: Leg;
  /** `initial` runs up to the final approach fix, and `final` up to the missed approach point. */
  segment: Segment;
  /** The navaid that the leg is flown on when the approach is not flown by GPS. */
  station: Fix | undefined;
  /** The ground track around the airport, from the end of the previous leg. */
  points: LocalPoint[];
  /** The last of `points`, or the holding fix of a hold, which can be left before that fix. */
  endPoint: LocalPoint;
  hold: HoldDrawing | undefined;
  /** Along the track from the start of the route. */
  startDistanceNm: number;
  endDistanceNm: number;
  /** For drawing. Only `leg` has published altitudes. */
  startAltitudeFt: number;
  endAltitudeFt: number;
}

export function endsAtFix({ pathTerminator }: Leg): boolean {
  return pathTerminator.endsWith('F') || pathTerminator.startsWith('H');
}

function computePathLengthNm(points: LocalPoint[]): number {
  return points.reduce(
    (sum, point, index) => sum + computeRangeNm(points[index - 1] ?? point, point),
    0,
  );
}

function getSegment(legs: Leg[], legIndex: number): Segment {
  const earlierRoles = legs.slice(0, legIndex).map(({ role }) => role);
  if (earlierRoles.includes('MAP')) return 'missed';
  return earlierRoles.includes('FAF') ? 'final' : 'initial';
}

function findNextAltitudeFt(legs: Leg[]): number | undefined {
  return legs.map((leg) => leg.minAltitudeFt ?? leg.maxAltitudeFt).find(Number.isFinite);
}

/** A missed approach climbs toward its next altitude; other legs descend to their own. */
function computeEndAltitudeFt(
  remainingLegs: Leg[],
  segment: Segment,
  startAltitudeFt: number,
  lengthNm: number,
): number {
  const ownAltitudeFt = findNextAltitudeFt(remainingLegs.slice(0, 1));
  if (segment !== 'missed') return ownAltitudeFt ?? startAltitudeFt;
  const climbedAltitudeFt = startAltitudeFt + lengthNm * CLIMB_GRADIENT_FT_PER_NM;
  const nextAltitudeFt = findNextAltitudeFt(remainingLegs) ?? climbedAltitudeFt;
  return Math.max(startAltitudeFt, ownAltitudeFt ?? Math.min(climbedAltitudeFt, nextAltitudeFt));
}

/** The final segment is one steady descent, which passes above its step-down altitudes. */
function smoothFinalDescent(route: RouteLeg[]): RouteLeg[] {
  const finalLegs = route.filter(({ segment }) => segment === 'final');
  const [firstLeg] = finalLegs;
  const lastLeg = finalLegs.at(-1);
  if (!firstLeg || !lastLeg || firstLeg === lastLeg) return route;
  const finalLengthNm = lastLeg.endDistanceNm - firstLeg.startDistanceNm;

  const endAltitudesFt = route.map(({ segment, leg, endDistanceNm, endAltitudeFt }) => {
    if (segment !== 'final') return endAltitudeFt;
    const fraction = (endDistanceNm - firstLeg.startDistanceNm) / finalLengthNm;
    const pathFt = interpolateLinear(firstLeg.startAltitudeFt, lastLeg.endAltitudeFt, fraction);
    return Math.max(pathFt, leg.minAltitudeFt ?? pathFt);
  });
  return route.map((routeLeg, index) => ({
    ...routeLeg,
    startAltitudeFt: endAltitudesFt[index - 1] ?? routeLeg.startAltitudeFt,
    endAltitudeFt: endAltitudesFt[index] ?? routeLeg.endAltitudeFt,
  }));
}

/** The plan and profile of one way through `approach`, with the airport at the origin. */
export function buildRoute(
  data: LegContext['data'],
  approach: Approach,
  transitionName: string | undefined,
): RouteLeg[] {
  const legs = joinLegs(approach, transitionName);
  const firstFix = legs[0]?.fix;
  const path = new PathBuilder(firstFix ? projectPosition(data.airport, firstFix) : LOCAL_ORIGIN);
  const thresholdAltitudeFt = data.airport.elevationFt + THRESHOLD_HEIGHT_FT;
  const route: RouteLeg[] = [];

  legs.forEach((leg, legIndex) => {
    const previous = route.at(-1);
    const segment = getSegment(legs, legIndex);
    const startAltitudeFt =
      previous?.endAltitudeFt ?? findNextAltitudeFt(legs) ?? thresholdAltitudeFt;
    const startDistanceNm = previous?.endDistanceNm ?? 0;
    const hold = drawLeg(path, leg, { data, nextLeg: legs[legIndex + 1], startAltitudeFt });
    const points = path.takePoints();
    const lengthNm = computePathLengthNm(points);
    route.push({
      leg,
      segment,
      station: [leg.navaid, leg.fix, previous?.leg.fix].find((fix) => fix?.frequency),
      points,
      endPoint: hold?.fix ?? path.position,
      hold,
      startDistanceNm,
      endDistanceNm: startDistanceNm + lengthNm,
      startAltitudeFt,
      endAltitudeFt:
        leg.role === 'MAP'
          ? (leg.minAltitudeFt ?? thresholdAltitudeFt)
          : computeEndAltitudeFt(legs.slice(legIndex), segment, startAltitudeFt, lengthNm),
    });
  });
  return smoothFinalDescent(route);
}
