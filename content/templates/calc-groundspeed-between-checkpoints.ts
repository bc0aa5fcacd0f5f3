import { computeGroundSpeedKt, formatDecimal, METERS_PER_NM, METERS_PER_SM } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS, formatClockTime } from './support/units';

const template: QuestionTemplate = {
  acsCodes: [
    'PA.VI.A.K7',
    'PH.VII.A.K7',
    'CA.VI.A.K7',
    'CH.VII.A.K7',
    'AI.II.I.K11',
    'HI.II.J.K11',
  ],
  source: { doc: 'FAA-H-8083-25C', locator: '16-11', keyTerms: ['divide the distance flown'] },
  difficulty: 2,
  lesson: 'pilotage-and-dead-reckoning',
  createVariant(random) {
    const timeMin = random.drawInteger(7, 16);
    const distanceNm = random.drawInteger(Math.ceil(timeMin * 1.4), Math.floor(timeMin * 2.2));
    const startMin = random.drawInteger(540, 900, 7);
    const groundSpeedKt = computeGroundSpeedKt({ distanceNm, timeMin });
    const working = `${formatDecimal(distanceNm)} ÷ ${formatDecimal(timeMin)} × 60 = ${formatDecimal(groundSpeedKt)} kt.`;

    return buildVariant({
      stem: {
        en: `You cross one checkpoint at ${formatClockTime(startMin)} and the next, ${formatDecimal(distanceNm)} NM farther, at ${formatClockTime(startMin + timeMin)}. What is your groundspeed?`,
        es: `Cruzas un punto de referencia a las ${formatClockTime(startMin)} y el siguiente, ${formatDecimal(distanceNm)} NM después, a las ${formatClockTime(startMin + timeMin)}. ¿Cuál es tu velocidad respecto al suelo?`,
      },
      unit: UNITS.knots,
      answer: groundSpeedKt,
      mistakes: [
        {
          value: (distanceNm / timeMin) * 100,
          en: 'That treats an hour as 100 minutes.',
          es: 'Eso trata la hora como si tuviera 100 minutos.',
        },
        {
          value: (groundSpeedKt * METERS_PER_SM) / METERS_PER_NM,
          en: 'That converts a distance that was already in nautical miles.',
          es: 'Eso convierte una distancia que ya estaba en millas náuticas.',
        },
      ],
      explanation: {
        en: `The leg took ${formatDecimal(timeMin)} minutes: ${working}`,
        es: `El tramo tomó ${formatDecimal(timeMin)} minutos: ${working}`,
      },
    });
  },
};

export default template;
