import {
  computeAngleDifferenceDeg,
  computeFuelGal,
  computeTimeMin,
  computeWindComponents,
  computeWindTriangle,
  convertToRadians,
  convertTrueToMagnetic,
  formatDecimal,
  formatHeading,
  formatNumber,
  formatSignedDegrees,
  formatTerm,
  type Wind,
} from '@/aviation';

import type { CruiseFigures } from '../performance/cruise-figures';
import type { Leg } from './nav-log';

export const CELL_KEYS = [
  'correction',
  'trueHeading',
  'magneticHeading',
  'groundSpeed',
  'time',
  'fuel',
] as const;
export type CellKey = (typeof CELL_KEYS)[number];
export type CellEntries = Partial<Record<CellKey, number>>;

/** The tolerances allow for reading a manual flight computer. */
export const CELLS: Record<CellKey, { label: string; unit: string; tolerance: number }> = {
  correction: { label: 'Wind correction', unit: '°', tolerance: 1.5 },
  trueHeading: { label: 'True heading', unit: '°', tolerance: 1 },
  magneticHeading: { label: 'Magnetic heading', unit: '°', tolerance: 1 },
  groundSpeed: { label: 'Ground speed', unit: 'kt', tolerance: 2 },
  time: { label: 'Time', unit: 'min', tolerance: 1 },
  fuel: { label: 'Fuel', unit: 'gal', tolerance: 0.2 },
};

export interface Givens extends Wind {
  trueCourseDeg: number;
  distanceNm: number;
  variationDeg: number;
  trueAirspeedKt: number;
  fuelFlowGph: number;
}

export interface CellGrade {
  key: CellKey;
  isCorrect: boolean;
  /** How the cell follows from the student's earlier cells. */
  explanation: string;
}

/** Rounded as the student sees them. */
export function createGivens(leg: Leg, { trueAirspeedKt, fuelFlowGph }: CruiseFigures): Givens {
  return {
    ...leg.wind,
    trueAirspeedKt,
    fuelFlowGph,
    trueCourseDeg: leg.trueCourseDeg,
    distanceNm: Math.round(leg.distanceNm),
    variationDeg: leg.variationDeg,
  };
}

/** Grades each cell from the student's own earlier cells, so that an error is counted once. */
export function gradeLeg(givens: Givens, entries: CellEntries): CellGrade[] {
  const { trueCourseDeg, distanceNm, variationDeg, trueAirspeedKt, fuelFlowGph } = givens;
  const grades: CellGrade[] = [];

  /** Returns the value that later cells build on: the student's, or `expected` for a blank. */
  function gradeCell(key: CellKey, expected: number, explanation: string): number {
    const entry = entries[key] ?? NaN;
    const error = key.endsWith('Heading')
      ? computeAngleDifferenceDeg(expected, entry)
      : entry - expected;
    grades.push({ key, isCorrect: Math.abs(error) <= CELLS[key].tolerance, explanation });
    return Number.isFinite(entry) ? entry : expected;
  }

  const triangle = computeWindTriangle(givens);
  if (!triangle) return [];
  const { headwindKt, crosswindKt } = computeWindComponents({
    ...givens,
    courseDeg: trueCourseDeg,
  });
  const correctionDeg = gradeCell(
    'correction',
    triangle.windCorrectionDeg,
    `Turn into the wind: ${formatDecimal(Math.abs(crosswindKt))} kt from the ${crosswindKt < 0 ? 'left' : 'right'} at ${trueAirspeedKt} kt needs ${formatSignedDegrees(triangle.windCorrectionDeg)}.`,
  );
  const expectedTrueDeg = trueCourseDeg + correctionDeg;
  const trueHeadingDeg = gradeCell(
    'trueHeading',
    expectedTrueDeg,
    `Course plus your correction: ${formatHeading(trueCourseDeg)}° ${formatTerm(correctionDeg)}° = ${formatHeading(expectedTrueDeg)}°.`,
  );
  const expectedMagneticDeg = convertTrueToMagnetic(trueHeadingDeg, variationDeg);
  gradeCell(
    'magneticHeading',
    expectedMagneticDeg,
    `${variationDeg < 0 ? 'Add west' : 'Subtract east'} variation: ${formatHeading(trueHeadingDeg)}° ${formatTerm(-variationDeg)}° = ${formatHeading(expectedMagneticDeg)}°.`,
  );
  const alongCourseKt = trueAirspeedKt * Math.cos(convertToRadians(correctionDeg));
  const expectedSpeedKt = alongCourseKt - headwindKt;
  const groundSpeedKt = gradeCell(
    'groundSpeed',
    expectedSpeedKt,
    `Airspeed along the course ${headwindKt < 0 ? 'plus the tailwind' : 'minus the headwind'}: ${formatDecimal(alongCourseKt)} ${formatTerm(-headwindKt, 0)} = ${formatDecimal(expectedSpeedKt)} kt.`,
  );
  // No time follows from a ground speed of zero or less.
  const usableSpeedKt = groundSpeedKt > 0 ? groundSpeedKt : Math.round(triangle.groundSpeedKt) || 1;
  const expectedTimeMin = computeTimeMin({ distanceNm, groundSpeedKt: usableSpeedKt });
  const timeMin = gradeCell(
    'time',
    expectedTimeMin,
    `Distance over your ground speed: ${distanceNm} ÷ ${formatNumber(usableSpeedKt, 1)} × 60 = ${formatDecimal(expectedTimeMin)} min.`,
  );
  const expectedFuelGal = computeFuelGal({ fuelFlowGph, timeMin });
  gradeCell(
    'fuel',
    expectedFuelGal,
    `Fuel flow for your time: ${fuelFlowGph} × ${formatNumber(timeMin, 1)} ÷ 60 = ${formatDecimal(expectedFuelGal, 1)} gal.`,
  );
  return grades;
}
