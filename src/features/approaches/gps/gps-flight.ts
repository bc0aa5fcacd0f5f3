import {
  computeAngleDifferenceDeg,
  computeCourseOffset,
  computeGpsDeflectionDots,
  computeGpsFullScaleNm,
  computeRangeNm,
  convertToRadians,
  LOCAL_ORIGIN,
  type Wind,
} from '@/aviation';
import { advanceFlight, createFlight, moveToward, type Flight } from '@/aviation/simulated-flight';

import type { RouteLeg } from '../route/build-route';
import { isHold } from '../route/join-legs';
import { getSegment, type GpsPlan, type TrackSegment } from './gps-plan';

const VERTICAL_SPEED_FT_PER_SEC = 1000 / 60;
/** A standard-rate turn at the trainer's airspeed. */
const TURN_RADIUS_NM = 0.53;
const MAX_ANTICIPATED_TURN_DEG = 120;
/** The needle is not scored this near a leg's start, where the turn is still under way. */
const TURN_ALLOWANCE_NM = 1;
const MAX_TRACK_ERROR_NM = 3;

/** The lowest altitude on a leg and the last one, which is where its fix was crossed. */
export interface LegRecord {
  routeLeg: RouteLeg;
  lowestAltitudeFt: number;
  lastAltitudeFt: number;
}

export interface GpsFlight {
  plan: GpsPlan;
  flight: Flight;
  altitudeFt: number;
  selectedAltitudeFt: number;
  segmentIndex: number;
  legRecords: LegRecord[];
  maxDeflectionDots: { initial: number; final: number };
}

interface GpsGuidance {
  segment: TrackSegment;
  alongTrackNm: number;
  crossTrackNm: number;
  distanceToFixNm: number;
  fullScaleNm: number;
  deflectionDots: number;
}

export function createGpsFlight(plan: GpsPlan, wind: Wind, variationDeg: number): GpsFlight {
  const { start, courseDeg, routeLeg } = getSegment(plan, 0);
  // The heading knob moves in fives, so it starts on a multiple of five, magnetic.
  const headingDeg = Math.round((courseDeg - variationDeg) / 5) * 5 + variationDeg;
  const altitudeFt = Math.ceil(routeLeg.startAltitudeFt / 100) * 100;
  return {
    plan,
    flight: createFlight(start, headingDeg, wind),
    altitudeFt,
    selectedAltitudeFt: altitudeFt,
    segmentIndex: 0,
    legRecords: [],
    maxDeflectionDots: { initial: 0, final: 0 },
  };
}

export function readGuidance({ plan, flight, segmentIndex }: GpsFlight): GpsGuidance {
  const segment = getSegment(plan, segmentIndex);
  const offset = computeCourseOffset(flight.position, segment.start, segment.courseDeg);
  const flownNm = segment.startDistanceNm + offset.alongTrackNm;
  const fullScaleNm = computeGpsFullScaleNm({
    distanceToAirportNm: computeRangeNm(LOCAL_ORIGIN, flight.position),
    distanceToFinalFixNm: plan.finalFixDistanceNm - flownNm,
  });
  return {
    ...offset,
    segment,
    distanceToFixNm: segment.routeLeg.endDistanceNm - flownNm,
    fullScaleNm,
    deflectionDots: computeGpsDeflectionDots(offset.crossTrackNm, fullScaleNm),
  };
}

export function hasReachedMissedApproachPoint(state: GpsFlight): boolean {
  return (
    state.segmentIndex === state.plan.segments.length - 1 &&
    readGuidance(state).distanceToFixNm <= 0
  );
}

export function isGpsFlightFinished(state: GpsFlight): boolean {
  const { crossTrackNm, alongTrackNm } = readGuidance(state);
  return (
    hasReachedMissedApproachPoint(state) ||
    Math.max(Math.abs(crossTrackNm), -alongTrackNm) > MAX_TRACK_ERROR_NM
  );
}

/** A fly-by waypoint sequences early, at the point where a standard-rate turn should begin. */
function sequenceSegments(state: GpsFlight): GpsFlight {
  const nextSegment = state.plan.segments[state.segmentIndex + 1];
  if (!nextSegment) return state;
  const { segment, alongTrackNm } = readGuidance(state);
  const turnDeg = Math.abs(computeAngleDifferenceDeg(segment.courseDeg, nextSegment.courseDeg));
  const anticipationNm =
    TURN_RADIUS_NM * Math.tan(convertToRadians(Math.min(turnDeg, MAX_ANTICIPATED_TURN_DEG) / 2));
  if (alongTrackNm < segment.lengthNm - anticipationNm) return state;
  return sequenceSegments({ ...state, segmentIndex: state.segmentIndex + 1 });
}

function recordAltitude({ legRecords, altitudeFt }: GpsFlight, routeLeg: RouteLeg): LegRecord[] {
  const record = legRecords.find((candidate) => candidate.routeLeg === routeLeg);
  const lowestAltitudeFt = Math.min(record?.lowestAltitudeFt ?? altitudeFt, altitudeFt);
  return [
    ...legRecords.filter((candidate) => candidate !== record),
    { routeLeg, lowestAltitudeFt, lastAltitudeFt: altitudeFt },
  ];
}

function recordDeflection(state: GpsFlight, guidance: GpsGuidance): GpsFlight['maxDeflectionDots'] {
  const { routeLeg } = guidance.segment;
  const flownOnLegNm = routeLeg.endDistanceNm - routeLeg.startDistanceNm - guidance.distanceToFixNm;
  if (isHold(routeLeg.leg) || flownOnLegNm < TURN_ALLOWANCE_NM) return state.maxDeflectionDots;
  const key = routeLeg.segment === 'final' ? 'final' : 'initial';
  return {
    ...state.maxDeflectionDots,
    [key]: Math.max(state.maxDeflectionDots[key], Math.abs(guidance.deflectionDots)),
  };
}

export function advanceGpsFlight(state: GpsFlight, intervalSec: number): GpsFlight {
  const movedState = sequenceSegments({
    ...state,
    flight: advanceFlight(state.flight, intervalSec),
    altitudeFt: moveToward(
      state.altitudeFt,
      state.selectedAltitudeFt,
      VERTICAL_SPEED_FT_PER_SEC * intervalSec,
    ),
  });
  const guidance = readGuidance(movedState);
  return {
    ...movedState,
    legRecords: recordAltitude(movedState, guidance.segment.routeLeg),
    maxDeflectionDots: recordDeflection(movedState, guidance),
  };
}
