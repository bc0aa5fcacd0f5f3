import {
  computeBearingDeg,
  convertTrueToMagnetic,
  formatHeading,
  getCompassPoint,
} from '@/aviation';
import type { Leg } from '@/content/navdata-schema';

import type { RouteLeg } from '../route/build-route';
import { computeOutboundCourseDeg } from '../route/course-reversals';
import { formatCourse, formatFixName, isAreaNavigation, type StepContext } from './wording';

export interface PathDescription {
  title: string;
  /** The lateral part of the instruction. */
  sentence: string;
  /** Magnetic. Absent from an arc and from a leg of no length. */
  courseDeg?: number;
}

/** The coded course, else that of the leg's last straight segment. */
function findCourseDeg(
  { leg, station, points, endPoint }: RouteLeg,
  { data, approach }: StepContext,
): number | undefined {
  const previousPoint = points.at(-2);
  if (!previousPoint) return undefined;
  const stationVariationDeg = isAreaNavigation(approach) ? undefined : station?.variationDeg;
  const trueCourseDeg = computeBearingDeg(previousPoint, endPoint);
  return (
    leg.courseDeg ?? convertTrueToMagnetic(trueCourseDeg, stationVariationDeg ?? data.variationDeg)
  );
}

function describeHold({ leg, hold }: RouteLeg): PathDescription {
  const { fix, courseDeg = 0, turnDirection = 'right', distanceNm, durationMin = 1 } = leg;
  const side = getCompassPoint(courseDeg + 180);
  const legLength = distanceNm === undefined ? `${durationMin}-minute` : `${distanceNm} NM`;
  const pattern = `${formatCourse(courseDeg)} inbound, ${turnDirection} turns, ${legLength} legs`;
  const entry = `Make a ${hold?.entry ?? 'direct'} entry`;
  return leg.pathTerminator === 'HF'
    ? {
        title: `Course reversal at ${formatFixName(fix)}`,
        sentence: `Use the hold ${side} of ${formatFixName(fix)} to line up: ${pattern}. ${entry}, then continue inbound, unless you are cleared straight in.`,
        courseDeg,
      }
    : {
        title: `Hold at ${formatFixName(fix)}`,
        sentence: `Hold ${side} of ${formatFixName(fix)}: ${pattern}. ${entry}.`,
        courseDeg,
      };
}

function describeProcedureTurn(leg: Leg): PathDescription {
  const { fix, courseDeg = 0, turnDirection = 'right', distanceNm } = leg;
  const outboundDeg = computeOutboundCourseDeg(courseDeg, turnDirection);
  const limit = distanceNm ? ` Stay within ${distanceNm} NM of ${formatFixName(fix)}.` : '';
  return {
    title: 'Procedure turn',
    sentence: `Track ${formatCourse(outboundDeg)} outbound from ${formatFixName(fix)}. Turn to ${formatCourse(courseDeg)} for about a minute, then turn ${turnDirection} to ${formatCourse(courseDeg + 180)} and intercept the inbound course.${limit}`,
    courseDeg: outboundDeg,
  };
}

function describeArc({
  pathTerminator,
  fix,
  navaid,
  navaidDistanceNm,
  turnDirection = 'right',
}: Leg): PathDescription {
  const rotation = turnDirection === 'right' ? 'clockwise' : 'counterclockwise';
  return pathTerminator === 'AF'
    ? {
        title: `DME arc to ${formatFixName(fix)}`,
        sentence: `Fly the ${navaidDistanceNm} DME arc ${rotation} around ${formatFixName(navaid)} to ${formatFixName(fix)}.`,
      }
    : {
        title: `Curved leg to ${formatFixName(fix)}`,
        sentence: `Follow the curved path in a steady ${turnDirection} turn to ${formatFixName(fix)}.`,
      };
}

/** A leg that ends at something other than a fix. */
function describeOpenLeg(leg: Leg): PathDescription {
  const { pathTerminator, courseDeg = 0, turnDirection, fix, navaid, distanceNm } = leg;
  const course = `${pathTerminator.startsWith('V') ? 'heading' : 'course'} ${formatCourse(courseDeg)}`;
  const origin = fix ? ` from ${formatFixName(fix)}` : '';
  const start = `${turnDirection ? `Turn ${turnDirection} to` : 'Fly'} ${course}${origin}`;
  const radial = `the ${formatFixName(navaid)} ${formatHeading(leg.navaidRadialDeg ?? 0)} radial`;
  const descriptions: Partial<Record<string, [title: string, ending: string]>> = {
    A: [`Climb on ${course}`, 'as you climb'],
    C: [`Track out${origin}`, `for ${distanceNm} NM`],
    D: [`Fly to ${distanceNm} DME`, `until ${distanceNm} DME from ${formatFixName(navaid)}`],
    I: ['Intercept the course', 'until you intercept the next course'],
    R: [`Fly to ${radial}`, `until you cross ${radial}`],
  };
  const [title, ending] = descriptions[pathTerminator.charAt(1)] ?? [
    'Radar vectors',
    'and expect radar vectors',
  ];
  return { title, sentence: `${start} ${ending}.`, courseDeg };
}

function describeLegToFix(routeLeg: RouteLeg, context: StepContext): PathDescription {
  const { pathTerminator, fix, turnDirection } = routeLeg.leg;
  const name = formatFixName(fix);
  const courseDeg = findCourseDeg(routeLeg, context);
  if (courseDeg === undefined)
    return { title: `Cross ${name}`, sentence: `Continue over ${name}.` };
  const start = turnDirection ? `Turn ${turnDirection} and fly` : 'Fly';
  return pathTerminator === 'DF'
    ? {
        title: `Direct to ${name}`,
        sentence: `${start} direct to ${name}, about ${formatCourse(courseDeg)}.`,
        courseDeg,
      }
    : {
        title: `To ${name}`,
        sentence: `${start} course ${formatCourse(courseDeg)} to ${name}.`,
        courseDeg,
      };
}

export function describePath(routeLeg: RouteLeg, context: StepContext): PathDescription {
  const { leg } = routeLeg;
  switch (leg.pathTerminator) {
    case 'IF':
      return {
        title: `Start at ${formatFixName(leg.fix)}`,
        sentence: `The route begins at ${formatFixName(leg.fix)}.`,
      };
    case 'TF':
    case 'CF':
    case 'DF':
      return describeLegToFix(routeLeg, context);
    case 'AF':
    case 'RF':
      return describeArc(leg);
    case 'PI':
      return describeProcedureTurn(leg);
    case 'HA':
    case 'HF':
    case 'HM':
      return describeHold(routeLeg);
    default:
      return describeOpenLeg(leg);
  }
}
