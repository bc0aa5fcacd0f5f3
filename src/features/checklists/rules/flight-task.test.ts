import { loadPlan } from '../testing/simulate-run';
import { advanceBandMonitor, INITIAL_BAND_MONITOR } from './band-monitor';
import { advanceFlight, createFlightState, createFlightTask } from './flight-task';
import { findActiveBand } from './run-plan';

const glide = loadPlan('cessna-172s', 'engine-failure-in-flight');
const autorotation = loadPlan('robinson-r44', 'power-failure-above-500-ft-agl');

function simulateFlight({ handbook, plan }, input, durationSec, frameSec = 1 / 64) {
  const task = createFlightTask(handbook, plan, 0, 0);
  let flight = createFlightState(handbook, plan);
  while (flight.elapsedSec < durationSec) flight = advanceFlight(flight, task, input, frameSec);
  return flight;
}

function countDeviations(valuesPerSecond) {
  return valuesPerSecond.reduce(
    (monitor, value) => advanceBandMonitor(monitor, value, [63, 73], 1),
    INITIAL_BAND_MONITOR,
  ).deviationCount;
}

describe('deviations', () => {
  it.each([
    ['none for exactly 3 s outside', [80, 80, 80, 68], 0],
    ['one for 4 s outside', [80, 80, 80, 80], 1],
    ['one for a long excursion', Array(20).fill(50), 1],
    ['none for two short excursions', [80, 80, 68, 80, 80], 0],
    ['two for two long excursions', [80, 80, 80, 80, 68, 50, 50, 50, 50], 2],
    ['none on the edge of the band', Array(10).fill(73), 0],
  ])('logs %s', (_, valuesPerSecond, expectedCount) => {
    expect(countDeviations(valuesPerSecond)).toBe(expectedCount);
  });
});

describe('bands', () => {
  it.each([
    ['best glide', 'cessna-172s', 'wing-fire', [63, 73]],
    ["the procedure's own speed", 'cessna-172s', 'engine-fire-in-flight', [95, 105]],
    ['Vyse in a twin', 'diamond-da42', 'engine-fire-in-flight', [77, 87]],
    ['5 kt as 6 MPH', 'piper-pa28-180', 'power-off-landing', [76, 88]],
    ["the handbook's rotor range", 'robinson-r22', 'power-failure-above-500-ft-agl', [97, 110]],
    ['no band on the ground', 'cessna-152', 'engine-fire-during-start', undefined],
  ])('uses %s', (_, aircraftId, procedureId, expectedBand) => {
    expect(findActiveBand(loadPlan(aircraftId, procedureId).plan, 0)?.target).toEqual(expectedBand);
  });

  it('tolerates both speeds while the pilot changes from one to the other', () => {
    expect(findActiveBand(loadPlan('cessna-162', 'precautionary-landing').plan, 6)).toEqual({
      target: [55, 65],
      tolerated: [55, 75],
    });
  });

  it('ends the rotor band at the flare', () => {
    expect(findActiveBand(autorotation.plan, 6)).toBeNull();
  });
});

describe('flight model', () => {
  it('slows the airplane when the yoke is pulled', () => {
    expect(simulateFlight(glide, { position: 1, isHeld: true }, 3).value).toBeLessThan(63);
  });

  it('lags behind the yoke', () => {
    expect(simulateFlight(glide, { position: 1, isHeld: true }, 0.25).value).toBeGreaterThan(63);
  });

  it('flies the same at any frame rate', () => {
    const input = { position: 0, isHeld: false };
    expect(simulateFlight(glide, input, 4, 1 / 16).value).toBeCloseTo(
      simulateFlight(glide, input, 4, 1 / 128).value,
      0,
    );
  });

  it('does not credit the speed step to a pilot with no hand on the yoke', () => {
    expect(simulateFlight(glide, { position: 0, isHeld: false }, 2).isStepFlown).toBe(false);
  });

  it('lets the rotor decay until the collective is lowered', () => {
    expect(simulateFlight(autorotation, { position: 0.35, isHeld: false }, 3).value).toBeLessThan(
      97,
    );
  });
});
