import {
  computeWindComponents,
  computeWindTriangle,
  formatDecimal,
  formatHeading,
} from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: [
    'PA.VI.A.K5a',
    'PH.VII.A.K5a',
    'CA.VI.A.K5a',
    'CH.VII.A.K5a',
    'AI.II.I.K5a',
    'HI.II.J.K5a',
  ],
  source: { doc: 'FAA-H-8083-25C', locator: '16-13', keyTerms: ['wind triangle'] },
  difficulty: 3,
  lesson: 'pilotage-and-dead-reckoning',
  createVariant(random) {
    const trueCourseDeg = random.drawInteger(80, 350, 10);
    const windDirectionDeg = trueCourseDeg - random.drawInteger(40, 60, 10);
    const windSpeedKt = random.drawInteger(20, 35, 5);
    const trueAirspeedKt = random.drawInteger(95, 135, 5);
    const triangle = computeWindTriangle({
      trueCourseDeg,
      trueAirspeedKt,
      windDirectionDeg,
      windSpeedKt,
    });
    const { headwindKt } = computeWindComponents({
      courseDeg: trueCourseDeg,
      windDirectionDeg,
      windSpeedKt,
    });
    if (!triangle) return undefined;
    const working = `${formatDecimal(triangle.groundSpeedKt)} kt.`;

    return buildVariant({
      stem: {
        en: `The forecast wind is from ${formatHeading(windDirectionDeg)}° at ${formatDecimal(windSpeedKt)} knots. What groundspeed results on a ${formatHeading(trueCourseDeg)}° true course at ${formatDecimal(trueAirspeedKt)} KTAS?`,
        es: `El viento pronosticado es de los ${formatHeading(windDirectionDeg)}° a ${formatDecimal(windSpeedKt)} nudos. ¿Qué velocidad respecto al suelo resulta en un curso verdadero de ${formatHeading(trueCourseDeg)}° a ${formatDecimal(trueAirspeedKt)} KTAS?`,
      },
      unit: UNITS.knots,
      answer: triangle.groundSpeedKt,
      mistakes: [
        {
          value: triangle.groundSpeedKt + 2 * headwindKt,
          en: 'That treats the wind as blowing toward its stated direction.',
          es: 'Eso supone que el viento sopla hacia la dirección indicada.',
        },
        {
          value: trueAirspeedKt - windSpeedKt,
          en: 'That subtracts the whole wind, though part of it is crosswind.',
          es: 'Eso resta todo el viento, aunque una parte es cruzada.',
        },
      ],
      explanation: {
        en: `The headwind part is ${formatDecimal(headwindKt)} knots. With the crab into the crosswind, the wind triangle gives ${working}`,
        es: `La componente de frente es de ${formatDecimal(headwindKt)} nudos. Con la corrección de deriva, el triángulo de viento da ${working}`,
      },
    });
  },
};

export default template;
