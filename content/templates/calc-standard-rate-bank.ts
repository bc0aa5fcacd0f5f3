import { formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['IR.IV.A.K1', 'IH.IV.A.K1'],
  source: { doc: 'FAA-H-8083-15B', locator: '7-2', keyTerms: ['15 percent of the true airspeed'] },
  difficulty: 2,
  lesson: 'gyroscopic-instruments',
  createVariant(random) {
    const trueAirspeedKt = random.drawInteger(80, 160, 4);
    const bankDeg = trueAirspeedKt * 0.15;
    const working = `${formatDecimal(trueAirspeedKt)} × 0.15 ≈ ${formatDecimal(bankDeg)}°.`;

    return buildVariant({
      stem: {
        en: `About how much bank gives a standard-rate turn at ${formatDecimal(trueAirspeedKt)} KTAS?`,
        es: `¿Qué inclinación da aproximadamente un viraje de régimen estándar a ${formatDecimal(trueAirspeedKt)} KTAS?`,
      },
      unit: UNITS.degrees,
      answer: bankDeg,
      mistakes: [
        {
          value: trueAirspeedKt / 10,
          en: 'That divides by 10 and forgets to add half of the result.',
          es: 'Eso divide entre 10 y olvida sumar la mitad del resultado.',
        },
        {
          value: 30,
          en: 'The bank for a standard rate is not fixed; it grows with speed.',
          es: 'La inclinación para el régimen estándar no es fija; crece con la velocidad.',
        },
      ],
      explanation: {
        en: `Use about 15 percent of true airspeed: ${working}`,
        es: `Usa cerca del 15 por ciento de la velocidad verdadera: ${working}`,
      },
    });
  },
};

export default template;
