import { formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: [
    'PA.I.C.K3c',
    'PH.I.C.K3c',
    'IR.I.B.K3c',
    'IH.I.B.K3c',
    'CA.I.C.K3c',
    'CH.I.C.K3c',
    'AI.III.C.K3c',
    'HI.III.C.K3c',
    'AA.I.C.K3c',
    'ATH.I.B',
  ],
  source: { doc: 'FAA-H-8083-25C', locator: '4-3', keyTerms: ['standard temperature lapse rate'] },
  difficulty: 2,
  lesson: 'stability-and-temperature',
  createVariant(random) {
    const thousands = random.drawInteger(3, 12);
    const deviationC = random.drawInteger(4, 18);
    const standardC = 15 - 2 * thousands;
    const temperatureC = standardC + deviationC;
    const working = `${formatDecimal(deviationC)} °C.`;

    return buildVariant({
      stem: {
        en: `The outside air is ${formatDecimal(temperatureC)} °C at a pressure altitude of ${formatDecimal(thousands * 1000)} feet. How far above standard is that?`,
        es: `El aire exterior está a ${formatDecimal(temperatureC)} °C a una altitud de presión de ${formatDecimal(thousands * 1000)} pies. ¿Cuánto supera la temperatura estándar?`,
      },
      unit: UNITS.celsius,
      answer: deviationC,
      mistakes: [
        {
          value: temperatureC - 15,
          en: 'That compares with the sea-level standard.',
          es: 'Eso compara con el estándar al nivel del mar.',
        },
        {
          value: temperatureC + 2 * thousands,
          en: 'That starts the standard atmosphere at 0 °C instead of 15.',
          es: 'Eso inicia la atmósfera estándar en 0 °C y no en 15.',
        },
      ],
      explanation: {
        en: `Standard at that altitude is ${formatDecimal(standardC)} °C, so the air is warmer by ${working}`,
        es: `El estándar a esa altitud es ${formatDecimal(standardC)} °C, así que el aire lo supera en ${working}`,
      },
    });
  },
};

export default template;
