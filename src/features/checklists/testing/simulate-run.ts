import type { Handbook } from '@/content/aircraft-schema';
import { loadHandbook } from '@/features/aircraft/testing/load-handbooks';

import { formatStep } from '../rules/checklist-content';
import { computeCenter } from '../rules/flight-model';
import {
  advanceFlight,
  createFlightState,
  createFlightTask,
  type FlightState,
  type FlightTask,
} from '../rules/flight-task';
import { applyControlInput, applyFlownStep, createRunState, isRunOver } from '../rules/run-grading';
import {
  buildRunPlan,
  CALLOUT_CONTROL_ID,
  listCalloutChoices,
  type RunPlan,
} from '../rules/run-plan';

const FRAME_SEC = 0.1;
const INPUT_INTERVAL_FRAMES = 20;
const MAX_FRAME_COUNT = 1500;

export function loadPlan(aircraftId: string, procedureId: string, scenarioIndex = 0) {
  const handbook = loadHandbook(aircraftId);
  const procedure = handbook.procedures.find(({ id }) => id === procedureId);
  return { handbook, plan: buildRunPlan(handbook, procedure, scenarioIndex) };
}

/** A proportional pilot, who sees the gauge but not the gusts. */
function computePilotInput(flight: FlightState, task: FlightTask) {
  if (task.collective) return task.collective === 'lower' ? -0.8 : 1;
  const band = task.hold ?? task.band;
  if (!band) return 0;
  const error = (flight.value - computeCenter(band)) / (band[1] - band[0]);
  return Math.max(-1, Math.min(1, task.model.balancedInput + error * 3));
}

function listOfferedPositions(plan: RunPlan, stepIndex: number, controlId: string) {
  if (controlId === CALLOUT_CONTROL_ID) return listCalloutChoices(plan, stepIndex).map(formatStep);
  return plan.controls.find(({ id }) => id === controlId)?.positions ?? [];
}

/** Flies a run using only the flight control and what the panel and its pickers offer. */
export function simulateRun(handbook: Handbook, plan: RunPlan, gustPhase: number) {
  let state = createRunState(plan);
  let flight = createFlightState(handbook, plan);
  for (let frame = 1; frame <= MAX_FRAME_COUNT && !isRunOver(state); frame += 1) {
    const task = createFlightTask(handbook, plan, state.stepIndex, gustPhase);
    flight = advanceFlight(
      flight,
      task,
      { position: computePilotInput(flight, task), isHeld: true },
      FRAME_SEC,
    );
    const [input] = state.steps[state.stepIndex].remainingInputs;
    if (flight.isStepFlown) {
      state = applyFlownStep(state, flight.stepIndex, flight.elapsedSec);
    } else if (input && frame % INPUT_INTERVAL_FRAMES === 0) {
      const position = listOfferedPositions(plan, state.stepIndex, input.control).find((offered) =>
        input.positions.includes(offered),
      );
      state = applyControlInput(state, {
        control: input.control,
        position,
        elapsedSec: flight.elapsedSec,
      });
    }
  }
  return { state, deviationCount: flight.monitor.deviationCount };
}
