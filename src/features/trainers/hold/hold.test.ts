import {
  computeCourseOffset,
  computeRangeNm,
  getHoldEntry,
  getTurnSign,
  LOCAL_ORIGIN,
} from '@/aviation';
import { createSeededRandom } from '@/utils/random';

import { advanceHoldFlight, createHoldFlight } from './hold-flight';
import { createHoldProblems, formatClearance, gradeHoldEntry } from './hold-problem';

const problem = { inboundCourseDeg: 90, headingDeg: 267, turnDirection: 'right', altitudeFt: 4000 };
const flights = Array.from({ length: 60 }, (_, seed) =>
  createHoldProblems(createSeededRandom(`hold ${seed}`)),
)
  .flat()
  .map((generated) =>
    advanceHoldFlight({ ...createHoldFlight(generated), entry: getHoldEntry(generated) }, 900),
  );

it('words the clearance by the side and radial of the hold', () => {
  expect(formatClearance({ ...problem, turnDirection: 'left' })).toMatch(
    /^Hold west of the VOR on the 270 radial, left turns, maintain 4,000/,
  );
});

it.each([
  ['teardrop', true],
  ['parallel', true],
  ['direct', false],
])('grades %s 3 degrees from the reciprocal as %s', (answer, expected) => {
  expect(gradeHoldEntry(problem, answer).passed).toBe(expected);
});

it('ends every generated flight over the fix, whatever the wind', () => {
  const missedFlights = flights.filter(
    ({ phase, flight }) =>
      phase !== 'finished' || computeRangeNm(LOCAL_ORIGIN, flight.position) > 0.15,
  );
  expect(missedFlights.map((state) => state.problem)).toEqual([]);
});

it('flies the last circuit on the holding side', () => {
  for (const {
    problem: { inboundCourseDeg, turnDirection },
    flight,
  } of flights) {
    const offsetsNm = flight.trail
      .slice(-60)
      .map(
        (point) =>
          getTurnSign(turnDirection) *
          computeCourseOffset(point, LOCAL_ORIGIN, inboundCourseDeg).crossTrackNm,
      );
    expect(Math.max(...offsetsNm)).toBeGreaterThan(0.7);
    expect(Math.min(...offsetsNm)).toBeGreaterThan(-0.3);
  }
});
