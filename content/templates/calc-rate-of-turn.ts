import { computeTurnRateDegPerSec } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS, formatNumber } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['PA.V.A.K2e', 'AI.IX.A.K3e'],
  source: { doc: 'FAA-H-8083-25C', locator: '5-38', keyTerms: ['1,091'] },
  difficulty: 3,
  lesson: 'turns-and-load-factor',
  createVariant(random) {
    const trueAirspeedKt = random.drawInteger(80, 150, 5);
    const bankDeg = random.drawItem([30, 45]);
    const rateDegPerSec = computeTurnRateDegPerSec({ trueAirspeedKt, bankDeg });
    const working = `1,091 × tan ${formatNumber(bankDeg)}° ÷ ${formatNumber(trueAirspeedKt * 2)} = ${formatNumber(rateDegPerSec / 2, 1)}°/s.`;

    return buildVariant({
      stem: {
        en: `A level turn at ${formatNumber(trueAirspeedKt)} KTAS gives ${formatNumber(rateDegPerSec, 1)}° per second. What rate does the same ${formatNumber(bankDeg)}° bank give at ${formatNumber(trueAirspeedKt * 2)} KTAS?`,
        es: `Un viraje nivelado a ${formatNumber(trueAirspeedKt)} KTAS da ${formatNumber(rateDegPerSec, 1)}° por segundo. ¿Qué régimen da la misma inclinación de ${formatNumber(bankDeg)}° a ${formatNumber(trueAirspeedKt * 2)} KTAS?`,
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
