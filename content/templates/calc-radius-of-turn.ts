import { computeTurnRadiusFt, formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['PA.V.A.K2e', 'AI.IX.A.K3e'],
  source: { doc: 'FAA-H-8083-25C', locator: '5-39', keyTerms: ['11.26'] },
  difficulty: 3,
  lesson: 'turns-and-load-factor',
  createVariant(random) {
    const trueAirspeedKt = random.drawInteger(70, 140, 5);
    const bankDeg = random.drawItem([30, 45]);
    const radiusFt = computeTurnRadiusFt({ trueAirspeedKt, bankDeg });
    const working = `${formatDecimal(radiusFt * 2)} ft.`;

    return buildVariant({
      stem: {
        en: `Turn radius in feet is V² ÷ (11.26 × tan bank). With no margin, how wide must a valley be to reverse course at ${formatDecimal(trueAirspeedKt)} KTAS and ${formatDecimal(bankDeg)}° of bank?`,
        es: `El radio de viraje en pies es V² ÷ (11.26 × tan inclinación). Sin margen, ¿qué ancho necesita un valle para invertir el rumbo a ${formatDecimal(trueAirspeedKt)} KTAS y ${formatDecimal(bankDeg)}° de inclinación?`,
      },
      unit: UNITS.feet,
      answer: radiusFt * 2,
      mistakes: [
        {
          value: radiusFt,
          en: 'That is the radius; a course reversal takes the diameter.',
          es: 'Ese es el radio; invertir el rumbo requiere el diámetro.',
        },
        {
          value: radiusFt * Math.PI,
          en: 'That is the distance flown around the half circle.',
          es: 'Esa es la distancia volada en el semicírculo.',
        },
      ],
      explanation: {
        en: `The radius is ${formatDecimal(radiusFt)} feet, and the turn spans twice that: ${working}`,
        es: `El radio es de ${formatDecimal(radiusFt)} pies y el viraje abarca el doble: ${working}`,
      },
    });
  },
};

export default template;
