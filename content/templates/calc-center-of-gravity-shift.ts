import { computeCgShiftIn, formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['PA.I.F.K2f', 'AI.II.F.K2e'],
  source: { doc: 'FAA-H-8083-25C', locator: '10-11', keyTerms: ['Distance weight is shifted'] },
  difficulty: 3,
  lesson: 'airplane-loading-calculations',
  createVariant(random) {
    const totalWeightLb = random.drawInteger(2200, 3000, 100);
    const shiftedWeightLb = random.drawInteger(50, 110, 10);
    const fromIn = random.drawInteger(95, 125, 10);
    const toIn = random.drawInteger(37, 73, 12);
    const shiftIn = computeCgShiftIn({ shiftedWeightLb, distanceIn: fromIn - toIn, totalWeightLb });
    const working = `${formatDecimal(shiftedWeightLb)} × ${formatDecimal(fromIn - toIn)} ÷ ${formatDecimal(totalWeightLb)} = ${formatDecimal(shiftIn, 1)} in.`;

    return buildVariant({
      stem: {
        en: `In a ${formatDecimal(totalWeightLb)}-pound airplane you move a ${formatDecimal(shiftedWeightLb)}-pound bag from station ${formatDecimal(fromIn)} to station ${formatDecimal(toIn)}. How far forward does the CG move?`,
        es: `En un avión de ${formatDecimal(totalWeightLb)} libras pasas una maleta de ${formatDecimal(shiftedWeightLb)} libras de la estación ${formatDecimal(fromIn)} a la ${formatDecimal(toIn)}. ¿Cuánto se adelanta el CG?`,
      },
      unit: UNITS.inches,
      answer: shiftIn,
      mistakes: [
        {
          value: computeCgShiftIn({ shiftedWeightLb, distanceIn: fromIn, totalWeightLb }),
          en: 'That uses the old station instead of the distance moved.',
          es: 'Eso usa la estación anterior en vez de la distancia movida.',
        },
        {
          value: computeCgShiftIn({ shiftedWeightLb, distanceIn: toIn, totalWeightLb }),
          en: 'That uses the new station instead of the distance moved.',
          es: 'Eso usa la estación nueva en vez de la distancia movida.',
        },
      ],
      explanation: {
        en: `Weight moved times distance moved, over total weight: ${working}`,
        es: `Peso movido por distancia movida, entre el peso total: ${working}`,
      },
    });
  },
};

export default template;
