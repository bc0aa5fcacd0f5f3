import type { z } from 'zod';

import type { figureSchema } from './figure-schema';
import type { BilingualText, Citation } from './study-schema';

/** Seeded by the variant ID, so a variant is the same in every build. */
export interface TemplateRandom {
  /** One of `min`, `min + step`, ... up to and including `max`. `step` defaults to 1. */
  drawInteger(min: number, max: number, step?: number): number;
  drawItem<Item>(items: readonly Item[]): Item;
}

export interface TemplateDistractor {
  text: BilingualText;
  /** Names the mistake that produces this value. */
  rationale: BilingualText;
}

export interface TemplateVariant {
  stem: BilingualText;
  figure?: z.input<typeof figureSchema>;
  answer: BilingualText;
  distractors: [TemplateDistractor, TemplateDistractor];
  explanation: BilingualText;
}

/** The default export of `content/templates/<id>.ts`. */
export interface QuestionTemplate {
  acsCodes: string[];
  source: Citation;
  difficulty: 1 | 2 | 3;
  /** ID of the lesson that holds the template. */
  lesson: string;
  /**
   * Returns undefined to reject the drawn inputs. The compiler also draws again when two choices
   * are equal or when the variant repeats an earlier one.
   */
  createVariant(random: TemplateRandom): TemplateVariant | undefined;
}
