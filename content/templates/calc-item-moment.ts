import { AVGAS_POUNDS_PER_GALLON, formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['PA.I.F.K2f', 'AI.II.F.K2e'],
  source: { doc: 'FAA-H-8083-25C', locator: '10-5', keyTerms: ['multiplied by its arm'] },
  difficulty: 2,
  lesson: 'airplane-weights-arms-and-moments',
  createVariant(random) {
    const fuelGal = random.drawInteger(20, 50, 2);
    const armIn = random.drawInteger(42, 96, 6);
    const weightLb = fuelGal * AVGAS_POUNDS_PER_GALLON;
    const working = `${formatDecimal(weightLb)} × ${formatDecimal(armIn)} = ${formatDecimal(weightLb * armIn)} lb-in.`;

    return buildVariant({
      stem: {
        en: `What moment do ${formatDecimal(fuelGal)} gallons of avgas produce at an arm of ${formatDecimal(armIn)} inches?`,
        es: `¿Qué momento producen ${formatDecimal(fuelGal)} galones de avgas con un brazo de ${formatDecimal(armIn)} pulgadas?`,
      },
      unit: UNITS.poundInches,
      answer: weightLb * armIn,
      mistakes: [
        {
          value: fuelGal * armIn,
          en: 'That multiplies gallons instead of pounds.',
          es: 'Eso multiplica galones en vez de libras.',
        },
        {
          value: fuelGal * 7.5 * armIn,
          en: 'That uses 7.5 pounds a gallon, the weight of oil.',
          es: 'Eso usa 7.5 libras por galón, el peso del aceite.',
        },
      ],
      explanation: {
        en: `Avgas weighs 6 pounds a gallon, and moment is weight times arm: ${working}`,
        es: `El avgas pesa 6 libras por galón y el momento es peso por brazo: ${working}`,
      },
    });
  },
};

export default template;
