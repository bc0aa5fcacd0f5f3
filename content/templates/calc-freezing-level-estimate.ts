import { formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: [
    'PA.I.C.K3i',
    'PH.I.C.K3i',
    'IR.I.B.K3i',
    'IH.I.B.K3i',
    'CA.I.C.K3i',
    'CH.I.C.K3i',
    'AI.III.C.K3i',
    'HI.III.C.K3i',
    'AA.I.C.K3i',
    'ATH.I.B',
  ],
  source: { doc: 'FAA-H-8083-25C', locator: '4-3', keyTerms: ['standard temperature lapse rate'] },
  difficulty: 2,
  lesson: 'icing-and-fog',
  createVariant(random) {
    const temperatureC = random.drawInteger(6, 18, 3);
    const elevationFt = random.drawInteger(500, 2300, 50);
    const altitudeFt = elevationFt + (temperatureC / 2) * 1000;
    const working = `${formatDecimal(elevationFt)} + ${formatDecimal(temperatureC)} ÷ 2 × 1,000 = ${formatDecimal(altitudeFt)} ft.`;

    return buildVariant({
      stem: {
        en: `It is ${formatDecimal(temperatureC)} °C at a field elevation of ${formatDecimal(elevationFt)} feet. With the standard lapse rate, where is the freezing level?`,
        es: `Hay ${formatDecimal(temperatureC)} °C en un campo con ${formatDecimal(elevationFt)} pies de elevación. Con el gradiente estándar, ¿dónde está el nivel de congelación?`,
      },
      unit: UNITS.feetMsl,
      answer: altitudeFt,
      mistakes: [
        {
          value: altitudeFt - elevationFt,
          en: 'That leaves out the field elevation.',
          es: 'Eso omite la elevación del campo.',
        },
        {
          value: elevationFt + (temperatureC / 3) * 1000,
          en: 'That uses 3 °C per 1,000 feet, the rate for rising dry air.',
          es: 'Eso usa 3 °C por cada 1,000 pies, la tasa del aire seco que asciende.',
        },
      ],
      explanation: {
        en: `The air cools 2 °C per 1,000 feet: ${working}`,
        es: `El aire se enfría 2 °C por cada 1,000 pies: ${working}`,
      },
    });
  },
};

export default template;
