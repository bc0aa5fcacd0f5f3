// AIM 5-3-8j and figure 5-3-4.
import { normalizeDegrees } from './angles';

export type TurnDirection = 'left' | 'right';
export type HoldEntry = 'direct' | 'parallel' | 'teardrop';

export interface HoldArrival {
  inboundCourseDeg: number;
  /** The aircraft's heading on reaching the fix. */
  headingDeg: number;
  turnDirection: TurnDirection;
}

/** The headings of each sector, measured from the inbound course in the direction of the turns. */
export const HOLD_SECTORS: Record<HoldEntry, { startDeg: number; endDeg: number }> = {
  teardrop: { startDeg: 110, endDeg: 180 },
  parallel: { startDeg: 180, endDeg: 290 },
  direct: { startDeg: 290, endDeg: 470 },
};
const TEARDROP_OFFSET_DEG = 30;
const ENTRY_TOLERANCE_DEG = 5;

/** 1 for right and -1 for left, the sign of the heading change. */
export function getTurnSign(turnDirection: TurnDirection): 1 | -1 {
  return turnDirection === 'right' ? 1 : -1;
}

function computeRelativeHeadingDeg(arrival: HoldArrival): number {
  const { inboundCourseDeg, headingDeg, turnDirection } = arrival;
  return normalizeDegrees(getTurnSign(turnDirection) * (headingDeg - inboundCourseDeg));
}

export function getHoldEntry(arrival: HoldArrival): HoldEntry {
  const relativeDeg = computeRelativeHeadingDeg(arrival);
  const { teardrop, parallel } = HOLD_SECTORS;
  if (relativeDeg < teardrop.startDeg || relativeDeg > parallel.endDeg) return 'direct';
  return relativeDeg <= teardrop.endDeg ? 'teardrop' : 'parallel';
}

/** The entry of `getHoldEntry`, then the adjacent one within 5 degrees of a sector boundary. */
export function getAcceptableHoldEntries(arrival: HoldArrival): HoldEntry[] {
  const relativeDeg = computeRelativeHeadingDeg(arrival);
  const entries: HoldEntry[] = ['direct', 'parallel', 'teardrop'];
  const nearbyEntries = entries.filter((entry) => {
    const { startDeg, endDeg } = HOLD_SECTORS[entry];
    const offsetDeg = normalizeDegrees(relativeDeg - startDeg + ENTRY_TOLERANCE_DEG);
    return offsetDeg <= endDeg - startDeg + 2 * ENTRY_TOLERANCE_DEG;
  });
  return [...new Set([getHoldEntry(arrival), ...nearbyEntries])];
}

/** The heading, before wind correction, on which the entry leaves the fix area. */
export function computeEntryHeadingDeg(
  hold: Omit<HoldArrival, 'headingDeg'>,
  entry: HoldEntry,
): number {
  const offsetDeg = entry === 'teardrop' ? TEARDROP_OFFSET_DEG : 0;
  return normalizeDegrees(
    hold.inboundCourseDeg + 180 - getTurnSign(hold.turnDirection) * offsetDeg,
  );
}

export function getHoldLegTimeMin(altitudeFt: number): number {
  return altitudeFt <= 14_000 ? 1 : 1.5;
}

export function getMaxHoldingSpeedKt(altitudeFt: number): number {
  if (altitudeFt <= 6000) return 200;
  return altitudeFt <= 14_000 ? 230 : 265;
}
