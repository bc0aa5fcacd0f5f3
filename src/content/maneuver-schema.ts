import { z } from 'zod';

import { type FlightAnimation, flightQuantitySchema, flightSchema } from './flight-schema';
import { citationSchema, idSchema, type ResolvedCitation } from './study-schema';

export const maneuverGroupSchema = z.enum([
  'takeoffs-and-landings',
  'turns',
  'stalls',
  'emergencies',
  'commercial',
  'multiengine',
  'hovering',
  'takeoffs-and-approaches',
  'performance',
]);

const toleranceSchema = z.strictObject({
  label: z.string(),
  /** The words of the ACS. The content check finds them on `page`, and a test parses them. */
  limit: z.string(),
  acsCode: z.string(),
  page: z.string(),
  /** The part of the animation that must stay within `limit` of `reference`. */
  check: z.strictObject({
    quantity: flightQuantitySchema,
    reference: z.number().default(0),
    from: idSchema,
    to: idSchema.optional(),
  }),
});

const citedTextSchema = z.strictObject({ text: z.string(), source: citationSchema });

export const maneuverSchema = z.strictObject({
  title: z.string(),
  group: maneuverGroupSchema,
  order: z.number(),
  standards: z
    .array(
      z.strictObject({
        certificate: z.enum(['private', 'commercial']),
        doc: z.string(),
        tolerances: z.array(toleranceSchema).min(1),
      }),
    )
    .min(1),
  steps: z.array(citedTextSchema).min(3),
  errors: z.array(citedTextSchema).min(3),
  flight: flightSchema,
});

/** Controls run from -1 (idle, left or forward) to 1 (full power, right or aft). */
const spinKeyframeSchema = z.strictObject({
  id: idSchema,
  leftAngleOfAttackDeg: z.number(),
  rightAngleOfAttackDeg: z.number(),
  throttle: z.number(),
  aileron: z.number(),
  rudder: z.number(),
  elevator: z.number(),
});

const drillQuestionSchema = z.strictObject({
  id: idSchema,
  prompt: z.string(),
  answer: z.string(),
  distractors: z.array(z.string()).length(2),
  explanation: z.string(),
  source: citationSchema,
});

export const spinAwarenessSchema = z.strictObject({
  flight: flightSchema,
  criticalAngleOfAttackDeg: z.number(),
  /** In flight order. Each `id` names a keyframe of `flight`. */
  keyframes: z.array(spinKeyframeSchema).min(2),
  recoverySteps: z.array(citedTextSchema),
  drill: z.array(drillQuestionSchema),
});

export type ManeuverFile = z.infer<typeof maneuverSchema>;
export type ManeuverGroup = z.infer<typeof maneuverGroupSchema>;
export type Tolerance = z.infer<typeof toleranceSchema>;
export type SpinKeyframe = z.infer<typeof spinKeyframeSchema> & { progress: number };

export interface CitedText {
  text: string;
  source: ResolvedCitation;
}

export interface ManeuverStandard {
  certificate: ManeuverFile['standards'][number]['certificate'];
  tolerances: (Pick<Tolerance, 'label' | 'limit' | 'acsCode'> & { source: ResolvedCitation })[];
}

/** In the list, `animation` has only enough frames for a thumbnail. */
export interface ManeuverSummary extends Pick<ManeuverFile, 'title' | 'group'> {
  id: string;
  /** True for every maneuver that a private ACS tests. */
  isFree: boolean;
  animation: FlightAnimation;
}

export interface Maneuver extends ManeuverSummary {
  standards: ManeuverStandard[];
  steps: CitedText[];
  errors: CitedText[];
}

export type SpinDrillQuestion = z.infer<typeof drillQuestionSchema> & { source: ResolvedCitation };

export interface SpinAwareness {
  animation: FlightAnimation;
  criticalAngleOfAttackDeg: number;
  keyframes: SpinKeyframe[];
  recoverySteps: CitedText[];
  drill: SpinDrillQuestion[];
}
