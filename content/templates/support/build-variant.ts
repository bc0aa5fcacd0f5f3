import type { BilingualText } from '@/content/study-schema';
import type { TemplateVariant } from '@/content/template-schema';

import type { Unit } from './units';

/** The value that a named mistake produces. */
interface Mistake extends BilingualText {
  value: number;
}

interface Calculation extends Pick<TemplateVariant, 'stem' | 'figure' | 'explanation'> {
  unit: Unit;
  answer: number;
  mistakes: [Mistake, Mistake];
}

/** Returns `undefined`, so the compiler draws again, when the choices are impossible or too close. */
export function buildVariant({
  unit,
  answer,
  mistakes,
  ...texts
}: Calculation): TemplateVariant | undefined {
  const values = [answer, ...mistakes.map(({ value }) => value)];
  const isUsable = values.every(
    (value, index) =>
      Number.isFinite(value) &&
      (value > 0 || unit.allowsNegative) &&
      values
        .slice(index + 1)
        .every((otherValue) => Math.abs(value - otherValue) >= unit.minimumGap),
  );
  if (!isUsable) return undefined;

  const toDistractor = ({
    value,
    ...rationale
  }: Mistake): TemplateVariant['distractors'][number] => ({ text: unit.format(value), rationale });
  return {
    ...texts,
    answer: unit.format(answer),
    distractors: [toDistractor(mistakes[0]), toDistractor(mistakes[1])],
  };
}
