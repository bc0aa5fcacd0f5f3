import { computeAngleDifferenceDeg } from '@/aviation';
import type { FlightAnimation } from '@/content/flight-schema';
import type { Tolerance } from '@/content/maneuver-schema';

import { getKeyframeProgress } from './compile-flight';

type Range = [minimum: number, maximum: number];

/** A limit without a number, such as "no side drift", allows only a rounding error. */
const EXACT_RANGE: Range = [-0.5, 0.5];

/** The first match applies. */
const LIMIT_FORMS: [RegExp, (first: number, second: number, reference: number) => Range][] = [
  [/^±1\/2 of that altitude/, (_first, _second, reference) => [-reference / 2, reference / 2]],
  [/^± ?(\d+)/, (margin) => [-margin, margin]],
  [/^\+(\d+)\/-(\d+)/, (above, below) => [-below, above]],
  [/^within (\d+) feet beyond/, (distance) => [0, distance]],
  [/^within (\d+)/, (margin) => [-margin, margin]],
  [/^no lower than (\d+)/, (minimum) => [minimum, Infinity]],
  [/^not to exceed (\d+)/, (maximum) => [-Infinity, maximum]],
  [/^(?:between )?(\d+)°? (?:to|and) (\d+)/, (minimum, maximum) => [minimum, maximum]],
  [/^approximately (\d+)/, (target) => [target - 2, target + 2]],
  [/^(\d+)° bank/, (target) => [target - 2, target + 2]],
  [/^\D+$/, () => EXACT_RANGE],
];

/** The deviations from `reference` that the words of the ACS allow. */
export function parseLimit(limit: string, reference: number): Range {
  for (const [pattern, createRange] of LIMIT_FORMS) {
    const match = pattern.exec(limit.toLowerCase().replace(/,/g, ''));
    if (match) return createRange(Number(match[1]), Number(match[2]), reference);
  }
  throw new Error(`limit "${limit}" has no known form`);
}

function computeDeviation({ quantity, reference }: Tolerance['check'], value: number): number {
  if (quantity === 'headingDeg') return computeAngleDifferenceDeg(reference, value);
  return (quantity === 'bankDeg' ? Math.abs(value) : value) - reference;
}

/** Describes the first frame outside the tolerance. Undefined when there is none. */
export function findToleranceViolation(
  animation: FlightAnimation,
  { label, limit, check }: Pick<Tolerance, 'label' | 'limit' | 'check'>,
): string | undefined {
  const values = animation.frames[check.quantity];
  const getFrameIndex = (keyframeId: string): number =>
    Math.round(getKeyframeProgress(animation, keyframeId) * (values.length - 1));
  const checkedValues = values.slice(
    getFrameIndex(check.from),
    getFrameIndex(check.to ?? check.from) + 1,
  );
  if (checkedValues.length === 0) return `${label}: keyframe ${check.to} is before ${check.from}`;

  const [minimum, maximum] = parseLimit(limit, check.reference);
  const outlier = checkedValues.find((value) => {
    const deviation = computeDeviation(check, value);
    return deviation < minimum || deviation > maximum;
  });
  return outlier === undefined
    ? undefined
    : `${label}: ${check.quantity} ${outlier} breaks "${limit}" at reference ${check.reference}`;
}
