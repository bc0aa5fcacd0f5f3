import { computeDistanceFlownNm, computeTimeToStationMin, formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['PA.VI.B.K1', 'PH.VII.B.K1', 'CA.VI.B.K1', 'CH.VII.B.K1', 'AI.II.H.K1', 'HI.II.I.K1'],
  source: { doc: 'FAA-H-8083-25C', locator: '16-27', keyTerms: ['Distance to station'] },
  difficulty: 3,
  lesson: 'vfr-vor-navigation',
  createVariant(random) {
    const trueAirspeedKt = random.drawInteger(90, 130, 5);
    const elapsedMin = random.drawInteger(2, 4);
    const bearingChangeDeg = random.drawItem([5, 10, 15]);
    const timeMin = computeTimeToStationMin({ elapsedSec: elapsedMin * 60, bearingChangeDeg });
    const distanceNm = computeDistanceFlownNm({ groundSpeedKt: trueAirspeedKt, timeMin });
    const working = `${formatDecimal(trueAirspeedKt)} × ${formatDecimal(elapsedMin)} ÷ ${formatDecimal(bearingChangeDeg)} = ${formatDecimal(distanceNm, 1)} NM.`;

    return buildVariant({
      stem: {
        en: `At ${formatDecimal(trueAirspeedKt)} KTAS in calm air, the wingtip bearing to a station changes ${formatDecimal(bearingChangeDeg)}° in ${formatDecimal(elapsedMin)} minutes. What is its distance?`,
        es: `A ${formatDecimal(trueAirspeedKt)} KTAS y sin viento, la marcación lateral a una estación cambia ${formatDecimal(bearingChangeDeg)}° en ${formatDecimal(elapsedMin)} minutos. ¿A qué distancia está?`,
      },
      unit: UNITS.nauticalMiles,
      answer: distanceNm,
      mistakes: [
        {
          value: timeMin,
          en: 'That number is the minutes to the station, not the miles.',
          es: 'Ese número son los minutos a la estación, no las millas.',
        },
        {
          value: computeDistanceFlownNm({ groundSpeedKt: trueAirspeedKt, timeMin: elapsedMin }),
          en: 'That is the distance flown during the check.',
          es: 'Esa es la distancia volada durante la comprobación.',
        },
      ],
      explanation: {
        en: `Multiply airspeed by minutes and divide by the bearing change: ${working}`,
        es: `Multiplica la velocidad por los minutos y divide entre el cambio de marcación: ${working}`,
      },
    });
  },
};

export default template;
