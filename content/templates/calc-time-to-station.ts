import { computeTimeToStationMin, formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['PA.VI.B.K1', 'PH.VII.B.K1', 'CA.VI.B.K1', 'CH.VII.B.K1', 'AI.II.H.K1', 'HI.II.I.K1'],
  source: { doc: 'FAA-H-8083-25C', locator: '16-26', keyTerms: ['Time-Distance Check'] },
  difficulty: 2,
  lesson: 'vfr-vor-navigation',
  createVariant(random) {
    const bearingChangeDeg = random.drawItem([5, 10, 20]);
    const elapsedSec = random.drawInteger(60, 240, 20);
    const timeMin = computeTimeToStationMin({ elapsedSec, bearingChangeDeg });
    const working = `${formatDecimal(elapsedSec)} ÷ ${formatDecimal(bearingChangeDeg)} = ${formatDecimal(timeMin)} min.`;

    return buildVariant({
      stem: {
        en: `Flying with a VOR off your wingtip, you cross ${formatDecimal(bearingChangeDeg)}° of radials in ${formatDecimal(elapsedSec)} seconds. About how far away is the station, in flying time?`,
        es: `Con un VOR al costado del ala, cruzas ${formatDecimal(bearingChangeDeg)}° de radiales en ${formatDecimal(elapsedSec)} segundos. ¿A cuánto tiempo de vuelo está la estación, aproximadamente?`,
      },
      unit: UNITS.minutes,
      answer: timeMin,
      mistakes: [
        {
          value: (elapsedSec / 60) * bearingChangeDeg,
          en: 'That multiplies the minutes by the bearing change.',
          es: 'Eso multiplica los minutos por el cambio de marcación.',
        },
        {
          value: elapsedSec / 60,
          en: 'That is only the time spent crossing the radials.',
          es: 'Ese es solo el tiempo que tardaste en cruzar los radiales.',
        },
      ],
      explanation: {
        en: `Seconds divided by degrees gives minutes: ${working}`,
        es: `Los segundos divididos entre los grados dan minutos: ${working}`,
      },
    });
  },
};

export default template;
