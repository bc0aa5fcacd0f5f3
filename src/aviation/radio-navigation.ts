import { computeAngleDifferenceDeg } from './angles';
import { interpolateLinear } from './interpolation';

const FULL_SCALE_DOTS = 5;
/** The ACS allows three quarters of full scale (IR.V.A.S6). */
export const MAX_TRACKING_DEFLECTION_DOTS = 0.75 * FULL_SCALE_DOTS;
const VOR_DEGREES_PER_DOT = 2;
/** Either side of the line abeam the station, where the flag shows neither TO nor FROM. */
const AMBIGUITY_ZONE_DEG = 2;

export interface VorIndication {
  /** Positive when the needle is to the right. */
  deflectionDots: number;
  flag: 'to' | 'from' | 'off';
}

function limitDeflection(deflectionDots: number): number {
  'worklet';
  return Math.max(-FULL_SCALE_DOTS, Math.min(FULL_SCALE_DOTS, deflectionDots));
}

/** What a VOR indicator shows on `radialDeg` with `courseDeg` set. Heading plays no part. */
export function computeVorIndication(radialDeg: number, courseDeg: number): VorIndication {
  'worklet';
  const fromErrorDeg = computeAngleDifferenceDeg(radialDeg, courseDeg);
  const isFrom = Math.abs(fromErrorDeg) < 90;
  const errorDeg = isFrom ? fromErrorDeg : computeAngleDifferenceDeg(courseDeg + 180, radialDeg);
  const deflectionDots = limitDeflection(errorDeg / VOR_DEGREES_PER_DOT);
  if (Math.abs(errorDeg) > 90 - AMBIGUITY_ZONE_DEG) return { deflectionDots, flag: 'off' };
  return { deflectionDots, flag: isFrom ? 'from' : 'to' };
}

/** The distance before a DME arc at which to start the turn (FAA-H-8083-15B, page 9-17). */
export function computeArcLeadNm(groundSpeedKt: number): number {
  return 0.5 * Math.max(1, groundSpeedKt / 150);
}

/**
 * Full-scale CDI deflection of a basic GPS with the approach armed (AIM 1-1-17).
 * `distanceToFinalFixNm` is negative after the final approach fix.
 */
export function computeGpsFullScaleNm(input: {
  distanceToAirportNm: number;
  distanceToFinalFixNm: number;
}): number {
  if (input.distanceToAirportNm > 30) return 5;
  return interpolateLinear(0.3, 1, Math.max(0, Math.min(1, input.distanceToFinalFixNm / 2)));
}

/** `crossTrackNm` is positive right of the course, which moves the needle to the left. */
export function computeGpsDeflectionDots(crossTrackNm: number, fullScaleNm: number): number {
  return limitDeflection((-crossTrackNm / fullScaleNm) * FULL_SCALE_DOTS);
}
