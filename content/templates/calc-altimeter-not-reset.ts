import { formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: [
    'PA.I.G.K1h',
    'PH.I.G.K1i',
    'IR.II.B.K1a',
    'IH.II.B.K1a',
    'AI.II.E.K1h',
    'HI.II.F.K1i',
  ],
  source: { doc: 'FAA-H-8083-25C', locator: '8-5', keyTerms: ['1 inch of pressure'] },
  difficulty: 2,
  lesson: 'the-altimeter',
  createVariant(random) {
    const indicatedFt = random.drawInteger(3500, 8500, 1000);
    const settingInHg = random.drawInteger(2995, 3030, 5) / 100;
    const errorFt = random.drawInteger(200, 500, 50);
    const actualFt = indicatedFt - errorFt;
    const working = `${formatDecimal(indicatedFt)} − ${formatDecimal(errorFt)} = ${formatDecimal(actualFt)} ft.`;

    return buildVariant({
      stem: {
        en: `You hold ${formatDecimal(indicatedFt)} feet with ${formatDecimal(settingInHg, 2)} still set, but the local altimeter setting is ${formatDecimal(settingInHg - errorFt / 1000, 2)}. About how high are you?`,
        es: `Mantienes ${formatDecimal(indicatedFt)} pies con ${formatDecimal(settingInHg, 2)} aún ajustado, pero el ajuste altimétrico local es ${formatDecimal(settingInHg - errorFt / 1000, 2)}. ¿A qué altitud estás, aproximadamente?`,
      },
      figure: { type: 'altimeter', altitudeFt: indicatedFt, settingInHg },
      unit: UNITS.feetMsl,
      answer: actualFt,
      mistakes: [
        {
          value: indicatedFt + errorFt,
          en: 'That reverses the error; flying into lower pressure puts you lower.',
          es: 'Eso invierte el error; al volar hacia menor presión quedas más bajo.',
        },
        {
          value: indicatedFt - errorFt / 10,
          en: 'That uses 100 feet per inch instead of 1,000.',
          es: 'Eso usa 100 pies por pulgada en vez de 1,000.',
        },
      ],
      explanation: {
        en: `The pressure is ${formatDecimal(errorFt / 1000, 2)} inch lower, at about 1,000 feet an inch: ${working}`,
        es: `La presión es ${formatDecimal(errorFt / 1000, 2)} pulgadas menor, a unos 1,000 pies por pulgada: ${working}`,
      },
    });
  },
};

export default template;
