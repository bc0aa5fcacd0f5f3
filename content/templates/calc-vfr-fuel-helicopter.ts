import { computeFuelGal, formatDecimal, getFuelReserveMin } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['PH.I.D.K3c', 'CH.I.D.K3c', 'HI.II.J.K5c'],
  source: { doc: '14 CFR 91', locator: '91.151', keyTerms: ['20 minutes'] },
  difficulty: 2,
  lesson: 'vfr-flight-planning',
  createVariant(random) {
    const timeMin = random.drawInteger(40, 130, 10);
    const fuelFlowGph = random.drawInteger(9, 18);
    const reserveMin = getFuelReserveMin({ category: 'helicopter', rules: 'VFR', isNight: false });
    const fuelGal = computeFuelGal({ fuelFlowGph, timeMin: timeMin + reserveMin });
    const working = `(${formatDecimal(timeMin)} + 20) ÷ 60 × ${formatDecimal(fuelFlowGph)} = ${formatDecimal(fuelGal, 1)} gal.`;

    return buildVariant({
      stem: {
        en: `Your helicopter burns ${formatDecimal(fuelFlowGph)} gallons an hour. How much usable fuel do the rules require for a ${formatDecimal(timeMin)}-minute VFR trip?`,
        es: `Tu helicóptero consume ${formatDecimal(fuelFlowGph)} galones por hora. ¿Cuánto combustible utilizable exigen las normas para un viaje VFR de ${formatDecimal(timeMin)} minutos?`,
      },
      unit: UNITS.gallons,
      answer: fuelGal,
      mistakes: [
        {
          value: computeFuelGal({ fuelFlowGph, timeMin: timeMin + 30 }),
          en: 'That uses the daytime reserve for airplanes.',
          es: 'Eso usa la reserva diurna de los aviones.',
        },
        {
          value: computeFuelGal({ fuelFlowGph, timeMin }),
          en: 'That leaves out the reserve.',
          es: 'Eso omite la reserva.',
        },
      ],
      explanation: {
        en: `Rotorcraft need 20 more minutes under VFR: ${working}`,
        es: `Los giroaviones necesitan 20 minutos más en VFR: ${working}`,
      },
    });
  },
};

export default template;
