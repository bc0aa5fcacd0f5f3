import { computePivotalAltitudeFt, formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['CA.V.E.K3', 'AI.IX.F.K3'],
  source: { doc: 'FAA-H-8083-3C', locator: '7-13', keyTerms: ['11.3'] },
  difficulty: 2,
  lesson: 'commercial-eights-on-pylons',
  createVariant(random) {
    const groundSpeedKt = random.drawInteger(85, 115, 5);
    const elevationFt = random.drawInteger(400, 1600, 100);
    const heightFt = computePivotalAltitudeFt(groundSpeedKt);
    const working = `${formatDecimal(groundSpeedKt)}² ÷ 11.3 + ${formatDecimal(elevationFt)} = ${formatDecimal(heightFt + elevationFt)} ft.`;

    return buildVariant({
      stem: {
        en: `Your groundspeed is ${formatDecimal(groundSpeedKt)} knots and the pylons stand at ${formatDecimal(elevationFt)} feet MSL. What is the pivotal altitude?`,
        es: `Tu velocidad respecto al suelo es de ${formatDecimal(groundSpeedKt)} nudos y los pilones están a ${formatDecimal(elevationFt)} pies MSL. ¿Cuál es la altitud pivotal?`,
      },
      unit: UNITS.feetMsl,
      answer: heightFt + elevationFt,
      mistakes: [
        {
          value: heightFt,
          en: 'That is the height above the pylons, not MSL.',
          es: 'Esa es la altura sobre los pilones, no MSL.',
        },
        {
          value: groundSpeedKt ** 2 / 15 + elevationFt,
          en: 'That divides by 15, the factor for miles per hour.',
          es: 'Eso divide entre 15, el factor para millas por hora.',
        },
      ],
      explanation: {
        en: `Square the groundspeed, divide by 11.3 and add the elevation: ${working}`,
        es: `Eleva al cuadrado la velocidad, divide entre 11.3 y suma la elevación: ${working}`,
      },
    });
  },
};

export default template;
