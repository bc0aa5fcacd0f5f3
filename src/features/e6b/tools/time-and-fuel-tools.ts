import {
  computeDistanceFlownNm,
  computeEnduranceMin,
  computeFuelFlowGph,
  computeFuelGal,
  computeGroundSpeedKt,
  computeTimeMin,
  formatDecimal,
  formatMinutes,
  formatNumber,
} from '@/aviation';

import { defineCalculator, type Diagram, type Tool } from '../tool';
import {
  createDistanceInput,
  createDurationInput,
  createFuelFlowInput,
  createFuelInput,
  createSpeedInput,
} from './inputs';

/** Compares the amount of one hour with the amount of the whole time. */
function createRateDiagram(
  unit: string,
  hourlyAmount: number,
  totalAmount: number,
  timeMin: number,
): Diagram {
  return {
    kind: 'bars',
    bars: [
      { label: 'In 1 hour', value: hourlyAmount, text: `${formatNumber(hourlyAmount, 1)} ${unit}` },
      {
        label: `In ${formatMinutes(timeMin)}`,
        value: totalAmount,
        text: `${formatNumber(totalAmount, 1)} ${unit}`,
      },
    ],
  };
}

const distanceInput = createDistanceInput('Distance', 150);
const groundSpeedInput = createSpeedInput('Ground speed', 110);
const timeInput = createDurationInput('Time', '1:30');
const fuelInput = createFuelInput('Fuel', 40);
const fuelFlowInput = createFuelFlowInput('Fuel flow', 8.5);

const timeCalculator = defineCalculator({
  label: 'Time',
  inputs: { distanceNm: distanceInput, groundSpeedKt: groundSpeedInput },
  solve({ distanceNm, groundSpeedKt }) {
    const timeMin = computeTimeMin({ distanceNm, groundSpeedKt });
    return {
      results: [{ label: 'Time', value: formatMinutes(timeMin) }],
      steps: [
        {
          formula: 'Minutes = distance ÷ ground speed × 60',
          working: `${formatNumber(distanceNm)} ÷ ${groundSpeedKt} × 60 = ${formatDecimal(timeMin, 1)} min`,
        },
      ],
      diagram: createRateDiagram('NM', groundSpeedKt, distanceNm, timeMin),
    };
  },
});

const speedCalculator = defineCalculator({
  label: 'Speed',
  inputs: { distanceNm: distanceInput, timeMin: timeInput },
  solve({ distanceNm, timeMin }) {
    const groundSpeedKt = computeGroundSpeedKt({ distanceNm, timeMin });
    const value = `${formatNumber(groundSpeedKt, 1)} kt`;
    return {
      results: [{ label: 'Ground speed', value }],
      steps: [
        {
          formula: 'Ground speed = distance ÷ minutes × 60',
          working: `${formatNumber(distanceNm)} ÷ ${timeMin} × 60 = ${value}`,
        },
      ],
      diagram: createRateDiagram('NM', groundSpeedKt, distanceNm, timeMin),
    };
  },
});

const distanceCalculator = defineCalculator({
  label: 'Distance',
  inputs: { groundSpeedKt: groundSpeedInput, timeMin: timeInput },
  solve({ groundSpeedKt, timeMin }) {
    const distanceNm = computeDistanceFlownNm({ groundSpeedKt, timeMin });
    const value = `${formatNumber(distanceNm, 1)} NM`;
    return {
      results: [{ label: 'Distance', value }],
      steps: [
        {
          formula: 'Distance = ground speed × minutes ÷ 60',
          working: `${groundSpeedKt} × ${timeMin} ÷ 60 = ${value}`,
        },
      ],
      diagram: createRateDiagram('NM', groundSpeedKt, distanceNm, timeMin),
    };
  },
});

const fuelCalculator = defineCalculator({
  label: 'Fuel used',
  inputs: { fuelFlowGph: fuelFlowInput, timeMin: timeInput },
  solve({ fuelFlowGph, timeMin }) {
    const fuelGal = computeFuelGal({ fuelFlowGph, timeMin });
    const value = `${formatDecimal(fuelGal, 1)} gal`;
    return {
      results: [{ label: 'Fuel used', value }],
      steps: [
        {
          formula: 'Fuel = fuel flow × minutes ÷ 60',
          working: `${fuelFlowGph} × ${timeMin} ÷ 60 = ${value}`,
        },
      ],
      diagram: createRateDiagram('gal', fuelFlowGph, fuelGal, timeMin),
    };
  },
});

const enduranceCalculator = defineCalculator({
  label: 'Endurance',
  inputs: { fuelGal: fuelInput, fuelFlowGph: fuelFlowInput },
  solve({ fuelGal, fuelFlowGph }) {
    const timeMin = computeEnduranceMin({ fuelGal, fuelFlowGph });
    return {
      results: [{ label: 'Endurance, no reserve', value: formatMinutes(timeMin) }],
      steps: [
        {
          formula: 'Minutes = fuel ÷ fuel flow × 60',
          working: `${fuelGal} ÷ ${fuelFlowGph} × 60 = ${formatDecimal(timeMin)} min`,
        },
      ],
      diagram: createRateDiagram('gal', fuelFlowGph, fuelGal, timeMin),
    };
  },
});

const fuelFlowCalculator = defineCalculator({
  label: 'Fuel flow',
  inputs: { fuelGal: createFuelInput('Fuel used', 14), timeMin: timeInput },
  solve({ fuelGal, timeMin }) {
    const fuelFlowGph = computeFuelFlowGph({ fuelGal, timeMin });
    const value = `${formatDecimal(fuelFlowGph, 1)} GPH`;
    return {
      results: [{ label: 'Fuel flow', value }],
      steps: [
        {
          formula: 'Fuel flow = fuel ÷ minutes × 60',
          working: `${fuelGal} ÷ ${timeMin} × 60 = ${value}`,
        },
      ],
      diagram: createRateDiagram('gal', fuelFlowGph, fuelGal, timeMin),
    };
  },
});

export const TIME_AND_FUEL_TOOLS: Tool[] = [
  {
    id: 'time-speed-distance',
    title: 'Time, speed and distance',
    icon: 'stopwatch',
    calculators: [timeCalculator, speedCalculator, distanceCalculator],
  },
  {
    id: 'fuel',
    title: 'Fuel and endurance',
    icon: 'fuel-pump',
    calculators: [fuelCalculator, enduranceCalculator, fuelFlowCalculator],
  },
];
