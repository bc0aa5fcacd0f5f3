import { formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['AA.I.B.K2h'],
  source: { doc: 'FAA-H-8083-1B', locator: '9-9', keyTerms: ['floor loading limit'] },
  difficulty: 3,
  lesson: 'atp-weight-and-balance',
  createVariant(random) {
    const widthIn = random.drawInteger(36, 72, 12);
    const lengthIn = random.drawInteger(48, 96, 12);
    const limitPsf = random.drawInteger(80, 180, 20);
    const tareLb = random.drawInteger(70, 130, 5);
    const areaSquareFt = (widthIn * lengthIn) / 144;
    const grossLb = areaSquareFt * limitPsf;
    const working = `${formatDecimal(areaSquareFt)} × ${formatDecimal(limitPsf)} − ${formatDecimal(tareLb)} = ${formatDecimal(grossLb - tareLb)} lb.`;

    return buildVariant({
      stem: {
        en: `A ${formatDecimal(widthIn)} by ${formatDecimal(lengthIn)} inch pallet weighs ${formatDecimal(tareLb)} pounds with its tiedowns. The floor limit is ${formatDecimal(limitPsf)} pounds per square foot. How much cargo can it hold?`,
        es: `Una tarima de ${formatDecimal(widthIn)} por ${formatDecimal(lengthIn)} pulgadas pesa ${formatDecimal(tareLb)} libras con sus amarres. El límite del piso es de ${formatDecimal(limitPsf)} libras por pie cuadrado. ¿Cuánta carga admite?`,
      },
      unit: UNITS.pounds,
      answer: grossLb - tareLb,
      mistakes: [
        {
          value: grossLb,
          en: 'That forgets that the pallet and tiedowns also load the floor.',
          es: 'Eso olvida que la tarima y los amarres también cargan el piso.',
        },
        {
          value: grossLb + tareLb,
          en: "That adds the pallet's weight instead of subtracting it.",
          es: 'Eso suma el peso de la tarima en vez de restarlo.',
        },
      ],
      explanation: {
        en: `The pallet covers ${formatDecimal(areaSquareFt)} square feet: ${working}`,
        es: `La tarima cubre ${formatDecimal(areaSquareFt)} pies cuadrados: ${working}`,
      },
    });
  },
};

export default template;
