import { formatDecimal, formatHeading } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['IR.III.B.K1', 'IH.III.B.K1', 'AA.VI.J.K1', 'ATH.V.B'],
  source: { doc: 'AIM', locator: '5-3-8', keyTerms: ['triple the inbound drift correction'] },
  difficulty: 3,
  lesson: 'holding-patterns',
  createVariant(random) {
    const inboundCourseDeg = random.drawInteger(30, 150, 10);
    const correctionDeg = random.drawInteger(4, 9);
    const outboundDeg = inboundCourseDeg + 180;
    const working = `${formatDecimal(outboundDeg)} + ${formatDecimal(3 * correctionDeg)} = ${formatHeading(outboundDeg + 3 * correctionDeg)}°.`;

    return buildVariant({
      stem: {
        en: `In a hold, heading ${formatHeading(inboundCourseDeg - correctionDeg)}° keeps you on the ${formatHeading(inboundCourseDeg)}° inbound course. What heading do you fly outbound?`,
        es: `En una espera, el rumbo ${formatHeading(inboundCourseDeg - correctionDeg)}° te mantiene en el curso de acercamiento ${formatHeading(inboundCourseDeg)}°. ¿Qué rumbo vuelas en el alejamiento?`,
      },
      figure: { type: 'hold', inboundCourseDeg, turnDirection: 'right' },
      unit: UNITS.heading,
      answer: outboundDeg + 3 * correctionDeg,
      mistakes: [
        {
          value: outboundDeg + correctionDeg,
          en: 'That corrects the leg but not the drift in the two turns.',
          es: 'Eso corrige el tramo, pero no la deriva de los dos virajes.',
        },
        {
          value: outboundDeg - 3 * correctionDeg,
          en: 'That corrects to the left again, which is now downwind.',
          es: 'Eso corrige otra vez a la izquierda, que ahora es a favor del viento.',
        },
      ],
      explanation: {
        en: `Triple the ${formatDecimal(correctionDeg)}° correction and apply it to the other side: ${working}`,
        es: `Triplica la corrección de ${formatDecimal(correctionDeg)}° y aplícala al lado contrario: ${working}`,
      },
    });
  },
};

export default template;
