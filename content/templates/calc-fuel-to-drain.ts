import { AVGAS_POUNDS_PER_GALLON, formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['PA.I.F.K2f', 'AI.II.F.K2e'],
  source: { doc: 'FAA-H-8083-25C', locator: '10-2', keyTerms: ['6 pounds per gallon'] },
  difficulty: 2,
  lesson: 'airplane-weights-arms-and-moments',
  createVariant(random) {
    const maximumLb = random.drawInteger(2300, 2550, 50);
    const excessLb = random.drawInteger(36, 120, 3);
    const fuelGal = excessLb / AVGAS_POUNDS_PER_GALLON;
    const working = `${formatDecimal(excessLb)} ÷ 6 = ${formatDecimal(fuelGal, 1)} gal.`;

    return buildVariant({
      stem: {
        en: `Loaded, your airplane weighs ${formatDecimal(maximumLb + excessLb)} pounds. Its maximum is ${formatDecimal(maximumLb)}. How much avgas must come out?`,
        es: `Cargado, tu avión pesa ${formatDecimal(maximumLb + excessLb)} libras. Su máximo es de ${formatDecimal(maximumLb)}. ¿Cuánto avgas debes sacar?`,
      },
      unit: UNITS.gallons,
      answer: fuelGal,
      mistakes: [
        {
          value: excessLb / 7.5,
          en: 'That uses the weight of oil, and leaves the airplane too heavy.',
          es: 'Eso usa el peso del aceite y deja el avión con sobrepeso.',
        },
        {
          value: excessLb,
          en: 'That number is the pounds to remove, not the gallons.',
          es: 'Ese número son las libras que sobran, no los galones.',
        },
      ],
      explanation: {
        en: `Avgas weighs 6 pounds a gallon: ${working}`,
        es: `El avgas pesa 6 libras por galón: ${working}`,
      },
    });
  },
};

export default template;
