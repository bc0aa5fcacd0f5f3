import { computeTimeMin, formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: [
    'PA.VI.A.K5c',
    'PH.VII.A.K5c',
    'CA.VI.A.K5c',
    'CH.VII.A.K5c',
    'AI.II.I.K5a',
    'HI.II.J.K5a',
  ],
  source: { doc: 'FAA-H-8083-25C', locator: '16-11', keyTerms: ['divide the distance'] },
  difficulty: 2,
  lesson: 'pilotage-and-dead-reckoning',
  createVariant(random) {
    const trueAirspeedKt = random.drawInteger(90, 140, 5);
    const headwindKt = random.drawInteger(10, 25, 5);
    const distanceNm = random.drawInteger(40, 180, 2);
    const groundSpeedKt = trueAirspeedKt - headwindKt;
    const timeMin = computeTimeMin({ distanceNm, groundSpeedKt });
    const working = `${formatDecimal(distanceNm)} ÷ ${formatDecimal(groundSpeedKt)} × 60 = ${formatDecimal(timeMin)} min.`;

    return buildVariant({
      stem: {
        en: `A leg is ${formatDecimal(distanceNm)} NM. True airspeed is ${formatDecimal(trueAirspeedKt)} knots, with a ${formatDecimal(headwindKt)}-knot headwind. How long does the leg take?`,
        es: `Un tramo mide ${formatDecimal(distanceNm)} NM. La velocidad verdadera es de ${formatDecimal(trueAirspeedKt)} nudos, con ${formatDecimal(headwindKt)} nudos de viento de frente. ¿Cuánto dura el tramo?`,
      },
      unit: UNITS.minutes,
      answer: timeMin,
      mistakes: [
        {
          value: computeTimeMin({ distanceNm, groundSpeedKt: trueAirspeedKt }),
          en: 'That uses true airspeed and ignores the wind.',
          es: 'Eso usa la velocidad verdadera e ignora el viento.',
        },
        {
          value: computeTimeMin({ distanceNm, groundSpeedKt: trueAirspeedKt + headwindKt }),
          en: 'That adds the headwind instead of subtracting it.',
          es: 'Eso suma el viento de frente en vez de restarlo.',
        },
      ],
      explanation: {
        en: `Groundspeed is ${formatDecimal(trueAirspeedKt)} − ${formatDecimal(headwindKt)} = ${formatDecimal(groundSpeedKt)} knots. ${working}`,
        es: `La velocidad respecto al suelo es ${formatDecimal(trueAirspeedKt)} − ${formatDecimal(headwindKt)} = ${formatDecimal(groundSpeedKt)} nudos. ${working}`,
      },
    });
  },
};

export default template;
