export function convertToRadians(angleDeg: number): number {
  'worklet';
  return (angleDeg * Math.PI) / 180;
}

export function convertToDegrees(angleRad: number): number {
  'worklet';
  return (angleRad * 180) / Math.PI;
}

/** The same direction in [0, 360). */
export function normalizeDegrees(angleDeg: number): number {
  'worklet';
  return ((angleDeg % 360) + 360) % 360;
}

/** The shortest turn from `fromDeg` to `toDeg`, in [-180, 180). Positive is to the right. */
export function computeAngleDifferenceDeg(fromDeg: number, toDeg: number): number {
  'worklet';
  return normalizeDegrees(toDeg - fromDeg + 180) - 180;
}

/** A whole direction from 1 to 360, as pilots write it. */
export function roundHeading(headingDeg: number): number {
  'worklet';
  return normalizeDegrees(Math.round(headingDeg)) || 360;
}

/** `76.4` becomes "076" and `0` becomes "360". */
export function formatHeading(headingDeg: number): string {
  'worklet';
  return String(roundHeading(headingDeg)).padStart(3, '0');
}
