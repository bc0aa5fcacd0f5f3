import { z } from 'zod';

import { citationSchema, idSchema, type ResolvedCitation } from './study-schema';

const attitudeSchema = z.enum([
  'anti-authority',
  'impulsivity',
  'invulnerability',
  'macho',
  'resignation',
]);

const situationSchema = z.strictObject({
  /** The fuel, or a drone's battery. */
  enduranceMin: z.number().nonnegative(),
  sky: z.enum(['clear', 'scattered', 'overcast', 'rain', 'snow', 'storm', 'fog']),
  weather: z.string().max(30),
  /** Until sunset; negative after it. */
  daylightMin: z.number(),
});

const choiceSchema = z.strictObject({
  text: z.string(),
  /** Absent on a sound choice. */
  attitude: attitudeSchema.optional(),
  /** The ID of a decision or an ending. */
  next: idSchema,
});

const decisionSchema = z.strictObject({
  id: idSchema,
  situation: situationSchema,
  prompt: z.string(),
  /** The ID of the lesson that the debrief shows for this decision. */
  lesson: idSchema,
  choices: z.array(choiceSchema).min(2).max(3),
});

const endingSchema = z.strictObject({
  id: idSchema,
  outcome: z.enum(['safe', 'close-call', 'violation', 'accident']),
  title: z.string(),
  text: z.string(),
});

export const scenarioSchema = z.strictObject({
  title: z.string(),
  summary: z.string(),
  track: z.enum(['airplane', 'helicopter', 'instrument', 'drone']),
  order: z.number(),
  aircraft: z.enum(['single', 'twin', 'helicopter', 'drone']),
  terrain: z.enum(['mountains', 'plains', 'desert', 'coast', 'snow', 'forest', 'city', 'airport']),
  icon: z.string(),
  /** The attitude that the story tempts most. The debrief names it when the pilot showed none. */
  attitude: attitudeSchema,
  /** The first decision is the start. */
  decisions: z.tuple([decisionSchema], decisionSchema),
  endings: z.array(endingSchema).min(3),
  lessons: z.array(z.strictObject({ id: idSchema, text: z.string(), source: citationSchema })),
});

export type ScenarioFile = z.infer<typeof scenarioSchema>;
export type HazardousAttitude = z.infer<typeof attitudeSchema>;
export type Situation = z.infer<typeof situationSchema>;
export type Choice = z.infer<typeof choiceSchema>;
export type Decision = z.infer<typeof decisionSchema>;
export type Ending = z.infer<typeof endingSchema>;

export interface Scenario extends Omit<ScenarioFile, 'lessons'> {
  id: string;
  lessons: { id: string; text: string; source: ResolvedCitation }[];
  /** Where the hazardous attitudes and their antidotes are defined. */
  attitudeSource: ResolvedCitation;
}
