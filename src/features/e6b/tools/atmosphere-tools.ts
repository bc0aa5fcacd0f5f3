import {
  computeCloudBaseFt,
  computeDensityAltitudeFt,
  computeDensityRatio,
  computeEquivalentAirspeedKt,
  computePressureAltitudeFt,
  computeStandardTemperatureC,
  computeTrueAirspeedKt,
  computeTrueAltitudeFt,
  CONVERGENCE_RATE_C_PER_1000_FT,
  formatDecimal,
  formatFeet,
  formatNumber,
  formatTerm,
} from '@/aviation';

import { defineCalculator, type Tool } from '../tool';
import { createDensityRatioStep, createPressureAltitudeStep } from './atmosphere-steps';
import {
  createAltimeterInput,
  createAltitudeInput,
  createTemperatureInput,
  defineInputKind,
} from './inputs';

const pressureAltitudeCalculator = defineCalculator({
  inputs: {
    elevationFt: createAltitudeInput('Elevation', '5,500'),
    altimeterInHg: createAltimeterInput('Altimeter', '29.40'),
  },
  solve({ elevationFt, altimeterInHg }) {
    const altitudeFt = computePressureAltitudeFt({ elevationFt, altimeterInHg });
    return {
      results: [{ label: 'Pressure altitude', value: formatFeet(altitudeFt) }],
      steps: [
        createPressureAltitudeStep({ elevationFt, altimeterInHg }),
        {
          formula: 'Rule of thumb: elevation + 1,000 × (29.92 − altimeter)',
          working: `${formatNumber(elevationFt)} + 1,000 × (29.92 − ${altimeterInHg}) = ${formatFeet(elevationFt + 1000 * (29.92 - altimeterInHg))}`,
        },
      ],
      diagram: {
        kind: 'altitudes',
        ground: { label: 'Elevation', altitudeFt: elevationFt },
        levels: [{ label: 'Pressure altitude', altitudeFt, symbol: 'aircraft' }],
      },
    };
  },
});

const densityAltitudeCalculator = defineCalculator({
  inputs: {
    elevationFt: createAltitudeInput('Elevation', '5,883'),
    altimeterInHg: createAltimeterInput('Altimeter', '30.10'),
    temperatureC: createTemperatureInput('Temperature', 21),
  },
  solve({ temperatureC, ...field }) {
    const pressureAltitudeFt = computePressureAltitudeFt(field);
    const sample = { pressureAltitudeFt, temperatureC };
    const altitudeFt = computeDensityAltitudeFt(sample);
    const deviationC = temperatureC - computeStandardTemperatureC(pressureAltitudeFt);
    return {
      results: [
        { label: 'Density altitude', value: formatFeet(altitudeFt) },
        { label: 'Pressure altitude', value: formatFeet(pressureAltitudeFt) },
      ],
      steps: [
        createPressureAltitudeStep(field),
        createDensityRatioStep(sample),
        {
          formula: 'Density altitude = 145,442 × (1 − density ratio^0.235)',
          working: `145,442 × (1 − ${formatDecimal(computeDensityRatio(sample), 4)}^0.235) = ${formatFeet(altitudeFt)}`,
        },
        {
          formula: 'Rule of thumb: pressure altitude + 120 × °C above standard',
          working: `${formatDecimal(pressureAltitudeFt)} + 120 × (${formatDecimal(deviationC, 1)}) = ${formatFeet(pressureAltitudeFt + 120 * deviationC)}`,
        },
      ],
      diagram: {
        kind: 'altitudes',
        ground: { label: 'Elevation', altitudeFt: field.elevationFt },
        levels: [{ label: 'Performs as at', altitudeFt, symbol: 'aircraft' }],
      },
    };
  },
});

const trueAirspeedCalculator = defineCalculator({
  inputs: {
    // 330 kt stays subsonic at the highest pressure altitude.
    calibratedAirspeedKt: defineInputKind('kt', 1, 330)('Calibrated airspeed', 110),
    pressureAltitudeFt: createAltitudeInput('Pressure altitude', '7,500'),
    temperatureC: createTemperatureInput('Temperature', 5),
  },
  solve(values) {
    const { calibratedAirspeedKt } = values;
    const trueAirspeedKt = computeTrueAirspeedKt(values);
    const equivalentAirspeedKt = computeEquivalentAirspeedKt(values);
    const value = `${formatDecimal(trueAirspeedKt)} kt`;
    return {
      results: [
        { label: 'True airspeed', value },
        { label: 'Density altitude', value: formatFeet(computeDensityAltitudeFt(values)) },
      ],
      steps: [
        createDensityRatioStep(values),
        {
          formula: 'True airspeed = (calibrated − compressibility) ÷ √density ratio',
          working: `(${calibratedAirspeedKt} ${formatTerm(equivalentAirspeedKt - calibratedAirspeedKt)}) ÷ √${formatDecimal(computeDensityRatio(values), 4)} = ${formatDecimal(trueAirspeedKt, 1)} kt`,
        },
      ],
      diagram: {
        kind: 'bars',
        bars: [
          { label: 'Calibrated', value: calibratedAirspeedKt, text: `${calibratedAirspeedKt} kt` },
          { label: 'True', value: trueAirspeedKt, text: value },
        ],
      },
    };
  },
});

const trueAltitudeCalculator = defineCalculator({
  inputs: {
    indicatedAltitudeFt: createAltitudeInput('Indicated altitude', '9,500'),
    pressureAltitudeFt: createAltitudeInput('Pressure altitude', '9,700'),
    temperatureC: createTemperatureInput('Temperature', -25),
    stationElevationFt: createAltitudeInput('Station elev.', '1,200'),
  },
  solve(values) {
    const { indicatedAltitudeFt, pressureAltitudeFt, temperatureC, stationElevationFt } = values;
    const altitudeFt = computeTrueAltitudeFt(values);
    const standardC = computeStandardTemperatureC(pressureAltitudeFt);
    const errorFt = altitudeFt - indicatedAltitudeFt;
    return {
      results: [
        { label: 'True altitude', value: formatFeet(altitudeFt) },
        {
          label: errorFt < 0 ? 'Lower by' : 'Higher by',
          value: formatFeet(Math.abs(errorFt)),
          tone: errorFt < 0 ? 'danger' : undefined,
        },
      ],
      steps: [
        {
          formula: 'Standard temperature = 15 − 1.98 × pressure altitude ÷ 1,000',
          working: `15 − 1.98 × ${formatNumber(pressureAltitudeFt)} ÷ 1,000 = ${formatDecimal(standardC, 1)} °C`,
        },
        {
          formula:
            'True altitude = station + height above it × (273.15 + °C) ÷ (273.15 + standard)',
          working: `${formatNumber(stationElevationFt)} ${formatTerm(indicatedAltitudeFt - stationElevationFt)} × (273.15 ${formatTerm(temperatureC)}) ÷ (273.15 ${formatTerm(standardC)}) = ${formatFeet(altitudeFt)}`,
        },
      ],
      diagram: {
        kind: 'altitudes',
        ground: { label: 'Station', altitudeFt: stationElevationFt },
        levels: [
          { label: 'Indicated', altitudeFt: indicatedAltitudeFt },
          { label: 'True', altitudeFt, symbol: 'aircraft' },
        ],
      },
    };
  },
});

const cloudBaseCalculator = defineCalculator({
  note: 'An estimate for cumulus clouds that form from rising surface air.',
  inputs: {
    temperatureC: createTemperatureInput('Temperature', 24),
    dewPointC: createTemperatureInput('Dew point', 14),
    elevationFt: createAltitudeInput('Elevation', '1,000'),
  },
  solve({ temperatureC, dewPointC, elevationFt }) {
    if (dewPointC > temperatureC)
      return { errorMessage: 'Dew point cannot be above the temperature.' };
    const heightFt = computeCloudBaseFt({ temperatureC, dewPointC });
    const altitudeFt = heightFt + elevationFt;
    return {
      results: [
        { label: 'Base, AGL', value: formatFeet(heightFt) },
        { label: 'Base, MSL', value: formatFeet(altitudeFt) },
      ],
      steps: [
        {
          formula: `Height = (temperature − dew point) ÷ ${CONVERGENCE_RATE_C_PER_1000_FT} × 1,000`,
          working: `(${formatNumber(temperatureC)} ${formatTerm(-dewPointC)}) ÷ ${CONVERGENCE_RATE_C_PER_1000_FT} × 1,000 = ${formatFeet(heightFt)}`,
        },
        {
          formula: 'Altitude = height + elevation',
          working: `${formatDecimal(heightFt)} ${formatTerm(elevationFt)} = ${formatFeet(altitudeFt)}`,
        },
      ],
      diagram: {
        kind: 'altitudes',
        ground: { label: 'Elevation', altitudeFt: elevationFt },
        levels: [{ label: 'Cloud base', altitudeFt, symbol: 'cloud' }],
      },
    };
  },
});

export const ATMOSPHERE_TOOLS: Tool[] = [
  {
    id: 'pressure-altitude',
    title: 'Pressure altitude',
    icon: 'level-slider',
    calculators: [pressureAltitudeCalculator],
  },
  {
    id: 'density-altitude',
    title: 'Density altitude',
    icon: 'thermometer',
    calculators: [densityAltitudeCalculator],
  },
  {
    id: 'true-airspeed',
    title: 'True airspeed',
    icon: 'dashing-away',
    calculators: [trueAirspeedCalculator],
  },
  {
    id: 'true-altitude',
    title: 'True altitude',
    icon: 'snow-capped-mountain',
    calculators: [trueAltitudeCalculator],
  },
  {
    id: 'cloud-base',
    title: 'Cloud base',
    icon: 'sun-behind-cloud',
    calculators: [cloudBaseCalculator],
  },
];
