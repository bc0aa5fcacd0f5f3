// Flat geometry for the few tens of miles around an airport or station.
import { convertToDegrees, convertToRadians, normalizeDegrees } from './angles';
import { computeDistanceNm, computeTrueCourseDeg, type Position } from './geodesy';

const ECCENTRICITY_SQUARED = 0.00669438;
const NM_PER_EQUATORIAL_MINUTE = 1.001795;

export interface LocalPoint {
  eastNm: number;
  northNm: number;
}

export const LOCAL_ORIGIN: LocalPoint = { eastNm: 0, northNm: 0 };

export function movePoint(from: LocalPoint, directionDeg: number, distanceNm: number): LocalPoint {
  'worklet';
  const directionRad = convertToRadians(directionDeg);
  return {
    eastNm: from.eastNm + distanceNm * Math.sin(directionRad),
    northNm: from.northNm + distanceNm * Math.cos(directionRad),
  };
}

/** Azimuthal equidistant, scaled to the WGS 84 ellipsoid on which plates measure distances. */
export function projectPosition(origin: Position, position: Position): LocalPoint {
  const courseDeg = computeTrueCourseDeg(origin, position);
  const point = movePoint(LOCAL_ORIGIN, courseDeg, computeDistanceNm(origin, position));
  const curvatureTerm = 1 - ECCENTRICITY_SQUARED * Math.sin(convertToRadians(origin.lat)) ** 2;
  const eastScale = NM_PER_EQUATORIAL_MINUTE / Math.sqrt(curvatureTerm);
  const northScale = (eastScale * (1 - ECCENTRICITY_SQUARED)) / curvatureTerm;
  return { eastNm: point.eastNm * eastScale, northNm: point.northNm * northScale };
}

export function computeRangeNm(from: LocalPoint, to: LocalPoint): number {
  'worklet';
  return Math.hypot(to.eastNm - from.eastNm, to.northNm - from.northNm);
}

export function computeBearingDeg(from: LocalPoint, to: LocalPoint): number {
  'worklet';
  const bearingRad = Math.atan2(to.eastNm - from.eastNm, to.northNm - from.northNm);
  return normalizeDegrees(convertToDegrees(bearingRad));
}

/** `alongTrackNm` is positive past `fix`, and `crossTrackNm` is positive right of the course. */
export function computeCourseOffset(
  point: LocalPoint,
  fix: LocalPoint,
  courseDeg: number,
): { alongTrackNm: number; crossTrackNm: number } {
  const rangeNm = computeRangeNm(fix, point);
  const angleRad = convertToRadians(computeBearingDeg(fix, point) - courseDeg);
  return { alongTrackNm: rangeNm * Math.cos(angleRad), crossTrackNm: rangeNm * Math.sin(angleRad) };
}
