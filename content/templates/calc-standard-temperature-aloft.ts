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
    const thousands = random.drawInteger(4, 34) / 2;
    const temperatureC = 15 - 2 * thousands;
    const working = `15 − 2 × ${formatDecimal(thousands, 1)} = ${formatDecimal(temperatureC)} °C.`;

    return buildVariant({
      stem: {
        en: `What is the standard temperature at ${formatDecimal(thousands * 1000)} feet?`,
        es: `¿Cuál es la temperatura estándar a ${formatDecimal(thousands * 1000)} pies?`,
      },
      unit: UNITS.celsius,
      answer: temperatureC,
      mistakes: [
        {
          value: 15 - 3.5 * thousands,
          en: 'That uses 3.5 degrees, the Fahrenheit lapse rate.',
          es: 'Eso usa 3.5 grados, el gradiente en Fahrenheit.',
        },
        {
          value: 15 + 2 * thousands,
          en: 'That warms the air with height.',
          es: 'Eso calienta el aire con la altura.',
        },
      ],
      explanation: {
        en: `Start from 15 °C and take off 2 °C per 1,000 feet: ${working}`,
        es: `Parte de 15 °C y resta 2 °C por cada 1,000 pies: ${working}`,
      },
    });
  },
};

export default template;
