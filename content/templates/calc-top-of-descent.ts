import { formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['IR.V.B.K1', 'IH.V.B.K1', 'AA.VI.C.K1', 'ATH.V.A'],
  source: { doc: 'FAA-H-8083-16B', locator: '3-3', keyTerms: ['divided by 300'] },
  difficulty: 2,
  lesson: 'ifr-arrivals',
  createVariant(random) {
    const crossingFt = random.drawInteger(2000, 7000, 1000);
    const lossFt = random.drawInteger(3000, 9000, 1500);
    const working = `${formatDecimal(lossFt)} ÷ 300 = ${formatDecimal(lossFt / 300, 1)} NM.`;

    return buildVariant({
      stem: {
        en: `You are at ${formatDecimal(crossingFt + lossFt)} feet and must cross a fix at ${formatDecimal(crossingFt)}. For a descent of about 3°, how far before the fix do you start down?`,
        es: `Estás a ${formatDecimal(crossingFt + lossFt)} pies y debes cruzar un fijo a ${formatDecimal(crossingFt)}. Para un descenso de unos 3°, ¿a qué distancia del fijo empiezas a bajar?`,
      },
      unit: UNITS.nauticalMiles,
      answer: lossFt / 300,
      mistakes: [
        {
          value: (crossingFt + lossFt) / 300,
          en: 'That uses your altitude instead of the altitude to lose.',
          es: 'Eso usa tu altitud en vez de la altitud por perder.',
        },
        {
          value: lossFt / 500,
          en: 'That divides by a 500 fpm rate, which gives minutes.',
          es: 'Eso divide entre un régimen de 500 fpm, lo que da minutos.',
        },
      ],
      explanation: {
        en: `Allow a mile for each 300 feet to lose: ${working}`,
        es: `Calcula una milla por cada 300 pies por perder: ${working}`,
      },
    });
  },
};

export default template;
