import type { Handbook, ProcedureStep, Range } from '@/content/aircraft-schema';

import {
  advanceBandMonitor,
  INITIAL_BAND_MONITOR,
  isInRange,
  type BandMonitor,
} from './band-monitor';
import {
  advanceValue,
  AUTOROTATION_COLLECTIVE,
  computeCenter,
  createAirspeedModel,
  createRotorModel,
  createSteadyModel,
  CRUISE_COLLECTIVE,
  type FlightModel,
} from './flight-model';
import { findActiveBand, findEntryStepIndex, isLanding, type RunPlan } from './run-plan';

const CAPTURE_DURATION_SEC = 0.5;
const COLLECTIVE_STEP_TRAVEL = 0.25;
const COLLECTIVE_STOP = 0.9;

/** What the pilot has to fly while `stepIndex` is the next step. Plain data, for the UI thread. */
export interface FlightTask {
  stepIndex: number;
  model: FlightModel;
  band: Range | null;
  hold: Range | null;
  collective: ProcedureStep['collective'] | null;
  isLanding: boolean;
}

export interface FlightState {
  elapsedSec: number;
  /** Airspeed in an airplane, rotor speed in a helicopter. */
  value: number;
  monitor: BandMonitor;
  stepIndex: number;
  inputAtStepStart: number;
  capturedSec: number;
  isStepFlown: boolean;
}

export interface FlightInput {
  position: number;
  isHeld: boolean;
}

export function createFlightTask(
  handbook: Handbook,
  plan: RunPlan,
  stepIndex: number,
  gustPhase: number,
): FlightTask {
  const activeBand = findActiveBand(plan, stepIndex);
  const step = plan.steps[stepIndex];
  let model = createSteadyModel(handbook.rotor?.governed ?? 0, gustPhase);
  if (plan.band && activeBand) {
    model = plan.isHelicopter
      ? createRotorModel(plan.band, activeBand.target, gustPhase)
      : createAirspeedModel(plan.band, gustPhase);
  }
  return {
    stepIndex,
    model,
    band: activeBand?.tolerated ?? null,
    hold: step?.hold ?? null,
    collective: step?.collective ?? null,
    isLanding: isLanding(plan, stepIndex),
  };
}

export function computeInitialInput(plan: RunPlan): number {
  if (!plan.isHelicopter) return 0;
  if (plan.scene === 'ground') return -1;
  return plan.band && findEntryStepIndex(plan) < 0 ? AUTOROTATION_COLLECTIVE : CRUISE_COLLECTIVE;
}

export function createFlightState(handbook: Handbook, plan: RunPlan): FlightState {
  return {
    elapsedSec: 0,
    value: handbook.rotor?.governed ?? (plan.band ? computeCenter(plan.band) : 0),
    monitor: INITIAL_BAND_MONITOR,
    stepIndex: 0,
    inputAtStepStart: computeInitialInput(plan),
    capturedSec: 0,
    isStepFlown: false,
  };
}

function isCollectiveMoved(task: FlightTask, startPosition: number, position: number): boolean {
  'worklet';
  if (task.collective === 'lower') {
    return position <= Math.max(startPosition - COLLECTIVE_STEP_TRAVEL, AUTOROTATION_COLLECTIVE);
  }
  return (
    task.collective === 'raise' &&
    position >= Math.min(startPosition + COLLECTIVE_STEP_TRAVEL, COLLECTIVE_STOP)
  );
}

/** Advances one frame. A flown step counts only with a hand on the control. */
export function advanceFlight(
  state: FlightState,
  task: FlightTask,
  input: FlightInput,
  deltaSec: number,
): FlightState {
  'worklet';
  const isNewStep = task.stepIndex !== state.stepIndex;
  const inputAtStepStart = isNewStep ? input.position : state.inputAtStepStart;
  const value = advanceValue(task.model, state.value, input.position, state.elapsedSec, deltaSec);
  const isCapturing =
    !isNewStep && input.isHeld && task.hold !== null && isInRange(value, task.hold);
  const capturedSec = isCapturing ? state.capturedSec + deltaSec : 0;
  const isFlownThisFrame =
    capturedSec >= CAPTURE_DURATION_SEC ||
    (input.isHeld && isCollectiveMoved(task, inputAtStepStart, input.position));
  return {
    elapsedSec: state.elapsedSec + deltaSec,
    value,
    monitor: advanceBandMonitor(state.monitor, value, task.band, deltaSec),
    stepIndex: task.stepIndex,
    inputAtStepStart,
    capturedSec,
    isStepFlown: !isNewStep && (state.isStepFlown || isFlownThisFrame),
  };
}
