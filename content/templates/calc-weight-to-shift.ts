import { computeWeightToShiftLb, formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['PA.I.F.K2f', 'AI.II.F.K2e'],
  source: { doc: 'FAA-H-8083-25C', locator: '10-11', keyTerms: ['Weight to be shifted'] },
  difficulty: 3,
  lesson: 'airplane-loading-calculations',
  createVariant(random) {
    const totalWeightLb = random.drawInteger(2400, 3600, 100);
    const cgShiftIn = random.drawInteger(1, 3) / 2;
    const fromIn = random.drawInteger(130, 160, 10);
    const toIn = random.drawInteger(30, 90, 20);
    const weightLb = computeWeightToShiftLb({
      cgShiftIn,
      distanceIn: fromIn - toIn,
      totalWeightLb,
    });
    const working = `${formatDecimal(totalWeightLb)} × ${formatDecimal(cgShiftIn, 1)} ÷ ${formatDecimal(fromIn - toIn)} ≈ ${formatDecimal(weightLb)} lb.`;

    return buildVariant({
      stem: {
        en: `The CG of a ${formatDecimal(totalWeightLb)}-pound airplane is ${formatDecimal(cgShiftIn, 1)} inches behind its aft limit. About how much cargo must move from station ${formatDecimal(fromIn)} to station ${formatDecimal(toIn)}?`,
        es: `El CG de un avión de ${formatDecimal(totalWeightLb)} libras está ${formatDecimal(cgShiftIn, 1)} pulgadas detrás del límite trasero. ¿Cuánta carga, aproximadamente, debe pasar de la estación ${formatDecimal(fromIn)} a la ${formatDecimal(toIn)}?`,
      },
      unit: UNITS.pounds,
      answer: weightLb,
      mistakes: [
        {
          value: computeWeightToShiftLb({ cgShiftIn, distanceIn: fromIn, totalWeightLb }),
          en: 'That divides by the aft station instead of the distance between stations.',
          es: 'Eso divide entre la estación trasera y no entre la distancia que las separa.',
        },
        {
          value: computeWeightToShiftLb({ cgShiftIn, distanceIn: toIn, totalWeightLb }),
          en: 'That divides by the forward station instead of the distance between stations.',
          es: 'Eso divide entre la estación delantera y no entre la distancia que las separa.',
        },
      ],
      explanation: {
        en: `Total weight times CG change, over distance moved: ${working}`,
        es: `Peso total por cambio del CG, entre la distancia movida: ${working}`,
      },
    });
  },
};

export default template;
