import { computeLoadFactor, computeStallSpeedKt, formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['PA.V.A.K2d', 'AI.IX.A.K3d'],
  source: { doc: 'FAA-H-8083-25C', locator: '5-34', keyTerms: ['square root'] },
  difficulty: 3,
  lesson: 'turns-and-load-factor',
  createVariant(random) {
    const stallSpeedKt = random.drawInteger(44, 66, 2);
    const bankDeg = random.drawItem([45, 60]);
    const loadFactor = computeLoadFactor(bankDeg);
    const turningKt = computeStallSpeedKt({ stallSpeedKt, loadFactor });
    const working = `${formatDecimal(stallSpeedKt)} × √${formatDecimal(loadFactor, 2)} = ${formatDecimal(turningKt)} kt.`;

    return buildVariant({
      stem: {
        en: `An airplane stalls at ${formatDecimal(stallSpeedKt)} knots with wings level. At what speed does it stall while holding altitude in a ${formatDecimal(bankDeg)}° bank?`,
        es: `Un avión entra en pérdida a ${formatDecimal(stallSpeedKt)} nudos con alas niveladas. ¿A qué velocidad lo hace al mantener la altitud con ${formatDecimal(bankDeg)}° de inclinación?`,
      },
      figure: { type: 'load-factor-graph', bankDeg },
      unit: UNITS.knots,
      answer: turningKt,
      mistakes: [
        {
          value: stallSpeedKt * loadFactor,
          en: 'That multiplies by the load factor instead of its square root.',
          es: 'Eso multiplica por el factor de carga y no por su raíz cuadrada.',
        },
        {
          value: stallSpeedKt,
          en: 'The critical angle of attack stays the same, but the speed does not.',
          es: 'El ángulo de ataque crítico no cambia, pero la velocidad sí.',
        },
      ],
      explanation: {
        en: `Stall speed grows with the square root of the load factor: ${working}`,
        es: `La velocidad de pérdida crece con la raíz cuadrada del factor de carga: ${working}`,
      },
    });
  },
};

export default template;
