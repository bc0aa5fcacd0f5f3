import { formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['PA.I.F.K2d', 'AI.II.F.K2d'],
  source: { doc: 'FAA-H-8083-25C', locator: '11-22', keyTerms: ['grass runway'] },
  difficulty: 3,
  lesson: 'airplane-takeoff-and-landing-distance',
  createVariant(random) {
    const rollFt = random.drawInteger(700, 1300, 20);
    const totalFt = rollFt + random.drawInteger(600, 1000, 50);
    const correctedFt = totalFt + rollFt * 0.15;
    const working = `${formatDecimal(totalFt)} + 0.15 × ${formatDecimal(rollFt)} = ${formatDecimal(correctedFt)} ft.`;

    return buildVariant({
      stem: {
        en: `The chart shows a ${formatDecimal(rollFt)}-foot ground roll and ${formatDecimal(totalFt)} feet over an obstacle. What distance clears the obstacle from dry grass?`,
        es: `La tabla muestra ${formatDecimal(rollFt)} pies de carrera y ${formatDecimal(totalFt)} pies sobre un obstáculo. ¿Qué distancia libra el obstáculo desde pasto seco?`,
      },
      figure: {
        type: 'coded-text',
        lines: [
          `GROUND ROLL        ${rollFt} FT`,
          `TOTAL OVER 50 FT   ${totalFt} FT`,
          'DRY GRASS: INCREASE DISTANCES',
          'BY 15% OF THE GROUND ROLL',
        ],
      },
      unit: UNITS.feet,
      answer: correctedFt,
      mistakes: [
        {
          value: totalFt * 1.15,
          en: 'That takes 15 percent of the total, but grass slows only the roll.',
          es: 'Eso toma el 15 por ciento del total, pero el pasto solo frena la carrera.',
        },
        {
          value: rollFt * 1.15,
          en: 'That is the ground roll on grass, without the climb.',
          es: 'Esa es la carrera en pasto, sin el ascenso.',
        },
      ],
      explanation: {
        en: `Add 15 percent of the ground roll to the total: ${working}`,
        es: `Suma al total el 15 por ciento de la carrera: ${working}`,
      },
    });
  },
};

export default template;
