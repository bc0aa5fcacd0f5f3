import { computeVerticalSpeedFpm, formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['IR.V.B.K1', 'IH.V.B.K1', 'AA.VI.B.K1', 'ATH.III.E'],
  source: { doc: 'AIM', locator: '5-4-21', keyTerms: ['feet per nautical mile'] },
  difficulty: 2,
  lesson: 'ifr-departures',
  createVariant(random) {
    const gradientFtPerNm = random.drawInteger(220, 420, 10);
    const groundSpeedKt = random.drawInteger(80, 140, 10);
    const headwindKt = random.drawInteger(10, 25, 5);
    const rateFpm = computeVerticalSpeedFpm({ gradientFtPerNm, groundSpeedKt });
    const working = `${formatDecimal(gradientFtPerNm)} × ${formatDecimal(groundSpeedKt)} ÷ 60 = ${formatDecimal(rateFpm)} fpm.`;

    return buildVariant({
      stem: {
        en: `A procedure requires ${formatDecimal(gradientFtPerNm)} feet per NM. You climb at ${formatDecimal(groundSpeedKt + headwindKt)} KTAS into a ${formatDecimal(headwindKt)}-knot headwind. What rate of climb just meets it?`,
        es: `Un procedimiento exige ${formatDecimal(gradientFtPerNm)} pies por NM. Asciendes a ${formatDecimal(groundSpeedKt + headwindKt)} KTAS con ${formatDecimal(headwindKt)} nudos de frente. ¿Qué régimen de ascenso lo cumple justo?`,
      },
      unit: UNITS.feetPerMinute,
      answer: rateFpm,
      mistakes: [
        {
          value: gradientFtPerNm,
          en: 'That reads feet per mile as feet per minute.',
          es: 'Eso toma los pies por milla como pies por minuto.',
        },
        {
          value: computeVerticalSpeedFpm({
            gradientFtPerNm,
            groundSpeedKt: groundSpeedKt + headwindKt,
          }),
          en: 'That uses airspeed; a gradient is measured over the ground.',
          es: 'Eso usa la velocidad aérea; el gradiente se mide sobre el terreno.',
        },
      ],
      explanation: {
        en: `Multiply the gradient by the miles covered each minute: ${working}`,
        es: `Multiplica el gradiente por las millas recorridas cada minuto: ${working}`,
      },
    });
  },
};

export default template;
