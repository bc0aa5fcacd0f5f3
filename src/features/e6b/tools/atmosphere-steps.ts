import {
  computeDensityRatio,
  computePressureAltitudeFt,
  formatDecimal,
  formatFeet,
  formatNumber,
  formatTerm,
} from '@/aviation';

import type { WorkingStep } from '../tool';

export function createPressureAltitudeStep(input: {
  elevationFt: number;
  altimeterInHg: number;
}): WorkingStep {
  return {
    formula: 'Pressure altitude = elevation + 145,442 × (1 − (altimeter ÷ 29.921)^0.19026)',
    working: `${formatNumber(input.elevationFt)} + 145,442 × (1 − (${input.altimeterInHg} ÷ 29.921)^0.19026) = ${formatFeet(computePressureAltitudeFt(input))}`,
  };
}

export function createDensityRatioStep(sample: {
  pressureAltitudeFt: number;
  temperatureC: number;
}): WorkingStep {
  return {
    formula: 'Density ratio = (1 − pressure altitude ÷ 145,442)^5.256 × 288.15 ÷ (273.15 + °C)',
    working: `(1 ${formatTerm(-sample.pressureAltitudeFt, 0)} ÷ 145,442)^5.256 × 288.15 ÷ (273.15 ${formatTerm(sample.temperatureC)}) = ${formatDecimal(computeDensityRatio(sample), 4)}`,
  };
}
