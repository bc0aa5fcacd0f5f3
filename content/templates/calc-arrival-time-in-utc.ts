import { formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS, formatClockTime } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['PA.I.D.K3b', 'PH.I.D.K3b', 'CA.I.D.K3b', 'CH.I.D.K3b', 'AI.II.I.K5b', 'HI.II.J.K5b'],
  source: { doc: 'FAA-H-8083-25C', locator: '16-4', keyTerms: ['Daylight Saving Time'] },
  difficulty: 2,
  lesson: 'vfr-flight-planning',
  createVariant(random) {
    const departureMin = random.drawInteger(420, 840, 15);
    const flightMin = random.drawInteger(45, 165, 15);
    const arrivalMin = departureMin + flightMin + 5 * 60;
    const working = `${formatClockTime(arrivalMin)}Z.`;

    return buildVariant({
      stem: {
        en: `You depart at ${formatClockTime(departureMin)} Central Daylight Time on a ${formatDecimal(flightMin)}-minute flight. When do you arrive, in UTC?`,
        es: `Despegas a las ${formatClockTime(departureMin)}, horario de verano del Centro, en un vuelo de ${formatDecimal(flightMin)} minutos. ¿A qué hora UTC llegas?`,
      },
      unit: UNITS.zuluTime,
      answer: arrivalMin,
      mistakes: [
        {
          value: arrivalMin + 60,
          en: 'That adds 6 hours, the offset for standard time.',
          es: 'Eso suma 6 horas, la diferencia del horario estándar.',
        },
        {
          value: arrivalMin - flightMin,
          en: 'That is the departure time in UTC.',
          es: 'Esa es la hora UTC de salida.',
        },
      ],
      explanation: {
        en: `You land at ${formatClockTime(departureMin + flightMin)} local. Central Daylight Time is 5 hours behind UTC, so that is ${working}`,
        es: `Aterrizas a las ${formatClockTime(departureMin + flightMin)} locales. El horario de verano del Centro va 5 horas detrás de UTC, así que son las ${working}`,
      },
    });
  },
};

export default template;
