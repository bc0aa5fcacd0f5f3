import { formatHeading, normalizeDegrees, roundHeading, type VorIndication } from '@/aviation';
import { pickInteger, pickItem, type RandomSource } from '@/utils/random';

import type { Check } from '../results';

export interface RadialProblem {
  radialDeg: number;
  /** Irrelevant to the answer, which is the lesson. */
  headingDeg: number;
  initialCourseDeg: number;
  choicesDeg: number[];
}

export function createRadialProblem(random: RandomSource): RadialProblem {
  const radialDeg = pickInteger(random, 1, 36) * 10;
  const nearbyDeg = radialDeg + pickItem(random, [-30, -20, 20, 30]);
  return {
    radialDeg,
    headingDeg: pickInteger(random, 1, 36) * 10,
    initialCourseDeg: normalizeDegrees(radialDeg + pickItem(random, [-130, -60, -40, 40, 60, 130])),
    choicesDeg: [radialDeg, radialDeg + 180, nearbyDeg, nearbyDeg + 180]
      .map(roundHeading)
      .sort((first, second) => first - second),
  };
}

export function gradeRadial({ radialDeg }: RadialProblem, answerDeg: number): Check {
  return {
    passed: answerDeg === radialDeg,
    title: `The ${formatHeading(radialDeg)} radial`,
    detail: `The needle centers on ${formatHeading(radialDeg)}° with FROM, and on ${formatHeading(radialDeg + 180)}° with TO.`,
  };
}

export function describeIndication(
  { deflectionDots, flag }: VorIndication,
  courseDeg: number,
): string {
  const course = `${formatHeading(courseDeg)}°`;
  if (flag === 'off')
    return `You are abeam the station on a ${course} course, where the flag changes between TO and FROM.`;
  const flagSentence = `${flag.toUpperCase()}: flying ${course} takes you ${flag === 'to' ? 'closer to' : 'farther from'} the station.`;
  if (Math.abs(deflectionDots) < 0.5)
    return `${flagSentence} The needle is centered, so you are on that course.`;
  return `${flagSentence} On that heading the course is to your ${deflectionDots > 0 ? 'right' : 'left'}.`;
}
