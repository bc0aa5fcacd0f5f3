import { computeDestination, computeRangeNm } from '@/aviation';

import { buildRoute } from './build-route';

// At 45 degrees of latitude, spherical distances match those of the WGS 84 projection.
const airport = { ident: 'TEST', lat: 45, lon: 0, elevationFt: 0 };

function createFix(ident, eastNm, northNm) {
  const position = computeDestination(computeDestination(airport, 90, eastNm), 0, northNm);
  return { ident, kind: 'fix', ...position };
}

/** A northbound final approach from 5 NM south of the origin to the origin. */
function buildNorthboundRoute({ transitionLegs = [], missedLegs = [] }) {
  const approach = {
    transitions: [{ name: 'START', legs: transitionLegs }],
    finalLegs: [
      { pathTerminator: 'IF', fix: createFix('INTER', 0, -10), role: 'IF' },
      { pathTerminator: 'CF', fix: createFix('FINAL', 0, -5), role: 'FAF', courseDeg: 0 },
      { pathTerminator: 'CF', fix: createFix('RW36', 0, 0), role: 'MAP', courseDeg: 0 },
    ],
    missedLegs,
  };
  return buildRoute({ airport, variationDeg: 0 }, approach, 'START');
}

function getLengthNm({ startDistanceNm, endDistanceNm }) {
  return endDistanceNm - startDistanceNm;
}

describe('a heading that intercepts a course', () => {
  // The 350 degree course through `fix` crosses the northbound heading 5.7 NM north of `fix`.
  const fix = createFix('MISSD', 1, 10);
  const headingLeg = { pathTerminator: 'VI', courseDeg: 0 };

  it('ends at an intercept before the fix', () => {
    const courseLeg = { pathTerminator: 'CF', fix, courseDeg: 45, distanceNm: 4 };
    const route = buildNorthboundRoute({ missedLegs: [headingLeg, courseLeg] });
    expect(route.at(-2).endPoint.northNm).toBeCloseTo(9, 1);
  });

  it('ends abeam the start of the course when the intercept is beyond the fix', () => {
    const courseLeg = { pathTerminator: 'CF', fix, courseDeg: 350, distanceNm: 4 };
    const route = buildNorthboundRoute({ missedLegs: [headingLeg, courseLeg] });
    expect(route.at(-2).endPoint.northNm).toBeCloseTo(5.8, 1);
  });

  it('ends at an intercept beyond the fix when the course leads away from that fix', () => {
    const courseLeg = { pathTerminator: 'FA', fix, courseDeg: 350, minAltitudeFt: 3000 };
    const route = buildNorthboundRoute({ missedLegs: [headingLeg, courseLeg] });
    expect(route.at(-2).endPoint.northNm).toBeCloseTo(15.7, 1);
  });
});

describe('a course parallel to the track, with a right turn coded', () => {
  function buildCourseLeg(fix) {
    const missedLegs = [{ pathTerminator: 'CF', fix, courseDeg: 0, turnDirection: 'right' }];
    return buildNorthboundRoute({ missedLegs }).at(-1);
  }

  it('is joined to the left when it lies ahead on the left', () => {
    const { points } = buildCourseLeg(createFix('MISSD', -3, 15));
    expect(points[1].eastNm).toBeLessThan(0);
  });

  it('is joined to the right when its fix lies behind', () => {
    const { points } = buildCourseLeg(createFix('MISSD', -3, -15));
    expect(points[1].eastNm).toBeGreaterThan(0);
  });
});

describe('a hold at a fix inside the final approach fix', () => {
  function buildHoldRoute(startFix) {
    const fix = createFix('HOLD', 0, -3);
    return buildNorthboundRoute({
      transitionLegs: [
        { pathTerminator: 'IF', fix: startFix },
        { pathTerminator: 'TF', fix },
        { pathTerminator: 'HF', fix, courseDeg: 0, turnDirection: 'right', durationMin: 1 },
      ],
    });
  }

  it.each([
    ['direct', createFix('START', 0, -15)],
    ['teardrop', createFix('START', -5, 5)],
    ['parallel', createFix('START', 5, 5)],
  ])('continues straight to the runway after a %s entry', (entry, startFix) => {
    const [, , holdLeg, finalFixLeg, runwayLeg] = buildHoldRoute(startFix);
    expect(holdLeg.hold.entry).toBe(entry);
    expect(getLengthNm(finalFixLeg) + getLengthNm(runwayLeg)).toBeCloseTo(5, 1);
  });

  it('keeps the holding fix as its end point', () => {
    const [, arrivalLeg, holdLeg] = buildHoldRoute(createFix('START', 0, -15));
    expect(computeRangeNm(holdLeg.endPoint, arrivalLeg.endPoint)).toBeCloseTo(0);
  });
});
