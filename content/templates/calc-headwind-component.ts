import { computeWindComponents, formatDecimal, formatHeading } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['PA.I.F.K1', 'AI.II.F.K1'],
  source: {
    doc: 'FAA-H-8083-25C',
    locator: '11-25',
    keyTerms: ['Crosswind and Headwind Component Chart'],
  },
  difficulty: 2,
  lesson: 'airplane-cruise-and-crosswind-charts',
  createVariant(random) {
    const runway = random.drawInteger(9, 36);
    const windAngleDeg = random.drawItem([40, 50, 60, 70]);
    const windSpeedKt = random.drawInteger(16, 32, 2);
    const { crosswindKt, headwindKt } = computeWindComponents({
      courseDeg: 0,
      windDirectionDeg: windAngleDeg,
      windSpeedKt,
    });
    const working = `${formatDecimal(windSpeedKt)} × cos ${formatDecimal(windAngleDeg)}° = ${formatDecimal(headwindKt)} kt.`;

    return buildVariant({
      stem: {
        en: `For a takeoff on runway ${formatDecimal(runway)}, the ATIS gives ${formatHeading(runway * 10 - windAngleDeg)}° at ${formatDecimal(windSpeedKt)} knots. How much headwind may you use in the distance chart?`,
        es: `Para despegar de la pista ${formatDecimal(runway)}, el ATIS da ${formatHeading(runway * 10 - windAngleDeg)}° a ${formatDecimal(windSpeedKt)} nudos. ¿Cuánto viento de frente puedes usar en la tabla de distancias?`,
      },
      figure: { type: 'crosswind-chart', windAngleDeg, windSpeedKt },
      unit: UNITS.knots,
      answer: headwindKt,
      mistakes: [
        {
          value: crosswindKt,
          en: 'That is the crosswind component.',
          es: 'Esa es la componente cruzada.',
        },
        {
          value: windSpeedKt,
          en: 'That counts the whole wind as headwind.',
          es: 'Eso cuenta todo el viento como viento de frente.',
        },
      ],
      explanation: {
        en: `The wind is ${formatDecimal(windAngleDeg)}° off the runway. Read across from the point: ${working}`,
        es: `El viento está a ${formatDecimal(windAngleDeg)}° de la pista. Lee en horizontal desde el punto: ${working}`,
      },
    });
  },
};

export default template;
