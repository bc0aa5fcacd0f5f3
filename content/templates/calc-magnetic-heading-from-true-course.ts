import { convertTrueToMagnetic, formatDecimal, formatHeading } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: [
    'PA.VI.A.K5a',
    'PH.VII.A.K5a',
    'CA.VI.A.K5a',
    'CH.VII.A.K5a',
    'AI.II.I.K5a',
    'HI.II.J.K5a',
  ],
  source: { doc: 'FAA-H-8083-25C', locator: '16-8', keyTerms: ['east is least'] },
  difficulty: 2,
  lesson: 'pilotage-and-dead-reckoning',
  createVariant(random) {
    const trueCourseDeg = random.drawInteger(30, 330, 3);
    const correctionDeg = random.drawInteger(3, 10);
    const variationDeg = random.drawInteger(4, 16);
    const trueHeadingDeg = trueCourseDeg + correctionDeg;
    const headingDeg = convertTrueToMagnetic(trueHeadingDeg, variationDeg);
    const working = `${formatDecimal(trueCourseDeg)} + ${formatDecimal(correctionDeg)} − ${formatDecimal(variationDeg)} = ${formatHeading(headingDeg)}°.`;

    return buildVariant({
      stem: {
        en: `True course is ${formatHeading(trueCourseDeg)}°, the wind correction is ${formatDecimal(correctionDeg)}° right and variation is ${formatDecimal(variationDeg)}° east. What is the magnetic heading?`,
        es: `El curso verdadero es ${formatHeading(trueCourseDeg)}°, la corrección por viento es de ${formatDecimal(correctionDeg)}° a la derecha y la variación es de ${formatDecimal(variationDeg)}° este. ¿Cuál es el rumbo magnético?`,
      },
      unit: UNITS.heading,
      answer: headingDeg,
      mistakes: [
        {
          value: trueHeadingDeg + variationDeg,
          en: 'That adds easterly variation instead of subtracting it.',
          es: 'Eso suma la variación este en vez de restarla.',
        },
        {
          value: trueCourseDeg - correctionDeg - variationDeg,
          en: 'That applies the wind correction to the left.',
          es: 'Eso aplica la corrección por viento a la izquierda.',
        },
      ],
      explanation: {
        en: `Add a right correction, then subtract easterly variation: ${working}`,
        es: `Suma la corrección a la derecha y resta la variación este: ${working}`,
      },
    });
  },
};

export default template;
