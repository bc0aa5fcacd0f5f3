import { z } from 'zod';

/** Groups of interchangeable words, written as one comma-separated line each. */
const synonymGroupsSchema = z.array(
  z
    .string()
    .transform((line) => line.split(', '))
    .pipe(z.array(z.string().min(1)).min(2)),
);

const wordListSchema = z.string().transform((text) => text.trim().split(/\s+/));

/** `content/glossary.yaml`. */
export const glossarySchema = z.strictObject({
  /** Exact equivalents. The bot searches with them and the mock oral grades with them. */
  equivalents: synonymGroupsSchema,
  /** Looser and Spanish wordings, for the bot's search only. */
  searchSynonyms: synonymGroupsSchema,
  /** By file name in `content/aircraft/`. An alias is lowercase words without punctuation. */
  aircraft: z.record(
    z.string(),
    z.strictObject({ name: z.string(), aliases: z.array(z.string().regex(/^[a-z0-9 ]+$/)) }),
  ),
  stopWords: z.strictObject({ en: wordListSchema, es: wordListSchema }),
});

export type Glossary = z.infer<typeof glossarySchema>;
