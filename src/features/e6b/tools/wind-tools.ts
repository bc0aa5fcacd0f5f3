import {
  computeAngleDifferenceDeg,
  computeUnknownWind,
  computeWindComponents,
  computeWindTriangle,
  formatDecimal,
  formatHeading,
  formatNumber,
  formatSignedDegrees,
  formatTerm,
} from '@/aviation';

import { defineCalculator, type Tool } from '../tool';
import {
  createDirectionInput,
  createSpeedInput,
  createWindSpeedInput,
  defineInputKind,
} from './inputs';

const headingCalculator = defineCalculator({
  inputs: {
    trueCourseDeg: createDirectionInput('True course', '090'),
    trueAirspeedKt: createSpeedInput('True airspeed', 120),
    windDirectionDeg: createDirectionInput('Wind from', '045'),
    windSpeedKt: createWindSpeedInput('Wind speed', 40),
  },
  solve(values) {
    const triangle = computeWindTriangle(values);
    if (!triangle)
      return { errorMessage: 'This wind is too strong to hold that course at this airspeed.' };
    const { trueCourseDeg, trueAirspeedKt, windDirectionDeg, windSpeedKt } = values;
    const { windCorrectionDeg, trueHeadingDeg, groundSpeedKt } = triangle;
    const windAngle = `${formatNumber(computeAngleDifferenceDeg(trueCourseDeg, windDirectionDeg))}°`;
    const correction = `${formatDecimal(windCorrectionDeg, 1)}°`;
    return {
      results: [
        { label: 'True heading', value: `${formatHeading(trueHeadingDeg)}°` },
        { label: 'Ground speed', value: `${formatDecimal(groundSpeedKt)} kt` },
        { label: 'WCA', value: formatSignedDegrees(windCorrectionDeg) },
      ],
      steps: [
        {
          formula: 'Wind angle = wind direction − course',
          working: `${windDirectionDeg}° − ${trueCourseDeg}° = ${windAngle}`,
        },
        {
          formula: 'Wind correction (WCA) = asin(wind speed × sin(wind angle) ÷ airspeed)',
          working: `asin(${windSpeedKt} × sin(${windAngle}) ÷ ${trueAirspeedKt}) = ${correction}`,
        },
        {
          formula: 'Heading = course + correction',
          working: `${trueCourseDeg}° ${formatTerm(windCorrectionDeg)}° = ${formatDecimal(trueHeadingDeg, 1)}°`,
        },
        {
          formula: 'Ground speed = airspeed × cos(correction) − wind speed × cos(wind angle)',
          working: `${trueAirspeedKt} × cos(${correction}) − ${windSpeedKt} × cos(${windAngle}) = ${formatDecimal(groundSpeedKt, 1)} kt`,
        },
      ],
      diagram: {
        kind: 'windTriangle',
        headingDeg: trueHeadingDeg,
        airspeedKt: trueAirspeedKt,
        wind: values,
      },
    };
  },
});

const unknownWindCalculator = defineCalculator({
  inputs: {
    trueCourseDeg: createDirectionInput('True course', 320),
    groundSpeedKt: createSpeedInput('Ground speed', 140),
    trueHeadingDeg: createDirectionInput('True heading', 305),
    trueAirspeedKt: createSpeedInput('True airspeed', 125),
  },
  solve(values) {
    const { trueCourseDeg, groundSpeedKt, trueHeadingDeg, trueAirspeedKt } = values;
    const wind = computeUnknownWind(values);
    const { headwindKt, crosswindKt } = computeWindComponents({
      ...wind,
      courseDeg: trueCourseDeg,
    });
    const correction = `${formatNumber(computeAngleDifferenceDeg(trueCourseDeg, trueHeadingDeg))}°`;
    const [headwind, crosswind] = [formatDecimal(headwindKt, 1), formatDecimal(crosswindKt, 1)];
    const direction = wind.windSpeedKt < 0.5 ? 'Calm' : `${formatHeading(wind.windDirectionDeg)}°`;
    return {
      results: [
        { label: 'Wind from', value: direction },
        { label: 'Wind speed', value: `${formatDecimal(wind.windSpeedKt)} kt` },
      ],
      steps: [
        {
          formula: 'Crosswind = airspeed × sin(heading − course)',
          working: `${trueAirspeedKt} × sin(${correction}) = ${crosswind} kt`,
        },
        {
          formula: 'Headwind = airspeed × cos(heading − course) − ground speed',
          working: `${trueAirspeedKt} × cos(${correction}) − ${groundSpeedKt} = ${headwind} kt`,
        },
        {
          formula: 'Wind speed = √(crosswind² + headwind²)',
          working: `√((${crosswind})² + (${headwind})²) = ${formatDecimal(wind.windSpeedKt, 1)} kt`,
        },
        {
          formula: 'Wind direction = course + atan2(crosswind, headwind)',
          working: `${trueCourseDeg}° + atan2(${crosswind}, ${headwind}) = ${direction}`,
        },
      ],
      diagram: {
        kind: 'windTriangle',
        headingDeg: trueHeadingDeg,
        airspeedKt: trueAirspeedKt,
        wind,
      },
    };
  },
});

const runwayCalculator = defineCalculator({
  note: 'Runway numbers and tower or ATIS winds are magnetic. A METAR or TAF wind is true: apply variation first.',
  inputs: {
    runwayNumber: defineInputKind('', 1, 36)('Runway', 17),
    windDirectionDeg: createDirectionInput('Wind from', 140),
    windSpeedKt: createWindSpeedInput('Wind speed', 25),
  },
  solve({ runwayNumber, ...wind }) {
    const runwayHeadingDeg = Math.round(runwayNumber * 10);
    const { headwindKt, crosswindKt } = computeWindComponents({
      ...wind,
      courseDeg: runwayHeadingDeg,
    });
    const windAngle = `${formatNumber(computeAngleDifferenceDeg(runwayHeadingDeg, wind.windDirectionDeg))}°`;
    const isTailwind = headwindKt < -0.05;
    const side = Math.abs(crosswindKt) < 0.05 ? '' : crosswindKt > 0 ? ' right' : ' left';
    return {
      results: [
        {
          label: isTailwind ? 'Tailwind' : 'Headwind',
          value: `${formatDecimal(Math.abs(headwindKt), 1)} kt`,
          tone: isTailwind ? 'danger' : undefined,
        },
        { label: 'Crosswind', value: `${formatDecimal(Math.abs(crosswindKt), 1)} kt${side}` },
      ],
      steps: [
        {
          formula: 'Wind angle = wind direction − runway heading',
          working: `${wind.windDirectionDeg}° − ${runwayHeadingDeg}° = ${windAngle}`,
        },
        {
          formula: 'Headwind = wind speed × cos(wind angle)',
          working: `${wind.windSpeedKt} × cos(${windAngle}) = ${formatDecimal(headwindKt, 1)} kt`,
        },
        {
          formula: 'Crosswind = wind speed × sin(wind angle)',
          working: `${wind.windSpeedKt} × sin(${windAngle}) = ${formatDecimal(crosswindKt, 1)} kt`,
        },
      ],
      diagram: { kind: 'runway', runwayHeadingDeg, wind },
    };
  },
});

export const WIND_TOOLS: Tool[] = [
  {
    id: 'heading',
    title: 'Heading and ground speed',
    icon: 'compass',
    calculators: [headingCalculator],
  },
  {
    id: 'unknown-wind',
    title: 'Unknown wind',
    icon: 'wind-face',
    calculators: [unknownWindCalculator],
  },
  {
    id: 'runway-wind',
    title: 'Headwind and crosswind',
    icon: 'motorway',
    calculators: [runwayCalculator],
  },
];
