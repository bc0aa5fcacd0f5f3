import { computeWindTriangle, formatDecimal, formatHeading } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: [
    'PA.VI.A.K5b',
    'PH.VII.A.K5b',
    'CA.VI.A.K5b',
    'CH.VII.A.K5b',
    'AI.II.I.K5a',
    'HI.II.J.K5a',
  ],
  source: { doc: 'FAA-H-8083-25C', locator: '16-13', keyTerms: ['wind triangle'] },
  difficulty: 3,
  lesson: 'pilotage-and-dead-reckoning',
  createVariant(random) {
    const trueCourseDeg = random.drawInteger(40, 240, 5);
    const windDirectionDeg = Math.round(trueCourseDeg / 10) * 10 + random.drawInteger(40, 110, 10);
    const windSpeedKt = random.drawInteger(15, 30, 5);
    const trueAirspeedKt = random.drawInteger(90, 130, 10);
    const triangle = computeWindTriangle({
      trueCourseDeg,
      trueAirspeedKt,
      windDirectionDeg,
      windSpeedKt,
    });
    if (!triangle) return undefined;
    const working = `${formatDecimal(trueCourseDeg)} + ${formatDecimal(triangle.windCorrectionDeg)} = ${formatHeading(triangle.trueHeadingDeg)}°.`;

    return buildVariant({
      stem: {
        en: `Find the true heading for a true course of ${formatHeading(trueCourseDeg)}° at ${formatDecimal(trueAirspeedKt)} KTAS, with wind from ${formatHeading(windDirectionDeg)}° at ${formatDecimal(windSpeedKt)} knots.`,
        es: `Calcula el rumbo verdadero para un curso verdadero de ${formatHeading(trueCourseDeg)}° a ${formatDecimal(trueAirspeedKt)} KTAS, con viento de los ${formatHeading(windDirectionDeg)}° a ${formatDecimal(windSpeedKt)} nudos.`,
      },
      unit: UNITS.heading,
      answer: triangle.trueHeadingDeg,
      mistakes: [
        {
          value: trueCourseDeg - triangle.windCorrectionDeg,
          en: 'That turns away from the wind.',
          es: 'Eso vira en sentido contrario al viento.',
        },
        {
          value: trueCourseDeg,
          en: 'That is the course, with no wind correction.',
          es: 'Ese es el curso, sin corrección por viento.',
        },
      ],
      explanation: {
        en: `The wind is from the right, and the wind triangle gives a ${formatDecimal(triangle.windCorrectionDeg)}° correction into it: ${working}`,
        es: `El viento viene de la derecha y el triángulo de viento da una corrección de ${formatDecimal(triangle.windCorrectionDeg)}° hacia él: ${working}`,
      },
    });
  },
};

export default template;
