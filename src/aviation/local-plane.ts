// Flat geometry for the few tens of miles around an airport or station.
import { convertToDegrees, convertToRadians, normalizeDegrees } from './angles';
import { computeDistanceNm, computeTrueCourseDeg, type Position } from './geodesy';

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

/** Azimuthal equidistant: distances and bearings from `origin` are exact. */
export function projectPosition(origin: Position, position: Position): LocalPoint {
  const courseDeg = computeTrueCourseDeg(origin, position);
  return movePoint(LOCAL_ORIGIN, courseDeg, computeDistanceNm(origin, position));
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
