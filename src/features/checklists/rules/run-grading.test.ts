import { loadPlan } from '../testing/simulate-run';
import {
  applyControlInput,
  applyFlownStep,
  computeReactionSec,
  createRunState,
  endRun,
  isRunOver,
  scoreRun,
} from './run-grading';

// Throttle IDLE, brakes APPLY, flaps UP, mixture CUTOFF, ignition OFF, master OFF.
const { plan: abortPlan } = loadPlan('cessna-172n', 'engine-failure-on-the-takeoff-roll');
const ABORT_INPUTS = [
  'throttle=IDLE',
  'brakes=APPLY',
  'flaps=UP',
  'mixture=CUTOFF',
  'magnetos=OFF',
  'master=OFF',
];

function applyInputs(inputs, plan = abortPlan) {
  return inputs.reduce((state, input, index) => {
    const [control, position] = input.split('=');
    return applyControlInput(state, { control, position, elapsedSec: index + 1 });
  }, createRunState(plan));
}

function applyStepNumbers(...stepNumbers) {
  return applyInputs(stepNumbers.map((stepNumber) => ABORT_INPUTS[stepNumber - 1]));
}

function listMistakes(state) {
  return state.steps.flatMap(({ status }, index) =>
    status === 'correct' ? [] : [`${index + 1} ${status}`],
  );
}

it('passes a run with every step in order', () => {
  expect(scoreRun(applyInputs(ABORT_INPUTS), 0)).toEqual({
    correctCount: 6,
    scorePercent: 100,
    passed: true,
  });
});

it('marks a skipped step once and goes on', () => {
  const state = applyStepNumbers(1, 2, 4, 5, 6);
  expect(listMistakes(state)).toEqual(['3 skipped']);
  expect(isRunOver(state)).toBe(true);
});

it('marks only the gap when two steps are skipped', () => {
  expect(listMistakes(applyStepNumbers(1, 4, 5, 6))).toEqual(['2 skipped', '3 skipped']);
});

it('counts two swapped steps as one mistake', () => {
  expect(listMistakes(applyStepNumbers(1, 2, 4, 3, 5, 6))).toEqual(['3 outOfOrder']);
});

it('marks only the step that was done far too early', () => {
  const state = applyStepNumbers(6, 1, 2, 3, 4, 5);
  expect(listMistakes(state)).toEqual(['6 outOfOrder']);
  expect(isRunOver(state)).toBe(true);
});

it('keeps the mark of a wrong position after it is corrected', () => {
  expect(listMistakes(applyInputs(['throttle=FULL', ...ABORT_INPUTS]))).toEqual([
    '1 wrongPosition',
  ]);
});

it('does not also mark a wrong position as skipped', () => {
  expect(listMistakes(applyInputs(['throttle=FULL', ...ABORT_INPUTS.slice(1)]))).toEqual([
    '1 wrongPosition',
  ]);
});

it('fails a run with an input that is not on the checklist', () => {
  expect(scoreRun(applyInputs(['carbHeat=ON', ...ABORT_INPUTS]), 0).passed).toBe(false);
});

it('ignores a control that is set to where it already is', () => {
  expect(applyInputs(['carbHeat=OFF']).unexpectedInputs).toEqual([]);
});

it('fails a correct run with a deviation', () => {
  expect(scoreRun(applyInputs(ABORT_INPUTS), 2)).toMatchObject({ scorePercent: 75, passed: false });
});

it('marks the open steps as skipped when the pilot ends the run', () => {
  expect(listMistakes(endRun(applyStepNumbers(1, 2, 3, 4)))).toEqual(['5 skipped', '6 skipped']);
});

it('accepts the two switches of one step in either order', () => {
  const { plan } = loadPlan('robinson-r44', 'electrical-fire-in-flight');
  expect(applyInputs(['alternator=OFF', 'battery=OFF'], plan).steps[0].status).toBe('correct');
});

it('ignores a flown step that is no longer the next one', () => {
  const state = applyStepNumbers(1);
  expect(applyFlownStep(state, 0, 5)).toBe(state);
});

it('measures the reaction to the first correct step', () => {
  expect(computeReactionSec(abortPlan, applyInputs(['carbHeat=ON', 'throttle=IDLE']))).toBe(2);
});

it('does not take holding the speed for a reaction', () => {
  const { plan } = loadPlan('cessna-172n', 'engine-failure-in-flight');
  expect(computeReactionSec(plan, applyFlownStep(createRunState(plan), 0, 0.5))).toBeUndefined();
});
