import { convertToRadians } from '@/aviation/angles';
import type { Point } from '@/components/svg-geometry';

import type { AircraftModel, ModelPart, Rotor, Vector } from './model-parts';

const DISC_POINT_COUNT = 24;
/** A stripe or window that is nearly edge-on would show as a stray line. */
const MIN_DECAL_FACING = 0.15;

export interface Pose {
  /** The camera looks north, so 90 points the nose to the right. */
  headingDeg: number;
  pitchDeg: number;
  bankDeg: number;
  rotorDeg: number;
  /** 0 looks at the horizon and 90 straight down. */
  cameraElevationDeg: number;
  /** Drawing units per foot. */
  scale: number;
}

export type AircraftLayer =
  | `${'far' | 'near'}-${'metal' | 'wing' | 'accent'}`
  | 'body'
  | 'stripe'
  | 'glass'
  | 'disc'
  | 'blade';

export interface Polygon {
  layer: AircraftLayer;
  points: Point[];
}

/** The drawing's axes, in the aircraft's own coordinates. */
interface Camera {
  right: Vector;
  down: Vector;
  toward: Vector;
}

// A worklet captures the functions that it calls when it is defined, so callees come first.

function computeDotProduct(first: Vector, second: Vector): number {
  'worklet';
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

/** Rotates a vector from north, east and up into the aircraft's forward, right and up. */
function convertToAircraftAxes([north, east, up]: Vector, pose: Pose): Vector {
  'worklet';
  const headingRad = convertToRadians(pose.headingDeg);
  const pitchRad = convertToRadians(pose.pitchDeg);
  const bankRad = convertToRadians(pose.bankDeg);
  const ahead = north * Math.cos(headingRad) + east * Math.sin(headingRad);
  const abeam = east * Math.cos(headingRad) - north * Math.sin(headingRad);
  const pitchedUp = up * Math.cos(pitchRad) - ahead * Math.sin(pitchRad);
  return [
    ahead * Math.cos(pitchRad) + up * Math.sin(pitchRad),
    abeam * Math.cos(bankRad) - pitchedUp * Math.sin(bankRad),
    pitchedUp * Math.cos(bankRad) + abeam * Math.sin(bankRad),
  ];
}

function createCamera(pose: Pose): Camera {
  'worklet';
  const sine = Math.sin(convertToRadians(pose.cameraElevationDeg));
  const cosine = Math.cos(convertToRadians(pose.cameraElevationDeg));
  return {
    right: convertToAircraftAxes([0, pose.scale, 0], pose),
    down: convertToAircraftAxes([-sine * pose.scale, 0, -cosine * pose.scale], pose),
    toward: convertToAircraftAxes([-cosine, 0, sine], pose),
  };
}

function projectPoint(vector: Vector, camera: Camera): Point {
  'worklet';
  return { x: computeDotProduct(vector, camera.right), y: computeDotProduct(vector, camera.down) };
}

/** One side of Andrew's monotone chain, without its last point. */
function computeHalfHull(sortedPoints: Point[]): Point[] {
  'worklet';
  const hull: Point[] = [];
  for (const point of sortedPoints) {
    for (;;) {
      const first = hull[hull.length - 2];
      const second = hull[hull.length - 1];
      if (!first || !second) break;
      const crossProduct =
        (second.x - first.x) * (point.y - first.y) - (second.y - first.y) * (point.x - first.x);
      if (crossProduct > 0) break;
      hull.pop();
    }
    hull.push(point);
  }
  hull.pop();
  return hull;
}

/** Every hull winds the same way, so overlapping hulls in one path fill as their union. */
function computeConvexHull(points: Point[]): Point[] {
  'worklet';
  const sortedPoints = points.slice().sort((a, b) => a.x - b.x || a.y - b.y);
  return computeHalfHull(sortedPoints).concat(computeHalfHull(sortedPoints.reverse()));
}

function selectLayer({ material, facing }: ModelPart, camera: Camera): AircraftLayer | undefined {
  'worklet';
  if (material === 'body') return material;
  const facingCamera = computeDotProduct(facing, camera.toward);
  if (material === 'stripe' || material === 'glass') {
    return facingCamera > MIN_DECAL_FACING ? material : undefined;
  }
  return facingCamera > 0 ? `near-${material}` : `far-${material}`;
}

function projectRotor(rotor: Rotor, rotorDeg: number, camera: Camera): Polygon[] {
  'worklet';
  const center = projectPoint(rotor.center, camera);
  const first = projectPoint(rotor.radii[0], camera);
  const second = projectPoint(rotor.radii[1], camera);
  const computeTip = (angleDeg: number): Point => {
    const sine = Math.sin(convertToRadians(angleDeg));
    const cosine = Math.cos(convertToRadians(angleDeg));
    return {
      x: center.x + first.x * cosine + second.x * sine,
      y: center.y + first.y * cosine + second.y * sine,
    };
  };
  const discPoints = Array.from({ length: DISC_POINT_COUNT }, (_, index) =>
    computeTip((index * 360) / DISC_POINT_COUNT),
  );
  return [
    { layer: 'disc', points: discPoints },
    { layer: 'blade', points: [computeTip(rotorDeg), computeTip(rotorDeg + 180)] },
  ];
}

/** An orthographic view of `model`, with its centre of gravity at the origin. */
export function projectAircraft(model: AircraftModel, pose: Pose): Polygon[] {
  'worklet';
  const camera = createCamera(pose);
  const polygons = model.rotors.flatMap((rotor) => projectRotor(rotor, pose.rotorDeg, camera));
  for (const part of model.parts) {
    const layer = selectLayer(part, camera);
    if (!layer) continue;
    const points = computeConvexHull(part.points.map((point) => projectPoint(point, camera)));
    polygons.push({ layer, points });
  }
  return polygons;
}

/** An open SVG path. Rounding keeps the string short, and is faster than `toFixed`. */
export function formatPolyline(points: Point[], offset: Point): string {
  'worklet';
  let path = '';
  for (const { x, y } of points) {
    path += `${path ? 'L' : 'M'}${Math.round((x + offset.x) * 20) / 20} ${Math.round((y + offset.y) * 20) / 20}`;
  }
  return path;
}

export function createLayerPaths(
  polygons: Polygon[],
  offset: Point,
): Partial<Record<AircraftLayer, string>> {
  'worklet';
  const paths: Partial<Record<AircraftLayer, string>> = {};
  for (const { layer, points } of polygons) {
    paths[layer] = `${paths[layer] ?? ''}${formatPolyline(points, offset)}Z`;
  }
  return paths;
}
