import { formatNumber, MINUTES_PER_HOUR } from '@/aviation';
import { parseNumber } from '@/utils/parse-number';

import type { Calculator, InputSpec, CalculationError, Solution } from './tool';

export type InputTexts = Partial<Record<string, string>>;

interface Evaluation {
  errorsByKey: InputTexts;
  outcome: Solution | CalculationError;
}

function parseInput(text: string, { isDuration }: InputSpec): number | undefined {
  const [, hours, minutes] = (isDuration && /^(\d*):([0-5]\d)$/.exec(text.trim())) || [];
  return minutes ? Number(hours) * MINUTES_PER_HOUR + Number(minutes) : parseNumber(text);
}

function getInputError(
  value: number,
  { label, min, max, unit, isDuration }: InputSpec,
): string | undefined {
  if (Number.isNaN(value))
    return `${label} must be ${isDuration ? 'minutes, or a time like 1:30' : 'a number'}`;
  if (value >= min && value <= max) return undefined;
  return `${label} must be from ${formatNumber(min)} to ${formatNumber(max)} ${unit}`.trim();
}

/** An input that is absent from `texts` has its initial text. */
export function evaluateCalculator(calculator: Calculator, texts: InputTexts): Evaluation {
  const values: Record<string, number> = {};
  const errorsByKey: InputTexts = {};
  const errorMessages: string[] = [];
  for (const [key, input] of Object.entries(calculator.inputs)) {
    const value = parseInput(texts[key] ?? input.initialText, input);
    if (value === undefined) {
      errorMessages.push(`${input.label} is needed.`);
      continue;
    }
    values[key] = value;
    errorsByKey[key] = getInputError(value, input);
    if (errorsByKey[key]) errorMessages.push(`${errorsByKey[key]}.`);
  }
  const [errorMessage] = errorMessages;
  return { errorsByKey, outcome: errorMessage ? { errorMessage } : calculator.solve(values) };
}
