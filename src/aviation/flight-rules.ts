import { normalizeDegrees } from './angles';

export type FlightRules = 'VFR' | 'IFR';
export type FlightCategory = 'VFR' | 'MVFR' | 'IFR' | 'LIFR';

/** AIM 7-1-7. Pass Infinity as `ceilingFt` when there is no ceiling. */
export function getFlightCategory(input: {
  ceilingFt: number;
  visibilitySm: number;
}): FlightCategory {
  const { ceilingFt, visibilitySm } = input;
  if (ceilingFt < 500 || visibilitySm < 1) return 'LIFR';
  if (ceilingFt < 1000 || visibilitySm < 3) return 'IFR';
  return ceilingFt <= 3000 || visibilitySm <= 5 ? 'MVFR' : 'VFR';
}

/** 14 CFR 91.151 and 91.167. */
export function getFuelReserveMin(input: {
  category: 'airplane' | 'helicopter';
  rules: FlightRules;
  isNight: boolean;
}): number {
  if (input.category === 'helicopter') return input.rules === 'IFR' ? 30 : 20;
  return input.rules === 'IFR' || input.isNight ? 45 : 30;
}

export function isEastbound(magneticCourseDeg: number): boolean {
  return normalizeDegrees(Math.round(magneticCourseDeg)) < 180;
}

/** 14 CFR 91.159 and 91.179, below 18,000 ft. */
export function isCruisingAltitude(input: {
  altitudeFt: number;
  magneticCourseDeg: number;
  rules: FlightRules;
}): boolean {
  const thousandsOffsetFt = isEastbound(input.magneticCourseDeg) ? 1000 : 0;
  return input.altitudeFt % 2000 === thousandsOffsetFt + (input.rules === 'VFR' ? 500 : 0);
}
