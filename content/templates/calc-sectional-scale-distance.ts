import { formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: [
    'PA.VI.A.K1',
    'PH.VII.A.K1',
    'UA.V.B.K6a',
    'CA.VI.A.K1',
    'CH.VII.A.K1',
    'AI.II.I.K10',
    'HI.II.J.K10',
  ],
  source: { doc: 'FAA-H-8083-25C', locator: '16-2', keyTerms: ['6.86'] },
  difficulty: 2,
  lesson: 'sectional-coordinates-and-scale',
  createVariant(random) {
    const lengthIn = random.drawInteger(6, 40) / 4;
    const distanceNm = lengthIn * 6.86;
    const working = `${formatDecimal(lengthIn, 2)} × 6.86 = ${formatDecimal(distanceNm, 1)} NM.`;

    return buildVariant({
      stem: {
        en: `Two points are ${formatDecimal(lengthIn, 2)} inches apart on a sectional chart. How far apart are they on the ground?`,
        es: `Dos puntos están a ${formatDecimal(lengthIn, 2)} pulgadas en una carta seccional. ¿Qué distancia los separa en el terreno?`,
      },
      unit: UNITS.nauticalMiles,
      answer: distanceNm,
      mistakes: [
        {
          value: lengthIn * 8,
          en: 'That uses about 8 miles an inch, which is statute miles.',
          es: 'Eso usa unas 8 millas por pulgada, que son millas terrestres.',
        },
        {
          value: distanceNm / 2,
          en: 'That uses the scale of a terminal area chart.',
          es: 'Eso usa la escala de una carta de área terminal.',
        },
      ],
      explanation: {
        en: `At 1:500,000 an inch is 6.86 NM: ${working}`,
        es: `A escala 1:500,000 una pulgada son 6.86 NM: ${working}`,
      },
    });
  },
};

export default template;
