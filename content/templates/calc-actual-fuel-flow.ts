import { computeFuelFlowGph, formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: [
    'PA.VI.A.K7',
    'PH.VII.A.K7',
    'CA.VI.A.K7',
    'CH.VII.A.K7',
    'AI.II.I.K11',
    'HI.II.J.K11',
  ],
  source: { doc: 'FAA-H-8083-25C', locator: '16-12', keyTerms: ['fuel consumption'] },
  difficulty: 2,
  lesson: 'vfr-flight-planning',
  createVariant(random) {
    const extraMin = random.drawInteger(20, 50, 5);
    const fuelGal = random.drawInteger(12, 22);
    const fuelFlowGph = computeFuelFlowGph({ fuelGal, timeMin: 60 + extraMin });
    const working = `${formatDecimal(fuelGal)} ÷ ${formatDecimal(60 + extraMin)} × 60 = ${formatDecimal(fuelFlowGph, 1)} gph.`;

    return buildVariant({
      stem: {
        en: `After a flight of 1 hour ${formatDecimal(extraMin)} minutes, refilling takes ${formatDecimal(fuelGal)} gallons. What was the average fuel flow?`,
        es: `Tras un vuelo de 1 hora y ${formatDecimal(extraMin)} minutos, repones ${formatDecimal(fuelGal)} galones. ¿Cuál fue el consumo promedio?`,
      },
      unit: UNITS.gallonsPerHour,
      answer: fuelFlowGph,
      mistakes: [
        {
          value: fuelGal / (1 + extraMin / 100),
          en: 'That reads the minutes as hundredths of an hour.',
          es: 'Eso toma los minutos como centésimas de hora.',
        },
        {
          value: fuelGal / 2,
          en: 'That rounds the time up to 2 hours, which understates the burn.',
          es: 'Eso redondea el tiempo a 2 horas y subestima el consumo.',
        },
      ],
      explanation: {
        en: `Divide the fuel by the time in hours: ${working}`,
        es: `Divide el combustible entre el tiempo en horas: ${working}`,
      },
    });
  },
};

export default template;
