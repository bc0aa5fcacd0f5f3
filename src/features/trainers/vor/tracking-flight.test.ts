import { computeWindCorrectionDeg, selectHeading } from '@/aviation/simulated-flight';
import { createSeededRandom } from '@/utils/random';

import { readStation } from '../flight/station-flight';
import {
  advanceTrackingFlight,
  createTrackingFlight,
  isTrackingFinished,
  scoreTrackingFlight,
} from './tracking-flight';

function followNeedle(state) {
  const courseDeg = state.problem.radialDeg + (state.problem.direction === 'inbound' ? 180 : 0);
  const trackDeg = courseDeg + 8 * readStation({ ...state, courseDeg }).deflectionDots;
  const headingDeg = trackDeg + computeWindCorrectionDeg(trackDeg, state.flight.wind);
  return { ...state, courseDeg, flight: selectHeading(state.flight, headingDeg) };
}

function scoreSession(seed, applyControls) {
  let state = createTrackingFlight(createSeededRandom(seed));
  while (!isTrackingFinished(state)) state = advanceTrackingFlight(applyControls(state), 1);
  return scoreTrackingFlight(state);
}

it.each(['a', 'b', 'c', 'd', 'e', 'f'])(
  'passes an intercept toward the needle on problem %s',
  (seed) => {
    expect(scoreSession(seed, followNeedle).passed).toBe(true);
  },
);

it('fails a flight that centers the needle with the OBS instead of turning', () => {
  expect(
    scoreSession('a', (state) => ({ ...state, courseDeg: readStation(state).radialDeg })).passed,
  ).toBe(false);
});
