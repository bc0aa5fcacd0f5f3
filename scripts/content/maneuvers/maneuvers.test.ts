import { computePivotalAltitudeFt } from '@/aviation';
import { maneuverSchema, spinAwarenessSchema } from '@/content/maneuver-schema';

import { ContentContext } from '../context';
import { resolveReferenceDirectory, ROOT_DIRECTORY } from '../paths';
import { findToleranceViolation, parseLimit } from './check-tolerance';
import { compileFlight } from './compile-flight';

const context = new ContentContext({
  rootDirectory: ROOT_DIRECTORY,
  referenceDirectory: resolveReferenceDirectory(),
  isDryRun: true,
});
const maneuvers = context
  .readYamlDirectory('content/maneuvers', maneuverSchema)
  .map(({ id, value }) => ({ ...value, id, animation: compileFlight(value.flight) }));

function getAnimation(maneuverId: string) {
  const maneuver = maneuvers.find(({ id }) => id === maneuverId);
  if (!maneuver) throw new Error(`no maneuver has the id "${maneuverId}"`);
  return maneuver.animation;
}

function listFrames(maneuverId: string) {
  const { frames } = getAnimation(maneuverId);
  return frames.xFt.map((xFt, index) => ({
    xFt,
    yFt: frames.yFt[index] ?? NaN,
    altitudeFt: frames.altitudeFt[index] ?? NaN,
    bankDeg: frames.bankDeg[index] ?? NaN,
    groundSpeedKt: frames.groundSpeedKt[index] ?? NaN,
  }));
}

it('has 38 valid maneuvers', () => {
  expect(maneuvers).toHaveLength(38);
});

it.each(maneuvers)('flies $id within its own tolerances', ({ standards, animation }) => {
  const violations = standards
    .flatMap(({ tolerances }) => tolerances)
    .flatMap((tolerance) => findToleranceViolation(animation, tolerance) ?? []);
  expect(violations).toEqual([]);
});

it('reports a frame outside a tolerance', () => {
  const violation = findToleranceViolation(getAnimation('lazy-eight'), {
    label: 'Altitude',
    limit: '±100 feet',
    check: { quantity: 'altitudeFt', reference: 3000, from: 'start', to: 'end' },
  });
  expect(violation).toMatch(/breaks "±100 feet"/);
});

it.each([
  ['+10/-5 knots', [-5, 10]],
  ['± 10°', [-10, 10]],
  ['within 400 feet beyond', [0, 400]],
  ['600 to 1,000 feet', [600, 1000]],
  ['no lower than 1,500 feet', [1500, Infinity]],
  ['±1/2 of that altitude', [-2, 2]],
])('parses the limit %s', (limit, expectedRange) => {
  expect(parseLimit(limit, 4)).toEqual(expectedRange);
});

describe('turns around a point', () => {
  // The wind is from the west and the turn is to the left, so downwind is south of the point.
  const turnFrames = listFrames('turns-around-a-point').filter(({ bankDeg }) => bankDeg < -15);

  it('banks most steeply downwind', () => {
    const steepest = turnFrames.reduce((a, b) => (a.bankDeg <= b.bankDeg ? a : b));
    expect(steepest.yFt).toBeLessThan(-1250);
  });

  it('holds a constant radius in the wind', () => {
    for (const { xFt, yFt } of turnFrames) expect(Math.hypot(xFt, yFt) / 1300).toBeCloseTo(1, 1);
  });
});

it('flies eights on pylons at pivotal altitude', () => {
  for (const { altitudeFt, groundSpeedKt } of listFrames('eights-on-pylons')) {
    expect(Math.abs(altitudeFt - computePivotalAltitudeFt(groundSpeedKt))).toBeLessThan(40);
  }
});

it('keeps the steep approach at or under 15°', () => {
  for (const { xFt, altitudeFt } of listFrames('steep-approach').filter(({ xFt }) => xFt < -20)) {
    expect((altitudeFt - 3) / -xFt).toBeLessThanOrEqual(Math.tan(Math.PI / 12));
  }
});

it('stalls the inside wing of the developed spin more deeply than the outside wing', () => {
  const spin = context.readYamlFile('content/spin-awareness.yaml', spinAwarenessSchema);
  const developed = spin?.keyframes.find(({ id }) => id === 'developed');
  expect(developed?.rudder).toBe(-1);
  expect(developed?.leftAngleOfAttackDeg).toBeGreaterThan(developed?.rightAngleOfAttackDeg ?? NaN);
});
