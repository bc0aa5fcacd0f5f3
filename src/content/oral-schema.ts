import { z } from 'zod';

import type { AcsArea } from './course-schema';
import { citationSchema, type ResolvedCitation } from './study-schema';

const keyPointSchema = z.strictObject({
  /** A sentence of the model answer. */
  text: z.string().min(1),
  /** An answer makes the point when it has all the words of any one phrase, in any order. */
  phrases: z.array(z.string().min(1)).min(1),
});

const oralQuestionSchema = z.strictObject({
  id: z.string().regex(/^oral(-[a-z0-9]+)+$/),
  acsCodes: z.array(z.string()).min(1),
  source: citationSchema,
  question: z.string().min(1),
  keyPoints: z.array(keyPointSchema).min(1).max(6),
  /** Asked once when a key point is missed. Its answer is graded against the missed points. */
  followUp: z.string().min(1),
});

/** `content/oral/<topic>.yaml`. */
export const oralFileSchema = z.strictObject({
  /** Limits the file to these courses. By default a question serves each course of its codes. */
  courses: z.array(z.string()).optional(),
  questions: z.array(oralQuestionSchema),
});

export type KeyPoint = z.infer<typeof keyPointSchema>;

export interface OralQuestion extends Omit<
  z.infer<typeof oralQuestionSchema>,
  'source' | 'acsCodes'
> {
  /** The question's first code in the course's standard. */
  acsCode: string;
  source: ResolvedCitation;
}

/** The bundled data `oral/<course ID>`. */
export interface OralBank {
  areas: AcsArea[];
  questions: OralQuestion[];
  equivalents: string[][];
}
