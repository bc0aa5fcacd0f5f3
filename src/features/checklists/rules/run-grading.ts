import {
  CALLOUT_CONTROL_ID,
  listRequiredInputs,
  type ControlPositions,
  type RequiredInput,
  type RunPlan,
} from './run-plan';

export type StepStatus = 'pending' | 'correct' | 'skipped' | 'outOfOrder' | 'wrongPosition';

export interface ControlInput {
  control: string;
  position: string;
  elapsedSec: number;
}

interface StepProgress {
  status: StepStatus;
  remainingInputs: readonly RequiredInput[];
  completedSec?: number;
}

export interface RunState {
  /** The next step; equal to the step count once the run is over. */
  stepIndex: number;
  steps: readonly StepProgress[];
  positions: ControlPositions;
  /** Inputs that belong to no step. */
  unexpectedInputs: readonly ControlInput[];
  /** What the last input did, for the banner and haptics. */
  feedback: { status: StepStatus | 'unexpected'; stepIndex: number } | null;
}

export function createRunState(plan: RunPlan): RunState {
  return {
    stepIndex: 0,
    steps: plan.steps.map((step) => ({
      status: 'pending',
      remainingInputs: listRequiredInputs(step),
    })),
    positions: plan.initialPositions,
    unexpectedInputs: [],
    feedback: null,
  };
}

export function isRunOver(state: RunState): boolean {
  return state.stepIndex >= state.steps.length;
}

/** A step's controls may be set in any order, but one control's positions only in sequence. */
function findNextInput(step: StepProgress | undefined, control: string): RequiredInput | undefined {
  return step?.remainingInputs.find((input) => input.control === control);
}

function acceptsInput(step: StepProgress, { control, position }: ControlInput): boolean {
  return findNextInput(step, control)?.positions.includes(position) ?? false;
}

function updateStep(state: RunState, stepIndex: number, changes: Partial<StepProgress>): RunState {
  const steps = state.steps.map((step, index) =>
    index === stepIndex ? { ...step, ...changes } : step,
  );
  return { ...state, steps };
}

function setStatus(state: RunState, stepIndex: number, status: StepStatus): RunState {
  return { ...updateStep(state, stepIndex, { status }), feedback: { status, stepIndex } };
}

function completeCurrentStep(state: RunState, completedSec: number): RunState {
  const { stepIndex } = state;
  const status = state.steps[stepIndex]?.status;
  const completed = updateStep(state, stepIndex, { completedSec });
  const graded = status === 'pending' ? setStatus(completed, stepIndex, 'correct') : completed;
  const nextIndex = graded.steps.findIndex(
    (step, index) => index > stepIndex && step.completedSec === undefined,
  );
  return { ...graded, stepIndex: nextIndex < 0 ? state.steps.length : nextIndex };
}

function consumeInput(state: RunState, stepIndex: number, input: ControlInput): RunState {
  const step = state.steps[stepIndex];
  const consumed = findNextInput(step, input.control);
  const remainingInputs = step?.remainingInputs.filter((other) => other !== consumed) ?? [];
  const next = updateStep(state, stepIndex, { remainingInputs });
  if (remainingInputs.length > 0) return next;
  if (stepIndex === state.stepIndex) return completeCurrentStep(next, input.elapsedSec);
  return updateStep(next, stepIndex, { completedSec: input.elapsedSec });
}

/** Makes `stepIndex` the next step. Each step passed over is marked once. */
function skipToStep(state: RunState, stepIndex: number): RunState {
  const steps = state.steps.map((step, index): StepProgress =>
    index >= state.stepIndex && index < stepIndex && step.status === 'pending'
      ? { ...step, status: 'skipped' }
      : step,
  );
  return { ...state, steps, stepIndex };
}

function applyLaterInput(state: RunState, laterIndex: number, input: ControlInput): RunState {
  const previousStatus = state.steps[laterIndex - 1]?.status;
  const followsLastInput =
    previousStatus === 'outOfOrder' && state.feedback?.stepIndex === laterIndex - 1;
  if (laterIndex > state.stepIndex + 1 && !followsLastInput) {
    // One action from further down is an isolated error, so the steps before it stay open.
    return consumeInput(setStatus(state, laterIndex, 'outOfOrder'), laterIndex, input);
  }
  // Two steps in sequence show that the pilot has moved on: the mistake is the gap before them.
  const regraded = followsLastInput
    ? updateStep(state, laterIndex - 1, { status: 'correct' })
    : state;
  const next = consumeInput(skipToStep(regraded, laterIndex), laterIndex, input);
  const isNewlySkipped = state.steps[state.stepIndex]?.status === 'pending';
  return isNewlySkipped
    ? { ...next, feedback: { status: 'skipped', stepIndex: state.stepIndex } }
    : next;
}

export function applyControlInput(previous: RunState, input: ControlInput): RunState {
  const { stepIndex, steps, positions } = previous;
  const currentStep = steps[stepIndex];
  if (!currentStep) return previous;
  const isCalloutInput = input.control === CALLOUT_CONTROL_ID;
  const state = isCalloutInput
    ? previous
    : { ...previous, positions: { ...positions, [input.control]: input.position } };

  if (acceptsInput(currentStep, input)) return consumeInput(state, stepIndex, input);
  if (!isCalloutInput && findNextInput(currentStep, input.control)) {
    return setStatus(state, stepIndex, 'wrongPosition');
  }

  const matchingIndexes = steps.flatMap((step, index) =>
    acceptsInput(step, input) ? [index] : [],
  );
  const nextMatchIndex = matchingIndexes.find((index) => index > stepIndex);
  const missedIndex = matchingIndexes.find((index) => index < stepIndex);
  if (missedIndex !== undefined && nextMatchIndex !== stepIndex + 1) {
    return consumeInput(setStatus(state, missedIndex, 'outOfOrder'), missedIndex, input);
  }
  if (nextMatchIndex !== undefined) return applyLaterInput(state, nextMatchIndex, input);

  // Confirming where a control already is changes nothing in the aircraft.
  if (positions[input.control] === input.position) return state;
  return {
    ...state,
    unexpectedInputs: [...state.unexpectedInputs, input],
    feedback: { status: 'unexpected', stepIndex },
  };
}

/** The flight model reports late by a frame, so a report for a step that has passed is ignored. */
export function applyFlownStep(state: RunState, stepIndex: number, elapsedSec: number): RunState {
  return stepIndex === state.stepIndex ? completeCurrentStep(state, elapsedSec) : state;
}

export function endRun(state: RunState): RunState {
  return skipToStep(state, state.steps.length);
}

export interface RunScore {
  correctCount: number;
  scorePercent: number;
  passed: boolean;
}

/** Each unexpected input and each deviation weighs as much as one wrong step. */
export function scoreRun(state: RunState, deviationCount: number): RunScore {
  const correctCount = state.steps.filter(({ status }) => status === 'correct').length;
  const itemCount = state.steps.length + state.unexpectedInputs.length + deviationCount;
  return {
    correctCount,
    scorePercent: Math.round((100 * correctCount) / itemCount),
    passed: correctCount === itemCount,
  };
}

/**
 * The time to the first correct action, rounded to 0.1 s. A `hold` step is no action: a hand that
 * was already on the flight control completes it.
 */
export function computeReactionSec(plan: RunPlan, { steps }: RunState): number | undefined {
  const firstAction = steps.find(
    ({ status }, index) => status === 'correct' && !plan.steps[index]?.hold,
  );
  const completedSec = firstAction?.completedSec;
  return completedSec === undefined ? undefined : Math.round(completedSec * 10) / 10;
}
