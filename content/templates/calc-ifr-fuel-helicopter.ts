import { computeFuelGal, formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['IH.I.C.K3c'],
  source: { doc: '14 CFR 91', locator: '91.167', keyTerms: ['30 minutes'] },
  difficulty: 3,
  lesson: 'helicopter-ifr-planning-and-departures',
  createVariant(random) {
    const tripMin = random.drawInteger(40, 100, 10);
    const alternateMin = random.drawInteger(10, 25, 5);
    const fuelFlowGph = random.drawInteger(30, 60, 6);
    const fuelGal = computeFuelGal({ fuelFlowGph, timeMin: tripMin + alternateMin + 30 });
    const working = `(${formatDecimal(tripMin)} + ${formatDecimal(alternateMin)} + 30) ÷ 60 × ${formatDecimal(fuelFlowGph)} = ${formatDecimal(fuelGal, 1)} gal.`;

    return buildVariant({
      stem: {
        en: `Your helicopter burns ${formatDecimal(fuelFlowGph)} gallons an hour. Under IFR it needs ${formatDecimal(tripMin)} minutes to the destination and ${formatDecimal(alternateMin)} more to a required alternate. How much fuel must it carry?`,
        es: `Tu helicóptero consume ${formatDecimal(fuelFlowGph)} galones por hora. En IFR necesita ${formatDecimal(tripMin)} minutos al destino y ${formatDecimal(alternateMin)} más a un alterno requerido. ¿Cuánto combustible debe llevar?`,
      },
      unit: UNITS.gallons,
      answer: fuelGal,
      mistakes: [
        {
          value: computeFuelGal({ fuelFlowGph, timeMin: tripMin + alternateMin + 45 }),
          en: 'That uses the IFR reserve for airplanes.',
          es: 'Eso usa la reserva IFR de los aviones.',
        },
        {
          value: computeFuelGal({ fuelFlowGph, timeMin: tripMin + alternateMin + 20 }),
          en: 'That uses the VFR reserve.',
          es: 'Eso usa la reserva VFR.',
        },
      ],
      explanation: {
        en: `A helicopter adds 30 minutes after the alternate: ${working}`,
        es: `Un helicóptero suma 30 minutos después del alterno: ${working}`,
      },
    });
  },
};

export default template;
