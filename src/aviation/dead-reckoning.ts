import { convertToDegrees } from './angles';
import { FEET_PER_NM, MINUTES_PER_HOUR } from './units';

export function computeTimeMin(input: { distanceNm: number; groundSpeedKt: number }): number {
  return (input.distanceNm / input.groundSpeedKt) * MINUTES_PER_HOUR;
}

export function computeDistanceFlownNm(input: { groundSpeedKt: number; timeMin: number }): number {
  return (input.groundSpeedKt * input.timeMin) / MINUTES_PER_HOUR;
}

export function computeGroundSpeedKt(input: { distanceNm: number; timeMin: number }): number {
  return (input.distanceNm / input.timeMin) * MINUTES_PER_HOUR;
}

export function computeFuelGal(input: { fuelFlowGph: number; timeMin: number }): number {
  return (input.fuelFlowGph * input.timeMin) / MINUTES_PER_HOUR;
}

export function computeFuelFlowGph(input: { fuelGal: number; timeMin: number }): number {
  return (input.fuelGal / input.timeMin) * MINUTES_PER_HOUR;
}

export function computeEnduranceMin(input: { fuelGal: number; fuelFlowGph: number }): number {
  return (input.fuelGal / input.fuelFlowGph) * MINUTES_PER_HOUR;
}

/** The rate of climb or descent that holds a gradient. */
export function computeVerticalSpeedFpm(input: {
  gradientFtPerNm: number;
  groundSpeedKt: number;
}): number {
  return (input.gradientFtPerNm * input.groundSpeedKt) / MINUTES_PER_HOUR;
}

export function computeGradientAngleDeg(gradientFtPerNm: number): number {
  return convertToDegrees(Math.atan(gradientFtPerNm / FEET_PER_NM));
}

export function computeDescent(input: {
  altitudeLossFt: number;
  descentRateFpm: number;
  groundSpeedKt: number;
}): { timeMin: number; distanceNm: number } {
  const timeMin = input.altitudeLossFt / input.descentRateFpm;
  return {
    timeMin,
    distanceNm: computeDistanceFlownNm({ groundSpeedKt: input.groundSpeedKt, timeMin }),
  };
}

/** By the 1-in-60 rule: the turn that parallels the course, and the further turn that converges. */
export function computeOffCourseCorrection(input: {
  offCourseNm: number;
  flownNm: number;
  remainingNm: number;
}): { parallelDeg: number; convergeDeg: number; totalDeg: number } {
  const parallelDeg = (60 * input.offCourseNm) / input.flownNm;
  const convergeDeg = (60 * input.offCourseNm) / input.remainingNm;
  return { parallelDeg, convergeDeg, totalDeg: parallelDeg + convergeDeg };
}

/** The wingtip bearing change rule (FAA-H-8083-25C, figure 16-33). */
export function computeTimeToStationMin(input: {
  elapsedSec: number;
  bearingChangeDeg: number;
}): number {
  return input.elapsedSec / input.bearingChangeDeg;
}
