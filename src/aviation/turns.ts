// Coordinated level turns, with the constants of FAA-H-8083-25C, chapter 5.
import { convertToRadians } from './angles';

export const TURN_RATE_CONSTANT = 1091;
export const TURN_RADIUS_CONSTANT = 11.26;
/** For a ground speed in knots (FAA-H-8083-3C, chapter 7). */
export const PIVOTAL_ALTITUDE_CONSTANT = 11.3;
export const STANDARD_TURN_RATE_DEG_PER_SEC = 3;

interface Turn {
  trueAirspeedKt: number;
  bankDeg: number;
}

export function computeTurnRateDegPerSec({ trueAirspeedKt, bankDeg }: Turn): number {
  'worklet';
  return (TURN_RATE_CONSTANT * Math.tan(convertToRadians(bankDeg))) / trueAirspeedKt;
}

export function computeTurnRadiusFt({ trueAirspeedKt, bankDeg }: Turn): number {
  'worklet';
  return trueAirspeedKt ** 2 / (TURN_RADIUS_CONSTANT * Math.tan(convertToRadians(bankDeg)));
}

export function computeLoadFactor(bankDeg: number): number {
  'worklet';
  return 1 / Math.cos(convertToRadians(bankDeg));
}

export function computeStallSpeedKt(input: { stallSpeedKt: number; loadFactor: number }): number {
  'worklet';
  return input.stallSpeedKt * Math.sqrt(input.loadFactor);
}

/** Above the ground. */
export function computePivotalAltitudeFt(groundSpeedKt: number): number {
  'worklet';
  return groundSpeedKt ** 2 / PIVOTAL_ALTITUDE_CONSTANT;
}
