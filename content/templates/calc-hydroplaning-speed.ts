import { formatDecimal } from '@/aviation';
import type { QuestionTemplate } from '@/content/template-schema';

import { buildVariant } from './support/build-variant';
import { UNITS } from './support/units';

const template: QuestionTemplate = {
  acsCodes: ['PA.I.F.K2d', 'AI.II.F.K2d'],
  source: {
    doc: 'FAA-H-8083-25C',
    locator: '11-18',
    keyTerms: ['square root of the tire pressure'],
  },
  difficulty: 2,
  lesson: 'airplane-takeoff-and-landing-distance',
  createVariant(random) {
    const pressurePsi = random.drawInteger(24, 60);
    const speedKt = 9 * Math.sqrt(pressurePsi);
    const working = `9 × √${formatDecimal(pressurePsi)} = ${formatDecimal(speedKt)} kt.`;

    return buildVariant({
      stem: {
        en: `Your main tires are inflated to ${formatDecimal(pressurePsi)} psi. From about what speed can they hydroplane on standing water?`,
        es: `Tus neumáticos principales tienen ${formatDecimal(pressurePsi)} psi. ¿Desde qué velocidad aproximada pueden hidroplanear sobre agua estancada?`,
      },
      unit: UNITS.knots,
      answer: speedKt,
      mistakes: [
        {
          value: Math.sqrt(9 * pressurePsi),
          en: 'That multiplies by 9 before taking the square root.',
          es: 'Eso multiplica por 9 antes de sacar la raíz cuadrada.',
        },
        {
          value: speedKt * 1.3,
          en: 'That adds an approach-speed margin; hydroplaning starts sooner.',
          es: 'Eso añade un margen de aproximación; el hidroplaneo empieza antes.',
        },
      ],
      explanation: {
        en: `Multiply the square root of the pressure by about 9: ${working}`,
        es: `Multiplica la raíz cuadrada de la presión por 9, aproximadamente: ${working}`,
      },
    });
  },
};

export default template;
