import { formatDecimal, formatHeading } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['IR.IV.A.K1', 'IH.IV.A.K1'],
  source: { doc: 'FAA-H-8083-15B', locator: '7-2', keyTerms: ['one-half the angle of bank'] },
  difficulty: 2,
  lesson: 'gyroscopic-instruments',
  createVariant(random) {
    const targetDeg = random.drawInteger(40, 320, 10);
    const bankDeg = random.drawInteger(12, 24, 2);
    const rolloutDeg = targetDeg + bankDeg / 2;
    const working = `${formatDecimal(targetDeg)} + ${formatDecimal(bankDeg / 2)} = ${formatHeading(rolloutDeg)}°.`;

    return buildVariant({
      stem: {
        en: `You are turning left to ${formatHeading(targetDeg)}° in a ${formatDecimal(bankDeg)}° bank. On what heading do you start the rollout?`,
        es: `Viras a la izquierda hacia ${formatHeading(targetDeg)}° con ${formatDecimal(bankDeg)}° de inclinación. ¿En qué rumbo empiezas a nivelar?`,
      },
      unit: UNITS.heading,
      answer: rolloutDeg,
      mistakes: [
        {
          value: targetDeg - bankDeg / 2,
          en: 'In a left turn that heading comes after the target.',
          es: 'En un viraje a la izquierda ese rumbo llega después del objetivo.',
        },
        {
          value: targetDeg + bankDeg,
          en: 'That leads by the whole bank angle.',
          es: 'Eso anticipa todo el ángulo de inclinación.',
        },
      ],
      explanation: {
        en: `Lead by half the bank. Headings count down in a left turn: ${working}`,
        es: `Anticipa la mitad de la inclinación. A la izquierda los rumbos disminuyen: ${working}`,
      },
    });
  },
};

export default template;
