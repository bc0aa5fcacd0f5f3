import { z } from 'zod';

import { citationSchema, idSchema, type ResolvedCitation } from './study-schema';

export const gameCategorySchema = z.enum(['airplane', 'helicopter', 'drone']);

const itemFields = {
  id: idSchema,
  categories: z.array(gameCategorySchema).min(1),
  prompt: z.string(),
  /** Shown after the answer. */
  rule: z.string(),
  source: citationSchema,
};

export const gameItemSchema = z.discriminatedUnion('kind', [
  z.strictObject({ ...itemFields, kind: z.literal('legal'), isLegal: z.boolean() }),
  z
    .strictObject({
      ...itemFields,
      kind: z.literal('number'),
      answer: z.number(),
      distractors: z.array(z.number()).length(2),
      unit: z.string(),
    })
    .refine(
      ({ answer, distractors }) => new Set([answer, ...distractors]).size === 3,
      'answer and distractors must differ',
    ),
]);

export type GameCategory = z.infer<typeof gameCategorySchema>;
export type GameItem = z.infer<typeof gameItemSchema> & { source: ResolvedCitation };
