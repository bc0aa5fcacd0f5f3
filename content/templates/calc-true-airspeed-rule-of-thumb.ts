import { formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: [
    'PA.VI.A.K5d',
    'PH.VII.A.K5d',
    'IR.II.B.K1a',
    'IH.II.B.K1a',
    'AI.II.I.K5a',
    'HI.II.J.K5a',
  ],
  source: { doc: 'FAA-H-8083-25C', locator: '8-9', keyTerms: ['2 percent'] },
  difficulty: 2,
  lesson: 'airspeed-and-pitot-static',
  createVariant(random) {
    const calibratedKt = random.drawInteger(90, 130, 5);
    const thousands = random.drawInteger(4, 10);
    const trueAirspeedKt = calibratedKt * (1 + 0.02 * thousands);
    const working = `${formatDecimal(calibratedKt)} × ${formatDecimal(1 + 0.02 * thousands, 2)} = ${formatDecimal(trueAirspeedKt)} kt.`;

    return buildVariant({
      stem: {
        en: `You cruise at ${formatDecimal(thousands * 1000)} feet and ${formatDecimal(calibratedKt)} KCAS. By rule of thumb, what is your true airspeed?`,
        es: `Vuelas a ${formatDecimal(thousands * 1000)} pies y ${formatDecimal(calibratedKt)} KCAS. Según la regla práctica, ¿cuál es tu velocidad verdadera?`,
      },
      figure: { type: 'airspeed-indicator', airspeedKt: calibratedKt },
      unit: UNITS.knots,
      answer: trueAirspeedKt,
      mistakes: [
        {
          value: calibratedKt * (1 - 0.02 * thousands),
          en: 'That subtracts the correction; in thinner air true airspeed is higher.',
          es: 'Eso resta la corrección; en aire menos denso la velocidad verdadera es mayor.',
        },
        {
          value: calibratedKt * 1.02,
          en: 'That adds 2 percent once instead of for each 1,000 feet.',
          es: 'Eso suma 2 por ciento una sola vez y no por cada 1,000 pies.',
        },
      ],
      explanation: {
        en: `Add 2 percent for each 1,000 feet: ${working}`,
        es: `Suma 2 por ciento por cada 1,000 pies: ${working}`,
      },
    });
  },
};

export default template;
