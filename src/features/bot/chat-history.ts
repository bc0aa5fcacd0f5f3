import { z } from 'zod';

import { defineLocalValue } from '@/sync';

export const MAX_QUESTION_LENGTH = 600;
export const MAX_EXCHANGE_COUNT = 100;

const exchangeSchema = z.object({
  id: z.string(),
  question: z.string(),
  kind: z.enum(['study', 'quotation', 'metar', 'aircraft', 'declined']),
  title: z.string().optional(),
  answer: z.string(),
  citations: z.array(
    z.object({
      doc: z.string(),
      locator: z.string(),
      heading: z.string().optional(),
      keyTerms: z.array(z.string()).optional(),
    }),
  ),
  aircraftIds: z.array(z.string()).optional(),
});

/** A question and the bot's reply. */
export type Exchange = z.infer<typeof exchangeSchema>;

/** Oldest first. */
export const chatHistory = defineLocalValue({ name: 'botChat', schema: z.array(exchangeSchema) });
