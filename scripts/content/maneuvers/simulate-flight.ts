import {
  computeTurnRateDegPerSec,
  computeWindTriangle,
  convertToDegrees,
  convertToRadians,
  createVelocity,
  FEET_PER_NM,
  interpolateLinear,
  TURN_RADIUS_CONSTANT,
} from '@/aviation';
import type { Flight, FlightQuantity, Keyframe } from '@/content/flight-schema';

const STEPS_PER_LEG = 90;
const FEET_PER_SEC_PER_KT = FEET_PER_NM / 3600;

export type FlightState = Record<FlightQuantity | 'timeSec' | 'courseDeg', number>;

type Motion = Omit<FlightState, 'xFt' | 'yFt' | 'timeSec'>;

interface Leg {
  flight: Flight;
  initialState: FlightState;
  keyframe: Keyframe;
}

function solveWindTriangle(
  { wind }: Flight,
  courseDeg: number,
  airspeedKt: number,
): { windCorrectionDeg: number; groundSpeedKt: number } {
  if (!wind) return { windCorrectionDeg: 0, groundSpeedKt: airspeedKt };
  const triangle = computeWindTriangle({
    ...wind,
    trueCourseDeg: courseDeg,
    trueAirspeedKt: airspeedKt,
  });
  if (!triangle) throw new Error(`airspeedKt ${airspeedKt} cannot hold courseDeg ${courseDeg}`);
  return triangle;
}

/** The bank that holds a constant radius over the ground. It rises with the groundspeed squared. */
function computeGroundTurnBankDeg(
  { turnDeg = 0, radiusFt }: Keyframe,
  groundSpeedKt: number,
  windCorrectionDeg: number,
): number {
  if (!radiusFt) return 0;
  const crabFactor = Math.cos(convertToRadians(windCorrectionDeg));
  const bankRad = Math.atan(groundSpeedKt ** 2 / (TURN_RADIUS_CONSTANT * radiusFt * crabFactor));
  return Math.sign(turnDeg) * convertToDegrees(bankRad);
}

function computeMotion(leg: Leg, fraction: number, courseDeg: number): Motion {
  const { flight, initialState, keyframe } = leg;
  const interpolateValue = (name: keyof Keyframe & FlightQuantity): number =>
    interpolateLinear(initialState[name], keyframe[name] ?? initialState[name], fraction);
  const airspeedKt = interpolateValue('airspeedKt');
  const { windCorrectionDeg, groundSpeedKt } = solveWindTriangle(flight, courseDeg, airspeedKt);
  return {
    courseDeg,
    airspeedKt,
    groundSpeedKt,
    altitudeFt: interpolateValue('altitudeFt'),
    pitchDeg: interpolateValue('pitchDeg'),
    bankDeg:
      flight.start.bankDeg === undefined
        ? computeGroundTurnBankDeg(keyframe, groundSpeedKt, windCorrectionDeg)
        : interpolateValue('bankDeg'),
    headingDeg:
      flight.start.headingDeg === undefined
        ? courseDeg + windCorrectionDeg
        : interpolateValue('headingDeg'),
  };
}

/** A keyframed heading means a slip or a hover, where the bank does not turn the aircraft. */
function computeCourseRateDegPerSec(flight: Flight, { airspeedKt, bankDeg }: Motion): number {
  if (flight.start.headingDeg !== undefined || bankDeg === 0) return 0;
  return computeTurnRateDegPerSec({ trueAirspeedKt: airspeedKt, bankDeg });
}

function computeStepDurationsSec(leg: Leg, courseDeg: number): number[] {
  const { durationSec, distanceFt, turnDeg = 0, radiusFt } = leg.keyframe;
  const motions = Array.from({ length: STEPS_PER_LEG }, (_, stepIndex) => {
    const fraction = (stepIndex + 0.5) / STEPS_PER_LEG;
    return computeMotion(leg, fraction, courseDeg + turnDeg * fraction);
  });
  const sumRates = (getRate: (motion: Motion) => number): number =>
    motions.reduce((sum, motion) => sum + getRate(motion), 0);
  const getFeetPerSec = (motion: Motion): number => motion.groundSpeedKt * FEET_PER_SEC_PER_KT;

  if (radiusFt) {
    const stepLengthFt = (Math.abs(convertToRadians(turnDeg)) * radiusFt) / STEPS_PER_LEG;
    return motions.map((motion) => stepLengthFt / getFeetPerSec(motion));
  }
  if (durationSec) return motions.map(() => durationSec / STEPS_PER_LEG);
  const stepDurationSec = distanceFt
    ? distanceFt / sumRates(getFeetPerSec)
    : turnDeg / sumRates((motion) => computeCourseRateDegPerSec(leg.flight, motion));
  if (!Number.isFinite(stepDurationSec) || stepDurationSec <= 0) {
    throw new Error(`keyframe ${JSON.stringify(leg.keyframe)} cannot be reached`);
  }
  return motions.map(() => stepDurationSec);
}

/** The states after `leg.initialState`, up to and including the keyframe. */
export function simulateLeg(leg: Leg): FlightState[] {
  const { turnDeg = 0, radiusFt, courseDeg = leg.initialState.courseDeg } = leg.keyframe;
  let state = { ...leg.initialState, courseDeg };
  return computeStepDurationsSec(leg, courseDeg).map((durationSec, stepIndex) => {
    const midFraction = (stepIndex + 0.5) / STEPS_PER_LEG;
    const courseChangeDeg = radiusFt
      ? turnDeg / STEPS_PER_LEG
      : durationSec *
        computeCourseRateDegPerSec(leg.flight, computeMotion(leg, midFraction, state.courseDeg));
    const midMotion = computeMotion(leg, midFraction, state.courseDeg + courseChangeDeg / 2);
    const { eastKt, northKt } = createVelocity(midMotion.courseDeg, midMotion.groundSpeedKt);
    state = {
      ...computeMotion(leg, (stepIndex + 1) / STEPS_PER_LEG, state.courseDeg + courseChangeDeg),
      timeSec: state.timeSec + durationSec,
      xFt: state.xFt + eastKt * FEET_PER_SEC_PER_KT * durationSec,
      yFt: state.yFt + northKt * FEET_PER_SEC_PER_KT * durationSec,
    };
    return state;
  });
}

export function createInitialState(flight: Flight): FlightState {
  const { start } = flight;
  const triangle = solveWindTriangle(flight, start.courseDeg, start.airspeedKt);
  return {
    ...start,
    timeSec: 0,
    groundSpeedKt: triangle.groundSpeedKt,
    bankDeg: start.bankDeg ?? 0,
    headingDeg: start.headingDeg ?? start.courseDeg + triangle.windCorrectionDeg,
  };
}
