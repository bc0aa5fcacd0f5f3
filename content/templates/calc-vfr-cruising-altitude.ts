import { convertTrueToMagnetic, formatDecimal, formatHeading } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['PA.I.D.K2', 'PH.I.D.K2', 'AI.II.I.K2', 'HI.II.J.K2'],
  source: { doc: '14 CFR 91', locator: '91.159', keyTerms: ['magnetic course'] },
  difficulty: 3,
  lesson: 'altitudes-and-speeds',
  createVariant(random) {
    const variationDeg = random.drawInteger(8, 16);
    const trueCourseDeg = random.drawInteger(181, 178 + variationDeg);
    const floorFt = random.drawInteger(3000, 7000, 2000);
    const magneticCourseDeg = convertTrueToMagnetic(trueCourseDeg, variationDeg);
    const working = `${formatDecimal(floorFt + 2500)} ft.`;

    return buildVariant({
      stem: {
        en: `Your true course is ${formatHeading(trueCourseDeg)}° and variation is ${formatDecimal(variationDeg)}° east. Over sea-level terrain, what is the lowest VFR cruising altitude above ${formatDecimal(floorFt + 800)} feet?`,
        es: `Tu curso verdadero es ${formatHeading(trueCourseDeg)}° y la variación es de ${formatDecimal(variationDeg)}° este. Sobre terreno a nivel del mar, ¿cuál es la menor altitud de crucero VFR por encima de ${formatDecimal(floorFt + 800)} pies?`,
      },
      unit: UNITS.feetMsl,
      answer: floorFt + 2500,
      mistakes: [
        {
          value: floorFt + 1500,
          en: 'That picks the altitude by true course instead of magnetic.',
          es: 'Eso elige la altitud por el curso verdadero y no por el magnético.',
        },
        {
          value: floorFt + 2000,
          en: 'That leaves off the 500 feet that VFR adds.',
          es: 'Eso omite los 500 pies que se añaden en VFR.',
        },
      ],
      explanation: {
        en: `The magnetic course is ${formatHeading(magneticCourseDeg)}°, under 180°, so fly an odd thousand plus 500: ${working}`,
        es: `El curso magnético es ${formatHeading(magneticCourseDeg)}°, menor de 180°, así que vuela un millar impar más 500: ${working}`,
      },
    });
  },
};

export default template;
