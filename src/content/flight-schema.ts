import { z } from 'zod';

import { idSchema } from './study-schema';

/** Altitudes are above the ground. `xFt` points east and `yFt` north. */
const flightValuesSchema = z.strictObject({
  airspeedKt: z.number().nonnegative(),
  altitudeFt: z.number().nonnegative(),
  pitchDeg: z.number(),
  /** Positive to the right. Unless `start` sets it, it follows from the radius and groundspeed. */
  bankDeg: z.number().optional(),
  /** Not wrapped at 360. Unless `start` sets it, it follows from the course and the wind. */
  headingDeg: z.number().optional(),
});

/**
 * The values at the end of a leg; an omitted value is held. The leg is `durationSec` long,
 * `distanceFt` long, or a turn through `turnDeg` at either `radiusFt` or the keyframed bank.
 */
const keyframeSchema = flightValuesSchema
  .partial()
  .extend({
    id: idSchema.optional(),
    durationSec: z.number().positive().optional(),
    distanceFt: z.number().positive().optional(),
    turnDeg: z.number().optional(),
    radiusFt: z.number().positive().optional(),
    /** Sets the course at the start of the leg, for a helicopter that moves off from a hover. */
    courseDeg: z.number().optional(),
  })
  .refine(
    ({ durationSec, distanceFt, turnDeg }) =>
      [durationSec, distanceFt, turnDeg].filter(Boolean).length === 1,
    'set exactly one of durationSec, distanceFt and turnDeg',
  );

const landmarkSchema = z.strictObject({
  kind: z.enum(['runway', 'turf', 'road', 'field', 'helipad', 'tower', 'trees', 'marker']),
  /** The centre. */
  xFt: z.number(),
  yFt: z.number().default(0),
  lengthFt: z.number().default(0),
  widthFt: z.number().default(0),
  heightFt: z.number().default(0),
});

const sceneSchema = z.strictObject({
  /** `top` is a plan view. `side` stands on the ground, and `aloft` is a side view at altitude. */
  view: z.enum(['top', 'side', 'aloft']),
  /** The scenery's width in screens. Above 1, the camera follows the aircraft. */
  screenCount: z.number().min(1).max(3).default(1),
  /** Draws a hovering scene, aircraft included, to one scale at which the screen is this wide. */
  widthFt: z.number().positive().optional(),
  /** In a side view, how much higher what is farther north is drawn, so that a turn is a curve. */
  depthFactor: z.number().nonnegative().default(0.16),
  /** The ground rises to the right. */
  slopeDeg: z.number().default(0),
  landmarks: z.array(landmarkSchema).default([]),
});

export const flightSchema = z.strictObject({
  aircraft: z.enum(['single', 'twin', 'helicopter']),
  scene: sceneSchema,
  wind: z.strictObject({ windDirectionDeg: z.number(), windSpeedKt: z.number() }).optional(),
  /** The moment that the thumbnail shows, from 0 to 1. */
  previewProgress: z.number().min(0).max(1),
  start: flightValuesSchema.extend({ xFt: z.number(), yFt: z.number(), courseDeg: z.number() }),
  phases: z
    .array(
      z.strictObject({
        title: z.string(),
        caption: z.string().max(130),
        keyframes: z.array(keyframeSchema).min(1),
      }),
    )
    .min(3)
    .max(7),
});

export const flightQuantitySchema = z.enum([
  'xFt',
  'yFt',
  'altitudeFt',
  'airspeedKt',
  'groundSpeedKt',
  'headingDeg',
  'pitchDeg',
  'bankDeg',
]);

export type Flight = z.infer<typeof flightSchema>;
export type Keyframe = z.infer<typeof keyframeSchema>;
export type Landmark = z.infer<typeof landmarkSchema>;
export type Scene = z.infer<typeof sceneSchema>;
export type FlightQuantity = z.infer<typeof flightQuantitySchema>;

/** The values of each quantity at equal steps of time. */
export type FlightFrames = Record<FlightQuantity, number[]>;

export interface FlightPhase {
  title: string;
  caption: string;
  startProgress: number;
}

/** A compiled flight. Progress runs from 0 to 1. */
export interface FlightAnimation extends Pick<
  Flight,
  'aircraft' | 'scene' | 'wind' | 'previewProgress'
> {
  /** In real time. */
  durationSec: number;
  frames: FlightFrames;
  phases: FlightPhase[];
  /** Holds `start`, `end` and each keyframe that has an ID. */
  progressByKeyframeId: Record<string, number>;
}
