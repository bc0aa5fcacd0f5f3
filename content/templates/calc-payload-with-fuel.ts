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
    const emptyLb = random.drawInteger(1450, 1700, 10);
    const maximumLb = random.drawInteger(2400, 2550, 50);
    const fuelGal = random.drawInteger(30, 52, 2);
    const payloadLb = maximumLb - emptyLb - fuelGal * AVGAS_POUNDS_PER_GALLON;
    const working = `${formatDecimal(maximumLb)} − ${formatDecimal(emptyLb)} − ${formatDecimal(fuelGal)} × 6 = ${formatDecimal(payloadLb)} lb.`;

    return buildVariant({
      stem: {
        en: `Basic empty weight is ${formatDecimal(emptyLb)} pounds and maximum weight is ${formatDecimal(maximumLb)}. With ${formatDecimal(fuelGal)} gallons of avgas aboard, how much is left for people and bags?`,
        es: `El peso vacío básico es de ${formatDecimal(emptyLb)} libras y el máximo de ${formatDecimal(maximumLb)}. Con ${formatDecimal(fuelGal)} galones de avgas a bordo, ¿cuánto queda para personas y equipaje?`,
      },
      unit: UNITS.pounds,
      answer: payloadLb,
      mistakes: [
        {
          value: maximumLb - emptyLb,
          en: 'That is the useful load, which must also cover the fuel.',
          es: 'Esa es la carga útil, que también debe cubrir el combustible.',
        },
        {
          value: maximumLb - emptyLb - fuelGal * 7.5,
          en: 'That uses the weight of oil for the fuel.',
          es: 'Eso usa el peso del aceite para el combustible.',
        },
      ],
      explanation: {
        en: `Subtract the empty weight and the fuel: ${working}`,
        es: `Resta el peso vacío y el combustible: ${working}`,
      },
    });
  },
};

export default template;
