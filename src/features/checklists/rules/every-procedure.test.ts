import { AIRCRAFT_IDS, loadHandbook } from '@/features/aircraft/testing/load-handbooks';

import { simulateRun } from '../testing/simulate-run';
import { formatStep } from './checklist-content';
import {
  advanceFlight,
  computeInitialInput,
  createFlightState,
  createFlightTask,
} from './flight-task';
import { isFreeProcedure } from './free-procedures';
import { isTypedStepCorrect } from './grade-typed-step';
import { scoreRun } from './run-grading';
import { buildRunPlan, findEntryStepIndex } from './run-plan';

const GUST_PHASES = [0, 1.5, 3, 4.5];
const OPPOSITES = {
  ON: 'OFF',
  OFF: 'ON',
  OPEN: 'CLOSED',
  CLOSED: 'OPEN',
  RICH: 'CUTOFF',
  CUTOFF: 'RICH',
  UP: 'DOWN',
  DOWN: 'UP',
  LOWER: 'RAISE',
  RAISE: 'LOWER',
  LEFT: 'RIGHT',
  RIGHT: 'LEFT',
  POSSIBLE: 'PRACTICAL',
  PRACTICAL: 'POSSIBLE',
};

it('compiles 19 aircraft', () => {
  expect(AIRCRAFT_IDS).toHaveLength(19);
});

describe.each(AIRCRAFT_IDS)('%s', (aircraftId) => {
  const handbook = loadHandbook(aircraftId);
  const steps = handbook.procedures.flatMap((procedure) => procedure.steps);
  const plans = handbook.procedures
    .filter(({ run }) => run)
    .flatMap((procedure) =>
      (procedure.run.scenarios ?? [null]).map((_, index) =>
        buildRunPlan(handbook, procedure, index),
      ),
    );

  it('completes every run without a mistake through the cockpit controls', () => {
    const failedPlans = plans.filter((plan) =>
      GUST_PHASES.some((gustPhase) => {
        const { state, deviationCount } = simulateRun(handbook, plan, gustPhase);
        return !scoreRun(state, deviationCount).passed;
      }),
    );
    expect(failedPlans.map(({ title }) => title)).toEqual([]);
  });

  it('logs a deviation within 30 s of flying any band hands-off', () => {
    const stablePlans = plans.filter(
      (plan) =>
        plan.band &&
        GUST_PHASES.some((gustPhase) => {
          const task = createFlightTask(
            handbook,
            plan,
            Math.max(0, findEntryStepIndex(plan)),
            gustPhase,
          );
          const input = { position: computeInitialInput(plan), isHeld: false };
          let flight = createFlightState(handbook, plan);
          while (flight.elapsedSec < 30) flight = advanceFlight(flight, task, input, 0.1);
          return flight.monitor.deviationCount === 0;
        }),
    );
    expect(stablePlans.map(({ title }) => title)).toEqual([]);
  });

  it('fits every panel in two rows of six', () => {
    expect(Math.max(...plans.map(({ controls }) => controls.length))).toBeLessThanOrEqual(12);
  });

  it('has a free procedure to run', () => {
    expect(
      handbook.procedures.some((procedure) => procedure.run && isFreeProcedure(procedure)),
    ).toBe(true);
  });

  it('accepts every step typed as it is printed', () => {
    const rejectedSteps = steps.filter(
      (step) =>
        !isTypedStepCorrect(`${formatStep(step)} ${step.detail ?? ''}`, step) ||
        !isTypedStepCorrect(formatStep(step), step),
    );
    expect(rejectedSteps).toEqual([]);
  });

  it('rejects every step typed with an opposite or another number', () => {
    const acceptedSteps = steps.filter((step) => {
      const wrongResponses = [
        step.response.replace(/[A-Z]+/g, (word) => OPPOSITES[word] ?? word),
        step.response.replace(/\d+/, (digits) => String(Number(digits) + 5)),
      ];
      return wrongResponses.some(
        (response) =>
          response !== step.response && isTypedStepCorrect(`${step.action} ${response}`, step),
      );
    });
    expect(acceptedSteps).toEqual([]);
  });
});
