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
    const runway = random.drawInteger(1, 28);
    const windAngleDeg = random.drawItem([20, 30, 60, 70]);
    const windSpeedKt = random.drawInteger(14, 30, 2);
    const { crosswindKt, headwindKt } = computeWindComponents({
      courseDeg: 0,
      windDirectionDeg: windAngleDeg,
      windSpeedKt,
    });
    const working = `${formatDecimal(windSpeedKt)} × sin ${formatDecimal(windAngleDeg)}° = ${formatDecimal(crosswindKt)} kt.`;

    return buildVariant({
      stem: {
        en: `The tower reports wind ${formatHeading(runway * 10 + windAngleDeg)}° at ${formatDecimal(windSpeedKt)} knots. What is the crosswind component on runway ${formatDecimal(runway)}?`,
        es: `La torre informa viento de ${formatHeading(runway * 10 + windAngleDeg)}° a ${formatDecimal(windSpeedKt)} nudos. ¿Cuál es la componente cruzada en la pista ${formatDecimal(runway)}?`,
      },
      figure: { type: 'crosswind-chart', windAngleDeg, windSpeedKt },
      unit: UNITS.knots,
      answer: crosswindKt,
      mistakes: [
        {
          value: headwindKt,
          en: 'That is the headwind component.',
          es: 'Esa es la componente de frente.',
        },
        {
          value: (windSpeedKt * windAngleDeg) / 180,
          en: 'That shares the wind out over 180°; at 90° all of it is crosswind.',
          es: 'Eso reparte el viento en 180°; a 90° todo es viento cruzado.',
        },
      ],
      explanation: {
        en: `The wind is ${formatDecimal(windAngleDeg)}° off the runway. Read down from the point: ${working}`,
        es: `El viento está a ${formatDecimal(windAngleDeg)}° de la pista. Lee hacia abajo desde el punto: ${working}`,
      },
    });
  },
};

export default template;
