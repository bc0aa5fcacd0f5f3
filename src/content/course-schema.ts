import { z } from 'zod';

import type { BilingualText, Question, ResolvedCitation, StudyNote, TopicId } from './study-schema';

export const MIN_LESSON_SLOT_COUNT = 8;
/** A lesson can hold more slots than this, but one session plays at most this many. */
export const MAX_LESSON_SLOT_COUNT = 12;

export const certificateSchema = z.enum([
  'private',
  'instrument',
  'commercial',
  'multiengine',
  'instructor',
  'atp',
  'drone',
]);

export const categorySchema = z.enum(['airplane', 'helicopter', 'drone']);

const aircraftClassSchema = z.enum(['ASEL', 'AMEL']);

const testFormatSchema = z.strictObject({
  testCode: z.string(),
  title: z.string(),
  questionCount: z.int().positive(),
  timeLimitMinutes: z.int().positive(),
  passingScorePercent: z.int(),
  /** The longer limit that the ACS appendix still prints. */
  formerTimeLimitMinutes: z.int().positive().optional(),
  /** The test draws on the questions whose ACS code has this prefix. */
  acsPrefix: z.string(),
  blueprint: z
    .strictObject({
      provenance: z.enum(['primary', 'secondary']),
      source: z.string(),
      /** Relative weight by ACS area code. The weights do not always sum to 100. */
      areaWeights: z.record(z.string(), z.number().positive()),
    })
    .optional(),
});

/** `content/courses/<course>.yaml`. Only a published course is compiled. */
export const courseFileSchema = z.strictObject({
  title: z.string(),
  shortTitle: z.string(),
  published: z.boolean(),
  order: z.number(),
  certificate: certificateSchema,
  category: categorySchema,
  /** ACS tasks that are limited to other classes do not count toward coverage. */
  aircraftClass: aircraftClassSchema.optional(),
  /** ACS tasks that also apply to this class, already held, do not count toward coverage. */
  addedRatingTo: aircraftClassSchema.optional(),
  acsDoc: z.string(),
  acsPrefixes: z.array(z.string()).min(1),
  areas: z.record(z.string(), z.string()),
  tests: z.array(testFormatSchema),
});

export type Certificate = z.infer<typeof certificateSchema>;
export type Category = z.infer<typeof categorySchema>;
export type TestFormat = z.infer<typeof testFormatSchema>;

export interface CourseSummary {
  id: string;
  title: string;
  shortTitle: string;
  certificate: Certificate;
  category: Category;
  acsPrefixes: string[];
  unitCount: number;
  lessonCount: number;
  /** A template counts as one question. */
  questionCount: number;
}

export interface CourseQuestion extends Omit<Question, 'acsCodes' | 'source' | 'retired'> {
  acsCode: string;
  source: ResolvedCitation;
  topic: TopicId;
  lessonId: string;
  /** Present on each variant of a calculation template. */
  templateId?: string;
}

export interface CourseNote extends Omit<StudyNote, 'source'> {
  source: ResolvedCitation;
}

export interface CourseLesson {
  id: string;
  unitId: string;
  topic: TopicId;
  title: BilingualText;
  notes: CourseNote[];
  /** Each slot holds one question ID, or the variant IDs of one template. */
  slots: string[][];
}

export interface CourseUnit {
  id: string;
  title: BilingualText;
  topic: TopicId;
  lessonIds: string[];
}

export interface AcsArea {
  code: string;
  title: string;
}

export interface Course extends CourseSummary {
  acsDoc: string;
  /** The areas that have questions, in ACS order. */
  areas: AcsArea[];
  /** Text by task code (`PA.I.A`) or element code (`PA.I.A.K1`). Empty without FAA data. */
  acsTexts: Record<string, string>;
  tests: TestFormat[];
  /** In teaching order. */
  units: CourseUnit[];
  lessons: Record<string, CourseLesson>;
  questions: Record<string, CourseQuestion>;
}
