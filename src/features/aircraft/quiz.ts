import type { Handbook, HandbookFigure } from '@/content/aircraft-schema';
import { pickInteger, shuffleItems, type RandomSource } from '@/utils/random';

import { formatFigure } from './format-figure';

const QUESTION_COUNT = 8;
const CHOICE_COUNT = 3;
const DISTRACTOR_RATIOS = [0.75, 0.85, 1.15, 1.25];

export interface QuizQuestion {
  label: string;
  choices: string[];
  answer: string;
}

/** Rounds as coarsely as `reference`, so that the number of digits does not give the answer away. */
function roundLike(value: number, reference: number): number {
  const increment = [1000, 100, 10].find(
    (size) => reference % size === 0 && reference >= size * 10,
  );
  if (increment) return Math.round(value / increment) * increment;
  return Number(value.toFixed(String(reference).split('.')[1]?.length ?? 0));
}

function createQuestion(
  figure: HandbookFigure,
  figures: readonly HandbookFigure[],
  random: RandomSource,
): QuizQuestion {
  const { label, value, unit } = figure;
  // The aircraft's own neighbouring figures are the ones that students mix up.
  const neighborValues = figures
    .filter((other) => other.unit === unit && Math.abs(other.value / value - 1) < 0.3)
    .map((other) => other.value);
  const scaledValues = DISTRACTOR_RATIOS.map((ratio) => roundLike(value * ratio, value));
  const distractors = [
    ...new Set([...shuffleItems(random, neighborValues), ...shuffleItems(random, scaledValues)]),
  ];
  // The choices are sorted, so the answer's rank is drawn to keep it from tending to the middle.
  const lowerCount = pickInteger(random, 0, CHOICE_COUNT - 1);
  const lowerValues = distractors.filter((other) => other < value).slice(0, lowerCount);
  const higherValues = distractors.filter((other) => other > value);
  const values = [...new Set([value, ...lowerValues, ...higherValues, ...distractors])]
    .slice(0, CHOICE_COUNT)
    .sort((first, second) => first - second);
  return {
    label,
    choices: values.map((choice) => formatFigure({ value: choice, unit })),
    answer: formatFigure(figure),
  };
}

export function buildQuiz(
  { speeds, limits, fuel }: Handbook['knowledge'],
  random: RandomSource,
): QuizQuestion[] {
  const figures = [...speeds, ...limits, ...fuel];
  return shuffleItems(random, figures)
    .slice(0, QUESTION_COUNT)
    .map((figure) => createQuestion(figure, figures, random));
}
