import {
  computeAngleDifferenceDeg,
  computeBearingDeg,
  computeCourseOffset,
  computeRangeNm,
  convertMagneticToTrue,
  getTurnSign,
  movePoint,
  projectPosition,
  type HoldEntry,
  type LocalPoint,
} from '@/aviation';
import type { Fix, Leg } from '@/content/navdata-schema';

import type { AirportData } from '../airport-data';
import {
  addHoldEntry,
  addProcedureTurn,
  computeOutboundCourseDeg,
  createHoldOutline,
  type HoldPattern,
} from './course-reversals';
import { MIN_DIRECTED_TURN_DEG, type PathBuilder } from './path-builder';

/** Legs that are timed or end at an altitude are drawn for a light aircraft at 120 kt. */
const NM_PER_MINUTE = 2;
export const CLIMB_GRADIENT_FT_PER_NM = 400;
const MIN_OPEN_LEG_NM = 0.8;
const MAX_OPEN_LEG_NM = 30;
const VECTOR_LEG_NM = 3;
const MIN_OUTBOUND_LEG_NM = 2.5;
/** A sharper change of track than this is drawn as a turn rather than as a corner. */
const MAX_CORNER_DEG = 120;
const MIN_INTERCEPT_RANGE_NM = 3;
/** A fix this close behind the aircraft counts as crossed. */
const COLLOCATED_RANGE_NM = 0.3;
const MAX_ON_COURSE_ERROR_DEG = 8;

export interface LegContext {
  data: Pick<AirportData, 'airport' | 'variationDeg'>;
  nextLeg: Leg | undefined;
  startAltitudeFt: number;
}

export interface HoldDrawing {
  fix: LocalPoint;
  entry: HoldEntry;
  outline: LocalPoint[];
}

function locateFix(fix: Fix | undefined, { data }: LegContext): LocalPoint {
  if (!fix) throw new Error(`a leg at ${data.airport.ident} lacks a fix that its type requires`);
  return projectPosition(data.airport, fix);
}

/** A radial is measured from its station's declination, and anything else from the airport's. */
function computeTrueCourseDeg(leg: Leg, { data }: LegContext): number {
  const followsStation = /^(CF|F.|PI|H.)$/.test(leg.pathTerminator);
  const station = leg.navaid ?? leg.fix;
  const variationDeg = (followsStation ? station?.variationDeg : undefined) ?? data.variationDeg;
  return convertMagneticToTrue(leg.courseDeg ?? 0, variationDeg);
}

function addTrackToFix(path: PathBuilder, fix: LocalPoint, leg: Leg): void {
  const turnDeg = path.computeTurnAngleDeg(computeBearingDeg(path.position, fix));
  if (turnDeg <= MAX_CORNER_DEG) path.addLine(fix);
  else if (computeRangeNm(path.position, fix) > COLLOCATED_RANGE_NM)
    path.addDirect(fix, leg.turnDirection);
}

function addCourseToFix(path: PathBuilder, leg: Leg, context: LegContext): void {
  const fix = locateFix(leg.fix, context);
  const courseDeg = computeTrueCourseDeg(leg, context);
  const errorDeg = computeAngleDifferenceDeg(courseDeg, computeBearingDeg(path.position, fix));
  // The final segment always starts on its course, however short it is.
  const isOnCourse = Math.abs(errorDeg) <= MAX_ON_COURSE_ERROR_DEG || leg.role === 'MAP';
  if (isOnCourse || computeRangeNm(path.position, fix) < MIN_INTERCEPT_RANGE_NM) {
    addTrackToFix(path, fix, leg);
    return;
  }
  const { alongTrackNm, crossTrackNm } = computeCourseOffset(path.position, fix, courseDeg);
  const interceptDistanceNm = Math.max(
    1,
    -alongTrackNm - Math.max(2, 1.5 * Math.abs(crossTrackNm)),
  );
  const interceptPoint = movePoint(fix, courseDeg, -interceptDistanceNm);
  // `turnDirection` describes the turn onto the course. An intercept point ahead of a parallel
  // track can lie on the other side, where that direction would draw a full circle.
  const isSidestep =
    path.computeTurnAngleDeg(courseDeg) <= MIN_DIRECTED_TURN_DEG &&
    path.computeTurnAngleDeg(computeBearingDeg(path.position, interceptPoint)) < 90;
  path.addDirect(interceptPoint, isSidestep ? undefined : leg.turnDirection);
  path.addLine(fix);
}

function isDrawableLength(lengthNm: number): boolean {
  return lengthNm > 0 && lengthNm <= MAX_OPEN_LEG_NM;
}

function computeInterceptDistanceNm(path: PathBuilder, context: LegContext): number {
  const { nextLeg } = context;
  if (!nextLeg?.fix) return VECTOR_LEG_NM;
  const nextFix = locateFix(nextLeg.fix, context);
  if (nextLeg.pathTerminator === 'AF') {
    const center = locateFix(nextLeg.navaid, context);
    return path.computeDistanceToCircleNm(center, computeRangeNm(center, nextFix));
  }
  const courseDeg = computeTrueCourseDeg(nextLeg, context);
  const distanceNm = path.computeDistanceToCourseNm(nextFix, courseDeg);
  if (nextLeg.pathTerminator !== 'CF' || !isDrawableLength(distanceNm)) return distanceNm;
  const interceptPoint = movePoint(path.position, path.trackDeg ?? 0, distanceNm);
  const overshootNm = computeCourseOffset(interceptPoint, nextFix, courseDeg).alongTrackNm;
  if (overshootNm <= COLLOCATED_RANGE_NM) return distanceNm;
  // A shallow intercept can fall beyond `nextFix`, which would need a reversal. The leg then ends
  // abeam the coded start of `nextLeg`.
  const courseStart = movePoint(nextFix, courseDeg, -(nextLeg.distanceNm ?? VECTOR_LEG_NM));
  return path.computeDistanceToCourseNm(courseStart, courseDeg + 90);
}

/** For a leg that does not end at a fix. The second letter of its type says what ends it. */
function computeOpenLegLengthNm(path: PathBuilder, leg: Leg, context: LegContext): number {
  switch (leg.pathTerminator[1]) {
    case 'A': {
      const climbFt = (leg.minAltitudeFt ?? leg.maxAltitudeFt ?? 0) - context.startAltitudeFt;
      return Math.max(MIN_OPEN_LEG_NM, climbFt / CLIMB_GRADIENT_FT_PER_NM);
    }
    case 'D':
      return path.computeDistanceToCircleNm(locateFix(leg.navaid, context), leg.distanceNm ?? 0);
    case 'I':
      return computeInterceptDistanceNm(path, context);
    case 'R': {
      const radialDeg = convertMagneticToTrue(
        leg.navaidRadialDeg ?? 0,
        leg.navaid?.variationDeg ?? 0,
      );
      return path.computeDistanceToCourseNm(locateFix(leg.navaid, context), radialDeg);
    }
    default:
      return VECTOR_LEG_NM;
  }
}

function addOpenLeg(path: PathBuilder, leg: Leg, context: LegContext): void {
  path.addTurn(computeTrueCourseDeg(leg, context), leg.turnDirection);
  const lengthNm = computeOpenLegLengthNm(path, leg, context);
  // With the nominal turn radius an intercept can fall behind; the next leg then joins its course.
  path.addStraight(isDrawableLength(lengthNm) ? lengthNm : MIN_OPEN_LEG_NM);
}

function addProcedureTurnLeg(path: PathBuilder, leg: Leg, context: LegContext): void {
  const fix = locateFix(leg.fix, context);
  const offsetCourseDeg = computeTrueCourseDeg(leg, context);
  const turnDirection = leg.turnDirection ?? 'right';
  const nextFix = locateFix(context.nextLeg?.fix ?? leg.fix, context);
  const outboundCourseDeg = computeOutboundCourseDeg(offsetCourseDeg, turnDirection);
  const { alongTrackNm } = computeCourseOffset(nextFix, fix, outboundCourseDeg);
  const outboundLengthNm = Math.max(MIN_OUTBOUND_LEG_NM, alongTrackNm + 0.5);
  addProcedureTurn(path, { fix, offsetCourseDeg, turnDirection, outboundLengthNm });
}

/** A final approach fix on the inbound course before the holding fix is where the hold is left. */
function locateHoldExit(hold: HoldPattern, context: LegContext): LocalPoint {
  if (context.nextLeg?.role !== 'FAF') return hold.fix;
  const finalFix = locateFix(context.nextLeg.fix, context);
  const { alongTrackNm, crossTrackNm } = computeCourseOffset(
    finalFix,
    hold.fix,
    hold.inboundCourseDeg,
  );
  const isBeforeHoldingFix =
    alongTrackNm < -COLLOCATED_RANGE_NM && Math.abs(crossTrackNm) <= COLLOCATED_RANGE_NM;
  return isBeforeHoldingFix ? finalFix : hold.fix;
}

function addHoldLeg(path: PathBuilder, leg: Leg, context: LegContext): HoldDrawing {
  const hold: HoldPattern = {
    fix: locateFix(leg.fix, context),
    inboundCourseDeg: computeTrueCourseDeg(leg, context),
    turnDirection: leg.turnDirection ?? 'right',
    legLengthNm: leg.distanceNm ?? (leg.durationMin ?? 1) * NM_PER_MINUTE,
  };
  const entry = addHoldEntry(path, hold, locateHoldExit(hold, context));
  return { fix: hold.fix, entry, outline: createHoldOutline(hold) };
}

/** Extends `path` by `leg`. A hold also returns its entry and racetrack. */
export function drawLeg(path: PathBuilder, leg: Leg, context: LegContext): HoldDrawing | undefined {
  switch (leg.pathTerminator) {
    case 'HA':
    case 'HF':
    case 'HM':
      return addHoldLeg(path, leg, context);
    case 'IF':
    case 'TF':
      addTrackToFix(path, locateFix(leg.fix, context), leg);
      break;
    case 'DF':
      path.addDirect(locateFix(leg.fix, context), leg.turnDirection);
      break;
    case 'CF':
      addCourseToFix(path, leg, context);
      break;
    case 'FC': {
      const courseDeg = computeTrueCourseDeg(leg, context);
      const end = movePoint(locateFix(leg.fix, context), courseDeg, leg.distanceNm ?? 0);
      addTrackToFix(path, end, leg);
      break;
    }
    case 'AF':
    case 'RF': {
      const center = locateFix(leg.arcCenter ?? leg.navaid, context);
      path.addArc(center, locateFix(leg.fix, context), getTurnSign(leg.turnDirection ?? 'right'));
      break;
    }
    case 'PI':
      addProcedureTurnLeg(path, leg, context);
      break;
    default:
      addOpenLeg(path, leg, context);
  }
  return undefined;
}
