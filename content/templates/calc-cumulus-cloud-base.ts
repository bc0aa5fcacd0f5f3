import { formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: [
    'PA.I.C.K3f',
    'PH.I.C.K3f',
    'IR.I.B.K3f',
    'IH.I.B.K3f',
    'UA.III.B.K1j',
    'CA.I.C.K3f',
    'CH.I.C.K3f',
    'AI.III.C.K3f',
    'HI.III.C.K3f',
    'AA.I.C.K3f',
    'ATH.I.B',
  ],
  source: { doc: 'FAA-H-8083-25C', locator: '12-14', keyTerms: ['convergence rate'] },
  difficulty: 3,
  lesson: 'moisture-and-clouds',
  createVariant(random) {
    const temperatureF = random.drawInteger(70, 92, 2);
    const spreadF = random.drawItem([11, 22, 33]);
    const elevationFt = random.drawInteger(600, 2400, 100);
    const heightFt = (spreadF / 4.4) * 1000;
    const working = `${formatDecimal(spreadF)} ÷ 4.4 × 1,000 + ${formatDecimal(elevationFt)} = ${formatDecimal(heightFt + elevationFt)} ft.`;

    return buildVariant({
      stem: {
        en: `At an airport ${formatDecimal(elevationFt)} feet above sea level, it is ${formatDecimal(temperatureF)} °F with a dew point of ${formatDecimal(temperatureF - spreadF)} °F. Where will cumulus bases form?`,
        es: `En un aeropuerto a ${formatDecimal(elevationFt)} pies sobre el nivel del mar hay ${formatDecimal(temperatureF)} °F y un punto de rocío de ${formatDecimal(temperatureF - spreadF)} °F. ¿Dónde se formarán las bases de los cúmulos?`,
      },
      unit: UNITS.feetMsl,
      answer: heightFt + elevationFt,
      mistakes: [
        {
          value: heightFt,
          en: 'That is the height above the ground, not MSL.',
          es: 'Esa es la altura sobre el terreno, no MSL.',
        },
        {
          value: (spreadF / 2.5) * 1000 + elevationFt,
          en: 'That uses the Celsius rate on Fahrenheit readings.',
          es: 'Eso usa la tasa en Celsius con lecturas en Fahrenheit.',
        },
      ],
      explanation: {
        en: `The spread closes 4.4 °F per 1,000 feet: ${working}`,
        es: `La diferencia se reduce 4.4 °F cada 1,000 pies: ${working}`,
      },
    });
  },
};

export default template;
