import { computeVerticalSpeedFpm, formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['IR.VI.B.K1', 'IH.VI.B.K1', 'AA.VI.E.K1', 'ATH.V.C'],
  source: { doc: 'FAA-H-8083-16B', locator: '3-10', keyTerms: ['318 ft/NM'] },
  difficulty: 2,
  lesson: 'precision-approaches',
  createVariant(random) {
    const groundSpeedKt = random.drawInteger(80, 140, 5);
    const tailwindKt = random.drawInteger(10, 20, 5);
    const rateFpm = computeVerticalSpeedFpm({ gradientFtPerNm: 318, groundSpeedKt });
    const working = `318 × ${formatDecimal(groundSpeedKt)} ÷ 60 = ${formatDecimal(rateFpm)} fpm.`;

    return buildVariant({
      stem: {
        en: `A 3° path descends 318 feet per NM. What descent rate holds it at ${formatDecimal(groundSpeedKt - tailwindKt)} KTAS with a ${formatDecimal(tailwindKt)}-knot tailwind?`,
        es: `Una senda de 3° desciende 318 pies por NM. ¿Qué régimen de descenso la mantiene a ${formatDecimal(groundSpeedKt - tailwindKt)} KTAS con ${formatDecimal(tailwindKt)} nudos de cola?`,
      },
      unit: UNITS.feetPerMinute,
      answer: rateFpm,
      mistakes: [
        {
          value: computeVerticalSpeedFpm({
            gradientFtPerNm: 318,
            groundSpeedKt: groundSpeedKt - tailwindKt,
          }),
          en: 'That ignores the tailwind, and you would drift above the path.',
          es: 'Eso ignora el viento de cola y quedarías sobre la senda.',
        },
        {
          value: groundSpeedKt * 10,
          en: 'That is about twice the rate of a 3° path.',
          es: 'Eso es casi el doble del régimen de una senda de 3°.',
        },
      ],
      explanation: {
        en: `Groundspeed sets the rate: ${working}`,
        es: `La velocidad respecto al suelo fija el régimen: ${working}`,
      },
    });
  },
};

export default template;
