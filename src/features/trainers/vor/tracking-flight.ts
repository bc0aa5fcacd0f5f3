import {
  computeAngleDifferenceDeg,
  formatHeading,
  LOCAL_ORIGIN,
  MAX_TRACKING_DEFLECTION_DOTS,
  computeVorIndication,
  movePoint,
} from '@/aviation';
import { pickInteger, pickItem, type RandomSource } from '@/utils/random';

import {
  advanceFlight,
  computeWindCorrectionDeg,
  createFlight,
  createRandomWind,
  describeDeflection,
  describeWindCorrection,
} from '@/aviation/simulated-flight';
import { readStation, type StationFlight } from '../flight/station-flight';
import { scoreFlight, type TrainerResult } from '../results';

const TRACKING_DURATION_SEC = 120;
const ESTABLISHED_DOTS = 1;
const MAX_OBS_ERROR_DEG = 2;
const MIN_DISTANCE_NM = 1;
const MAX_DISTANCE_NM = 16;
const TIMEOUT_SEC = 900;

interface TrackingProblem {
  radialDeg: number;
  direction: 'inbound' | 'outbound';
}

export interface TrackingFlight extends StationFlight {
  problem: TrackingProblem;
  /** These are measured from the time that the aircraft is established on the radial. */
  trackedSec: number;
  maxDeflectionDots: number;
  wrongCourseSec: number;
}

function getCourseDeg({ radialDeg, direction }: TrackingProblem): number {
  return direction === 'inbound' ? radialDeg + 180 : radialDeg;
}

export function createTrackingFlight(random: RandomSource): TrackingFlight {
  const problem: TrackingProblem = {
    radialDeg: pickInteger(random, 1, 36) * 10,
    direction: pickItem(random, ['inbound', 'outbound'] as const),
  };
  const isInbound = problem.direction === 'inbound';
  const offsetDeg = pickItem(random, [1, -1]) * (isInbound ? 12 : 25);
  const position = movePoint(LOCAL_ORIGIN, problem.radialDeg + offsetDeg, isInbound ? 12 : 4);
  const courseDeg = getCourseDeg(problem);
  return {
    problem,
    flight: createFlight(position, courseDeg, createRandomWind(random)),
    courseDeg: courseDeg + pickItem(random, [-50, -30, 30, 50]),
    trackedSec: 0,
    maxDeflectionDots: 0,
    wrongCourseSec: 0,
  };
}

function isCourseSet({ problem, courseDeg }: TrackingFlight): boolean {
  return Math.abs(computeAngleDifferenceDeg(courseDeg, getCourseDeg(problem))) <= MAX_OBS_ERROR_DEG;
}

export function isTrackingFinished(state: TrackingFlight): boolean {
  const { distanceNm } = readStation(state);
  const isOutOfArea = distanceNm < MIN_DISTANCE_NM || distanceNm > MAX_DISTANCE_NM;
  return (
    state.trackedSec >= TRACKING_DURATION_SEC ||
    isOutOfArea ||
    state.flight.elapsedSec > TIMEOUT_SEC
  );
}

export function advanceTrackingFlight(state: TrackingFlight, intervalSec: number): TrackingFlight {
  const nextState = { ...state, flight: advanceFlight(state.flight, intervalSec) };
  // Scored against the assigned course, so that centering the needle with the OBS gains nothing.
  const { deflectionDots } = computeVorIndication(
    readStation(nextState).radialDeg,
    getCourseDeg(state.problem),
  );
  if (state.trackedSec === 0 && Math.abs(deflectionDots) > ESTABLISHED_DOTS) return nextState;
  return {
    ...nextState,
    trackedSec: state.trackedSec + intervalSec,
    maxDeflectionDots: Math.max(state.maxDeflectionDots, Math.abs(deflectionDots)),
    wrongCourseSec: state.wrongCourseSec + (isCourseSet(state) ? 0 : intervalSec),
  };
}

export function describeTrackingTask(state: TrackingFlight): string {
  const { radialDeg, direction } = state.problem;
  if (!isCourseSet(state)) {
    return `Intercept the ${formatHeading(radialDeg)} radial and track it ${direction}. First set that course on the OBS.`;
  }
  if (state.trackedSec === 0)
    return 'Course set. Turn 30° to 45° toward the needle, and roll out as it centers.';
  return `Established. Correct for the wind and hold the needle for ${Math.ceil(TRACKING_DURATION_SEC - state.trackedSec)} more seconds.`;
}

export function scoreTrackingFlight(state: TrackingFlight): TrainerResult {
  const { problem, trackedSec, maxDeflectionDots, wrongCourseSec } = state;
  const courseDeg = getCourseDeg(problem);
  const hasIntercepted = trackedSec > 0;
  return scoreFlight([
    {
      title: 'Set the course',
      passed: hasIntercepted ? wrongCourseSec < trackedSec / 4 : isCourseSet(state),
      detail: `The ${formatHeading(problem.radialDeg)} radial ${problem.direction} is a course of ${formatHeading(courseDeg)}°.`,
    },
    {
      title: 'Intercept the radial',
      passed: hasIntercepted,
      detail: hasIntercepted
        ? 'You centered the needle.'
        : 'You never reached it. Turn toward the needle.',
    },
    {
      title: 'Track it for two minutes',
      passed:
        trackedSec >= TRACKING_DURATION_SEC && maxDeflectionDots <= MAX_TRACKING_DEFLECTION_DOTS,
      detail: `${hasIntercepted ? `${describeDeflection(maxDeflectionDots)} ` : ''}This wind needs ${describeWindCorrection(computeWindCorrectionDeg(courseDeg, state.flight.wind))}.`,
    },
  ]);
}
