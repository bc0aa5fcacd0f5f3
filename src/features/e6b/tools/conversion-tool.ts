import {
  AVGAS_POUNDS_PER_GALLON,
  convertCelsiusToFahrenheit,
  convertFahrenheitToCelsius,
  formatNumber,
  HPA_PER_INHG,
  KILOGRAMS_PER_POUND,
  LITERS_PER_GALLON,
  METERS_PER_FOOT,
  METERS_PER_NM,
  METERS_PER_SM,
} from '@/aviation';

import { defineCalculator, type Calculator, type Tool } from '../tool';
import { createChoiceInput, defineInputKind } from './inputs';

/** `sizesByUnit` gives the size of each unit in any one base unit. */
function createRatioCalculator(
  label: string,
  initialValue: number,
  sizesByUnit: Record<string, number>,
): Calculator {
  const units = Object.entries(sizesByUnit).map(([name, size]) => ({ name, size }));
  return defineCalculator({
    label,
    inputs: {
      unitIndex: createChoiceInput('From', Object.keys(sizesByUnit)),
      amount: defineInputKind('', 0, 1_000_000)('Amount', initialValue),
    },
    solve({ unitIndex, amount }) {
      const source = units[unitIndex];
      if (!source) return { errorMessage: 'Choose a unit.' };
      const conversions = units
        .filter((unit) => unit !== source)
        .map(({ name, size }) => ({ name, factor: source.size / size }));
      return {
        results: conversions.map(({ name, factor }) => ({
          label: 'Equals',
          value: `${formatNumber(amount * factor)} ${name}`,
        })),
        steps: conversions.map(({ name, factor }) => ({
          formula: `${name} = ${source.name} × ${formatNumber(factor, 5)}`,
          working: `${formatNumber(amount)} × ${formatNumber(factor, 5)} = ${formatNumber(amount * factor)} ${name}`,
        })),
      };
    },
  });
}

const temperatureCalculator = defineCalculator({
  label: 'Temperature',
  inputs: {
    unitIndex: createChoiceInput('From', ['°C', '°F']),
    amount: defineInputKind('', -200, 2000)('Amount', 15),
  },
  solve({ unitIndex, amount }) {
    const isCelsius = unitIndex === 0;
    const value = isCelsius
      ? `${formatNumber(convertCelsiusToFahrenheit(amount), 1)} °F`
      : `${formatNumber(convertFahrenheitToCelsius(amount), 1)} °C`;
    const step = isCelsius
      ? { formula: '°F = °C × 1.8 + 32', working: `${formatNumber(amount)} × 1.8 + 32 = ${value}` }
      : {
          formula: '°C = (°F − 32) ÷ 1.8',
          working: `(${formatNumber(amount)} − 32) ÷ 1.8 = ${value}`,
        };
    return { results: [{ label: 'Equals', value }], steps: [step] };
  },
});

export const CONVERSION_TOOL: Tool = {
  id: 'conversion',
  title: 'Unit conversion',
  icon: 'straight-ruler',
  calculators: [
    createRatioCalculator('Distance', 100, { NM: METERS_PER_NM, SM: METERS_PER_SM, km: 1000 }),
    createRatioCalculator('Speed', 100, { kt: METERS_PER_NM, mph: METERS_PER_SM, 'km/h': 1000 }),
    temperatureCalculator,
    createRatioCalculator('Fuel', 40, {
      'US gal': 1,
      L: 1 / LITERS_PER_GALLON,
      'lb avgas': 1 / AVGAS_POUNDS_PER_GALLON,
    }),
    createRatioCalculator('Height', 1000, { ft: METERS_PER_FOOT, m: 1 }),
    createRatioCalculator('Weight', 170, { lb: KILOGRAMS_PER_POUND, kg: 1 }),
    createRatioCalculator('Pressure', 29.92, { inHg: HPA_PER_INHG, hPa: 1 }),
  ],
};
