import { formatDecimal, METERS_PER_NM, METERS_PER_SM } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: [
    'PA.VI.A.K5a',
    'PH.VII.A.K5a',
    'CA.VI.A.K5a',
    'CH.VII.A.K5a',
    'AI.II.I.K5a',
    'HI.II.J.K5a',
  ],
  source: {
    doc: 'FAA-H-8083-25C',
    locator: '16-11',
    keyTerms: ['Converting Knots to Miles Per Hour'],
  },
  difficulty: 1,
  lesson: 'pilotage-and-dead-reckoning',
  createVariant(random) {
    const speedKt = random.drawInteger(30, 130, 2);
    const speedMph = (speedKt * METERS_PER_NM) / METERS_PER_SM;
    const working = `${formatDecimal(speedMph)} mph.`;

    return buildVariant({
      stem: {
        en: `Your airspeed indicator reads in miles per hour. What reading equals ${formatDecimal(speedKt)} knots?`,
        es: `Tu velocímetro indica millas por hora. ¿Qué lectura equivale a ${formatDecimal(speedKt)} nudos?`,
      },
      unit: UNITS.milesPerHour,
      answer: speedMph,
      mistakes: [
        {
          value: (speedKt * METERS_PER_SM) / METERS_PER_NM,
          en: 'That divides by 1.15 instead of multiplying.',
          es: 'Eso divide entre 1.15 en vez de multiplicar.',
        },
        {
          value: (speedKt * METERS_PER_NM) / 1000,
          en: 'That is kilometers per hour.',
          es: 'Eso son kilómetros por hora.',
        },
      ],
      explanation: {
        en: `A nautical mile is about 1.15 statute miles, so ${formatDecimal(speedKt)} knots is ${working}`,
        es: `Una milla náutica equivale a unas 1.15 millas terrestres, así que ${formatDecimal(speedKt)} nudos son ${working}`,
      },
    });
  },
};

export default template;
