import { formatDecimal, formatHeading } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: [
    'PA.I.G.K1h',
    'PH.I.G.K1i',
    'IR.II.B.K1b',
    'IH.II.B.K1b',
    'AI.II.E.K1h',
    'HI.II.F.K1i',
  ],
  source: { doc: 'FAA-H-8083-25C', locator: '8-17', keyTerms: ['3° per second'] },
  difficulty: 2,
  lesson: 'gyroscopic-instruments',
  createVariant(random) {
    const startDeg = random.drawInteger(10, 360, 10);
    const turnDeg = random.drawInteger(60, 150, 30);
    const working = `${formatDecimal(turnDeg)} ÷ 3 = ${formatDecimal(turnDeg / 3)} s.`;

    return buildVariant({
      stem: {
        en: `How long does the right turn shown take from heading ${formatHeading(startDeg)}° to ${formatHeading(startDeg + turnDeg)}°?`,
        es: `¿Cuánto tarda el viraje a la derecha mostrado desde el rumbo ${formatHeading(startDeg)}° hasta el ${formatHeading(startDeg + turnDeg)}°?`,
      },
      figure: { type: 'turn-coordinator', turnRateDegPerSec: 3, ball: 'center' },
      unit: UNITS.seconds,
      answer: turnDeg / 3,
      mistakes: [
        {
          value: turnDeg / 1.5,
          en: 'That is the time at half standard rate.',
          es: 'Ese es el tiempo a medio régimen estándar.',
        },
        {
          value: turnDeg / 6,
          en: 'That assumes a full circle in one minute instead of two.',
          es: 'Eso supone un círculo completo en un minuto y no en dos.',
        },
      ],
      explanation: {
        en: `The wing is on the standard-rate mark, 3° a second: ${working}`,
        es: `El ala está en la marca de régimen estándar, 3° por segundo: ${working}`,
      },
    });
  },
};

export default template;
