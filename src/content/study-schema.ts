import { z } from 'zod';

import { figureSchema } from './figure-schema';

export const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);

export const bilingualTextSchema = z.strictObject({ en: z.string().min(1), es: z.string().min(1) });

/** `locator` is a printed page label, a CFR section or an AIM paragraph of `doc`. */
export const citationSchema = z.strictObject({
  doc: z.string(),
  locator: z.string(),
  keyTerms: z.array(z.string().min(1)).min(1).max(3),
});

export const choiceKeySchema = z.enum(['A', 'B', 'C']);

export const topicIdSchema = z.enum([
  'aerodynamics',
  'systems',
  'instruments',
  'airports',
  'airspace',
  'communications',
  'regulations',
  'weather',
  'navigation',
  'performance',
  'human-factors',
  'maneuvers',
  'emergencies',
  'instrument-procedures',
  'helicopter',
  'drone',
  'multiengine',
  'instructing',
  'air-carrier',
]);

export const questionSchema = z.strictObject({
  id: idSchema,
  acsCodes: z.array(z.string()).min(1),
  difficulty: z.literal([1, 2, 3]),
  source: citationSchema,
  figure: figureSchema.optional(),
  stem: bilingualTextSchema,
  correctKey: choiceKeySchema,
  choices: z
    .array(
      z.strictObject({
        key: choiceKeySchema,
        text: bilingualTextSchema,
        distractorRationale: bilingualTextSchema.optional(),
      }),
    )
    .length(3),
  explanation: bilingualTextSchema,
  retired: z.literal(true).optional(),
});

export const studyNoteSchema = z.strictObject({
  heading: bilingualTextSchema,
  text: bilingualTextSchema,
  source: citationSchema,
  figure: figureSchema.optional(),
});

/** `content/lessons/<topic>/<lesson>.yaml`; its questions are at the same path in `questions/`. */
export const lessonFileSchema = z.strictObject({
  title: bilingualTextSchema,
  notes: z.array(studyNoteSchema).min(3).max(5),
});

/** `content/units/<unit>.yaml`. `courses` maps a course ID to the unit's sort order in it. */
export const unitFileSchema = z.strictObject({
  title: bilingualTextSchema,
  topic: topicIdSchema,
  courses: z.record(idSchema, z.number()),
  lessons: z.array(idSchema).min(3).max(6),
});

export type BilingualText = z.infer<typeof bilingualTextSchema>;
export type ChoiceKey = z.infer<typeof choiceKeySchema>;
export type Citation = z.infer<typeof citationSchema>;
export type StudyNote = z.infer<typeof studyNoteSchema>;
export type TopicId = z.infer<typeof topicIdSchema>;
export type Question = z.infer<typeof questionSchema>;

/** A citation with its display text, such as "14 CFR 91.155" and "Basic VFR weather minimums". */
export interface ResolvedCitation extends Citation {
  label: string;
  heading: string;
}
