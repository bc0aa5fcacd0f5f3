import { AVGAS_POUNDS_PER_GALLON, formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['PH.I.F.K3', 'CH.I.F.K2e', 'HI.II.G.K2d'],
  source: { doc: 'FAA-H-8083-25C', locator: '10-2', keyTerms: ['6 pounds per gallon'] },
  difficulty: 2,
  lesson: 'helicopter-weight-and-balance',
  createVariant(random) {
    const emptyLb = random.drawInteger(1440, 1520, 10);
    const maximumLb = 2400;
    const payloadLb = random.drawInteger(660, 800, 10);
    const fuelLb = maximumLb - emptyLb - payloadLb;
    const working = `${formatDecimal(fuelLb)} ÷ 6 = ${formatDecimal(fuelLb / 6, 1)} gal.`;

    return buildVariant({
      stem: {
        en: `Your helicopter weighs ${formatDecimal(emptyLb)} pounds empty and is limited to ${formatDecimal(maximumLb)}. With ${formatDecimal(payloadLb)} pounds of people and bags, how much avgas can it take?`,
        es: `Tu helicóptero pesa ${formatDecimal(emptyLb)} libras vacío y su límite es de ${formatDecimal(maximumLb)}. Con ${formatDecimal(payloadLb)} libras de personas y equipaje, ¿cuánto avgas puede llevar?`,
      },
      unit: UNITS.gallons,
      answer: fuelLb / AVGAS_POUNDS_PER_GALLON,
      mistakes: [
        {
          value: fuelLb / 7.5,
          en: 'That uses the weight of oil.',
          es: 'Eso usa el peso del aceite.',
        },
        {
          value: fuelLb,
          en: 'That number is pounds of fuel, not gallons.',
          es: 'Ese número son libras de combustible, no galones.',
        },
      ],
      explanation: {
        en: `${formatDecimal(fuelLb)} pounds remain, at 6 pounds a gallon: ${working}`,
        es: `Quedan ${formatDecimal(fuelLb)} libras, a 6 libras por galón: ${working}`,
      },
    });
  },
};

export default template;
