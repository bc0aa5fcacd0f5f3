import { computeFuelGal, formatDecimal, getFuelReserveMin } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['PA.I.D.K3c', 'CA.I.D.K3c', 'AI.II.I.K5c'],
  source: { doc: '14 CFR 91', locator: '91.151', keyTerms: ['45 minutes'] },
  difficulty: 2,
  lesson: 'vfr-flight-planning',
  createVariant(random) {
    const timeMin = random.drawInteger(60, 180, 10);
    const fuelFlowGph = random.drawInteger(8, 14);
    const reserveMin = getFuelReserveMin({ category: 'airplane', rules: 'VFR', isNight: true });
    const fuelGal = computeFuelGal({ fuelFlowGph, timeMin: timeMin + reserveMin });
    const working = `(${formatDecimal(timeMin)} + 45) ÷ 60 × ${formatDecimal(fuelFlowGph)} = ${formatDecimal(fuelGal, 1)} gal.`;

    return buildVariant({
      stem: {
        en: `A night VFR airplane flight will take ${formatDecimal(timeMin)} minutes at ${formatDecimal(fuelFlowGph)} gallons per hour. What is the least usable fuel that you may depart with?`,
        es: `Un vuelo VFR nocturno en avión durará ${formatDecimal(timeMin)} minutos a ${formatDecimal(fuelFlowGph)} galones por hora. ¿Con cuánto combustible utilizable, como mínimo, puedes salir?`,
      },
      unit: UNITS.gallons,
      answer: fuelGal,
      mistakes: [
        {
          value: computeFuelGal({ fuelFlowGph, timeMin: timeMin + 30 }),
          en: 'That uses the 30-minute daytime reserve.',
          es: 'Eso usa la reserva diurna de 30 minutos.',
        },
        {
          value: computeFuelGal({ fuelFlowGph, timeMin: timeMin + 60 }),
          en: 'A one-hour reserve is a common personal minimum, but not the rule.',
          es: 'Una hora de reserva es un mínimo personal común, pero no es la norma.',
        },
      ],
      explanation: {
        en: `Night VFR in an airplane needs 45 more minutes: ${working}`,
        es: `El VFR nocturno en avión exige 45 minutos más: ${working}`,
      },
    });
  },
};

export default template;
