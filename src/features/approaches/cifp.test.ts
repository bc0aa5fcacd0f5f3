import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { computeDistanceNm, computeRangeNm, projectPosition } from '@/aviation';
import { CIFP_PATH, loadCifpAirports } from '@/testing/cifp-data';

import { computeMagneticTrackDeg, createGpsPlan } from './gps/gps-plan';
import { buildRoute, endsAtFix } from './route/build-route';
import { createRouteTimeline } from './route/route-timeline';
import { buildSteps } from './steps/build-steps';
import { formatCourse } from './steps/wording';

const describeWithCifp = CIFP_PATH ? describe : describe.skip;
// The plates and the independent parse belong to this file.
const describeWithCycle2604 = CIFP_PATH?.includes('260416') ? describe : describe.skip;
let cifp;

beforeAll(() => {
  cifp = CIFP_PATH && loadCifpAirports();
});

function buildWalkthrough(ident, approachId, transitionName) {
  const data = cifp.airports.get(ident);
  const approach = data.approaches.find(({ id }) => id === approachId);
  const route = buildRoute(data, approach, transitionName);
  return { data, route, steps: buildSteps(route, { data, approach }) };
}

function findDefect(ident, approachId, transitionName) {
  const { data, route, steps } = buildWalkthrough(ident, approachId, transitionName);
  const timeline = createRouteTimeline(route);
  if (timeline.progress.length < 2) return 'has no track';
  if (!Object.values(timeline).every((values) => values.every(Number.isFinite)))
    return 'is not finite';
  if (/undefined|NaN/.test(JSON.stringify(steps))) return 'has a gap in its wording';
  const missesFix = route.some(
    ({ leg, endPoint }) =>
      endsAtFix(leg) && computeRangeNm(endPoint, projectPosition(data.airport, leg.fix)) > 0.31,
  );
  return missesFix ? 'misses a fix' : undefined;
}

describeWithCifp('the whole CIFP', () => {
  it('imports about 10,000 approaches without an error', () => {
    expect(cifp.errors).toEqual([]);
    expect(
      [...cifp.airports.values()].flatMap(({ approaches }) => approaches).length,
    ).toBeGreaterThan(10_000);
  });

  it('builds steps and finite geometry for every transition of every approach', () => {
    const defects = [...cifp.airports].flatMap(([ident, { approaches }]) =>
      approaches.flatMap(({ id, transitions }) =>
        [undefined, ...transitions.map(({ name }) => name)].flatMap((name) => {
          const defect = findDefect(ident, id, name);
          return defect ? [`${ident} ${id} via ${name} ${defect}`] : [];
        }),
      ),
    );
    expect(defects).toEqual([]);
  }, 240_000);
});

describeWithCycle2604('the GPS trainer', () => {
  it("shows the walkthrough's course on the leg to DOCAL at KPAO", () => {
    const { data, route, steps } = buildWalkthrough('KPAO', 'R31', 'CREDO');
    const [segment] = createGpsPlan(route).segments;
    // The briefing is step 0, so a leg's step is at the next index.
    const step = steps[route.indexOf(segment.routeLeg) + 1];
    expect(formatCourse(computeMagneticTrackDeg(segment, data.variationDeg))).toBe(step.course);
  });
});

describeWithCycle2604('the plates', () => {
  // Each row is read from the plate: final course, final approach fix and its altitude, the
  // distance from it to the missed approach point, and the missed approach's fix and altitude.
  it.each([
    ['KDAL', 'I13L', '133°', 'NNATE', '1,900', '4.3 NM', 'SOLDO', '3,000'],
    ['KDAB', 'I07L', '070°', 'FOLIG', '1,600', '4.8 NM', 'SMYRA', '3,000'],
    ['KDAB', 'R07L', '070°', 'FOLIG', '1,600', '4.8 NM', 'GILNE', '1,600'],
    ['KDKK', 'RNV-A', '239°', 'NOKAA', '2,300', '5.0 NM', 'TRUNT', '3,200'],
    ['KDBQ', 'L31', '311°', 'ZILOM', '3,100', '6.3 NM', 'CASSY', '3,500'],
    ['KFKL', 'V21', '187°', 'FKL', '2,700', '3.3 NM', 'FKL', '3,300'],
    ['KAPC', 'I01L', '006°', 'CIKPI', '1,800', '5.5 NM', 'BURDE', '3,200'],
  ])(
    'agrees with %s %s',
    (ident, id, course, finalFix, altitude, distance, holdFix, holdAltitude) => {
      const { steps } = buildWalkthrough(ident, id);
      expect(steps[0]).toMatchObject({
        course,
        altitude: `≥ ${altitude}`,
        distance,
        instruction: expect.stringContaining(`fix, ${finalFix},`),
      });
      expect(steps.at(-1)).toMatchObject({
        title: `Hold at ${holdFix}`,
        altitude: `≥ ${holdAltitude}`,
      });
    },
  );

  it('lacks the eighth plate, KMTN VOR or TACAN RWY 15, which the FAA does not code', () => {
    expect(cifp.airports.get('KMTN').approaches.filter(({ type }) => type === 'vor')).toEqual([]);
  });

  it('draws the KDAB arc 18.9 NM from the OMN VORTAC', () => {
    const { data, route } = buildWalkthrough('KDAB', 'I07L', 'SMYRA');
    const station = projectPosition(data.airport, route[1].leg.navaid);
    expect(route[1].points.length).toBeGreaterThan(10);
    for (const point of route[1].points)
      expect(computeRangeNm(station, point)).toBeCloseTo(18.9, 0);
  });

  it('words the KFKL procedure turn with the headings of its barb', () => {
    const { steps } = buildWalkthrough('KFKL', 'V21', 'FKL');
    expect(steps[2].instruction).toMatch(/007° outbound.* 322° .* 142° .*within 10 NM/);
  });

  it("draws the KAPC dead reckoning leg within 0.1 NM of the plate's 1.9 NM", () => {
    const { startDistanceNm, endDistanceNm } = buildWalkthrough('KAPC', 'I01L', 'REBAS').route[1];
    expect(Math.abs(endDistanceNm - startDistanceNm - 1.9)).toBeLessThan(0.1);
  });

  it('never shows the coded 217 ft climb, which is the KAPC decision altitude', () => {
    expect(JSON.stringify(buildWalkthrough('KAPC', 'R01LZ').steps)).not.toMatch(/217 ft|≥ 217/);
  });
});

const independentPath = path.join(path.dirname(CIFP_PATH ?? ''), 'procedures.json.gz');

(existsSync(independentPath) ? it : it.skip)(
  'agrees with an independent parse of a later cycle, apart from amendments',
  () => {
    const { records } = JSON.parse(gunzipSync(readFileSync(independentPath)).toString());
    const isSameLeg = (leg, expected) =>
      leg.pathTerminator === expected.pathTerminator &&
      leg.fix?.ident === expected.fixIdentifier &&
      (expected.lat === undefined || computeDistanceNm(leg.fix, expected) < 0.1) &&
      leg.turnDirection?.[0].toUpperCase() === expected.turnDirection &&
      Math.abs((leg.courseDeg ?? 0) - (expected.courseDeg ?? leg.courseDeg ?? 0)) <= 1 &&
      (leg.maxAltitudeFt ?? leg.minAltitudeFt) === expected.altitudeConstraint?.primaryFt;
    const listLegs = (transitions) => transitions.flatMap(({ legs }) => legs);

    const agreements = records.flatMap((record) => {
      const approach = cifp.airports
        .get(record.airports[0])
        ?.approaches.find(({ id }) => id === record.identifier);
      if (record.type !== 'IAP' || !approach) return [];
      const legs = [
        ...listLegs(approach.transitions),
        ...approach.finalLegs,
        ...approach.missedLegs,
      ];
      const expectedLegs = listLegs([
        ...record.transitions,
        ...record.commonRoutes,
        record.missedApproach ?? { legs: [] },
      ]);
      return [
        legs.length === expectedLegs.length &&
          legs.every((leg, index) => isSameLeg(leg, expectedLegs[index])),
      ];
    });
    expect(agreements.length).toBeGreaterThan(9500);
    expect(agreements.filter(Boolean).length / agreements.length).toBeGreaterThan(0.95);
  },
);
