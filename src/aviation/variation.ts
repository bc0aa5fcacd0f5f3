import { magvar } from 'magvar';

import { normalizeDegrees } from './angles';
import type { Position } from './geodesy';

/** Magnetic variation from the World Magnetic Model; east is positive. A number is a decimal year. */
export function computeVariationDeg(position: Position, date: Date | number, heightKm = 0): number {
  return magvar(position.lat, position.lon, heightKm, date);
}

export function convertTrueToMagnetic(trueDeg: number, variationDeg: number): number {
  'worklet';
  return normalizeDegrees(trueDeg - variationDeg);
}

export function convertMagneticToTrue(magneticDeg: number, variationDeg: number): number {
  'worklet';
  return normalizeDegrees(magneticDeg + variationDeg);
}
