// Great circles on a sphere where one minute of arc is one nautical mile
// (Williams, Aviation Formulary). East longitude is positive.
import {
  computeAngleDifferenceDeg,
  convertToDegrees,
  convertToRadians,
  normalizeDegrees,
} from './angles';

const NM_PER_DEGREE = 60;

export interface Position {
  lat: number;
  lon: number;
}

export function computeDistanceNm(from: Position, to: Position): number {
  'worklet';
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lon - from.lon) / 2) ** 2;
  return convertToDegrees(2 * Math.asin(Math.min(1, Math.sqrt(haversine)))) * NM_PER_DEGREE;
}

/** The initial true course from `from` to `to`. */
export function computeTrueCourseDeg(from: Position, to: Position): number {
  'worklet';
  const fromLatRad = convertToRadians(from.lat);
  const toLatRad = convertToRadians(to.lat);
  const lonDifferenceRad = convertToRadians(to.lon - from.lon);
  const east = Math.sin(lonDifferenceRad) * Math.cos(toLatRad);
  const north =
    Math.cos(fromLatRad) * Math.sin(toLatRad) -
    Math.sin(fromLatRad) * Math.cos(toLatRad) * Math.cos(lonDifferenceRad);
  return normalizeDegrees(convertToDegrees(Math.atan2(east, north)));
}

/** The position `distanceNm` from `from` along an initial course of `trueCourseDeg`. */
export function computeDestination(
  from: Position,
  trueCourseDeg: number,
  distanceNm: number,
): Position {
  'worklet';
  const fromLatRad = convertToRadians(from.lat);
  const courseRad = convertToRadians(trueCourseDeg);
  const arcRad = convertToRadians(distanceNm / NM_PER_DEGREE);
  const latRad = Math.asin(
    Math.sin(fromLatRad) * Math.cos(arcRad) +
      Math.cos(fromLatRad) * Math.sin(arcRad) * Math.cos(courseRad),
  );
  const lonDifferenceRad = Math.atan2(
    Math.sin(courseRad) * Math.sin(arcRad) * Math.cos(fromLatRad),
    Math.cos(arcRad) - Math.sin(fromLatRad) * Math.sin(latRad),
  );
  return {
    lat: convertToDegrees(latRad),
    lon: computeAngleDifferenceDeg(0, from.lon + convertToDegrees(lonDifferenceRad)),
  };
}

export function computeMidpoint(from: Position, to: Position): Position {
  return computeDestination(from, computeTrueCourseDeg(from, to), computeDistanceNm(from, to) / 2);
}
