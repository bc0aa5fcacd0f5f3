import type { AircraftModel, Vector } from './model-parts';
import { type Pose, projectAircraft } from './project-aircraft';

const NOSE: Vector = [10, 0, 0];
const RIGHT_WINGTIP: Vector = [0, 10, 0];

/** Projects a line from the centre of gravity to `vector`, and returns its far end. */
function projectVector(vector: Vector, pose: Partial<Pose>) {
  const model: AircraftModel = {
    parts: [{ material: 'body', facing: [0, 0, 0], points: [[0, 0, 0], vector] }],
    rotors: [],
    gearHeightFt: 0,
    bodyColor: '',
    stripeColor: '',
    accentColor: '',
  };
  const levelPose = {
    headingDeg: 0,
    pitchDeg: 0,
    bankDeg: 0,
    rotorDeg: 0,
    cameraElevationDeg: 0,
    scale: 1,
  };
  return projectAircraft(model, { ...levelPose, ...pose })[0]?.points.find(
    ({ x, y }) => Math.hypot(x, y) > 1,
  );
}

it('points the nose up the screen on a north heading, seen from above', () => {
  expect(projectVector(NOSE, { cameraElevationDeg: 90 })?.y).toBeCloseTo(-10);
});

it('raises the nose with positive pitch, seen from the side', () => {
  expect(projectVector(NOSE, { headingDeg: 90, pitchDeg: 30 })?.y).toBeCloseTo(-5);
});

it('lowers the right wing in a right bank, seen from behind', () => {
  expect(projectVector(RIGHT_WINGTIP, { bankDeg: 30 })?.y).toBeCloseTo(5);
});
