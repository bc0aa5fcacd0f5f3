import {
  computeDescent,
  computeGradientAngleDeg,
  computeLoadFactor,
  computeOffCourseCorrection,
  computePivotalAltitudeFt,
  computeTurnRadiusFt,
  computeTurnRateDegPerSec,
  computeVerticalSpeedFpm,
  FEET_PER_NM,
  formatDecimal,
  formatFeet,
  formatMinutes,
  formatNumber,
  PIVOTAL_ALTITUDE_CONSTANT,
  TURN_RADIUS_CONSTANT,
  TURN_RATE_CONSTANT,
} from '@/aviation';

import { defineCalculator, type Tool } from '../tool';
import { createDistanceInput, createSpeedInput, defineInputKind } from './inputs';

const createCruiseAltitudeInput = defineInputKind('ft', 0, 60_000);

const descentCalculator = defineCalculator({
  inputs: {
    cruiseAltitudeFt: createCruiseAltitudeInput('Cruise altitude', '7,500'),
    targetAltitudeFt: createCruiseAltitudeInput('Target altitude', '1,500'),
    descentRateFpm: defineInputKind('fpm', 50, 6000)('Descent rate', 500),
    groundSpeedKt: createSpeedInput('Ground speed', 120),
  },
  solve({ cruiseAltitudeFt, targetAltitudeFt, descentRateFpm, groundSpeedKt }) {
    const altitudeLossFt = cruiseAltitudeFt - targetAltitudeFt;
    if (altitudeLossFt <= 0)
      return { errorMessage: 'Target altitude must be below the cruise altitude.' };
    const { timeMin, distanceNm } = computeDescent({
      altitudeLossFt,
      descentRateFpm,
      groundSpeedKt,
    });
    const distance = `${formatDecimal(distanceNm, 1)} NM`;
    return {
      results: [
        { label: 'Start down at', value: distance },
        { label: 'Time', value: formatMinutes(timeMin) },
      ],
      steps: [
        {
          formula: 'Minutes = altitude to lose ÷ descent rate',
          working: `(${formatNumber(cruiseAltitudeFt)} − ${formatNumber(targetAltitudeFt)}) ÷ ${formatNumber(descentRateFpm)} = ${formatNumber(timeMin)} min`,
        },
        {
          formula: 'Distance = ground speed × minutes ÷ 60',
          working: `${groundSpeedKt} × ${formatNumber(timeMin)} ÷ 60 = ${distance}`,
        },
      ],
      diagram: {
        kind: 'slope',
        isClimb: false,
        riseLabel: formatFeet(altitudeLossFt),
        runLabel: distance,
        slopeLabel: `${formatNumber(descentRateFpm)} fpm`,
      },
    };
  },
});

const climbCalculator = defineCalculator({
  inputs: {
    gradientFtPerNm: defineInputKind('ft/NM', 1, 3000)('Gradient', 300),
    groundSpeedKt: createSpeedInput('Ground speed', 90),
  },
  solve({ gradientFtPerNm, groundSpeedKt }) {
    const climbRate = `${formatDecimal(computeVerticalSpeedFpm({ gradientFtPerNm, groundSpeedKt }))} fpm`;
    const percent = `${formatDecimal((100 * gradientFtPerNm) / FEET_PER_NM, 1)}%`;
    const angle = `${formatDecimal(computeGradientAngleDeg(gradientFtPerNm), 1)}°`;
    return {
      results: [
        { label: 'Climb rate', value: climbRate },
        { label: 'Gradient', value: percent },
        { label: 'Angle', value: angle },
      ],
      steps: [
        {
          formula: 'Climb rate = gradient × ground speed ÷ 60',
          working: `${gradientFtPerNm} × ${groundSpeedKt} ÷ 60 = ${climbRate}`,
        },
        {
          formula: 'Percent = gradient ÷ 6,076 × 100',
          working: `${gradientFtPerNm} ÷ 6,076 × 100 = ${percent}`,
        },
        {
          formula: 'Angle = atan(gradient ÷ 6,076)',
          working: `atan(${gradientFtPerNm} ÷ 6,076) = ${angle}`,
        },
      ],
      diagram: {
        kind: 'slope',
        isClimb: true,
        riseLabel: formatFeet(gradientFtPerNm),
        runLabel: '1 NM',
        slopeLabel: climbRate,
      },
    };
  },
});

const offCourseCalculator = defineCalculator({
  note: 'The 1-in-60 rule: 1 NM off course after 60 NM is 1°. It loses accuracy beyond about 20°.',
  inputs: {
    offCourseNm: createDistanceInput('Off course', 6),
    flownNm: createDistanceInput('Flown', 45),
    remainingNm: createDistanceInput('Remaining', 90),
  },
  solve(values) {
    const { offCourseNm, flownNm, remainingNm } = values;
    if (offCourseNm >= Math.min(flownNm, remainingNm))
      return { errorMessage: 'Off course must be less than the distances flown and remaining.' };
    const { parallelDeg, convergeDeg, totalDeg } = computeOffCourseCorrection(values);
    const formatAngle = (angleDeg: number): string => `${formatNumber(angleDeg, 1)}°`;
    return {
      results: [
        { label: 'To converge', value: formatAngle(totalDeg) },
        { label: 'To parallel', value: formatAngle(parallelDeg) },
      ],
      steps: [
        {
          formula: 'Turn to parallel = 60 × off course ÷ flown',
          working: `60 × ${offCourseNm} ÷ ${flownNm} = ${formatAngle(parallelDeg)}`,
        },
        {
          formula: 'Further turn = 60 × off course ÷ remaining',
          working: `60 × ${offCourseNm} ÷ ${remainingNm} = ${formatAngle(convergeDeg)}`,
        },
        {
          formula: 'Turn to converge = the sum',
          working: `${formatAngle(parallelDeg)} + ${formatAngle(convergeDeg)} = ${formatAngle(totalDeg)}`,
        },
      ],
      diagram: { kind: 'offCourse', ...values },
    };
  },
});

const turnCalculator = defineCalculator({
  inputs: {
    bankDeg: defineInputKind('°', 1, 85)('Bank', 30),
    trueAirspeedKt: createSpeedInput('True airspeed', 120),
    groundSpeedKt: createSpeedInput('Ground speed', 100),
  },
  solve(values) {
    const { bankDeg, trueAirspeedKt, groundSpeedKt } = values;
    const turnRate = `${formatDecimal(computeTurnRateDegPerSec(values), 2)}°/s`;
    const radius = formatFeet(computeTurnRadiusFt(values));
    const loadFactor = `${formatDecimal(computeLoadFactor(bankDeg), 2)} G`;
    const pivotalAltitude = formatFeet(computePivotalAltitudeFt(groundSpeedKt));
    return {
      results: [
        { label: 'Turn rate', value: turnRate },
        { label: 'Load factor', value: loadFactor },
        { label: 'Pivotal, AGL', value: pivotalAltitude },
      ],
      steps: [
        {
          formula: 'Turn rate = 1,091 × tan(bank) ÷ airspeed',
          working: `${formatNumber(TURN_RATE_CONSTANT)} × tan(${bankDeg}°) ÷ ${trueAirspeedKt} = ${turnRate}`,
        },
        {
          formula: 'Radius = airspeed² ÷ (11.26 × tan(bank))',
          working: `${trueAirspeedKt}² ÷ (${TURN_RADIUS_CONSTANT} × tan(${bankDeg}°)) = ${radius}`,
        },
        { formula: 'Load factor = 1 ÷ cos(bank)', working: `1 ÷ cos(${bankDeg}°) = ${loadFactor}` },
        {
          formula: 'Pivotal altitude = ground speed² ÷ 11.3',
          working: `${groundSpeedKt}² ÷ ${PIVOTAL_ALTITUDE_CONSTANT} = ${pivotalAltitude}`,
        },
      ],
      diagram: { kind: 'bank', bankDeg },
    };
  },
});

export const FLIGHT_PATH_TOOLS: Tool[] = [
  {
    id: 'top-of-descent',
    title: 'Top of descent',
    icon: 'airplane-arrival',
    calculators: [descentCalculator],
  },
  {
    id: 'climb-gradient',
    title: 'Climb gradient',
    icon: 'airplane-departure',
    calculators: [climbCalculator],
  },
  {
    id: 'off-course',
    title: 'Off-course correction',
    icon: 'triangular-ruler',
    calculators: [offCourseCalculator],
  },
  {
    id: 'turns',
    title: 'Turns and pivotal altitude',
    icon: 'cyclone',
    calculators: [turnCalculator],
  },
];
