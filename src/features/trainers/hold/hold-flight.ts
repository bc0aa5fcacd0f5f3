import {
  computeCourseOffset,
  computeEntryHeadingDeg,
  computeWindComponents,
  getTurnSign,
  LOCAL_ORIGIN,
  movePoint,
  normalizeDegrees,
  type HoldEntry,
} from '@/aviation';

import {
  advanceFlight,
  AIRSPEED_KT,
  computeWindCorrectionDeg,
  createFlight,
  describeWindCorrection,
  SECONDS_PER_HOUR,
  selectHeading,
  type Flight,
} from '@/aviation/simulated-flight';
import { describeEntryTurn, type HoldProblem } from './hold-problem';

const ARRIVAL_DISTANCE_NM = 2;
const ENTRY_LEG_SEC = 60;
/** AIM 5-3-8j: outbound, triple the inbound drift correction. */
const OUTBOUND_CORRECTION_FACTOR = 3;
const INTERCEPT_DEG_PER_NM = 120;
const MAX_INTERCEPT_DEG = 45;
const MAX_STEP_SEC = 1;

type HoldPhase = 'arrival' | 'entryOutbound' | 'outbound' | 'inboundTurn' | 'inbound' | 'finished';

/** An autopilot's flight of the entry and one circuit, around a fix at the origin. */
interface HoldFlight {
  problem: HoldProblem;
  entry: HoldEntry;
  flight: Flight;
  phase: HoldPhase;
  /** Wings-level time on the entry's outbound leg. */
  outboundSec: number;
  hasFlownCircuit: boolean;
}

export function createHoldFlight(problem: HoldProblem): HoldFlight {
  const { headingDeg, wind } = problem;
  // The aircraft starts upwind, so that the stated heading carries it over the fix.
  const airPosition = movePoint(LOCAL_ORIGIN, headingDeg, -ARRIVAL_DISTANCE_NM);
  const position = movePoint(
    airPosition,
    wind.windDirectionDeg,
    (ARRIVAL_DISTANCE_NM * wind.windSpeedKt) / AIRSPEED_KT,
  );
  const flight = createFlight(position, headingDeg, wind);
  return {
    problem,
    entry: 'direct',
    flight,
    phase: 'arrival',
    outboundSec: 0,
    hasFlownCircuit: false,
  };
}

function startTurn(flight: Flight, targetDeg: number, sign: number): Flight {
  const turnDeg = sign * normalizeDegrees(sign * (targetDeg - flight.headingDeg));
  return { ...flight, selectedHeadingDeg: flight.headingDeg + turnDeg };
}

function startCircuit(state: HoldFlight): HoldFlight {
  const { inboundCourseDeg, turnDirection, wind } = state.problem;
  const correctionDeg =
    -OUTBOUND_CORRECTION_FACTOR * computeWindCorrectionDeg(inboundCourseDeg, wind);
  const flight = startTurn(
    state.flight,
    inboundCourseDeg + 180 + correctionDeg,
    getTurnSign(turnDirection),
  );
  return { ...state, flight, phase: 'outbound', hasFlownCircuit: true };
}

function startEntry(state: HoldFlight): HoldFlight {
  const { problem, entry } = state;
  if (entry === 'direct') return { ...startCircuit(state), hasFlownCircuit: false };
  const courseDeg = computeEntryHeadingDeg(problem, entry);
  const flight = selectHeading(
    state.flight,
    courseDeg + computeWindCorrectionDeg(courseDeg, problem.wind),
  );
  return { ...state, flight, phase: 'entryOutbound' };
}

function startInboundTurn(state: HoldFlight): HoldFlight {
  const { inboundCourseDeg, turnDirection } = state.problem;
  const isParallel = state.phase === 'entryOutbound' && state.entry === 'parallel';
  const sign = getTurnSign(turnDirection) * (isParallel ? -1 : 1);
  return {
    ...state,
    flight: startTurn(state.flight, inboundCourseDeg, sign),
    phase: 'inboundTurn',
  };
}

/** Where to start the turn so that, after a minute's drift in it, the inbound leg takes a minute. */
function computeOutboundLimitNm({ inboundCourseDeg, wind }: HoldProblem): number {
  const { headwindKt } = computeWindComponents({ ...wind, courseDeg: inboundCourseDeg });
  return (AIRSPEED_KT - 2 * headwindKt) / 60;
}

function applyAutopilot(state: HoldFlight, intervalSec: number): HoldFlight {
  const { flight, problem } = state;
  const { inboundCourseDeg, wind } = problem;
  const { alongTrackNm, crossTrackNm } = computeCourseOffset(
    flight.position,
    LOCAL_ORIGIN,
    inboundCourseDeg,
  );
  const remainingTurnDeg = Math.abs(flight.selectedHeadingDeg - flight.headingDeg);
  switch (state.phase) {
    case 'arrival':
      return flight.elapsedSec >= (ARRIVAL_DISTANCE_NM / AIRSPEED_KT) * SECONDS_PER_HOUR
        ? startEntry(state)
        : state;
    case 'entryOutbound':
      if (state.outboundSec >= ENTRY_LEG_SEC) return startInboundTurn(state);
      return remainingTurnDeg < 1
        ? { ...state, outboundSec: state.outboundSec + intervalSec }
        : state;
    case 'outbound':
      return -alongTrackNm >= computeOutboundLimitNm(problem) ? startInboundTurn(state) : state;
    case 'inboundTurn':
      return remainingTurnDeg <= MAX_INTERCEPT_DEG ? { ...state, phase: 'inbound' } : state;
    case 'inbound': {
      if (alongTrackNm >= 0)
        return state.hasFlownCircuit ? { ...state, phase: 'finished' } : startCircuit(state);
      const interceptDeg = Math.max(
        -MAX_INTERCEPT_DEG,
        Math.min(MAX_INTERCEPT_DEG, -crossTrackNm * INTERCEPT_DEG_PER_NM),
      );
      const courseDeg = inboundCourseDeg + interceptDeg;
      return {
        ...state,
        flight: selectHeading(flight, courseDeg + computeWindCorrectionDeg(courseDeg, wind)),
      };
    }
    case 'finished':
      return state;
  }
}

/** Long intervals are split, so that the pattern keeps its shape at every playback speed. */
export function advanceHoldFlight(state: HoldFlight, intervalSec: number): HoldFlight {
  if (intervalSec <= 0 || state.phase === 'finished') return state;
  const stepSec = Math.min(intervalSec, MAX_STEP_SEC);
  const nextState = applyAutopilot(
    { ...state, flight: advanceFlight(state.flight, stepSec) },
    stepSec,
  );
  return advanceHoldFlight(nextState, intervalSec - stepSec);
}

export function describeHoldPhase({ phase, problem, entry, flight }: HoldFlight): string {
  const correctionDeg = computeWindCorrectionDeg(problem.inboundCourseDeg, problem.wind);
  switch (phase) {
    case 'arrival':
    case 'entryOutbound':
      return describeEntryTurn(problem, entry);
    case 'outbound':
      if (Math.round(correctionDeg) === 0) return 'Outbound, this wind needs no correction.';
      return `Outbound, triple the inbound correction the other way: ${describeWindCorrection(-OUTBOUND_CORRECTION_FACTOR * Math.round(correctionDeg))}.`;
    case 'inboundTurn':
      return `Turn ${flight.selectedHeadingDeg > flight.headingDeg ? 'right' : 'left'} to intercept the inbound course.`;
    case 'inbound':
    case 'finished':
      return `Inbound, this wind needs ${describeWindCorrection(correctionDeg)}.`;
  }
}
