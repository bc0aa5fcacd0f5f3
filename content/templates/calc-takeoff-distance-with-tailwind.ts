import { formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['PA.I.F.K1', 'AI.II.F.K1'],
  source: { doc: 'FAA-H-8083-25C', locator: '11-22', keyTerms: ['tailwind'] },
  difficulty: 2,
  lesson: 'airplane-takeoff-and-landing-distance',
  createVariant(random) {
    const distanceFt = random.drawInteger(1200, 2200, 50);
    const tailwindKt = random.drawInteger(4, 8, 2);
    const correctedFt = distanceFt * (1 + (tailwindKt / 2) * 0.1);
    const working = `${formatDecimal(distanceFt)} × ${formatDecimal(1 + tailwindKt / 20, 1)} = ${formatDecimal(correctedFt)} ft.`;

    return buildVariant({
      stem: {
        en: `A chart gives ${formatDecimal(distanceFt)} feet to clear an obstacle, and adds 10 percent for each 2 knots of tailwind. What do you need with a ${formatDecimal(tailwindKt)}-knot tailwind?`,
        es: `Una tabla da ${formatDecimal(distanceFt)} pies para librar un obstáculo y añade 10 por ciento por cada 2 nudos de viento de cola. ¿Cuánto necesitas con ${formatDecimal(tailwindKt)} nudos de cola?`,
      },
      unit: UNITS.feet,
      answer: correctedFt,
      mistakes: [
        {
          value: distanceFt * 1.1,
          en: 'That adds 10 percent only once.',
          es: 'Eso añade el 10 por ciento una sola vez.',
        },
        {
          value: distanceFt * (1 + tailwindKt * 0.1),
          en: 'That adds 10 percent for every knot.',
          es: 'Eso añade 10 por ciento por cada nudo.',
        },
      ],
      explanation: {
        en: `${formatDecimal(tailwindKt)} knots adds ${formatDecimal(tailwindKt * 5)} percent: ${working}`,
        es: `${formatDecimal(tailwindKt)} nudos añaden ${formatDecimal(tailwindKt * 5)} por ciento: ${working}`,
      },
    });
  },
};

export default template;
