import { computeDistanceFlownNm, formatDecimal, METERS_PER_NM, METERS_PER_SM } from '@/aviation';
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
  source: { doc: 'FAA-H-8083-25C', locator: '16-11', keyTerms: ['multiply GS by time'] },
  difficulty: 2,
  lesson: 'pilotage-and-dead-reckoning',
  createVariant(random) {
    const groundSpeedKt = random.drawInteger(84, 150, 6);
    const extraMin = random.drawInteger(15, 50, 5);
    const distanceNm = computeDistanceFlownNm({ groundSpeedKt, timeMin: 60 + extraMin });
    const working = `${formatDecimal(groundSpeedKt)} × ${formatDecimal(60 + extraMin)} ÷ 60 = ${formatDecimal(distanceNm, 1)} NM.`;

    return buildVariant({
      stem: {
        en: `How far do you travel in 1 hour ${formatDecimal(extraMin)} minutes at a groundspeed of ${formatDecimal(groundSpeedKt)} knots?`,
        es: `¿Qué distancia recorres en 1 hora y ${formatDecimal(extraMin)} minutos a ${formatDecimal(groundSpeedKt)} nudos respecto al suelo?`,
      },
      unit: UNITS.nauticalMiles,
      answer: distanceNm,
      mistakes: [
        {
          value: groundSpeedKt * (1 + extraMin / 100),
          en: 'That reads the minutes as hundredths of an hour.',
          es: 'Eso toma los minutos como centésimas de hora.',
        },
        {
          value: (distanceNm * METERS_PER_NM) / METERS_PER_SM,
          en: 'That is the distance in statute miles.',
          es: 'Esa es la distancia en millas terrestres.',
        },
      ],
      explanation: {
        en: `Distance is groundspeed times time: ${working}`,
        es: `La distancia es velocidad por tiempo: ${working}`,
      },
    });
  },
};

export default template;
