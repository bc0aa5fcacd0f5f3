import { formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS, formatClockTime } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['PA.I.D.K3b', 'PH.I.D.K3b', 'CA.I.D.K3b', 'CH.I.D.K3b', 'AI.II.I.K5b', 'HI.II.J.K5b'],
  source: { doc: 'FAA-H-8083-25C', locator: '16-4', keyTerms: ['Mountain Standard Time'] },
  difficulty: 2,
  lesson: 'vfr-flight-planning',
  createVariant(random) {
    const departureMin = random.drawInteger(420, 840, 15);
    const flightMin = random.drawInteger(90, 195, 15);
    const arrivalMin = departureMin + flightMin - 60;
    const working = `${formatClockTime(arrivalMin)}.`;

    return buildVariant({
      stem: {
        en: `You leave at ${formatClockTime(departureMin)} Central Standard Time and fly ${formatDecimal(flightMin)} minutes to an airport on Mountain Standard Time. What is the local time when you land?`,
        es: `Sales a las ${formatClockTime(departureMin)}, hora estándar del Centro, y vuelas ${formatDecimal(flightMin)} minutos a un aeropuerto con hora estándar de la Montaña. ¿Cuál es la hora local al aterrizar?`,
      },
      unit: UNITS.localTime,
      answer: arrivalMin,
      mistakes: [
        {
          value: arrivalMin + 60,
          en: 'That is still Central time.',
          es: 'Esa sigue siendo la hora del Centro.',
        },
        {
          value: arrivalMin + 120,
          en: 'That adds an hour, as for an eastbound flight.',
          es: 'Eso suma una hora, como en un vuelo hacia el este.',
        },
      ],
      explanation: {
        en: `You land at ${formatClockTime(arrivalMin + 60)} Central. Mountain time is an hour earlier: ${working}`,
        es: `Aterrizas a las ${formatClockTime(arrivalMin + 60)} del Centro. En la Montaña es una hora menos: ${working}`,
      },
    });
  },
};

export default template;
