import { computeWindCorrectionDeg, selectHeading } from '@/aviation/simulated-flight';
import { createAirportData } from '@/testing/airport-fixture';

import { buildRoute } from '../route/build-route';
import { listGpsChecks } from './gps-checks';
import { advanceGpsFlight, createGpsFlight, isGpsFlightFinished, readGuidance } from './gps-flight';
import { createGpsPlan } from './gps-plan';

const data = createAirportData();
const plan = createGpsPlan(buildRoute(data, data.approaches[0], 'WP1'));
const wind = { windDirectionDeg: 20, windSpeedKt: 12 };

function followNeedle(state) {
  const { segment, crossTrackNm } = readGuidance(state);
  const courseDeg = segment.courseDeg - Math.max(-30, Math.min(30, crossTrackNm * 60));
  return {
    ...state,
    flight: selectHeading(state.flight, courseDeg + computeWindCorrectionDeg(courseDeg, wind)),
    selectedAltitudeFt: segment.routeLeg.leg.minAltitudeFt ?? 1500,
  };
}

function flyApproach(applyControls) {
  const states = [createGpsFlight(plan, wind, 0)];
  while (!isGpsFlightFinished(states.at(-1)))
    states.push(advanceGpsFlight(applyControls(states.at(-1)), 1));
  return states;
}

function listFailures(applyControls) {
  return listGpsChecks(flyApproach(applyControls).at(-1))
    .filter(({ passed }) => !passed)
    .map(({ title }) => title);
}

it('passes a flight that follows the needle and the step-downs', () => {
  expect(listFailures(followNeedle)).toEqual([]);
});

it('sequences the waypoints in order', () => {
  const idents = flyApproach(followNeedle).map(
    (state) => readGuidance(state).segment.routeLeg.leg.fix.ident,
  );
  expect([...new Set(idents)]).toEqual(['WP3', 'WP4', 'RW09L']);
});

it('tightens the CDI from 1 NM to 0.3 NM', () => {
  const scales = flyApproach(followNeedle).map((state) => readGuidance(state).fullScaleNm);
  expect([scales[0], scales.at(-1)]).toEqual([1, 0.3]);
});

it('fails each fix that is crossed below its altitude', () => {
  expect(listFailures((state) => ({ ...followNeedle(state), selectedAltitudeFt: 2000 }))).toEqual([
    'WP3 at or above 3,700 ft',
    'WP4 at or above 2,700 ft',
  ]);
});

it('ends a flight that never turns', () => {
  expect(listFailures((state) => state)).toContain('Reach the missed approach point');
});
