import type { z } from 'zod';

import { choiceKeySchema, type questionSchema } from '@/content/study-schema';
import type { QuestionTemplate, TemplateRandom, TemplateVariant } from '@/content/template-schema';
import { createSeededRandom, pickInteger, pickItem } from '@/utils/random';

export const VARIANT_COUNT = 20;
const MAX_DRAW_COUNT = 500;

type QuestionInput = z.input<typeof questionSchema>;

function createTemplateRandom(seedText: string): TemplateRandom {
  const random = createSeededRandom(seedText);
  return {
    drawInteger: (min, max, step = 1) =>
      min + step * pickInteger(random, 0, Math.floor((max - min) / step)),
    drawItem: (items) => pickItem(random, items),
  };
}

function getVariantSignature({ stem, figure }: TemplateVariant): string {
  return JSON.stringify([stem.en, figure]);
}

function drawVariant(
  template: QuestionTemplate,
  variantId: string,
  usedSignatures: Set<string>,
): TemplateVariant | undefined {
  const random = createTemplateRandom(variantId);
  for (let drawCount = 0; drawCount < MAX_DRAW_COUNT; drawCount += 1) {
    const variant = template.createVariant(random);
    if (!variant || usedSignatures.has(getVariantSignature(variant))) continue;
    const texts = [variant.answer.en, ...variant.distractors.map(({ text }) => text.en)];
    if (new Set(texts).size === texts.length) return variant;
  }
  return undefined;
}

/** Up to VARIANT_COUNT questions, with IDs `<templateId>-v01` onward. */
export function expandTemplate(templateId: string, template: QuestionTemplate): QuestionInput[] {
  const { acsCodes, difficulty, source } = template;
  const usedSignatures = new Set<string>();
  const questions: QuestionInput[] = [];
  for (let index = 0; index < VARIANT_COUNT; index += 1) {
    const id = `${templateId}-v${String(index + 1).padStart(2, '0')}`;
    const variant = drawVariant(template, id, usedSignatures);
    if (!variant) break;
    usedSignatures.add(getVariantSignature(variant));
    const { stem, figure, answer, distractors, explanation } = variant;
    const keys = choiceKeySchema.options;
    const correctKey = keys[index % keys.length] ?? 'A';
    const choices = keys.map((key) => {
      if (key === correctKey) return { key, text: answer };
      const isFirstDistractor = key === keys.find((otherKey) => otherKey !== correctKey);
      const { text, rationale } = distractors[isFirstDistractor ? 0 : 1];
      return { key, text, distractorRationale: rationale };
    });
    questions.push({
      id,
      acsCodes,
      difficulty,
      source,
      figure,
      stem,
      correctKey,
      choices,
      explanation,
    });
  }
  return questions;
}
