import { illustrationColors as paint } from '@/theme/illustration-colors';

import {
  type AircraftModel,
  createAirfoils,
  createBody,
  createLiftRotor,
  createPlate,
  createSection,
  mirrorParts,
  type ModelPart,
  type Vector,
} from './model-parts';

const SIDE: Vector = [0.2, 1, 0.1];
const SKID: Vector = [0, 1, -1.5];

export const HELICOPTER_MODEL: AircraftModel = {
  gearHeightFt: 4.1,
  bodyColor: paint.orange,
  stripeColor: paint.white,
  accentColor: paint.blue,
  rotors: [
    createLiftRotor([0, 0, 6], 14.5),
    {
      center: [-17.2, -0.8, 1.6],
      radii: [
        [2.2, 0, 0],
        [0, 0, 2.2],
      ],
    },
  ],
  parts: [
    ...createBody([
      [6.9, 0.6, -1.4, -0.4],
      [6, 1.5, -2.1, 0.8],
      [4.2, 2, -2.5, 2],
      [2, 2.15, -2.6, 2.5],
      [-2, 2.1, -2.5, 2.5],
      [-4.8, 1.2, -1.2, 2.2],
      [-6.4, 0.6, 0.7, 2],
      [-17.6, 0.25, 1.3, 1.9],
    ]),
    {
      material: 'body',
      facing: [0, 0, 0],
      points: [
        ...createSection([-0.2, 0.35, 2, 5.2]),
        ...createPlate([
          [1.4, 2.2],
          [0.6, 5.2],
          [-0.9, 5.2],
          [-2.4, 2.2],
        ]),
      ],
    },
    {
      material: 'metal',
      facing: [0, 0, 1],
      points: createPlate([
        [0.2, 5.2],
        [-0.2, 5.2],
        [0.4, 6.1],
        [-0.4, 6.1],
      ]),
    },
    {
      material: 'accent',
      facing: [-1, 0, 1],
      points: createPlate(
        [
          [-15.2, 1.6],
          [-17, 4.6],
          [-17.9, 4.6],
          [-17.4, -0.6],
          [-16.7, -0.6],
        ],
        0.3,
      ),
    },
    {
      material: 'glass',
      facing: [1, 0, 0.6],
      points: [
        [6.7, 0.7, -0.3],
        [6.7, -0.7, -0.3],
        [6, 0.9, 0.8],
        [6, -0.9, 0.8],
        [4, 1.2, 2],
        [4, -1.2, 2],
        [4.2, 1.9, -0.2],
        [4.2, -1.9, -0.2],
      ],
    },
    ...mirrorParts([
      {
        material: 'wing',
        facing: [-0.3, 1, 0],
        points: createAirfoils([
          [-12.4, 1.5, 0.4, 1.5],
          [-12.7, 1.1, 2.8, 1.5],
        ]),
      },
      {
        material: 'glass',
        facing: SIDE,
        points: [
          [6.6, 0.8, -0.4],
          [5.8, 1.2, 0.8],
          [4.1, 1.5, 1.85],
          [2, 1.7, 2.1],
          [2, 2.15, -0.3],
          [4.4, 2, -0.7],
        ],
      },
      {
        material: 'glass',
        facing: SIDE,
        points: [
          [1.4, 1.7, 2.1],
          [-1, 1.7, 2.1],
          [-1.5, 2.1, 0.2],
          [1.4, 2.15, -0.2],
        ],
      },
      {
        material: 'stripe',
        facing: SIDE,
        points: [
          [5.4, 1.6, -1.4],
          [1, 2.15, -1.6],
          [-2, 2.1, -1.2],
          [-4.6, 1.3, 0.2],
          [-2, 2.1, -0.5],
        ],
      },
      {
        material: 'metal',
        facing: SKID,
        points: createPlate(
          [
            [5, -4.1],
            [5, -3.9],
            [-4, -3.9],
            [-4, -4.1],
          ],
          3.3,
        ),
      },
      {
        material: 'metal',
        facing: SKID,
        points: createPlate(
          [
            [5, -4.1],
            [5, -3.9],
            [6, -3.4],
          ],
          3.3,
        ),
      },
      ...[2.8, -2].map((forward): ModelPart => ({
        material: 'metal',
        facing: SKID,
        points: [
          [forward, 1.6, -2.3],
          [forward - 0.2, 1.8, -2.2],
          [forward, 3.3, -4],
        ],
      })),
    ]),
  ],
};

const DRONE_ARM_OFFSETS = [-7, 7];

/** Larger than life, so that it fills a drawing as the other models do. */
export const DRONE_MODEL: AircraftModel = {
  gearHeightFt: 4.5,
  bodyColor: paint.white,
  stripeColor: paint.violet,
  accentColor: paint.violet,
  rotors: DRONE_ARM_OFFSETS.flatMap((forward) =>
    DRONE_ARM_OFFSETS.map((right) => createLiftRotor([forward, right, 2.4], 4.8)),
  ),
  parts: [
    ...createBody([
      [5, 1.2, -0.6, 0.5],
      [2.5, 2.4, -1.3, 1.5],
      [-2.5, 2.4, -1.3, 1.5],
      [-5, 1.4, -0.7, 0.8],
    ]),
    {
      material: 'metal',
      facing: [0, 0, -1],
      points: [...createSection([3.9, 1, -3.3, -1.3]), ...createSection([1.9, 1, -3.3, -1.3])],
    },
    ...mirrorParts([
      {
        material: 'stripe',
        facing: SIDE,
        points: createPlate(
          [
            [2, 0.5],
            [-2, 0.5],
            [-2, -0.2],
            [2, -0.2],
          ],
          2.4,
        ),
      },
      ...DRONE_ARM_OFFSETS.flatMap((forward): ModelPart[] => [
        {
          material: 'wing',
          facing: [forward / 20, 1, 0],
          points: [
            ...createSection([forward / 3, 0.5, -0.5, 0.4], 2),
            ...createSection([forward, 0.4, 0.2, 0.9], 7),
          ],
        },
        {
          material: 'accent',
          facing: [forward / 20, 1, 0],
          points: [
            ...createSection([forward + 0.6, 0.7, 0, 2.1], 7),
            ...createSection([forward - 0.6, 0.7, 0, 2.1], 7),
            [forward, 7, -2.6],
          ],
        },
      ]),
    ]),
  ],
};
