import { computeFuelGal, computeTimeMin, formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['PA.I.D.K3c', 'PH.I.D.K3c', 'CA.I.D.K3c', 'CH.I.D.K3c', 'AI.II.I.K5c', 'HI.II.J.K5c'],
  source: { doc: 'FAA-H-8083-25C', locator: '16-12', keyTerms: ['fuel consumption'] },
  difficulty: 2,
  lesson: 'vfr-flight-planning',
  createVariant(random) {
    const distanceNm = random.drawInteger(120, 320, 10);
    const groundSpeedKt = random.drawInteger(90, 130, 5);
    const tailwindKt = random.drawInteger(10, 25, 5);
    const fuelFlowGph = random.drawInteger(8, 14);
    const timeMin = computeTimeMin({ distanceNm, groundSpeedKt });
    const fuelGal = computeFuelGal({ fuelFlowGph, timeMin });
    const working = `${formatDecimal(distanceNm)} ÷ ${formatDecimal(groundSpeedKt)} × ${formatDecimal(fuelFlowGph)} = ${formatDecimal(fuelGal, 1)} gal.`;

    return buildVariant({
      stem: {
        en: `How much fuel does a ${formatDecimal(distanceNm)} NM trip burn at ${formatDecimal(groundSpeedKt - tailwindKt)} KTAS and ${formatDecimal(fuelFlowGph)} gallons per hour, with a ${formatDecimal(tailwindKt)}-knot tailwind?`,
        es: `¿Cuánto combustible consume un viaje de ${formatDecimal(distanceNm)} NM a ${formatDecimal(groundSpeedKt - tailwindKt)} KTAS y ${formatDecimal(fuelFlowGph)} galones por hora, con ${formatDecimal(tailwindKt)} nudos de viento de cola?`,
      },
      unit: UNITS.gallons,
      answer: fuelGal,
      mistakes: [
        {
          value: (fuelFlowGph * distanceNm) / (groundSpeedKt - tailwindKt),
          en: 'That ignores the tailwind.',
          es: 'Eso ignora el viento de cola.',
        },
        {
          value: (fuelFlowGph * timeMin) / 100,
          en: 'That divides the minutes by 100 instead of 60.',
          es: 'Eso divide los minutos entre 100 y no entre 60.',
        },
      ],
      explanation: {
        en: `At ${formatDecimal(groundSpeedKt)} knots over the ground the trip takes ${formatDecimal(timeMin)} minutes: ${working}`,
        es: `A ${formatDecimal(groundSpeedKt)} nudos respecto al suelo el viaje dura ${formatDecimal(timeMin)} minutos: ${working}`,
      },
    });
  },
};

export default template;
