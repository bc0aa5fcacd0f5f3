import { convertTrueToMagnetic, formatDecimal, formatHeading } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['PA.VI.A.K2', 'PH.VII.A.K2', 'IR.II.B.K1d', 'IH.II.B.K1d', 'AI.II.I.K9', 'HI.II.J.K9'],
  source: { doc: 'FAA-H-8083-25C', locator: '8-25', keyTerms: ['Deviation'] },
  difficulty: 2,
  lesson: 'compass-and-electronic-displays',
  createVariant(random) {
    const trueHeadingDeg = random.drawInteger(30, 320, 5);
    const variationDeg = random.drawInteger(5, 16);
    const deviationDeg = random.drawInteger(2, 4);
    const headingDeg = convertTrueToMagnetic(trueHeadingDeg, -variationDeg) - deviationDeg;
    const working = `${formatDecimal(trueHeadingDeg)} + ${formatDecimal(variationDeg)} − ${formatDecimal(deviationDeg)} = ${formatHeading(headingDeg)}°.`;

    return buildVariant({
      stem: {
        en: `You need a true heading of ${formatHeading(trueHeadingDeg)}°. Variation is ${formatDecimal(variationDeg)}° west and the compass card shows a correction of −${formatDecimal(deviationDeg)}°. What do you steer?`,
        es: `Necesitas un rumbo verdadero de ${formatHeading(trueHeadingDeg)}°. La variación es de ${formatDecimal(variationDeg)}° oeste y la tarjeta de la brújula indica una corrección de −${formatDecimal(deviationDeg)}°. ¿Qué rumbo de brújula vuelas?`,
      },
      unit: UNITS.heading,
      answer: headingDeg,
      mistakes: [
        {
          value: trueHeadingDeg - variationDeg - deviationDeg,
          en: 'That subtracts westerly variation instead of adding it.',
          es: 'Eso resta la variación oeste en vez de sumarla.',
        },
        {
          value: trueHeadingDeg + variationDeg + deviationDeg,
          en: "That reverses the sign of the card's correction.",
          es: 'Eso invierte el signo de la corrección de la tarjeta.',
        },
      ],
      explanation: {
        en: `Add westerly variation, then apply the card: ${working}`,
        es: `Suma la variación oeste y luego aplica la tarjeta: ${working}`,
      },
    });
  },
};

export default template;
