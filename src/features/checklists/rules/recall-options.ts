import { shuffleItems, type RandomSource } from '@/utils/random';

import { formatStep, type ChecklistStep } from './checklist-content';

const OPTION_COUNT = 4;

const OPPOSITE_RESPONSES: Readonly<Record<string, string>> = {
  ON: 'OFF',
  OFF: 'ON',
  OPEN: 'CLOSED',
  CLOSED: 'OPEN',
  RICH: 'IDLE CUTOFF',
  'IDLE CUTOFF': 'RICH',
  IDLE: 'FULL',
  UP: 'DOWN',
  DOWN: 'UP',
  LOWER: 'RAISE',
  RAISE: 'LOWER',
  LEFT: 'RIGHT',
  RIGHT: 'LEFT',
  'AS SOON AS POSSIBLE': 'AS SOON AS PRACTICAL',
  'AS SOON AS PRACTICAL': 'IMMEDIATELY',
  IMMEDIATELY: 'AS SOON AS PRACTICAL',
};

function listWithOpposite(step: ChecklistStep): ChecklistStep[] {
  const oppositeResponse = OPPOSITE_RESPONSES[step.response.toUpperCase()];
  return oppositeResponse ? [step, { action: step.action, response: oppositeResponse }] : [step];
}

/**
 * The choices for `steps[stepIndex]`: the step, then later steps, `distractorSteps` and earlier
 * steps. Each comes with its opposite and without `detail`, so neither identifies the right one.
 */
export function buildRecallOptions(
  steps: readonly ChecklistStep[],
  stepIndex: number,
  distractorSteps: readonly ChecklistStep[],
  random: RandomSource,
): string[] {
  const step = steps[stepIndex];
  if (!step) return [];
  const candidates = [
    step,
    ...shuffleItems(random, steps.slice(stepIndex + 1)),
    // Another procedure may word the same action differently, which would not be a wrong answer.
    ...shuffleItems(
      random,
      distractorSteps.filter(({ action }) => action !== step.action),
    ),
    ...shuffleItems(random, steps.slice(0, stepIndex)),
  ];
  const options = new Set(candidates.flatMap(listWithOpposite).map(formatStep));
  return shuffleItems(random, [...options].slice(0, OPTION_COUNT));
}
