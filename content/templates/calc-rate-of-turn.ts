import { computeTurnRateDegPerSec, formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['PA.V.A.K2e', 'AI.IX.A.K3e'],
  source: { doc: 'FAA-H-8083-25C', locator: '5-38', keyTerms: ['1,091'] },
  difficulty: 3,
  lesson: 'turns-and-load-factor',
  createVariant(random) {
    const trueAirspeedKt = random.drawInteger(80, 150, 5);
    const bankDeg = random.drawItem([30, 45]);
    const rateDegPerSec = computeTurnRateDegPerSec({ trueAirspeedKt, bankDeg });
    const working = `1,091 × tan ${formatDecimal(bankDeg)}° ÷ ${formatDecimal(trueAirspeedKt * 2)} = ${formatDecimal(rateDegPerSec / 2, 1)}°/s.`;

    return buildVariant({
      stem: {
        en: `A level turn at ${formatDecimal(trueAirspeedKt)} KTAS gives ${formatDecimal(rateDegPerSec, 1)}° per second. What rate does the same ${formatDecimal(bankDeg)}° bank give at ${formatDecimal(trueAirspeedKt * 2)} KTAS?`,
        es: `Un viraje nivelado a ${formatDecimal(trueAirspeedKt)} KTAS da ${formatDecimal(rateDegPerSec, 1)}° por segundo. ¿Qué régimen da la misma inclinación de ${formatDecimal(bankDeg)}° a ${formatDecimal(trueAirspeedKt * 2)} KTAS?`,
      },
      unit: UNITS.degreesPerSecond,
      answer: rateDegPerSec / 2,
      mistakes: [
        {
          value: rateDegPerSec * 2,
          en: 'More speed slows the turn; it does not quicken it.',
          es: 'Más velocidad hace el viraje más lento, no más rápido.',
        },
        {
          value: rateDegPerSec / 4,
          en: 'It is the radius that changes with the square of speed.',
          es: 'Es el radio el que cambia con el cuadrado de la velocidad.',
        },
      ],
      explanation: {
        en: `Airspeed divides the rate, so twice the speed halves it: ${working}`,
        es: `La velocidad divide el régimen, así que al duplicarla baja a la mitad: ${working}`,
      },
    });
  },
};

export default template;
