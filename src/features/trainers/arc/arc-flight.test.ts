import { selectHeading } from '@/aviation/simulated-flight';
import { createSeededRandom } from '@/utils/random';

import { readStation } from '../flight/station-flight';
import { advanceArcFlight, createArcFlight, isArcFinished, scoreArcFlight } from './arc-flight';

function flyArc(state, { leadNm = 0.5, twistsObs = true } = {}) {
  const { radiusNm, sign } = state.problem;
  const { distanceNm, radialDeg } = readStation(state);
  if (state.turnDistanceNm === undefined && distanceNm > radiusNm + leadNm) return state;
  return {
    ...state,
    courseDeg: twistsObs ? Math.round(radialDeg / 10) * 10 + 180 : state.courseDeg,
    flight: selectHeading(state.flight, radialDeg + sign * (90 + 20 * (distanceNm - radiusNm))),
  };
}

function listFailures(seed, applyControls) {
  let state = createArcFlight(createSeededRandom(seed));
  while (!isArcFinished(state)) state = advanceArcFlight(applyControls(state), 1);
  return scoreArcFlight(state)
    .checks.filter(({ passed }) => !passed)
    .map(({ title }) => title);
}

it.each(['a', 'b', 'c', 'd', 'e'])('passes the handbook technique on problem %s', (seed) => {
  expect(listFailures(seed, flyArc)).toEqual([]);
});

it('fails a turn that starts on the arc', () => {
  expect(listFailures('a', (state) => flyArc(state, { leadNm: 0 }))).toEqual(['Lead the turn']);
});

it('fails an OBS that is never twisted', () => {
  expect(listFailures('a', (state) => flyArc(state, { twistsObs: false }))).toEqual([
    'Keep twisting',
  ]);
});

it('fails a flight straight through the arc', () => {
  expect(listFailures('a', (state) => state)).toContain('Stay within 1 NM');
});
