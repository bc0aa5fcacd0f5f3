import { formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['UA.I.B.K21d'],
  source: { doc: '14 CFR 107', locator: '107.51', keyTerms: ['500 feet below the cloud'] },
  difficulty: 3,
  lesson: 'weather-observations',
  createVariant(random) {
    const ceilingHundreds = random.drawInteger(6, 8);
    const elevationFt = random.drawInteger(600, 1900, 50);
    const altitudeFt = elevationFt + ceilingHundreds * 100 - 500;
    const working = `${formatDecimal(elevationFt)} + ${formatDecimal(ceilingHundreds * 100)} − 500 = ${formatDecimal(altitudeFt)} ft.`;

    return buildVariant({
      stem: {
        en: `You fly a drone over open ground at ${formatDecimal(elevationFt)} feet MSL, the elevation of the station that reports OVC00${ceilingHundreds}. What is the highest that you may fly?`,
        es: `Vuelas un dron sobre terreno abierto a ${formatDecimal(elevationFt)} pies MSL, la elevación de la estación que reporta OVC00${ceilingHundreds}. ¿Cuál es la mayor altitud permitida?`,
      },
      figure: {
        type: 'coded-text',
        lines: [`121753Z 18006KT 7SM OVC00${ceilingHundreds}`, '14/12 A3001'],
      },
      unit: UNITS.feetMsl,
      answer: altitudeFt,
      mistakes: [
        {
          value: elevationFt + 400,
          en: '400 feet above the ground would be too close to the clouds.',
          es: 'A 400 pies sobre el terreno quedarías demasiado cerca de las nubes.',
        },
        {
          value: elevationFt + ceilingHundreds * 100,
          en: 'That is the cloud base itself.',
          es: 'Esa es la propia base de las nubes.',
        },
      ],
      explanation: {
        en: `Stay 500 feet below the ${formatDecimal(ceilingHundreds * 100)}-foot ceiling: ${working}`,
        es: `Mantente 500 pies bajo el techo de ${formatDecimal(ceilingHundreds * 100)} pies: ${working}`,
      },
    });
  },
};

export default template;
