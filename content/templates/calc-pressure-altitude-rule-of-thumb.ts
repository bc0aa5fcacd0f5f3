import { formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: [
    'PA.I.F.K2a',
    'PH.I.F.K2a',
    'IR.II.B.K1a',
    'IH.II.B.K1a',
    'AI.II.F.K2a',
    'HI.II.G.K2a',
  ],
  source: { doc: 'FAA-H-8083-25C', locator: '8-5', keyTerms: ['1,000 feet of altitude'] },
  difficulty: 2,
  lesson: 'the-altimeter',
  createVariant(random) {
    const elevationFt = random.drawInteger(900, 5400, 50);
    const correctionFt = random.drawInteger(150, 450, 10);
    const altitudeFt = elevationFt - correctionFt;
    const working = `${formatDecimal(elevationFt)} − ${formatDecimal(correctionFt)} = ${formatDecimal(altitudeFt)} ft.`;

    return buildVariant({
      stem: {
        en: `Field elevation is ${formatDecimal(elevationFt)} feet and the altimeter setting is ${formatDecimal(29.92 + correctionFt / 1000, 2)}. About what does the altimeter read on the ramp with 29.92 set?`,
        es: `La elevación del campo es de ${formatDecimal(elevationFt)} pies y el ajuste altimétrico es ${formatDecimal(29.92 + correctionFt / 1000, 2)}. ¿Qué indica aproximadamente el altímetro en plataforma con 29.92?`,
      },
      unit: UNITS.feet,
      answer: altitudeFt,
      mistakes: [
        {
          value: elevationFt + correctionFt,
          en: 'That adds the difference; lowering the setting lowers the reading.',
          es: 'Eso suma la diferencia; al bajar el ajuste baja la lectura.',
        },
        {
          value: elevationFt,
          en: 'That is the reading with the local setting.',
          es: 'Esa es la lectura con el ajuste local.',
        },
      ],
      explanation: {
        en: `The setting goes down ${formatDecimal(correctionFt / 1000, 2)} inch, so pressure altitude is ${working}`,
        es: `El ajuste baja ${formatDecimal(correctionFt / 1000, 2)} pulgadas, así que la altitud de presión es ${working}`,
      },
    });
  },
};

export default template;
