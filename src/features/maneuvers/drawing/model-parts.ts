import { computePolarPoint, createRange } from '@/components/svg-geometry';

/** Feet from the centre of gravity. */
export type Vector = readonly [forward: number, right: number, up: number];

/** A convex solid, drawn as the outline of its projected points. */
export interface ModelPart {
  material: 'body' | 'stripe' | 'glass' | 'metal' | 'wing' | 'accent';
  points: Vector[];
  /**
   * The direction from which the part is seen in front of the body. From elsewhere it is drawn
   * behind the body, or, for a stripe or glass, not at all.
   */
  facing: Vector;
}

/** A propeller or rotor, which turns in the plane of its two radius vectors. */
export interface Rotor {
  center: Vector;
  radii: [Vector, Vector];
}

export interface AircraftModel {
  parts: ModelPart[];
  rotors: Rotor[];
  /** From the bottom of the wheels or skids to the centre of gravity. */
  gearHeightFt: number;
  bodyColor: string;
  stripeColor: string;
  accentColor: string;
}

type Section = [forward: number, halfWidth: number, bottom: number, top: number];
type Chord = [leadingEdge: number, length: number, right: number, up: number];

/** An octagon around the forward axis. */
export function createSection([forward, halfWidth, bottom, top]: Section, right = 0): Vector[] {
  const bevel = (top - bottom) / 4;
  return [-1, 1].flatMap((side): Vector[] => [
    [forward, right + side * halfWidth * 0.55, bottom],
    [forward, right + side * halfWidth, bottom + bevel],
    [forward, right + side * halfWidth, top - bevel],
    [forward, right + side * halfWidth * 0.55, top],
  ]);
}

/** One solid between each pair of neighbouring sections. */
export function createBody(sections: Section[]): ModelPart[] {
  return sections.slice(1).map((_, index) => ({
    material: 'body',
    points: sections.slice(index, index + 2).flatMap((section) => createSection(section)),
    facing: [0, 0, 0],
  }));
}

export function createAirfoils(chords: Chord[]): Vector[] {
  return chords.flatMap(([leadingEdge, length, right, up]): Vector[] => [
    [leadingEdge, right, up],
    [leadingEdge - length * 0.25, right, up + length * 0.1],
    [leadingEdge - length * 0.2, right, up - length * 0.04],
    [leadingEdge - length, right, up],
  ]);
}

/** A thin plate parallel to the plane of symmetry. */
export function createPlate(outline: [forward: number, up: number][], right = 0): Vector[] {
  return outline.flatMap(([forward, up]): Vector[] => [
    [forward, right - 0.1, up],
    [forward, right + 0.1, up],
  ]);
}

export function createWheel([forward, right, up]: Vector): Vector[] {
  return createRange(0, 315, 45).flatMap((angleDeg): Vector[] => {
    const { x, y } = computePolarPoint(angleDeg, 0.75);
    return [-0.25, 0.25].map((offset) => [forward + x, right + offset, up + y]);
  });
}

/** Returns the parts of the right side together with their reflections on the left. */
export function mirrorParts(parts: ModelPart[]): ModelPart[] {
  const reflectVector = ([forward, right, up]: Vector): Vector => [forward, -right, up];
  return parts.flatMap((part) => [
    part,
    { ...part, points: part.points.map(reflectVector), facing: reflectVector(part.facing) },
  ]);
}

export function createPropeller(center: Vector, radiusFt: number): Rotor {
  return {
    center,
    radii: [
      [0, radiusFt, 0],
      [0, 0, radiusFt],
    ],
  };
}

export function createLiftRotor(center: Vector, radiusFt: number): Rotor {
  return {
    center,
    radii: [
      [radiusFt, 0, 0],
      [0, -radiusFt, 0],
    ],
  };
}
