import { formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['PA.IV.B.K2', 'CA.IV.B.K2', 'AI.VII.B.K3'],
  source: { doc: 'FAA-H-8083-3C', locator: '9-20', keyTerms: ['one-half of the wind gust'] },
  difficulty: 2,
  lesson: 'airplane-normal-and-crosswind-landings',
  createVariant(random) {
    const approachKt = random.drawInteger(60, 80, 5);
    const windKt = random.drawInteger(8, 16, 2);
    const gustFactorKt = random.drawInteger(6, 14, 2);
    const working = `${formatDecimal(approachKt)} + ${formatDecimal(gustFactorKt / 2)} = ${formatDecimal(approachKt + gustFactorKt / 2)} kt.`;

    return buildVariant({
      stem: {
        en: `Your normal approach speed is ${formatDecimal(approachKt)} knots. The wind is ${formatDecimal(windKt)}, gusting ${formatDecimal(windKt + gustFactorKt)}. Unless the handbook says otherwise, what speed do you fly?`,
        es: `Tu velocidad normal de aproximación es de ${formatDecimal(approachKt)} nudos. El viento es de ${formatDecimal(windKt)} con ráfagas de ${formatDecimal(windKt + gustFactorKt)}. Si el manual no indica otra cosa, ¿qué velocidad vuelas?`,
      },
      unit: UNITS.knots,
      answer: approachKt + gustFactorKt / 2,
      mistakes: [
        {
          value: approachKt + gustFactorKt,
          en: 'That adds the whole gust factor, and the airplane floats.',
          es: 'Eso suma todo el factor de ráfaga y el avión flota.',
        },
        {
          value: approachKt,
          en: 'That leaves no margin for a gust that drops away.',
          es: 'Eso no deja margen para una ráfaga que cesa.',
        },
      ],
      explanation: {
        en: `Add half of the ${formatDecimal(gustFactorKt)}-knot gust factor: ${working}`,
        es: `Suma la mitad del factor de ráfaga de ${formatDecimal(gustFactorKt)} nudos: ${working}`,
      },
    });
  },
};

export default template;
