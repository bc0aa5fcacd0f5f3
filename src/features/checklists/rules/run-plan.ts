import type {
  CockpitControl,
  Handbook,
  Procedure,
  ProcedureRun,
  ProcedureStep,
  Range,
} from '@/content/aircraft-schema';

import { formatStep } from './checklist-content';

/** The pseudo control whose positions are the steps that are said aloud rather than set. */
export const CALLOUT_CONTROL_ID = 'callout';

const PANEL_CONTROL_COUNT = 10;
const CALLOUT_CHOICE_COUNT = 4;

export type ControlPositions = Readonly<Record<string, string>>;

export interface RequiredInput {
  control: string;
  positions: readonly string[];
}

export interface RunPlan {
  title: string;
  isHelicopter: boolean;
  scene: ProcedureRun['scene'];
  isOverWater: boolean;
  band?: Range;
  steps: ProcedureStep[];
  controls: CockpitControl[];
  initialPositions: ControlPositions;
  /** Other procedures' callouts, offered beside this one's. */
  distractorCallouts: ProcedureStep[];
}

function isCallout(step: ProcedureStep): boolean {
  return !step.inputs && !step.hold && !step.collective;
}

/** Empty for a step that is flown with the yoke or collective. */
export function listRequiredInputs(step: ProcedureStep): readonly RequiredInput[] {
  if (isCallout(step)) return [{ control: CALLOUT_CONTROL_ID, positions: [formatStep(step)] }];
  return step.inputs ?? [];
}

function selectControls(handbook: Handbook, procedure: Procedure): CockpitControl[] {
  const ids = new Set(
    procedure.steps.flatMap((step) => step.inputs ?? []).map(({ control }) => control),
  );
  const additionalControls = [
    ...handbook.controls.filter((control) => control.isPrimary),
    ...handbook.controls,
  ];
  for (const { id } of additionalControls) {
    if (ids.size < PANEL_CONTROL_COUNT) ids.add(id);
  }
  return handbook.controls.filter(({ id }) => ids.has(id));
}

function selectDistractorCallouts(
  handbook: Handbook,
  steps: readonly ProcedureStep[],
): ProcedureStep[] {
  const actions = new Set(steps.map(({ action }) => action));
  return handbook.procedures
    .filter(({ run }) => run)
    .flatMap((procedure) => procedure.steps)
    .filter((step) => isCallout(step) && !actions.has(step.action));
}

/** The next callouts and at least one distractor, in alphabetical order so that it gives no hint. */
export function listCalloutChoices(plan: RunPlan, stepIndex: number): ProcedureStep[] {
  const upcomingCallouts = plan.steps
    .slice(stepIndex)
    .filter(isCallout)
    .slice(0, CALLOUT_CHOICE_COUNT - 1);
  const candidates = [
    ...upcomingCallouts,
    ...plan.distractorCallouts.slice(stepIndex),
    ...plan.distractorCallouts,
  ];
  return candidates
    .filter(
      (step, index) =>
        candidates.findIndex((other) => formatStep(other) === formatStep(step)) === index,
    )
    .slice(0, CALLOUT_CHOICE_COUNT)
    .sort((first, second) => (formatStep(first) < formatStep(second) ? -1 : 1));
}

export function buildRunPlan(
  handbook: Handbook,
  procedure: Procedure,
  scenarioIndex: number,
): RunPlan {
  const { run, title } = procedure;
  if (!run) throw new Error(`buildRunPlan: procedure ${procedure.id} has no run`);
  const stepNumbers = run.scenarios?.[scenarioIndex]?.stepNumbers;
  const steps = procedure.steps.filter((_, index) => stepNumbers?.includes(index + 1) ?? true);
  const controls = selectControls(handbook, procedure);
  const defaultPositions = Object.fromEntries(
    controls.map((control) => [control.id, control.initialPosition]),
  );
  return {
    title,
    isHelicopter: handbook.rotor !== undefined,
    scene: run.scene,
    isOverWater: run.isOverWater ?? false,
    band: run.band,
    steps,
    controls,
    initialPositions: { ...defaultPositions, ...run.initialPositions },
    distractorCallouts: selectDistractorCallouts(handbook, steps),
  };
}

/** The index of the step that enters autorotation, or -1 when the run starts in its glide. */
export function findEntryStepIndex({ steps }: RunPlan): number {
  const entryIndex = steps.findIndex((step) => step.collective === 'lower');
  const landingIndex = steps.findIndex((step) => step.endsFlight);
  return landingIndex >= 0 && landingIndex < entryIndex ? -1 : entryIndex;
}

export function isLanding({ steps }: RunPlan, stepIndex: number): boolean {
  return steps.slice(0, stepIndex + 1).some((step) => step.endsFlight);
}

export interface ActiveBand {
  target: Range;
  /** Spans the previous and the new target until the new one is captured. */
  tolerated: Range;
}

/** The band that applies while `plan.steps[stepIndex]` is the next step. */
export function findActiveBand(plan: RunPlan, stepIndex: number): ActiveBand | null {
  if (!plan.band || stepIndex < findEntryStepIndex(plan) || isLanding(plan, stepIndex)) return null;
  const previous = plan.steps
    .slice(0, stepIndex)
    .reduce((band, step) => step.hold ?? band, plan.band);
  const target = plan.steps[stepIndex]?.hold ?? previous;
  return {
    target,
    tolerated: [Math.min(previous[0], target[0]), Math.max(previous[1], target[1])],
  };
}

/** "Mixture · RICH", or a callout's own words. */
export function formatInput(
  { controls }: RunPlan,
  input: { control: string; position: string },
): string {
  const control = controls.find(({ id }) => id === input.control);
  return control ? formatStep({ action: control.name, response: input.position }) : input.position;
}
