import { computeFuelGal, formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['IR.I.C.K3c'],
  source: { doc: '14 CFR 91', locator: '91.167', keyTerms: ['45 minutes'] },
  difficulty: 3,
  lesson: 'ifr-flight-plans-and-alternates',
  createVariant(random) {
    const tripMin = random.drawInteger(80, 180, 10);
    const alternateMin = random.drawInteger(20, 40, 5);
    const fuelFlowGph = random.drawInteger(9, 15);
    const fuelGal = computeFuelGal({ fuelFlowGph, timeMin: tripMin + alternateMin + 45 });
    const working = `(${formatDecimal(tripMin)} + ${formatDecimal(alternateMin)} + 45) ÷ 60 × ${formatDecimal(fuelFlowGph)} = ${formatDecimal(fuelGal, 1)} gal.`;

    return buildVariant({
      stem: {
        en: `An IFR airplane flight takes ${formatDecimal(tripMin)} minutes, and the required alternate is ${formatDecimal(alternateMin)} minutes farther. At ${formatDecimal(fuelFlowGph)} gallons per hour, what is the minimum fuel?`,
        es: `Un vuelo IFR en avión dura ${formatDecimal(tripMin)} minutos y el alterno requerido está ${formatDecimal(alternateMin)} minutos más allá. A ${formatDecimal(fuelFlowGph)} galones por hora, ¿cuál es el combustible mínimo?`,
      },
      unit: UNITS.gallons,
      answer: fuelGal,
      mistakes: [
        {
          value: computeFuelGal({ fuelFlowGph, timeMin: tripMin + 45 }),
          en: 'That leaves out the leg to the alternate.',
          es: 'Eso omite el tramo al alterno.',
        },
        {
          value: computeFuelGal({ fuelFlowGph, timeMin: tripMin + alternateMin + 30 }),
          en: 'That uses a 30-minute reserve.',
          es: 'Eso usa una reserva de 30 minutos.',
        },
      ],
      explanation: {
        en: `Destination, alternate, then 45 minutes: ${working}`,
        es: `Destino, alterno y luego 45 minutos: ${working}`,
      },
    });
  },
};

export default template;
