import {
  computeEntryHeadingDeg,
  formatHeading,
  getAcceptableHoldEntries,
  getCompassPoint,
  getHoldLegTimeMin,
  getMaxHoldingSpeedKt,
  getTurnSign,
  HOLD_SECTORS,
  normalizeDegrees,
  type HoldArrival,
  type HoldEntry,
  type Wind,
} from '@/aviation';
import { formatInteger } from '@/utils/format';
import { pickInteger, pickItem, shuffleItems, type RandomSource } from '@/utils/random';

import { createRandomWind } from '@/aviation/simulated-flight';
import type { Check } from '../results';

export const ENTRY_LABELS: Record<HoldEntry, string> = {
  direct: 'Direct',
  parallel: 'Parallel',
  teardrop: 'Teardrop',
};
export const HOLD_ENTRIES: HoldEntry[] = ['direct', 'parallel', 'teardrop'];

export interface HoldProblem extends HoldArrival {
  altitudeFt: number;
  wind: Wind;
}

function createHoldProblem(random: RandomSource, entry: HoldEntry): HoldProblem {
  const inboundCourseDeg = pickInteger(random, 1, 36) * 10;
  const turnDirection = pickItem(random, ['right', 'right', 'left'] as const);
  const { startDeg, endDeg } = HOLD_SECTORS[entry];
  const relativeDeg = pickInteger(random, startDeg / 5, endDeg / 5) * 5;
  return {
    inboundCourseDeg,
    turnDirection,
    headingDeg: normalizeDegrees(inboundCourseDeg + getTurnSign(turnDirection) * relativeDeg),
    altitudeFt: pickInteger(random, 3, 9) * 1000,
    wind: createRandomWind(random),
  };
}

/** Five problems. Uniform headings would make half of them direct, so sectors are drawn instead. */
export function createHoldProblems(random: RandomSource): HoldProblem[] {
  const entries = [...HOLD_ENTRIES, pickItem(random, HOLD_ENTRIES), pickItem(random, HOLD_ENTRIES)];
  return shuffleItems(random, entries).map((entry) => createHoldProblem(random, entry));
}

/** AIM 5-3-8i: right turns are standard, so only left turns are stated. */
export function formatClearance({
  inboundCourseDeg,
  turnDirection,
  altitudeFt,
}: HoldProblem): string {
  const radialDeg = inboundCourseDeg + 180;
  const turns = turnDirection === 'left' ? ', left turns' : '';
  return `Hold ${getCompassPoint(radialDeg)} of the VOR on the ${formatHeading(radialDeg)} radial${turns}, maintain ${formatInteger(altitudeFt)}, expect further clearance in two zero minutes.`;
}

function formatSector({ inboundCourseDeg, turnDirection }: HoldProblem, entry: HoldEntry): string {
  const { startDeg, endDeg } = HOLD_SECTORS[entry];
  const clockwiseOffsetsDeg = turnDirection === 'right' ? [startDeg, endDeg] : [-endDeg, -startDeg];
  return clockwiseOffsetsDeg
    .map((offsetDeg) => `${formatHeading(inboundCourseDeg + offsetDeg)}°`)
    .join(' to ');
}

export function gradeHoldEntry(problem: HoldProblem, answer: HoldEntry): Check {
  const [entry = 'direct', alternative] = getAcceptableHoldEntries(problem);
  const boundaryNote = alternative
    ? ` That is within 5° of the boundary, so ${alternative} is right too.`
    : '';
  return {
    passed: answer === entry || answer === alternative,
    title: `${ENTRY_LABELS[entry]} entry`,
    detail: `With ${formatHeading(problem.inboundCourseDeg)}° inbound and ${problem.turnDirection} turns, the ${entry} sector covers headings ${formatSector(problem, entry)}. You arrive on ${formatHeading(problem.headingDeg)}°.${boundaryNote}`,
  };
}

export function describeEntryTurn(problem: HoldProblem, entry: HoldEntry): string {
  const heading = `${formatHeading(computeEntryHeadingDeg(problem, entry))}°`;
  return {
    direct: `At the fix, turn ${problem.turnDirection} to ${heading} and follow the pattern.`,
    parallel: `At the fix, turn to ${heading} and fly one minute on the non-holding side.`,
    teardrop: `At the fix, turn to ${heading} and fly one minute inside the pattern.`,
  }[entry];
}

export function describeLimits({ altitudeFt }: HoldProblem): string {
  return `At ${formatInteger(altitudeFt)} ft, fly a ${getHoldLegTimeMin(altitudeFt)}-minute inbound leg at ${getMaxHoldingSpeedKt(altitudeFt)} kt or less.`;
}
