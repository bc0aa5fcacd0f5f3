import {
  computeAngleDifferenceDeg,
  computeArcLeadNm,
  formatHeading,
  LOCAL_ORIGIN,
  movePoint,
} from '@/aviation';
import { pickInteger, pickItem, type RandomSource } from '@/utils/random';

import {
  advanceFlight,
  AIRSPEED_KT,
  createFlight,
  createRandomWind,
} from '@/aviation/simulated-flight';
import { readStation, type StationFlight } from '../flight/station-flight';
import { scoreFlight, type TrainerResult } from '../results';

/** IR.V.A.S6 of the instrument ACS. */
export const ARC_TOLERANCE_NM = 1;
export const ARC_SWEEP_DEG = 50;
export const START_OFFSET_NM = 2;
const LEAD_TOLERANCE_NM = 0.3;
/** A heading change this large is the turn onto the arc rather than a wind correction. */
const MIN_ARC_TURN_DEG = 40;
const MAX_OBS_ERROR_DEG = 12;
const MIN_OBS_PERCENT = 70;
const MAX_TRACK_ERROR_NM = 3;
const TIMEOUT_SEC = 1200;

export interface ArcProblem {
  radiusNm: number;
  startRadialDeg: number;
  /** 1 for clockwise. */
  sign: 1 | -1;
}

export interface ArcFlight extends StationFlight {
  problem: ArcProblem;
  /** The DME reading when the turn onto the arc began. */
  turnDistanceNm: number | undefined;
  /** These are measured from the time that the aircraft first comes within half the tolerance. */
  arcSec: number;
  obsAlignedSec: number;
  maxErrorNm: number;
}

export function createArcFlight(random: RandomSource): ArcFlight {
  const problem: ArcProblem = {
    radiusNm: pickItem(random, [7, 8, 10, 12]),
    startRadialDeg: pickInteger(random, 1, 36) * 10,
    sign: pickItem(random, [1, -1] as const),
  };
  const position = movePoint(
    LOCAL_ORIGIN,
    problem.startRadialDeg,
    problem.radiusNm + START_OFFSET_NM,
  );
  const inboundDeg = problem.startRadialDeg + 180;
  return {
    problem,
    flight: createFlight(position, inboundDeg, createRandomWind(random)),
    courseDeg: inboundDeg,
    turnDistanceNm: undefined,
    arcSec: 0,
    obsAlignedSec: 0,
    maxErrorNm: 0,
  };
}

export function getEndRadialDeg({ startRadialDeg, sign }: ArcProblem): number {
  return startRadialDeg + sign * ARC_SWEEP_DEG;
}

function hasReachedEnd(state: ArcFlight): boolean {
  const { startRadialDeg, sign } = state.problem;
  return (
    sign * computeAngleDifferenceDeg(startRadialDeg, readStation(state).radialDeg) >= ARC_SWEEP_DEG
  );
}

export function isArcFinished(state: ArcFlight): boolean {
  const errorNm = Math.abs(readStation(state).distanceNm - state.problem.radiusNm);
  return (
    hasReachedEnd(state) || errorNm > MAX_TRACK_ERROR_NM || state.flight.elapsedSec > TIMEOUT_SEC
  );
}

export function advanceArcFlight(state: ArcFlight, intervalSec: number): ArcFlight {
  const { problem, flight, courseDeg } = state;
  const { distanceNm, radialDeg, flag } = readStation(state);
  const turnDeg = computeAngleDifferenceDeg(
    problem.startRadialDeg + 180,
    flight.selectedHeadingDeg,
  );
  const turnDistanceNm =
    state.turnDistanceNm ?? (Math.abs(turnDeg) >= MIN_ARC_TURN_DEG ? distanceNm : undefined);
  const nextState = { ...state, turnDistanceNm, flight: advanceFlight(flight, intervalSec) };
  const errorNm = Math.abs(distanceNm - problem.radiusNm);
  if (state.arcSec === 0 && errorNm > ARC_TOLERANCE_NM / 2) return nextState;

  const obsErrorDeg = computeAngleDifferenceDeg(
    radialDeg,
    flag === 'to' ? courseDeg + 180 : courseDeg,
  );
  return {
    ...nextState,
    arcSec: state.arcSec + intervalSec,
    obsAlignedSec:
      state.obsAlignedSec + (Math.abs(obsErrorDeg) <= MAX_OBS_ERROR_DEG ? intervalSec : 0),
    maxErrorNm: Math.max(state.maxErrorNm, errorNm),
  };
}

function computeLeadDistanceNm({ radiusNm }: ArcProblem): number {
  return radiusNm + computeArcLeadNm(AIRSPEED_KT);
}

export function describeArcTask(state: ArcFlight): string {
  const { problem } = state;
  const [inward, outward] = problem.sign > 0 ? ['right', 'left'] : ['left', 'right'];
  if (state.turnDistanceNm === undefined) {
    return `Fly the ${problem.radiusNm} DME arc to the ${formatHeading(getEndRadialDeg(problem))} radial. Lead it: at ${computeLeadDistanceNm(problem)} DME, turn 90° ${outward}.`;
  }
  const errorNm = readStation(state).distanceNm - problem.radiusNm;
  if (errorNm > ARC_TOLERANCE_NM / 2)
    return `Outside the arc. Turn 10° to 20° more ${inward}, toward the station.`;
  if (errorNm < -ARC_TOLERANCE_NM / 2)
    return 'Inside the arc. Hold this heading and let the arc come to you.';
  return `Set the OBS 10° ${problem.sign > 0 ? 'higher' : 'lower'}. Each time the needle centers, turn 10° ${inward} and twist again.`;
}

export function scoreArcFlight(state: ArcFlight): TrainerResult {
  const { problem, turnDistanceNm, arcSec, obsAlignedSec, maxErrorNm } = state;
  const leadDistanceNm = computeLeadDistanceNm(problem);
  const obsAlignedPercent = arcSec > 0 ? Math.round((100 * obsAlignedSec) / arcSec) : 0;
  return scoreFlight([
    {
      title: 'Lead the turn',
      passed:
        turnDistanceNm !== undefined &&
        Math.abs(turnDistanceNm - leadDistanceNm) <= LEAD_TOLERANCE_NM,
      detail: `${turnDistanceNm === undefined ? 'You never turned' : `You turned at ${turnDistanceNm.toFixed(1)} DME`}. Aim for ${leadDistanceNm}.`,
    },
    {
      title: `Stay within ${ARC_TOLERANCE_NM} NM`,
      passed: arcSec > 0 && maxErrorNm <= ARC_TOLERANCE_NM,
      detail:
        arcSec > 0
          ? `Your largest error was ${maxErrorNm.toFixed(1)} NM.`
          : 'You never reached the arc.',
    },
    {
      title: 'Keep twisting',
      passed: hasReachedEnd(state) && obsAlignedPercent >= MIN_OBS_PERCENT,
      detail: hasReachedEnd(state)
        ? `The OBS kept up with your radial ${obsAlignedPercent}% of the time. Aim for ${MIN_OBS_PERCENT}%.`
        : 'Move the OBS 10° each time the needle centers, to the end of the arc.',
    },
    {
      title: `Reach the ${formatHeading(getEndRadialDeg(problem))} radial`,
      passed: hasReachedEnd(state),
      detail: `You ended on the ${formatHeading(readStation(state).radialDeg)} radial.`,
    },
  ]);
}
