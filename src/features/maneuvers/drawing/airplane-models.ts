import { illustrationColors as paint } from '@/theme/illustration-colors';

import {
  type AircraftModel,
  createAirfoils,
  createBody,
  createPlate,
  createPropeller,
  createSection,
  createWheel,
  mirrorParts,
  type ModelPart,
  type Vector,
} from './model-parts';

const SIDE: Vector = [0, 1, 0.1];
const HIGH_WING: Vector = [0, 0.4, 1];
const LOW_WING: Vector = [0, 1, -0.6];
const GEAR: Vector = [0, 1, -1.5];

const TAIL: ModelPart[] = [
  {
    material: 'accent',
    facing: [-0.6, 0, 1],
    points: createPlate([
      [-12.2, 1],
      [-16, 5.8],
      [-18.2, 5.8],
      [-17.2, 0.6],
    ]),
  },
  ...mirrorParts([
    {
      material: 'wing',
      facing: [-0.2, 1, 0],
      points: createAirfoils([
        [-13.4, 3.9, 0.4, 0.4],
        [-14.6, 2.3, 5.8, 0.4],
      ]),
    },
  ]),
];

export const SINGLE_MODEL: AircraftModel = {
  gearHeightFt: 4.15,
  bodyColor: paint.white,
  stripeColor: paint.blue,
  accentColor: paint.blue,
  rotors: [createPropeller([7.8, 0, 0], 3.1)],
  parts: [
    ...createBody([
      [7.5, 1.2, -0.9, 0.7],
      [4, 1.8, -1.9, 1.05],
      [2, 1.85, -2, 2.5],
      [-2.4, 1.75, -1.9, 2.5],
      [-6, 1.3, -1.4, 1.2],
      [-17, 0.3, 0, 0.9],
    ]),
    ...TAIL,
    {
      material: 'accent',
      facing: [1, 0, 0],
      points: [[8.9, 0, 0], ...createSection([7.6, 0.5, -0.5, 0.5])],
    },
    {
      material: 'glass',
      facing: [1, 0, 0.8],
      points: [
        [4.1, 0.8, 1.05],
        [4.1, -0.8, 1.05],
        [3, 1.6, 0.9],
        [3, -1.6, 0.9],
        [2, 1.3, 2.4],
        [2, -1.3, 2.4],
      ],
    },
    { material: 'metal', facing: [0, 0, -1], points: createWheel([5, 0, -3.4]) },
    {
      material: 'metal',
      facing: [0, 0, -1],
      points: createPlate([
        [4.9, -1.6],
        [5, -3.4],
      ]),
    },
    ...mirrorParts([
      {
        material: 'wing',
        facing: HIGH_WING,
        points: createAirfoils([
          [2.3, 5.3, 0, 2.5],
          [2.3, 5.3, 8, 2.7],
          [2, 4.1, 15, 2.95],
        ]),
      },
      {
        material: 'accent',
        facing: HIGH_WING,
        points: createAirfoils([
          [2, 4.1, 15, 2.95],
          [1.8, 3.6, 17.3, 3],
          [1.2, 2.6, 18, 3],
        ]),
      },
      {
        material: 'glass',
        facing: SIDE,
        points: [
          [3.5, 1.7, 0.7],
          [1.9, 1.6, 2.1],
          [-0.5, 1.6, 2.1],
          [-0.5, 1.85, 0.6],
        ],
      },
      {
        material: 'glass',
        facing: SIDE,
        points: [
          [-1.1, 1.8, 0.6],
          [-1.1, 1.6, 2.1],
          [-2.5, 1.5, 2],
          [-4.9, 1.4, 0.8],
        ],
      },
      {
        material: 'stripe',
        facing: SIDE,
        points: [
          [7, 1.25, 0.05],
          [7, 1.25, -0.3],
          [2, 1.85, -0.8],
          [-3, 1.7, -0.7],
          [-15.5, 0.45, 0.35],
        ],
      },
      {
        material: 'metal',
        facing: [0, 1, -0.3],
        points: [
          [2.2, 1.8, -1.3],
          [2, 1.8, -1.3],
          [1, 8, 2.6],
          [0.8, 8, 2.6],
        ],
      },
      {
        material: 'metal',
        facing: GEAR,
        points: [
          [-0.6, 1.2, -1.8],
          [-1.1, 1.2, -1.8],
          [-1, 3.6, -3.4],
        ],
      },
      { material: 'metal', facing: GEAR, points: createWheel([-1, 3.8, -3.4]) },
    ]),
  ],
};

/** Both twin maneuvers are flown with the gear up. */
export const TWIN_MODEL: AircraftModel = {
  gearHeightFt: 3.5,
  bodyColor: paint.white,
  stripeColor: paint.red,
  accentColor: paint.red,
  rotors: [-6.2, 6.2].map((right) => createPropeller([7.4, right, -0.6], 3)),
  parts: [
    ...createBody([
      [11, 0.25, -0.7, -0.3],
      [9, 1.2, -1.5, 0.4],
      [4.6, 1.9, -1.9, 1.05],
      [2.2, 1.95, -1.9, 2.5],
      [-3, 1.85, -1.8, 2.4],
      [-8, 1.3, -1.2, 1.6],
      [-17, 0.3, 0, 0.9],
    ]),
    ...TAIL,
    {
      material: 'glass',
      facing: [1, 0, 0.8],
      points: [
        [4.7, 0.8, 1.05],
        [4.7, -0.8, 1.05],
        [3.5, 1.7, 0.9],
        [3.5, -1.7, 0.9],
        [2.2, 1.3, 2.4],
        [2.2, -1.3, 2.4],
      ],
    },
    ...mirrorParts([
      {
        material: 'wing',
        facing: LOW_WING,
        points: createAirfoils([
          [3, 6, 1.8, -1.3],
          [2.4, 5.4, 8, -0.8],
          [1.8, 4, 16.5, 0],
        ]),
      },
      {
        material: 'accent',
        facing: LOW_WING,
        points: createAirfoils([
          [1.8, 4, 16.5, 0],
          [1.3, 3, 19, 0.3],
        ]),
      },
      {
        material: 'accent',
        facing: LOW_WING,
        points: [
          [8.3, 6.2, -0.6],
          ...createSection([6.8, 1.1, -1.4, 0.2], 6.2),
          ...createSection([2, 1.2, -1.6, 0.3], 6.2),
          [-3.4, 6.2, -0.7],
        ],
      },
      {
        material: 'glass',
        facing: SIDE,
        points: [
          [4, 1.8, 0.7],
          [2.1, 1.6, 2.1],
          [-0.4, 1.6, 2.1],
          [-0.4, 1.9, 0.7],
        ],
      },
      {
        material: 'glass',
        facing: SIDE,
        points: [
          [-1, 1.9, 0.7],
          [-1, 1.6, 2.1],
          [-3.4, 1.5, 1.9],
          [-5.6, 1.5, 0.8],
        ],
      },
      {
        material: 'stripe',
        facing: SIDE,
        points: [
          [9.5, 1, -0.4],
          [3, 1.9, 0.2],
          [3, 1.9, -0.5],
          [-4, 1.7, -0.4],
          [-15.5, 0.45, 0.4],
        ],
      },
    ]),
  ],
};
